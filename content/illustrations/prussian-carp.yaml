outline:
  - [0, 0, 0]
  - [2, -2.68, 2.98]
  - [8, -6.6, 6.7]
  - [18, -12.6, 11.8]
  - [32, -18.8, 16.6]
  - [47, -20.6, 18.2]
  - [63, -17.2, 16.2]
  - [78, -11, 10.6]
  - [91, -7, 6.8]
  - [100, -7, 7]
colors:
  - [0, '#343a34']
  - [0.2, '#646c60']
  - [0.42, '#a6aa98']
  - [0.68, '#cfcfbc']
  - [1, '#efeddc']
sheen: 0.75
scales: { count: 30, contrast: 0.78 }
lateralLine:
  levels: [0.42, 0.52, 0.54, 0.52, 0.5]
eyes:
  - center: [9.4, -1.8]
    radius: 2.45
    iris: '#d8d0a4'
mouth:
  type: terminal
  corner: [4, 2.2]
  lipWidth: 0.9
  lipColor: '#b4b29a'
gills: { type: cover, x: 27 }
fins:
  dorsal:
    base: [45, 82]
    lengths: [16, 14.4, 11.2, 9.6, 8.5, 7.4, 5.8]
    angles: [62, 48, 28]
    rays: 19
    colors: ['#5e645a', '#5a5e58']
    spines: 1
  anal:
    base: [73, 83]
    lengths: [15, 14.1, 12, 10.1, 8.4, 6.9]
    angles: [56, 20]
    rays: 8
    colors: ['#9c9a84', '#7c7a6a']
    spines: 1
  caudal:
    lengths: [27, 24, 18.6, 14, 11.1, 14, 18.6, 24, 27]
    angles: [-30, 30]
    rays: 19
    colors: ['#5e645a', '#565a56']
  pectoral:
    x: 27
    level: 0.77
    width: 2.4
    lengths: [11.9, 16.3, 17, 15.3, 11.9, 7.7]
    angles: [12, 50]
    rays: 13
    colors: ['#a8a48c', '#868270']
  pelvic:
    x: 44
    level: 0.96
    width: 3.2
    lengths: [10.2, 14, 14.5, 13.1, 10.2, 6.5]
    angles: [44, 10]
    rays: 9
    colors: ['#a8a48c', '#868270']
