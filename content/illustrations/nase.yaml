outline:
  - [0, 0.2, 0.2]
  - [1.5, -2.58, 2.58]
  - [7, -5, 4.7]
  - [17, -8.2, 7.8]
  - [32, -11.6, 10.8]
  - [47, -12.5, 12]
  - [63, -10.5, 10.4]
  - [78, -6.9, 6.7]
  - [91, -4.5, 4.4]
  - [100, -4.6, 4.6]
colors:
  - [0, '#303a36']
  - [0.2, '#5f6e68']
  - [0.42, '#b0b6aa']
  - [0.68, '#dadbcc']
  - [1, '#f6f4e8']
sheen: 0.8
scales: { count: 59, contrast: 0.48 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [8.2, -1.1]
    radius: 1.95
    iris: '#dccf8c'
mouth:
  type: inferior
  setback: 2.4
  corner: [6, 3.3]
  lipWidth: 0.7
  lipColor: '#a89458'
  arch: 0
gills: { type: cover, x: 20.5 }
fins:
  dorsal:
    base: [48, 60]
    lengths: [18, 15.1, 12.1, 9.7, 8.3, 7.9]
    angles: [60, 28]
    rays: 12
    colors: ['#5a605a', '#5d5a56']
  anal:
    base: [71, 82]
    lengths: [13.5, 11.3, 9, 7.3, 6.2, 5.9]
    angles: [56, 20]
    rays: 12
    colors: ['#dc9a70', '#cc4a26']
  caudal:
    lengths: [25, 21, 15, 10.5, 7.8, 10.5, 15, 21, 25]
    angles: [-31, 31]
    rays: 19
    colors: ['#62625a', '#9a5440']
  pectoral:
    x: 20.5
    level: 0.77
    width: 2.4
    lengths: [15, 14.1, 12, 9.3, 6.6, 4.5]
    angles: [13, 44]
    rays: 13
    colors: ['#d8a078', '#cf5a30']
  pelvic:
    x: 49
    level: 0.96
    width: 3.2
    lengths: [12.8, 12.6, 11.3, 9.8, 8]
    angles: [44, 10]
    rays: 9
    colors: ['#dc9a70', '#cc4a26']
markings:
  - type: patch
    color: '#3a403a'
    x: 1
    level: 0.4
    radii: [4, 4]
    softness: 1
    opacity: 0.55
anchors:
  head: [0.6, -1.6]
  mouth: [3.2, 4.4]
