outline:
  - [0, 1.5, 1.5]
  - [2, -1.08, 3.88]
  - [9, -5.3, 7]
  - [19, -11, 10.3]
  - [31, -16.3, 13]
  - [44, -16.8, 14]
  - [60, -13.5, 12.6]
  - [75, -8.2, 8.2]
  - [89, -4.3, 4.2]
  - [100, -4.3, 4.3]
colors:
  - [0, '#30381f']
  - [0.2, '#5c6636']
  - [0.42, '#9c9e54']
  - [0.68, '#d2c985']
  - [1, '#f6f1dc']
sheen: 0.35
scales: { count: 64, contrast: 0.42 }
lateralLine:
  levels: [0.3, 0.26, 0.3, 0.42, 0.5]
eyes:
  - center: [10.6, -1.7]
    radius: 2.5
    iris: '#e0a92e'
mouth:
  type: terminal
  corner: [9, 4.3]
  lipWidth: 0.9
  lipColor: '#9ca15e'
  maxillaWidth: 1.9
  gape: 0.7
gills: { type: cover, x: 30, hasSpine: true }
fins:
  dorsal:
    base: [29, 61]
    lengths: [8, 13.1, 14.5, 14.2, 12.8, 10.4, 7.3, 3.2]
    angles: [74, 52, 30]
    rays: 15
    colors: ['#66744a', '#9aa27f']
    spines: 15
    blotch: { color: '#14140f', position: 0.85, radius: 2.7 }
  secondDorsal:
    base: [63, 81]
    lengths: [10.6, 12, 11.4, 10.2, 8.4, 6]
    angles: [60, 28]
    rays: 15
    colors: ['#66743a', '#a5a55e']
    spines: 1
  anal:
    base: [68, 79]
    lengths: [11.9, 13.5, 12.8, 11.5, 9.5, 6.8]
    angles: [56, 20]
    rays: 10
    colors: ['#e2a04a', '#dc4520']
    spines: 2
  caudal:
    lengths: [19.6, 20, 16.6, 13, 11, 13, 16.6, 20, 19.6]
    angles: [-30, 30]
    rays: 19
    colors: ['#77783c', '#d1542a']
  pectoral:
    x: 30.5
    level: 0.64
    width: 3.2
    lengths: [10.5, 14.4, 15, 13.5, 10.5, 6.8]
    angles: [-4, 42]
    rays: 13
    colors: ['#cdb45c', '#dba24e']
  pelvic:
    x: 34
    level: 0.96
    width: 3.2
    lengths: [10.3, 14.1, 14.7, 13.2, 10.3, 6.6]
    angles: [52, 14]
    rays: 7
    colors: ['#e8a352', '#dc4520']
    spines: 1
markings:
  - type: bars
    color: '#1b2814'
    positions: [33, 44.5, 56, 67.5, 78, 88, 96]
    widths: [6.4, 5.4, 4, 1]
    level: [0, 0.72]
    roughness: 1.1
    opacity: 0.82
    softness: 0.4
  - type: patch
    color: '#4f8a6a'
    x: 20
    level: 0.5
    radii: [7, 5]
    softness: 1
    opacity: 0.18
anchors:
  flank: [56, 1]
  dorsalFin: [59.6, -18.4]
  gillCover: [31.6, -3.4]
