area: 3
topic: Gewässerbelastung und Fischsterben
questions:
  - id: pollution-01
    text: Wen verständigt man bei einem Fischsterben sofort?
    answer: Die Polizei
    distractors:
      - Das Gesundheitsamt
      - Das Forstamt
    explanation: Die Polizei ist immer erreichbar, sichert Beweise und alarmiert die Wasserbehörde. Auch der Fischereiberechtigte muss es erfahren.
  - id: pollution-02
    text: Wo nimmt man bei Verdacht auf eine schädliche Einleitung Wasserproben?
    answer: Oberhalb, an und unterhalb der Einleitung
    distractors:
      - Nur am Fundort der meisten toten Fische
      - Nur an der Mündung in den nächsten Fluss
    explanation: Erst der Vergleich mit dem unbelasteten Wasser oberhalb belegt, woher der Schadstoff kommt.
  - id: pollution-03
    text: Wie wird eine Wasserprobe richtig abgefüllt?
    answer: Randvoll in eine saubere Flasche
    distractors:
      - Halb voll in eine Limonadenflasche
      - Mit Schlamm in einen offenen Eimer
    explanation: Die Flasche wird mit dem Probenwasser gespült, ohne Luftblase verschlossen und kühl und dunkel rasch ins Labor gebracht.
  - id: pollution-04
    text: Was gehört auf das Etikett einer Wasserprobe?
    answer: Ort, Datum, Uhrzeit und Probenehmer
    distractors:
      - Fischart, Länge, Gewicht und Fundtiefe
      - Wetter, Windrichtung und Luftdruck
    explanation: Nur eindeutig zugeordnete Proben taugen als Beweis. Zeugen und Fotos stützen sie zusätzlich.
  - id: pollution-05
    text: Warum müssen Proben bei einem Fischsterben im Fluss sofort genommen werden?
    answer: Die Schadstoffwelle fließt rasch ab
    distractors:
      - Die toten Fische binden das Gift
      - Das Wasser wird später zu giftig
    explanation: Schon nach kurzer Zeit kann am Ort nichts mehr nachweisbar sein.
  - id: pollution-06
    text: Wie werden frisch verendete Fische zur Untersuchung gebracht?
    answer: Einzeln verpackt und gekühlt
    distractors:
      - Ausgenommen und eingesalzen
      - Gemeinsam in warmem Wasser
    explanation: Die Tiere müssen vollständig und möglichst frisch sein, weil Verwesung die Spuren schnell zerstört.
  - id: pollution-07
    text: Was spricht bei einem Fischsterben für Gift und gegen eine Infektion?
    answer: Viele Arten sterben in kurzer Zeit
    distractors:
      - Nur eine Art stirbt über Wochen
      - Die Kleintiere am Grund bleiben gesund
    explanation: Gifte treffen meist alle Arten und Größen zugleich, oft auch die Nährtiere. Seuchen verlaufen langsamer und befallen einzelne Arten.
  - id: pollution-08
    text: Warum sind Gülle und Silagesickersaft für Fische so gefährlich?
    answer: Sie zehren sehr viel Sauerstoff
    distractors:
      - Sie kühlen das Wasser stark ab
      - Sie erhöhen die Wasserhärte
    explanation: Ihr Abbau verbraucht ein Vielfaches des Sauerstoffs, den häusliches Abwasser benötigt. Gülle bringt zudem Ammoniak mit.
  - id: pollution-09
    text: Was versteht man unter der Selbstreinigung eines Gewässers?
    answer: Den Abbau von Schmutz durch Kleinlebewesen
    distractors:
      - Das Abtreiben von Müll bei Hochwasser
      - Das Verdunsten gelöster Gifte
    explanation: Bakterien, Pilze und Kleintiere bauen organische Stoffe ab. In strukturreichen, gut belüfteten Bächen gelingt das am besten.
  - id: pollution-10
    text: Was bewertet der Saprobienindex?
    answer: Die organische Belastung anhand von Zeigerarten
    distractors:
      - Die Fließgeschwindigkeit anhand der Korngröße
      - Den jährlichen Fischertrag anhand von Fanglisten
    explanation: Die Kleintiere am Grund spiegeln die Belastung über längere Zeit. Eine chemische Probe ist nur eine Momentaufnahme.
  - id: pollution-11
    text: Wofür steht im klassischen Saprobiensystem die Gewässergüteklasse I?
    answer: Unbelastet bis sehr gering belastet
    distractors:
      - Stark bis sehr stark verschmutzt
      - Mäßig bis kritisch belastet
    explanation: Die Skala reicht von I über II (mäßig belastet) und III (stark verschmutzt) bis IV (übermäßig verschmutzt).
  - id: pollution-12
    text: Welche Farbe trägt ein mäßig belasteter Fluss der Güteklasse II auf der klassischen Gütekarte?
    answer: Grün
    distractors:
      - Gelb
      - Rot
    explanation: Blau steht für Klasse I, Grün für II, Gelb für III und Rot für IV. Gewässer der Klasse II sind meist arten- und ertragreich.
  - id: pollution-13
    text: Worauf weisen grauweiße, fellartige Zotten auf dem Bachgrund hin?
    answer: Auf eingeleitetes organisches Abwasser
    distractors:
      - Auf kalkreiches, sauberes Quellwasser
      - Auf frisch abgelegten Forellenlaich
    explanation: Der sogenannte Abwasserpilz besteht aus fädigen Bakterien und wächst unterhalb starker Einleitungen.
  - id: pollution-14
    text: Was geschieht in der biologischen Stufe einer Kläranlage?
    answer: Bakterien bauen gelöste Schmutzstoffe ab
    distractors:
      - Rechen halten grobe Gegenstände zurück
      - Eisensalze fällen das gelöste Phosphat aus
    explanation: Rechen und Absetzbecken bilden die mechanische Stufe, die Phosphatfällung gehört zur chemischen.
  - id: pollution-15
    text: Woran erkennt man eine Verunreinigung mit Mineralöl?
    answer: An schillernden Schlieren auf dem Wasser
    distractors:
      - An gelbem Blütenstaub entlang des Ufers
      - An klarem, teebraun gefärbtem Wasser
    explanation: Öl behindert den Gasaustausch, verklebt Kiemen und Gefieder und macht Fische ungenießbar.
  - id: pollution-17
    text: Warum darf Wasser von frischem Beton nicht in einen Bach gelangen?
    answer: Es ist stark alkalisch
    distractors:
      - Es ist stark sauer
      - Es ist stark ölhaltig
    explanation: Zement treibt den pH-Wert so hoch, dass Kiemen und Haut verätzt werden.
  - id: pollution-18
    text: Was bedeutet es, wenn ein Gewässer umkippt?
    answer: Der Sauerstoff ist aufgebraucht, Fäulnis setzt ein
    distractors:
      - Das Tiefenwasser wird im Herbst nach oben gewälzt
      - Die Fließrichtung kehrt sich bei Hochwasser um
    explanation: Ursache ist meist Überdüngung oder Abwasser. Fische und Kleintiere ersticken, und giftige Faulgase entstehen.
  - id: pollution-19
    text: Warum wirken Einleitungen bei sommerlichem Niedrigwasser besonders schädlich?
    answer: Sie werden kaum verdünnt
    distractors:
      - Sie versickern schneller im Kies
      - Sie treffen auf ruhende Bakterien
    explanation: Wenig Wasser bedeutet hohe Konzentration, und das warme Wasser hat nur geringe Sauerstoffreserven.
  - id: pollution-20
    text: Welches Ziel setzt die europäische Wasserrahmenrichtlinie für natürliche Flüsse und Seen?
    answer: Einen guten ökologischen und chemischen Zustand
    distractors:
      - Einen möglichst hohen Ertrag an Speisefischen
      - Eine durchgehende Schiffbarkeit
    explanation: Bewertet werden unter anderem Fische, wirbellose Tiere, Wasserpflanzen und Algen.
  - id: pollution-21
    text: Wohin gehören die Kadaver nach einem Fischsterben?
    answer: In die Tierkörperbeseitigung
    distractors:
      - In den Tiefenbereich des Sees
      - In das Futter für andere Teiche
    explanation: Nach der Beweissicherung werden sie geborgen, gezählt und in Absprache mit der Behörde entsorgt.
