outline:
  - [0, 0.7, 0.7]
  - [2, -1.88, 2.98]
  - [8, -4.8, 5.4]
  - [18, -8.2, 8.4]
  - [32, -11.1, 11]
  - [46, -12, 11.9]
  - [62, -10.3, 10.3]
  - [78, -7.2, 6.9]
  - [91, -4.9, 4.7]
  - [100, -5.1, 5.1]
colors:
  - [0, '#3b3620']
  - [0.2, '#6e5e2e']
  - [0.42, '#b2923f']
  - [0.68, '#e0bd58']
  - [1, '#f5ebc4']
sheen: 0.25
scales: { count: 115, contrast: 0.22 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.35
eyes:
  - center: [8, -1.4]
    radius: 1.9
    iris: '#cfa53e'
mouth:
  type: terminal
  corner: [11.6, 3.1]
  lipWidth: 0.7
  lipColor: '#a88f48'
  maxillaWidth: 1.7
  gape: 0.7
  toothLengths: [0.3, 0.3, 0.3, 0.3, 0.3]
gills: { type: cover, x: 23.5 }
fins:
  dorsal:
    base: [43, 57]
    lengths: [14, 13.2, 11.2, 9.4, 7.8, 6.4]
    angles: [60, 28]
    rays: 12
    colors: ['#7d6c38', '#9d8a4c']
    spots: { color: '#201a10', radius: 0.48, rows: 4, density: 0.55 }
  adipose:
    base: [80, 84.5]
    height: 3.8
    colors: ['#7a6630', '#cf4a26']
  anal:
    base: [73, 83]
    lengths: [13, 12.2, 10.4, 8.7, 7.3, 6]
    angles: [56, 20]
    rays: 10
    colors: ['#b89a48', '#a5873f']
    leadingEdge: ['#f1e8c8']
  caudal:
    lengths: [17.5, 17, 14.9, 13.5, 13, 13.5, 14.9, 17, 17.5]
    angles: [-29, 29]
    rays: 19
    colors: ['#76652f', '#8f7a42']
  pectoral:
    x: 23
    level: 0.78
    width: 2.4
    lengths: [10.1, 13.9, 14.5, 13.1, 10.1, 6.5]
    angles: [12, 50]
    rays: 13
    colors: ['#c2a248', '#b89238']
  pelvic:
    x: 52
    level: 0.96
    width: 3.2
    lengths: [7.7, 10.6, 11, 9.9, 7.7, 5]
    angles: [44, 10]
    rays: 9
    colors: ['#c9a84c', '#b89238']
markings:
  - type: spots
    color: '#1d170e'
    count: 70
    radius: 0.68
    x: [24, 96]
    level: [0.07, 0.42]
    roughness: 0.34
    halo: '#d9c88c'
    opacity: 0.92
    softness: 0.2
  - type: spots
    color: '#c9301c'
    count: 27
    radius: 0.7
    x: [28, 96]
    level: [0.45, 0.7]
    roughness: 0.35
    halo: '#f3eedb'
    opacity: 0.95
    softness: 0.2
  - type: spots
    color: '#1d170e'
    count: 7
    radius: 0.55
    x: [14, 22]
    level: [0.25, 0.62]
    roughness: 0.28
anchors:
  flank: [60, 3.2]
  mouth: [11.6, 3.9]
