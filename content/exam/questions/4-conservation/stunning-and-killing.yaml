area: 4
topic: Betäuben und Töten
questions:
  - id: stunning-and-killing-01
    text: In welcher Reihenfolge versorgt man einen gelandeten Fisch, der entnommen wird?
    answer: Messen, betäuben, töten, Haken lösen
    distractors:
      - Haken lösen, töten, betäuben, messen
      - Betäuben, messen, Haken lösen, töten
    explanation: Erst wird geprüft, ob der Fisch entnommen werden darf. Den Haken löst man zuletzt, um ihm Schmerzen zu ersparen.
  - id: stunning-and-killing-02
    text: Wohin zielt der Betäubungsschlag?
    answer: Auf den Schädel knapp hinter den Augen
    distractors:
      - Auf die Spitze des Oberkiefers
      - Auf den Rücken am Ansatz der Rückenflosse
    explanation: Dort liegt das Gehirn. Der Schlag muss kräftig und gezielt geführt werden.
  - id: stunning-and-killing-03
    text: Womit betäubt ein Angler einen Fisch?
    answer: Mit einem Schlagholz
    distractors:
      - Mit der flachen Hand
      - Mit einem Bad in Eiswasser
    explanation: Der Fischtöter muss zur Größe des Fisches passen, damit schon der erste Schlag wirkt.
  - id: stunning-and-killing-04
    text: Wie wird ein betäubter Fisch getötet?
    answer: Durch Herzstich oder Kiemenschnitt
    distractors:
      - Durch einen Stich in die Schwimmblase
      - Durch einen Schnitt in die Seitenlinie
    explanation: Der Blutentzug führt sicher zum Tod. Er folgt unmittelbar auf die Betäubung.
  - id: stunning-and-killing-05
    text: Wo wird der Herzstich angesetzt?
    answer: An der Kehle kurz vor den Brustflossen
    distractors:
      - Am Bauch kurz vor der Afteröffnung
      - Am Rücken dicht hinter dem Ende des Schädels
    explanation: Das Herz liegt auf der Bauchseite direkt hinter den Kiemen. Austretendes Blut zeigt, dass der Stich getroffen hat.
  - id: stunning-and-killing-06
    text: Warum genügt der Kopfschlag allein nicht?
    answer: Der Fisch kann wieder zu Bewusstsein kommen
    distractors:
      - Der Fisch fällt sonst sofort in die Totenstarre
      - Die Gallenblase läuft sonst aus
    explanation: Der Schlag betäubt nur. Erst das Entbluten stellt den Tod sicher.
  - id: stunning-and-killing-07
    text: Woran erkennt man eine wirksame Betäubung?
    answer: Augendrehreflex und Atembewegungen fehlen
    distractors:
      - Die Kiemendeckel schlagen langsam und gleichmäßig
      - Der Fisch richtet sich wieder auf
    explanation: Beim wachen Fisch bleibt das Auge waagerecht, wenn man den Körper kippt. Beim betäubten folgt es starr der Drehung.
  - id: stunning-and-killing-08
    text: Was ist zu tun, wenn ein Fisch nach dem Kopfschlag noch regelmäßig atmet?
    answer: Sofort erneut betäuben
    distractors:
      - Einige Minuten abwarten
      - Gleich mit dem Ausnehmen beginnen
    explanation: Atembewegungen zeigen, dass die Betäubung nicht ausreicht. Geschlachtet wird erst danach.
  - id: stunning-and-killing-09
    text: Was durchtrennt der Kiemenrundschnitt?
    answer: Die großen Blutgefäße an den Kiemen
    distractors:
      - Den Gang zur Schwimmblase
      - Die Nervenbahnen entlang der Seitenlinie
    explanation: Der betäubte Fisch blutet dadurch schnell aus, was auch die Haltbarkeit des Fleisches verbessert.
  - id: stunning-and-killing-10
    text: Wie kann ein Angler einen einzelnen Aal fachgerecht töten?
    answer: Wirbelsäule hinter dem Kopf durchtrennen und sofort ausnehmen
    distractors:
      - Ihn in einem geschlossenen Eimer mit Salz oder Salmiak totlaufen lassen
      - Ihn lebend in die Gefriertruhe legen
    explanation: Beim Aal wirkt ein Kopfschlag unsicher. Nach dem Stich durch die Wirbelsäule werden sofort die Eingeweide samt Herz entfernt.
  - id: stunning-and-killing-11
    text: Wie werden Plattfische fachgerecht getötet?
    answer: Durch einen Schnitt durch Kehle und Wirbelsäule
    distractors:
      - Durch einen tiefen Stich in die Mitte der Schwanzwurzel
      - Durch Ablegen auf trockenem Sand
    explanation: Der Schnitt muss beides zugleich durchtrennen. Ein vorheriger Betäubungsschlag ist auch hier möglich.
  - id: stunning-and-killing-12
    text: Warum darf man einen Fisch nicht an der Luft verenden lassen?
    answer: Er erstickt langsam und leidet dabei
    distractors:
      - Sein Fleisch nimmt dabei zu viel Sauerstoff auf
      - Seine Schwimmblase platzt dabei
    explanation: Das Ersticken kann viele Minuten bis Stunden dauern. Ein entnommener Fisch wird unverzüglich betäubt und getötet.
  - id: stunning-and-killing-13
    text: Wann darf ein Fisch geschuppt werden?
    answer: Erst nachdem er getötet wurde
    distractors:
      - Gleich nach dem Keschern
      - Sobald er im Eimer ruhig liegt
    explanation: Schuppen, Ausnehmen und Zerlegen geschehen ausschließlich am toten Tier.
  - id: stunning-and-killing-14
    text: Wie wird die Gesamtlänge eines Fisches ermittelt?
    answer: Von der Kopfspitze bis zum Ende der Schwanzflosse
    distractors:
      - Von der Kopfspitze bis zum Ansatz der Schwanzflosse
      - Vom Kiemendeckel bis zur Afterflosse
    explanation: Der Fisch liegt dazu gerade auf einer nassen Unterlage. Gemessen wird in gerader Linie und nicht über die Körperwölbung.
  - id: stunning-and-killing-15
    text: Warum soll das Messer für den Herzstich spitz und scharf sein?
    answer: Damit der Blutentzug rasch und sicher gelingt
    distractors:
      - Damit die Betäubung entfallen kann
      - Damit die Schwimmblase sicher geöffnet wird
    explanation: Der Fisch muss verbluten, solange die Betäubung wirkt. Stumpfe Klingen rutschen ab und gefährden auch den Angler.
  - id: stunning-and-killing-16
    text: Was bedeuten einzelne Muskelzuckungen bei einem betäubten und ausgebluteten Fisch?
    answer: Es sind Reflexe von Nerven und Muskeln
    distractors:
      - Der Fisch ist wieder bei Bewusstsein
      - Der Fisch ist von Parasiten befallen
    explanation: Muskeln bleiben nach dem Tod noch eine Weile erregbar, beim Aal besonders lange.
  - id: stunning-and-killing-17
    text: Wie hält man einen Fisch für den Betäubungsschlag?
    answer: Sicher fixiert auf fester Unterlage
    distractors:
      - Frei pendelnd an der Angelschnur
      - Schwimmend im flachen Uferwasser
    explanation: Nur ein ruhig gehaltener Fisch lässt sich mit einem einzigen Schlag genau treffen.
