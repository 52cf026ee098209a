outline:
  - [0, -2.2, -2.2]
  - [2, -3.48, 1.28]
  - [8, -5.3, 5.2]
  - [18, -7.9, 8.6]
  - [32, -10.2, 11.2]
  - [47, -10.6, 11.8]
  - [63, -9, 9.6]
  - [78, -6.2, 6.1]
  - [91, -4.4, 4.3]
  - [100, -4.5, 4.5]
colors:
  - [0, '#4a4e2c']
  - [0.2, '#8a8c58']
  - [0.42, '#c4ccc0']
  - [0.68, '#e4e7e2']
  - [1, '#faf8f2']
sheen: 0.95
scales: { count: 44, contrast: 0.4 }
lateralLine:
  levels: [0.4, 0.62, 0.7, 0.7, 0.7]
  end: 42
  opacity: 0.75
eyes:
  - center: [7.8, -0.9]
    radius: 3.25
    iris: '#e6e2cc'
mouth:
  type: superior
  setback: 0.7
  corner: [3.2, 1.2]
  lipWidth: 0.7
  lipColor: '#c9c9b4'
  arch: -0.3
gills: { type: cover, x: 24 }
fins:
  dorsal:
    base: [55, 65]
    lengths: [16, 15, 12.8, 10.7, 9, 7.4]
    angles: [60, 28]
    rays: 10
    colors: ['#bdbd9f', '#cfcfb8']
  anal:
    base: [65, 81]
    lengths: [13, 10.9, 8.7, 7, 6, 5.7]
    angles: [56, 20]
    rays: 14
    colors: ['#dedcc8', '#d6d5c4']
  caudal:
    lengths: [23, 20.5, 15.9, 12, 9.4, 12, 15.9, 20.5, 23]
    angles: [-30, 30]
    rays: 19
    colors: ['#a9ab90', '#c4c5b0']
  pectoral:
    x: 24
    level: 0.77
    width: 2.4
    lengths: [13.5, 12.7, 10.8, 8.4, 5.9, 4.1]
    angles: [13, 44]
    rays: 13
    colors: ['#dedcc8', '#d6d5c4']
  pelvic:
    x: 46
    level: 0.96
    width: 3.2
    lengths: [11.6, 11.3, 10.2, 8.8, 7.2]
    angles: [44, 10]
    rays: 9
    colors: ['#dedcc8', '#d6d5c4']
markings:
  - type: stripe
    color: '#4c7fae'
    levels: [0.36, 0.42, 0.46, 0.5]
    width: 3
    x: [32, 100]
    softness: 0.8
    opacity: 0.7
