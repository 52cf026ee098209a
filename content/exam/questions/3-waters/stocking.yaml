area: 3
topic: Fischbesatz
questions:
  - id: stocking-01
    text: Wann ist Fischbesatz fachlich sinnvoll?
    answer: Wenn die natürliche Vermehrung nicht ausreicht
    distractors:
      - Wenn sich der Bestand reichlich selbst vermehrt
      - Wenn die vorhandenen Fische zu wenig Nahrung finden
    explanation: Besatz gleicht Defizite aus, etwa nach einem Fischsterben oder bei fehlenden Laichplätzen. Besserer Lebensraum wirkt meist dauerhafter.
  - id: stocking-02
    text: Woher sollten Besatzfische möglichst stammen?
    answer: Aus gesunden Beständen desselben Flussgebiets
    distractors:
      - Aus besonders schnellwüchsigen Mastlinien
      - Aus weit entfernten Einzugsgebieten
    explanation: Regionale Stämme sind an ihr Gewässer angepasst. Fremde Herkünfte können diese Anpassung verwässern.
  - id: stocking-03
    text: Was ist vor dem Aussetzen angelieferter Fische nötig?
    answer: Die Wassertemperatur langsam angleichen
    distractors:
      - Die Fische im Behälter kräftig füttern
      - Die Belüftung eine Stunde lang abstellen
    explanation: Ein plötzlicher Temperatursprung kann einen Schock auslösen. Man mischt deshalb nach und nach Wasser aus dem Besatzgewässer zu.
  - id: stocking-04
    text: Wie wird Fischbrut am besten ausgesetzt?
    answer: Verteilt auf flache, geschützte Stellen
    distractors:
      - Gesammelt an der tiefsten Stelle im Gewässer
      - In einem Schwall mitten in der Hauptströmung
    explanation: Verteilte Brut findet Deckung und Nahrung und fällt nicht auf einmal Räubern zum Opfer.
  - id: stocking-05
    text: Warum setzt man junge Hechte einzeln und mit Abstand aus?
    answer: Sie fressen sich sonst gegenseitig
    distractors:
      - Sie wandern sonst im Schwarm ab
      - Sie trüben sonst das Uferwasser
    explanation: Hechte sind schon als Jungfische Kannibalen. Jeder braucht einen eigenen Unterstand im Kraut.
  - id: stocking-06
    text: Was sind Setzlinge?
    answer: Junge Fische für den Besatz
    distractors:
      - Abgelaichte alte Elterntiere
      - Am Grund abgelegte Fischeier
    explanation: Setzlinge sind meist ein oder zwei Sommer alt. Beim Kauf zählen Art, Herkunft, Alter und Gesundheit.
  - id: stocking-07
    text: Wozu dienen Brutboxen im Kies eines Baches?
    answer: Zum Erbrüten von Salmonideneiern vor Ort
    distractors:
      - Zum Fang aufsteigender Laichfische
      - Zum Züchten von Nährtieren für Karpfen
    explanation: Die Brut schlüpft im eigenen Bachwasser und ist von Anfang an daran gewöhnt. Die Boxen dürfen nicht verschlammen.
  - id: stocking-08
    text: Welche Folge hat ein Überbesatz?
    answer: Schlechtes Wachstum und mehr Krankheiten
    distractors:
      - Schnelleres Wachstum und größere Fische
      - Mehr Nährtiere und klareres Wasser
    explanation: Nahrung und Unterstände sind begrenzt. Zu viele Fische konkurrieren, magern ab und werden anfällig.
  - id: stocking-09
    text: Welche Art gehört nicht als Besatz in einen Forellenbach?
    answer: Hecht
    distractors:
      - Elritze
      - Groppe
    explanation: Hechte würden den Forellenbestand stark dezimieren. Elritze und Groppe sind natürliche Begleiter der Bachforelle.
  - id: stocking-11
    text: Welche Arten passen in einen flachen, warmen und pflanzenreichen Weiher?
    answer: Schleie und Rotfeder
    distractors:
      - Äsche und Bachforelle
      - Renke und Seesaibling
    explanation: Beide Arten laichen an Pflanzen und vertragen Wärme. Salmoniden und Renken brauchen kühles, sauerstoffreiches Wasser.
  - id: stocking-12
    text: Warum soll Aal nicht in Krebsgewässer eingesetzt werden?
    answer: Er frisst die Krebse in ihren Höhlen
    distractors:
      - Er wird von den Krebsen ausgerottet
      - Er weidet die Futterpflanzen der Krebse ab
    explanation: Der schlanke Aal erreicht Krebse auch im Versteck, besonders die weichen Butterkrebse nach der Häutung.
  - id: stocking-13
    text: Welche Gewässer eignen sich für einen Aalbesatz zur Stützung der Art?
    answer: Solche mit freiem Weg zum Meer
    distractors:
      - Abgeschlossene Baggerseen
      - Kalte Quellbäche im Hochgebirge
    explanation: Nur Blankaale, die das Meer erreichen, können zur Fortpflanzung beitragen.
  - id: stocking-14
    text: Welchen Schaden richten Graskarpfen in einem See an?
    answer: Sie vernichten die Pflanzenbestände
    distractors:
      - Sie jagen die Brut der Raubfische
      - Sie untergraben die Uferböschungen
    explanation: Mit den Wasserpflanzen verschwinden Laichplätze und Verstecke, und Algen nehmen überhand.
  - id: stocking-15
    text: Wie wirkt ein sehr dichter Karpfenbestand auf einen Flachsee?
    answer: Das Wasser wird durch Wühlen trüb
    distractors:
      - Die Unterwasserpflanzen nehmen zu
      - Der Nährstoffgehalt im Wasser sinkt
    explanation: Gründelnde Karpfen wirbeln Schlamm und Nährstoffe auf und entwurzeln Pflanzen.
  - id: stocking-16
    text: Woran erkennt man gesunde Satzfische?
    answer: An heiler Haut und lebhaftem Fluchtreflex
    distractors:
      - An blassen Kiemen und ruhiger Seitenlage
      - An weißen Belägen und eingefallenen Augen
    explanation: Satzfische werden vor dem Einsetzen geprüft und nur aus gesundheitlich überwachten Betrieben bezogen.
  - id: stocking-17
    text: Welche Jahreszeiten eignen sich am besten für Transport und Besatz von Satzkarpfen?
    answer: Frühjahr und Herbst
    distractors:
      - Hochsommer und Spätsommer
      - Frühsommer und Hochwinter
    explanation: Kühles, eisfreies Wasser enthält viel Sauerstoff, und der Stoffwechsel der Fische ist gedämpft.
  - id: stocking-18
    text: Warum besetzt man Bäche eher mit jungen als mit fangreifen Zuchtforellen?
    answer: Jungfische passen sich besser an
    distractors:
      - Jungfische haben keine Fressfeinde
      - Jungfische laichen schon im ersten Jahr
    explanation: Lange im Becken gehaltene Fische finden schlecht Naturnahrung und wandern häufig ab.
  - id: stocking-19
    text: Wonach wird die Besatzmenge bemessen?
    answer: Nach Nahrung, Lebensraum und Bestand
    distractors:
      - Nach den Fangwünschen der Mitglieder
      - Nach dem Tagespreis der Satzfische
    explanation: Ein Gewässer trägt nur eine begrenzte Fischmenge. Vor jedem Besatz steht deshalb eine Bestandsaufnahme.
  - id: stocking-20
    text: Wie kommen Satzfische schonend vom Fahrzeug ins Gewässer?
    answer: Über eine nasse Rutsche oder in Wannen
    distractors:
      - Durch Abkippen von einer hohen Brücke
      - In trockenen Körben mit der Schubkarre
    explanation: Stürze, Druck und trockene Flächen verletzen die Schleimhaut und führen später zu Verpilzungen.
  - id: stocking-21
    text: Was muss nach einem Fischsterben vor dem Neubesatz geschehen?
    answer: Ursache beheben und Nährtiere abwarten
    distractors:
      - Wasserpflanzen vollständig entfernen
      - Das Gewässer mit Phosphat düngen
    explanation: Besatz hat erst Erfolg, wenn das Wasser wieder in Ordnung ist und sich die Nahrungsgrundlage erholt hat.
  - id: stocking-22
    text: Warum ist die Regenbogenforelle in einem intakten Bachforellenbach unerwünscht?
    answer: Sie konkurriert um Nahrung und Standplätze
    distractors:
      - Sie weidet die Wasserpflanzen ab
      - Sie trübt das Wasser durch Gründeln
    explanation: Die Art stammt aus Nordamerika. Heimische Bachforellen und Äschen haben in der Hege Vorrang.
  - id: stocking-23
    text: Was ist ein Initialbesatz?
    answer: Ein zeitlich begrenzter Besatz zum Aufbau eines Bestandes
    distractors:
      - Ein jährlicher Besatz mit fangreifen Fischen
      - Der erste Besatz eines jeden Kalenderjahres
    explanation: Er dient der Erst- oder Wiederansiedlung. Danach soll sich der Bestand selbst erhalten.
  - id: stocking-24
    text: Wie gelangen Fische meist ohne menschliches Zutun in einen Baggersee der Flussaue?
    answer: Mit dem Hochwasser
    distractors:
      - Mit dem Grundwasser
      - Mit dem Regenwasser
    explanation: Bei Überflutung wandern Fische aus dem Fluss ein. Das ist bei der Planung von Besatz zu berücksichtigen.
