area: 1
topic: Jahreszeiten und Wetter
questions:
  - id: seasons-and-weather-01
    text: Wie verbringt der Aal die kältesten Monate?
    answer: Ruhend im Schlamm oder in Verstecken
    distractors:
      - Jagend im Freiwasser unter der Eisdecke
      - Wandernd in den flachen Quellbächen
    explanation: In kaltem Wasser stellt der Aal das Fressen weitgehend ein und zehrt im Versteck von seinem Fett.
  - id: seasons-and-weather-02
    text: Welcher Fisch wühlt sich zur Winterruhe in den weichen Grund?
    answer: Schleie
    distractors:
      - Äsche
      - Seesaibling
    explanation: Die wärmeliebende Schleie drosselt im Schlamm ihren Stoffwechsel. Äsche und Seesaibling bleiben auch im Winter aktiv.
  - id: seasons-and-weather-03
    text: Welche Fische bleiben auch im Winter aktiv und fressen regelmäßig?
    answer: Hecht und Barsch
    distractors:
      - Wels und Schleie
      - Karausche und Aal
    explanation: Hecht und Barsch jagen selbst unter dem Eis. Wärmeliebende Arten halten dagegen Winterruhe.
  - id: seasons-and-weather-04
    text: Wo sammeln sich viele Weißfische großer Flüsse im Winter?
    answer: In Häfen und tiefen Altarmen
    distractors:
      - Auf flachen, überströmten Kiesbänken
      - In der Hauptströmung der Fahrrinne
    explanation: In ruhigem, tiefem Wasser müssen sie kaum gegen die Strömung schwimmen und sparen Energie.
  - id: seasons-and-weather-05
    text: Warum fressen viele Fische im Herbst besonders reichlich?
    answer: Sie legen Reserven für den Winter an
    distractors:
      - Ihre Verdauung wird bei Abkühlung schneller
      - Sie wachsen im kühlen Wasser am schnellsten
    explanation: Vom gespeicherten Fett leben sie in der kalten Zeit und bilden Rogen und Milch für das Frühjahr.
  - id: seasons-and-weather-06
    text: Wo suchen Karpfen und Schleien an den ersten warmen Frühlingstagen Nahrung?
    answer: In besonnten Flachwasserzonen
    distractors:
      - An den tiefsten Stellen des Sees
      - In beschatteten Quellzuflüssen
    explanation: Flaches Wasser erwärmt sich zuerst. Dort kommen Stoffwechsel und Nährtiere früher in Gang.
  - id: seasons-and-weather-07
    text: Wohin weichen Flussfische bei starkem Hochwasser aus?
    answer: In ruhige Ufer- und Kehrwasserzonen
    distractors:
      - An die Oberfläche in der Flussmitte
      - In den Stromstrich der Außenkurven
    explanation: Hinter Hindernissen und am überfluteten Ufer ist die Strömung schwach, sodass die Fische nicht abgetrieben werden.
  - id: seasons-and-weather-08
    text: Wie wirkt ein plötzlicher Kälteeinbruch im Frühjahr auf Friedfische?
    answer: Sie fressen deutlich weniger
    distractors:
      - Sie beginnen vorzeitig zu laichen
      - Sie steigen an die Oberfläche
    explanation: Als wechselwarme Tiere werden sie mit dem abkühlenden Wasser träger. Auch das Laichen kann sich verschieben.
  - id: seasons-and-weather-09
    text: Warum stehen Fische im Sommer oft an dem Seeufer, auf das der Wind weht?
    answer: Dorthin wird Nahrung getrieben
    distractors:
      - Dort steigt kaltes Tiefenwasser auf
      - Dort ist das Wasser am ruhigsten
    explanation: Der Wind schiebt Plankton und Insekten ans Ufer, und die Wellen spülen Bodentiere frei. Den Friedfischen folgen die Räuber.
  - id: seasons-and-weather-10
    text: Wohin ziehen sich Bachforellen während einer Hitzewelle zurück?
    answer: In Gumpen mit Grundwasserzutritt
    distractors:
      - In flache, verkrautete Seitenarme
      - In besonnte Staubereiche vor Wehren
    explanation: Austretendes Grundwasser hält solche Stellen kühl. Dadurch sinkt der Sauerstoffbedarf der Forellen.
