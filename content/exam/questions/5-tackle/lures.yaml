area: 5
topic: Kunstköder
questions:
  - id: lures-01
    text: Woran erkennt man einen Spinner?
    answer: Ein Metallblatt rotiert um eine Achse
    distractors:
      - Ein Holzkörper trägt eine Schaufel
      - Ein Gummikörper sitzt auf einem Bleikopf
    explanation: Das kreisende Blatt erzeugt Lichtreflexe und Druckwellen, die Barsch, Forelle und Hecht reizen.
  - id: lures-02
    text: Was ist ein Blinker?
    answer: Ein gewölbtes Blech, das im Wasser taumelt
    distractors:
      - Ein Leuchtkörper für die Posenspitze
      - Ein Federbüschel, das auf der Oberfläche treibt
    explanation: Der löffelförmige Köder ahmt einen kranken Fisch nach und lässt sich weit werfen.
  - id: lures-03
    text: Welcher Kunstköder hat einen festen Fischkörper und meist eine Tauchschaufel?
    answer: Wobbler
    distractors:
      - Twister
      - Pilker
    explanation: Wobbler bestehen aus Holz oder Kunststoff. Es gibt schwimmende, schwebende und sinkende Modelle.
  - id: lures-04
    text: Welcher Wobbler taucht beim Einholen am tiefsten?
    answer: Einer mit langer, flach nach vorn stehender Schaufel
    distractors:
      - Einer mit kurzer, steil nach unten stehender Schaufel
      - Einer mit ausgehöhltem Maul und ohne Schaufel
    explanation: Größe und Winkel der Schaufel bestimmen die Lauftiefe. Kurze, steile Schaufeln haben Flachläufer.
  - id: lures-05
    text: Was kennzeichnet einen Twister?
    answer: Ein weicher Körper mit Sichelschwanz
    distractors:
      - Ein harter Körper mit Propeller
      - Ein Metallkörper mit Drahtachse
    explanation: Der dünne Schwanz flattert schon bei langsamem Zug. Gummifische haben meist einen Schaufelschwanz.
  - id: lures-06
    text: Was ist ein Jigkopf?
    answer: Ein Einzelhaken mit angegossenem Gewicht
    distractors:
      - Ein Drilling mit eingebundenem Federschmuck
      - Ein Wirbel mit Kugellager
    explanation: Auf ihn werden Gummiköder gezogen. Sein Gewicht richtet sich nach Tiefe und Strömung.
  - id: lures-07
    text: Wie wird ein Pilker geführt?
    answer: Durch Heben und Absinkenlassen
    distractors:
      - Durch Treibenlassen an der Oberfläche
      - Durch ruhiges Ablegen auf dem Grund
    explanation: Der schwere Metallköder sinkt schnell und wird vor allem im Meer vom Boot aus eingesetzt.
  - id: lures-08
    text: Welcher Köder läuft an der Wasseroberfläche?
    answer: Popper
    distractors:
      - Pilker
      - Zocker
    explanation: Sein ausgehöhltes Maul erzeugt bei jedem Ruck ein Ploppen. Der Zocker ist ein kleiner Pilker für Barsche.
  - id: lures-09
    text: Wie erhält ein Jerkbait seine Bewegung?
    answer: Durch kurze Schläge mit der Rute
    distractors:
      - Durch ein rotierendes Blatt
      - Durch eine große Tauchschaufel
    explanation: Der meist schaufellose Hechtköder bricht bei jedem Ruck seitlich aus. Man fischt ihn an einer kurzen, steifen Rute.
  - id: lures-10
    text: Wie wird ein Gummifisch auf Zander üblicherweise geführt?
    answer: In Sprüngen dicht über dem Grund
    distractors:
      - Sehr schnell an der Oberfläche
      - Reglos im Mittelwasser unter der Pose
    explanation: Der Biss kommt meist in der Absinkphase, weshalb die Schnur dabei gespannt bleibt.
  - id: lures-11
    text: Welcher Kunstköder verdrallt die Schnur am stärksten?
    answer: Spinner
    distractors:
      - Wobbler
      - Gummifisch
    explanation: Das rotierende Blatt dreht die Achse mit. Ein leichtgängiger Wirbel ist deshalb unverzichtbar.
  - id: lures-13
    text: Was macht ein Schwimmwobbler, wenn man aufhört zu kurbeln?
    answer: Er steigt auf
    distractors:
      - Er sinkt zum Grund
      - Er rotiert auf der Stelle
    explanation: So lässt er sich über Hindernisse führen. Ein Suspender bleibt dagegen in seiner Tiefe schweben.
  - id: lures-14
    text: Welcher Köder eignet sich zum weiten Werfen auf Meerforelle an der Küste?
    answer: Ein schlanker, schwerer Blinker
    distractors:
      - Ein leichter, bauchiger Popper
      - Ein großer, schwimmender Boilie
    explanation: Küstenblinker von etwa 15 bis 30 g ahmen Sandaale nach und fliegen auch gegen den Wind.
  - id: lures-15
    text: Wie befestigt man einen Drilling auswechselbar am Blinker?
    answer: Mit einem Sprengring
    distractors:
      - Mit einem Stopperknoten
      - Mit einer Quetschperle
    explanation: Der Ring hält den Haken beweglich. So lässt sich auch ein schonender Einzelhaken montieren.
  - id: lures-16
    text: Welcher Kunstköder passt zum Barschangeln?
    answer: Ein Spinner der Größe 2
    distractors:
      - Ein Pilker von 250 g
      - Ein Wobbler von 30 cm
    explanation: Barsche jagen Brut und Kleinfische. Auch kleine Twister und Wobbler von etwa 4 bis 8 cm passen.
  - id: lures-17
    text: Was ist ein Spinnsystem?
    answer: Eine Hakenmontage zum Führen toter Köderfische
    distractors:
      - Ein Getriebe für schnelle Stationärrollen
      - Ein Satz Spinner in abgestuften Größen
    explanation: Der tote Fisch wird daran befestigt und wie ein Kunstköder taumelnd eingeholt.
  - id: lures-18
    text: Was ist eine Hegene?
    answer: Ein Vorfach mit mehreren kleinen Nymphen
    distractors:
      - Ein Netz zum Hältern von Brut
      - Ein mehrteiliger Wobbler zum Schleppen auf Hecht
    explanation: Sie ahmt aufsteigende Mückenpuppen nach und wird, wo erlaubt, senkrecht auf Renken angeboten.
  - id: lures-19
    text: Wozu dient ein Stinger an einem großen Gummifisch?
    answer: Als Zusatzhaken gegen Fehlbisse
    distractors:
      - Als Rassel für trübes Wasser
      - Als Schutzbügel gegen Kraut
    explanation: Der an kurzem Stahl befestigte Haken fasst Fische, die nur das Köderende packen.
  - id: lures-20
    text: Welche Köderfarben gelten in klarem Wasser bei Sonne als erste Wahl?
    answer: Natürliche, gedeckte Farben
    distractors:
      - Grelle, fluoreszierende Farben
      - Nachleuchtende Farben
    explanation: Bei guter Sicht wirken unauffällige Dekore echter. Auffällige Farben helfen eher in trübem Wasser.
