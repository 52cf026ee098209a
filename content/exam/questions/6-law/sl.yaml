area: 6
topic: Fischereirecht im Saarland
state: SL
questions:
  - id: sl-01
    text: Gilt das Saarländische Fischereigesetz auch für künstlich angelegte, abgesperrte Fischteiche?
    answer: Ja, auch ohne Verbindung zu natürlichen Gewässern
    distractors:
      - Nein, es gilt allein für Flüsse und Bäche
      - Ja, aber nur für Teiche, die im Eigentum des Landes stehen
    explanation: Das Gesetz regelt Fischerei und Fischhaltung auch in Teichen und Fischbehältern.
    source: § 1 Abs. 1 SFischG (undatierte Fassung)
  - id: sl-02
    text: Wie muss die Fischerei im Saarland nach dem Gesetz ausgeübt werden?
    answer: Waidgerecht und tierschutzgemäß
    distractors:
      - Möglichst ertragreich und zeitsparend
      - Gemeinschaftlich und vereinsgebunden
    explanation: Die Achtung vor dem Tier steht schon am Anfang des Gesetzes.
    source: § 1 Abs. 2 SFischG (undatierte Fassung)
  - id: sl-03
    text: Was gehört im Saarland zur guten fachlichen Praxis der Fischerei?
    answer: Uferzonen als Lebensraum zu erhalten
    distractors:
      - Ufer für Angelplätze zu befestigen
      - Wasserpflanzen vollständig zu räumen
    explanation: Nachhaltige Fischerei fördert Gewässer und Ufer als Lebensstätten heimischer Arten.
    source: § 1 Abs. 4 SFischG (undatierte Fassung)
  - id: sl-04
    text: Welche Artenverteilung strebt die Hege im Saarland an?
    answer: Eine heimische und gewässertypische
    distractors:
      - Eine von begehrten Edelfischen beherrschte
      - Eine in allen Gewässern gleiche
    explanation: Der Bestand soll dem entsprechen, was zu Größe und Beschaffenheit des Gewässers passt.
    source: § 9 Abs. 1 SFischG (undatierte Fassung)
  - id: sl-05
    text: Woher sollen Besatzfische im Saarland stammen?
    answer: Aus gesunden, dem Gewässer möglichst nahestehenden Beständen
    distractors:
      - Aus möglichst weit entfernten, fremden Flussgebieten
      - Aus besonders schnellwüchsigen Zuchtlinien der Mast
    explanation: Solche Fische sind an die örtlichen Verhältnisse am besten angepasst.
    source: § 9 Abs. 2 SFischG (undatierte Fassung)
  - id: sl-06
    text: Wann ist ein Besatz in einem saarländischen Fließgewässer der Fischereibehörde anzuzeigen?
    answer: Einen Monat vorher
    distractors:
      - Am Tag des Besatzes
      - Ein Jahr danach
    explanation: Die Behörde kann so prüfen, bevor die Fische im Wasser sind.
    source: § 9 Abs. 2 SFischG (undatierte Fassung)
  - id: sl-07
    text: Mit welchen Arten ist ein Bach im Saarland grundsätzlich zu besetzen?
    answer: Mit einheimischen Arten
    distractors:
      - Mit beliebigen Salmoniden
      - Mit pflanzenfressenden Karpfenarten
    explanation: Welche Arten als einheimisch gelten, listet die Landesfischereiordnung auf.
    source: § 9 Abs. 3 SFischG (undatierte Fassung)
  - id: sl-08
    text: In welcher Form muss ein Fischereipachtvertrag im Saarland geschlossen werden?
    answer: Schriftlich
    distractors:
      - Notariell beurkundet
      - Mündlich vor Zeugen
    explanation: Ein Vertrag ohne Schriftform ist nichtig.
    source: § 12 Abs. 1 und 4 SFischG (undatierte Fassung)
  - id: sl-09
    text: Für wie viele Jahre wird ein saarländisches Fischwasser im Regelfall mindestens verpachtet?
    answer: Für zwölf
    distractors:
      - Für sechs
      - Für neun
    explanation: Kürzere Zeiten lässt die Behörde nur in Härtefällen zu.
    source: § 12 Abs. 1 und 3 SFischG (undatierte Fassung)
  - id: sl-10
    text: Wie viele natürliche Personen dürfen im Saarland in der Regel gemeinsam Pächter sein?
    answer: Höchstens drei
    distractors:
      - Höchstens sieben
      - Höchstens zwölf
    explanation: Alternativ kann eine einzige juristische Person pachten, etwa ein eingetragener Verein.
    source: § 12 Abs. 2 SFischG (undatierte Fassung)
  - id: sl-11
    text: In welchen Gewässern ist die Fischerei im Saarland in Fischereibezirken auszuüben?
    answer: In offenen Gewässern
    distractors:
      - In Gartenteichen
      - In Hälterbecken
    explanation: Es gibt Eigenfischereibezirke und gemeinschaftliche Fischereibezirke.
    source: § 21 SFischG (undatierte Fassung)
  - id: sl-12
    text: Ist im Saarland das Senken von Köderfischen in einem Fischweg erlaubt?
    answer: Nein, jede Art des Fischfangs ist dort verboten
    distractors:
      - Ja, weil dabei kein Haken verwendet wird
      - Ja, wenn es beim Eigenbedarf bleibt
    explanation: Das Verbot gilt unabhängig vom Fanggerät.
    source: § 44 Abs. 1 SFischG (undatierte Fassung)
  - id: sl-13
    text: Wann ist im Saarland auch ober- und unterhalb eines Fischwegs der Fang verboten?
    answer: Solange der Fischweg geöffnet sein muss
    distractors:
      - Nur an Sonn- und Feiertagen
      - Nur während eines Hochwassers
    explanation: Wie weit die gesperrten Strecken reichen, bestimmt die Fischereibehörde.
    source: § 44 Abs. 2 und 3 SFischG (undatierte Fassung)
