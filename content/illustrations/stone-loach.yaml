outline:
  - [0, 1, 1]
  - [2, -1.38, 2.88]
  - [8, -3.8, 4.3]
  - [18, -5.6, 5.8]
  - [32, -6.9, 6.9]
  - [48, -7.2, 7]
  - [64, -6.2, 6]
  - [80, -4.8, 4.6]
  - [92, -4.3, 4.2]
  - [100, -4.5, 4.5]
colors:
  - [0, '#54482c']
  - [0.2, '#857348']
  - [0.42, '#b4a26e']
  - [0.68, '#d4c698']
  - [1, '#f0e8cc']
sheen: 0.15
lateralLine:
  levels: [0.42, 0.48, 0.5]
  opacity: 0.3
eyes:
  - center: [9.4, -1.9]
    radius: 1.3
    iris: '#c8ac60'
mouth:
  type: inferior
  setback: 0.9
  corner: [3.9, 2.7]
  lipWidth: 0.8
  lipColor: '#c8b488'
gills: { type: cover, x: 20 }
fins:
  dorsal:
    base: [48, 59]
    lengths: [11.9, 13.5, 12.8, 11.5, 9.5, 6.8]
    angles: [60, 28]
    rays: 9
    colors: ['#ac9c6c', '#c4b68c']
    spots: { color: '#403420', radius: 0.42, rows: 4, density: 0.85 }
  anal:
    base: [73, 80]
    lengths: [9.7, 11, 10.5, 9.4, 7.7, 5.5]
    angles: [56, 20]
    rays: 7
    colors: ['#ccbc90', '#d0c49c']
  caudal:
    lengths: [13.9, 17, 16.2, 14.3, 13.3, 14.3, 16.2, 17, 13.9]
    angles: [-33, 33]
    rays: 19
    colors: ['#a89868', '#c0b288']
    spots: { color: '#403420', radius: 0.42, rows: 5, density: 0.8 }
  pectoral:
    x: 20
    level: 0.77
    width: 2.4
    lengths: [9.1, 12.5, 13, 11.7, 9.1, 5.9]
    angles: [12, 50]
    rays: 13
    colors: ['#c0ac78', '#c8b888']
    spots: { color: '#504028', radius: 0.3, rows: 3, density: 0.5 }
  pelvic:
    x: 50
    level: 0.96
    width: 3.2
    lengths: [7.8, 10.7, 11.1, 10, 7.8, 5]
    angles: [44, 10]
    rays: 9
    colors: ['#ccbc90', '#d0c49c']
barbels:
  - points: [[1, 1.6], [-0.8399999999999999, 2.865], [-2.105, 4.82]]
    width: 0.5
    color: '#c8b080'
  - points: [[2, 2.2], [1.195, 4.5], [1.195, 6.8]]
    width: 0.5
    color: '#c8b080'
  - points: [[3.7, 2.6], [4.735, 5.13], [6.6899999999999995, 7.199999999999999]]
    width: 0.52
    color: '#c8b080'
  - points: [[0.8, 1.2], [-1.4999999999999998, 1.43], [-3.5699999999999994, 2.58]]
    width: 0.45
    color: '#c8b080'
    isFarSide: true
  - points: [[1.5, 2], [0.0050000000000001155, 4.07], [-0.7999999999999998, 6.369999999999999]]
    width: 0.45
    color: '#c8b080'
    isFarSide: true
  - points: [[3, 2.6], [3.115, 5.13], [4.15, 7.43]]
    width: 0.45
    color: '#c8b080'
    isFarSide: true
markings:
  - type: mottle
    color: '#3a2f1c'
    size: 2.5
    coverage: 0.5
    level: [0, 0.66]
    x: [17, 104]
    opacity: 0.75
    roughness: 1.2
  - type: mottle
    color: '#3a2f1c'
    size: 1
    coverage: 0.4
    level: [0, 0.55]
    x: [0, 18]
    opacity: 0.6
