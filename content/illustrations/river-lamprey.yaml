outline:
  - [0, 0.41, 0.41]
  - [1, -1.3, 2.22]
  - [4, -2.24, 2.65]
  - [10, -2.86, 2.75]
  - [22, -3.26, 3.26]
  - [45, -3.37, 3.37]
  - [65, -2.96, 2.96]
  - [82, -2.04, 1.94]
  - [94, -1.02, 0.92]
  - [100, -0.2, 0.2]
bend: [0, 0, 0, -2, -3.6, -2, 1.6, 3.2, 2]
colors:
  - [0, '#2c383c']
  - [0.2, '#526468']
  - [0.42, '#a4b0ac']
  - [0.68, '#d8dcd4']
  - [1, '#f5f4ec']
sheen: 0.7
eyes:
  - center: [7.8, -0.8]
    radius: 1.1
    iris: '#d4d4c0'
mouth:
  type: disc
  center: [2.3, 1.94]
  radius: 2.7
  lipColor: '#d8dcd4'
  toothRings: 1
gills: { type: openings, x: [12, 23], count: 7 }
fins:
  dorsal:
    base: [48, 61]
    lengths: [0.5, 2.9, 3.6, 2.5, 0.4]
    angles: [56, 36]
    rays: 26
    colors: ['#7c8078', '#a4a498']
  secondDorsal:
    base: [67, 91]
    lengths: [0.7, 5.7, 6, 3.9, 2.1, 1]
    angles: [58, 30]
    rays: 44
    colors: ['#7c8078', '#a4a498']
  caudal:
    lengths: [0.8, 3.6, 3.4, 2.4, 3.4, 3.6, 0.8]
    angles: [-40, -42, 0, 42, 40]
    rays: 40
    colors: ['#7c8078', '#a4a498']
    base: [90, 87]
markings: []
anchors:
  secondDorsalFin: [66.5, -3.2]
  mouth: [1.8, 3.3]
