outline:
  - [0, 2.6, 2.6]
  - [2, -0.28, 4.88]
  - [8, -4.3, 7.5]
  - [18, -10.5, 12.3]
  - [32, -19, 17.6]
  - [50, -23, 20]
  - [64, -17, 17.6]
  - [78, -9.6, 10]
  - [91, -5.2, 5.2]
  - [100, -5.2, 5.2]
colors:
  - [0, '#37392b']
  - [0.2, '#68643f']
  - [0.42, '#a9975c']
  - [0.68, '#d0bf86']
  - [1, '#efe6c4']
sheen: 0.5
scales: { count: 54, contrast: 0.52 }
lateralLine:
  levels: [0.42, 0.56, 0.6, 0.58, 0.52, 0.5]
eyes:
  - center: [8.6, -0.3]
    radius: 2.05
    iris: '#d6c78c'
mouth:
  type: inferior
  setback: 0.4
  corner: [4.8, 4.6]
  lipWidth: 1.3
  lipColor: '#bba977'
  gape: 0.7
  arch: 0.5
gills: { type: cover, x: 23 }
fins:
  dorsal:
    base: [54, 66]
    lengths: [23, 18.4, 13.3, 9.7, 7.4, 6.2]
    angles: [60, 28]
    rays: 11
    colors: ['#55564a', '#484b48']
  anal:
    base: [63, 91]
    lengths: [18, 14, 8.5, 6.3, 5.4, 5, 4.7, 4]
    angles: [58, 38, 22]
    rays: 26
    colors: ['#74715c', '#484b4a']
  caudal:
    lengths: [29, 24.4, 17.4, 12.2, 9, 13.4, 19.1, 26.8, 31.9]
    angles: [-31, 31]
    rays: 19
    colors: ['#5b5b4c', '#45494a']
  pectoral:
    x: 23
    level: 0.79
    width: 2.4
    lengths: [23.5, 22.1, 18.8, 14.6, 10.3, 7.1]
    angles: [18, 44]
    rays: 13
    colors: ['#8b8569', '#5d5f58']
  pelvic:
    x: 43
    level: 0.96
    width: 3.2
    lengths: [14.7, 14.4, 13, 11.2, 9.1]
    angles: [44, 10]
    rays: 9
    colors: ['#8b8569', '#555853']
