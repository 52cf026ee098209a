outline:
  - [0, 0.8, 0.8]
  - [2, -1.38, 2.58]
  - [7, -3.2, 3.7]
  - [16, -4.7, 4.9]
  - [32, -5.6, 5.7]
  - [50, -5.8, 5.8]
  - [66, -5.4, 5.3]
  - [82, -4.8, 4.7]
  - [93, -4.3, 4.2]
  - [100, -3.9, 3.9]
bend: [0, 0, -0.6, -1.2, 0, 1.4, 1]
colors:
  - [0, '#4a3a1e']
  - [0.2, '#80622a']
  - [0.42, '#c8a044']
  - [0.68, '#d8a848']
  - [1, '#e0a050']
sheen: 0.12
scales: { count: 130, contrast: 0.12 }
eyes:
  - center: [6.8, -1.5]
    radius: 0.9
    iris: '#d8ac48'
mouth:
  type: inferior
  setback: 0.8
  corner: [3.6, 2.3]
  lipWidth: 0.7
  lipColor: '#c09c54'
gills: { type: cover, x: 15.5 }
fins:
  dorsal:
    base: [57, 64.5]
    lengths: [5.2, 8.6, 9.5, 9.3, 7.8, 4.8]
    angles: [60, 28]
    rays: 8
    colors: ['#94763c', '#a08850']
    spots: { color: '#302410', radius: 0.3, rows: 3, density: 0.8 }
  anal:
    base: [73, 79.5]
    lengths: [4.4, 7.2, 8, 7.8, 6.6, 4]
    angles: [56, 20]
    rays: 7
    colors: ['#b8944c', '#ac8c50']
  caudal:
    lengths: [9.2, 12.2, 13.2, 13.2, 13.1, 13.2, 13.2, 12.2, 9.2]
    angles: [-33, 33]
    rays: 19
    colors: ['#80642e', '#947a44']
    spots: { color: '#302410', radius: 0.32, rows: 5, density: 0.7 }
  pectoral:
    x: 15.5
    level: 0.77
    width: 1.6
    lengths: [5.9, 8.2, 8.5, 7.7, 5.9, 3.8]
    angles: [12, 50]
    rays: 13
    colors: ['#b8944c', '#ac8c50']
  pelvic:
    x: 58
    level: 0.96
    width: 2
    lengths: [5.1, 7, 7.3, 6.5, 5.1, 3.3]
    angles: [44, 10]
    rays: 9
    colors: ['#b8944c', '#ac8c50']
barbels:
  - points: [[1, 1.6], [-0.6000000000000001, 2.7], [-1.7000000000000002, 4.4]]
    width: 0.5
    color: '#b8944c'
  - points: [[2, 2.2], [1.3, 4.2], [1.3, 6.2]]
    width: 0.5
    color: '#b8944c'
  - points: [[3.7, 2.6], [4.6000000000000005, 4.800000000000001], [6.300000000000001, 6.6]]
    width: 0.52
    color: '#b8944c'
  - points: [[0.8, 1.2], [-1.2, 1.4], [-3, 2.4]]
    width: 0.45
    color: '#b8944c'
    isFarSide: true
  - points: [[1.5, 2], [0.19999999999999996, 3.8], [-0.5, 5.8]]
    width: 0.45
    color: '#b8944c'
    isFarSide: true
  - points: [[3, 2.6], [3.1, 4.800000000000001], [4, 6.800000000000001]]
    width: 0.45
    color: '#b8944c'
    isFarSide: true
  - points: [[4.3, 2.9], [4.9, 5.2]]
    width: 0.34
    color: '#d8b870'
  - points: [[4.85, 3.03], [5.8500000000000005, 5.1000000000000005]]
    width: 0.34
    color: '#d8b870'
  - points: [[5.4, 3.16], [6.800000000000001, 5]]
    width: 0.34
    color: '#d8b870'
  - points: [[5.95, 3.29], [7.75, 4.9]]
    width: 0.34
    color: '#d8b870'
markings:
  - type: stripe
    color: '#e0bc58'
    levels: [0.3, 0.3]
    width: 1.2
    x: [14, 98]
  - type: stripe
    color: '#2c2010'
    levels: [0.36, 0.47, 0.48, 0.48, 0.48]
    width: 2.7
    x: [9, 100]
    opacity: 0.92
    roughness: 0.25
  - type: stripe
    color: '#33260f'
    levels: [0.19, 0.19]
    width: 1
    x: [16, 96]
    roughness: 0.25
  - type: stripe
    color: '#3c2c12'
    levels: [0.76, 0.76]
    width: 0.8
    x: [18, 80]
    roughness: 0.3
  - type: spots
    color: '#33260f'
    count: 130
    radius: 0.24
    x: [2, 100]
    level: [0.02, 0.92]
    roughness: 0.12
    opacity: 0.6
