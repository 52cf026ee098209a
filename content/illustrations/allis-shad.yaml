outline:
  - [0, -0.6, -0.6]
  - [2, -2.68, 2.68]
  - [8, -5.6, 6.6]
  - [18, -9.4, 11]
  - [32, -12.6, 14.2]
  - [46, -13.2, 14.8]
  - [62, -10.8, 12.2]
  - [78, -7, 7.4]
  - [91, -4.2, 4.2]
  - [100, -4.3, 4.3]
colors:
  - [0, '#1f3c50']
  - [0.2, '#47788c']
  - [0.42, '#b4c4c6']
  - [0.68, '#e0e2da']
  - [1, '#f9f8f1']
sheen: 1
scales: { count: 72, contrast: 0.42 }
eyes:
  - center: [7.8, -1.6]
    radius: 2.2
    iris: '#dcd6b0'
    hasAdiposeLids: true
mouth:
  type: superior
  setback: 0.4
  corner: [9, 4]
  lipWidth: 0.7
  lipColor: '#bcc0b0'
  maxillaWidth: 2.1
  arch: -0.3
gills: { type: cover, x: 25, hasStriae: true }
fins:
  dorsal:
    base: [43, 57]
    lengths: [12, 10.1, 8, 6.5, 5.5, 5.3]
    angles: [60, 28]
    rays: 18
    colors: ['#6c7c82', '#66727a']
  anal:
    base: [71, 88]
    lengths: [6.5, 5.5, 4, 3.6, 3.3, 3]
    angles: [56, 20]
    rays: 23
    colors: ['#c4c6bc', '#a8aeaa']
  caudal:
    lengths: [26, 21.8, 15.6, 10.9, 8.1, 10.9, 15.6, 21.8, 26]
    angles: [-31, 31]
    rays: 19
    colors: ['#5e707a', '#4a565e']
  pectoral:
    x: 24
    level: 0.8
    width: 2.4
    lengths: [13, 12.2, 10.4, 8.1, 5.7, 3.9]
    angles: [13, 44]
    rays: 13
    colors: ['#c0c2b6', '#9aa29e']
  pelvic:
    x: 47
    level: 0.96
    width: 3.2
    lengths: [8.3, 8.1, 7.3, 6.3, 5.1]
    angles: [44, 10]
    rays: 9
    colors: ['#d0d0c4', '#bcc0b8']
scutes:
  - x: [24, 70]
    levels: [0.995]
    count: 26
    heights: [1.6, 2.1, 1.6]
    color: '#dcdcd0'
markings:
  - type: patch
    color: '#d8c070'
    x: 19
    level: 0.45
    radii: [6, 6]
    softness: 1
    opacity: 0.4
  - type: patch
    color: '#161c24'
    x: 29
    level: 0.3
    radii: [2.2, 2.4]
    opacity: 0.9
anchors:
  flank: [31, -5.6]
  belly: [38, 15.3]
