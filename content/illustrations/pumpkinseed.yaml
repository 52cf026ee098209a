outline:
  - [0, 0, 0]
  - [2, -3.08, 3.28]
  - [8, -8.4, 7.8]
  - [18, -16, 14]
  - [32, -23, 20.4]
  - [48, -25, 22.8]
  - [64, -21.4, 19.8]
  - [79, -12.6, 11.8]
  - [91, -6.8, 6.6]
  - [100, -6.8, 6.8]
colors:
  - [0, '#3a4828']
  - [0.2, '#56805c']
  - [0.42, '#74a48c']
  - [0.68, '#c4b458']
  - [1, '#f0a030']
sheen: 0.35
scales: { count: 39, contrast: 0.45 }
lateralLine:
  levels: [0.28, 0.2, 0.24, 0.38, 0.5]
  opacity: 0.35
eyes:
  - center: [11.6, -3.6]
    radius: 3.1
    iris: '#c0582c'
mouth:
  type: superior
  setback: 0.3
  corner: [5.4, 3]
  lipWidth: 1.1
  lipColor: '#8caa8c'
gills: { type: cover, x: 33 }
fins:
  dorsal:
    base: [35, 85]
    lengths: [5.8, 10.6, 12.2, 12.2, 11.8, 14.4, 16.8, 15.2, 8]
    angles: [78, 56, 46, 14]
    rays: 22
    colors: ['#5c7048', '#8c9864']
    spines: 10
    spots: { color: '#6a4820', radius: 0.5, rows: 4, density: 0.6, start: 0.5 }
  anal:
    base: [63, 84]
    lengths: [7.2, 12, 16, 16, 13.6, 8]
    angles: [62, 44, 12]
    rays: 13
    colors: ['#98984c', '#8c9460']
    spines: 3
  caudal:
    lengths: [21.6, 22, 18.3, 14.3, 12.1, 14.3, 18.3, 22, 21.6]
    angles: [-30, 30]
    rays: 19
    colors: ['#5c7048', '#84885c']
    spots: { color: '#6a4820', radius: 0.42, rows: 3, density: 0.45 }
  pectoral:
    x: 33.5
    level: 0.62
    width: 3.4
    lengths: [25, 23.5, 20, 15.5, 11, 7.5]
    angles: [-10, 40]
    rays: 13
    colors: ['#d0bc64', '#d4c484']
  pelvic:
    x: 37
    level: 0.96
    width: 3.2
    lengths: [15.6, 15.3, 13.8, 11.9, 9.7]
    angles: [44, 10]
    rays: 7
    colors: ['#d0a844', '#b4a458']
    spines: 1
markings:
  - type: bars
    color: '#34482c'
    positions: [40, 50, 60, 70, 80, 89]
    widths: [4, 3]
    level: [0, 0.7]
    roughness: 1.1
    opacity: 0.22
    softness: 0.8
  - type: mottle
    color: '#4cc0c0'
    size: 1.8
    coverage: 0.3
    level: [0.15, 0.7]
    x: [32, 98]
    pattern: worms
    opacity: 0.45
  - type: spots
    color: '#dc7c20'
    count: 170
    radius: 0.85
    x: [31, 98]
    level: [0.12, 0.84]
    roughness: 0.43
    opacity: 0.85
  - type: patch
    color: '#c8862c'
    x: 17
    level: 0.62
    radii: [15, 11]
    softness: 1
    opacity: 0.85
  - type: stripe
    color: '#48d4dc'
    levels: [0.42, 0.42, 0.4, 0.4]
    width: 1.45
    x: [5, 23]
    roughness: 1.1
    opacity: 0.95
  - type: stripe
    color: '#48d4dc'
    levels: [0.56, 0.57, 0.52, 0.53]
    width: 1.45
    x: [6, 24.6]
    roughness: 1.1
    opacity: 0.95
  - type: stripe
    color: '#48d4dc'
    levels: [0.68, 0.7, 0.65, 0.66]
    width: 1.45
    x: [7, 26.2]
    roughness: 1.1
    opacity: 0.95
  - type: stripe
    color: '#48d4dc'
    levels: [0.82, 0.82, 0.78, 0.77]
    width: 1.45
    x: [8, 27.8]
    roughness: 1.1
    opacity: 0.95
  - type: patch
    color: '#f4ecd8'
    x: 28.6
    level: 0.41
    radii: [4.6, 3.8]
    softness: 0.08
    roughness: 0.1
    opacity: 0.9
  - type: patch
    color: '#dc2c18'
    x: 30.4
    level: 0.415
    radii: [3, 2.9]
    softness: 0.08
    roughness: 0.1
    opacity: 1
  - type: patch
    color: '#0c0c0e'
    x: 28
    level: 0.41
    radii: [3.6, 3.3]
    softness: 0.08
    roughness: 0.1
    opacity: 1
anchors:
  gillCover: [29, -7.6]
  head: [17, 5]
