outline:
  - [0, -1.6, -1.6]
  - [2, -1.78, -0.32]
  - [7, -1.4, 1.1]
  - [13, -2.9, 2.7]
  - [22, -5, 4.3]
  - [35, -6, 5.3]
  - [50, -5.5, 5.1]
  - [66, -3.8, 3.7]
  - [78, -2.4, 2]
  - [85, -3.1, 0.6]
  - [93, -6.4, -4.2]
  - [100, -9.8, -9.5]
colors:
  - [0, '#3a342a']
  - [0.2, '#5a5040']
  - [0.42, '#84785c']
  - [0.68, '#c4b890']
  - [1, '#f2ead0']
sheen: 0.15
eyes:
  - center: [13.2, -0.8]
    radius: 0.75
    iris: '#c8b878'
mouth:
  type: inferior
  setback: 14.2
  corner: [17, 2.9]
  lipWidth: 0.8
  lipColor: '#dcc8a8'
  arch: 0.5
gills: { type: cover, x: 22.5 }
fins:
  dorsal:
    base: [66, 76]
    lengths: [8, 7.4, 5.1, 3.6, 2.9, 2.4]
    angles: [60, 28]
    rays: 24
    colors: ['#5c5242', '#6c6250']
    margin: '#f6f2e4'
    leadingEdge: ['#f6f2e4']
  anal:
    base: [71, 76.5]
    lengths: [7.5, 7, 5.3, 4, 3.3, 3.2]
    angles: [56, 20]
    rays: 16
    colors: ['#5c5242', '#6c6250']
    margin: '#f6f2e4'
    leadingEdge: ['#f6f2e4']
  caudal:
    lengths: [3.2, 3, 3.2, 4, 5, 7.5, 11]
    angles: [-30, -10, 15, 30, 42]
    rays: 40
    colors: ['#5c5242', '#6c6250']
    base: [99, 83]
    margin: '#f6f2e4'
  pectoral:
    x: 22.5
    level: 0.84
    width: 2
    lengths: [12.5, 11.9, 10, 8, 6.3, 4.5]
    angles: [24, 62]
    rays: 20
    colors: ['#5c5242', '#6c6250']
    margin: '#f6f2e4'
    leadingEdge: ['#f6f2e4']
  pelvic:
    x: 56
    level: 0.96
    width: 3.2
    lengths: [6.4, 6.3, 5.7, 4.9, 4]
    angles: [44, 10]
    rays: 14
    colors: ['#5c5242', '#6c6250']
    margin: '#f6f2e4'
    leadingEdge: ['#f6f2e4']
barbels:
  - points: [[8.2, 1.2], [8.5, 3.8], [9.6, 6]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
  - points: [[8.95, 1.4], [9.55, 3.9], [10.95, 5.9]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
  - points: [[9.7, 1.6], [10.6, 4], [12.3, 5.8]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
  - points: [[10.45, 1.8], [11.65, 4.1], [13.65, 5.7]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
scutes:
  - x: [24, 64]
    levels: [0]
    count: 13
    heights: [3, 3.4, 2.2]
    color: '#cfc4a0'
  - x: [24, 84]
    levels: [0.4, 0.44, 0.46, 0.5]
    count: 60
    heights: [1.5, 1.5, 0.8]
    color: '#e8e0c4'
  - x: [29, 54]
    levels: [0.95]
    count: 13
    heights: [1.2]
    color: '#f0e8d0'
anchors:
  head: [3.5, -1.4]
  flank: [52, -0.6]
  caudalFin: [97, -7.6]
