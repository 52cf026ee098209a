outline:
  - [0, 2, 2]
  - [2, -1.18, 3.98]
  - [8, -5, 5.7]
  - [18, -8, 7.6]
  - [32, -10.2, 9.2]
  - [45, -10.5, 9.5]
  - [61, -8.2, 7.9]
  - [77, -5.4, 5.2]
  - [91, -3.9, 3.8]
  - [100, -4.1, 4.1]
colors:
  - [0, '#4a422a']
  - [0.2, '#80744c']
  - [0.42, '#b4ac8c']
  - [0.68, '#dad6c2']
  - [1, '#f5f2e4']
sheen: 0.55
scales: { count: 40, contrast: 0.55 }
lateralLine:
  levels: [0.42, 0.5, 0.52, 0.5]
eyes:
  - center: [11, -2.4]
    radius: 2.4
    iris: '#d8c488'
mouth:
  type: inferior
  setback: 1.2
  corner: [5.4, 4.2]
  lipWidth: 1
  lipColor: '#cdbb98'
  arch: 0.5
gills: { type: cover, x: 25 }
fins:
  dorsal:
    base: [44, 56.5]
    lengths: [18, 15.1, 12.1, 9.7, 8.3, 7.9]
    angles: [60, 28]
    rays: 10
    colors: ['#b0a47c', '#c4ba98']
    spots: { color: '#3a3020', radius: 0.4, rows: 4, density: 0.9 }
  anal:
    base: [69, 77]
    lengths: [13.5, 12.7, 10.8, 9, 7.6, 6.2]
    angles: [56, 20]
    rays: 8
    colors: ['#d8cca8', '#d4caac']
  caudal:
    lengths: [22, 19.6, 15.2, 11.4, 9, 11.4, 15.2, 19.6, 22]
    angles: [-30, 30]
    rays: 19
    colors: ['#a89c74', '#c0b694']
    spots: { color: '#3a3020', radius: 0.4, rows: 5, density: 0.8 }
  pectoral:
    x: 25
    level: 0.83
    width: 2.4
    lengths: [11.2, 15.4, 16, 14.4, 11.2, 7.2]
    angles: [12, 50]
    rays: 13
    colors: ['#ccbc8c', '#cfc198']
    spots: { color: '#5a4c30', radius: 0.25, rows: 3, density: 0.4 }
  pelvic:
    x: 47
    level: 0.96
    width: 3.2
    lengths: [9.6, 13.1, 13.7, 12.3, 9.6, 6.2]
    angles: [44, 10]
    rays: 9
    colors: ['#d8cca8', '#d4caac']
barbels:
  - points: [[5.3, 4.3], [6.4, 7.2], [8.8, 9.8]]
    width: 0.7
    color: '#d4c29c'
  - points: [[4, 4.4], [4, 7.4], [5.4, 10]]
    width: 0.65
    color: '#d4c29c'
    isFarSide: true
markings:
  - type: spots
    color: '#342c1c'
    count: 90
    radius: 0.42
    x: [8, 98]
    level: [0.03, 0.36]
    roughness: 0.21
    opacity: 0.6
  - type: spots
    color: '#343846'
    count: 9
    radius: 1.75
    x: [30, 96]
    level: [0.43, 0.46]
    roughness: 0.88
    layout: row
    stretch: 1.25
    opacity: 0.82
  - type: stripe
    color: '#3a3424'
    levels: [0.45, 0.35]
    width: 1
    x: [2.5, 8]
    opacity: 0.5
anchors:
  flank: [63, -0.8]
  mouth: [2, 4.8]
