outline:
  - [0, 3, 3]
  - [2, -0.08, 5.48]
  - [8, -5, 8.3]
  - [18, -11.6, 11.8]
  - [30, -18, 15]
  - [44, -20.3, 16.6]
  - [60, -17.6, 15.4]
  - [76, -11.6, 11]
  - [90, -6.7, 6.4]
  - [100, -6.6, 6.6]
colors:
  - [0, '#38351d']
  - [0.2, '#6d5f2a']
  - [0.42, '#b08f3c']
  - [0.68, '#dcb95c']
  - [1, '#f2e2ac']
sheen: 0.3
scales: { count: 35, contrast: 0.88 }
lateralLine:
  levels: [0.44, 0.52, 0.53, 0.5, 0.5]
eyes:
  - center: [11.3, -1.9]
    radius: 2
    iris: '#d8b04c'
mouth:
  type: terminal
  corner: [4.6, 4.9]
  lipWidth: 1.35
  lipColor: '#cfa860'
  gape: 0.8
  arch: 0.5
gills: { type: cover, x: 27, hasStriae: true }
fins:
  dorsal:
    base: [43, 82]
    lengths: [15, 12.9, 8.7, 7.5, 7.1, 6.8, 6.5, 5.1]
    angles: [62, 48, 28]
    rays: 21
    colors: ['#5d5530', '#6b6448']
    spines: 1
  anal:
    base: [75, 84]
    lengths: [15, 14.1, 12, 10.1, 8.4, 6.9]
    angles: [56, 20]
    rays: 7
    colors: ['#b08a44', '#b8622e']
    spines: 1
  caudal:
    lengths: [24.5, 25, 20.8, 16.3, 13.8, 16.3, 20.8, 25, 24.5]
    angles: [-30, 30]
    rays: 19
    colors: ['#6a5a30', '#93592f']
  pectoral:
    x: 26
    level: 0.8
    width: 3
    lengths: [11.9, 16.3, 17, 15.3, 11.9, 7.7]
    angles: [12, 50]
    rays: 13
    colors: ['#b39348', '#a87438']
  pelvic:
    x: 45
    level: 0.96
    width: 3.2
    lengths: [10, 13.7, 14.3, 12.8, 10, 6.4]
    angles: [44, 10]
    rays: 9
    colors: ['#b8964a', '#b66c34']
barbels:
  - points: [[4.4, 4.6], [5.2, 7.8], [7, 11]]
    width: 0.85
    color: '#d2ab62'
  - points: [[1.8, 2.3], [0.3, 3.9], [-0.5, 6.4]]
    width: 0.65
    color: '#d2ab62'
  - points: [[3.2, 5], [2.9, 8], [3.8, 10.9]]
    width: 0.8
    color: '#d2ab62'
    isFarSide: true
  - points: [[1, 2], [-1.3, 2.6], [-2.6, 4.4]]
    width: 0.6
    color: '#d2ab62'
    isFarSide: true
anchors:
  mouth: [2.9, 2.4]
