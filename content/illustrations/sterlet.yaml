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
    lengths: [7.5, 6.3, 5, 4.1, 3.5, 3.3]
    angles: [56, 20]
    rays: 16
    colors: ['#5c5242', '#6c6250']
    margin: '#f6f2e4'
    leadingEdge: ['#f6f2e4']
  caudal:
    lengths: [3.4, 3, 2.7, 2.5, 2.4, 2.8, 3.8, 6.6, 10.5]
    angles: [-38, -34, -28, -20, -8, 12, 26, 34, 42]
    rays: 40
    colors: ['#5c5242', '#6c6250']
    base: [99.5, 83]
    margin: '#f6f2e4'
  pectoral:
    x: 22.5
    level: 0.84
    width: 2
    lengths: [12.5, 11.8, 10, 7.8, 5.5, 3.8]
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
  - points: [[8.6, 1.3], [9, 4], [10.4, 6.2]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
  - points: [[9.4, 1.52], [10.15, 3.95], [12, 5.75]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
  - points: [[10.2, 1.74], [11.3, 3.9], [13.600000000000001, 5.3]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
  - points: [[11, 1.96], [12.45, 3.85], [15.200000000000001, 4.85]]
    width: 0.36
    color: '#e0d4b4'
    isFringed: true
scutes:
  - x: [24, 64]
    levels: [0]
    count: 13
    heights: [2.3, 2.6, 1.8]
    color: '#c4b894'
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
  pectoralFin: [31.4, 7.6]
