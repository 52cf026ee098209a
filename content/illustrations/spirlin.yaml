outline:
  - [0, 0, 0]
  - [2, -2.38, 2.68]
  - [8, -5.2, 5.6]
  - [18, -9, 9.4]
  - [32, -12.6, 12.8]
  - [47, -13.8, 14]
  - [63, -11.3, 11.8]
  - [78, -7.2, 7.2]
  - [91, -4.7, 4.6]
  - [100, -4.8, 4.8]
colors:
  - [0, '#3c4630']
  - [0.2, '#74805a']
  - [0.42, '#bcc0a8']
  - [0.68, '#e0e0d2']
  - [1, '#f8f6ec']
sheen: 0.8
scales: { count: 48, contrast: 0.4 }
lateralLine:
  levels: [0.4, 0.63, 0.7, 0.66, 0.56, 0.5]
  isDouble: true
  opacity: 0.9
  color: '#1b1c1a'
eyes:
  - center: [7.7, -0.9]
    radius: 2.75
    iris: '#e0d8b0'
mouth:
  type: terminal
  corner: [4.3, 2]
  lipWidth: 0.7
  lipColor: '#c2c0a6'
gills: { type: cover, x: 23 }
fins:
  dorsal:
    base: [51, 63]
    lengths: [19, 16, 12.7, 10.3, 8.7, 8.4]
    angles: [60, 28]
    rays: 11
    colors: ['#8c9078', '#a4a690']
  anal:
    base: [65, 85]
    lengths: [14, 12.3, 9, 7, 5.9, 5]
    angles: [56, 20]
    rays: 18
    colors: ['#e89a48', '#cfc8b0']
  caudal:
    lengths: [24, 21.4, 16.6, 12.5, 9.8, 12.5, 16.6, 21.4, 24]
    angles: [-30, 30]
    rays: 19
    colors: ['#868c78', '#9ea28e']
  pectoral:
    x: 23
    level: 0.77
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#ec8630', '#d6ccb0']
  pelvic:
    x: 45
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#ec8630', '#d6ccb0']
markings:
  - type: stripe
    color: '#46525c'
    levels: [0.3, 0.36, 0.42, 0.48]
    width: 3.4
    x: [26, 100]
    softness: 0.9
    opacity: 0.5
  - type: patch
    color: '#ec8630'
    x: 23.5
    level: 0.8
    radii: [2.4, 2.2]
    softness: 1
    opacity: 0.8
anchors:
  pectoralFin: [25.5, 7.6]
