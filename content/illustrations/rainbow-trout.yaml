outline:
  - [0, 0.5, 0.5]
  - [2, -2.28, 2.88]
  - [8, -5.1, 5.4]
  - [18, -8.6, 8.6]
  - [32, -11.7, 11.5]
  - [46, -12.6, 12.5]
  - [62, -10.9, 11]
  - [78, -7.4, 7.2]
  - [91, -5, 4.9]
  - [100, -5.2, 5.2]
colors:
  - [0, '#33422e']
  - [0.2, '#66784e']
  - [0.42, '#b0b496']
  - [0.68, '#d8d8c6']
  - [1, '#f7f5ea']
sheen: 0.65
scales: { count: 125, contrast: 0.24 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [7.4, -1.3]
    radius: 1.8
    iris: '#d4c488'
mouth:
  type: terminal
  corner: [10, 2.9]
  lipWidth: 0.65
  lipColor: '#a9ac90'
  maxillaWidth: 1.55
  gape: 0.6
  toothLengths: [0.28, 0.28, 0.28, 0.28, 0.28]
gills: { type: cover, x: 22 }
fins:
  dorsal:
    base: [43, 56]
    lengths: [13, 12.2, 10.4, 8.7, 7.3, 6]
    angles: [60, 28]
    rays: 12
    colors: ['#6c7a54', '#8a9270']
    spots: { color: '#14170f', radius: 0.36, rows: 5, density: 0.85 }
  adipose:
    base: [80, 84.5]
    height: 3.7
    colors: ['#6c7a54', '#7c8462']
    spotColor: '#14170f'
  anal:
    base: [73, 82.5]
    lengths: [12, 11.3, 9.6, 8, 6.7, 5.5]
    angles: [56, 20]
    rays: 10
    colors: ['#c8b4a4', '#b49488']
  caudal:
    lengths: [17.6, 18, 15.1, 12.6, 11.2, 12.6, 15.1, 18, 17.6]
    angles: [-30, 30]
    rays: 19
    colors: ['#6c7858', '#8a8e74']
    spots: { color: '#14170f', radius: 0.36, rows: 7, density: 0.85 }
  pectoral:
    x: 22
    level: 0.78
    width: 2.4
    lengths: [9.5, 13, 13.5, 12.2, 9.5, 6.1]
    angles: [12, 50]
    rays: 13
    colors: ['#bca890', '#b49080']
  pelvic:
    x: 52
    level: 0.96
    width: 3.2
    lengths: [7.4, 10.1, 10.6, 9.5, 7.4, 4.8]
    angles: [44, 10]
    rays: 9
    colors: ['#c8b4a4', '#b49488']
markings:
  - type: stripe
    color: '#dc5c78'
    levels: [0.48, 0.47, 0.49, 0.5]
    width: 6.2
    x: [22, 98]
    softness: 1
    opacity: 0.62
  - type: patch
    color: '#dc5c70'
    x: 18
    level: 0.55
    radii: [5, 5]
    softness: 1
    opacity: 0.7
  - type: spots
    color: '#14170f'
    count: 230
    radius: 0.36
    x: [12, 101]
    level: [0.04, 0.42]
    roughness: 0.18
    opacity: 0.9
  - type: spots
    color: '#14170f'
    count: 60
    radius: 0.33
    x: [35, 101]
    level: [0.42, 0.74]
    roughness: 0.17
anchors:
  adiposeFin: [85.4, -9]
