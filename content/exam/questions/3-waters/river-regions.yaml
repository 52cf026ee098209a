area: 3
topic: Fließgewässerregionen
questions:
  - id: river-regions-01
    text: Wie folgen die Fischregionen von der Quelle flussabwärts aufeinander?
    answer: Forellen-, Äschen-, Barben-, Brachsenregion
    distractors:
      - Äschen-, Forellen-, Brachsen-, Barbenregion
      - Forellen-, Barben-, Äschen-, Brachsenregion
    explanation: Jede Region ist nach ihrem Leitfisch benannt. Im Mündungsgebiet schließt sich die Kaulbarsch-Flunder-Region an.
  - id: river-regions-02
    text: Was ist ein Leitfisch?
    answer: Die kennzeichnende Art einer Region
    distractors:
      - Das vorderste Tier eines Schwarms
      - Der größte Räuber eines Gewässers
    explanation: Der Leitfisch findet dort typische Lebensbedingungen. Regelmäßig mit ihm vorkommende Arten heißen Begleitfische.
  - id: river-regions-03
    text: In welcher Fischregion ist das Bachneunauge vor allem zu Hause?
    answer: In der Forellenregion
    distractors:
      - In der Brachsenregion
      - In der Brackwasserregion
    explanation: Es teilt die kühlen Oberläufe mit Groppe, Elritze und Schmerle, den typischen Begleitfischen der Bachforelle.
  - id: river-regions-04
    text: Wie ist der Grund in der Forellenregion typischerweise beschaffen?
    answer: Steinig und grobkiesig
    distractors:
      - Schlammig und weich
      - Tonig und dicht verkrautet
    explanation: Die starke Strömung trägt feine Teilchen fort und lässt Geröll und Kies zurück.
  - id: river-regions-05
    text: Welche Abschnitte fasst man als Salmonidenregion zusammen?
    answer: Forellen- und Äschenregion
    distractors:
      - Äschen- und Barbenregion
      - Barben- und Brachsenregion
    explanation: Beide sind sommerkalt und sauerstoffreich. Barben- und Brachsenregion bilden die Cyprinidenregion.
  - id: river-regions-06
    text: Welche Beschreibung passt zur Äschenregion?
    answer: Kühler, kleiner Fluss mit Kies und Gumpen
    distractors:
      - Warmer, träger Strom mit Schlamm und Altarmen
      - Schmales Quellrinnsal mit Felsstufen und Moos
    explanation: Sie ist breiter, tiefer und pflanzenreicher als die Forellenregion, aber noch rasch durchströmt.
  - id: river-regions-07
    text: Welche Arten begleiten die Barbe in ihrer Region?
    answer: Nase, Döbel und Hasel
    distractors:
      - Karausche, Schleie und Moderlieschen
      - Seesaibling, Renke und Seeforelle
    explanation: Der Mittellauf mit kräftiger Strömung und Kies- bis Sandgrund ist Lebensraum strömungsliebender Karpfenfische.
  - id: river-regions-08
    text: Was kennzeichnet die Brachsenregion (Bleiregion)?
    answer: Langsame Strömung und weicher Grund
    distractors:
      - Starkes Gefälle und grobes Geröll
      - Ganzjährig kaltes und klares Wasser
    explanation: Im Unterlauf ist das Wasser sommerwarm, nährstoffreich und oft trüb.
  - id: river-regions-09
    text: Welche Fische sind typisch für den träge fließenden Unterlauf?
    answer: Güster, Zander und Wels
    distractors:
      - Groppe, Äsche und Elritze
      - Huchen, Strömer und Schneider
    explanation: Neben dem Leitfisch Brachse leben dort auch Rotauge, Karpfen, Schleie, Hecht und Aal.
  - id: river-regions-10
    text: Welche Leitfische hat die Brackwasserregion der Flussmündungen?
    answer: Kaulbarsch und Flunder
    distractors:
      - Barbe und Nase
      - Hering und Kabeljau
    explanation: Beide ertragen wechselnden Salzgehalt. Auch Stint, Aal und Dreistachliger Stichling kommen dort vor.
  - id: river-regions-11
    text: Welche dieser Fischregionen ist am artenreichsten?
    answer: Die Brachsenregion
    distractors:
      - Die Forellenregion
      - Die Äschenregion
    explanation: Nahrungsreichtum, Wärme und Altarme bieten im Unterlauf vielen Arten Platz. Im Oberlauf leben nur wenige Spezialisten.
  - id: river-regions-12
    text: Was nimmt von der Quelle zur Mündung in der Regel zu?
    answer: Sommertemperatur und Nährstoffgehalt
    distractors:
      - Gefälle und Korngröße des Untergrunds
      - Sauerstoffgehalt und Klarheit des Wassers
    explanation: Flussabwärts wird das Wasser wärmer, trüber und nährstoffreicher, während das Gefälle abnimmt.
  - id: river-regions-13
    text: Aus welchen Größen lässt sich die Fischregion eines Abschnitts abschätzen?
    answer: Aus Gefälle und Breite
    distractors:
      - Aus Kalkgehalt und Farbe
      - Aus Sichttiefe und pH-Wert
    explanation: Beide bestimmen Strömung und Untergrund und hängen eng mit der Wassertemperatur zusammen.
  - id: river-regions-14
    text: In welchen Regionen des Donaugebiets lebt der Huchen vor allem?
    answer: In Äschen- und Barbenregion
    distractors:
      - In Quellbächen der Forellenregion
      - In Altwässern der Brachsenregion
    explanation: Der große Salmonide braucht kühle, wasserreiche Flüsse mit Kiesgrund und vielen Beutefischen.
  - id: river-regions-15
    text: In welcher Fischregion machen sich Ebbe und Flut bemerkbar?
    answer: In der Kaulbarsch-Flunder-Region
    distractors:
      - In der oberen Barbenregion
      - In der unteren Äschenregion
    explanation: In den Mündungen der Nordseezuflüsse wechseln Wasserstand, Strömung und Salzgehalt mit den Gezeiten.
  - id: river-regions-16
    text: Welche Fischregion folgt flussabwärts auf die Brachsenregion eines Nordseezuflusses?
    answer: Die Brackwasserregion
    distractors:
      - Die Barbenregion
      - Die Salmonidenregion
    explanation: Im Mündungsgebiet mischen sich Fluss- und Meerwasser. Wanderfische stellen sich dort auf den anderen Salzgehalt um.
  - id: river-regions-17
    text: In welcher Region ist das Wasser im Jahreslauf am gleichmäßigsten kühl?
    answer: In der oberen Forellenregion
    distractors:
      - In der unteren Barbenregion
      - In der Kaulbarsch-Flunder-Region
    explanation: Nahe der Quelle bestimmt das Grundwasser die Temperatur, die auch im Sommer selten weit über 10 °C steigt.
  - id: river-regions-18
    text: Wie verändert ein Aufstau die Fischgemeinschaft der Barbenregion?
    answer: Arten der Brachsenregion nehmen zu
    distractors:
      - Arten der Forellenregion nehmen zu
      - Strömungsliebende Kieslaicher nehmen zu
    explanation: Im Stau lässt die Strömung nach, der Grund verschlammt und das Wasser erwärmt sich.
