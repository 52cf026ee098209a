outline:
  - [0, 1.6, 1.6]
  - [2, -0.38, 3.18]
  - [9, -2.9, 4.4]
  - [19, -5.9, 6]
  - [32, -8.3, 7.2]
  - [45, -8.2, 7.2]
  - [61, -6.4, 5.8]
  - [77, -3.9, 3.6]
  - [90, -2.3, 2.2]
  - [100, -2.5, 2.5]
colors:
  - [0, '#54452a']
  - [0.2, '#8a7340']
  - [0.42, '#bca05c']
  - [0.68, '#d6c288']
  - [1, '#f0e6c6']
sheen: 0.12
scales: { count: 86, contrast: 0.4 }
lateralLine:
  levels: [0.32, 0.34, 0.42, 0.5]
  opacity: 0.3
eyes:
  - center: [11.6, -2]
    radius: 1.75
    iris: '#ccac58'
mouth:
  type: inferior
  setback: 1.5
  corner: [7, 3.4]
  lipWidth: 0.75
  lipColor: '#bca878'
gills: { type: cover, x: 25, hasSpine: true }
fins:
  dorsal:
    base: [29, 52]
    lengths: [5.5, 9, 10, 9.8, 8.8, 7.2, 5, 2.2]
    angles: [72, 52, 32]
    rays: 14
    colors: ['#9c8854', '#bcac7c']
    spines: 14
  secondDorsal:
    base: [56, 82]
    lengths: [7.9, 9, 8.5, 7.7, 6.3, 4.5]
    angles: [60, 28]
    rays: 19
    colors: ['#9c8854', '#bcac7c']
    spots: { color: '#4a3a20', radius: 0.28, rows: 3, density: 0.5 }
  anal:
    base: [62, 79]
    lengths: [7.5, 8.5, 8.1, 7.2, 5.9, 4.3]
    angles: [56, 20]
    rays: 13
    colors: ['#ccb884', '#ccbc90']
  caudal:
    lengths: [15.2, 15.5, 13, 10.9, 9.6, 10.9, 13, 15.5, 15.2]
    angles: [-30, 30]
    rays: 19
    colors: ['#8c7848', '#ac9a6c']
    spots: { color: '#4a3a20', radius: 0.3, rows: 4, density: 0.4 }
  pectoral:
    x: 25.5
    level: 0.66
    width: 2.4
    lengths: [9.1, 12.5, 13, 11.7, 9.1, 5.9]
    angles: [0, 44]
    rays: 13
    colors: ['#bca468', '#c4b078']
  pelvic:
    x: 30
    level: 0.96
    width: 3.2
    lengths: [9, 12.4, 12.9, 11.6, 9, 5.8]
    angles: [44, 10]
    rays: 7
    colors: ['#ccb884', '#ccbc90']
markings:
  - type: bars
    color: '#2e2414'
    positions: [34, 53, 72, 91]
    widths: [8, 7, 4.5]
    level: [0, 0.74]
    roughness: 2
    slant: -7
    opacity: 0.74
    softness: 0.5
  - type: mottle
    color: '#3a2e18'
    size: 1.5
    coverage: 0.4
    level: [0, 0.62]
    opacity: 0.5
