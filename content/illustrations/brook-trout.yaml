outline:
  - [0, 0.7, 0.7]
  - [2, -1.98, 3.08]
  - [8, -4.9, 5.6]
  - [18, -8.6, 8.8]
  - [32, -11.9, 11.5]
  - [46, -12.8, 12.4]
  - [62, -11, 10.8]
  - [78, -7.4, 7.1]
  - [91, -5, 4.8]
  - [100, -5.2, 5.2]
colors:
  - [0, '#232e1e']
  - [0.2, '#3c4c2c']
  - [0.42, '#6a7040']
  - [0.68, '#c08a3c']
  - [1, '#e4692a']
sheen: 0.15
scales: { count: 150, contrast: 0.14 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [8.4, -1.6]
    radius: 1.85
    iris: '#cca848'
mouth:
  type: terminal
  corner: [14.6, 3.7]
  lipWidth: 0.65
  lipColor: '#7c7c48'
  maxillaWidth: 1.55
  gape: 1
  toothLengths: [0.28, 0.28, 0.28, 0.28, 0.28]
gills: { type: cover, x: 25 }
fins:
  dorsal:
    base: [43, 56]
    lengths: [13, 12.2, 10.4, 8.7, 7.3, 6]
    angles: [60, 28]
    rays: 12
    colors: ['#606c3c', '#8c9050']
    spots: { color: '#20260f', radius: 0.55, rows: 4, density: 0.8 }
  adipose:
    base: [80, 84.5]
    height: 3.6
    colors: ['#44502c', '#606838']
  anal:
    base: [73, 82.5]
    lengths: [12, 11.3, 9.6, 8, 6.7, 5.5]
    angles: [56, 20]
    rays: 10
    colors: ['#d4602c', '#c83c20']
    leadingEdge: ['#fbf8ee', '#17150f']
  caudal:
    lengths: [18, 17.5, 15.3, 13.9, 13.3, 13.9, 15.3, 17.5, 18]
    angles: [-29, 29]
    rays: 19
    colors: ['#5c5c34', '#9c5430']
    spots: { color: '#20260f', radius: 0.4, rows: 4, density: 0.35 }
  pectoral:
    x: 25
    level: 0.78
    width: 2.4
    lengths: [10.1, 13.9, 14.5, 13.1, 10.1, 6.5]
    angles: [12, 50]
    rays: 13
    colors: ['#cc6430', '#c84422']
    leadingEdge: ['#fbf8ee', '#17150f']
  pelvic:
    x: 52
    level: 0.96
    width: 3.2
    lengths: [7.9, 10.9, 11.3, 10.2, 7.9, 5.1]
    angles: [44, 10]
    rays: 9
    colors: ['#d4602c', '#c83c20']
    leadingEdge: ['#fbf8ee', '#17150f']
markings:
  - type: mottle
    color: '#c4c470'
    size: 1.7
    coverage: 0.24
    level: [0, 0.26]
    x: [14, 98]
    pattern: worms
    opacity: 0.8
    softness: 0.5
  - type: spots
    color: '#e4d470'
    count: 85
    radius: 0.56
    x: [26, 98]
    level: [0.33, 0.72]
    roughness: 0.28
    opacity: 0.9
  - type: spots
    color: '#d42c20'
    count: 15
    radius: 0.45
    x: [30, 90]
    level: [0.44, 0.68]
    roughness: 0.1
    halo: '#7fb0e4'
    opacity: 1
  - type: stripe
    color: '#1c1a14'
    levels: [0.92, 0.92]
    width: 1.6
    x: [28, 70]
    softness: 0.9
    opacity: 0.5
  - type: stripe
    color: '#f6eedc'
    levels: [1, 1]
    width: 2
    x: [8, 75]
    softness: 0.8
anchors:
  back: [36, -9.6]
  mouth: [14.6, 4.5]
  pelvicFin: [57.8, 16.2]
