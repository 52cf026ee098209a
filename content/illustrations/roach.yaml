outline:
  - [0, 0.3, 0.3]
  - [2, -2.28, 2.78]
  - [8, -5.6, 5.8]
  - [18, -10.2, 9.8]
  - [33, -15, 13.8]
  - [48, -16.6, 15.3]
  - [63, -13.2, 13]
  - [78, -8.2, 8]
  - [91, -5, 4.9]
  - [100, -5.1, 5.1]
colors:
  - [0, '#33423c']
  - [0.2, '#62756e']
  - [0.42, '#afb8b0']
  - [0.68, '#dddfd4']
  - [1, '#f8f6ee']
sheen: 0.85
scales: { count: 42, contrast: 0.58 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [8.3, -1.3]
    radius: 2.5
    iris: '#dc3a1c'
mouth:
  type: terminal
  corner: [4, 1.7]
  lipWidth: 0.8
  lipColor: '#bdb9a6'
gills: { type: cover, x: 22.5 }
fins:
  dorsal:
    base: [48, 62]
    lengths: [19, 16, 12.7, 10.3, 8.7, 8.4]
    angles: [60, 28]
    rays: 12
    colors: ['#66706a', '#87705f']
  anal:
    base: [71, 84]
    lengths: [14, 11.8, 9.4, 7.6, 6.4, 6.2]
    angles: [56, 20]
    rays: 12
    colors: ['#dfb08a', '#dc5e2c']
  caudal:
    lengths: [26, 23.1, 17.9, 13.5, 10.7, 13.5, 17.9, 23.1, 26]
    angles: [-30, 30]
    rays: 19
    colors: ['#6b726b', '#9a6650']
  pectoral:
    x: 22.5
    level: 0.76
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#d3bb9c', '#d2865a']
  pelvic:
    x: 47.5
    level: 0.96
    width: 3.2
    lengths: [14.3, 14, 12.5, 10.8, 8.8]
    angles: [44, 10]
    rays: 9
    colors: ['#e5b48a', '#e05e28']
anchors:
  belly: [63, 12.4]
