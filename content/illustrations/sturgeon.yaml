outline:
  - [0, 0.4, 0.4]
  - [2, -0.58, 1.68]
  - [7, -1.8, 2.6]
  - [13, -3.7, 3.8]
  - [22, -5.7, 5.1]
  - [35, -6.6, 6.1]
  - [50, -6.1, 5.8]
  - [66, -4.2, 4.1]
  - [78, -2.6, 2.3]
  - [85, -3.2, 0.8]
  - [93, -6.4, -4]
  - [100, -9.6, -9.3]
colors:
  - [0, '#384244']
  - [0.2, '#5c6a6a']
  - [0.42, '#8e9890']
  - [0.68, '#c8cab8']
  - [1, '#f2efe0']
sheen: 0.25
eyes:
  - center: [12, -1.1]
    radius: 0.72
    iris: '#ccc088'
mouth:
  type: inferior
  setback: 12.6
  corner: [16, 3.7]
  lipWidth: 0.9
  lipColor: '#d4c8b4'
  arch: 0.5
gills: { type: cover, x: 22.5, hasStriae: true }
fins:
  dorsal:
    base: [66, 76]
    lengths: [8, 7.4, 5.1, 3.6, 2.9, 2.4]
    angles: [60, 28]
    rays: 24
    colors: ['#68706c', '#84847a']
  anal:
    base: [71, 76.5]
    lengths: [7.5, 6.3, 5, 4.1, 3.5, 3.3]
    angles: [56, 20]
    rays: 16
    colors: ['#68706c', '#84847a']
  caudal:
    lengths: [3.4, 3, 2.7, 2.5, 2.4, 2.8, 3.8, 6.6, 10.5]
    angles: [-38, -34, -28, -20, -8, 12, 26, 34, 42]
    rays: 40
    colors: ['#68706c', '#84847a']
    base: [99.5, 83]
  pectoral:
    x: 22.5
    level: 0.84
    width: 2
    lengths: [12.5, 11.8, 10, 7.8, 5.5, 3.8]
    angles: [24, 62]
    rays: 20
    colors: ['#68706c', '#84847a']
  pelvic:
    x: 56
    level: 0.96
    width: 3.2
    lengths: [6.4, 6.3, 5.7, 4.9, 4]
    angles: [44, 10]
    rays: 14
    colors: ['#68706c', '#84847a']
barbels:
  - points: [[5.6, 2.2], [5.5, 4], [5.9, 5.7]]
    width: 0.36
    color: '#d8d4c0'
  - points: [[6.35, 2.35], [6.45, 4.12], [7.050000000000001, 5.8]]
    width: 0.36
    color: '#d8d4c0'
  - points: [[7.1, 2.5], [7.4, 4.24], [8.2, 5.9]]
    width: 0.36
    color: '#d8d4c0'
  - points: [[7.85, 2.6500000000000004], [8.35, 4.36], [9.35, 6]]
    width: 0.36
    color: '#d8d4c0'
scutes:
  - x: [24, 63]
    levels: [0]
    count: 11
    heights: [2.7, 3.1, 2.2]
    color: '#c4c6b4'
  - x: [24.5, 84]
    levels: [0.4, 0.44, 0.46, 0.5]
    count: 29
    heights: [3.4, 3.6, 2.8, 1.2]
    color: '#dcdcc8'
  - x: [29, 54]
    levels: [0.94]
    count: 10
    heights: [2]
    color: '#ece8d8'
markings:
  - type: spots
    color: '#d0d2c0'
    count: 160
    radius: 0.16
    x: [22, 80]
    level: [0.1, 0.8]
    roughness: 0.08
    opacity: 0.5
anchors:
  head: [4.5, -0.8]
  flank: [52, -0.6]
  caudalFin: [97, -7.4]
