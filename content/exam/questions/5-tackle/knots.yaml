area: 5
topic: Knoten
questions:
  - id: knots-01
    text: Wie beeinflusst ein Knoten die Tragkraft der Schnur?
    answer: Er verringert sie
    distractors:
      - Er erhöht sie
      - Er verändert sie nicht
    explanation: Im Knoten wird die Schnur geknickt und gequetscht. Gute Angelknoten erhalten etwa 80 bis 90 Prozent der Tragkraft.
  - id: knots-02
    text: Warum feuchtet man einen Knoten vor dem Zuziehen an?
    answer: Damit Reibungswärme die Schnur nicht schwächt
    distractors:
      - Damit die Schnur aufquillt und verklebt
      - Damit er sich später leicht öffnen lässt
    explanation: Nasse Windungen gleiten sauber zusammen. Man zieht langsam und gleichmäßig zu.
  - id: knots-03
    text: Welcher Knoten verbindet zwei etwa gleich starke monofile Schnüre?
    answer: Blutknoten
    distractors:
      - Clinchknoten
      - Stopperknoten
    explanation: Beim Blut- oder Fassknoten werden beide Enden mehrfach umeinander gewunden. Er ist schlank und läuft gut durch die Ringe.
  - id: knots-04
    text: Mit welchem Knoten befestigt man einen Wirbel an monofiler Schnur?
    answer: Mit dem Clinchknoten
    distractors:
      - Mit dem Albright-Knoten
      - Mit dem Kreuzknoten
    explanation: Das Ende wird durch das Öhr geführt, fünf- bis siebenmal um die Schnur gewunden und zurückgesteckt.
  - id: knots-05
    text: Wozu dient ein Stopperknoten?
    answer: Zum Einstellen der Tiefe einer Laufpose
    distractors:
      - Zum Anbinden eines Plättchenhakens
      - Zum Verbinden zweier ungleich starker Vorfächer
    explanation: Er lässt sich auf der Schnur verschieben und gleitet beim Wurf durch die Ringe. Eine Perle hält die Pose an ihm auf.
  - id: knots-06
    text: Welcher Knoten verbindet Schnüre sehr unterschiedlicher Stärke?
    answer: Albright-Knoten
    distractors:
      - Palomar-Knoten
      - Spulenknoten
    explanation: Die dünne Schnur wird um eine Schlaufe der dicken gewickelt, etwa Geflecht um ein Vorfach aus Fluorocarbon.
  - id: knots-07
    text: Welcher Knoten wird mit doppelt genommener Schnur gebunden und hält auch in Geflecht sehr gut?
    answer: Palomar-Knoten
    distractors:
      - Einfacher Clinchknoten
      - Halber Schlag
    explanation: Die Schlaufe geht durch das Öhr, wird überhand geknotet und über den Haken gestülpt.
  - id: knots-08
    text: Wie wird ein Plättchenhaken befestigt?
    answer: Mit Wicklungen um den Hakenschenkel
    distractors:
      - Mit einem Sprengring am Plättchen
      - Mit einem Knoten im Hakenbogen
    explanation: Das Plättchen verhindert, dass die Wicklung abrutscht. Die Schnur läuft auf der Innenseite des Schenkels ab.
  - id: knots-09
    text: Was tut man bei einem versehentlich entstandenen Überhandknoten im Vorfach?
    answer: Das Vorfach ersetzen
    distractors:
      - Den Knoten fest zuziehen
      - Ein Schrotblei darüber klemmen
    explanation: Ein solcher Windknoten kann die Tragkraft etwa halbieren.
  - id: knots-10
    text: Wie verbindet man ein fertig gebundenes Vorfach ohne Wirbel mit der Hauptschnur?
    answer: Schlaufe in Schlaufe
    distractors:
      - Mit einem Gummistopper
      - Mit einem Klemmblei
    explanation: Die Schlaufen bindet man zum Beispiel mit dem Achter- oder Chirurgenknoten. So ist das Vorfach schnell gewechselt.
  - id: knots-11
    text: Womit wird ein steifes Stahlvorfach sicher zur Schlaufe geschlossen?
    answer: Mit einer Quetschhülse
    distractors:
      - Mit einem Blutknoten
      - Mit einem Posengummi
    explanation: Die passende Hülse wird mit einer Zange gepresst. Geknickte oder aufgespleißte Stahlvorfächer tauscht man aus.
  - id: knots-12
    text: Warum bindet man einen kleinen Wobbler gern mit einem Schlaufenknoten an?
    answer: Er kann sich darin frei bewegen
    distractors:
      - Er sinkt dadurch schneller ab
      - Er dreht sich dann um seine Achse
    explanation: Eine feste Schlaufe wie beim Rapala-Knoten zieht sich nicht zu und bremst den Lauf des Köders nicht.
  - id: knots-13
    text: Für welche Verbindung eignet sich der Grinnerknoten?
    answer: Für Schnur an Öhr oder Wirbel
    distractors:
      - Für Rutenring an Rutenblank
      - Für Stahldraht an Bleikopf
    explanation: Der vielseitige Knoten hält in monofiler und geflochtener Schnur. Doppelt gebunden verbindet er auch zwei Schnüre.
