area: 5
topic: Ködertypen und Bissanzeiger
questions:
  - id: lure-types-and-indicators-01
    text: Was ahmt ein Pilker nach?
    answer: Einen taumelnden Beutefisch
    distractors:
      - Einen kriechenden Wattwurm
      - Eine treibende Miesmuschel
    explanation: Der massive Metallköder blinkt beim Absinken wie ein verletzter Hering oder Sandaal.
  - id: lure-types-and-indicators-02
    text: Was ist ein Beifänger beim Meeresangeln?
    answer: Ein leichter Zusatzköder über dem Pilker
    distractors:
      - Ein zweiter Drilling unten am Pilker
      - Ein Fangnetz an der Bordwand des Kutters
    explanation: Ein Twister oder eine Fliege am Seitenarm ahmt Garnelen oder Kleinfische nach.
  - id: lure-types-and-indicators-03
    text: Woraus besteht ein Makrelenvorfach?
    answer: Aus mehreren Haken mit Federn oder Glitzerfäden
    distractors:
      - Aus einem großen Drilling mit Stahldraht und Pose
      - Aus einem Einzelhaken mit Haar und Auftriebskörper
    explanation: Die Büschel an den Seitenarmen wirken wie ein kleiner Schwarm Brutfische.
  - id: lure-types-and-indicators-04
    text: Was ist ein Gummimakk?
    answer: Ein gebogener Haken mit Gummischlauch
    distractors:
      - Ein weicher Stopper für die Laufpose
      - Ein elastischer Puffer vor dem Vorfach
    explanation: Der Meeresköder dreht sich im Zug und erinnert an einen Wurm oder Sandaal. Er wird auf Dorsch und Köhler gefischt.
  - id: lure-types-and-indicators-05
    text: Für welche Angelart wird ein Zocker verwendet?
    answer: Für senkrechtes Zupfen auf Barsch
    distractors:
      - Für ruhiges Grundangeln auf Schleie
      - Für Oberflächenangeln auf Döbel
    explanation: Der kleine, schwere Metallköder wird vom Boot, Steg oder Eis auf und ab bewegt.
  - id: lure-types-and-indicators-06
    text: Was kennzeichnet einen Suspender unter den Wobblern?
    answer: Er schwebt in Einholpausen
    distractors:
      - Er sinkt in Einholpausen rasch ab
      - Er rotiert um seine Längsachse
    explanation: Seine Dichte entspricht der des Wassers. So bleibt er wie ein zögernder Beutefisch vor dem Räuber stehen.
  - id: lure-types-and-indicators-07
    text: Was bewirkt der Schaufelschwanz eines Gummifischs?
    answer: Er erzeugt Druckwellen wie ein schwimmender Fisch
    distractors:
      - Er hält den Köder ohne Bleikopf dicht am Grund
      - Er schirmt die Hakenspitze gegen Pflanzen ab
    explanation: Der Teller schlägt im Zug hin und her und reizt so auch im Trüben die Seitenlinie der Räuber.
  - id: lure-types-and-indicators-08
    text: Welche Namen bezeichnen denselben Bissanzeiger?
    answer: Pose, Schwimmer, Flott
    distractors:
      - Pose, Wirbel, Einhänger
      - Schwimmer, Löffel, Lot
    explanation: Je nach Region heißt der Auftriebskörper auch Stoppel, Kork oder Zapfen.
  - id: lure-types-and-indicators-09
    text: Wie zeigt eine Schwingspitze einen Biss an?
    answer: Das herabhängende Endstück schlägt aus
    distractors:
      - Ein Kontakt im Griff löst einen Ton aus
      - Der starre Spitzenring beginnt sich zu drehen
    explanation: Das gelenkig befestigte Stück bietet kaum Widerstand und eignet sich für feines Grundangeln im Stillwasser.
  - id: lure-types-and-indicators-10
    text: Wo wird ein Aalglöckchen befestigt?
    answer: An der Rutenspitze
    distractors:
      - An der Posenantenne
      - An der Rollenkurbel
    explanation: Zupft ein Fisch an der gespannten Schnur, zittert die Spitze und macht den Biss im Dunkeln hörbar.
  - id: lure-types-and-indicators-11
    text: Was bedeutet es, wenn ein in die Schnur gehängter Bissanzeiger plötzlich absinkt?
    answer: Der Fisch schwimmt auf den Angler zu
    distractors:
      - Der Fisch flüchtet vom Angler weg
      - Die Strömung spannt die Schnur stärker
    explanation: Beim Fallbiss erschlafft die Schnur. Einhänger, Swinger und Kletteraffe zeigen das durch ihr Gewicht an.
  - id: lure-types-and-indicators-12
    text: Wie erkennt man beim Angeln mit einer Winklepicker-Rute den Biss?
    answer: Am Ausschlag der Zitterspitze
    distractors:
      - Am Abtauchen einer feinen Pose
      - Am Umklappen des Rollenbügels
    explanation: Die kurze, leichte Grundrute hat eine sehr weiche Spitze, die schon zaghaftes Zupfen sichtbar macht.
