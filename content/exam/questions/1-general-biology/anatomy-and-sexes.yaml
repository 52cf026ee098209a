area: 1
topic: Körperbau und Geschlechtsmerkmale
questions:
  - id: anatomy-and-sexes-01
    text: Wo liegen die Riechgruben der Knochenfische?
    answer: Zwischen Schnauzenspitze und Augen
    distractors:
      - Zwischen den Augen und den Kiemendeckeln
      - An der Unterseite des Unterkiefers
    explanation: Auf jeder Kopfseite strömt Wasser durch eine Grube mit Riechfalten. Zum Rachen besteht keine Verbindung.
  - id: anatomy-and-sexes-02
    text: Wie viele Nasenöffnungen hat ein Karpfen insgesamt?
    answer: Vier
    distractors:
      - Zwei
      - Sechs
    explanation: Jede der beiden Riechgruben hat eine vordere Öffnung für das einströmende und eine hintere für das ausströmende Wasser.
  - id: anatomy-and-sexes-03
    text: Welche Form hat die Linse des Fischauges?
    answer: Die einer Kugel
    distractors:
      - Die einer flachen Scheibe
      - Die eines Kegels
    explanation: Unter Wasser bricht die Hornhaut das Licht kaum. Deshalb braucht der Fisch eine stark brechende Kugellinse.
  - id: anatomy-and-sexes-04
    text: Wo verlaufen außer an den Flanken weitere Kanäle des Seitenlinienorgans?
    answer: Am Kopf
    distractors:
      - In der Rückenflosse
      - In den Kiemenbögen
    explanation: Die Kanäle ziehen um die Augen und am Unterkiefer entlang. Beim Hecht sind ihre Poren gut zu sehen.
  - id: anatomy-and-sexes-05
    text: Wie ist die Schwimmblase von Forelle und Hecht gebaut?
    answer: Einkammerig mit Gang zum Darm
    distractors:
      - Zweikammerig mit Gang zum Darm
      - Einkammerig ohne Gang zum Darm
    explanation: Beide haben einen ungeteilten Gassack. Über den offenen Luftgang können sie rasch Gas ablassen.
  - id: anatomy-and-sexes-06
    text: Wie füllt ein Fisch ohne Luftgang seine Schwimmblase nach?
    answer: Mit Gas aus dem Blut
    distractors:
      - Mit geschluckter Luft
      - Mit Gärgas aus dem Darm
    explanation: Eine Gasdrüse gibt Gas aus dem Blut ab. Das dauert, weshalb solche Fische die Tiefe nur langsam ändern können.
  - id: anatomy-and-sexes-07
    text: Welchen Meeresfischen fehlt als Erwachsenen die Schwimmblase?
    answer: Scholle und Flunder
    distractors:
      - Dorsch und Schellfisch
      - Hering und Sprotte
    explanation: Plattfische liegen auf dem Grund und brauchen keinen Auftrieb. Ihre Schwimmblase bildet sich nach der Larvenzeit zurück.
  - id: anatomy-and-sexes-08
    text: Woran erkennt man den Milchner der Äsche?
    answer: An der größeren Rückenflosse
    distractors:
      - An der fehlenden Fettflosse
      - An den Knötchen auf der Stirn
    explanation: Seine Fahne ist höher und hinten lang ausgezogen. Beim Laichen legt er sie über den Rücken des Rogners.
  - id: anatomy-and-sexes-09
    text: Woran erkennt man bei vielen Arten einen laichreifen Rogner?
    answer: Am prallen, weichen Bauch
    distractors:
      - Am aufgebogenen Unterkiefer
      - An den verlängerten Flossen
    explanation: Die reifen Eier dehnen den Leib. Oft tritt zusätzlich die gerötete Geschlechtsöffnung hervor.
  - id: anatomy-and-sexes-10
    text: Was geschieht mit dem Laichausschlag nach der Laichzeit?
    answer: Er verschwindet von selbst
    distractors:
      - Er verhärtet sich zu Schuppen
      - Er breitet sich auf die Kiemen aus
    explanation: Die Knötchen entstehen durch Geschlechtshormone und sind keine Krankheit. Sinkt der Hormonspiegel, fallen sie ab.
  - id: anatomy-and-sexes-11
    text: Welcher Kleinfisch trägt als Milchner zur Laichzeit einen roten Bauch und weiße Kopfknötchen?
    answer: Elritze
    distractors:
      - Gründling
      - Moderlieschen
    explanation: Das Hochzeitskleid der Elritze verbindet kräftige Farben mit Laichausschlag. Außerhalb der Laichzeit ist sie unauffälliger.
  - id: anatomy-and-sexes-12
    text: Wie verändert sich die Färbung eines Lachsmilchners beim Laichaufstieg?
    answer: Von silbern zu rotbraun
    distractors:
      - Von rotbraun zu silbern
      - Von olivgrün zu blausilbern
    explanation: Im Süßwasser weicht das silberne Meereskleid einem dunklen, rötlich gefleckten Laichkleid.
  - id: anatomy-and-sexes-13
    text: Was sind sekundäre Geschlechtsmerkmale bei Fischen?
    answer: Äußere Unterschiede wie Farbe und Flossenform
    distractors:
      - Keimdrüsen wie die Hoden und die Eierstöcke
      - Keimzellen wie die Eier und die Samenzellen
    explanation: Sie unterscheiden Milchner und Rogner, ohne selbst Keimzellen zu bilden. Viele zeigen sich nur zur Laichzeit.
  - id: anatomy-and-sexes-14
    text: Wo liegt die Geschlechtsöffnung der meisten Knochenfische?
    answer: Dicht hinter dem After
    distractors:
      - Zwischen den Brustflossen
      - Hinter der Afterflosse
    explanation: Rogen und Milch treten zwischen After und Afterflosse aus. Dort mündet auch der Harnleiter.
  - id: anatomy-and-sexes-15
    text: Wie viele Flossen eines Fisches mit Fettflosse und einer Rückenflosse sind unpaarig?
    answer: Vier
    distractors:
      - Drei
      - Fünf
    explanation: Rücken-, Fett-, Schwanz- und Afterflosse stehen einzeln in der Mittellinie des Körpers.
