outline:
  - [0, -0.9, -0.9]
  - [2, -2.38, 1.88]
  - [8, -4.3, 4.9]
  - [18, -8.3, 9.2]
  - [32, -13.6, 14]
  - [48, -16, 16.2]
  - [62, -13, 14]
  - [78, -8, 8.4]
  - [91, -4.5, 4.5]
  - [100, -4.5, 4.5]
colors:
  - [0, '#2a3c4c']
  - [0.2, '#587488']
  - [0.42, '#a9bdca']
  - [0.68, '#dae0df']
  - [1, '#f7f7f1']
sheen: 0.95
scales: { count: 69, contrast: 0.4 }
lateralLine:
  levels: [0.42, 0.52, 0.54, 0.52, 0.5]
eyes:
  - center: [7, -0.8]
    radius: 2.3
    iris: '#e2dfc4'
mouth:
  type: superior
  setback: 0.5
  corner: [3.7, 1.6]
  lipWidth: 0.7
  lipColor: '#bcc2bd'
  arch: -0.1
gills: { type: cover, x: 21 }
fins:
  dorsal:
    base: [49, 58]
    lengths: [22, 17.6, 13.2, 9.7, 7.3, 6.2]
    angles: [60, 28]
    rays: 11
    colors: ['#66747c', '#56626c']
  anal:
    base: [53, 93]
    lengths: [14, 10.1, 7.3, 6.3, 5.6, 5, 4.5, 3.5]
    angles: [58, 44, 26]
    rays: 40
    colors: ['#aab0ae', '#6c777e']
  caudal:
    lengths: [28, 23.5, 16.8, 11.8, 8.7, 13.2, 18.8, 26.3, 31.4]
    angles: [-31, 31]
    rays: 19
    colors: ['#63727c', '#525f6a']
  pectoral:
    x: 21
    level: 0.77
    width: 2.4
    lengths: [18, 16.9, 14.4, 11.2, 7.9, 5.4]
    angles: [13, 44]
    rays: 13
    colors: ['#cfc9a8', '#99998c']
  pelvic:
    x: 38
    level: 0.96
    width: 3.2
    lengths: [12, 11.6, 10.4, 9, 7.4]
    angles: [44, 10]
    rays: 9
    colors: ['#cfc9a8', '#99998c']
