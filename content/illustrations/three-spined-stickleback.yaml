outline:
  - [0, -1, -1]
  - [2, -2.58, 1.68]
  - [9, -5.6, 5.4]
  - [20, -9, 9.2]
  - [34, -11.4, 11.8]
  - [48, -11.6, 12]
  - [62, -9, 9]
  - [76, -4.6, 4.4]
  - [89, -1.7, 1.6]
  - [100, -2, 2]
colors:
  - [0, '#36452e']
  - [0.2, '#66805c']
  - [0.42, '#aebca8']
  - [0.68, '#dcdcc8']
  - [1, '#f4f0e0']
sheen: 0.8
lateralLine:
  levels: [0.25, 0.25, 0.35, 0.5]
  opacity: 0.25
eyes:
  - center: [11, -1.6]
    radius: 3.3
    iris: '#8cc4d0'
mouth:
  type: superior
  setback: 0.5
  corner: [4.2, 1.6]
  lipWidth: 0.9
  lipColor: '#c0a890'
  arch: -0.1
gills: { type: cover, x: 28 }
fins:
  dorsal:
    base: [62, 84]
    lengths: [10, 9, 7.2, 5.4, 3.6, 2]
    angles: [60, 28]
    rays: 12
    colors: ['#b0b494', '#cccdb4']
  anal:
    base: [68, 85]
    lengths: [9, 7.7, 5.9, 4, 2]
    angles: [56, 20]
    rays: 9
    colors: ['#ccc8ac', '#d4d2bc']
  caudal:
    lengths: [13.1, 16, 15.2, 13.4, 12.5, 13.4, 15.2, 16, 13.1]
    angles: [-28, 28]
    rays: 12
    colors: ['#a8ac8c', '#c8c8b0']
  pectoral:
    x: 33
    level: 0.48
    width: 5
    lengths: [12.9, 14, 13.7, 12.6, 10.6]
    angles: [-14, 30]
    rays: 10
    colors: ['#c8c8a8', '#d4d4bc']
spines:
  - positions: [35, 47, 59]
    lengths: [11, 12, 5]
    edge: back
    color: '#c8c4a0'
  - positions: [44]
    lengths: [14]
    edge: belly
    color: '#e0c0a0'
  - positions: [66]
    lengths: [4]
    edge: belly
    color: '#d8d0b0'
markings:
  - type: mottle
    color: '#2c3a24'
    size: 2.4
    coverage: 0.42
    level: [0, 0.3]
    opacity: 0.5
  - type: patch
    color: '#dc4428'
    x: 17
    level: 0.92
    radii: [24, 9]
    softness: 1
    opacity: 0.85
  - type: bars
    color: '#eef2ec'
    positions:
      [
        31,
        34.1,
        37.2,
        40.3,
        43.4,
        46.5,
        49.6,
        52.7,
        55.8,
        58.9,
        62,
        65.1,
        68.2,
        71.3,
        74.4,
        77.5,
        80.6,
        83.7,
        86.8,
      ]
    widths: [1.2, 2.4, 2.4, 1]
    level: [0.3, 0.74]
    roughness: 0.1
    opacity: 0.5
    softness: 0.2
    slant: -1.5
  - type: bars
    color: '#34443c'
    positions:
      [
        32.5,
        35.6,
        38.7,
        41.8,
        44.9,
        48,
        51.1,
        54.2,
        57.3,
        60.4,
        63.5,
        66.6,
        69.7,
        72.8,
        75.9,
        79,
        82.1,
        85.2,
        88.3,
      ]
    widths: [0.3, 0.5, 0.3]
    level: [0.26, 0.76]
    roughness: 0.1
    opacity: 0.6
    slant: -1.5
anchors:
  back: [50.6, -18.4]
  pelvicFin: [51, 17.4]
