outline:
  - [0, 1.6, 1.6]
  - [1.5, -1.88, 4.08]
  - [7, -6.6, 6.8]
  - [16, -9.8, 9.2]
  - [29, -10.8, 10.4]
  - [44, -10.2, 10]
  - [60, -8.4, 8]
  - [76, -6.2, 5.8]
  - [90, -4.7, 4.5]
  - [100, -4.8, 4.8]
colors:
  - [0, '#4c4534']
  - [0.2, '#7a7058']
  - [0.42, '#a89c7c']
  - [0.68, '#c8bd9e']
  - [1, '#e8e3d0']
sheen: 0.2
scales: { count: 50, contrast: 0.5 }
eyes:
  - center: [10.4, -5.1]
    radius: 2.4
    iris: '#b8a068'
mouth:
  type: terminal
  corner: [7.2, 3.8]
  lipWidth: 1.5
  lipColor: '#a0987e'
gills: { type: cover, x: 28 }
fins:
  dorsal:
    base: [31, 47]
    lengths: [10, 12.5, 12.3, 11.3, 9.5, 6.9]
    angles: [70, 26]
    rays: 7
    colors: ['#8c846c', '#b0a88c']
    blotch: { color: '#0e0e0e', position: 0.74, radius: 2.3 }
  secondDorsal:
    base: [52, 90]
    lengths: [9.4, 11, 11, 10.6, 10.1, 9.4, 6.6]
    angles: [60, 28]
    rays: 16
    colors: ['#8c846c', '#b4ac90']
    spots: { color: '#54482e', radius: 0.34, rows: 3, density: 0.6 }
  anal:
    base: [57, 87]
    lengths: [5.9, 8.5, 9, 9, 8.5, 5.9]
    angles: [56, 20]
    rays: 13
    colors: ['#b4ac94', '#b0a890']
  caudal:
    lengths: [13.6, 18, 19.6, 19.6, 19.4, 19.6, 19.6, 18, 13.6]
    angles: [-33, 33]
    rays: 15
    colors: ['#8c846c', '#aca488']
  pectoral:
    x: 28.5
    level: 0.5
    width: 5.5
    lengths: [11, 17.2, 20, 20, 17.6, 13.6, 9]
    angles: [-20, 44]
    rays: 17
    colors: ['#a49a78', '#bcb290']
  pelvic:
    x: 25
    level: 0.98
    width: 3
    lengths: [8.1, 13.2, 14.7, 14.4, 12.1, 7.4]
    angles: [62, 8]
    rays: 11
    colors: ['#d4ceb8', '#d8d2c0']
markings:
  - type: mottle
    color: '#3c3424'
    size: 2
    coverage: 0.42
    level: [0, 0.62]
    opacity: 0.5
  - type: spots
    color: '#342c1e'
    count: 7
    radius: 1.9
    x: [36, 97]
    level: [0.46, 0.54]
    roughness: 1.5
    layout: row
    stretch: 1.4
    opacity: 0.68
  - type: spots
    color: '#e4dcc0'
    count: 50
    radius: 0.35
    x: [10, 96]
    level: [0.15, 0.7]
    roughness: 0.18
    opacity: 0.45
anchors:
  dorsalFin: [48.6, -15.6]
