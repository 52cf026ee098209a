outline:
  - [0, 0.4, 0.4]
  - [1.5, -1.48, 2.08]
  - [8, -4, 4.5]
  - [17, -7.6, 7.5]
  - [31, -11.6, 10.8]
  - [46, -12.6, 12]
  - [62, -10.4, 10.4]
  - [78, -6.5, 6.4]
  - [91, -3.9, 3.8]
  - [100, -4, 4]
colors:
  - [0, '#2e4444']
  - [0.2, '#62807e']
  - [0.42, '#b8c4c2']
  - [0.68, '#e0e3de']
  - [1, '#f9f8f3']
sheen: 0.95
scales: { count: 84, contrast: 0.48 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [7, -0.7]
    radius: 2
    iris: '#e0dcc4'
mouth:
  type: inferior
  setback: 0.8
  corner: [4.9, 2.1]
  lipWidth: 0.55
  lipColor: '#bcc0b6'
  maxillaWidth: 1.1
gills: { type: cover, x: 20 }
fins:
  dorsal:
    base: [43, 55]
    lengths: [17, 14.3, 11.4, 9.2, 7.8, 7.5]
    angles: [60, 28]
    rays: 13
    colors: ['#7c8886', '#525c60']
  adipose:
    base: [80, 84.5]
    height: 3.4
    colors: ['#6c7e7c', '#849090']
  anal:
    base: [74, 85]
    lengths: [11, 9.2, 7.4, 5.9, 5.1, 4.8]
    angles: [56, 20]
    rays: 13
    colors: ['#c4c6bc', '#80888a']
  caudal:
    lengths: [24, 20.2, 14.4, 10.1, 7.4, 10.1, 14.4, 20.2, 24]
    angles: [-31, 31]
    rays: 19
    colors: ['#707e7e', '#505a5e']
  pectoral:
    x: 20
    level: 0.78
    width: 2.4
    lengths: [14.5, 13.6, 11.6, 9, 6.4, 4.4]
    angles: [13, 44]
    rays: 13
    colors: ['#c4c6bc', '#848c8c']
  pelvic:
    x: 49
    level: 0.96
    width: 3.2
    lengths: [11.3, 11.1, 10, 8.6, 7]
    angles: [44, 10]
    rays: 9
    colors: ['#c4c6bc', '#80888a']
markings: []
