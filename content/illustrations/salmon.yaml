outline:
  - [0, 0.5, 0.5]
  - [2, -1.38, 2.28]
  - [8, -3.9, 4.5]
  - [18, -7.2, 7.4]
  - [32, -10, 10]
  - [46, -10.8, 10.8]
  - [62, -9.2, 9.3]
  - [78, -5.8, 5.6]
  - [92, -3.1, 3]
  - [100, -3.6, 3.6]
colors:
  - [0, '#223440']
  - [0.2, '#4a6676']
  - [0.42, '#b0bec4']
  - [0.68, '#dee2e0']
  - [1, '#f9f8f3']
sheen: 0.95
scales: { count: 112, contrast: 0.3 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [7.6, -0.9]
    radius: 1.45
    iris: '#cfcba8'
mouth:
  type: terminal
  corner: [8.4, 2.3]
  lipWidth: 0.65
  lipColor: '#a9b2b0'
  maxillaWidth: 1.3
  gape: 0.6
  toothLengths: [0.28, 0.28, 0.28, 0.28, 0.28]
gills: { type: cover, x: 20.5 }
fins:
  dorsal:
    base: [42, 54]
    lengths: [12, 10.1, 8, 6.5, 5.5, 5.3]
    angles: [60, 28]
    rays: 12
    colors: ['#566670', '#5a666e']
  adipose:
    base: [80, 83.5]
    height: 3
    colors: ['#566670', '#6c787e']
  anal:
    base: [72, 80.5]
    lengths: [10.5, 8.8, 7, 5.7, 4.8, 4.6]
    angles: [56, 20]
    rays: 10
    colors: ['#b4b8b4', '#8c9496']
  caudal:
    lengths: [20.5, 17.6, 13.8, 11.8, 11.2, 11.8, 13.8, 17.6, 20.5]
    angles: [-30, 30]
    rays: 19
    colors: ['#52626c', '#46525a']
  pectoral:
    x: 20.5
    level: 0.78
    width: 2.4
    lengths: [13.5, 12.7, 10.8, 8.4, 5.9, 4.1]
    angles: [13, 44]
    rays: 13
    colors: ['#808c90', '#4f5a62']
  pelvic:
    x: 52
    level: 0.96
    width: 3.2
    lengths: [10.6, 10.3, 9.3, 8, 6.5]
    angles: [44, 10]
    rays: 9
    colors: ['#b4b8b4', '#8c9496']
markings:
  - type: spots
    color: '#14181c'
    count: 30
    radius: 0.8
    x: [24, 84]
    level: [0.12, 0.4]
    roughness: 0.2
    shape: cross
    opacity: 0.92
  - type: spots
    color: '#14181c'
    count: 2
    radius: 0.5
    x: [16, 18.5]
    level: [0.36, 0.55]
    roughness: 0.25
anchors:
  flank: [57, -4.5]
  mouth: [8.4, 3.1]
