area: 3
topic: Sohle, Ufer und Sediment
questions:
  - id: bed-and-sediment-01
    text: Wie schaden mineralische Schwebstoffe in hoher Menge den Fischen unmittelbar?
    answer: Sie reizen und verkleben die Kiemen
    distractors:
      - Sie lösen den Kalk aus den Schuppen
      - Sie verstopfen den Schwimmblasengang
    explanation: Feine Teilchen scheuern an den Kiemen und regen die Schleimbildung an. Das erschwert die Atmung.
  - id: bed-and-sediment-02
    text: Was bedeutet Kolmation in einem Bach?
    answer: Feinstoffe verstopfen die Kieslücken
    distractors:
      - Hochwasser trägt die Ufer ab
      - Kalk überzieht die Wasserpflanzen
    explanation: In die verdichtete Sohle dringt kaum noch frisches Wasser. Laich und Kleintiere verlieren ihren Lebensraum.
  - id: bed-and-sediment-03
    text: Woher stammt ein großer Teil des Feinsediments in Bächen der Agrarlandschaft?
    answer: Aus abgeschwemmtem Ackerboden
    distractors:
      - Aus aufsteigendem Grundwasser
      - Aus zerriebenen Muschelschalen
    explanation: Starkregen trägt Erde von unbedeckten Feldern ab, besonders an Hängen ohne Schutzstreifen.
  - id: bed-and-sediment-04
    text: Was ist das Geschiebe eines Flusses?
    answer: Am Grund mitgeführter Kies und Sand
    distractors:
      - An der Oberfläche treibendes Holz und Laub
      - Im Wasser gelöster Kalk und Gips
    explanation: Hochwasser verlagert dieses Material und schafft so immer wieder lockere Kiesbänke.
  - id: bed-and-sediment-05
    text: Was geschieht mit der Flusssohle, wenn ein Stau den Kiesnachschub von oben zurückhält?
    answer: Sie tieft sich unterhalb ein
    distractors:
      - Sie wächst unterhalb in die Höhe
      - Sie wird unterhalb feinkörniger
    explanation: Der Fluss trägt weiter Material ab, erhält aber keinen Ersatz. Mit der Sohle sinkt oft auch das Grundwasser der Aue.
  - id: bed-and-sediment-06
    text: Welche Gefahr bringt das Spülen eines Stauraums?
    answer: Eine Schlammwelle erstickt Laich und Nährtiere
    distractors:
      - Eine Salzwelle verätzt die Haut der Jungfische
      - Eine Wärmewelle löst vorzeitiges Laichen aus
    explanation: Über Jahre abgelagerter Schlamm wird auf einmal frei, bedeckt die Sohle und zehrt Sauerstoff.
  - id: bed-and-sediment-07
    text: Auf welchem Bachgrund leben die meisten Fischnährtiere?
    answer: Auf Steinen und Kies mit Moos
    distractors:
      - Auf ständig treibendem Sand
      - Auf glatt geschliffenem Fels
    explanation: Lücken und Bewuchs bieten viel Oberfläche, Halt und Nahrung. Auf Treibsand und blankem Fels können sich nur wenige Tiere halten.
  - id: bed-and-sediment-08
    text: Wie tragen Uferbäume zur Ernährung der Bachfische bei?
    answer: Sie liefern Falllaub und Insekten
    distractors:
      - Sie fördern das Wachstum der Algen
      - Sie geben Sauerstoff ins Wasser ab
    explanation: Vom Laub leben Flohkrebse und Larven, und herabfallende Insekten werden direkt gefressen.
  - id: bed-and-sediment-09
    text: Warum ist ein See mit langer, buchtenreicher Uferlinie meist ertragreich?
    answer: Er hat viel nahrungsreiches Flachwasser
    distractors:
      - Er hat besonders viel kaltes Tiefenwasser
      - Er wird vom Wind stärker durchmischt
    explanation: In der durchlichteten Uferzone wachsen Pflanzen und Nährtiere, und die Brut findet dort Schutz.
  - id: bed-and-sediment-10
    text: Was lagert ein Fluss am Gleithang ab?
    answer: Sand und Kies
    distractors:
      - Grobe Felsblöcke
      - Gelöste Salze
    explanation: Am Innenufer einer Kurve lässt die Strömung nach. Es entstehen flache Bänke, die Jungfische nutzen.
  - id: bed-and-sediment-11
    text: Was bewirken Störsteine in einem eintönigen Bachlauf?
    answer: Sie schaffen Kolke und Ruhezonen
    distractors:
      - Sie glätten und verdichten die Sohle
      - Sie senken den Nährstoffgehalt
    explanation: Die umgelenkte Strömung spült Vertiefungen aus. Hinter den Steinen finden Fische Standplätze.
  - id: bed-and-sediment-12
    text: Welche Folge hat es, wenn Weidevieh ungehindert in einen Bach tritt?
    answer: Ufer brechen ab und die Sohle verschlammt
    distractors:
      - Der Kies wird sauber und besser durchströmt
      - Das Bett wird schmaler und das Wasser kühler
    explanation: Tritt und Kot bringen Erde und Nährstoffe ins Wasser. Zäune und feste Tränken verhindern das.
  - id: bed-and-sediment-13
    text: Was ist eine Sohlgleite?
    answer: Eine flache, raue Rampe anstelle eines Absturzes
    distractors:
      - Eine glatte Betonschale auf dem Grund eines Bachs
      - Eine Rutsche zum Aussetzen von Besatzfischen
    explanation: Sie verteilt den Höhenunterschied auf eine längere Strecke, die auch schwache Schwimmer überwinden.
  - id: bed-and-sediment-14
    text: Wozu dient ein Feinrechen mit Bypass vor einem Wasserkraftwerk?
    answer: Er leitet absteigende Fische an der Turbine vorbei
    distractors:
      - Er lockt aufsteigende Fische in den Turbinenauslauf
      - Er hält Sand und Schlamm von der Turbine fern
    explanation: Enge Stababstände halten die Fische zurück, und der Bypass führt sie ins Unterwasser.
