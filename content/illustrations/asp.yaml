outline:
  - [0, -1, -1]
  - [2, -2.38, 2.08]
  - [8, -4.4, 5.3]
  - [18, -7.7, 8.4]
  - [32, -11.5, 11]
  - [47, -12.6, 12]
  - [63, -10.7, 10.6]
  - [78, -7.1, 6.8]
  - [91, -4.7, 4.6]
  - [100, -4.8, 4.8]
colors:
  - [0, '#2c3c3e']
  - [0.2, '#587074']
  - [0.42, '#aebbbb']
  - [0.68, '#dadfdb']
  - [1, '#f7f7f0']
sheen: 0.9
scales: { count: 69, contrast: 0.42 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [8.6, -1.6]
    radius: 1.6
    iris: '#dcd6a4'
mouth:
  type: superior
  setback: 0.9
  corner: [9.3, 2.9]
  lipWidth: 0.9
  lipColor: '#b6bcb2'
  gape: 0.8
  arch: -0.1
  maxillaWidth: 1.2
gills: { type: cover, x: 26 }
fins:
  dorsal:
    base: [51, 62]
    lengths: [19, 15, 11.2, 8.6, 7.2, 6.8]
    angles: [60, 28]
    rays: 11
    colors: ['#5c696a', '#535d62']
  anal:
    base: [69, 84]
    lengths: [16.5, 12.9, 7.8, 5.8, 5, 4.6, 4.3, 3.6]
    angles: [56, 20]
    rays: 16
    colors: ['#a9a49a', '#8b7770']
  caudal:
    lengths: [28, 23.5, 16.8, 11.8, 8.7, 11.8, 16.8, 23.5, 28]
    angles: [-31, 31]
    rays: 19
    colors: ['#566467', '#49545a']
  pectoral:
    x: 26
    level: 0.77
    width: 2.4
    lengths: [17, 16, 13.6, 10.5, 7.5, 5.1]
    angles: [13, 44]
    rays: 13
    colors: ['#b4aa9c', '#98807a']
  pelvic:
    x: 47
    level: 0.96
    width: 3.2
    lengths: [14.5, 14.3, 12.8, 11.1, 9]
    angles: [44, 10]
    rays: 9
    colors: ['#b4aa9c', '#98807a']
