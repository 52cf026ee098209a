area: 3
topic: Künstliche Gewässer
questions:
  - id: man-made-waters-01
    text: Wie verändert sich ein Baggersee gewöhnlich im Lauf der Jahrzehnte?
    answer: Er wird nährstoffreicher
    distractors:
      - Er wird tiefer und kälter
      - Er wird ärmer an Pflanzen
    explanation: Laub und Einträge aus dem Umland sammeln sich an. Schlamm, Pflanzenwuchs und Fischertrag nehmen zu.
  - id: man-made-waters-02
    text: Welche Maßnahme wertet einen steilufrigen Baggersee für Fische am meisten auf?
    answer: Flachwasserzonen anlegen
    distractors:
      - Die Seemitte weiter vertiefen
      - Die Ufer mit Platten befestigen
    explanation: Erst im Flachen wachsen Pflanzen, an denen Fische laichen und zwischen denen die Brut aufwächst.
  - id: man-made-waters-03
    text: Welches Problem haben viele junge Seen in ehemaligen Braunkohletagebauen?
    answer: Stark saures Wasser
    distractors:
      - Stark alkalisches Wasser
      - Stark überdüngtes Wasser
    explanation: An der Luft verwittern Eisensulfide des Abraums zu Schwefelsäure. Fische können oft erst nach einer Neutralisierung dort leben.
  - id: man-made-waters-04
    text: Wie ist ein Fluss im Sommer unterhalb einer Talsperre beschaffen, die Tiefenwasser abgibt?
    answer: Ungewöhnlich kalt
    distractors:
      - Ungewöhnlich warm
      - Ungewöhnlich salzig
    explanation: Das Tiefenwasser bleibt ganzjährig kühl. Deshalb können dort Salmoniden leben, wo sonst Karpfenfische vorherrschen würden.
  - id: man-made-waters-05
    text: Was fehlt den Fischen in einem ausgebauten Schifffahrtskanal vor allem?
    answer: Bewachsenes Flachwasser
    distractors:
      - Ausreichende Wassertiefe
      - Steiniger Untergrund
    explanation: Spundwände und steile Böschungen lassen kaum Platz für Laichpflanzen und geschützte Brutplätze.
  - id: man-made-waters-06
    text: Was ist ein Himmelsteich?
    answer: Ein nur von Niederschlag gespeister Teich
    distractors:
      - Ein nur von Quellen gespeister Teich
      - Ein von einem Bach durchflossener Teich
    explanation: Ihm fehlt ein ständiger Zufluss. In trockenen Sommern können Wasser und Sauerstoff knapp werden.
  - id: man-made-waters-07
    text: Wie lange braucht ein Karpfen in deutschen Teichen üblicherweise bis zur Speisegröße?
    answer: Drei Sommer
    distractors:
      - Einen Sommer
      - Sieben Sommer
    explanation: Da er fast nur in der warmen Jahreszeit wächst, erreicht er meist im dritten Sommer ein Gewicht von ein bis zwei Kilogramm.
  - id: man-made-waters-08
    text: Wie muss ein Winterteich für Karpfen beschaffen sein?
    answer: Tief, mit etwas Frischwasserzulauf
    distractors:
      - Flach, mit dicker Schlammschicht
      - Flach, mit kräftiger Strömung
    explanation: Er darf nicht durchfrieren und muss genug Sauerstoff bieten, ohne dass Strömung die ruhenden Fische stört.
