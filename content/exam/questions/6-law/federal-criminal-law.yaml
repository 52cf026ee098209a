area: 6
topic: Straf- und Eigentumsrecht
questions:
  - id: federal-criminal-law-01
    text: Welche Tat begeht, wer ohne Erlaubnis in einem verpachteten Fluss angelt?
    answer: Fischwilderei
    distractors:
      - Diebstahl
      - Unterschlagung
    explanation: Fische im Fluss gehören niemandem und können nicht gestohlen werden. Verletzt wird das fremde Fischereirecht.
    source: § 293 StGB, § 960 Abs. 1 BGB
  - id: federal-criminal-law-02
    text: Welche Tat begeht, wer heimlich Karpfen aus einem fremden, geschlossenen Zuchtteich mitnimmt?
    answer: Diebstahl
    distractors:
      - Fischwilderei
      - Betrug
    explanation: Fische in geschlossenen Privatteichen haben einen Eigentümer. Wer sie wegnimmt, um sie zu behalten, stiehlt.
    source: § 242 StGB, § 960 Abs. 1 BGB
  - id: federal-criminal-law-03
    text: In welchem Gesetz steht der Tatbestand der Fischwilderei?
    answer: Im Strafgesetzbuch
    distractors:
      - Im Bundesjagdgesetz
      - Im Wasserhaushaltsgesetz
    explanation: Fischwilderei ist bundesweit eine Straftat und nicht bloß eine Ordnungswidrigkeit.
    source: § 293 StGB
  - id: federal-criminal-law-04
    text: Womit kann Fischwilderei bestraft werden?
    answer: Mit Geldstrafe oder bis zu zwei Jahren Haft
    distractors:
      - Mit einem Verwarnungsgeld bis zu 55 Euro
      - Mit mindestens fünf Jahren Freiheitsstrafe
    explanation: Als Straftat wird Fischwilderei vom Gericht geahndet. Der Rahmen endet bei zwei Jahren Freiheitsstrafe.
    source: § 293 StGB
  - id: federal-criminal-law-05
    text: Jemand angelt unbefugt in einem fremden Fischwasser, fängt aber nichts. Ist das Fischwilderei?
    answer: Ja, schon das Fischen erfüllt den Tatbestand
    distractors:
      - Nein, dazu muss ein Fisch angebissen haben
      - Nein, dazu muss ein Fisch mitgenommen werden
    explanation: Bestraft wird das Fischen unter Verletzung eines fremden Rechts. Ein Fangerfolg ist nicht nötig.
    source: § 293 Nr. 1 StGB
  - id: federal-criminal-law-06
    text: Was kann nach einer Fischwilderei mit dem benutzten Angelgerät geschehen?
    answer: Es kann eingezogen werden
    distractors:
      - Es fällt von selbst an den Pächter
      - Es muss dem Täter belassen werden
    explanation: Geräte, die der Täter mitgeführt oder verwendet hat, können zusätzlich zur Strafe eingezogen werden.
    source: § 295 StGB
  - id: federal-criminal-law-07
    text: Wann wird Fischwilderei nur auf Antrag des Verletzten verfolgt?
    answer: Wenn der Täter dort in beschränktem Umfang fischen durfte
    distractors:
      - Wenn der Täter die Tat bei Tageslicht begangen hat
      - Wenn der Täter die Fischerprüfung bestanden hat
    explanation: Wer nur seine Erlaubnis überschreitet oder Angehöriger des Verletzten ist, wird nur auf Strafantrag verfolgt.
    source: § 294 StGB
  - id: federal-criminal-law-08
    text: Schützt ein gültiger Fischereischein vor einer Bestrafung wegen Fischwilderei?
    answer: Nein, es kommt auf die Befugnis für das Gewässer an
    distractors:
      - Ja, er gestattet das Angeln in allen Fließgewässern
      - Ja, solange Schonzeiten und Maße eingehalten werden
    explanation: Der Fischereischein ist ein behördliches Dokument. Er gibt kein Recht, in ein fremdes Fischereirecht einzugreifen.
    source: § 293 StGB
  - id: federal-criminal-law-09
    text: Wem gehören frei in einem Fluss lebende Fische nach bürgerlichem Recht?
    answer: Niemandem, sie sind herrenlos
    distractors:
      - Dem Eigentümer des Ufergrundstücks
      - Dem Verein, der sie eingesetzt hat
    explanation: Wilde Tiere in Freiheit haben keinen Eigentümer. Das Fischereirecht gibt nur die Befugnis, sie sich anzueignen.
    source: § 960 Abs. 1 BGB
  - id: federal-criminal-law-10
    text: Welche Fische sind nach dem Bürgerlichen Gesetzbuch nicht herrenlos?
    answer: Fische in geschlossenen Privatgewässern
    distractors:
      - Fische in verpachteten Flussstrecken
      - Fische in den Küstengewässern der Ostsee
    explanation: In Teichen und anderen geschlossenen Privatgewässern sind die Fische nicht in Freiheit und haben einen Eigentümer.
    source: § 960 Abs. 1 BGB
  - id: federal-criminal-law-11
    text: Wann wird ein berechtigter Angler Eigentümer eines frei lebenden Fisches?
    answer: Wenn er ihn rechtmäßig in Besitz nimmt
    distractors:
      - Wenn er den Erlaubnisschein bezahlt
      - Wenn er ihn am Köder erkennen kann
    explanation: Eigentum an einer herrenlosen Sache entsteht durch Aneignung, also erst mit dem Besitz.
    source: § 958 BGB
  - id: federal-criminal-law-12
    text: Wird ein Fischwilderer Eigentümer seines Fangs?
    answer: Nein, er verletzt ein fremdes Aneignungsrecht
    distractors:
      - Ja, sobald er den Fisch getötet hat
      - Ja, sobald er das Gewässer damit verlassen hat
    explanation: Wer beim Zugriff das Aneignungsrecht eines anderen verletzt, erwirbt kein Eigentum.
    source: § 958 Abs. 2 BGB
  - id: federal-criminal-law-13
    text: Wie wird das unbefugte Verunreinigen eines Gewässers, etwa mit Altöl, geahndet?
    answer: Als Straftat nach dem Strafgesetzbuch
    distractors:
      - Allein durch Schadensersatz an den Pächter
      - Allein durch eine Rüge der Gemeinde
    explanation: Gewässerverunreinigung ist eine Umweltstraftat, für die bis zu fünf Jahre Freiheitsstrafe drohen.
    source: § 324 Abs. 1 StGB
  - id: federal-criminal-law-14
    text: Ist auch eine fahrlässige Gewässerverunreinigung strafbar?
    answer: Ja, mit geringerer Höchststrafe
    distractors:
      - Nein, strafbar ist allein Vorsatz
      - Ja, aber erst nach einem Fischsterben
    explanation: Auch Nachlässigkeit genügt. Die Höchststrafe liegt dann bei drei statt fünf Jahren.
    source: § 324 Abs. 3 StGB
  - id: federal-criminal-law-15
    text: Womit wird eine Ordnungswidrigkeit geahndet?
    answer: Mit einer Geldbuße
    distractors:
      - Mit einer Geldstrafe
      - Mit einer Haftstrafe
    explanation: Ordnungswidrigkeiten sind leichtere Verstöße und ziehen eine Geldbuße nach sich. Geld- und Freiheitsstrafe gibt es nur für Straftaten.
    source: § 1 Abs. 1 OWiG
