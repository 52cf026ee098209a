area: 3
topic: Vögel und Säugetiere am Wasser
questions:
  - id: birds-and-mammals-01
    text: Wie verändert ein Biberdamm den Bach oberhalb?
    answer: Die Strömung sinkt und Feinstoffe setzen sich ab
    distractors:
      - Die Strömung steigt und der Kies wird freigespült
      - Der Wasserstand sinkt und die Ufer fallen trocken
    explanation: Im Stau entstehen neue Lebensräume für viele Arten. Kieslaichplätze können dort aber verschlammen.
  - id: birds-and-mammals-02
    text: Wie schützt man einzelne Uferbäume vor dem Biber?
    answer: Mit einer Drahtmanschette um den Stamm
    distractors:
      - Mit einer Laubschicht über den Wurzeln
      - Mit einem Rückschnitt der Baumkrone
    explanation: Ein stabiles, etwa einen Meter hohes Gitter hält ihn von der Rinde fern, ohne ihm zu schaden.
  - id: birds-and-mammals-03
    text: Welches Nagetier frisst neben Pflanzen auch viele Großmuscheln?
    answer: Bisam
    distractors:
      - Biber
      - Zwergmaus
    explanation: Vor allem im Winter öffnet der Bisam Muscheln und kann so seltene Bestände stark verringern.
  - id: birds-and-mammals-04
    text: Woran unterscheidet man die Nutria vom Biber?
    answer: An ihrem runden Schwanz
    distractors:
      - An ihrem flachen Schwanz
      - An ihrem buschigen Schwanz
    explanation: Der Biber hat eine breite, platte Kelle. Die aus Südamerika stammende Nutria frisst Uferpflanzen und gräbt Baue in Böschungen.
  - id: birds-and-mammals-05
    text: Was hält Fischotter am zuverlässigsten von einem Zuchtteich fern?
    answer: Ein Zaun mit Stromlitze
    distractors:
      - Ein dichter Schilfgürtel
      - Ein breiter Wassergraben
    explanation: Otter klettern, graben und schwimmen gut. Wirksam ist ein Zaun, der weder überstiegen noch untergraben werden kann.
  - id: birds-and-mammals-06
    text: Wie jagt der Kormoran?
    answer: Er verfolgt Fische tauchend
    distractors:
      - Er greift Fische im Flug mit den Fängen
      - Er lauert reglos am Ufer
    explanation: Kormorane tauchen mehrere Meter tief und treiben Schwärme oft gemeinsam zusammen.
  - id: birds-and-mammals-07
    text: Wie schützt man einen kleinen Aufzuchtteich ohne Abschuss vor fischfressenden Vögeln?
    answer: Durch Überspannen mit einem Netz
    distractors:
      - Durch Absenken des Wasserstands
      - Durch Entfernen der Wasserpflanzen
    explanation: Ein straffes, gut sichtbares Netz verhindert das Landen. Flaches, deckungsloses Wasser erleichtert den Vögeln dagegen die Jagd.
  - id: birds-and-mammals-08
    text: Welcher Greifvogel erbeutet Fische im Sturzflug und taucht dabei ins Wasser ein?
    answer: Fischadler
    distractors:
      - Mäusebussard
      - Wanderfalke
    explanation: Der streng geschützte Fischadler stößt mit vorgestreckten Fängen auf Fische nahe der Oberfläche.
  - id: birds-and-mammals-09
    text: Warum gefährdet der Eisvogel einen gesunden Fischbestand nicht?
    answer: Er frisst Kleinfische und lebt in großen Revieren
    distractors:
      - Er frisst vor allem Aas und jagt nur in der Brutzeit
      - Er frisst vor allem Schnecken und zieht im Sommer fort
    explanation: Er erbeutet etwa fingerlange Fische und duldet kaum Artgenossen. Die Entnahme bleibt deshalb gering.
  - id: birds-and-mammals-10
    text: Wie wirkt das Füttern vieler Enten auf einen kleinen Weiher?
    answer: Brot und Kot überdüngen das Wasser
    distractors:
      - Brot und Kot binden die Nährstoffe
      - Brot und Kot senken die Wasserhärte
    explanation: Die Nährstoffe fördern Algen, und der Abbau der Reste verbraucht Sauerstoff.
  - id: birds-and-mammals-11
    text: Welcher Wasservogel ernährt sich fast ausschließlich von Pflanzen?
    answer: Höckerschwan
    distractors:
      - Zwergtaucher
      - Flussseeschwalbe
    explanation: Mit seinem langen Hals weidet er Wasserpflanzen ab. Die beiden anderen fangen Kleintiere und kleine Fische.
  - id: birds-and-mammals-12
    text: Welches kleine Säugetier taucht nach Insektenlarven und frisst gelegentlich Fischbrut?
    answer: Wasserspitzmaus
    distractors:
      - Haselmaus
      - Siebenschläfer
    explanation: Die geschützte Wasserspitzmaus lebt an sauberen, naturnahen Ufern und richtet in freien Gewässern keinen nennenswerten Schaden an.
