outline:
  - [0, 2.2, 2.2]
  - [2, 0.02, 3.78]
  - [9, -3.2, 5.4]
  - [19, -8, 7.6]
  - [32, -11.4, 9.4]
  - [45, -11.2, 9.7]
  - [61, -9, 8.2]
  - [77, -5.7, 5.3]
  - [90, -3.4, 3.3]
  - [100, -3.5, 3.5]
colors:
  - [0, '#5c5426']
  - [0.2, '#a0903a']
  - [0.42, '#d8c454']
  - [0.68, '#e6d88c']
  - [1, '#f5efd4']
sheen: 0.35
scales: { count: 58, contrast: 0.3 }
lateralLine:
  levels: [0.3, 0.25, 0.3, 0.42, 0.5]
  opacity: 0.25
eyes:
  - center: [15, -2.2]
    radius: 2.6
    iris: '#c0a868'
mouth:
  type: inferior
  setback: 0.4
  corner: [5.6, 3.7]
  lipWidth: 0.9
  lipColor: '#c8b878'
gills: { type: cover, x: 30, hasSpine: true }
fins:
  dorsal:
    base: [29, 87]
    lengths: [6.1, 12.2, 13.5, 13, 11.6, 10, 8.4, 9.2, 8.9, 5.4]
    angles: [76, 54, 44, 26]
    rays: 30
    colors: ['#c0b468', '#d4cc9c']
    spines: 18
    spots: { color: '#1c1a10', radius: 0.55, rows: 3, density: 0.95, end: 0.6 }
  anal:
    base: [69, 79]
    lengths: [10.1, 11.5, 10.9, 9.8, 8, 5.8]
    angles: [56, 20]
    rays: 8
    colors: ['#dcd098', '#d8d0a4']
    spines: 2
  caudal:
    lengths: [17.6, 18, 14.9, 11.7, 9.9, 11.7, 14.9, 18, 17.6]
    angles: [-30, 30]
    rays: 19
    colors: ['#b4a658', '#c4ba84']
  pectoral:
    x: 30.5
    level: 0.72
    width: 2.4
    lengths: [10.5, 14.4, 15, 13.5, 10.5, 6.8]
    angles: [6, 46]
    rays: 13
    colors: ['#d8c880', '#d8cc94']
  pelvic:
    x: 34
    level: 0.96
    width: 3.2
    lengths: [9, 12.4, 12.9, 11.6, 9, 5.8]
    angles: [44, 10]
    rays: 7
    colors: ['#dcd098', '#d8d0a4']
    spines: 1
markings:
  - type: stripe
    color: '#18160e'
    levels: [0.11, 0.11]
    width: 1
    x: [28, 80]
    roughness: 0.25
    opacity: 0.9
  - type: stripe
    color: '#18160e'
    levels: [0.26, 0.26, 0.24]
    width: 1.15
    x: [30, 97]
    roughness: 0.25
    opacity: 0.92
  - type: stripe
    color: '#18160e'
    levels: [0.43, 0.43, 0.48]
    width: 1.15
    x: [31, 99]
    roughness: 0.25
    opacity: 0.92
  - type: spots
    color: '#18160e'
    count: 11
    radius: 0.42
    x: [36, 88]
    level: [0.6, 0.62]
    roughness: 0.21
    layout: row
    stretch: 4.5
anchors:
  head: [5, -1.2]
  gillCover: [31.6, -2]
