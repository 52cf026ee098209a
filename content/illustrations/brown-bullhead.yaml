outline:
  - [0, 0.6, 0.6]
  - [1.5, -1.68, 2.98]
  - [7, -4, 5.5]
  - [17, -7.4, 8.6]
  - [31, -11, 11.2]
  - [45, -10.8, 11.8]
  - [61, -8.8, 9.2]
  - [77, -6.4, 6]
  - [91, -5, 4.8]
  - [100, -5.2, 5.2]
colors:
  - [0, '#2e281c']
  - [0.2, '#50442c']
  - [0.42, '#806c40']
  - [0.68, '#bca868']
  - [1, '#efe6c0']
sheen: 0.12
lateralLine:
  levels: [0.38, 0.44, 0.48, 0.5]
  opacity: 0.3
eyes:
  - center: [9, -1.8]
    radius: 1.15
    iris: '#c8b878'
mouth:
  type: terminal
  corner: [6.4, 2]
  lipWidth: 1
  lipColor: '#7c6c48'
  gape: 0.6
  arch: 0.1
gills: { type: cover, x: 25 }
fins:
  dorsal:
    base: [34, 42]
    lengths: [13.2, 15, 14.3, 12.8, 10.5, 7.5]
    angles: [68, 30]
    rays: 7
    colors: ['#4c422c', '#5a5038']
    spines: 1
  adipose:
    base: [76, 85]
    height: 4
    colors: ['#463c28', '#5a4e34']
  anal:
    base: [62, 84]
    lengths: [6.9, 10.9, 11.5, 11.2, 9.9, 6.3]
    angles: [56, 20]
    rays: 21
    colors: ['#7c6c44', '#504630']
  caudal:
    lengths: [15.6, 19, 18.1, 16, 14.8, 16, 18.1, 19, 15.6]
    angles: [-33, 33]
    rays: 19
    colors: ['#4c422c', '#4c4430']
  pectoral:
    x: 24.5
    level: 0.74
    width: 2.4
    lengths: [14, 13.2, 11.2, 8.7, 6.2, 4.2]
    angles: [16, 60]
    rays: 9
    colors: ['#74643e', '#544830']
    spines: 1
    leadingEdge: ['#c8bc94']
  pelvic:
    x: 49
    level: 0.96
    width: 3.2
    lengths: [7.1, 9.7, 10.1, 9.1, 7.1, 4.6]
    angles: [44, 10]
    rays: 9
    colors: ['#94824e', '#605438']
barbels:
  - points: [[5.4, 1.2], [9, 4], [13, 10], [19, 14.5]]
    width: 0.85
    color: '#3a3224'
  - points: [[4.4, -2.4], [5, -6.5], [8, -10.5]]
    width: 0.5
    color: '#3a3224'
  - points: [[3, -1.6], [2, -6], [3.4, -10.4]]
    width: 0.46
    color: '#3a3224'
    isFarSide: true
  - points: [[2, 1], [-2, 2], [-5, 6], [-6, 11]]
    width: 0.7
    color: '#3a3224'
    isFarSide: true
  - points: [[2.8, 3.8], [1.8, 7.4], [2, 11]]
    width: 0.48
    color: '#3a3224'
  - points: [[5.6, 5], [6, 9], [8.4, 13]]
    width: 0.48
    color: '#3a3224'
  - points: [[2, 3], [-0.4, 6], [-1.2, 9.8]]
    width: 0.45
    color: '#3a3224'
    isFarSide: true
  - points: [[4.4, 4], [3.9, 8], [5, 12.2]]
    width: 0.45
    color: '#3a3224'
    isFarSide: true
markings:
  - type: mottle
    color: '#282216'
    size: 3
    coverage: 0.48
    level: [0, 0.72]
    opacity: 0.55
    roughness: 1.4
    x: [18, 104]
    softness: 0.5
anchors:
  pectoralFin: [33, 6.6]
