outline:
  - [0, 1.2, 1.2]
  - [1.5, -0.98, 3.18]
  - [7, -3.6, 5.2]
  - [17, -7.8, 8.6]
  - [32, -13.2, 12.2]
  - [48, -15, 13.8]
  - [63, -11.8, 12.2]
  - [78, -7.2, 7.2]
  - [91, -4.4, 4.4]
  - [100, -4.5, 4.5]
colors:
  - [0, '#2e3940']
  - [0.2, '#5a6c78']
  - [0.42, '#adb7b9']
  - [0.68, '#dadcd4']
  - [1, '#f6f3e8']
sheen: 0.8
scales: { count: 58, contrast: 0.46 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [10, -0.3]
    radius: 2.15
    iris: '#ddd29c'
mouth:
  type: inferior
  setback: 3
  corner: [7, 4.3]
  lipWidth: 0.95
  lipColor: '#c0b39c'
  arch: 0.6
gills: { type: cover, x: 24 }
fins:
  dorsal:
    base: [50, 60.5]
    lengths: [21, 17, 12.8, 9.7, 7.6, 6.7]
    angles: [60, 28]
    rays: 11
    colors: ['#5c666c', '#596168']
  anal:
    base: [66, 87]
    lengths: [13, 10.1, 6.1, 4.6, 3.9, 3.6, 3.4, 2.9]
    angles: [56, 20]
    rays: 21
    colors: ['#d0b48c', '#a99680']
  caudal:
    lengths: [26, 21.8, 15.6, 10.9, 8.1, 10.9, 15.6, 21.8, 26]
    angles: [-31, 31]
    rays: 19
    colors: ['#5a656c', '#58626a']
  pectoral:
    x: 24
    level: 0.77
    width: 2.4
    lengths: [16, 15, 12.8, 9.9, 7, 4.8]
    angles: [13, 44]
    rays: 13
    colors: ['#dfb27a', '#cf9a66']
  pelvic:
    x: 46
    level: 0.96
    width: 3.2
    lengths: [13.7, 13.4, 12, 10.4, 8.5]
    angles: [44, 10]
    rays: 9
    colors: ['#dfb27a', '#cf9a66']
markings:
  - type: patch
    color: '#252b30'
    x: 1
    level: 0.4
    radii: [5, 5]
    softness: 0.7
    opacity: 0.85
anchors:
  head: [1, -0.6]
  back: [76, -7.6]
  mouth: [4, 5.2]
