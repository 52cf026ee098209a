outline:
  - [0, 0.7, 0.7]
  - [2, -1.18, 2.58]
  - [9, -3.4, 4.8]
  - [19, -6.1, 7]
  - [33, -8.3, 8.7]
  - [48, -8.9, 9.3]
  - [64, -8.1, 8.3]
  - [79, -6, 5.9]
  - [92, -4, 3.9]
  - [100, -4.2, 4.2]
colors:
  - [0, '#38342a']
  - [0.2, '#6a5a46']
  - [0.42, '#b0886a']
  - [0.68, '#d4b49a']
  - [1, '#f3ece0']
sheen: 0.45
scales: { count: 150, contrast: 0.16 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [8.2, -1.2]
    radius: 1.4
    iris: '#ccb474'
mouth:
  type: terminal
  corner: [12.6, 2.9]
  lipWidth: 0.65
  lipColor: '#968a70'
  maxillaWidth: 1.55
  gape: 0.9
  toothLengths: [0.28, 0.28, 0.28, 0.28, 0.28]
gills: { type: cover, x: 24 }
fins:
  dorsal:
    base: [48, 59]
    lengths: [11.5, 10.8, 9.2, 7.7, 6.4, 5.3]
    angles: [60, 28]
    rays: 12
    colors: ['#70604c', '#86705a']
  adipose:
    base: [78.5, 85]
    height: 5
    colors: ['#6a5642', '#96684a']
  anal:
    base: [74, 82.5]
    lengths: [11, 10.3, 8.8, 7.4, 6.2, 5.1]
    angles: [56, 20]
    rays: 10
    colors: ['#c0a080', '#b08464']
  caudal:
    lengths: [18.1, 18.5, 15.4, 12, 10.2, 12, 15.4, 18.5, 18.1]
    angles: [-30, 30]
    rays: 19
    colors: ['#7c5c46', '#9a5a40']
  pectoral:
    x: 24
    level: 0.78
    width: 2.4
    lengths: [8.4, 11.5, 12, 10.8, 8.4, 5.4]
    angles: [12, 50]
    rays: 13
    colors: ['#b49878', '#a8805e']
  pelvic:
    x: 56
    level: 0.96
    width: 3.2
    lengths: [6.6, 9, 9.4, 8.4, 6.6, 4.2]
    angles: [44, 10]
    rays: 9
    colors: ['#c0a080', '#b08464']
markings:
  - type: patch
    color: '#c0704c'
    x: 68
    level: 0.5
    radii: [32, 6]
    softness: 1
    opacity: 0.4
  - type: spots
    color: '#1a1610'
    count: 105
    radius: 0.55
    x: [24, 94]
    level: [0.06, 0.56]
    roughness: 0.2
    shape: cross
    opacity: 0.92
  - type: spots
    color: '#1a1610'
    count: 16
    radius: 0.3
    x: [9, 22]
    level: [0.1, 0.45]
    roughness: 0.15
