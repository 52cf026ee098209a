outline:
  - [0, 0, 0]
  - [2, -2.68, 3.08]
  - [8, -7.2, 7.6]
  - [18, -14, 14.2]
  - [32, -21.4, 21.4]
  - [48, -24.4, 24.4]
  - [64, -21, 21]
  - [79, -12.6, 12.6]
  - [91, -5.2, 5.2]
  - [100, -5.4, 5.4]
colors:
  - [0, '#6a5c3c']
  - [0.2, '#6c5e3c']
  - [0.42, '#6e603e']
  - [0.68, '#786a46']
  - [1, '#8a7c58']
sheen: 0.05
scales: { count: 95, contrast: 0.2 }
lateralLine:
  levels: [0.42, 0.44, 0.5, 0.5, 0.5, 0.5]
  opacity: 0.6
eyes:
  - center: [8.2, -1.2]
    radius: 1.9
    iris: '#c8b060'
  - center: [10.4, -5.6]
    radius: 1.9
    iris: '#c8b060'
mouth:
  type: superior
  setback: 0.4
  corner: [4.4, 2.6]
  lipWidth: 1.1
  lipColor: '#9c8c64'
  arch: -0.2
gills: { type: cover, x: 25 }
fins:
  dorsal:
    base: [10, 91]
    lengths: [2.5, 5, 7, 9, 10.5, 10, 7, 3]
    angles: [112, 84, 58, 34]
    rays: 58
    colors: ['#70623e', '#8c7c54']
    spots: { color: '#8a4c24', radius: 0.7, rows: 1, density: 0.15 }
  anal:
    base: [32, 91]
    lengths: [3, 8, 10.5, 10, 7, 3]
    angles: [88, 62, 34]
    rays: 41
    colors: ['#70623e', '#8c7c54']
    spots: { color: '#8a4c24', radius: 0.7, rows: 1, density: 0.15 }
  caudal:
    lengths: [13.6, 18, 19.6, 19.6, 19.4, 19.6, 19.6, 18, 13.6]
    angles: [-25, 25]
    rays: 19
    colors: ['#6c5e3c', '#84744c']
    spots: { color: '#3c3220', radius: 0.5, rows: 3, density: 0.3 }
  pectoral:
    x: 25.5
    level: 0.5
    width: 2.4
    lengths: [8.4, 11.5, 12, 10.8, 8.4, 5.4]
    angles: [-14, 30]
    rays: 10
    colors: ['#84744c', '#5c5034']
  pelvic:
    x: 22
    level: 0.96
    width: 2.4
    lengths: [5.2, 7.1, 7.4, 6.6, 5.2, 3.3]
    angles: [70, 30]
    rays: 6
    colors: ['#84744c', '#8c7c54']
markings:
  - type: mottle
    color: '#3a3120'
    size: 5
    coverage: 0.42
    level: [0, 1]
    opacity: 0.5
    roughness: 2
    softness: 0.6
  - type: mottle
    color: '#a89a70'
    size: 1.6
    coverage: 0.25
    level: [0, 1]
    opacity: 0.4
  - type: spots
    color: '#b0642c'
    count: 26
    radius: 1.15
    x: [24, 92]
    level: [0.1, 0.9]
    roughness: 0.57
    opacity: 0.68
    softness: 0.5
  - type: spots
    color: '#dcd0a8'
    count: 44
    radius: 0.36
    x: [20, 89]
    level: [0.02, 0.026]
    roughness: 0.18
    layout: row
  - type: spots
    color: '#dcd0a8'
    count: 36
    radius: 0.36
    x: [32, 89]
    level: [0.974, 0.98]
    roughness: 0.18
    layout: row
  - type: spots
    color: '#d8cca4'
    count: 50
    radius: 0.3
    x: [15, 44]
    level: [0.39, 0.5]
    roughness: 0.15
  - type: spots
    color: '#d8cca4'
    count: 34
    radius: 0.28
    x: [44, 78]
    level: [0.46, 0.54]
    roughness: 0.14
anchors:
  dorsalFin: [56, -23.2]
  flank: [66, 9]
  eye: [7.2, -4.4]
  lateralLine: [42, -2]
