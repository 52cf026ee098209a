area: 2
topic: Verwechslungsarten
questions:
  - id: look-alikes-01
    text: Wo beginnt die Rückenflosse der Rotfeder?
    answer: Deutlich hinter dem Bauchflossenansatz
    distractors:
      - Genau über dem Bauchflossenansatz
      - Deutlich vor dem Bauchflossenansatz
    explanation: Beim ähnlichen Rotauge stehen die Ansätze von Rücken- und Bauchflossen senkrecht übereinander.
  - id: look-alikes-02
    text: Wie unterscheidet sich das Maul von Rotauge und Rotfeder?
    answer: Rotauge endständig, Rotfeder oberständig
    distractors:
      - Rotauge oberständig, Rotfeder endständig
      - Rotauge endständig, Rotfeder unterständig
    explanation: Die Rotfeder frisst oft an der Oberfläche, ihre Maulspalte weist steil nach oben.
  - id: look-alikes-03
    text: Welche Augenfarbe hat die Rotfeder?
    answer: Goldgelb
    distractors:
      - Blutrot
      - Blaugrau
    explanation: Rot sind bei der Rotfeder die Flossen. Eine kräftig rote Iris spricht für das Rotauge.
  - id: look-alikes-04
    text: Wie fühlt sich der Bauch der Rotfeder zwischen Bauchflossen und After an?
    answer: Scharf gekielt
    distractors:
      - Gleichmäßig gerundet
      - Breit abgeflacht
    explanation: Die Schuppen bilden dort eine Kante. Beim Rotauge ist der Bauch gerundet.
  - id: look-alikes-05
    text: Welches Merkmal unterscheidet den Döbel vom Hasel?
    answer: Die nach außen gewölbte Afterflosse
    distractors:
      - Die Barteln in den Maulwinkeln
      - Die unvollständige Seitenlinie
    explanation: Bei Hasel und Aland ist der Rand der Afterflosse eingebuchtet.
  - id: look-alikes-06
    text: Wie sind die Schuppen des Alands im Vergleich zum Döbel?
    answer: Kleiner und zahlreicher
    distractors:
      - Größer und weniger
      - Rau und gezähnt
    explanation: Der Aland hat etwa 55 bis 60 Schuppen entlang der Seitenlinie, der Döbel nur etwa 44 bis 46.
  - id: look-alikes-07
    text: Was unterscheidet die Güster von einer gleich großen Brachse?
    answer: Größere Augen und rötliche Flossenansätze
    distractors:
      - Kleinere Augen und schwarze Flossenansätze
      - Zwei Barteln und ein oberständiges Maul
    explanation: Die paarigen Flossen der Brachse sind einheitlich grau, und ihr Auge ist kleiner.
  - id: look-alikes-08
    text: Wie weit reichen die angelegten Brustflossen einer erwachsenen Brachse?
    answer: Bis zum Ansatz der Bauchflossen
    distractors:
      - Bis zur Mitte der Afterflosse
      - Nur halb bis zu den Bauchflossen
    explanation: Bei der Güster sind sie kürzer und erreichen die Bauchflossen nicht.
  - id: look-alikes-09
    text: Welches Merkmal spricht für einen Lachs und gegen eine Meerforelle?
    answer: Ein schlanker Schwanzstiel
    distractors:
      - Viele Flecken unter der Seitenlinie
      - Eine gerade endende Schwanzflosse
    explanation: Der Lachs lässt sich an der Schwanzwurzel greifen, seine Schwanzflosse ist eingebuchtet. Die Meerforelle wirkt hinten plumper.
  - id: look-alikes-10
    text: Wie weit reicht der Oberkiefer der Meerforelle?
    answer: Bis hinter das Auge
    distractors:
      - Bis vor das Auge
      - Bis zum Kiemendeckelrand
    explanation: Beim Lachs endet er dagegen etwa unter dem hinteren Augenrand.
  - id: look-alikes-11
    text: Was unterscheidet die Regenbogenforelle von der Bachforelle?
    answer: Viele schwarze Punkte auf der Schwanzflosse
    distractors:
      - Rote, hell umrandete Tupfen an den Flanken
      - Das Fehlen einer Fettflosse vor der Schwanzflosse
    explanation: Die Regenbogenforelle hat keine roten Tupfen, dafür ein rosa schillerndes Längsband.
  - id: look-alikes-12
    text: Welche Zähne hat der Zander, der Flussbarsch aber nicht?
    answer: Lange Fangzähne
    distractors:
      - Flache Mahlzähne
      - Feine Bürstenzähne
    explanation: Die sogenannten Hundszähne stehen vorn in beiden Kiefern zwischen vielen kleinen Zähnen.
  - id: look-alikes-13
    text: Welcher Fisch hat einen spitzen Dorn am Kiemendeckel?
    answer: Flussbarsch
    distractors:
      - Hecht
      - Rapfen
    explanation: Am Dorn und an den Stachelstrahlen des Barsches kann man sich beim Anfassen stechen.
  - id: look-alikes-14
    text: Welche Farbe hat das Bauchfell des Giebels?
    answer: Schwärzlich
    distractors:
      - Silberweiß
      - Zitronengelb
    explanation: Bei der ähnlichen Karausche ist die Auskleidung der Leibeshöhle hell.
  - id: look-alikes-15
    text: Welches Merkmal zeigt die junge Karausche, der Giebel aber nicht?
    answer: Einen dunklen Fleck am Schwanzstiel
    distractors:
      - Zwei Barteln an der Oberlippe
      - Einen roten Saum am Kiemendeckel
    explanation: Außerdem ist die Rückenflosse der Karausche nach außen gewölbt, die des Giebels gerade oder eingebuchtet.
  - id: look-alikes-16
    text: Wie sieht das Maul der Nase aus?
    answer: Quer, mit scharfer Hornkante
    distractors:
      - Rund, mit wulstigen Lippen
      - Tief gespalten, mit Zähnen
    explanation: Mit der verhornten Unterlippe schabt sie Algen von Steinen. Die ähnliche Zährte hat weiche Lippen.
  - id: look-alikes-17
    text: Woran unterscheidet man das Moderlieschen vom jungen Ukelei?
    answer: An der sehr kurzen Seitenlinie
    distractors:
      - An der kleinen Fettflosse
      - Am unterständigen Maul
    explanation: Beim Ukelei läuft die Seitenlinie bis zum Schwanz. Ein oberständiges Maul haben beide.
  - id: look-alikes-18
    text: Mit welchem heimischen Fisch wird der Graskarpfen leicht verwechselt?
    answer: Döbel
    distractors:
      - Brachse
      - Schleie
    explanation: Beide sind walzenförmig und haben große, dunkel gerandete Schuppen. Die Bauch- und Afterflossen des Döbels sind aber rötlich.
  - id: look-alikes-19
    text: Was unterscheidet den Seesaibling vom Bachsaibling?
    answer: Sein Rücken ist nicht marmoriert
    distractors:
      - Ihm fehlt die Fettflosse
      - Er trägt schwarze Tupfen an den Flanken
    explanation: Die wurmartige Zeichnung auf Rücken und Rückenflosse hat nur der Bachsaibling.
  - id: look-alikes-20
    text: Was unterscheidet ein Neunauge vom Aal?
    answer: Das Saugmaul ohne Kiefer
    distractors:
      - Die Bartel am Kinn
      - Die großen Brustflossen
    explanation: Der Aal ist ein Knochenfisch mit Kiefern, Kiemendeckeln und Brustflossen.
  - id: look-alikes-21
    text: Woran unterscheidet man Renken von silbrigen Weißfischen?
    answer: An der Fettflosse
    distractors:
      - An den Barteln
      - An den Kammschuppen
    explanation: Renken gehören zu den Lachsartigen. Weißfische sind Karpfenfische und haben keine Fettflosse.
  - id: look-alikes-22
    text: Was unterscheidet den Streber vom Zingel?
    answer: Ein sehr langer, dünner Schwanzstiel
    distractors:
      - Eine einzige lange Rückenflosse
      - Ein Paar Barteln am Oberkiefer
    explanation: Beide sind Bodenbarsche des Donaugebiets. Der Streber bleibt kleiner und lebt in stärkerer Strömung.
  - id: look-alikes-23
    text: Wie unterscheidet sich die Kleine Maräne von der Großen Maräne?
    answer: Ihr Maul ist oberständig
    distractors:
      - Ihr Maul ist unterständig
      - Ihr fehlt die Fettflosse
    explanation: Bei der Kleinen Maräne steht der Unterkiefer vor. Große Maränen haben ein end- bis unterständiges Maul.
  - id: look-alikes-24
    text: Was unterscheidet den Rapfen vom Döbel?
    answer: Kleine Schuppen und ein vorstehender Unterkiefer
    distractors:
      - Große Schuppen und ein vorstehender Oberkiefer
      - Spitze Zähne und eine zweite Rückenflosse
    explanation: Eine Verdickung am Unterkiefer des Rapfens greift in eine Kerbe des Oberkiefers.
  - id: look-alikes-25
    text: Welcher Fisch hat eine Maulspalte, die bis hinter das Auge reicht?
    answer: Bachforelle
    distractors:
      - Äsche
      - Blaufelchen
    explanation: Forellen packen auch größere Beute. Äsche und Felchen haben ein kleines, enges Maul.
  - id: look-alikes-26
    text: Welcher Fisch mit Fettflosse hat deutlich größere Schuppen als eine Forelle?
    answer: Äsche
    distractors:
      - Seesaibling
      - Bachsaibling
    explanation: Äschen und Renken sind recht groß beschuppt. Saiblinge haben besonders kleine Schuppen.
  - id: look-alikes-27
    text: Welche Art hat helle Tupfen auf dunklerem Grund?
    answer: Seesaibling
    distractors:
      - Meerforelle
      - Huchen
    explanation: Helle Tupfen sind typisch für Saiblinge. Forellen, Lachs und Huchen tragen dunkle Flecken auf hellerem Grund.
  - id: look-alikes-28
    text: Welcher Weißfisch färbt sich zur Laichzeit oben schwarz und unten orange?
    answer: Zährte
    distractors:
      - Ukelei
      - Güster
    explanation: Von diesem dunklen Laichkleid kommt ihr zweiter Name Rußnase.
  - id: look-alikes-29
    text: Welcher Karpfenfisch hat einen sehr großen Kopf und dunkel gewölkte Flanken?
    answer: Marmorkarpfen
    distractors:
      - Spiegelkarpfen
      - Graskarpfen
    explanation: Der nah verwandte Silberkarpfen ist einfarbig silbrig. Beide filtern Plankton.
  - id: look-alikes-30
    text: Welche Maulstellung hat der Huchen?
    answer: Endständig
    distractors:
      - Unterständig
      - Steil oberständig
    explanation: Sein Maul ist weit gespalten und kräftig bezahnt, wie es zu einem Fischjäger passt.
