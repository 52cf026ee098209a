outline:
  - [0, 0.2, 0.2]
  - [1.5, -1.68, 2.48]
  - [6, -3.3, 4.6]
  - [14, -5.6, 6.8]
  - [25, -7.4, 8.6]
  - [36, -7.5, 8.6]
  - [52, -6.4, 6.2]
  - [70, -4.8, 4.3]
  - [88, -3, 2.7]
  - [100, -2.1, 2.1]
bend: [0, 0, 0, 0, 0.7, 1, 0, -2]
colors:
  - [0, '#1f2524']
  - [0.2, '#353e39']
  - [0.42, '#5c6454']
  - [0.68, '#a3a58c']
  - [1, '#eeead8']
sheen: 0.15
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.12
eyes:
  - center: [6.8, -1.5]
    radius: 0.68
    iris: '#cdbf7c'
mouth:
  type: superior
  setback: 0.4
  corner: [7.3, 1.9]
  lipWidth: 0.85
  lipColor: '#6d7361'
  gape: 0.8
  arch: 0.1
gills: { type: cover, x: 20 }
fins:
  dorsal:
    base: [28, 30.6]
    lengths: [6.2, 7, 6.7, 6, 4.9, 3.5]
    angles: [60, 28]
    rays: 5
    colors: ['#353e39', '#454b44']
  anal:
    base: [40, 99]
    lengths: [3.1, 5.6, 6.2, 6.2, 6.2, 6.2, 6.2, 5.9, 3.7]
    angles: [56, 48, 34]
    rays: 76
    colors: ['#6b7060', '#41463f']
  caudal:
    lengths: [6.5, 8.6, 9.3, 9.3, 9.2, 9.3, 9.3, 8.6, 6.5]
    angles: [-33, 33]
    rays: 16
    colors: ['#3a423b', '#41463f']
  pectoral:
    x: 20
    level: 0.68
    width: 2.4
    lengths: [6.1, 9.5, 11, 11, 9.7, 7.5, 5]
    angles: [6, 58]
    rays: 13
    colors: ['#5a6053', '#3d423c']
  pelvic:
    x: 34
    level: 0.96
    width: 2
    lengths: [3.3, 5.1, 6, 6, 5.3, 4.1, 2.7]
    angles: [44, 10]
    rays: 9
    colors: ['#8a8d78', '#5a5e50']
barbels:
  - points: [[4.8, 0.1], [8, 3.5], [12, 11], [19, 15.5], [29, 16]]
    width: 0.75
    color: '#555c4e'
  - points: [[3, -1], [0.6, -4.5], [2, -9.5], [8, -13.5], [17, -15.5]]
    width: 0.65
    color: '#555c4e'
    isFarSide: true
  - points: [[2.8, 3], [2, 6], [2.5, 9]]
    width: 0.42
    color: '#d9d5bd'
  - points: [[6, 4.4], [5.4, 8], [6.4, 11.6]]
    width: 0.42
    color: '#d9d5bd'
  - points: [[2, 2], [0.3, 4.8], [-0.2, 7.8]]
    width: 0.4
    color: '#d9d5bd'
    isFarSide: true
  - points: [[4.6, 3], [3.7, 7], [4.3, 10.6]]
    width: 0.4
    color: '#d9d5bd'
    isFarSide: true
markings:
  - type: mottle
    color: '#aaad90'
    size: 2
    coverage: 0.36
    level: [0.35, 0.8]
    x: [16, 104]
    opacity: 0.55
  - type: mottle
    color: '#1c2220'
    size: 2.3
    coverage: 0.45
    level: [0, 0.72]
    opacity: 0.62
    roughness: 1
