outline:
  - [0, 1, 1]
  - [2, -1.88, 3.68]
  - [8, -5.6, 6.8]
  - [18, -10.3, 10.3]
  - [32, -14.6, 13.3]
  - [48, -15.8, 14.3]
  - [63, -13.4, 12.6]
  - [78, -9.2, 8.6]
  - [90, -7.3, 7]
  - [100, -7.4, 7.4]
colors:
  - [0, '#272e18']
  - [0.2, '#434d22']
  - [0.42, '#6c702b']
  - [0.68, '#a8983a']
  - [1, '#e6c862']
sheen: 0.12
scales: { count: 98, contrast: 0.42 }
lateralLine:
  levels: [0.36, 0.5, 0.54, 0.52, 0.5]
eyes:
  - center: [10, -2]
    radius: 1.55
    iris: '#e0481c'
mouth:
  type: terminal
  corner: [4, 2.3]
  lipWidth: 1.15
  lipColor: '#b3a04a'
gills: { type: cover, x: 26 }
fins:
  dorsal:
    base: [51, 64]
    lengths: [9.4, 15.3, 17, 16.7, 13.9, 8.5]
    angles: [68, 22]
    rays: 10
    colors: ['#3f4a24', '#3a4028']
  anal:
    base: [72, 81]
    lengths: [8, 13.1, 14.5, 14.2, 11.9, 7.3]
    angles: [62, 14]
    rays: 9
    colors: ['#5e622c', '#3d4128']
  caudal:
    lengths: [16.8, 20.5, 19.5, 17.2, 16, 17.2, 19.5, 20.5, 16.8]
    angles: [-33, 33]
    rays: 19
    colors: ['#434e24', '#363c27']
  pectoral:
    x: 25.5
    level: 0.76
    width: 3
    lengths: [8.8, 13.8, 16, 16, 14.1, 10.9, 7.2]
    angles: [6, 58]
    rays: 13
    colors: ['#73742e', '#4a4c28']
  pelvic:
    x: 48
    level: 0.96
    width: 3.2
    lengths: [8.1, 12.7, 14.7, 14.7, 13, 10, 6.6]
    angles: [60, 8]
    rays: 9
    colors: ['#77752e', '#45482a']
barbels:
  - points: [[3.9, 2.3], [4.3, 4.8], [5.2, 7.4]]
    width: 0.65
    color: '#bfa94e'
  - points: [[3, 2.6], [2.4, 4.8], [2.6, 7.2]]
    width: 0.6
    color: '#bfa94e'
    isFarSide: true
markings:
  - type: patch
    color: '#c9a736'
    x: 45
    level: 0.62
    radii: [24, 5]
    softness: 1
    opacity: 0.25
