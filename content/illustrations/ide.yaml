outline:
  - [0, 0, 0]
  - [2, -2.78, 2.88]
  - [8, -6, 5.8]
  - [18, -10.4, 9.4]
  - [32, -14.4, 12.6]
  - [47, -15.2, 13.8]
  - [63, -12.6, 12.2]
  - [78, -8.2, 8]
  - [91, -5.2, 5.1]
  - [100, -5.2, 5.2]
colors:
  - [0, '#2f3834']
  - [0.2, '#5d6a62']
  - [0.42, '#aaad98']
  - [0.68, '#d8d5bc']
  - [1, '#f6f3e6']
sheen: 0.7
scales: { count: 59, contrast: 0.48 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [8, -1.6]
    radius: 2.2
    iris: '#dcc660'
mouth:
  type: terminal
  corner: [4.6, 2.2]
  lipWidth: 0.85
  lipColor: '#b9b59a'
gills: { type: cover, x: 23.5 }
fins:
  dorsal:
    base: [51, 62]
    lengths: [17, 16, 13.6, 11.4, 9.5, 7.8]
    angles: [60, 28]
    rays: 11
    colors: ['#555b55', '#5b5658']
  anal:
    base: [71, 84]
    lengths: [14, 12.5, 10.4, 8.5, 7.1, 6.3]
    angles: [56, 20]
    rays: 13
    colors: ['#c89a86', '#b5483a']
  caudal:
    lengths: [25, 22.3, 17.3, 13, 10.3, 13, 17.3, 22.3, 25]
    angles: [-30, 30]
    rays: 19
    colors: ['#565a55', '#6a5453']
  pectoral:
    x: 23.5
    level: 0.77
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#c4a48c', '#b9705a']
  pelvic:
    x: 47
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#cfa08a', '#bb4c3a']
