outline:
  - [0, 1.2, 1.2]
  - [2, -1.58, 3.18]
  - [8, -5, 5.6]
  - [17, -9.2, 8.8]
  - [32, -14, 12.6]
  - [47, -15.4, 13.8]
  - [63, -12.4, 12]
  - [78, -7.8, 7.6]
  - [91, -4.8, 4.7]
  - [100, -4.9, 4.9]
colors:
  - [0, '#2e4440']
  - [0.2, '#5b7f7c']
  - [0.42, '#a9bdb8']
  - [0.68, '#dcdcc8']
  - [1, '#f7f3e6']
sheen: 1
scales: { count: 46, contrast: 0.9 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [7.3, -0.9]
    radius: 1.95
    iris: '#e6dca0'
mouth:
  type: inferior
  setback: 0.8
  corner: [4.2, 3.2]
  lipWidth: 0.8
  lipColor: '#c4c0a8'
gills: { type: cover, x: 20 }
fins:
  dorsal:
    base: [47, 62]
    lengths: [19, 16, 12.7, 10.3, 8.7, 8.4]
    angles: [60, 28]
    rays: 13
    colors: ['#66706a', '#7d6f62']
  anal:
    base: [70, 85]
    lengths: [15, 12.6, 10.1, 8.1, 6.9, 6.6]
    angles: [56, 20]
    rays: 14
    colors: ['#eaa860', '#e2561c']
  caudal:
    lengths: [27, 22.7, 16.2, 11.3, 8.4, 11.3, 16.2, 22.7, 27]
    angles: [-31, 31]
    rays: 19
    colors: ['#8a7a60', '#d9642a']
  pectoral:
    x: 20
    level: 0.77
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#d5c0a0', '#d9a070']
  pelvic:
    x: 47
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#eaa860', '#e2561c']
markings:
  - type: patch
    color: '#7fa0d0'
    x: 48
    level: 0.4
    radii: [24, 5]
    softness: 1
    opacity: 0.3
