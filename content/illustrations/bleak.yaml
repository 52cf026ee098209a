outline:
  - [0, -1.6, -1.6]
  - [2, -2.68, 1.28]
  - [8, -4.1, 4.6]
  - [18, -6.5, 7.6]
  - [32, -8.6, 10]
  - [47, -9.2, 10.8]
  - [63, -8.2, 9.3]
  - [78, -5.8, 6]
  - [91, -3.9, 3.9]
  - [100, -4, 4]
colors:
  - [0, '#2c5048']
  - [0.2, '#5f9088']
  - [0.42, '#c2d0cf']
  - [0.68, '#e6e9e6']
  - [1, '#faf9f4']
sheen: 1
scales: { count: 49, contrast: 0.36 }
lateralLine:
  levels: [0.4, 0.63, 0.7, 0.66, 0.56, 0.5]
  opacity: 0.5
eyes:
  - center: [7, -0.6]
    radius: 2.5
    iris: '#e6e4d2'
mouth:
  type: superior
  setback: 0.7
  corner: [3.5, 1.1]
  lipWidth: 0.65
  lipColor: '#c7ccc2'
  arch: -0.2
gills: { type: cover, x: 21 }
fins:
  dorsal:
    base: [56, 65.5]
    lengths: [15, 12.6, 10.1, 8.1, 6.9, 6.6]
    angles: [60, 28]
    rays: 10
    colors: ['#9aa49a', '#b2b8ac']
  anal:
    base: [65, 85]
    lengths: [12, 10.1, 7, 5.5, 4.8, 4.1]
    angles: [56, 20]
    rays: 20
    colors: ['#dcdccf', '#cfd0c4']
  caudal:
    lengths: [24, 20.2, 14.4, 10.1, 7.4, 10.1, 14.4, 20.2, 24]
    angles: [-31, 31]
    rays: 19
    colors: ['#86938c', '#a2aaa2']
  pectoral:
    x: 21
    level: 0.77
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#dcdccf', '#cfd0c4']
  pelvic:
    x: 45
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#dcdccf', '#cfd0c4']
