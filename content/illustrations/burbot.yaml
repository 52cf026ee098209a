outline:
  - [0, 0.7, 0.7]
  - [2, -1.38, 2.48]
  - [8, -3.4, 4.4]
  - [18, -5.6, 6.4]
  - [30, -7.1, 8]
  - [44, -7.2, 7.9]
  - [60, -5.9, 5.8]
  - [78, -4, 3.8]
  - [92, -2.4, 2.3]
  - [100, -1.8, 1.8]
colors:
  - [0, '#4a4022']
  - [0.2, '#7c6c34']
  - [0.42, '#b09c4c']
  - [0.68, '#cfbe78']
  - [1, '#efe8c8']
sheen: 0.12
scales: { count: 150, contrast: 0.1 }
lateralLine:
  levels: [0.3, 0.33, 0.45, 0.5]
  opacity: 0.25
eyes:
  - center: [6.8, -1.3]
    radius: 1.15
    iris: '#ccb860'
mouth:
  type: inferior
  setback: 0.25
  corner: [8, 2.4]
  lipWidth: 0.75
  lipColor: '#a89860'
  maxillaWidth: 1.2
gills: { type: cover, x: 20.5 }
fins:
  dorsal:
    base: [34.5, 43.5]
    lengths: [3.5, 5.8, 6.4, 6.3, 5.2, 3.2]
    angles: [60, 28]
    rays: 11
    colors: ['#7c6c38', '#9c8a50']
    spots: { color: '#2c2412', radius: 0.45, rows: 2, density: 0.5 }
  secondDorsal:
    base: [46.5, 96]
    lengths: [3, 5.4, 6, 6, 6, 6, 6, 5.7, 3.6]
    angles: [58, 48, 30]
    rays: 64
    colors: ['#7c6c38', '#9c8a50']
    spots: { color: '#2c2412', radius: 0.5, rows: 2, density: 0.35 }
  anal:
    base: [51, 95]
    lengths: [2.6, 4.7, 5.2, 5.2, 5.2, 5.2, 5.2, 4.9, 3.1]
    angles: [56, 48, 30]
    rays: 58
    colors: ['#b4a468', '#948450']
    spots: { color: '#2c2412', radius: 0.42, rows: 2, density: 0.25 }
  caudal:
    lengths: [8.2, 10.8, 11.8, 11.8, 11.6, 11.8, 11.8, 10.8, 8.2]
    angles: [-42, 42]
    rays: 22
    colors: ['#7c6c38', '#84743e']
    base: [96.5, 96.5]
    spots: { color: '#2c2412', radius: 0.5, rows: 3, density: 0.4 }
  pectoral:
    x: 21.5
    level: 0.55
    width: 2.8
    lengths: [6.1, 9.5, 11, 11, 9.7, 7.5, 5]
    angles: [-16, 46]
    rays: 17
    colors: ['#a8964e', '#a08c4c']
  pelvic:
    x: 15.5
    level: 0.96
    width: 1.5
    lengths: [7, 9.6, 6.1, 4.8, 3.5]
    angles: [54, 22]
    rays: 6
    colors: ['#d4c898', '#c8bc8c']
barbels:
  - points: [[2.8, 2.9], [2.7, 5.2], [3.7, 7.8]]
    width: 0.58
    color: '#c8b880'
markings:
  - type: mottle
    color: '#2a2210'
    size: 2.1
    coverage: 0.52
    level: [0, 0.72]
    opacity: 0.8
    roughness: 1.1
    x: [14, 104]
  - type: mottle
    color: '#2a2210'
    size: 1.1
    coverage: 0.5
    level: [0, 0.5]
    opacity: 0.6
    x: [0, 14]
