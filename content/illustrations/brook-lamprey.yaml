outline:
  - [0, 0.36, 0.36]
  - [1, -1.18, 1.99]
  - [4, -1.98, 2.34]
  - [10, -2.52, 2.43]
  - [22, -2.88, 2.88]
  - [45, -2.97, 2.97]
  - [65, -2.61, 2.61]
  - [82, -1.8, 1.71]
  - [94, -0.9, 0.81]
  - [100, -0.18, 0.18]
bend: [0, 0, 0, 1.8, 3.6, 2.4, -0.8, -2.4, -1.6]
colors:
  - [0, '#4c4226']
  - [0.2, '#7c6c3c']
  - [0.42, '#b09c5c']
  - [0.68, '#d8c88c']
  - [1, '#f0e8c4']
sheen: 0.25
eyes:
  - center: [7.8, -0.7]
    radius: 0.95
    iris: '#c8c0a0'
mouth:
  type: disc
  center: [2.3, 1.71]
  radius: 2.2
  lipColor: '#d8c88c'
  toothRings: 1
gills: { type: openings, x: [12, 23], count: 7 }
fins:
  dorsal:
    base: [48, 66]
    lengths: [0.6, 3, 4, 3.6, 2.2]
    angles: [56, 36]
    rays: 26
    colors: ['#b8a468', '#d0c08c']
  secondDorsal:
    base: [65.5, 91]
    lengths: [2.6, 5.5, 5.8, 4.4, 2.6, 1.2]
    angles: [58, 30]
    rays: 44
    colors: ['#b8a468', '#d0c08c']
  caudal:
    lengths: [0.8, 3.6, 3.4, 2.4, 3.4, 3.6, 0.8]
    angles: [-40, -42, 0, 42, 40]
    rays: 40
    colors: ['#b8a468', '#d0c08c']
    base: [90, 87]
markings: []
anchors:
  secondDorsalFin: [67, -1.6]
  mouth: [1.9, 2.9]
