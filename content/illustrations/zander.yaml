outline:
  - [0, 0.8, 0.8]
  - [2, -1.18, 2.78]
  - [9, -3.8, 5]
  - [18, -6.8, 7.2]
  - [30, -9.8, 9.2]
  - [44, -10.7, 10.2]
  - [60, -9.5, 9.3]
  - [76, -6.7, 6.3]
  - [90, -3.8, 3.7]
  - [100, -3.8, 3.8]
colors:
  - [0, '#343d30']
  - [0.2, '#5f6c50']
  - [0.42, '#9fa583']
  - [0.68, '#d3d3b8']
  - [1, '#f6f4e8']
sheen: 0.55
scales: { count: 88, contrast: 0.36 }
lateralLine:
  levels: [0.32, 0.32, 0.38, 0.46, 0.5]
eyes:
  - center: [9.8, -1.3]
    radius: 1.95
    iris: '#cfd0b4'
mouth:
  type: terminal
  corner: [12.4, 3.1]
  lipWidth: 0.7
  lipColor: '#9a9f80'
  maxillaWidth: 1.7
  gape: 1.6
  toothLengths: [1.4, 0.5, 0.4, 0.7, 0.4, 0.4]
gills: { type: cover, x: 28 }
fins:
  dorsal:
    base: [30, 57]
    lengths: [6.6, 10.8, 12, 11.8, 10.6, 8.6, 6, 2.6]
    angles: [72, 52, 32]
    rays: 14
    colors: ['#838b6c', '#b3b79c']
    spines: 14
    spots: { color: '#23261c', radius: 0.55, rows: 4, density: 0.9 }
  secondDorsal:
    base: [59, 84]
    lengths: [9.2, 10.5, 10, 8.9, 7.4, 5.3]
    angles: [60, 28]
    rays: 21
    colors: ['#838b6c', '#b5b596']
    spines: 1
    spots: { color: '#23261c', radius: 0.36, rows: 4, density: 0.85 }
  anal:
    base: [67, 80]
    lengths: [9.7, 11, 10.5, 9.4, 7.7, 5.5]
    angles: [56, 20]
    rays: 13
    colors: ['#c4c2a2', '#c9bf9c']
    spines: 2
  caudal:
    lengths: [18.6, 19, 15.8, 12.4, 10.5, 12.4, 15.8, 19, 18.6]
    angles: [-30, 30]
    rays: 19
    colors: ['#6f775a', '#94957a']
    spots: { color: '#23261c', radius: 0.36, rows: 6, density: 0.65 }
  pectoral:
    x: 28.5
    level: 0.66
    width: 2.4
    lengths: [9.8, 13.4, 14, 12.6, 9.8, 6.3]
    angles: [2, 42]
    rays: 13
    colors: ['#bdb98f', '#c9bf94']
  pelvic:
    x: 32
    level: 0.96
    width: 3.2
    lengths: [9, 12.4, 12.9, 11.6, 9, 5.8]
    angles: [44, 10]
    rays: 7
    colors: ['#d0cbab', '#d2c29a']
    spines: 1
markings:
  - type: bars
    color: '#252d22'
    positions: [31, 39, 46, 54, 62, 70, 78, 86, 94]
    widths: [4.4, 3.4, 2.8, 1.6]
    level: [0, 0.6]
    roughness: 0.8
    opacity: 0.66
    softness: 0.7
  - type: mottle
    color: '#2e382a'
    size: 1.4
    coverage: 0.3
    level: [0, 0.3]
    opacity: 0.35
