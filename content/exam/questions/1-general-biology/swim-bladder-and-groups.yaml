area: 1
topic: Schwimmblase und Fischgruppen
questions:
  - id: swim-bladder-and-groups-01
    text: Welche Hauptaufgabe hat die Schwimmblase?
    answer: Sie lässt den Fisch im Wasser schweben
    distractors:
      - Sie hält einen Vorrat an Trinkwasser
      - Sie schützt die Organe vor Auskühlung
    explanation: Ihre Gasfüllung gleicht das Körpergewicht aus, sodass der Fisch ohne Kraftaufwand die Tiefe hält.
  - id: swim-bladder-and-groups-02
    text: Welche Fische haben eine zweigeteilte Schwimmblase?
    answer: Karpfenfische
    distractors:
      - Lachsfische
      - Barschartige
    explanation: Eine Einschnürung trennt die vordere von der hinteren Kammer. Bei Forelle, Hecht und Barsch ist sie einkammerig.
  - id: swim-bladder-and-groups-03
    text: Welchen Fischen fehlt als Erwachsenen der Luftgang zwischen Schwimmblase und Darm?
    answer: Barsch und Zander
    distractors:
      - Karpfen und Schleie
      - Forelle und Hecht
    explanation: Sie regeln die Füllung nur langsam über das Blut. Fische mit Luftgang können Gas rasch ablassen.
  - id: swim-bladder-and-groups-04
    text: Was geschieht, wenn ein Barsch schnell aus großer Tiefe geholt wird?
    answer: Seine Schwimmblase dehnt sich stark aus
    distractors:
      - Seine Schwimmblase läuft voll Wasser
      - Seine Schwimmblase wird zusammengepresst
    explanation: Mit sinkendem Druck dehnt sich das Gas aus und kann den Magen ins Maul drücken. Man nennt das Trommelsucht.
  - id: swim-bladder-and-groups-05
    text: Welcher heimische Fisch hat keine Schwimmblase?
    answer: Groppe
    distractors:
      - Gründling
      - Elritze
    explanation: Die Groppe bleibt dadurch am Grund und bewegt sich ruckartig von Stein zu Stein.
  - id: swim-bladder-and-groups-06
    text: Wo liegt die Schwimmblase?
    answer: Zwischen Niere und Darm
    distractors:
      - Zwischen Darm und Bauchdecke
      - Zwischen Herz und Kiemen
    explanation: Sie liegt im oberen Teil der Leibeshöhle unterhalb von Wirbelsäule und Niere.
  - id: swim-bladder-and-groups-07
    text: Wie füllen viele Fischlarven erstmals ihre Schwimmblase?
    answer: Sie schlucken Luft an der Oberfläche
    distractors:
      - Sie nutzen Gas aus dem Dottersack
      - Sie saugen Faulgas aus dem Schlamm
    explanation: Die Luft gelangt durch den Luftgang in die Blase. Erst danach können sie frei schweben.
  - id: swim-bladder-and-groups-08
    text: Zu welcher Gruppe gehören fast alle heimischen Süßwasserfische?
    answer: Zu den Knochenfischen
    distractors:
      - Zu den Knorpelfischen
      - Zu den Rundmäulern
    explanation: Knochenfische haben Kiemendeckel und ein meist verknöchertes Skelett.
  - id: swim-bladder-and-groups-09
    text: Wozu zählen die Neunaugen?
    answer: Zu den Rundmäulern
    distractors:
      - Zu den Aalartigen
      - Zu den Knorpelfischen
    explanation: Diese urtümlichen Wirbeltiere haben weder Kiefer noch paarige Flossen oder Schuppen.
  - id: swim-bladder-and-groups-10
    text: Welche Tiere sind Knorpelfische?
    answer: Haie und Rochen
    distractors:
      - Aale und Welse
      - Schollen und Flundern
    explanation: Knorpelfische haben ein Skelett aus Knorpel und keine Schwimmblase.
  - id: swim-bladder-and-groups-11
    text: Was haben Fische mit Vögeln und Säugetieren gemeinsam?
    answer: Eine Wirbelsäule
    distractors:
      - Ein Zwerchfell
      - Eine feste Körpertemperatur
    explanation: Fische sind Wirbeltiere. Krebse, Muscheln und Insekten gehören dagegen zu den Wirbellosen.
  - id: swim-bladder-and-groups-12
    text: Wie lautet der Fachname der Karpfenfische?
    answer: Cypriniden
    distractors:
      - Salmoniden
      - Perciden
    explanation: Salmoniden sind die Lachsfische, Perciden die Echten Barsche.
  - id: swim-bladder-and-groups-13
    text: Wie bezeichnet man strömungsliebende Fischarten?
    answer: Rheophil
    distractors:
      - Stagnophil
      - Phytophil
    explanation: Rheophil sind etwa Barbe, Nase und Äsche. Stagnophile Arten bevorzugen stehendes Wasser, phytophile laichen an Pflanzen.
  - id: swim-bladder-and-groups-14
    text: Welche Fische fasst man als Weißfische zusammen?
    answer: Silbrige Karpfenfische wie Rotauge und Ukelei
    distractors:
      - Barschartige mit hellem Fleisch
      - Salmoniden ohne rote Tupfen
    explanation: Weißfisch ist ein Sammelname der Fischerei und keine eigene Familie.
  - id: swim-bladder-and-groups-15
    text: Was bezeichnet der erste Teil eines wissenschaftlichen Namens wie Salmo trutta?
    answer: Die Gattung
    distractors:
      - Die Familie
      - Die Unterart
    explanation: Nah verwandte Arten teilen den Gattungsnamen, etwa Forelle (Salmo trutta) und Lachs (Salmo salar).
  - id: swim-bladder-and-groups-16
    text: Was kennzeichnet euryhaline Fische wie Aal und Flunder?
    answer: Sie vertragen stark wechselnde Salzgehalte
    distractors:
      - Sie vertragen kein kaltes Wasser
      - Sie leben ohne Tageslicht
    explanation: Kiemen und Niere können sich umstellen, sodass diese Fische zwischen Meer und Süßwasser wechseln.
  - id: swim-bladder-and-groups-17
    text: Was ist ein Standfisch?
    answer: Ein Fisch, der einem festen Platz treu bleibt
    distractors:
      - Ein Fisch, der nicht mehr wächst
      - Ein Fisch, der Strömung meidet
    explanation: Hecht und Bachforelle halten sich oft lange an demselben Unterstand auf.
