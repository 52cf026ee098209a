outline:
  - [0, 2.2, 2.2]
  - [2, -0.48, 3.98]
  - [9, -3.8, 5.6]
  - [19, -7.2, 7.4]
  - [33, -10.3, 9.1]
  - [47, -11.3, 9.7]
  - [63, -9, 8.6]
  - [78, -6.2, 6]
  - [91, -4.3, 4.2]
  - [100, -4.4, 4.4]
colors:
  - [0, '#3c3a22']
  - [0.2, '#6e6534']
  - [0.42, '#ae9850']
  - [0.68, '#d6c284']
  - [1, '#f4edd4']
sheen: 0.35
scales: { count: 59, contrast: 0.46 }
lateralLine:
  levels: [0.42, 0.5, 0.52, 0.5]
eyes:
  - center: [12.3, -1.8]
    radius: 1.45
    iris: '#d8b858'
mouth:
  type: inferior
  setback: 1.8
  corner: [6.4, 4.4]
  lipWidth: 1.35
  lipColor: '#dcbc90'
  arch: 0.5
gills: { type: cover, x: 25 }
fins:
  dorsal:
    base: [46, 57.5]
    lengths: [19, 15.2, 11.4, 8.7, 7.4, 7]
    angles: [66, 28]
    rays: 11
    colors: ['#6c6440', '#7a6448']
    spines: 1
  anal:
    base: [73, 80.5]
    lengths: [15, 14.1, 12, 10.1, 8.4, 6.9]
    angles: [56, 20]
    rays: 8
    colors: ['#cc9c64', '#c4602e']
  caudal:
    lengths: [24, 20.2, 14.4, 10.1, 7.4, 10.1, 14.4, 20.2, 24]
    angles: [-31, 31]
    rays: 19
    colors: ['#6e6440', '#a85c36']
  pectoral:
    x: 25
    level: 0.84
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#c8a066', '#c46c38']
  pelvic:
    x: 49
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#cc9c64', '#c4602e']
barbels:
  - points: [[6.2, 4.5], [7.2, 8], [9.4, 11.2]]
    width: 0.85
    color: '#dcbc90'
  - points: [[1.5, 2.9], [0.4, 5.6], [0.4, 8.8]]
    width: 0.8
    color: '#dcbc90'
  - points: [[5, 4.6], [4.9, 8], [6, 11.2]]
    width: 0.8
    color: '#dcbc90'
    isFarSide: true
  - points: [[1, 2.6], [-1.4, 4.4], [-2.6, 7.2]]
    width: 0.75
    color: '#dcbc90'
    isFarSide: true
markings:
  - type: spots
    color: '#3a3420'
    count: 70
    radius: 0.28
    x: [24, 96]
    level: [0.05, 0.45]
    roughness: 0.14
    opacity: 0.35
anchors:
  mouth: [3.2, 5.4]
  dorsalFin: [49.4, -21]
