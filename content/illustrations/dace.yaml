outline:
  - [0, 0.7, 0.7]
  - [2, -1.88, 2.68]
  - [8, -4.6, 5]
  - [18, -7.7, 7.7]
  - [32, -10.4, 10]
  - [47, -11, 10.7]
  - [63, -9.2, 9.2]
  - [78, -6.3, 6.2]
  - [91, -4.2, 4.1]
  - [100, -4.3, 4.3]
colors:
  - [0, '#38443e']
  - [0.2, '#6c7c74']
  - [0.42, '#bcc3bb']
  - [0.68, '#e1e3db']
  - [1, '#f8f7f0']
sheen: 0.9
scales: { count: 50, contrast: 0.34 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [7.6, -0.9]
    radius: 2.15
    iris: '#e2d278'
mouth:
  type: inferior
  setback: 0.35
  corner: [4, 2.4]
  lipWidth: 0.65
  lipColor: '#c5c5b4'
gills: { type: cover, x: 22 }
fins:
  dorsal:
    base: [48, 58.5]
    lengths: [17, 14.3, 11.4, 9.2, 7.8, 7.5]
    angles: [60, 28]
    rays: 10
    colors: ['#777e70', '#8d917e']
  anal:
    base: [69, 79.5]
    lengths: [13, 10.9, 8.7, 7, 6, 5.7]
    angles: [56, 20]
    rays: 11
    colors: ['#ddd6b4', '#d6c898']
  caudal:
    lengths: [24, 20.2, 14.4, 10.1, 7.4, 10.1, 14.4, 20.2, 24]
    angles: [-31, 31]
    rays: 19
    colors: ['#727a6e', '#8a8e7c']
  pectoral:
    x: 22
    level: 0.77
    width: 2.4
    lengths: [15, 14.1, 12, 9.3, 6.6, 4.5]
    angles: [13, 44]
    rays: 13
    colors: ['#d8d0ac', '#d5c290']
  pelvic:
    x: 46
    level: 0.96
    width: 3.2
    lengths: [12.8, 12.6, 11.3, 9.8, 8]
    angles: [44, 10]
    rays: 9
    colors: ['#ddd6b4', '#d9c694']
