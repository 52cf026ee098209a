outline:
  - [0, 0.7, 0.7]
  - [2, -1.98, 2.98]
  - [8, -5, 5.6]
  - [18, -8.8, 8.9]
  - [32, -12.2, 12]
  - [46, -13.2, 13.2]
  - [62, -11.4, 11.6]
  - [78, -7.6, 7.5]
  - [91, -5, 4.9]
  - [100, -5.2, 5.2]
colors:
  - [0, '#2e4036']
  - [0.2, '#5c7464']
  - [0.42, '#aeb6a0']
  - [0.68, '#dad8be']
  - [1, '#f6f3e2']
sheen: 0.7
scales: { count: 115, contrast: 0.26 }
lateralLine:
  levels: [0.38, 0.45, 0.48, 0.5]
  opacity: 0.4
eyes:
  - center: [8.2, -1.5]
    radius: 1.65
    iris: '#d0c088'
mouth:
  type: terminal
  corner: [12.6, 3.3]
  lipWidth: 0.65
  lipColor: '#a4ac94'
  maxillaWidth: 1.55
  gape: 0.9
  toothLengths: [0.28, 0.28, 0.28, 0.28, 0.28]
gills: { type: cover, x: 24 }
fins:
  dorsal:
    base: [43, 56]
    lengths: [13, 12.2, 10.4, 8.7, 7.3, 6]
    angles: [60, 28]
    rays: 12
    colors: ['#5e6c5a', '#727a66']
    spots: { color: '#15181a', radius: 0.5, rows: 4, density: 0.55 }
  adipose:
    base: [80, 84.5]
    height: 3.8
    colors: ['#5e6c5a', '#727a66']
  anal:
    base: [73, 82.5]
    lengths: [12, 11.3, 9.6, 8, 6.7, 5.5]
    angles: [56, 20]
    rays: 10
    colors: ['#b4b298', '#94947c']
  caudal:
    lengths: [17.5, 17, 14.9, 13.5, 13, 13.5, 14.9, 17, 17.5]
    angles: [-29, 29]
    rays: 19
    colors: ['#58665a', '#586056']
  pectoral:
    x: 24
    level: 0.78
    width: 2.4
    lengths: [13.5, 12.7, 10.8, 8.4, 5.9, 4.1]
    angles: [13, 44]
    rays: 13
    colors: ['#989c80', '#747a64']
  pelvic:
    x: 52
    level: 0.96
    width: 3.2
    lengths: [10.6, 10.3, 9.3, 8, 6.5]
    angles: [44, 10]
    rays: 9
    colors: ['#b4b298', '#94947c']
markings:
  - type: spots
    color: '#14170f'
    count: 62
    radius: 1.3
    x: [25, 96]
    level: [0.08, 0.68]
    roughness: 0.4
    shape: cross
    opacity: 0.92
  - type: spots
    color: '#14170f'
    count: 34
    radius: 0.55
    x: [25, 96]
    level: [0.06, 0.6]
    roughness: 0.28
  - type: spots
    color: '#14170f'
    count: 9
    radius: 0.62
    x: [13, 22]
    level: [0.22, 0.64]
    roughness: 0.31
anchors:
  mouth: [12.6, 4.1]
