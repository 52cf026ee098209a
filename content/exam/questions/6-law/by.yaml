area: 6
topic: Fischereirecht in Bayern
state: BY
questions:
  - id: by-01
    text: Welchen Nachweis muss ein erwachsener Angler in Bayern neben Fischereischein und Erlaubnisschein mitführen?
    answer: Den Nachweis über die Fischereiabgabe
    distractors:
      - Den Nachweis einer Haftpflichtversicherung
      - Das Zeugnis der Fischerprüfung
    explanation: Der Beleg über die gezahlte Fischereiabgabe gehört zum Fischereischein und ist bei Kontrollen mit auszuhändigen.
    source: Art. 46 Abs. 1 BayFiG
  - id: by-02
    text: Ab welchem Alter dürfen Kinder in Bayern in Begleitung eines volljährigen Fischereischeininhabers selbst fischen?
    answer: Ab 7 Jahren
    distractors:
      - Ab 10 Jahren
      - Ab 12 Jahren
    explanation: Von 7 bis 17 Jahren ist das Fischen in verantwortlicher Begleitung erlaubt.
    source: Art. 47 Abs. 2 BayFiG
  - id: by-03
    text: Wie alt muss man in Bayern mindestens sein, um den Fischereischein auf Lebenszeit zu erhalten?
    answer: 14 Jahre
    distractors:
      - 12 Jahre
      - 18 Jahre
    explanation: Die Prüfung darf man schon mit 12 ablegen, den Schein gibt es aber erst mit 14 Jahren.
    source: Art. 47 Abs. 3, Art. 48 BayFiG
  - id: by-04
    text: Für welchen Zeitraum darf ein Erlaubnisschein für Angler in Bayern höchstens ausgestellt werden?
    answer: Für drei Jahre
    distractors:
      - Für ein Jahr
      - Für zehn Jahre
    explanation: Erlaubnisscheine sind immer befristet. Längere Laufzeiten gibt es nur für Berufsfischer am Bodensee.
    source: Art. 26 Abs. 2 BayFiG
  - id: by-05
    text: Wer genehmigt in Bayern die Ausgabe von Erlaubnisscheinen?
    answer: Die Kreisverwaltungsbehörde
    distractors:
      - Der Landesfischereiverband
      - Das Wasserwirtschaftsamt
    explanation: Die Genehmigung soll verhindern, dass ein Fischwasser durch zu viele Angler Schaden nimmt.
    source: Art. 26 Abs. 1 BayFiG
  - id: by-06
    text: Wie viele Personen dürfen in Bayern in Begleitung des Fischereipächters ohne Erlaubnisschein fischen?
    answer: Höchstens drei
    distractors:
      - Höchstens fünf
      - Höchstens zehn
    explanation: Bis zu drei Begleiter brauchen keinen Erlaubnisschein. Die Fischereischeinpflicht bleibt davon unberührt.
    source: Art. 26 Abs. 4 BayFiG
  - id: by-07
    text: Auf welche Mindestdauer ist ein Fischereipachtvertrag in Bayern in der Regel abzuschließen?
    answer: Zehn Jahre
    distractors:
      - Sechs Jahre
      - Zwölf Jahre
    explanation: Die lange Laufzeit gibt dem Pächter Anlass, den Bestand nachhaltig zu hegen.
    source: Art. 22 Abs. 1 BayFiG
  - id: by-08
    text: Welche Tiere fallen in Bayern neben Fischen unter das Fischereirecht?
    answer: Neunaugen, Krebse und Teichmuscheln
    distractors:
      - Frösche, Molche und Ringelnattern
      - Bisame, Biber und Wasserspitzmäuse
    explanation: Das Gesetz zählt Neunaugen, Krebse sowie Fluss-, Teich- und Perlmuscheln rechtlich zu den Fischen.
    source: Art. 1 Abs. 1 BayFiG
  - id: by-09
    text: Was ist nach bayerischem Recht das Ziel der Hege?
    answer: Ein angepasster, artenreicher und gesunder Fischbestand
    distractors:
      - Ein möglichst dichter Bestand fangreifer Speisefische
      - Ein Bestand ohne Raubfische und ohne Kleinfischarten
    explanation: Der Bestand soll zu Größe, Beschaffenheit und Ertragsfähigkeit des Gewässers passen.
    source: Art. 1 Abs. 2 BayFiG
  - id: by-10
    text: Wie viele Handangeln sind in Bayern gleichzeitig höchstens zulässig?
    answer: Zwei
    distractors:
      - Eine
      - Drei
    explanation: Mehr als zwei Handangeln sind verboten, und jede muss ständig beaufsichtigt werden.
    source: § 15 Abs. 1 Nr. 6, § 16 Abs. 2 AVBayFiG
  - id: by-11
    text: Wie viele Anbissstellen darf eine einzelne Handangel in Bayern höchstens haben?
    answer: Fünf
    distractors:
      - Drei
      - Acht
    explanation: Erlaubt sind bis zu fünf beköderte Haken. Ein Drilling zählt dabei als eine Anbissstelle.
    source: § 16 Abs. 1 AVBayFiG
  - id: by-12
    text: Ein Angler fischt in Bayern mit zwei Ruten. Wie viele Anbissstellen dürfen es zusammen sein?
    answer: Höchstens sechs
    distractors:
      - Höchstens vier
      - Höchstens zehn
    explanation: Bei zwei Handangeln gilt eine gemeinsame Obergrenze von sechs Anbissstellen.
    source: § 15 Abs. 1 Nr. 6 AVBayFiG
  - id: by-13
    text: Welches Hilfsmittel verbietet die bayerische Ausführungsverordnung beim Fischen?
    answer: Drohnen
    distractors:
      - Rutenhalter
      - Futterkörbe
    explanation: Drohnen stehen wie Harpunen, Reißangeln und elektrische Köder auf der Verbotsliste.
    source: § 15 Abs. 1 Nr. 1 AVBayFiG
  - id: by-14
    text: Welcher Köder ist in Bayern verboten?
    answer: Der lebende Köderfisch
    distractors:
      - Der lebende Tauwurm
      - Der Wobbler mit Drillingen
    explanation: Das Verbot erspart dem Köderfisch als Wirbeltier das Leiden am Haken.
    source: § 15 Abs. 1 Nr. 3 AVBayFiG
  - id: by-15
    text: Wie muss ein Setzkescher in Bayern beschaffen sein?
    answer: Geräumig und aus knotenfreiem Textil
    distractors:
      - Eng und aus verzinktem Drahtgeflecht
      - Geräumig und aus geknotetem Nylongarn
    explanation: Genug Platz und glattes Gewebe schonen Schleimhaut und Flossen.
    source: § 20 Abs. 1 AVBayFiG
  - id: by-16
    text: Was gilt in Bayern für Fische, die im Setzkescher gehältert wurden?
    answer: Sie dürfen nicht ins Fanggewässer zurück
    distractors:
      - Sie dürfen gegen größere ausgetauscht werden
      - Sie müssen abends freigelassen werden
    explanation: Wer hältert, hat sich für die Entnahme entschieden. Ein späteres Zurücksetzen ist verboten.
    source: § 20 Abs. 1 AVBayFiG
  - id: by-17
    text: Wie lange ist in einem bayerischen Fluss nach Besatz mit maßigen Fischen das Fischen auf diese Art verboten?
    answer: Zwei Wochen
    distractors:
      - Drei Tage
      - Drei Monate
    explanation: Die Sperre verhindert den sofortigen Wiederfang. In angelegten geschlossenen Teichen dauert sie vier Wochen.
    source: § 14 AVBayFiG
  - id: by-18
    text: Wann sind Gemeinschaftsfischen mit Wertung in Bayern zulässig?
    answer: Als traditionelle Veranstaltung zur Erfüllung der Hegepflicht
    distractors:
      - Als Wettkampf, wenn alle Fische zurückgesetzt werden
      - Als Preisangeln unmittelbar nach einem frischen Besatz
    explanation: Die Veranstaltung muss Tradition haben und der Hege dienen. Ein Wettkampf allein rechtfertigt sie nicht.
    source: § 13 AVBayFiG
  - id: by-19
    text: Wie wird in Bayern die Länge eines Fisches für das Schonmaß bestimmt?
    answer: Kopfspitze bis Ende der zusammengelegten Schwanzflosse
    distractors:
      - Kopfspitze bis zum Ansatz der ausgebreiteten Schwanzflosse
      - Kiemendeckel bis Ende der zusammengelegten Schwanzflosse
    explanation: Gemessen wird die ganze Länge, wobei die Schwanzflosse zusammengelegt wird.
    source: § 11 Abs. 3 AVBayFiG
  - id: by-20
    text: Was muss in Bayern mit einem lebensfähigen untermaßigen Fisch geschehen?
    answer: Er ist sofort in dieselbe Strecke zurückzusetzen
    distractors:
      - Er ist in ein Aufzuchtgewässer des Vereins zu bringen
      - Er ist bis zum Ende des Angeltages zu hältern
    explanation: Untermaßige und geschonte Fische kommen unverzüglich und sorgsam dorthin zurück, wo sie gefangen wurden.
    source: § 11 Abs. 6 AVBayFiG
  - id: by-21
    text: Welche Ufergrundstücke sind in Bayern vom Uferbenützungsrecht ausgenommen?
    answer: Dauerhaft eingefriedete Grundstücke
    distractors:
      - Alle Grundstücke in privatem Eigentum
      - Alle bewaldeten Grundstücke
    explanation: Ist ein Grundstück auf den Landseiten ganz von Mauern oder festen Zäunen umschlossen, gilt das Betretungsrecht nicht.
    source: Art. 52 Abs. 3 BayFiG
  - id: by-22
    text: Wie lange darf sich in Bayern der Fischereiberechtigte nach einem Hochwasser in Senken zurückgebliebene Fische aneignen?
    answer: Eine Woche
    distractors:
      - Drei Tage
      - Einen Monat
    explanation: Nach Ablauf einer Woche geht das Aneignungsrecht auf den Grundeigentümer über.
    source: Art. 7 Abs. 3 BayFiG
  - id: by-23
    text: Was darf ein Fischereiaufseher in Bayern bei Anglern auch ohne Verdacht tun?
    answer: Fanggeräte und Fang im Fahrzeug besichtigen
    distractors:
      - Die Wohnung nach Fanggeräten durchsuchen
      - Den Fischereischein auf Dauer für ungültig erklären
    explanation: Identität, Papiere, Geräte und Fang darf er jederzeit prüfen. Wohnungen sind von seinem Betretungsrecht ausgenommen.
    source: Art. 61 Abs. 2 und 4 BayFiG
  - id: by-24
    text: Woran erkennt man in Bayern einen Fischereiaufseher im Dienst?
    answer: An Dienstabzeichen und Dienstausweis
    distractors:
      - An Vereinsabzeichen und Mitgliedsausweis
      - An Warnweste und Jahreskarte
    explanation: Er muss das Abzeichen tragen und beim Einschreiten auf Verlangen den Ausweis zeigen.
    source: Art. 61 Abs. 7 BayFiG
