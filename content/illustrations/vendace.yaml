outline:
  - [0, -1.2, -1.2]
  - [2, -2.28, 1.48]
  - [8, -3.8, 4.3]
  - [18, -6.3, 6.9]
  - [32, -8.6, 9]
  - [46, -9.3, 9.8]
  - [62, -8, 8.4]
  - [78, -5.4, 5.4]
  - [91, -3.4, 3.4]
  - [100, -3.5, 3.5]
colors:
  - [0, '#24444e']
  - [0.2, '#54848c']
  - [0.42, '#bccccf']
  - [0.68, '#e4e8e6']
  - [1, '#faf9f5']
sheen: 1
scales: { count: 80, contrast: 0.38 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [7.4, -0.4]
    radius: 2.25
    iris: '#e4e2d0'
mouth:
  type: superior
  setback: 0.9
  corner: [5.4, 1.9]
  lipWidth: 0.6
  lipColor: '#c0c6c0'
  maxillaWidth: 1.1
  arch: -0.2
gills: { type: cover, x: 21 }
fins:
  dorsal:
    base: [45, 55]
    lengths: [15, 12.6, 10.1, 8.1, 6.9, 6.6]
    angles: [60, 28]
    rays: 11
    colors: ['#94a09e', '#808c8e']
  adipose:
    base: [80, 83.5]
    height: 2.8
    colors: ['#6c8a8c', '#94a4a2']
  anal:
    base: [72, 84]
    lengths: [10, 8.4, 6.7, 5.4, 4.6, 4.4]
    angles: [56, 20]
    rays: 14
    colors: ['#dcddd2', '#cbcdc4']
  caudal:
    lengths: [23, 19.3, 13.8, 9.7, 7.1, 9.7, 13.8, 19.3, 23]
    angles: [-31, 31]
    rays: 19
    colors: ['#7c8c8e', '#6a767c']
  pectoral:
    x: 21
    level: 0.78
    width: 2.4
    lengths: [13.5, 12.7, 10.8, 8.4, 5.9, 4.1]
    angles: [13, 44]
    rays: 13
    colors: ['#dcddd2', '#c4c8c0']
  pelvic:
    x: 48
    level: 0.96
    width: 3.2
    lengths: [10.6, 10.3, 9.3, 8, 6.5]
    angles: [44, 10]
    rays: 9
    colors: ['#dcddd2', '#cbcdc4']
markings: []
