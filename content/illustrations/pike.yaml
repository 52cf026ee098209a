outline:
  - [0, 1.4, 1.4]
  - [2, -0.28, 3.08]
  - [8, -1.5, 4.4]
  - [15, -4.7, 5.9]
  - [28, -7.2, 7.6]
  - [45, -8.3, 9]
  - [62, -8.2, 8.8]
  - [76, -6.9, 6.9]
  - [90, -3.6, 3.5]
  - [100, -3.5, 3.5]
colors:
  - [0, '#26331b']
  - [0.2, '#425a26']
  - [0.42, '#6f8838']
  - [0.68, '#b2b96a']
  - [1, '#f3efd6']
sheen: 0.25
scales: { count: 105, contrast: 0.3 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.3
eyes:
  - center: [14.2, -2]
    radius: 1.6
    iris: '#d9b53a'
mouth:
  type: superior
  setback: 0.5
  corner: [13.5, 2.7]
  lipWidth: 0.6
  lipColor: '#7c8846'
  maxillaWidth: 1.4
  gape: 1.1
  arch: -0.25
  toothLengths: [0.4, 0.5, 0.6, 0.8, 0.7, 0.8, 0.6, 0.4]
gills: { type: cover, x: 28 }
fins:
  dorsal:
    base: [75, 88]
    lengths: [6.6, 10.8, 12, 11.8, 9.8, 6]
    angles: [56, 20]
    rays: 17
    colors: ['#6c7435', '#a8763a']
    spots: { color: '#2a2a14', radius: 0.62, rows: 4, density: 0.5 }
  anal:
    base: [78, 88]
    lengths: [6.1, 9.9, 11, 10.8, 9, 5.5]
    angles: [56, 20]
    rays: 14
    colors: ['#8d8a48', '#b5763a']
    spots: { color: '#2a2a14', radius: 0.6, rows: 4, density: 0.5 }
  caudal:
    lengths: [17.2, 17.5, 14.5, 11.4, 9.6, 11.4, 14.5, 17.5, 17.2]
    angles: [-30, 30]
    rays: 19
    colors: ['#6c7435', '#ab6a36']
    spots: { color: '#2a2a14', radius: 0.65, rows: 5, density: 0.45 }
  pectoral:
    x: 27
    level: 0.83
    width: 1.8
    lengths: [7.7, 10.6, 11, 9.9, 7.7, 5]
    angles: [20, 60]
    rays: 13
    colors: ['#b0a35a', '#c4803e']
  pelvic:
    x: 53
    level: 0.96
    width: 2.4
    lengths: [7.1, 9.7, 10.1, 9.1, 7.1, 4.6]
    angles: [44, 10]
    rays: 9
    colors: ['#b0a35a', '#c4803e']
markings:
  - type: bars
    color: '#26351a'
    positions: [34, 41, 48, 55, 62, 69, 76, 83, 90]
    widths: [4, 3]
    level: [0, 0.7]
    roughness: 1.1
    opacity: 0.3
    slant: -4
    softness: 0.7
  - type: spots
    color: '#e6e3a0'
    count: 105
    radius: 0.55
    x: [29, 99]
    level: [0.15, 0.8]
    roughness: 0.3
    stretch: 2
    opacity: 0.82
  - type: mottle
    color: '#dcdc98'
    size: 1.7
    coverage: 0.22
    level: [0.4, 0.7]
    x: [16, 26]
    pattern: worms
    opacity: 0.5
    softness: 0.6
