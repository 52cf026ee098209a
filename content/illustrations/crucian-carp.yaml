outline:
  - [0, -0.2, -0.2]
  - [2, -3.08, 3.08]
  - [8, -7.6, 7.2]
  - [18, -14.6, 12.8]
  - [32, -22.4, 18.6]
  - [48, -25, 20.8]
  - [64, -20.8, 18.4]
  - [79, -12.4, 11.6]
  - [91, -7.6, 7.4]
  - [100, -7.6, 7.6]
colors:
  - [0, '#3c3619']
  - [0.2, '#756226']
  - [0.42, '#b08e3a']
  - [0.68, '#d4b058']
  - [1, '#eed488']
sheen: 0.25
scales: { count: 33, contrast: 0.7 }
lateralLine:
  levels: [0.42, 0.52, 0.54, 0.52, 0.5]
  opacity: 0.3
eyes:
  - center: [9.4, -2.2]
    radius: 2.35
    iris: '#d8a840'
mouth:
  type: superior
  setback: 0.25
  corner: [3.7, 2.1]
  lipWidth: 0.95
  lipColor: '#c8a452'
gills: { type: cover, x: 27 }
fins:
  dorsal:
    base: [47, 83]
    lengths: [10.8, 14.4, 15, 14.7, 13.8, 12, 7.5]
    angles: [66, 48, 18]
    rays: 19
    colors: ['#6a5a2c', '#655638']
  anal:
    base: [73, 84]
    lengths: [8.3, 13.5, 15, 14.7, 12.3, 7.5]
    angles: [56, 20]
    rays: 8
    colors: ['#b0803a', '#9a562c']
  caudal:
    lengths: [18.9, 23, 21.8, 19.3, 17.9, 19.3, 21.8, 23, 18.9]
    angles: [-33, 33]
    rays: 19
    colors: ['#6c5a2c', '#6c5434']
  pectoral:
    x: 27
    level: 0.77
    width: 2.4
    lengths: [8.8, 13.8, 16, 16, 14.1, 10.9, 7.2]
    angles: [12, 50]
    rays: 13
    colors: ['#bc8c3c', '#ac602c']
  pelvic:
    x: 45
    level: 0.96
    width: 3.2
    lengths: [7.5, 11.8, 13.7, 13.7, 12, 9.3, 6.2]
    angles: [44, 10]
    rays: 9
    colors: ['#bc8c3c', '#ac5428']
markings:
  - type: patch
    color: '#2a2412'
    x: 95
    level: 0.5
    radii: [2.4, 4]
    opacity: 0.55
    softness: 0.6
