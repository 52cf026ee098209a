outline:
  - [0, 0.8, 0.8]
  - [2, -1.08, 2.38]
  - [8, -3.9, 4.4]
  - [17, -7.4, 7.1]
  - [31, -10.8, 9.7]
  - [45, -11.4, 10.6]
  - [62, -9.3, 9.2]
  - [78, -6, 5.8]
  - [91, -3.7, 3.6]
  - [100, -3.9, 3.9]
colors:
  - [0, '#363e3c']
  - [0.2, '#66706c']
  - [0.42, '#a8aca4']
  - [0.68, '#d0cfbe']
  - [1, '#f3f0e2']
sheen: 0.7
scales: { count: 80, contrast: 0.55 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [7.2, -0.8]
    radius: 2.05
    iris: '#ccc088'
    hasPointedPupil: true
mouth:
  type: inferior
  setback: 0.5
  corner: [5.2, 2.3]
  lipWidth: 0.6
  lipColor: '#b0b0a0'
  maxillaWidth: 1.1
gills: { type: cover, x: 20 }
fins:
  dorsal:
    base: [32, 59]
    lengths: [11.8, 16.3, 18.1, 19, 19.4, 19, 11.8]
    angles: [68, 48, 16]
    rays: 22
    colors: ['#6c7078', '#85708e']
    margin: '#b83a40'
    spots: { color: '#3a2038', radius: 0.5, rows: 5, density: 0.9 }
  adipose:
    base: [81, 85]
    height: 3.3
    colors: ['#5c6466', '#74687a']
  anal:
    base: [73, 83]
    lengths: [11, 10.3, 8.8, 7.4, 6.2, 5.1]
    angles: [56, 20]
    rays: 12
    colors: ['#b0a490', '#94787c']
  caudal:
    lengths: [21, 18.7, 14.5, 10.9, 8.6, 10.9, 14.5, 18.7, 21]
    angles: [-30, 30]
    rays: 19
    colors: ['#666a70', '#74606e']
  pectoral:
    x: 20
    level: 0.78
    width: 2.4
    lengths: [13.5, 12.7, 10.8, 8.4, 5.9, 4.1]
    angles: [13, 44]
    rays: 13
    colors: ['#bcb08c', '#b09c74']
  pelvic:
    x: 47
    level: 0.96
    width: 3.2
    lengths: [10.6, 10.3, 9.3, 8, 6.5]
    angles: [44, 10]
    rays: 9
    colors: ['#b0a490', '#94787c']
markings:
  - type: stripe
    color: '#8a7448'
    levels: [0.32, 0.32]
    width: 0.45
    x: [26, 88]
    opacity: 0.3
    roughness: 0.1
  - type: stripe
    color: '#8a7448'
    levels: [0.42, 0.42]
    width: 0.45
    x: [26, 88]
    opacity: 0.3
    roughness: 0.1
  - type: stripe
    color: '#8a7448'
    levels: [0.54, 0.54]
    width: 0.45
    x: [26, 88]
    opacity: 0.3
    roughness: 0.1
  - type: stripe
    color: '#8a7448'
    levels: [0.64, 0.64]
    width: 0.45
    x: [26, 88]
    opacity: 0.3
    roughness: 0.1
  - type: stripe
    color: '#8a7448'
    levels: [0.74, 0.74]
    width: 0.45
    x: [26, 88]
    opacity: 0.3
    roughness: 0.1
  - type: spots
    color: '#15161a'
    count: 17
    radius: 0.48
    x: [22, 50]
    level: [0.3, 0.64]
    roughness: 0.24
    opacity: 0.92
anchors:
  flank: [38, 1]
