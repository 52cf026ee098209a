area: 6
topic: Fischereirecht in Mecklenburg-Vorpommern
state: MV
questions:
  - id: mv-01
    text: Mit welchen Geräten dürfen Freizeitfischer in Mecklenburg-Vorpommern fischen?
    answer: Mit Handangel und Köderfischsenke
    distractors:
      - Mit Handangel und Aalreuse
      - Mit Handangel und kurzem Stellnetz
    explanation: Alle anderen Fanggeräte setzen eine fischereiliche Berufsausbildung voraus.
    source: § 11 Abs. 1 und 2 LFischG M-V (undatierte Fassung)
  - id: mv-02
    text: Welches Netzmaß darf ein Hebenetz für Köderfische in Mecklenburg-Vorpommern nicht überschreiten?
    answer: 1,20 m × 1,20 m
    distractors:
      - 0,80 m × 0,80 m
      - 2,00 m × 2,00 m
    explanation: Ein größeres Netz gilt nicht mehr als Köderfischsenke und ist Anglern nicht erlaubt.
    source: § 11 Abs. 1 LFischG M-V (undatierte Fassung)
  - id: mv-03
    text: Als was gilt in Mecklenburg-Vorpommern das Mitführen einer fangbereiten Angel am Gewässer?
    answer: Als Ausübung der Fischerei
    distractors:
      - Als erlaubter Gemeingebrauch
      - Als bloße Vorbereitung
    explanation: Wer fangbereites Gerät am Wasser dabeihat, braucht deshalb bereits alle Angelpapiere.
    source: § 11 Abs. 4 LFischG M-V (undatierte Fassung)
  - id: mv-04
    text: Welche Gewässer zählen in Mecklenburg-Vorpommern fischereirechtlich zu den Küstengewässern?
    answer: Bodden und Haffe
    distractors:
      - Müritz und Plauer See
      - Elde und Müritz-Havel-Kanal
    explanation: Zur Küste gehören neben der Ostsee auch Sunde, Bodden, Wieke, Haffe, Achterwasser und Peenestrom.
    source: § 1 Abs. 2 LFischG M-V (Stand 24.06.2013)
  - id: mv-05
    text: Gelten in Mecklenburg-Vorpommern die Verbote des Fischereigesetzes auch an Zuchtteichen?
    answer: Ja, sofern dort geangelt wird
    distractors:
      - Nein, Teiche sind stets ausgenommen
      - Ja, aber erst ab fünf Hektar Fläche
    explanation: Werden Teichanlagen anglerisch genutzt, gelten dort unter anderem die Regeln zu Fanggeräten und Verboten.
    source: § 1 Abs. 1 LFischG M-V (Stand 24.06.2013)
  - id: mv-06
    text: Welcher Köder darf in Mecklenburg-Vorpommern nicht verwendet werden?
    answer: Ein Pilker mit feststehendem Drilling
    distractors:
      - Ein Blinker mit beweglichem Drilling
      - Ein Gummifisch mit Einzelhaken
    explanation: Kunstköder mit feststehendem Mehrfachhaken zählen zu den verletzenden Geräten.
    source: § 12 Abs. 1 LFischG M-V (undatierte Fassung)
  - id: mv-07
    text: Darf man in Mecklenburg-Vorpommern eine fangbereite Harpune im Angelboot dabeihaben?
    answer: Nein, schon das Mitführen ist verboten
    distractors:
      - Ja, solange sie nicht benutzt wird
      - Ja, aber nur auf den offenen Küstengewässern
    explanation: Verbotene Geräte dürfen weder angewendet noch am Gewässer fangbereit mitgeführt werden.
    source: § 12 Abs. 1 LFischG M-V (undatierte Fassung)
  - id: mv-08
    text: Für wen kann Mecklenburg-Vorpommern eine Ausnahme vom Verbot lebender Köderfische zulassen?
    answer: Für die Berufsfischerei
    distractors:
      - Für Teilnehmer geführter Touren
      - Für Jugendgruppen der Vereine
    explanation: Die Ausnahme muss für den Beruf zwingend erforderlich sein. Für Angler ist sie nicht vorgesehen.
    source: § 12 Abs. 2 LFischG M-V (undatierte Fassung)
  - id: mv-09
    text: Wer verstößt in Mecklenburg-Vorpommern gegen das Verbot von Wettfischveranstaltungen?
    answer: Veranstalter und Teilnehmer
    distractors:
      - Allein der Veranstalter
      - Allein die Preisträger
    explanation: Das Gesetz untersagt sowohl die Durchführung als auch die Teilnahme.
    source: § 12 Abs. 2 LFischG M-V (undatierte Fassung)
  - id: mv-10
    text: Was gilt in Mecklenburg-Vorpommern als sinnvolle Verwertung gefangener Fische?
    answer: Die Verwendung als Nahrung oder Tierfutter
    distractors:
      - Das Fotografieren für eine Rekordliste
      - Das Wiegen für die Vergabe eines Pokals
    explanation: Als sinnvoll nennt das Gesetz die Nutzung als Lebensmittel, Tierfutter oder Köderfisch.
    source: § 12 Abs. 2 LFischG M-V (undatierte Fassung)
  - id: mv-11
    text: Mit wie vielen Handangeln darf man in den Küstengewässern Mecklenburg-Vorpommerns höchstens fischen?
    answer: Mit drei
    distractors:
      - Mit zwei
      - Mit fünf
    explanation: Neben drei Handangeln ist eine Köderfischsenke erlaubt.
    source: § 9 Nr. 2 KüFVO M-V (Stand 06.01.2020)
  - id: mv-12
    text: Wie viele Anbissstellen darf ein Heringspaternoster an der Küste Mecklenburg-Vorpommerns haben?
    answer: Höchstens sechs
    distractors:
      - Höchstens drei
      - Höchstens zehn
    explanation: Auch ein dichter Schwarm rechtfertigt nicht mehr als sechs Haken am Paternoster einer Handangel.
    source: § 9 Nr. 4 KüFVO M-V (Stand 06.01.2020)
  - id: mv-13
    text: Welche Entfernung zu Stellnetzen müssen Küstenangler in Mecklenburg-Vorpommern mindestens wahren?
    answer: 100 Meter
    distractors:
      - 25 Meter
      - 500 Meter
    explanation: Der Abstand gilt zu allen Fanggeräten außer Handangeln und Köderfischsenken.
    source: § 9 Nr. 5 KüFVO M-V (Stand 06.01.2020)
  - id: mv-14
    text: Zu welchem Zweck darf mit der Küsten-Angelerlaubnis Mecklenburg-Vorpommerns gefischt werden?
    answer: Nur für den Eigenbedarf
    distractors:
      - Auch zum Verkauf an Gaststätten
      - Auch zum Verkauf auf Märkten
    explanation: Die Vermarktung von Fängen ist Sache der Berufsfischerei.
    source: § 9 Nr. 1 KüFVO M-V (Stand 06.01.2020)
  - id: mv-15
    text: Was gilt in Mecklenburg-Vorpommern für die Fischerei in Nationalparken und Naturschutzgebieten?
    answer: Sie ist nur im Rahmen des Schutzzwecks zulässig
    distractors:
      - Sie ist dort in jedem Gebiet ausnahmslos verboten
      - Sie ist mit Fischereischein unbeschränkt zulässig
    explanation: Was im einzelnen Gebiet erlaubt ist, ergibt sich aus dessen Schutzvorschriften.
    source: § 13 Abs. 1 LFischG M-V (undatierte Fassung)
  - id: mv-16
    text: Darf ein Brandungsangler in Mecklenburg-Vorpommern seine ausgelegten Ruten allein lassen?
    answer: Nein, er muss sie ständig beaufsichtigen
    distractors:
      - Ja, für höchstens eine halbe Stunde
      - Ja, wenn sie mit Namen gekennzeichnet sind
    explanation: Nur wer bei den Ruten bleibt, kann einen gehakten Fisch ohne Verzögerung versorgen.
    source: § 9 Nr. 2 KüFVO M-V (Stand 06.01.2020)
  - id: mv-17
    text: Was gilt in Mecklenburg-Vorpommern für Boote, von denen im Strelasund geangelt wird?
    answer: Sie müssen ankern oder mit Treibanker driften
    distractors:
      - Sie müssen ständig unter Motor in Fahrt bleiben
      - Sie dürfen Köder unter Segel schleppen
    explanation: Im Strelasund und einigen Boddenteilen gilt ein Ankergebot, das Schleppangeln ausschließt.
    source: § 9 Nr. 6 KüFVO M-V (undatierte Fassung)
  - id: mv-18
    text: Welche Grundstücke dürfen Fischereiaufseher in Mecklenburg-Vorpommern im Dienst betreten?
    answer: Auch eingefriedete Grundstücke
    distractors:
      - Nur landeseigene Grundstücke
      - Nur uneingezäunte Grundstücke
    explanation: Soweit es ihre Aufgabe erfordert, hält ein Zaun die Aufsicht nicht auf.
    source: § 25 Abs. 2 LFischG M-V (undatierte Fassung)
  - id: mv-19
    text: Darf die Fischereiaufsicht in Mecklenburg-Vorpommern ein am Gewässer stehendes Fahrzeug kontrollieren?
    answer: Ja, soweit es ihre Aufgabe erfordert
    distractors:
      - Nein, das darf allein die Polizei
      - Ja, aber nur mit richterlichem Beschluss
    explanation: Fahrzeuge auf oder an einem Gewässer darf sie kontrollieren und dazu betreten.
    source: § 25 Abs. 2 LFischG M-V (undatierte Fassung)
  - id: mv-20
    text: Welche Angelpapiere sind der Aufsicht in Mecklenburg-Vorpommern auf Verlangen auszuhändigen?
    answer: Fischereischein und Fischereierlaubnis
    distractors:
      - Prüfungszeugnis und Lehrgangsbescheinigung
      - Vereinssatzung und Beitragsquittung
    explanation: Die Pflicht trifft jeden, der auf dem Wasser oder an Land mit Fanggeräten angetroffen wird.
    source: § 25 Abs. 3 LFischG M-V (undatierte Fassung)
  - id: mv-22
    text: Wann muss ein Fischweg in Mecklenburg-Vorpommern grundsätzlich offen und betriebsfähig sein?
    answer: Das ganze Jahr über
    distractors:
      - Nur zur Laichzeit der Lachse
      - Nur bei Hochwasser
    explanation: Verschiedene Arten wandern zu verschiedenen Zeiten flussauf und flussab.
    source: § 20 Abs. 2 LFischG M-V (undatierte Fassung)
