outline:
  - [0, 0.5, 0.5]
  - [2, -1.88, 2.68]
  - [8, -4.4, 4.9]
  - [18, -7.5, 7.6]
  - [32, -10, 10.1]
  - [46, -10.8, 11]
  - [62, -9.3, 9.5]
  - [78, -6.2, 6.1]
  - [91, -3.9, 3.8]
  - [100, -4.1, 4.1]
colors:
  - [0, '#24343a']
  - [0.2, '#405a5c']
  - [0.42, '#7c8c7c']
  - [0.68, '#e0934c']
  - [1, '#e85c26']
sheen: 0.35
scales: { count: 160, contrast: 0.12 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [7.6, -1.2]
    radius: 1.9
    iris: '#d0b868'
mouth:
  type: terminal
  corner: [10.2, 2.7]
  lipWidth: 0.65
  lipColor: '#8c9484'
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
    colors: ['#485a5a', '#566260']
  adipose:
    base: [80, 83.8]
    height: 3
    colors: ['#405456', '#566260']
  anal:
    base: [73, 82.5]
    lengths: [12, 11.3, 9.6, 8, 6.7, 5.5]
    angles: [56, 20]
    rays: 10
    colors: ['#e06a34', '#d44422']
    leadingEdge: ['#fbf8ee']
  caudal:
    lengths: [21, 19, 15.2, 12, 10, 12, 15.2, 19, 21]
    angles: [-30, 30]
    rays: 19
    colors: ['#485858', '#74584a']
  pectoral:
    x: 22
    level: 0.78
    width: 2.4
    lengths: [13.5, 12.7, 10.8, 8.4, 5.9, 4.1]
    angles: [13, 44]
    rays: 13
    colors: ['#d8703c', '#cc4c28']
    leadingEdge: ['#fbf8ee']
  pelvic:
    x: 52
    level: 0.96
    width: 3.2
    lengths: [10.6, 10.3, 9.3, 8, 6.5]
    angles: [44, 10]
    rays: 9
    colors: ['#e06a34', '#d44422']
    leadingEdge: ['#fbf8ee']
markings:
  - type: spots
    color: '#f2d8b4'
    count: 75
    radius: 0.52
    x: [25, 97]
    level: [0.18, 0.62]
    roughness: 0.26
    opacity: 0.82
  - type: patch
    color: '#f4ecd8'
    x: 9
    level: 0.95
    radii: [13, 4]
    softness: 1
    opacity: 0.85
anchors:
  pelvicFin: [57, 14.6]
