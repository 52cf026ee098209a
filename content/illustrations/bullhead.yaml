outline:
  - [0, 1, 1]
  - [1.5, -2.08, 3.68]
  - [7, -5.8, 6.4]
  - [16, -8.6, 8.8]
  - [28, -9.8, 9.6]
  - [42, -9, 8.6]
  - [58, -7, 6.4]
  - [75, -4.8, 4.3]
  - [90, -3.2, 3]
  - [100, -3.3, 3.3]
colors:
  - [0, '#4a402a']
  - [0.2, '#766642']
  - [0.42, '#a49264']
  - [0.68, '#c8ba90']
  - [1, '#ece4c8']
sheen: 0.1
lateralLine:
  levels: [0.3, 0.36, 0.45, 0.5]
  opacity: 0.35
eyes:
  - center: [9.6, -4.6]
    radius: 2.1
    iris: '#c8a050'
mouth:
  type: terminal
  corner: [9, 3.2]
  lipWidth: 1.4
  lipColor: '#a8966a'
  gape: 0.6
gills: { type: cover, x: 29, hasSpine: true }
fins:
  dorsal:
    base: [32, 49]
    lengths: [4.4, 7.2, 8, 7.8, 6.6, 4]
    angles: [70, 28]
    rays: 7
    colors: ['#7c6c48', '#a89868']
    margin: '#d8b068'
    spots: { color: '#30281a', radius: 0.55, rows: 2, density: 0.8 }
  secondDorsal:
    base: [50, 90]
    lengths: [7, 9.5, 10, 10, 9.5, 8.5, 5]
    angles: [60, 28]
    rays: 17
    colors: ['#94845c', '#b8aa80']
    spots: { color: '#30281a', radius: 0.5, rows: 3, density: 0.85 }
  anal:
    base: [57, 85]
    lengths: [5.4, 8.5, 9, 9, 8.1, 5]
    angles: [56, 20]
    rays: 13
    colors: ['#bcae84', '#c8bc98']
    spots: { color: '#483c28', radius: 0.4, rows: 2, density: 0.6 }
  caudal:
    lengths: [12.9, 17.1, 18.6, 18.6, 18.4, 18.6, 18.6, 17.1, 12.9]
    angles: [-33, 33]
    rays: 13
    colors: ['#94845c', '#b8aa80']
    spots: { color: '#30281a', radius: 0.52, rows: 4, density: 0.9 }
  pectoral:
    x: 29
    level: 0.55
    width: 6
    lengths: [13.8, 21.2, 23, 21.6, 18.4, 14.3, 10.4]
    angles: [-20, 66]
    rays: 14
    colors: ['#a08e60', '#c4b488']
    spots: { color: '#30281a', radius: 0.52, rows: 5, density: 0.85 }
  pelvic:
    x: 23
    level: 0.96
    width: 1.6
    lengths: [9, 12.4, 12.9, 11.6, 9, 5.8]
    angles: [62, 38]
    rays: 5
    colors: ['#dcd2b0', '#dcd4b8']
    isFarSideVisible: true
markings:
  - type: bars
    color: '#2c2416'
    positions: [38, 58, 76, 95]
    widths: [8, 7, 4]
    level: [0, 0.7]
    roughness: 3
    opacity: 0.62
    slant: -3
  - type: mottle
    color: '#30281a'
    size: 1.6
    coverage: 0.42
    level: [0, 0.7]
    opacity: 0.58
  - type: spots
    color: '#e0d4a8'
    count: 50
    radius: 0.3
    x: [3, 96]
    level: [0.1, 0.7]
    roughness: 0.15
    opacity: 0.45
