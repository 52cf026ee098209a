area: 1
topic: Flossen, Körperform und Skelett
questions:
  - id: fins-and-skeleton-01
    text: Welche Flossen sind paarig?
    answer: Brust- und Bauchflossen
    distractors:
      - Rücken- und Afterflosse
      - Fett- und Schwanzflosse
    explanation: Sie entsprechen den Gliedmaßen der Landwirbeltiere. Alle übrigen Flossen sind unpaarig.
  - id: fins-and-skeleton-02
    text: Welche Flosse sorgt bei den meisten Fischen für den Vortrieb?
    answer: Schwanzflosse
    distractors:
      - Rückenflosse
      - Afterflosse
    explanation: Die Rumpfmuskeln schlagen den Schwanz seitlich hin und her und schieben den Fisch voran.
  - id: fins-and-skeleton-03
    text: Wozu dienen die Brustflossen vor allem?
    answer: Zum Steuern und Bremsen
    distractors:
      - Zum schnellen Beschleunigen
      - Zum Pumpen des Atemwassers
    explanation: Mit den Brustflossen hinter den Kiemendeckeln manövriert der Fisch und kann sogar rückwärts schwimmen.
  - id: fins-and-skeleton-04
    text: Welche Hauptaufgabe haben Rücken- und Afterflosse?
    answer: Sie stabilisieren die Lage
    distractors:
      - Sie erzeugen den Auftrieb
      - Sie ertasten die Nahrung
    explanation: Wie ein Kiel verhindern sie, dass der Fisch um seine Längsachse rollt.
  - id: fins-and-skeleton-05
    text: Wo sitzt die Fettflosse?
    answer: Zwischen Rücken- und Schwanzflosse
    distractors:
      - Zwischen After- und Schwanzflosse
      - Zwischen Kopf und erster Rückenflosse
    explanation: Die kleine Flosse auf dem hinteren Rücken ist ein Kennzeichen der Lachsartigen.
  - id: fins-and-skeleton-06
    text: Welche Flosse hat keine Flossenstrahlen?
    answer: Fettflosse
    distractors:
      - Afterflosse
      - Bauchflosse
    explanation: Sie ist ein weicher Hautlappen. Die anderen Flossen werden von Strahlen gespannt.
  - id: fins-and-skeleton-07
    text: Wie sind Stachelstrahlen beschaffen?
    answer: Ungegliedert und spitz
    distractors:
      - Gegliedert und biegsam
      - Verzweigt und knorpelig
    explanation: Stachelstrahlen wie die des Barsches wehren Feinde ab. Weichstrahlen sind gegliedert und meist verzweigt.
  - id: fins-and-skeleton-08
    text: Was bedeutet kehlständig bei Bauchflossen?
    answer: Sie sitzen vor den Brustflossen
    distractors:
      - Sie sitzen unter den Brustflossen
      - Sie sitzen hinter den Brustflossen
    explanation: Kehlständige Bauchflossen haben Quappe und Dorsch. Bei Karpfenfischen und Salmoniden sind sie bauchständig.
  - id: fins-and-skeleton-09
    text: Bei welchem Fisch sind die Bauchflossen brustständig?
    answer: Flussbarsch
    distractors:
      - Bachforelle
      - Karpfen
    explanation: Bei Barschartigen sitzen die Bauchflossen fast genau unter den Brustflossen.
  - id: fins-and-skeleton-10
    text: Welche Körperform haben ausdauernde Schwimmer in starker Strömung?
    answer: Spindelform
    distractors:
      - Hochrückige Form
      - Scheibenform
    explanation: Der spindel- oder torpedoförmige Körper von Forelle und Lachs bietet wenig Widerstand.
  - id: fins-and-skeleton-11
    text: Wo leben hochrückige, seitlich abgeflachte Fische bevorzugt?
    answer: In stehendem oder trägem Wasser
    distractors:
      - In reißenden, kalten Gebirgsbächen
      - In den Lücken des Kiesbetts
    explanation: Brachse und Karausche sind wendig, müssten in starker Strömung aber zu viel Kraft aufwenden.
  - id: fins-and-skeleton-12
    text: Wozu befähigt die Pfeilform mit weit hinten sitzender Rückenflosse?
    answer: Zum blitzartigen Vorstoßen
    distractors:
      - Zum ausdauernden Wandern
      - Zum Eingraben in den Grund
    explanation: Rücken-, After- und Schwanzflosse wirken beim Hecht zusammen wie ein großes Ruderblatt.
  - id: fins-and-skeleton-13
    text: Worauf weist eine abgeflachte Bauchseite hin?
    answer: Auf ein Leben am Grund
    distractors:
      - Auf ein Leben im Freiwasser
      - Auf ein Leben an der Oberfläche
    explanation: Barbe und Groppe schmiegen sich an den Boden, wo die Strömung schwächer ist.
  - id: fins-and-skeleton-14
    text: Was sind Gräten im engeren Sinn?
    answer: Verknöchertes Bindegewebe zwischen den Muskeln
    distractors:
      - Knorpelige Fortsätze an den Wirbeln
      - In den Rumpf gewachsene Flossenstrahlen
    explanation: Zwischenmuskelgräten sind nicht mit der Wirbelsäule verwachsen und oft wie ein Y gegabelt.
  - id: fins-and-skeleton-15
    text: Welche Fische haben besonders viele Zwischenmuskelgräten?
    answer: Brachse und Rotauge
    distractors:
      - Zander und Barsch
      - Wels und Quappe
    explanation: Karpfenfische sind grätenreich. Feines Einschneiden des Filets macht die Gräten beim Essen unauffällig.
  - id: fins-and-skeleton-16
    text: In welche Abschnitte gliedert sich der Fischkörper?
    answer: Kopf, Rumpf und Schwanz
    distractors:
      - Kopf, Hals und Rumpf
      - Kopf, Brust und Hinterleib
    explanation: Der Kopf reicht bis zum Hinterrand der Kiemendeckel, der Rumpf bis zum After.
  - id: fins-and-skeleton-17
    text: Was ist der Schwanzstiel?
    answer: Der Abschnitt zwischen After- und Schwanzflosse
    distractors:
      - Der längste Strahl am Oberrand der Schwanzflosse
      - Der Abschnitt zwischen Bauch- und Afterflosse
    explanation: Er überträgt die Kraft der Muskeln auf die Schwanzflosse. Seine Form hilft bei der Artbestimmung.
  - id: fins-and-skeleton-18
    text: Welcher Körperteil bildet die tragende Achse des Fisches?
    answer: Die Wirbelsäule
    distractors:
      - Die Seitenlinie
      - Der Schultergürtel
    explanation: An ihr setzen Rippen und Muskeln an. Sie ist vor allem zur Seite biegsam.
  - id: fins-and-skeleton-19
    text: Welche Muskeln liefern das Filet?
    answer: Die seitlichen Rumpfmuskeln
    distractors:
      - Die Muskeln der Kiemendeckel
      - Die Muskeln der Flossenträger
    explanation: Die großen Seitenmuskeln bestehen aus hintereinanderliegenden Segmenten und treiben den Fisch an.
  - id: fins-and-skeleton-20
    text: Wofür steht das D in einer Flossenformel?
    answer: Für die Rückenflosse
    distractors:
      - Für die Schwanzflosse
      - Für die Afterflosse
    explanation: D steht für Dorsale, A für Anale und C für Caudale. Die Zahlen dahinter nennen die Hart- und Weichstrahlen.
  - id: fins-and-skeleton-21
    text: Was ist ein Flossensaum?
    answer: Ein Band aus verbundenen unpaaren Flossen
    distractors:
      - Eine Schuppenreihe am Ansatz der Flossen
      - Eine Hautfalte zwischen den Brustflossen
    explanation: Beim Aal gehen Rücken-, Schwanz- und Afterflosse ohne Lücke ineinander über.
  - id: fins-and-skeleton-22
    text: Welche Flosse sitzt an der Unterseite hinter dem Waidloch?
    answer: Afterflosse
    distractors:
      - Bauchflosse
      - Fettflosse
    explanation: Die unpaare Afterflosse folgt auf den After. Ihre Länge und Randform unterscheiden viele Weißfische.
  - id: fins-and-skeleton-23
    text: Wie viele Flossen hat ein Rotauge insgesamt?
    answer: Sieben
    distractors:
      - Fünf
      - Neun
    explanation: Zu je zwei Brust- und Bauchflossen kommen eine Rücken-, eine After- und eine Schwanzflosse.
  - id: fins-and-skeleton-24
    text: Welchen Vorteil bietet ein schlangenförmiger Körper?
    answer: Er passt in enge Spalten und Verstecke
    distractors:
      - Er erlaubt hohe Sprünge
      - Er schwebt besser im Freiwasser
    explanation: Der Aal schlängelt sich durch Steinpackungen, Wurzeln und dichte Pflanzen.
  - id: fins-and-skeleton-25
    text: Was schützt bei Knochenfischen die Kiemen?
    answer: Ein beweglicher, knöcherner Deckel
    distractors:
      - Eine Reihe harter Schuppen
      - Die angelegte Brustflosse
    explanation: Der Kiemendeckel hilft zugleich, das Atemwasser zu pumpen. Haie und Neunaugen haben stattdessen offene Spalten oder Löcher.
