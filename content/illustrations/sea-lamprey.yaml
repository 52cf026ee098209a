outline:
  - [0, 0.5, 0.5]
  - [1, -1.53, 2.66]
  - [4, -2.75, 3.25]
  - [10, -3.5, 3.38]
  - [22, -4, 4]
  - [45, -4.13, 4.13]
  - [65, -3.63, 3.63]
  - [82, -2.5, 2.38]
  - [94, -1.25, 1.13]
  - [100, -0.25, 0.25]
bend: [0, 0, 0, 1.6, 3, 1.6, -1.6, -3, -2]
colors:
  - [0, '#5c5430']
  - [0.2, '#8c8048']
  - [0.42, '#b4a464']
  - [0.68, '#ccbc84']
  - [1, '#e8dfb8']
sheen: 0.25
eyes:
  - center: [8.2, -1.2]
    radius: 0.95
    iris: '#c8bc88'
mouth:
  type: disc
  center: [2.3, 2.38]
  radius: 3.7
  lipColor: '#ccbc84'
  toothRings: 4
gills: { type: openings, x: [12, 23], count: 7 }
fins:
  dorsal:
    base: [50, 63]
    lengths: [0.6, 3.4, 4.2, 2.9, 0.5]
    angles: [56, 36]
    rays: 26
    colors: ['#7c7040', '#9c8c58']
  secondDorsal:
    base: [69, 90]
    lengths: [0.7, 5.5, 5.8, 4.1, 2.3, 0.8]
    angles: [58, 30]
    rays: 44
    colors: ['#7c7040', '#9c8c58']
  caudal:
    lengths: [0.8, 3.6, 3.4, 2.4, 3.4, 3.6, 0.8]
    angles: [-40, -42, 0, 42, 40]
    rays: 40
    colors: ['#7c7040', '#9c8c58']
    base: [90, 87]
markings:
  - type: mottle
    color: '#221e12'
    size: 1.7
    coverage: 0.52
    level: [0, 0.68]
    opacity: 0.86
    x: [26, 104]
    roughness: 0.8
  - type: mottle
    color: '#221e12'
    size: 1.3
    coverage: 0.5
    level: [0, 0.2]
    opacity: 0.8
    x: [2, 26]
anchors:
  mouth: [1.6, 4.2]
