outline:
  - [0, 1.5, 1.5]
  - [1.5, -1.08, 3.08]
  - [6, -4, 4.2]
  - [15, -5.9, 5.6]
  - [30, -6.7, 6.6]
  - [48, -7, 6.9]
  - [64, -6.3, 6.1]
  - [80, -5, 4.8]
  - [92, -4.1, 4]
  - [100, -4.2, 4.2]
colors:
  - [0, '#94845a']
  - [0.2, '#bcac7c']
  - [0.42, '#dacea0']
  - [0.68, '#e8deb8']
  - [1, '#f6f0d8']
sheen: 0.2
eyes:
  - center: [7.2, -2.4]
    radius: 1.1
    iris: '#d0b870'
mouth:
  type: inferior
  setback: 0.9
  corner: [3.6, 2.9]
  lipWidth: 0.7
  lipColor: '#d8c8a0'
gills: { type: cover, x: 17 }
fins:
  dorsal:
    base: [49, 58.5]
    lengths: [11, 12.5, 11.9, 10.6, 8.8, 6.3]
    angles: [60, 28]
    rays: 9
    colors: ['#c4b688', '#d4c8a0']
    spots: { color: '#403420', radius: 0.38, rows: 4, density: 0.85 }
  anal:
    base: [75, 82]
    lengths: [8.4, 9.5, 9, 8.1, 6.7, 4.8]
    angles: [56, 20]
    rays: 7
    colors: ['#dcd0a8', '#dcd2b0']
  caudal:
    lengths: [10.2, 13.5, 14.7, 14.7, 14.6, 14.7, 14.7, 13.5, 10.2]
    angles: [-33, 33]
    rays: 19
    colors: ['#c4b688', '#d4c8a0']
    spots: { color: '#403420', radius: 0.4, rows: 4, density: 0.9 }
  pectoral:
    x: 17
    level: 0.77
    width: 2.4
    lengths: [7.4, 10.1, 10.5, 9.5, 7.4, 4.7]
    angles: [12, 50]
    rays: 13
    colors: ['#d4c698', '#d8cca4']
  pelvic:
    x: 51
    level: 0.96
    width: 3.2
    lengths: [6.3, 8.6, 9, 8.1, 6.3, 4]
    angles: [44, 10]
    rays: 9
    colors: ['#dcd0a8', '#dcd2b0']
barbels:
  - points: [[1, 1.6], [0.19999999999999996, 2.1500000000000004], [-0.3500000000000001, 3]]
    width: 0.5
    color: '#d4c090'
  - points: [[2, 2.2], [1.65, 3.2], [1.65, 4.2]]
    width: 0.5
    color: '#d4c090'
  - points: [[3.7, 2.6], [4.15, 3.7], [5, 4.6]]
    width: 0.52
    color: '#d4c090'
  - points: [[0.8, 1.2], [-0.19999999999999996, 1.3], [-1.0999999999999999, 1.7999999999999998]]
    width: 0.45
    color: '#d4c090'
    isFarSide: true
  - points: [[1.5, 2], [0.85, 2.9], [0.5, 3.9]]
    width: 0.45
    color: '#d4c090'
    isFarSide: true
  - points: [[3, 2.6], [3.05, 3.7], [3.5, 4.7]]
    width: 0.45
    color: '#d4c090'
    isFarSide: true
filaments:
  - points: [[6.6, -0.3], [8, 0.2], [9.6, -0.1]]
    width: 0.55
    color: '#f4eed8'
markings:
  - type: spots
    color: '#443620'
    count: 15
    radius: 1.1
    x: [18, 97]
    level: [0.03, 0.05]
    roughness: 0.55
    layout: row
    stretch: 1.5
  - type: mottle
    color: '#54442a'
    size: 0.7
    coverage: 0.42
    level: [0.2, 0.38]
    opacity: 0.6
  - type: spots
    color: '#4a3c24'
    count: 24
    radius: 0.5
    x: [19, 94]
    level: [0.27, 0.3]
    roughness: 0.25
    layout: row
    stretch: 2
  - type: spots
    color: '#33291a'
    count: 14
    radius: 1.35
    x: [21, 94]
    level: [0.56, 0.58]
    roughness: 0.4
    layout: row
    stretch: 1.35
    opacity: 0.9
  - type: stripe
    color: '#3a2f1c'
    levels: [0.5, 0.25]
    width: 0.9
    x: [1.5, 7]
  - type: spots
    color: '#443620'
    count: 22
    radius: 0.3
    x: [3, 16]
    level: [0.1, 0.65]
    roughness: 0.15
  - type: patch
    color: '#0e0d0a'
    x: 99.3
    level: 0.27
    radii: [0.9, 1.5]
    opacity: 1
    roughness: 0.1
anchors:
  eye: [8.6, 0.9]
  caudalPeduncle: [99.3, -3.6]
  flank: [60, 1.2]
