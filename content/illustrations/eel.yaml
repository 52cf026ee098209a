outline:
  - [0, 0.3, 0.3]
  - [1, -0.78, 1.28]
  - [4, -1.6, 1.8]
  - [9, -2.7, 2.6]
  - [18, -3.1, 3.1]
  - [40, -3.2, 3.2]
  - [60, -2.9, 2.9]
  - [80, -2.1, 2.1]
  - [94, -1.1, 1.1]
  - [100, -0.25, 0.25]
bend: [0, 0, -2.6, -5.2, -3.2, 2.6, 7, 6.4, 2, -1.6]
colors:
  - [0, '#222919']
  - [0.2, '#3b4424']
  - [0.42, '#686a34']
  - [0.68, '#b9ad5e']
  - [1, '#ebe3b2']
sheen: 0.15
lateralLine:
  levels: [0.45, 0.5]
  opacity: 0.25
eyes:
  - center: [3.3, -0.45]
    radius: 0.6
    iris: '#cdb45a'
mouth:
  type: superior
  setback: 0.3
  corner: [4.3, 0.8]
  lipWidth: 0.32
  lipColor: '#85844a'
  arch: 0
gills: { type: openings, x: [12, 12.4], count: 1 }
fins:
  dorsal:
    base: [33, 100]
    lengths: [0.3, 2, 2.6, 3, 3.3, 3.3, 3.3, 3.6, 3.3]
    angles: [50, 46, 42, 25]
    rays: 95
    colors: ['#4b5029', '#757342']
  anal:
    base: [46, 100]
    lengths: [0.5, 2.5, 2.8, 3.1, 3.1, 3.4, 3.1]
    angles: [50, 46, 42, 25]
    rays: 78
    colors: ['#9c9450', '#757342']
  caudal:
    lengths: [2.2, 2.9, 3.1, 3.1, 3.1, 3.1, 3.1, 2.9, 2.2]
    angles: [-33, 33]
    rays: 9
    colors: ['#4b5029', '#757342']
    base: [99, 99]
  pectoral:
    x: 13
    level: 0.42
    width: 1.4
    lengths: [2.6, 4.1, 4.8, 4.8, 4.2, 3.3, 2.2]
    angles: [-28, 42]
    rays: 11
    colors: ['#6d6b38', '#8c8548']
markings:
  - type: mottle
    color: '#1d2414'
    size: 1.2
    coverage: 0.4
    level: [0, 0.45]
    opacity: 0.2
