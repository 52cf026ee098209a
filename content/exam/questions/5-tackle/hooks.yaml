area: 5
topic: Haken
questions:
  - id: hooks-01
    text: Welcher dieser Haken ist am kleinsten?
    answer: Größe 16
    distractors:
      - Größe 8
      - Größe 2
    explanation: Je höher die Nummer, desto kleiner der Haken. Größe 16 passt zu einer einzelnen Made.
  - id: hooks-02
    text: Welcher dieser Haken ist größer als ein Haken der Größe 1?
    answer: Größe 4/0
    distractors:
      - Größe 4
      - Größe 10
    explanation: Oberhalb von Größe 1 geht die Skala mit 1/0, 2/0 und so weiter fort. Dort wächst der Haken mit der Zahl.
  - id: hooks-03
    text: Wie heißt der gerade Teil des Hakens zwischen Öhr und Bogen?
    answer: Schenkel
    distractors:
      - Spitze
      - Widerhaken
    explanation: Ein Haken besteht aus Öhr oder Plättchen, Schenkel, Bogen und Spitze, oft mit Widerhaken.
  - id: hooks-04
    text: Welche Aufgabe hat der Widerhaken?
    answer: Er erschwert das Herausrutschen des Hakens
    distractors:
      - Er erleichtert das Eindringen der Spitze
      - Er erhöht die Tragkraft des Bogens
    explanation: Ohne Widerhaken muss die Schnur im Drill ständig gespannt bleiben.
  - id: hooks-05
    text: Was ist ein Drilling?
    answer: Ein Haken mit drei Spitzen
    distractors:
      - Ein Vorfach mit drei Seitenarmen
      - Ein Wirbel mit drei Ösen
    explanation: Drillinge werden an Kunstködern und Köderfischmontagen für Raubfische verwendet. Ein Zwilling hat zwei Spitzen.
  - id: hooks-06
    text: Woran erkennt man einen typischen Wurmhaken?
    answer: Am langen Schenkel mit kleinen Haltewiderhaken
    distractors:
      - Am sehr kurzen Schenkel mit aufgesetzter Spiralfeder
      - An drei gleich langen, verlöteten Spitzen
    explanation: Die Häkchen am Schenkel verhindern, dass der Wurm in den Bogen rutscht.
  - id: hooks-07
    text: Welche Hakengröße passt zum Rotaugenangeln mit Maden?
    answer: '14 bis 18'
    distractors:
      - '2 bis 4'
      - '1/0 bis 3/0'
    explanation: Kleine, dünndrähtige Haken passen zum kleinen Maul und verletzen die Made kaum.
  - id: hooks-08
    text: Welcher Haken eignet sich zum Karpfenangeln?
    answer: Ein starkdrähtiger Einzelhaken der Größe 4
    distractors:
      - Ein dünndrähtiger Einzelhaken der Größe 18
      - Ein kräftiger Drilling der Größe 2/0
    explanation: Üblich sind geschmiedete Haken der Größen 2 bis 8, die sich im Drill nicht aufbiegen.
  - id: hooks-09
    text: Wie prüft man die Schärfe eines Hakens?
    answer: Die Spitze muss auf dem Fingernagel haften
    distractors:
      - Der Bogen muss beim Biegen knacken
      - Der Schenkel muss im Gegenlicht gleichmäßig glänzen
    explanation: Rutscht die Spitze ab, wird nachgeschliffen oder gewechselt. Stumpfe Haken führen zu verlorenen und verletzten Fischen.
  - id: hooks-10
    text: Wo fasst ein Kreishaken (Circle Hook) in der Regel?
    answer: Im Maulwinkel
    distractors:
      - Tief im Schlund
      - In den Kiemenbögen
    explanation: Seine nach innen gebogene Spitze greift erst beim Herausgleiten. Man strafft nur die Schnur und schlägt nicht an.
  - id: hooks-11
    text: Wonach richtet sich die Hakengröße?
    answer: Nach Köder und Fischmaul
    distractors:
      - Nach Rutenlänge und Rolle
      - Nach Wassertiefe und Wetter
    explanation: Der Haken muss den Köder tragen, und seine Spitze muss frei greifen können.
  - id: hooks-12
    text: Welchen Vorteil hat ein Offsethaken im Gummiköder?
    answer: Er bleibt kaum im Kraut hängen
    distractors:
      - Er lässt den Köder um die Achse rotieren
      - Er macht ein Stahlvorfach überflüssig
    explanation: Erst beim Biss wird der weiche Köder weggedrückt und die Spitze frei.
  - id: hooks-13
    text: Was macht man mit einem angerosteten Haken?
    answer: Man ersetzt ihn
    distractors:
      - Man biegt ihn nach
      - Man ölt ihn nur ein
    explanation: Rost macht die Spitze stumpf und den Draht brüchig. Köder kommen deshalb nur trocken in die Box.
  - id: hooks-14
    text: Wofür nimmt man dünndrähtige Haken?
    answer: Für kleine, zarte Köder
    distractors:
      - Für das Angeln auf Wels
      - Für schwere Pilker
    explanation: Sie sind leicht und dringen gut ein, biegen sich bei starken Fischen aber auf.
  - id: hooks-15
    text: Was ist ein geschränkter Haken?
    answer: Einer mit seitlich ausgestellter Spitze
    distractors:
      - Einer mit angedrücktem Widerhaken
      - Einer mit zwei Öhren am Schenkel
    explanation: Die Spitze steht schräg zur Ebene des Schenkels und findet dadurch leichter Halt.
  - id: hooks-16
    text: Womit löst man einen Drilling aus dem Hechtmaul?
    answer: Mit einer langen Lösezange
    distractors:
      - Mit den bloßen Fingern
      - Mit einer Ködernadel
    explanation: Die Zange hält die Hand von Zähnen und freien Hakenspitzen fern. Für kleine Einzelhaken genügt ein Stab-Hakenlöser.
  - id: hooks-17
    text: Was bezweckt der Anhieb?
    answer: Er treibt die Hakenspitze ins Fischmaul
    distractors:
      - Er ermüdet den Fisch schon vor Beginn des Drills
      - Er löst den Köder vom Haken
    explanation: Vorher nimmt man lose Schnur auf. Bei harten Raubfischmäulern fällt er kräftiger aus als bei Weißfischen.
