area: 5
topic: Fliegenschnüre und Fliegenmuster
questions:
  - id: fly-lines-and-flies-01
    text: Wie ist eine Fliegenschnur mit dem Kürzel DT geformt?
    answer: An beiden Enden verjüngt
    distractors:
      - Durchgehend gleich dick
      - Nur am hinteren Ende verjüngt
    explanation: Double Taper bedeutet doppelt verjüngt. Ist ein Ende abgenutzt, lässt sich die Schnur umdrehen.
  - id: fly-lines-and-flies-02
    text: Wofür steht das S am Ende der Schnurbezeichnung WF-7-S?
    answer: Die Schnur sinkt
    distractors:
      - Die Schnur schwimmt
      - Die Schnur ist salzwasserfest
    explanation: S steht für sinking. Solche Schnüre bringen Streamer und Nassfliegen in die Tiefe.
  - id: fly-lines-and-flies-03
    text: Wie verhält sich eine Fliegenschnur mit dem Kürzel I (Intermediate)?
    answer: Sie sinkt sehr langsam
    distractors:
      - Sie sinkt besonders schnell
      - Sie schwimmt hoch auf
    explanation: Sie ist kaum dichter als Wasser und führt die Fliege knapp unter den Wellen.
  - id: fly-lines-and-flies-04
    text: Was kennzeichnet eine Sink-Tip-Schnur (F/S)?
    answer: Nur ihre Spitze sinkt
    distractors:
      - Nur ihre Spitze schwimmt
      - Nur ihr Mittelteil sinkt
    explanation: Die Spitze zieht die Fliege hinab, während sich der schwimmende Rest gut führen und abheben lässt.
  - id: fly-lines-and-flies-05
    text: Was bedeutet das Kürzel L bei einer Fliegenschnur?
    answer: Sie ist überall gleich dick
    distractors:
      - Sie ist besonders leicht
      - Sie hat eine verlängerte Keule
    explanation: L steht für Level, die Parallelschnur. Ohne Verjüngung legt sie die Fliege weniger sanft ab.
  - id: fly-lines-and-flies-06
    text: Wofür ist ein Schusskopf (ST) gedacht?
    answer: Für besonders weite Würfe
    distractors:
      - Für zartes Ablegen auf kurze Distanz
      - Für das Fischen ohne Vorfach
    explanation: Das kurze, schwere Schnurstück zieht beim Wurf eine dünne Nachlaufschnur hinter sich her.
  - id: fly-lines-and-flies-07
    text: Welche Schnurklasse passt zum Fliegenfischen auf Hecht?
    answer: 8 bis 10
    distractors:
      - 2 bis 3
      - 4 bis 5
    explanation: Je höher die Klasse, desto schwerer die Schnur. Nur eine schwere Schnur trägt große Streamer durch die Luft.
  - id: fly-lines-and-flies-08
    text: Wonach muss sich die Gewichtsklasse einer Fliegenschnur richten?
    answer: Nach der Klasse der Rute
    distractors:
      - Nach der Länge des Backings
      - Nach der Übersetzung der Rolle
    explanation: Nur das passende Schnurgewicht biegt die Rute beim Wurf so weit, dass sie ihre Federkraft abgibt.
  - id: fly-lines-and-flies-09
    text: Wie wird eine Nassfliege angeboten?
    answer: Unter der Oberfläche treibend
    distractors:
      - Gefettet auf der Oberfläche
      - Mit Grundblei am Boden liegend
    explanation: Ihre weichen Hecheln spielen in der Strömung und ahmen ein aufsteigendes oder ertrunkenes Insekt nach.
  - id: fly-lines-and-flies-10
    text: Welches Insekt ahmt ein Sedge-Muster mit dachförmig anliegenden Flügeln nach?
    answer: Eine Köcherfliege
    distractors:
      - Eine Eintagsfliege
      - Eine Großlibelle
    explanation: Köcherfliegen legen ihre Flügel in Ruhe wie ein Dach über den Leib, Eintagsfliegen stellen sie auf.
