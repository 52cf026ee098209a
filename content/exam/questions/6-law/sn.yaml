area: 6
topic: Fischereirecht in Sachsen
state: SN
questions:
  - id: sn-01
    text: Ab welchem Alter kann in Sachsen ein Jugendfischereischein erteilt werden?
    answer: Ab 9 Jahren
    distractors:
      - Ab 7 Jahren
      - Ab 12 Jahren
    explanation: Den Jugendfischereischein gibt es ohne Prüfung vom 9. bis zum 16. Geburtstag.
    source: § 22 Abs. 1 SächsFischG
  - id: sn-02
    text: Wann darf ein Inhaber des sächsischen Jugendfischereischeins ohne erwachsene Begleitung angeln?
    answer: Nach einem Jahr Mitgliedschaft im Anglerverein
    distractors:
      - Nach schriftlicher Zustimmung beider Elternteile
      - Nach seinem zwölften Geburtstag
    explanation: Sonst muss ein volljähriger Fischereischeininhaber dabei sein.
    source: § 22 Abs. 1 SächsFischG
  - id: sn-03
    text: Wann wird der Jugendfischereischein in Sachsen ungültig?
    answer: Mit dem 16. Geburtstag
    distractors:
      - Mit dem 14. Geburtstag
      - Mit dem 18. Geburtstag
    explanation: Danach ist ein regulärer Fischereischein nötig, der unbefristet erteilt wird.
    source: § 20 Abs. 2 SächsFischG
  - id: sn-04
    text: Wer kann in Sachsen einen Gastfischereischein ohne Prüfung erhalten?
    answer: Personen mit Hauptwohnsitz im Ausland
    distractors:
      - Personen aus einem anderen Bundesland
      - Personen im Vorbereitungslehrgang
    explanation: Der Gastfischereischein ist Menschen vorbehalten, deren Hauptwohnsitz außerhalb Deutschlands liegt.
    source: § 22 Abs. 3 SächsFischG
  - id: sn-05
    text: Was geschieht mit dem Fischereischein eines anderen Bundeslandes beim Umzug nach Sachsen?
    answer: Er bleibt im bisherigen Umfang gültig
    distractors:
      - Er erlischt mit dem Tag der Ummeldung
      - Er gilt erst nach einer Ergänzungsprüfung
    explanation: Das Gesetz lässt mitgebrachte Scheine so weitergelten, wie sie ausgestellt wurden.
    source: § 20 Abs. 1 SächsFischG
  - id: sn-06
    text: Wer stellt in Sachsen den Erlaubnisschein für ein Gewässer aus?
    answer: Der Fischereiausübungsberechtigte
    distractors:
      - Die örtliche Polizeidienststelle
      - Die zuständige untere Wasserbehörde
    explanation: Der Schein belegt einen privaten Vertrag mit demjenigen, dem die Fischerei am Gewässer zusteht.
    source: § 19 SächsFischG
  - id: sn-07
    text: Welche Stelle ist in Sachsen die Fischereibehörde?
    answer: Das Landesamt für Umwelt, Landwirtschaft und Geologie
    distractors:
      - Das Landratsamt des jeweiligen Wohnorts
      - Die Landestalsperrenverwaltung des Freistaates Sachsen
    explanation: Sachsen bündelt die Aufgaben bei einem Landesamt. Darüber steht nur das Ministerium.
    source: § 30 Abs. 1 SächsFischG
  - id: sn-08
    text: Wie viele Anbissstellen darf eine gewöhnliche Handangel in Sachsen haben?
    answer: Eine
    distractors:
      - Zwei
      - Drei
    explanation: Zulässig ist eine beköderte Anbissstelle, wobei ein Spinnsystem als eine zählt. Mehr darf nur die Hegene haben.
    source: § 4 Abs. 1 SächsFischVO
  - id: sn-09
    text: Welche Kombination darf ein Angler in Sachsen gleichzeitig fischen?
    answer: Zwei Grundangeln
    distractors:
      - Eine Spinnangel und eine Grundangel
      - Drei Posenangeln
    explanation: Erlaubt sind höchstens zwei Handangeln, mit Spinn- oder Flugangel aber nur eine einzige.
    source: § 4 Abs. 3 SächsFischVO
  - id: sn-10
    text: In welcher Zeit sind in Sachsen Köder verboten, die sich zum Raubfischfang eignen?
    answer: Vom 1. Februar bis 30. April
    distractors:
      - Vom 1. Oktober bis 31. Dezember
      - Vom 1. Mai bis 30. Juni
    explanation: Das Köderverbot schützt die Raubfische im Frühjahr während ihrer Laichzeit.
    source: § 4 Abs. 5 SächsFischVO
  - id: sn-11
    text: Ersetzt in Sachsen ein elektronischer Bissanzeiger die Beaufsichtigung der Angel?
    answer: Nein, die Angel ist ständig zu beaufsichtigen
    distractors:
      - Ja, solange der Funkempfänger in Reichweite ist
      - Ja, aber nur während der Nachtstunden
    explanation: Die Verordnung stellt ausdrücklich klar, dass Technik die Aufsicht nicht ersetzt.
    source: § 4 Abs. 4 SächsFischVO
  - id: sn-12
    text: Wie weit müssen sächsische Angler von Netzen und Reusen mindestens entfernt bleiben?
    answer: 50 Meter
    distractors:
      - 20 Meter
      - 100 Meter
    explanation: Der Abstand gilt auch zu ständigen Fischereivorrichtungen und vermeidet Störungen und Schäden.
    source: § 4 Abs. 4 SächsFischVO
  - id: sn-13
    text: Was gilt in Sachsen für das Fischen mit der Schleppangel?
    answer: Es bedarf der Genehmigung der Fischereibehörde
    distractors:
      - Es ist vom Ruderboot aus ohne Weiteres erlaubt
      - Es ist auf allen Talsperren ohne Weiteres erlaubt
    explanation: Die Behörde kann es genehmigen, wenn es dem Hegeplan nicht widerspricht.
    source: § 4 Abs. 6 SächsFischVO
  - id: sn-14
    text: Wer darf in Sachsen Legangeln verwenden?
    answer: Nur Erwerbsfischer
    distractors:
      - Jeder Fischereischeininhaber
      - Nur Fischereiaufseher
    explanation: Die unbeaufsichtigt ausliegende Legangel ist kein Gerät der Angelfischerei.
    source: § 4 Abs. 7 SächsFischVO
  - id: sn-15
    text: Wie groß darf in Sachsen das Senknetz zum Köderfischfang je Seite sein?
    answer: Bis 150 cm
    distractors:
      - Bis 100 cm
      - Bis 200 cm
    explanation: Größere Netze sind unzulässig. Von Februar bis April darf gar nicht gesenkt werden.
    source: § 6 Abs. 2 SächsFischVO
  - id: sn-16
    text: Was muss in Sachsen mit einem Köderfisch geschehen, bevor er an den Haken kommt?
    answer: Er ist waidgerecht zu töten
    distractors:
      - Er ist lediglich zu betäuben
      - Er ist einen Tag lang zu hältern
    explanation: Lebende Fische und andere Wirbeltiere sind als Köder verboten.
    source: § 6 Abs. 1 SächsFischVO, § 24 Abs. 1 SächsFischG
  - id: sn-17
    text: Wo darf ein Erlaubnisscheininhaber in Sachsen einen selbst gefangenen Köderfisch verwenden?
    answer: Nur im Fanggewässer
    distractors:
      - In allen Gewässern des Verbandes
      - In allen Fließgewässern
    explanation: Auch zurückgesetzt werden darf nur dort. Das verhindert ein Verschleppen von Arten und Krankheiten.
    source: § 12 Abs. 3 SächsFischVO
  - id: sn-18
    text: In welchem Umkreis um Ein- und Ausstieg eines Fischwegs ist in Sachsen jeder Fischfang verboten?
    answer: 30 Meter
    distractors:
      - 10 Meter
      - 100 Meter
    explanation: Vor dem Fischweg sammeln sich wandernde Fische, die ungestört passieren sollen.
    source: § 10 Abs. 2 SächsFischVO
  - id: sn-19
    text: Was gilt in Sachsen für gefangene Fische invasiver Arten der Unionsliste?
    answer: Sie dürfen nicht zurückgesetzt werden
    distractors:
      - Sie müssen sofort zurückgesetzt werden
      - Sie dürfen in Teiche umgesetzt werden
    explanation: Einsetzen und Zurücksetzen sind verboten, damit sich diese Arten nicht weiter ausbreiten.
    source: § 12 Abs. 2 SächsFischVO
  - id: sn-20
    text: Darf der Fischfang in Sachsen als Wettbewerb ausgeübt werden?
    answer: Nein, das Gesetz verbietet es
    distractors:
      - Ja, wenn keine Geldpreise vergeben werden
      - Ja, wenn die Fische zurückgesetzt werden
    explanation: Das Verbot gilt unabhängig von Preisen und davon, was mit dem Fang geschieht.
    source: § 24 Abs. 1 Nr. 4 SächsFischG
  - id: sn-21
    text: Welche Fläche dürfen Angler in Sachsen nur mit Zustimmung des Eigentümers oder Besitzers betreten?
    answer: Einen eingefriedeten Hausgarten
    distractors:
      - Eine Viehweide am Gewässerufer
      - Einen Campingplatz am Seeufer
    explanation: Gebäude, der eingefriedete Wohnbereich und Gewerbeanlagen sind geschützt. Campingplätze und Viehweiden nimmt das Gesetz davon aus.
    source: § 15 Abs. 1 SächsFischG
  - id: sn-22
    text: Was darf ein sächsischer Fischereiaufseher tun, wenn jemand unberechtigt Fische gefangen hat?
    answer: Den Fang abnehmen und das Gerät sicherstellen
    distractors:
      - Eine Geldstrafe verhängen und sofort kassieren
      - Das Gerät behalten und für den Verein verkaufen
    explanation: Er sichert Fang und Gerät und meldet den Verstoß der Fischereibehörde. Bestrafen darf er nicht.
    source: § 32 Abs. 2 und 3 SächsFischG
  - id: sn-23
    text: Welche Angaben enthält die jährliche Fangstatistik in Sachsen?
    answer: Art, Anzahl und Gewicht der Fische
    distractors:
      - Köder, Rute und Schnurstärke
      - Alter, Geschlecht und Mageninhalt der Fische
    explanation: Der Fischereiausübungsberechtigte führt sie und legt sie der Behörde auf Verlangen vor.
    source: § 11 SächsFischVO
