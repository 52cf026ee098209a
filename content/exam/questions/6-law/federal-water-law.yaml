area: 6
topic: Wasserrecht des Bundes
questions:
  - id: federal-water-law-01
    text: Welches Bundesgesetz regelt die Bewirtschaftung und den Schutz der Gewässer?
    answer: Das Wasserhaushaltsgesetz
    distractors:
      - Das Seefischereigesetz
      - Das Binnenschifffahrtsgesetz
    explanation: Es schützt Gewässer als Teil des Naturhaushalts, als Lebensraum und als nutzbares Gut.
    source: § 1 WHG
  - id: federal-water-law-02
    text: Was sagt das Wasserhaushaltsgesetz dazu, feste Abfälle in einem Fluss zu entsorgen?
    answer: Es ist verboten
    distractors:
      - Es ist bei starker Strömung erlaubt
      - Es ist in kleinen Mengen erlaubt
    explanation: Feste Stoffe dürfen nicht in ein Gewässer eingebracht werden, um sie loszuwerden. Auf die Menge kommt es nicht an.
    source: § 32 Abs. 1 WHG
  - id: federal-water-law-03
    text: Was verlangt das Wasserhaushaltsgesetz, wenn Wasser aus einem Bach abgeleitet wird?
    answer: Eine Mindestwasserführung muss erhalten bleiben
    distractors:
      - Der Bach muss zuvor vollständig abgefischt werden
      - Das Bachbett muss befestigt werden
    explanation: Im Gewässer muss so viel Abfluss bleiben, dass es seine ökologischen Aufgaben weiter erfüllt.
    source: § 33 WHG
  - id: federal-water-law-04
    text: Was ist mit der Durchgängigkeit gemeint, die das Wasserrecht an Stauanlagen fordert?
    answer: Wassertiere können die Anlage passieren
    distractors:
      - Angler können die Anlage überqueren
      - Motorboote können die Anlage durchfahren
    explanation: Wehre sollen Wanderungen im Gewässer nicht unterbinden. Dazu dienen etwa Fischpässe und Umgehungsgerinne.
    source: § 34 WHG
  - id: federal-water-law-05
    text: Unter welcher Bedingung darf die Nutzung von Wasserkraft nach Bundesrecht zugelassen werden?
    answer: Wenn die Fischpopulation geschützt wird
    distractors:
      - Wenn das Gewässer nicht verpachtet ist
      - Wenn die Turbinen allein tagsüber laufen
    explanation: Turbinen gefährden wandernde Fische. Deshalb sind geeignete Schutzmaßnahmen Voraussetzung der Zulassung.
    source: § 35 Abs. 1 WHG
  - id: federal-water-law-06
    text: Wozu dienen Gewässerrandstreifen nach dem Wasserhaushaltsgesetz unter anderem?
    answer: Sie vermindern Stoffeinträge ins Gewässer
    distractors:
      - Sie schaffen Parkflächen für Erholungsuchende
      - Sie markieren die Grenzen der Fischereirechte
    explanation: Der Streifen hält etwa abgeschwemmten Boden und Dünger zurück und stärkt die ökologische Funktion des Gewässers.
    source: § 38 Abs. 1 WHG
