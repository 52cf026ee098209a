outline:
  - [0, 0.2, 0.2]
  - [2, -2.48, 2.68]
  - [8, -6, 6]
  - [18, -11.8, 11.2]
  - [33, -18, 16.6]
  - [48, -20, 18.2]
  - [63, -15.8, 14.6]
  - [78, -8.8, 8.2]
  - [91, -5.2, 5]
  - [100, -5.3, 5.3]
colors:
  - [0, '#444c36']
  - [0.2, '#7e8a72']
  - [0.42, '#c0bcc0']
  - [0.68, '#e6cfcb']
  - [1, '#f6e2d6']
sheen: 0.9
scales: { count: 36, contrast: 0.6 }
lateralLine:
  levels: [0.38, 0.55, 0.6, 0.6]
  end: 35
  opacity: 0.8
eyes:
  - center: [8, -1.4]
    radius: 3.1
    iris: '#e08a5c'
mouth:
  type: inferior
  setback: 0.25
  corner: [3.2, 1.7]
  lipWidth: 0.7
  lipColor: '#cdbfb0'
gills: { type: cover, x: 23 }
fins:
  dorsal:
    base: [50, 72]
    lengths: [14.4, 16, 14.7, 12.8, 10.6, 8]
    angles: [60, 28]
    rays: 12
    colors: ['#77766a', '#b0786a']
  anal:
    base: [60, 78]
    lengths: [12.9, 14, 12.3, 10.4, 8.4, 6.7]
    angles: [56, 20]
    rays: 11
    colors: ['#e0b0a0', '#dc7860']
  caudal:
    lengths: [23, 20.5, 15.9, 12, 9.4, 12, 15.9, 20.5, 23]
    angles: [-30, 30]
    rays: 19
    colors: ['#96907c', '#aca48e']
  pectoral:
    x: 23
    level: 0.77
    width: 2.4
    lengths: [14, 13.2, 11.2, 8.7, 6.2, 4.2]
    angles: [13, 44]
    rays: 13
    colors: ['#dccab4', '#d8c2aa']
  pelvic:
    x: 43
    level: 0.96
    width: 3.2
    lengths: [12, 11.7, 10.5, 9.1, 7.4]
    angles: [44, 10]
    rays: 9
    colors: ['#e4d0c0', '#e0bca8']
markings:
  - type: patch
    color: '#a890cc'
    x: 38
    level: 0.45
    radii: [14, 8]
    softness: 1
    opacity: 0.35
  - type: stripe
    color: '#148f92'
    levels: [0.5, 0.49, 0.5]
    width: 2.8
    x: [58, 100]
    softness: 0.5
    opacity: 0.92
    roughness: 0.15
anchors:
  caudalPeduncle: [88, 0]
