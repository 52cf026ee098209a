const english = {
  map: 'Map',
  attribution: '© OpenStreetMap contributors · GeoNames · GSHHG · Natural Earth',
  userPosition: 'Your position',
  draftPosition: 'Chosen position',
  pinDescriptions: { water: 'water', spot: 'not rated', shop: 'tackle shop' },
  clusterKinds: { water: 'waters', spot: 'spots', shop: 'tackle shops' },
  zoomIn: 'zoom in',
  star: 'star',
  stars: 'stars',
};

export type MapTexts = typeof english;

const german: MapTexts = {
  map: 'Karte',
  attribution: '© OpenStreetMap-Mitwirkende · GeoNames · GSHHG · Natural Earth',
  userPosition: 'Dein Standort',
  draftPosition: 'Gewählte Position',
  pinDescriptions: { water: 'Gewässer', spot: 'nicht bewertet', shop: 'Angelladen' },
  clusterKinds: { water: 'Gewässer', spot: 'Angelplätze', shop: 'Angelläden' },
  zoomIn: 'vergrößern',
  star: 'Stern',
  stars: 'Sterne',
};

export const mapTexts = { de: german, en: english };
