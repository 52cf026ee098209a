area: 1
topic: Haut und Schuppen
questions:
  - id: skin-and-scales-01
    text: Welche Aufgabe hat die Schleimschicht der Fische?
    answer: Sie schützt vor Krankheitserregern
    distractors:
      - Sie hält die Körperwärme zurück
      - Sie speichert Nährstoffe für den Winter
    explanation: Der Schleim wehrt Pilze und Bakterien ab und verringert außerdem den Wasserwiderstand.
  - id: skin-and-scales-02
    text: Wo wird der Schleim der Fische gebildet?
    answer: In der Oberhaut
    distractors:
      - In den Schuppen
      - In der Seitenlinie
    explanation: Die dünne Oberhaut enthält viele Schleimzellen. Sie überzieht auch die Schuppen und ist leicht verletzlich.
  - id: skin-and-scales-03
    text: In welcher Hautschicht stecken die Schuppen?
    answer: In der Lederhaut
    distractors:
      - In der Oberhaut
      - In der Schleimschicht
    explanation: Schuppen wachsen in Taschen der Lederhaut. Jede ausgerissene Schuppe hinterlässt daher eine Wunde.
  - id: skin-and-scales-04
    text: Woraus bestehen die Schuppen der Knochenfische?
    answer: Aus Knochensubstanz
    distractors:
      - Aus verhornter Haut
      - Aus gehärtetem Chitin
    explanation: Es sind dünne Knochenplättchen, die sich wie Dachziegel überdecken und den Körper schützen.
  - id: skin-and-scales-05
    text: Welche Fische tragen Kammschuppen?
    answer: Barsch und Zander
    distractors:
      - Karpfen und Rotauge
      - Forelle und Äsche
    explanation: Kammschuppen sind typisch für Barschartige. Karpfenfische und Salmoniden haben Rundschuppen.
  - id: skin-and-scales-06
    text: Warum fühlt sich ein Fisch mit Kammschuppen rau an?
    answer: Der Hinterrand der Schuppen ist gezähnt
    distractors:
      - Die Schuppen stehen senkrecht ab
      - Auf den Schuppen lagert sich Kalk ab
    explanation: Die feinen Zähnchen spürt man, wenn man vom Schwanz zum Kopf streicht.
  - id: skin-and-scales-07
    text: Welche Schuppenform haben Karpfenfische?
    answer: Rundschuppen
    distractors:
      - Kammschuppen
      - Schmelzschuppen
    explanation: Rundschuppen haben einen glatten Rand. Auch Hecht und Salmoniden tragen sie.
  - id: skin-and-scales-08
    text: Woran lässt sich das Alter eines Fisches zuverlässig ablesen?
    answer: An den Ringen der Schuppen
    distractors:
      - An der Zahl der Flossenstrahlen
      - An der Länge der Seitenlinie
    explanation: Schuppen wachsen mit dem Fisch und bilden Jahresringe ähnlich wie ein Baum.
  - id: skin-and-scales-09
    text: Wie entstehen die eng liegenden Ringe auf einer Schuppe?
    answer: Durch langsames Wachstum im Winter
    distractors:
      - Durch schnelles Wachstum im Sommer
      - Durch das jährliche Häuten im Frühjahr
    explanation: Eine weite Sommerzone und eine enge Winterzone ergeben zusammen ein Lebensjahr.
  - id: skin-and-scales-10
    text: Womit bestimmt man das Alter schuppenloser Fische?
    answer: Mit Wirbeln oder Gehörsteinen
    distractors:
      - Mit Barteln oder Kiemenblättchen
      - Mit Augenlinse oder Gallenblase
    explanation: Auch Knochen wie Wirbel und Kiemendeckel sowie die Otolithen zeigen Jahresringe.
  - id: skin-and-scales-11
    text: Wie verändert sich das Schuppenkleid beim Wachsen?
    answer: Die Schuppen werden größer
    distractors:
      - Die Schuppen werden zahlreicher
      - Die Schuppen werden jährlich ersetzt
    explanation: Die Zahl der Schuppen bleibt nahezu gleich und eignet sich deshalb zur Artbestimmung.
  - id: skin-and-scales-12
    text: Was geschieht, wenn ein gesunder Fisch einzelne Schuppen verliert?
    answer: Es wachsen Ersatzschuppen nach
    distractors:
      - Die Stellen bleiben für immer kahl
      - Es bilden sich dort Hornplatten
    explanation: Ersatzschuppen fehlen die früheren Jahresringe. Zur Altersbestimmung taugen sie nicht.
  - id: skin-and-scales-13
    text: Was gibt die Schuppenformel an?
    answer: Die Schuppenzahl längs, über und unter der Seitenlinie
    distractors:
      - Das Verhältnis von Schuppengröße zu Länge und Gewicht
      - Die Zahl der Sommer- und Winterringe einer Schuppe
    explanation: Mit diesen Zählwerten lassen sich ähnliche Arten wie Döbel und Aland trennen.
  - id: skin-and-scales-14
    text: Wodurch kann ein Fisch seine Färbung ändern?
    answer: Durch Farbzellen in der Haut
    distractors:
      - Durch Austausch der Schuppen
      - Durch Algen in der Schleimschicht
    explanation: In den Farbzellen ballt sich der Farbstoff zusammen oder breitet sich aus. So passt sich der Fisch dem Untergrund an.
  - id: skin-and-scales-15
    text: Wozu dienen der dunkle Rücken und der helle Bauch vieler Fische?
    answer: Zur Tarnung
    distractors:
      - Zur Wärmeregelung
      - Zur Partnersuche
    explanation: Von oben verschwimmt der Fisch mit dem Grund, von unten mit der hellen Oberfläche.
  - id: skin-and-scales-16
    text: Was erzeugt den Silberglanz vieler Fische?
    answer: Guaninkristalle
    distractors:
      - Luftbläschen
      - Fetttröpfchen
    explanation: Die winzigen Kristalle in der Haut spiegeln das Licht und tarnen den Fisch im freien Wasser.
  - id: skin-and-scales-17
    text: Warum ist die Färbung allein ein unsicheres Bestimmungsmerkmal?
    answer: Sie wechselt mit Gewässer, Alter und Jahreszeit
    distractors:
      - Sie ist bei allen Arten einer Familie gleich
      - Sie lässt sich nur unter Wasser erkennen
    explanation: Verlässlicher sind Flossenstellung, Maul, Barteln und Schuppenzahl.
  - id: skin-and-scales-18
    text: Welche Folge hat eine beschädigte Schleimhaut häufig?
    answer: Pilzbefall
    distractors:
      - Bandwurmbefall
      - Linsentrübung
    explanation: An ungeschützten Stellen setzen sich Pilzsporen fest. Darum fasst man Fische nur mit nassen Händen an.
  - id: skin-and-scales-19
    text: Wie sieht eine Forelle aus einem schattigen Bach mit dunklem Grund meist aus?
    answer: Dunkler als auf hellem Kies
    distractors:
      - Heller als auf hellem Kies
      - Silbrig wie eine Meerforelle
    explanation: Der Fisch nimmt die Helligkeit seiner Umgebung mit den Augen wahr und gleicht die Hautfarbe an.
  - id: skin-and-scales-20
    text: Welche Zeichnung tarnt einen Lauerjäger zwischen Wasserpflanzen?
    answer: Flecken und Querbinden
    distractors:
      - Einfarbig silberne Flanken
      - Ein gleichmäßig heller Rücken
    explanation: Das Muster löst den Körperumriss zwischen Halmen auf, wie bei Hecht und Flussbarsch.
  - id: skin-and-scales-21
    text: Was sind Jugendflecken bei Salmoniden?
    answer: Dunkle Querflecken auf den Flanken
    distractors:
      - Weiße Pilzstellen an den Flossen
      - Rote Dotterreste am Bauch
    explanation: Die Flecken tarnen junge Forellen und Lachse über dem Kiesgrund und verblassen später.
  - id: skin-and-scales-22
    text: Welcher Fisch deckt einen großen Teil seines Sauerstoffbedarfs über die Haut?
    answer: Aal
    distractors:
      - Zander
      - Bachforelle
    explanation: Dank der Hautatmung kann der Aal in feuchter Umgebung längere Zeit außerhalb des Wassers überleben.
  - id: skin-and-scales-23
    text: Aus welchen Schichten besteht die Fischhaut von außen nach innen?
    answer: Oberhaut, Lederhaut, Unterhaut
    distractors:
      - Lederhaut, Oberhaut, Unterhaut
      - Hornhaut, Unterhaut, Lederhaut
    explanation: Die Oberhaut liefert den Schleim, die Lederhaut trägt Schuppen und Farbzellen, die Unterhaut lagert Fett ein.
  - id: skin-and-scales-24
    text: Wie verringert der Hautschleim den Kraftaufwand beim Schwimmen?
    answer: Er senkt die Reibung
    distractors:
      - Er erhöht den Auftrieb
      - Er versteift die Flossen
    explanation: Die glatte Schicht lässt das Wasser mit weniger Wirbeln am Körper entlanggleiten.
  - id: skin-and-scales-25
    text: Wie wirkt stark saures oder stark laugiges Wasser auf Fische?
    answer: Es verätzt Haut und Kiemen
    distractors:
      - Es härtet Schuppen und Gräten
      - Es verstärkt die Laichfärbung
    explanation: Die Tiere sondern viel Schleim ab, die Haut wird trüb und die Atmung ist gestört.
