outline:
  - [0, 0.6, 0.6]
  - [2, -2.28, 2.88]
  - [8, -4.9, 5.2]
  - [18, -7.7, 7.8]
  - [32, -10, 10]
  - [47, -10.6, 10.7]
  - [63, -9.1, 9.2]
  - [78, -6.4, 6.3]
  - [91, -4.4, 4.3]
  - [100, -4.5, 4.5]
colors:
  - [0, '#3a423c']
  - [0.2, '#737c6a']
  - [0.42, '#b6b9a6']
  - [0.68, '#dedece']
  - [1, '#f7f5ea']
sheen: 0.7
scales: { count: 54, contrast: 0.36 }
lateralLine:
  levels: [0.5, 0.59, 0.62, 0.6, 0.56, 0.55]
  color: '#8a4a12'
eyes:
  - center: [7.8, -1]
    radius: 2.3
    iris: '#dcd0a0'
mouth:
  type: inferior
  setback: 0.7
  corner: [4.4, 2.7]
  lipWidth: 0.75
  lipColor: '#c2bda4'
gills: { type: cover, x: 22.5 }
fins:
  dorsal:
    base: [49, 59.5]
    lengths: [16, 15, 12.8, 10.7, 9, 7.4]
    angles: [60, 28]
    rays: 10
    colors: ['#94906e', '#9c9e8a']
  anal:
    base: [69, 80]
    lengths: [13, 12.2, 10.4, 8.7, 7.3, 6]
    angles: [56, 20]
    rays: 11
    colors: ['#ec9638', '#d4ccb0']
  caudal:
    lengths: [23, 20.5, 15.9, 12, 9.4, 12, 15.9, 20.5, 23]
    angles: [-30, 30]
    rays: 19
    colors: ['#828672', '#999c8a']
  pectoral:
    x: 22.5
    level: 0.77
    width: 2.4
    lengths: [15, 14.1, 12, 9.3, 6.6, 4.5]
    angles: [13, 44]
    rays: 13
    colors: ['#f08a28', '#d8cca8']
  pelvic:
    x: 47
    level: 0.96
    width: 3.2
    lengths: [12.8, 12.6, 11.3, 9.8, 8]
    angles: [44, 10]
    rays: 9
    colors: ['#f08a28', '#d8cca8']
markings:
  - type: stripe
    color: '#2a2c40'
    levels: [0.4, 0.38, 0.41, 0.42, 0.4, 0.38]
    width: 4.2
    x: [14, 100]
    softness: 0.55
    opacity: 0.8
  - type: stripe
    color: '#f0a028'
    levels: [0.5, 0.59, 0.62, 0.6, 0.56, 0.55]
    width: 1.1
    x: [23, 100]
    roughness: 0.1
    opacity: 0.95
  - type: patch
    color: '#f08a28'
    x: 23
    level: 0.8
    radii: [2.4, 2]
    softness: 1
    opacity: 0.8
anchors:
  pectoralFin: [25, 6.4]
  flank: [44, -2.2]
