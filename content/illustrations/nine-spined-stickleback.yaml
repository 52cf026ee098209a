outline:
  - [0, -0.8, -0.8]
  - [2, -2.28, 1.58]
  - [9, -4.7, 4.6]
  - [20, -7.2, 7.4]
  - [34, -8.8, 9.2]
  - [47, -8.8, 9.2]
  - [60, -7, 7]
  - [73, -3.6, 3.4]
  - [86, -1.3, 1.2]
  - [100, -1.5, 1.5]
colors:
  - [0, '#3c3a1e']
  - [0.2, '#6c6834']
  - [0.42, '#a09a54']
  - [0.68, '#c8c088']
  - [1, '#eae6c8']
sheen: 0.35
eyes:
  - center: [9.6, -1.2]
    radius: 2.8
    iris: '#d0bc70'
mouth:
  type: superior
  setback: 0.5
  corner: [3.8, 1.4]
  lipWidth: 0.8
  lipColor: '#aca470'
  arch: -0.1
gills: { type: cover, x: 25 }
fins:
  dorsal:
    base: [59, 80]
    lengths: [9, 8.1, 6.3, 4.5, 3.1, 1.8]
    angles: [60, 28]
    rays: 11
    colors: ['#b0a878', '#ccc6a0']
  anal:
    base: [61, 80]
    lengths: [8.5, 7.3, 5.6, 3.7, 1.9]
    angles: [56, 20]
    rays: 10
    colors: ['#c4bc90', '#d0caa8']
  caudal:
    lengths: [11.5, 14, 13.3, 11.8, 10.9, 11.8, 13.3, 14, 11.5]
    angles: [-28, 28]
    rays: 12
    colors: ['#a8a070', '#c8c29c']
  pectoral:
    x: 29
    level: 0.48
    width: 4
    lengths: [10.8, 12, 11.8, 10.8, 8.9]
    angles: [-14, 30]
    rays: 10
    colors: ['#bcb484', '#d0c8a0']
spines:
  - positions: [26, 29.8, 33.6, 37.4, 41.2, 45, 48.8, 52.6, 56.4]
    lengths: [4.2, 4.6, 4.2, 4.6]
    edge: back
    color: '#b4ac78'
  - positions: [39]
    lengths: [8]
    edge: belly
    color: '#dcdcc8'
  - positions: [59]
    lengths: [4]
    edge: belly
    color: '#d0c8a0'
markings:
  - type: bars
    color: '#302c16'
    positions: [30, 38, 46, 54, 62, 70, 78]
    widths: [3.6, 3, 2]
    level: [0, 0.7]
    roughness: 2.2
    opacity: 0.45
  - type: mottle
    color: '#302c16'
    size: 1.3
    coverage: 0.38
    level: [0, 0.7]
    opacity: 0.45
anchors:
  back: [42.8, -12.2]
  pelvicFin: [43, 12.2]
