outline:
  - [0, 1.4, 1.4]
  - [2, -2.08, 3.88]
  - [9, -6.8, 6.8]
  - [19, -11.4, 9.6]
  - [32, -14.8, 11.8]
  - [45, -14.4, 12.2]
  - [61, -11.2, 10.2]
  - [77, -6.8, 6.4]
  - [90, -4, 3.9]
  - [100, -4.1, 4.1]
colors:
  - [0, '#443f24']
  - [0.2, '#746c3a']
  - [0.42, '#a89c5c']
  - [0.68, '#cfc48e']
  - [1, '#f1ead0']
sheen: 0.45
scales: { count: 40, contrast: 0.42 }
lateralLine:
  levels: [0.3, 0.25, 0.3, 0.42, 0.5]
eyes:
  - center: [12, -3]
    radius: 3.3
    iris: '#a892a0'
mouth:
  type: inferior
  setback: 0.3
  corner: [6, 3.7]
  lipWidth: 1
  lipColor: '#b4a674'
  maxillaWidth: 1.4
gills: { type: cover, x: 30, hasSpine: true }
fins:
  dorsal:
    base: [29, 84]
    lengths: [7.2, 14.7, 16, 15, 12.5, 9.6, 9.9, 11.5, 10.9, 6.4]
    angles: [76, 54, 44, 26]
    rays: 26
    colors: ['#9c9460', '#c0b88c']
    spines: 14
    spots: { color: '#2c2616', radius: 0.46, rows: 4, density: 0.75 }
  anal:
    base: [66, 76]
    lengths: [11.4, 13, 12.4, 11, 9.1, 6.5]
    angles: [56, 20]
    rays: 8
    colors: ['#ccc090', '#cfc49c']
    spines: 2
  caudal:
    lengths: [19.6, 20, 16.6, 13, 11, 13, 16.6, 20, 19.6]
    angles: [-30, 30]
    rays: 19
    colors: ['#948c58', '#b4aa7c']
    spots: { color: '#2c2616', radius: 0.42, rows: 5, density: 0.7 }
  pectoral:
    x: 30.5
    level: 0.66
    width: 3
    lengths: [11.9, 16.3, 17, 15.3, 11.9, 7.7]
    angles: [-4, 44]
    rays: 13
    colors: ['#c0b47c', '#c8bc8c']
  pelvic:
    x: 33
    level: 0.96
    width: 3.2
    lengths: [10.3, 14.1, 14.7, 13.2, 10.3, 6.6]
    angles: [44, 10]
    rays: 7
    colors: ['#d4c89c', '#d4c8a0']
    spines: 1
markings:
  - type: mottle
    color: '#3a341c'
    size: 3
    coverage: 0.35
    level: [0, 0.45]
    opacity: 0.4
  - type: spots
    color: '#2a2414'
    count: 110
    radius: 0.55
    x: [16, 99]
    level: [0.05, 0.64]
    roughness: 0.7
    opacity: 0.72
  - type: patch
    color: '#6aa08c'
    x: 25
    level: 0.55
    radii: [4, 4]
    softness: 1
    opacity: 0.35
  - type: spots
    color: '#5c5434'
    count: 5
    radius: 0.7
    x: [8, 19]
    level: [0.78, 0.8]
    roughness: 0.35
    layout: row
    opacity: 0.4
anchors:
  dorsalFin: [67, -16.6]
  gillCover: [31.6, -2.8]
