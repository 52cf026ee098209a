area: 6
topic: Fischereirecht in Rheinland-Pfalz
state: RP
questions:
  - id: rp-01
    text: Als was gelten Talsperren im Fischereirecht von Rheinland-Pfalz?
    answer: Als stehende Gewässer
    distractors:
      - Als fließende Gewässer
      - Als Fischzuchtanlagen
    explanation: Das Gesetz stellt sie trotz ihres Abflusses den stehenden Gewässern gleich.
    source: § 1 Abs. 2 LFischG RP (Stand 14.07.2015)
  - id: rp-02
    text: Wann gilt das rheinland-pfälzische Fischereigesetz auch für eine Fischzuchtanlage?
    answer: Wenn sie angelfischereilich genutzt wird
    distractors:
      - Wenn sie mehr als drei Becken umfasst
      - Wenn sie überwiegend Forellen statt Karpfen erzeugt
    explanation: Reine Zuchtanlagen sind ausgenommen, Angelteiche dagegen nicht.
    source: § 1 Abs. 3 LFischG RP (Stand 14.07.2015)
  - id: rp-03
    text: Welches Gewässer kann in Rheinland-Pfalz ein geschlossenes Gewässer sein?
    answer: Ein gegen Fischwechsel abgesperrter künstlicher Teich
    distractors:
      - Ein dauernd mit dem Rhein verbundener Altarm
      - Ein frei in die Mosel mündender Bach
    explanation: Geschlossen ist ein Gewässer nur, wenn ein Fischwechsel fehlt und das Fischereirecht in einer Hand liegt.
    source: § 2 Abs. 1 LFischG RP (Stand 14.07.2015)
  - id: rp-04
    text: Welches Tier unterliegt in Rheinland-Pfalz dem Fischereirecht?
    answer: Der Signalkrebs
    distractors:
      - Der Teichfrosch
      - Der Fischotter
    explanation: Erfasst sind neben Fischen auch Neunaugen, zehnfüßige Krebse und Muscheln.
    source: § 4 Abs. 1 LFischG RP (undatierte Fassung)
  - id: rp-05
    text: Welchen Fischbestand muss der Berechtigte in Rheinland-Pfalz hegen und erhalten?
    answer: Einen artenreichen, heimischen Bestand
    distractors:
      - Einen möglichst raubfischfreien Bestand
      - Einen Bestand aus wenigen Speisefischarten
    explanation: Der Bestand muss zu Größe und Beschaffenheit des Gewässers passen.
    source: § 4 Abs. 1 LFischG RP (undatierte Fassung)
  - id: rp-06
    text: Wonach hat sich ein Fischbesatz in Rheinland-Pfalz zu richten?
    answer: Nach Ertragsfähigkeit und Artengefüge des Gewässers
    distractors:
      - Nach den Fangwünschen der Vereinsmitglieder
      - Nach dem günstigsten Angebot der Fischzüchter
    explanation: Besatz soll den natürlichen Bestand stützen und das Gewässer nicht überfordern.
    source: § 4 Abs. 1 LFischG RP (undatierte Fassung)
  - id: rp-07
    text: Was versteht das Gesetz in Rheinland-Pfalz unter Koppelfischern?
    answer: Mehrere im selben Gewässer zur Fischerei Berechtigte
    distractors:
      - Angler, die zwei Köder an einer Schnur führen
      - Fischer, die von Viehweiden aus fischen dürfen
    explanation: Ihre Rechte bestehen nebeneinander an derselben Strecke.
    source: § 19 Abs. 3 LFischG RP (undatierte Fassung)
  - id: rp-08
    text: Wer trägt in Rheinland-Pfalz das Risiko, wenn ein Berechtigter zum Fischen eine Uferböschung betritt?
    answer: Er selbst
    distractors:
      - Der Anlieger
      - Die Gemeinde
    explanation: Das Betretungsrecht wird auf eigene Gefahr ausgeübt.
    source: § 23 Abs. 1 LFischG RP (undatierte Fassung)
  - id: rp-09
    text: Welchen Bereich am Wasser schließt das Betretungsrecht in Rheinland-Pfalz aus?
    answer: Das Gelände eines Sägewerks
    distractors:
      - Die Wiese eines Campingplatzes
      - Das Ufer einer unbebauten Insel
    explanation: Gewerbliche Anlagen sind mit Ausnahme von Campingplätzen tabu, ebenso Gebäude und Hofbereiche.
    source: § 23 Abs. 3 LFischG RP (undatierte Fassung)
  - id: rp-10
    text: Wann kann die Fischereibehörde in Rheinland-Pfalz das Betreten eines Wehres verbieten?
    answer: Zum Schutz der Anlage oder zur Gefahrenabwehr
    distractors:
      - Auf bloßen Wunsch eines dort ansässigen Anglers
      - Zur Erhöhung der Einnahmen aus Tageskarten
    explanation: Das Betretungsrecht tritt hinter die öffentliche Sicherheit zurück.
    source: § 23 Abs. 2 LFischG RP (undatierte Fassung)
  - id: rp-11
    text: Ein Gewässer in Rheinland-Pfalz ist nur über fremdes Land erreichbar. Was muss der Pächter zuerst tun?
    answer: Eine Vereinbarung mit dem Eigentümer anstreben
    distractors:
      - Selbst den kürzesten Weg freischneiden
      - Beim Amtsgericht die Enteignung des Weges beantragen
    explanation: Erst wenn das scheitert, setzt die Fischereibehörde auf Antrag Zugang und Entschädigung fest.
    source: § 23 Abs. 4 LFischG RP (undatierte Fassung)
  - id: rp-12
    text: Ab welcher Fläche bildet ein Fischereirecht an einem ganzen See in Rheinland-Pfalz einen Eigenfischereibezirk?
    answer: Ab 5 Hektar
    distractors:
      - Ab 1 Hektar
      - Ab 75 Hektar
    explanation: Das Recht muss sich dazu auf das gesamte stehende Gewässer erstrecken.
    source: § 26 Abs. 1 LFischG RP (undatierte Fassung)
  - id: rp-13
    text: Was bilden in Rheinland-Pfalz mehrere kleine Fischereirechte am selben offenen Gewässer einer Verbandsgemeinde?
    answer: Einen gemeinschaftlichen Fischereibezirk
    distractors:
      - Einen ganzjährigen Fischschonbezirk
      - Ein geschlossenes Privatgewässer
    explanation: Rechte, die zu keinem Eigenfischereibezirk gehören, werden so zusammengefasst.
    source: § 27 Abs. 1 LFischG RP (undatierte Fassung)
  - id: rp-14
    text: Welcher Teil der Breite eines offenen Gewässers muss in Rheinland-Pfalz neben einem festen Fischwehr frei bleiben?
    answer: Mindestens die Hälfte
    distractors:
      - Mindestens ein Zehntel
      - Mindestens ein Viertel
    explanation: Gemessen wird bei Mittelwasser. So bleibt der Fischwechsel möglich.
    source: § 47 Abs. 2 LFischG RP (undatierte Fassung)
  - id: rp-15
    text: Was ist nach rheinland-pfälzischem Recht eine ständige Fischereivorrichtung?
    answer: Ein feststehender Fischzaun
    distractors:
      - Eine ausgelegte Grundangel
      - Ein verankertes Angelboot
    explanation: Dazu zählen feststehende Fischwehre, Fischzäune und Selbstfänge.
    source: § 47 Abs. 3 LFischG RP (undatierte Fassung)
  - id: rp-16
    text: Was geschieht in Rheinland-Pfalz während der Schonzeiten mit ständigen Fischereivorrichtungen in offenen Gewässern?
    answer: Sie werden beseitigt oder abgestellt
    distractors:
      - Sie werden nur noch nachts betrieben
      - Sie werden mit engeren Gittern versehen
    explanation: Sonst würden sie gerade die zum Laichen ziehenden Fische abfangen.
    source: § 47 Abs. 6 LFischG RP (undatierte Fassung)
  - id: rp-17
    text: Wer muss in Rheinland-Pfalz für genug Restwasser für den Fischwechsel sorgen, wenn ein Bach genutzt wird?
    answer: Der Wassernutzer
    distractors:
      - Der Fischereipächter
      - Der Fischereiaufseher
    explanation: Wer Wasser nutzt, hat eine ausreichende Mindestwasserführung sicherzustellen.
    source: § 47 Abs. 7 LFischG RP (undatierte Fassung)
  - id: rp-18
    text: Welche Verwaltung ist in einem rheinland-pfälzischen Landkreis untere Fischereibehörde?
    answer: Die Kreisverwaltung
    distractors:
      - Die Ortsgemeindeverwaltung
      - Die Forstverwaltung
    explanation: In kreisfreien Städten übernimmt die Stadtverwaltung diese Aufgabe.
    source: § 58 Abs. 3 LFischG RP (undatierte Fassung)
  - id: rp-19
    text: Welche Rolle hat die Struktur- und Genehmigungsdirektion in der Fischereiverwaltung von Rheinland-Pfalz?
    answer: Obere Fischereibehörde
    distractors:
      - Oberste Fischereibehörde
      - Untere Fischereibehörde
    explanation: Über ihr steht das Ministerium, unter ihr stehen Kreis- und Stadtverwaltungen.
    source: § 58 Abs. 2 LFischG RP (undatierte Fassung)
  - id: rp-20
    text: Wer darf in Rheinland-Pfalz das Fischereibuch einsehen?
    answer: Jeder, der ein berechtigtes Interesse darlegt
    distractors:
      - Ausschließlich Bedienstete der Behörde
      - Ausschließlich amtliche Fischereiaufseher
    explanation: Das Buch wird bei der oberen Fischereibehörde geführt und ist kein rein internes Register.
    source: § 1 Landesfischereiordnung RP (Stand 23.07.2024)
  - id: rp-21
    text: Welche Art darf in Rheinland-Pfalz nicht in einen Teich ohne Verbindung zu natürlichen Gewässern gesetzt werden?
    answer: Der Lachs
    distractors:
      - Die Schleie
      - Der Karpfen
    explanation: Wanderfische könnten von dort ihre Laich- und Aufwuchsgebiete nie erreichen.
    source: § 33 Abs. 1 Landesfischereiordnung RP (Stand 03.05.2021)
  - id: rp-22
    text: Wo dürfen gesunde Regenbogenforellen in Rheinland-Pfalz ohne fischereiliche Zustimmung eingesetzt werden?
    answer: In dauernd abgeschlossenen Gewässern
    distractors:
      - In allen Bächen der Forellenregion
      - In den Bundeswasserstraßen
    explanation: Die Art ist nicht heimisch und soll nicht in natürliche Gewässer abwandern können.
    source: § 33 Abs. 1 Landesfischereiordnung RP (Stand 03.05.2021)
