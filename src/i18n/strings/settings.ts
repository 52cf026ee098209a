export const en = {
  title: 'Settings',
  general: 'General',
  homeState: 'Home state',
  units: 'Units',
  unitsValue: 'g and cm',
  language: 'Language',
  languages: { system: 'System', de: 'Deutsch', en: 'English' },
  theme: 'Appearance',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  data: 'Your data',
  about: 'About Uferbuch',
  usage: {
    title: 'Usage statistics',
    message: 'Anonymous counters that never leave your phone.',
    events: {
      catchSaved: 'Catches saved',
      spotSaved: 'Spots saved',
      photoScanned: 'Photos scanned',
      cardAnswered: 'Cards answered',
      simulationFinished: 'Simulations finished',
      logExported: 'Exports',
      backupCreated: 'Backups',
    },
  },
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Catches, photos, spots, exam progress and imported catalogs will be deleted for good. The species guide and the map stay.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
  notices: {
    title: 'Notices',
    rules: {
      title: 'Rules vary',
      message:
        'Closed seasons and minimum sizes can vary by state and by water. Confirm them with the fisheries authority.',
    },
    scanner: {
      title: 'The scanner is in beta',
      message: 'It can be wrong. Always check its result yourself.',
    },
    exam: {
      title: 'No official source',
      message: 'Uferbuch does not replace the official exam or official information.',
    },
  },
  privacy: {
    title: 'Privacy',
    device: {
      title: 'Your data stays on your phone',
      message:
        'There is no account, no advertising and no tracking. Catches, photos, spots and progress are left out of cloud backups too, so make a backup file before you change phones.',
    },
    location: {
      title: 'Location',
      message:
        'Uferbuch reads your position only after you allow it, and only while the app is open. If this version offers weather or shops, it requests them with a position rounded to about 5 km and no identifier.',
    },
    photos: {
      title: 'Photos',
      message: 'Photos are stored without their GPS data, and the scanner runs on your phone.',
    },
    sharing: {
      title: 'Sharing',
      message:
        'A file leaves your phone only when you share it. PDFs contain no coordinates. A backup contains everything and is not encrypted.',
    },
  },
  licences: {
    title: 'Licences and sources',
    subjects: {
      map: 'Map',
      waters: 'Waters',
      rules: 'Seasons and sizes',
      content: 'Species, pictures and questions',
      model: 'Scanner model',
      fonts: 'Fonts and icons',
      software: 'Software',
    },
    credits: {
      map: 'Water and borders © OpenStreetMap contributors (ODbL 1.0). Towns: GeoNames (CC BY 4.0). Rivers and lakes: GSHHG (LGPL 3.0 or later). States and roads: Natural Earth (public domain).',
      waters:
        'EU bathing sites (EEA and the German states), WSV Pegelonline and LANUK NRW (DL-DE Zero 2.0), GeoNames and Land Kärnten (CC BY 4.0), Eawag Alplakes, BAFU and AGES.',
      rules:
        'Compiled by a language model from the states’ fisheries regulations and secondary sources. Each rule names its source. No authority has checked them.',
      content:
        'Written and drawn for Uferbuch by a language model. The questions are practice questions, not official ones.',
      model:
        'Trained for Uferbuch from Google’s MediaPipe Objectron and MobileNetV2 networks (Apache 2.0).',
      fonts:
        'Barlow © The Barlow Project Authors (SIL Open Font License 1.1). Material Design Icons by Pictogrammers (Apache 2.0).',
      software:
        'React Native and its libraries (MIT), Leaflet and SunCalc (BSD 2-Clause), Supercluster (ISC), jpeg-js (BSD 3-Clause), LiteRT (Apache 2.0), SQLite (public domain).',
    },
  },
  onboarding: {
    tagline: 'Catch log, species guide, map and exam trainer. Offline and without an account.',
    regionTitle: 'Where do you fish most?',
    regionMessage:
      'This sets the closed seasons and sizes that you see. You can change it at any time.',
    mapOnly: 'Map only, no rules',
    noticesTitle: 'Three things to know',
    accept: 'Got it, let’s go',
  },
};

export const de: typeof en = {
  title: 'Einstellungen',
  general: 'Allgemein',
  homeState: 'Heimat',
  units: 'Einheiten',
  unitsValue: 'g und cm',
  language: 'Sprache',
  languages: { system: 'System', de: 'Deutsch', en: 'English' },
  theme: 'Darstellung',
  themes: { dark: 'Dunkel', light: 'Hell', system: 'System' },
  data: 'Deine Daten',
  about: 'Über Uferbuch',
  usage: {
    title: 'Nutzungsstatistik',
    message: 'Anonyme Zähler, die dein Handy nie verlassen.',
    events: {
      catchSaved: 'Fänge gespeichert',
      spotSaved: 'Angelplätze gespeichert',
      photoScanned: 'Fotos gescannt',
      cardAnswered: 'Karten beantwortet',
      simulationFinished: 'Simulationen beendet',
      logExported: 'Exporte',
      backupCreated: 'Backups',
    },
  },
  deleteAll: {
    action: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Fänge, Fotos, Angelplätze, Lernstand und importierte Kataloge werden endgültig gelöscht. Artenführer und Karte bleiben.',
    confirm: 'Alles löschen',
    done: 'Alle Daten gelöscht',
  },
  notices: {
    title: 'Hinweise',
    rules: {
      title: 'Regeln unterscheiden sich',
      message:
        'Schonzeiten und Mindestmaße können je nach Bundesland und Gewässer abweichen. Frag die Fischereibehörde.',
    },
    scanner: {
      title: 'Der Scanner ist eine Beta',
      message: 'Er kann sich irren. Prüfe sein Ergebnis immer selbst.',
    },
    exam: {
      title: 'Keine amtliche Quelle',
      message: 'Uferbuch ersetzt weder die amtliche Prüfung noch amtliche Auskünfte.',
    },
  },
  privacy: {
    title: 'Datenschutz',
    device: {
      title: 'Deine Daten bleiben auf dem Handy',
      message:
        'Es gibt kein Konto, keine Werbung und kein Tracking. Fänge, Fotos, Angelplätze und Lernstand landen auch in keinem Cloud-Backup. Erstelle deshalb vor einem Handywechsel ein Backup.',
    },
    location: {
      title: 'Standort',
      message:
        'Uferbuch liest deine Position erst nach deiner Erlaubnis und nur, solange die App geöffnet ist. Bietet diese Version Wetter oder Angelläden an, ruft sie diese mit einer auf etwa 5 km gerundeten Position und ohne Kennung ab.',
    },
    photos: {
      title: 'Fotos',
      message: 'Fotos werden ohne GPS-Daten gespeichert, und der Scanner rechnet auf deinem Handy.',
    },
    sharing: {
      title: 'Teilen',
      message:
        'Eine Datei verlässt dein Handy nur, wenn du sie teilst. PDFs enthalten keine Koordinaten. Ein Backup enthält alles und ist nicht verschlüsselt.',
    },
  },
  licences: {
    title: 'Lizenzen und Quellen',
    subjects: {
      map: 'Karte',
      waters: 'Gewässer',
      rules: 'Schonzeiten und Maße',
      content: 'Arten, Bilder und Fragen',
      model: 'Scanner-Modell',
      fonts: 'Schriften und Symbole',
      software: 'Software',
    },
    credits: {
      map: 'Gewässer und Grenzen © OpenStreetMap-Mitwirkende (ODbL 1.0). Orte: GeoNames (CC BY 4.0). Flüsse und Seen: GSHHG (LGPL 3.0 oder neuer). Länder und Straßen: Natural Earth (gemeinfrei).',
      waters:
        'EU-Badestellen (EEA und Bundesländer), WSV Pegelonline und LANUK NRW (DL-DE Zero 2.0), GeoNames und Land Kärnten (CC BY 4.0), Eawag Alplakes, BAFU und AGES.',
      rules:
        'Von einem Sprachmodell aus den Fischereiverordnungen der Länder und aus Sekundärquellen zusammengestellt. Jede Regel nennt ihre Quelle. Keine Behörde hat sie geprüft.',
      content:
        'Von einem Sprachmodell für Uferbuch geschrieben und gezeichnet. Die Fragen sind Übungsfragen, keine amtlichen.',
      model:
        'Für Uferbuch trainiert, ausgehend von Googles Netzen MediaPipe Objectron und MobileNetV2 (Apache 2.0).',
      fonts:
        'Barlow © The Barlow Project Authors (SIL Open Font License 1.1). Material Design Icons von Pictogrammers (Apache 2.0).',
      software:
        'React Native und seine Bibliotheken (MIT), Leaflet und SunCalc (BSD 2-Clause), Supercluster (ISC), jpeg-js (BSD 3-Clause), LiteRT (Apache 2.0), SQLite (gemeinfrei).',
    },
  },
  onboarding: {
    tagline: 'Fangbuch, Artenführer, Karte und Prüfungstrainer. Offline und ohne Konto.',
    regionTitle: 'Wo angelst du meistens?',
    regionMessage: 'Danach richten sich Schonzeiten und Maße. Du kannst das jederzeit ändern.',
    mapOnly: 'Nur Karte, keine Regeln',
    noticesTitle: 'Drei Dinge vorab',
    accept: 'Verstanden, los geht’s',
  },
};
