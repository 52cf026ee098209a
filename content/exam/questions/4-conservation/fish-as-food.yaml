area: 4
topic: Fisch als Lebensmittel
questions:
  - id: fish-as-food-02
    text: Welche Augen hat ein frischer Fisch?
    answer: Klare und gewölbte
    distractors:
      - Trübe und eingesunkene
      - Milchige und flache
    explanation: Mit der Lagerung verlieren die Augen Wasser, sinken ein und werden trüb.
  - id: fish-as-food-03
    text: Was zeigt eine Druckstelle an, die im Fischfleisch bestehen bleibt?
    answer: Der Fisch ist nicht mehr frisch
    distractors:
      - Der Fisch ist noch in Totenstarre
      - Der Fisch ist besonders mager
    explanation: Frisches Fleisch ist fest und elastisch und federt nach dem Fingerdruck zurück.
  - id: fish-as-food-04
    text: Welches Organ darf beim Ausnehmen wegen seines bitteren Inhalts nicht verletzt werden?
    answer: Die Gallenblase
    distractors:
      - Die Schwimmblase
      - Die Milz
    explanation: Ausgelaufene Galle wird sofort gründlich abgespült. Man schneidet deshalb flach vom After zum Kopf.
  - id: fish-as-food-05
    text: Was ist der dunkelrote Streifen unter der Wirbelsäule, den man beim Ausnehmen auskratzt?
    answer: Die Niere
    distractors:
      - Die Leber
      - Das Rückenmark
    explanation: Die blutreiche Niere verdirbt schnell und wird mit einem Löffel oder dem Daumennagel entfernt.
  - id: fish-as-food-06
    text: Bei welcher Temperatur lagert man frischen Fisch am besten?
    answer: Bei 0 bis 2 °C
    distractors:
      - Bei 8 bis 10 °C
      - Bei 14 bis 16 °C
    explanation: Schmelzendes Eis hält diese Temperatur. Auch so gekühlt sollte der Fisch binnen ein bis zwei Tagen zubereitet werden.
  - id: fish-as-food-07
    text: Warum verdirbt Fisch schneller als das Fleisch von Rind oder Schwein?
    answer: Er ist wasserreich und hat wenig Bindegewebe
    distractors:
      - Er enthält besonders viel Milchsäure
      - Er hat besonders festes, fettarmes Bindegewebe
    explanation: Bakterien und Enzyme zersetzen das lockere Gewebe rasch. Baldiges Ausnehmen und Kühlen bremst das.
  - id: fish-as-food-10
    text: Wie werden Parasitenlarven im Fischfleisch sicher abgetötet?
    answer: Durch Durchgaren
    distractors:
      - Durch Beträufeln mit Zitrone
      - Durch kurzes Kalträuchern
    explanation: Auch ausreichend langes Tiefgefrieren bei mindestens minus 20 °C wirkt. Säure und kalter Rauch genügen nicht.
  - id: fish-as-food-11
    text: Wohin gehören die Eingeweide ausgenommener Fische?
    answer: In den Abfall zu Hause
    distractors:
      - In das Fanggewässer
      - Auf die Uferböschung
    explanation: Im Wasser verbreiten sie Parasiten und Krankheiten, am Ufer locken sie Ratten an.
  - id: fish-as-food-12
    text: Welche Fische lassen sich wegen ihres Fettgehalts am kürzesten tiefgefroren lagern?
    answer: Aal und Makrele
    distractors:
      - Hecht und Zander
      - Barsch und Dorsch
    explanation: Fett wird auch bei minus 18 °C allmählich ranzig. Fettreiche Fische eignen sich dafür gut zum Räuchern.
  - id: fish-as-food-13
    text: Warum gehört der Fang an warmen Tagen nicht ungekühlt in eine geschlossene Plastiktüte?
    answer: Wärme und Nässe lassen Keime rasch wachsen
    distractors:
      - Die Folie entzieht dem Fleisch zu viel Feuchtigkeit
      - Die Totenstarre bleibt darin dauerhaft aus
    explanation: Besser ist eine Kühltasche mit Kühlakkus, notfalls ein luftiger Korb im Schatten.
  - id: fish-as-food-14
    text: In welche Richtung wird ein Fisch geschuppt?
    answer: Vom Schwanz zum Kopf
    distractors:
      - Vom Kopf zum Schwanz
      - Vom Rücken zum Bauch
    explanation: Man arbeitet gegen die Lage der Schuppen, am leichtesten am frischen, noch nicht ausgenommenen Fisch.
  - id: fish-as-food-15
    text: Welches Holz eignet sich zum Räuchern von Fisch?
    answer: Unbehandelte Buche oder Erle
    distractors:
      - Harzreiche Kiefer oder Fichte
      - Lackiertes Holz alter Möbel
    explanation: Harz macht den Fisch bitter und rußig. Behandeltes Holz setzt Giftstoffe frei.
