area: 6
topic: Fischereirecht in Bremen
state: HB
questions:
  - id: hb-01
    text: Welche Pflicht gehört in Bremen zum Fischereirecht an einem Binnengewässer?
    answer: Den Fischbestand zu hegen
    distractors:
      - Das Fahrwasser auszubaggern
      - Jährlich Tageskarten auszugeben
    explanation: Das Recht zu fangen und die Pflicht zu hegen gehören zusammen.
    source: § 1 Abs. 1 BremFiG (Stand 13.12.2022)
  - id: hb-02
    text: Worauf erstreckt sich das bremische Fischereirecht außer auf ausgewachsene Fische?
    answer: Auf Fischlaich und Fischnährtiere
    distractors:
      - Auf Wasservögel und deren Gelege
      - Auf Kies und Sand im Gewässerbett
    explanation: Geschützt sind damit auch der Nachwuchs und die Nahrungsgrundlage der Fische.
    source: § 1 Abs. 1 BremFiG (Stand 13.12.2022)
  - id: hb-03
    text: Zählen Krebse und Muscheln in Bremen rechtlich zu den Fischen?
    answer: Ja, das Gesetz bezieht Krebs- und Weichtiere ein
    distractors:
      - Nein, sie unterliegen dem Jagdrecht
      - Nein, sie sind herrenlos und für jedermann frei zu fangen
    explanation: Wer sie entnimmt, übt deshalb ebenfalls die Fischerei aus.
    source: § 1 Abs. 1 BremFiG (Stand 13.12.2022)
  - id: hb-04
    text: Welchen Bestand soll die Hege in Bremen aufbauen?
    answer: Einen heimischen, artenreichen und ausgeglichenen
    distractors:
      - Einen möglichst dichten aus schnellwüchsigen Arten
      - Einen aus wenigen, besonders großen Raubfischen
    explanation: Maßstab sind Größe und Art des Gewässers, nicht die Wünsche der Angler.
    source: § 1 Abs. 2 BremFiG (Stand 13.12.2022)
  - id: hb-05
    text: Womit ist das Fischereirecht in Bremen grundsätzlich untrennbar verbunden?
    answer: Mit dem Eigentum am Gewässer
    distractors:
      - Mit dem Besitz des Fischereischeins
      - Mit dem Wohnsitz am Ufer
    explanation: Es steht dem jeweiligen Gewässereigentümer zu.
    source: § 2 Abs. 1 BremFiG (Stand 13.12.2022)
  - id: hb-06
    text: Wie lange erstreckt sich das Fangrecht in Bremen auf überflutete Grundstücke?
    answer: Für die Dauer der Ausuferung
    distractors:
      - Bis zum Ende des Kalenderjahres
      - Bis zur nächsten Heuernte
    explanation: Das Recht folgt dem Wasser nur, solange das Gewässer über seine Ufer getreten ist.
    source: § 2 Abs. 2 BremFiG (Stand 13.12.2022)
  - id: hb-07
    text: Welches besondere Recht bremischer Bürger regelt das Fischereigesetz des Landes Bremen?
    answer: Das Stockangelrecht
    distractors:
      - Das Reusenrecht
      - Das Treibnetzrecht
    explanation: Dem Stockangelrecht widmet das Gesetz eine eigene Vorschrift. Wer deren Grenzen missachtet, handelt ordnungswidrig.
    source: § 41 Abs. 1 Nr. 3 und Überschrift zu § 9 BremFiG (undatierte Fassung)
  - id: hb-08
    text: In welchen Gewässern des Landes Bremen ist die Fischerei frei?
    answer: In den Küstengewässern
    distractors:
      - In den städtischen Parkgewässern
      - In den Baggerseen
    explanation: An der Küste besteht auch keine Hegepflicht. Rücksicht auf Tiere und Pflanzen bleibt geboten.
    source: § 10 BremFiG (undatierte Fassung)
  - id: hb-09
    text: Gelten Betretungsverbote in Schutzgebieten auch für Angler an Bremens Küstengewässern?
    answer: Ja, sie sind zu beachten
    distractors:
      - Nein, der freie Fischfang geht vor
      - Ja, aber nur an Wochenenden
    explanation: Freie Fischerei bedeutet nicht freien Zutritt zu Natur- und Landschaftsschutzgebieten.
    source: § 10 BremFiG (undatierte Fassung)
  - id: hb-10
    text: Wofür dürfen Leuchten und Fackeln beim Fischfang in Bremen nicht eingesetzt werden?
    answer: Um Tiere anzulocken oder zusammenzutreiben
    distractors:
      - Um im Dunkeln einen Haken zu lösen
      - Um den Weg zur Angelstelle am Ufer auszuleuchten
    explanation: Verboten ist Licht als Fangmittel, nicht als Arbeitsbeleuchtung.
    source: § 21 Abs. 1 Nr. 3 BremFiG (undatierte Fassung)
  - id: hb-11
    text: Welches Fanggerät verbietet das Bremische Fischereigesetz ausdrücklich?
    answer: Die Schlinge
    distractors:
      - Die Spinnrute
      - Die Grundangel
    explanation: Schlingen stehen mit Speeren, Harpunen und Schusswaffen auf der Verbotsliste.
    source: § 21 Abs. 1 BremFiG (undatierte Fassung)
  - id: hb-12
    text: Darf ein Angler in Bremen Zander mit lebendem Köderfisch beangeln?
    answer: Nein, diese Methode ist verboten
    distractors:
      - Ja, im tideabhängigen Teil der Weser
      - Ja, bei Anköderung an der Lippe
    explanation: Ausnahmen kann nur die Behörde für die Wissenschaft oder eine unvermeidbare Bestandsregulierung zulassen.
    source: § 21 Abs. 1 Nr. 6 und Abs. 2 BremFiG (undatierte Fassung)
  - id: hb-13
    text: Wann ist Elektrofischerei in Bremen überhaupt zulässig?
    answer: Wenn Bewirtschaftung oder Forschung sie erfordern
    distractors:
      - Wenn mit der Handangel über Wochen nichts gefangen wird
      - Wenn der Fang dem Eigenbedarf dient
    explanation: Auch dann dürfen nur zugelassene Geräte verwendet werden.
    source: § 21 Abs. 3 BremFiG (undatierte Fassung)
  - id: hb-14
    text: Welche Strecke ist in Bremen an einer Fischaufstiegsanlage für den Fang gesperrt?
    answer: Der Fischweg samt den unmittelbar angrenzenden Strecken
    distractors:
      - Allein das oberste Becken des Fischwegs
      - Der gesamte Fluss bis zur nächsten Landesgrenze
    explanation: Die genauen Grenzen der Verbotszone legt die Fischereibehörde nach den örtlichen Verhältnissen fest.
    source: § 25 BremFiG (undatierte Fassung)
  - id: hb-15
    text: Ein Angler mit Erlaubnisschein entdeckt in Bremen ein Fischsterben. Wozu ist er verpflichtet?
    answer: Es unverzüglich der Fischereibehörde anzuzeigen
    distractors:
      - Es am Jahresende in seiner Fangliste zu vermerken
      - Die toten Fische ohne Meldung zu vergraben
    explanation: Die Anzeigepflicht trifft nicht nur Pächter und Aufseher, sondern auch Inhaber von Erlaubnisscheinen.
    source: § 27 Abs. 3 BremFiG (undatierte Fassung)
  - id: hb-16
    text: Was muss tun, wer in Bremen ein Gewässer planmäßig ablassen will?
    answer: Dem Fischereiberechtigten Beginn und Dauer anzeigen
    distractors:
      - Den gesamten Fischbestand zuvor selbst verwerten
      - Nachträglich einen Aushang am Ufer anbringen
    explanation: Nur in Notfällen darf die rechtzeitige Anzeige unterbleiben.
    source: § 27 Abs. 1 BremFiG (undatierte Fassung)
  - id: hb-17
    text: Wer beaufsichtigt die Fischerei in den Binnengewässern des Landes Bremen?
    answer: Die Fischereibehörden
    distractors:
      - Die Deichverbände
      - Die Zollverwaltung
    explanation: Die Aufsicht ist Landesaufgabe. An der Küste führt sie das Staatliche Fischereiamt Bremerhaven.
    source: § 31 BremFiG (undatierte Fassung)
  - id: hb-18
    text: Wie muss in Bremen Angelgerät an Gewässern transportiert werden, in denen man nicht fischen darf?
    answer: In nicht fangfertigem Zustand
    distractors:
      - Fangfertig, aber mit Namensschild
      - Fangfertig, aber in Begleitung
    explanation: Wer es dort fangfertig mitführt, handelt ordnungswidrig.
    source: § 41 Abs. 1 Nr. 1 BremFiG (undatierte Fassung)
  - id: hb-19
    text: Ein Angler nennt der Fischereiaufsicht in Bremen einen falschen Namen. Wie wertet das Fischereigesetz dies?
    answer: Als Ordnungswidrigkeit
    distractors:
      - Als zulässigen Selbstschutz
      - Als Fischwilderei
    explanation: Die Personalien sind bei einer Kontrolle richtig anzugeben.
    source: § 41 Abs. 1 Nr. 14 BremFiG (undatierte Fassung)
  - id: hb-20
    text: Was ist in Bremen nach Abschluss eines Fischereipachtvertrags erforderlich?
    answer: Ihn fristgemäß anzuzeigen
    distractors:
      - Ihn öffentlich auszuhängen
      - Ihn ins Handelsregister einzutragen
    explanation: Wer Abschluss oder Änderung nicht rechtzeitig anzeigt, handelt ordnungswidrig.
    source: § 41 Abs. 1 Nr. 4 BremFiG (undatierte Fassung)
  - id: hb-21
    text: Wer legt in Bremen die landesweiten Schonzeiten und Mindestmaße fest?
    answer: Die Oberste Fischereibehörde durch Verordnung
    distractors:
      - Der Landesfischereiverband durch Beschluss
      - Der Bundestag durch ein Bundesgesetz
    explanation: Das Fischereigesetz ermächtigt die Behörde, diese Einzelheiten zu regeln.
    source: § 28 Abs. 1 BremFiG (undatierte Fassung)
  - id: hb-22
    text: Wie weit wird ein Fisch nach der Bremischen Binnenfischereiverordnung von der Kopfspitze aus gemessen?
    answer: Bis zum Ende des längsten Teils der Schwanzflosse
    distractors:
      - Bis zur tiefsten Einbuchtung der Schwanzflosse
      - Bis zur letzten Schuppe auf der Schwanzwurzel
    explanation: Maßgeblich ist die Gesamtlänge des Fisches.
    source: § 3 Abs. 1 Bremische Binnenfischereiverordnung (Stand 30.09.2011)
