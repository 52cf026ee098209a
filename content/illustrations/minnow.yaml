outline:
  - [0, 0.3, 0.3]
  - [1.5, -2.68, 2.88]
  - [7, -5.4, 5.4]
  - [17, -8, 8]
  - [32, -10, 10.2]
  - [47, -10.2, 10.4]
  - [62, -8.3, 8.2]
  - [77, -5.3, 5]
  - [91, -3.8, 3.7]
  - [100, -4.1, 4.1]
colors:
  - [0, '#3a3a20']
  - [0.2, '#6c6a38']
  - [0.42, '#a6a260']
  - [0.68, '#dcd4a8']
  - [1, '#f6eedc']
sheen: 0.45
scales: { count: 88, contrast: 0.16 }
lateralLine:
  levels: [0.42, 0.52, 0.54, 0.52, 0.5]
  end: 70
  opacity: 0.25
eyes:
  - center: [7.2, -1.4]
    radius: 2.5
    iris: '#dcc880'
mouth:
  type: inferior
  setback: 0.3
  corner: [4.4, 2.2]
  lipWidth: 0.8
  lipColor: '#c4b48a'
gills: { type: cover, x: 23 }
fins:
  dorsal:
    base: [53, 63]
    lengths: [14.1, 16, 15.2, 13.6, 11.2, 8]
    angles: [60, 28]
    rays: 9
    colors: ['#a8a074', '#c0b894']
  anal:
    base: [65, 75]
    lengths: [12.8, 14.5, 13.8, 12.3, 10.1, 7.3]
    angles: [56, 20]
    rays: 9
    colors: ['#dcc8a0', '#d6c8a6']
  caudal:
    lengths: [20.6, 21, 17.4, 13.7, 11.6, 13.7, 17.4, 21, 20.6]
    angles: [-30, 30]
    rays: 19
    colors: ['#a09868', '#bcb48c']
  pectoral:
    x: 23
    level: 0.77
    width: 2.4
    lengths: [9.8, 13.4, 14, 12.6, 9.8, 6.3]
    angles: [12, 50]
    rays: 13
    colors: ['#dcb080', '#d6c49c']
  pelvic:
    x: 46
    level: 0.96
    width: 3.2
    lengths: [8.4, 11.5, 12, 10.8, 8.4, 5.4]
    angles: [44, 10]
    rays: 9
    colors: ['#e0b488', '#d8c8a4']
markings:
  - type: mottle
    color: '#26261a'
    size: 1.6
    coverage: 0.45
    level: [0, 0.18]
    opacity: 0.6
  - type: bars
    color: '#23241a'
    positions: [27, 33, 39, 45, 51, 57, 63, 69, 75, 81, 87, 93]
    widths: [3.4, 4, 2]
    level: [0.42, 0.66]
    roughness: 1.1
    opacity: 0.8
    softness: 0.45
  - type: stripe
    color: '#e6c450'
    levels: [0.28, 0.27, 0.28, 0.3]
    width: 1.3
    x: [22, 98]
    opacity: 0.85
  - type: patch
    color: '#1b1b14'
    x: 99
    level: 0.5
    radii: [1.8, 1.6]
anchors:
  flank: [57, 1]
