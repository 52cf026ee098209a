outline:
  - [0, 0.6, 0.6]
  - [2, -1.88, 2.78]
  - [8, -4.6, 5.2]
  - [18, -7.9, 8.1]
  - [32, -10.6, 10.6]
  - [46, -11.4, 11.4]
  - [62, -10.1, 10.2]
  - [78, -7.3, 7.1]
  - [91, -5.2, 5.1]
  - [100, -5.5, 5.5]
colors:
  - [0, '#2e3c3c']
  - [0.2, '#5a6e6c']
  - [0.42, '#b2bab6']
  - [0.68, '#dcdfd8']
  - [1, '#f8f7f0']
sheen: 0.85
scales: { count: 115, contrast: 0.28 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [7.8, -1.3]
    radius: 1.6
    iris: '#cfc8a0'
mouth:
  type: terminal
  corner: [11.8, 3]
  lipWidth: 0.65
  lipColor: '#a9b0a6'
  maxillaWidth: 1.55
  gape: 0.6
  toothLengths: [0.28, 0.28, 0.28, 0.28, 0.28]
gills: { type: cover, x: 22.5 }
fins:
  dorsal:
    base: [43, 56]
    lengths: [13, 12.2, 10.4, 8.7, 7.3, 6]
    angles: [60, 28]
    rays: 12
    colors: ['#606c68', '#6e7672']
    spots: { color: '#15181a', radius: 0.4, rows: 4, density: 0.5 }
  adipose:
    base: [80, 84.5]
    height: 3.6
    colors: ['#606c68', '#947a60']
  anal:
    base: [73, 82.5]
    lengths: [12, 11.3, 9.6, 8, 6.7, 5.5]
    angles: [56, 20]
    rays: 10
    colors: ['#b8bab0', '#969a94']
  caudal:
    lengths: [18.6, 16.6, 14.4, 13.3, 13, 13.3, 14.4, 16.6, 18.6]
    angles: [-29, 29]
    rays: 19
    colors: ['#5c6864', '#545c5a']
  pectoral:
    x: 22.5
    level: 0.78
    width: 2.4
    lengths: [13.5, 12.7, 10.8, 8.4, 5.9, 4.1]
    angles: [13, 44]
    rays: 13
    colors: ['#949c94', '#6c7470']
  pelvic:
    x: 52
    level: 0.96
    width: 3.2
    lengths: [10.6, 10.3, 9.3, 8, 6.5]
    angles: [44, 10]
    rays: 9
    colors: ['#b8bab0', '#969a94']
markings:
  - type: spots
    color: '#15181a'
    count: 150
    radius: 0.76
    x: [23, 98]
    level: [0.08, 0.7]
    roughness: 0.2
    shape: cross
    opacity: 0.92
  - type: spots
    color: '#15181a'
    count: 9
    radius: 0.45
    x: [13, 21]
    level: [0.25, 0.62]
    roughness: 0.23
anchors:
  flank: [60, 3]
  mouth: [11.8, 3.8]
