export const en = {
  title: 'Backup',
  never: 'No backup yet',
  last: 'Last backup: {{date}}',
  unsavedCatches_one: '{{count, number}} catch is not backed up yet.',
  unsavedCatches_other: '{{count, number}} catches are not backed up yet.',
  created: 'Backup created',
  busy: 'Please wait until it is finished.',
  photos: 'Photos',
  tables: {
    catch: 'Catches',
    spot: 'Spots',
    card_progress: 'Flashcards',
    exam_attempt: 'Exam simulations',
    imported_catalog: 'Question catalogs',
  },
  create: {
    title: 'Back up',
    message:
      'One file with your catches, photos, spots, exam progress and settings. Keep it somewhere other than this phone.',
    privacy: 'The file is not encrypted and contains the positions of your spots.',
    action: 'Create backup',
    progress: 'Creating the backup',
    failed: 'No backup was created',
  },
  restore: {
    title: 'Restore',
    message: 'Works with backups from iPhone and Android. You see what it adds before it starts.',
    action: 'Restore from backup',
    progress: 'Reading the backup',
    failed: 'Nothing was changed',
    previewTitle: 'Backup of {{date}}',
    added: '{{count, number}} new',
    updated: '{{count, number}} updated',
    mergeRule: 'Nothing is deleted. Where an entry exists twice, the newer version stays.',
    nothingNew: 'Nothing to restore',
    nothingNewMessage: 'This phone already has everything in this backup, or a newer version.',
    confirm: 'Restore now',
    done: 'Backup restored',
  },
  reminder: {
    message: 'Your latest catches are only on this phone.',
    action: 'Back up now',
    dismiss: 'Dismiss backup reminder',
  },
  errors: {
    unreadable: 'This file is incomplete or not a ZIP file. Download or copy the backup again.',
    foreign: 'This file is not an Uferbuch backup. Choose a file named Uferbuch-Backup-….zip.',
    newerVersion: 'This backup comes from a newer version of Uferbuch. Update the app first.',
    unknownSpecies:
      'This backup contains a species that this version does not know. Update the app first.',
    unsafePath: 'This file would write outside the backup and was refused. Choose another backup.',
    tooLarge:
      'A backup holds at most {{totalGigabytes}} GB in {{fileCount, number}} files, {{recordMegabytes}} MB of entries and {{photoMegabytes}} MB per photo. This one is larger.',
    damaged: 'This backup is damaged. Copy it again, or choose an earlier one.',
    noSpace: 'Your phone needs {{missingMegabytes, number}} MB more free storage for this.',
  },
};

export const de: typeof en = {
  title: 'Backup',
  never: 'Noch kein Backup',
  last: 'Letztes Backup: {{date}}',
  unsavedCatches_one: '{{count, number}} Fang ist noch nicht gesichert.',
  unsavedCatches_other: '{{count, number}} Fänge sind noch nicht gesichert.',
  created: 'Backup erstellt',
  busy: 'Bitte warte, bis es fertig ist.',
  photos: 'Fotos',
  tables: {
    catch: 'Fänge',
    spot: 'Angelplätze',
    card_progress: 'Karteikarten',
    exam_attempt: 'Simulationen',
    imported_catalog: 'Fragenkataloge',
  },
  create: {
    title: 'Sichern',
    message:
      'Eine Datei mit deinen Fängen, Fotos, Angelplätzen, Lernstand und Einstellungen. Bewahre sie nicht nur auf diesem Handy auf.',
    privacy: 'Die Datei ist nicht verschlüsselt und enthält die Positionen deiner Angelplätze.',
    action: 'Backup erstellen',
    progress: 'Backup wird erstellt',
    failed: 'Kein Backup erstellt',
  },
  restore: {
    title: 'Wiederherstellen',
    message: 'Klappt mit Backups von iPhone und Android. Du siehst vorher, was dazukommt.',
    action: 'Backup einspielen',
    progress: 'Backup wird gelesen',
    failed: 'Nichts wurde verändert',
    previewTitle: 'Backup vom {{date}}',
    added: '{{count, number}} neu',
    updated: '{{count, number}} aktualisiert',
    mergeRule: 'Nichts wird gelöscht. Gibt es einen Eintrag zweimal, bleibt die neuere Fassung.',
    nothingNew: 'Nichts Neues dabei',
    nothingNewMessage: 'Dieses Handy hat schon alles aus diesem Backup oder eine neuere Fassung.',
    confirm: 'Jetzt einspielen',
    done: 'Backup eingespielt',
  },
  reminder: {
    message: 'Deine letzten Fänge gibt es nur auf diesem Handy.',
    action: 'Jetzt sichern',
    dismiss: 'Backup-Erinnerung ausblenden',
  },
  errors: {
    unreadable:
      'Diese Datei ist unvollständig oder keine ZIP-Datei. Lade oder kopiere das Backup noch einmal.',
    foreign: 'Diese Datei ist kein Uferbuch-Backup. Wähle eine Datei namens Uferbuch-Backup-….zip.',
    newerVersion:
      'Dieses Backup stammt aus einer neueren Version von Uferbuch. Aktualisiere zuerst die App.',
    unknownSpecies:
      'Dieses Backup enthält eine Art, die diese Version nicht kennt. Aktualisiere zuerst die App.',
    unsafePath:
      'Diese Datei würde außerhalb des Backups schreiben und wurde abgelehnt. Wähle ein anderes Backup.',
    tooLarge:
      'Ein Backup fasst höchstens {{totalGigabytes}} GB in {{fileCount, number}} Dateien, {{recordMegabytes}} MB Einträge und {{photoMegabytes}} MB pro Foto. Dieses ist größer.',
    damaged: 'Dieses Backup ist beschädigt. Kopiere es noch einmal oder wähle ein älteres.',
    noSpace: 'Dafür braucht dein Handy noch {{missingMegabytes, number}} MB mehr freien Speicher.',
  },
};
