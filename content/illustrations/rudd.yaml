outline:
  - [0, -1.8, -1.8]
  - [2, -3.28, 1.88]
  - [8, -5.6, 5.9]
  - [18, -10.2, 10.8]
  - [33, -15.6, 15.8]
  - [50, -17.8, 17.8]
  - [65, -14.6, 15]
  - [79, -8.6, 8.6]
  - [91, -5.2, 5.1]
  - [100, -5.2, 5.2]
colors:
  - [0, '#3a4028']
  - [0.2, '#6f7048']
  - [0.42, '#b8aa70']
  - [0.68, '#ddd09c']
  - [1, '#f6efd2']
sheen: 0.6
scales: { count: 40, contrast: 0.66 }
lateralLine:
  levels: [0.4, 0.63, 0.7, 0.66, 0.56, 0.5]
eyes:
  - center: [8, -1.4]
    radius: 2.5
    iris: '#e8bf30'
mouth:
  type: superior
  setback: 0.7
  corner: [3.7, 1.1]
  lipWidth: 0.8
  lipColor: '#c2b276'
  arch: -0.2
gills: { type: cover, x: 23 }
fins:
  dorsal:
    base: [58, 70]
    lengths: [17, 14.3, 11.4, 9.2, 7.8, 7.5]
    angles: [60, 28]
    rays: 11
    colors: ['#6f6844', '#a85236']
  anal:
    base: [72, 86]
    lengths: [15.5, 13, 10.4, 8.4, 7.1, 6.8]
    angles: [56, 20]
    rays: 13
    colors: ['#e2703c', '#d21f18']
  caudal:
    lengths: [26, 23.1, 17.9, 13.5, 10.7, 13.5, 17.9, 23.1, 26]
    angles: [-30, 30]
    rays: 19
    colors: ['#7c6540', '#cb3420']
  pectoral:
    x: 23
    level: 0.77
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#d0a066', '#d4522c']
  pelvic:
    x: 45
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#e2703c', '#d21f18']
scutes:
  - x: [56, 70.5]
    levels: [0.99]
    count: 9
    heights: [1.3]
    color: '#ded2a4'
anchors:
  belly: [65, 15.6]
