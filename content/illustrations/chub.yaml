outline:
  - [0, 0, 0]
  - [2, -2.98, 3.28]
  - [8, -5.8, 6.2]
  - [18, -8.7, 9]
  - [32, -11.3, 11.3]
  - [47, -12.1, 12.2]
  - [63, -10.6, 10.8]
  - [78, -7.6, 7.5]
  - [91, -5.3, 5.2]
  - [100, -5.4, 5.4]
colors:
  - [0, '#32362a']
  - [0.2, '#62644a']
  - [0.42, '#aea474']
  - [0.68, '#d8cd9e']
  - [1, '#f5f0dc']
sheen: 0.5
scales: { count: 44, contrast: 0.95 }
lateralLine:
  levels: [0.38, 0.56, 0.61, 0.58, 0.52, 0.5]
eyes:
  - center: [9.3, -2]
    radius: 2
    iris: '#d9c88a'
mouth:
  type: terminal
  corner: [7.4, 3]
  lipWidth: 1.15
  lipColor: '#c8bf98'
  gape: 0.6
gills: { type: cover, x: 26 }
fins:
  dorsal:
    base: [53, 63.5]
    lengths: [14.1, 16, 15.2, 13.6, 11.2, 8]
    angles: [60, 28]
    rays: 11
    colors: ['#55584a', '#4d5048']
  anal:
    base: [72, 82.5]
    lengths: [11.9, 13.5, 12.8, 11.5, 9.5, 6.8]
    angles: [56, 20]
    rays: 11
    colors: ['#dba478', '#d4572c']
  caudal:
    lengths: [22.5, 23, 19.1, 15, 12.7, 15, 19.1, 23, 22.5]
    angles: [-30, 30]
    rays: 19
    colors: ['#53574c', '#3d4342']
  pectoral:
    x: 26
    level: 0.77
    width: 2.4
    lengths: [10.5, 14.4, 15, 13.5, 10.5, 6.8]
    angles: [12, 50]
    rays: 13
    colors: ['#b9a87e', '#a98d62']
  pelvic:
    x: 49
    level: 0.96
    width: 3.2
    lengths: [9, 12.3, 12.8, 11.6, 9, 5.8]
    angles: [44, 10]
    rays: 9
    colors: ['#e0a878', '#d8562a']
