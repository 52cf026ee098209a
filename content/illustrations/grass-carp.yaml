outline:
  - [0, 0.4, 0.4]
  - [2, -2.48, 2.98]
  - [8, -5.2, 5.8]
  - [18, -8.4, 8.8]
  - [32, -11, 11.4]
  - [48, -11.8, 12.4]
  - [64, -10.6, 11]
  - [79, -8, 7.8]
  - [91, -5.8, 5.7]
  - [100, -5.9, 5.9]
colors:
  - [0, '#363826']
  - [0.2, '#666644']
  - [0.42, '#a6a070']
  - [0.68, '#d0c898']
  - [1, '#f2edd6']
sheen: 0.35
scales: { count: 41, contrast: 0.88 }
lateralLine:
  levels: [0.42, 0.52, 0.54, 0.52, 0.5]
eyes:
  - center: [7.4, 0.4]
    radius: 1.65
    iris: '#d0bc74'
mouth:
  type: terminal
  corner: [4.6, 2.2]
  lipWidth: 0.9
  lipColor: '#b6ae84'
gills: { type: cover, x: 22.5, hasStriae: true }
fins:
  dorsal:
    base: [49, 59]
    lengths: [13.6, 15.5, 14.7, 13.2, 10.9, 7.8]
    angles: [60, 28]
    rays: 9
    colors: ['#585a46', '#55584c']
  anal:
    base: [76, 84.5]
    lengths: [11, 12.5, 11.9, 10.6, 8.8, 6.3]
    angles: [56, 20]
    rays: 10
    colors: ['#8e8c74', '#6c6e60']
  caudal:
    lengths: [22.5, 23, 19.1, 15, 12.7, 15, 19.1, 23, 22.5]
    angles: [-30, 30]
    rays: 19
    colors: ['#54564a', '#484c46']
  pectoral:
    x: 22.5
    level: 0.77
    width: 2.4
    lengths: [10.5, 14.4, 15, 13.5, 10.5, 6.8]
    angles: [12, 50]
    rays: 13
    colors: ['#9a9678', '#727260']
  pelvic:
    x: 51
    level: 0.96
    width: 3.2
    lengths: [9, 12.3, 12.8, 11.6, 9, 5.8]
    angles: [44, 10]
    rays: 9
    colors: ['#a09c80', '#787866']
