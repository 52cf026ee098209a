export const en = {
  appName: 'Uferbuch',
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
  scan: 'Scan',
  retry: 'Try again',
  loading: 'Loading',
  today: 'Today',
  yesterday: 'Yesterday',
  clearSearch: 'Clear search',
  tabs: { log: 'Log', species: 'Species', map: 'Map', exam: 'Exam', home: 'Home' },
  loadFailed: {
    title: 'This could not be loaded',
    message: 'Your data is unchanged. Try again.',
  },
  actionFailed: 'That did not work. Check that your phone has free storage and try again.',
  saveFailed: {
    title: 'Not saved',
    message: 'Your entries are still here. Check that your phone has free storage and try again.',
  },
  discard: {
    title: 'Discard your entries?',
    message: 'They have not been saved yet.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  permission: {
    openSettings: 'Open settings',
    allow: 'Allow access',
    camera: {
      title: 'No access to the camera',
      message:
        'Allow the camera for Uferbuch in your phone’s settings, or pick a photo from the gallery.',
    },
    location: {
      title: 'No access to your location',
      message:
        'Allow location for Uferbuch in your phone’s settings. Your exact position stays on your phone.',
    },
  },
  position: {
    current: 'Current position',
    searching: 'Finding your position …',
    failed: 'No GPS signal. Try again under open sky.',
  },
  camera: {
    title: 'Take a photo',
    shutter: 'Take photo',
    torch: 'Torch',
    gallery: 'Gallery',
    captureFailed: 'The photo was not taken. Try again.',
    unavailableTitle: 'No camera available',
    unavailableMessage: 'Pick a photo from the gallery instead.',
  },
  startup: {
    newerDatabase: {
      title: 'Update Uferbuch',
      message:
        'Your log was saved by a newer version of the app. Nothing was changed; install the latest version to open it.',
    },
    storage: {
      title: 'Your log could not be opened',
      message:
        'Nothing was deleted. Check that your phone has free storage and try again. If that does not help, save the database file so that it can be repaired.',
    },
    shareDatabase: 'Save database file',
    shareFailed: 'The database file could not be shared.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything that you saved is still there.',
    restart: 'Back to the start',
  },
};

export const de: typeof en = {
  appName: 'Uferbuch',
  all: 'Alle',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  save: 'Speichern',
  scan: 'Scannen',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  today: 'Heute',
  yesterday: 'Gestern',
  clearSearch: 'Suche leeren',
  tabs: { log: 'Fangbuch', species: 'Arten', map: 'Karte', exam: 'Prüfung', home: 'Start' },
  loadFailed: {
    title: 'Das ließ sich nicht laden',
    message: 'Deine Daten sind unverändert. Versuch es noch einmal.',
  },
  actionFailed: 'Das hat nicht geklappt. Prüfe den freien Speicher und versuch es noch einmal.',
  saveFailed: {
    title: 'Nicht gespeichert',
    message: 'Deine Eingaben sind noch da. Prüfe den freien Speicher und versuch es noch einmal.',
  },
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Sie sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  permission: {
    openSettings: 'Einstellungen öffnen',
    allow: 'Zugriff erlauben',
    camera: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Erlaube Uferbuch die Kamera in den Einstellungen deines Handys oder wähle ein Foto aus der Galerie.',
    },
    location: {
      title: 'Kein Zugriff auf den Standort',
      message:
        'Erlaube Uferbuch den Standort in den Einstellungen deines Handys. Deine genaue Position bleibt auf dem Gerät.',
    },
  },
  position: {
    current: 'Aktuelle Position',
    searching: 'Position wird gesucht …',
    failed: 'Kein GPS-Signal. Versuch es unter freiem Himmel noch einmal.',
  },
  camera: {
    title: 'Foto aufnehmen',
    shutter: 'Auslösen',
    torch: 'Licht',
    gallery: 'Galerie',
    captureFailed: 'Das Foto wurde nicht aufgenommen. Versuch es noch einmal.',
    unavailableTitle: 'Keine Kamera verfügbar',
    unavailableMessage: 'Wähle stattdessen ein Foto aus der Galerie.',
  },
  startup: {
    newerDatabase: {
      title: 'Aktualisiere Uferbuch',
      message:
        'Dein Fangbuch stammt aus einer neueren Version der App. Es wurde nichts verändert; installiere die aktuelle Version, um es zu öffnen.',
    },
    storage: {
      title: 'Dein Fangbuch ließ sich nicht öffnen',
      message:
        'Es wurde nichts gelöscht. Prüfe den freien Speicher und versuch es noch einmal. Hilft das nicht, sichere die Datenbankdatei, damit sie repariert werden kann.',
    },
    shareDatabase: 'Datenbank sichern',
    shareFailed: 'Die Datenbankdatei ließ sich nicht teilen.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Alles, was du gespeichert hast, ist noch da.',
    restart: 'Zurück zum Start',
  },
};
