outline:
  - [0, -0.4, -0.4]
  - [2, -1.58, 1.78]
  - [8, -3.2, 4]
  - [18, -5.3, 6]
  - [32, -7, 7.4]
  - [47, -7.6, 8]
  - [63, -6.7, 7]
  - [78, -4.6, 4.7]
  - [91, -2.9, 2.9]
  - [100, -3, 3]
colors:
  - [0, '#5c6c50']
  - [0.2, '#98a684']
  - [0.42, '#cfd2bc']
  - [0.68, '#e2e0d0']
  - [1, '#f5f2e6']
sheen: 0.7
scales: { count: 62, contrast: 0.26 }
lateralLine:
  levels: [0.36, 0.42, 0.45]
  end: 35
  opacity: 0.75
eyes:
  - center: [8, -0.8]
    radius: 2
    iris: '#e2e0cc'
mouth:
  type: superior
  setback: 1
  corner: [9.8, 2.5]
  lipWidth: 0.6
  lipColor: '#c4c6b0'
  maxillaWidth: 1.2
  gape: 1.2
  arch: -0.2
  toothLengths: [0.7, 0.5, 0.6, 0.5, 0.4, 0.4]
gills: { type: cover, x: 22 }
fins:
  dorsal:
    base: [50, 58.5]
    lengths: [14, 13.2, 11.2, 9.4, 7.8, 6.4]
    angles: [60, 28]
    rays: 10
    colors: ['#b4b8a0', '#c8cab6']
  adipose:
    base: [81, 84]
    height: 2.7
    colors: ['#a0ac8c', '#bcc2a8']
  anal:
    base: [72, 86]
    lengths: [9, 7.6, 6, 4.9, 4.1, 4]
    angles: [56, 20]
    rays: 15
    colors: ['#dedcc8', '#d8d8c6']
  caudal:
    lengths: [20, 16.8, 12, 8.4, 6.2, 8.4, 12, 16.8, 20]
    angles: [-31, 31]
    rays: 19
    colors: ['#9aa28a', '#b0b4a2']
  pectoral:
    x: 22
    level: 0.78
    width: 2.4
    lengths: [13, 12.2, 10.4, 8.1, 5.7, 3.9]
    angles: [13, 44]
    rays: 13
    colors: ['#dedcc8', '#d8d8c6']
  pelvic:
    x: 49
    level: 0.96
    width: 3.2
    lengths: [10.2, 10, 8.9, 7.7, 6.3]
    angles: [44, 10]
    rays: 9
    colors: ['#dedcc8', '#d8d8c6']
markings:
  - type: stripe
    color: '#8c8cb0'
    levels: [0.4, 0.4, 0.42]
    width: 0.9
    x: [23, 100]
    opacity: 0.45
    softness: 0.8
    roughness: 0.1
  - type: stripe
    color: '#f4f8fc'
    levels: [0.52, 0.51, 0.52]
    width: 2.4
    x: [23, 100]
    opacity: 0.85
    roughness: 0.1
  - type: spots
    color: '#3c4434'
    count: 150
    radius: 0.14
    x: [4, 100]
    level: [0.02, 0.3]
    roughness: 0.07
    opacity: 0.6
anchors:
  flank: [62, 0.4]
