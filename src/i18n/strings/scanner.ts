export const en = {
  title: 'Fish scanner',
  betaNotice: 'Beta: results can be wrong. Check the species yourself.',
  framingHint: 'One whole fish, from the side',
  scanning: 'Identifying the fish …',
  photo: 'Scanned photo',
  newPhoto: 'New photo',
  scanAgain: 'Scan another photo',
  galleryFailed: 'The gallery did not return a photo. Try another one.',
  candidates: { identified: 'Best matches', uncertain: 'Only guesses' },
  confidence: 'Confidence for {{species}}',
  use: 'Use',
  useSpecies: 'Use {{species}}',
  details: 'Details',
  speciesDetails: 'Details: {{species}}',
  otherSpecies: 'Other species',
  pickManually: 'Not sure, pick manually',
  doubts: {
    uncertain: {
      title: 'No clear match',
      message: 'A sharp side view of the whole fish works best.',
    },
    noFish: {
      title: 'No known fish found',
      message: 'Move closer, so that the fish fills the frame.',
    },
    unreadable: {
      title: 'The image could not be read',
      message: 'Take a new photo, or choose the species yourself.',
    },
    failed: {
      title: 'The scanner could not start',
      message: 'Your photo is still here. Try again, or choose the species yourself.',
    },
  },
};

export const de: typeof en = {
  title: 'Fischscanner',
  betaNotice: 'Beta: Ergebnisse können falsch sein. Prüfe die Art selbst.',
  framingHint: 'Ein ganzer Fisch, von der Seite',
  scanning: 'Fisch wird bestimmt …',
  photo: 'Gescanntes Foto',
  newPhoto: 'Neues Foto',
  scanAgain: 'Anderes Foto scannen',
  galleryFailed: 'Die Galerie hat kein Foto geliefert. Versuch es mit einem anderen.',
  candidates: { identified: 'Beste Treffer', uncertain: 'Nur Vermutungen' },
  confidence: 'Wahrscheinlichkeit für {{species}}',
  use: 'Übernehmen',
  useSpecies: '{{species}} übernehmen',
  details: 'Details',
  speciesDetails: 'Details: {{species}}',
  otherSpecies: 'Andere Art',
  pickManually: 'Unsicher, selbst wählen',
  doubts: {
    uncertain: {
      title: 'Kein klarer Treffer',
      message: 'Am besten klappt es mit einer scharfen Seitenansicht des ganzen Fisches.',
    },
    noFish: {
      title: 'Kein bekannter Fisch gefunden',
      message: 'Geh näher heran, damit der Fisch das Bild füllt.',
    },
    unreadable: {
      title: 'Das Bild ließ sich nicht lesen',
      message: 'Mach ein neues Foto oder wähle die Art selbst.',
    },
    failed: {
      title: 'Der Scanner ließ sich nicht starten',
      message: 'Dein Foto ist noch da. Versuch es noch einmal oder wähle die Art selbst.',
    },
  },
};
