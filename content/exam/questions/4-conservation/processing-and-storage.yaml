area: 4
topic: Verarbeiten und Haltbarmachen
questions:
  - id: processing-and-storage-01
    text: Wie ist die Klinge eines Filetiermessers beschaffen?
    answer: Lang, schmal und biegsam
    distractors:
      - Kurz, breit und starr
      - Dick, schwer und gezahnt
    explanation: Eine biegsame, scharfe Klinge folgt den Gräten und der Haut, sodass wenig Fleisch verloren geht.
  - id: processing-and-storage-02
    text: Wie öffnet man beim Ausnehmen die Bauchhöhle?
    answer: Mit flachem Schnitt vom After zum Kopf
    distractors:
      - Mit tiefem Schnitt bis zur Wirbelsäule
      - Mit einem Querschnitt über die Flanke
    explanation: Die flach geführte Klinge verletzt weder Darm noch Galle, deren Inhalt das Fleisch verunreinigen würde.
  - id: processing-and-storage-03
    text: Warum nimmt man einen getöteten Fisch möglichst bald aus?
    answer: Darmkeime und Enzyme greifen das Fleisch an
    distractors:
      - Die Schwimmblase entzieht dem Fleisch Wasser
      - Die Gräten lassen sich später nicht mehr lösen
    explanation: Der Verderb beginnt in den Eingeweiden. Auch Parasitenlarven können von dort ins Fleisch wandern.
  - id: processing-and-storage-04
    text: Warum entfernt man die Kiemen, wenn ein Fisch mit Kopf gelagert wird?
    answer: Sie verderben besonders schnell
    distractors:
      - Sie enthalten ein starkes Gift
      - Sie trocknen das Fleisch aus
    explanation: Das blutreiche Gewebe trägt viele Keime aus dem Wasser und riecht schon nach kurzer Zeit.
  - id: processing-and-storage-05
    text: Warum schuppt man einen Fisch am besten vor dem Ausnehmen?
    answer: Der pralle Körper gibt besseren Widerhalt
    distractors:
      - Das Fleisch blutet dadurch gründlicher aus
      - Die Eingeweide lösen sich dadurch leichter
    explanation: Auf der straffen Haut greift der Schupper gut, und es geraten keine Schuppen in die Bauchhöhle.
  - id: processing-and-storage-06
    text: Was bezweckt das Schröpfen eines Weißfischfilets?
    answer: Es zerkleinert die feinen Gräten
    distractors:
      - Es entzieht dem Fleisch das Blut
      - Es löst die Haut vom Fleisch
    explanation: Einschnitte im Abstand weniger Millimeter zerteilen die Gräten so, dass sie nach dem Braten nicht mehr stören.
  - id: processing-and-storage-07
    text: Was muss für die Zubereitung als Karpfen blau unversehrt bleiben?
    answer: Die Schleimschicht
    distractors:
      - Die Schwimmblase
      - Der Kiemenapparat
    explanation: Der Hautschleim färbt sich im heißen Essigsud bläulich. Deshalb wird der Fisch nicht geschuppt.
  - id: processing-and-storage-08
    text: Bei welcher Temperatur wird Fisch tiefgefroren gelagert?
    answer: Bei −18 °C oder kälter
    distractors:
      - Bei −2 °C bis −4 °C
      - Bei −6 °C bis höchstens −8 °C
    explanation: Erst bei tiefer Kälte ruht das Keimwachstum, und Fett und Eiweiß verändern sich nur noch langsam.
  - id: processing-and-storage-09
    text: Wie beugt man Gefrierbrand bei Fisch vor?
    answer: Durch luftdichtes Verpacken
    distractors:
      - Durch offenes Lagern im Gefrierfach
      - Durch gelegentliches Antauen
    explanation: Ohne Luftkontakt trocknet die Oberfläche nicht aus, und das Fett wird langsamer ranzig.
  - id: processing-and-storage-10
    text: Wie taut man gefrorenen Fisch hygienisch auf?
    answer: Langsam im Kühlschrank
    distractors:
      - Über Nacht bei Zimmerwärme
      - In einem warmen Wasserbad
    explanation: In der Kälte vermehren sich Keime kaum. Das Tauwasser soll ablaufen können.
  - id: processing-and-storage-11
    text: Wie lange hält sich ausgenommener, roher Fisch in einem gewöhnlichen Kühlschrank?
    answer: Ein bis zwei Tage
    distractors:
      - Ein bis zwei Wochen
      - Drei bis vier Wochen
    explanation: Die Keime wechselwarmer Tiere wachsen auch bei Kühlschranktemperatur. Was später gegessen wird, friert man sofort ein.
  - id: processing-and-storage-12
    text: Bei welcher Temperatur wird Fisch kalt geräuchert?
    answer: Bei 15 bis 25 °C
    distractors:
      - Bei 45 bis 55 °C
      - Bei 70 bis 90 °C
    explanation: Das zuvor gesalzene Fleisch bleibt dabei roh. Beim Heißräuchern wird es dagegen gegart.
  - id: processing-and-storage-13
    text: Was geschieht mit Fischen zwischen Salzlake und Räucherofen?
    answer: Sie werden abgespült und getrocknet
    distractors:
      - Sie werden eingeölt und angefroren
      - Sie werden gekocht und gehäutet
    explanation: Erst eine trockene Haut nimmt den Rauch gleichmäßig an. Nasse Fische werden weich und fallen leicht vom Haken.
  - id: processing-and-storage-14
    text: Warum macht Salzen Fisch haltbar?
    answer: Es entzieht Keimen das Wasser
    distractors:
      - Es verdrängt das Fett aus dem Fleisch
      - Es überzieht das Fleisch luftdicht
    explanation: Ohne frei verfügbares Wasser können sich Fäulnisbakterien kaum vermehren.
  - id: processing-and-storage-15
    text: Was macht sauer eingelegten Bratfisch länger haltbar?
    answer: Der Essig im Sud
    distractors:
      - Das Mehl der Panade
      - Das Öl aus der Pfanne
    explanation: Die Säure hemmt Bakterien und macht zugleich feine Gräten weich.
  - id: processing-and-storage-16
    text: Wie riecht frischer Süßwasserfisch?
    answer: Mild und unaufdringlich
    distractors:
      - Stechend nach Ammoniak
      - Kräftig tranig und säuerlich
    explanation: Strenger Fischgeruch entsteht erst, wenn Bakterien Eiweiß abbauen und das Fett ranzig wird.
