outline:
  - [0, 1.3, 1.3]
  - [2, -1.78, 3.78]
  - [8, -5.6, 6.7]
  - [18, -11.2, 11.4]
  - [32, -18.4, 16.6]
  - [50, -21.5, 18.6]
  - [65, -16, 16]
  - [79, -9.2, 9.4]
  - [91, -5.3, 5.3]
  - [100, -5.3, 5.3]
colors:
  - [0, '#3a4644']
  - [0.2, '#6f7f7c']
  - [0.42, '#bcc3be']
  - [0.68, '#e0e2db']
  - [1, '#f8f7f0']
sheen: 0.95
scales: { count: 45, contrast: 0.6 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [8, -0.7]
    radius: 3.15
    iris: '#e2dfc8'
mouth:
  type: inferior
  setback: 0.3
  corner: [3.7, 3.1]
  lipWidth: 0.8
  lipColor: '#c5c3b2'
gills: { type: cover, x: 23 }
fins:
  dorsal:
    base: [54, 66]
    lengths: [23, 18.4, 13.3, 9.9, 7.8, 6.9]
    angles: [60, 28]
    rays: 11
    colors: ['#6c7472', '#5c6466']
  anal:
    base: [66, 90]
    lengths: [15.5, 12.1, 7.3, 5.4, 4.6, 4.3, 4, 3.4]
    angles: [56, 20]
    rays: 22
    colors: ['#a9aaa0', '#6a706f']
  caudal:
    lengths: [27, 22.7, 16.2, 11.3, 8.4, 11.3, 16.2, 22.7, 27]
    angles: [-31, 31]
    rays: 19
    colors: ['#6e7674', '#596164']
  pectoral:
    x: 23
    level: 0.77
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#e0783c', '#a09488']
  pelvic:
    x: 45
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#e0783c', '#a09488']
