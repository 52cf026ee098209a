area: 2
topic: Artbestimmung am Bild
questions:
  - id: pictures-carp-family-01
    text: Welcher Karpfenfisch mit kleinen Schuppen und rötlichen Bauchflossen ist abgebildet?
    answer: Aland (Nerfling)
    distractors:
      - Döbel (Aitel)
      - Rapfen (Schied)
    explanation: Der Aland ist hochrückiger als der Döbel und hat kleinere Schuppen, ein kleineres Maul und eine eingebuchtete Afterflosse.
    picture: ide
  - id: pictures-carp-family-02
    text: Welcher Bodenfisch der Flüsse ist hier zu sehen?
    answer: Barbe
    distractors:
      - Nase
      - Zährte
    explanation: Die Barbe hat einen gestreckten Körper, ein unterständiges Maul mit wulstigen Lippen und vier Barteln. Nase und Zährte haben keine Barteln.
    picture: barbel
  - id: pictures-carp-family-03
    text: Welcher hochrückige Kleinfisch ist abgebildet?
    answer: Bitterling
    distractors:
      - Elritze
      - Ukelei
    explanation: Der Bitterling bleibt meist unter 8 cm und trägt einen blaugrünen Längsstreifen auf der hinteren Körperhälfte.
    picture: bitterling
  - id: pictures-carp-family-04
    text: Welcher Weißfisch mit dunkelgrauen Flossen ist hier dargestellt?
    answer: Brachse (Blei)
    distractors:
      - Rotauge (Plötze)
      - Aland (Nerfling)
    explanation: Die Brachse ist sehr hochrückig und seitlich flach. Typisch sind die lange Afterflosse und die grauen Flossen.
    picture: bream
  - id: pictures-carp-family-05
    text: Welcher Flussfisch mit großen Schuppen ist abgebildet?
    answer: Döbel
    distractors:
      - Rapfen
      - Nase
    explanation: Den Döbel kennzeichnen der dicke Kopf, dunkel gerandete Schuppen und die nach außen gewölbte Afterflosse.
    picture: chub
  - id: pictures-carp-family-06
    text: Welcher Schwarmfisch kühler Bäche ist hier zu sehen?
    answer: Elritze
    distractors:
      - Schmerle
      - Gründling
    explanation: Die Elritze ist fast drehrund, hat winzige Schuppen und dunkle Flecken an den Flanken, aber keine Barteln.
    picture: minnow
  - id: pictures-carp-family-07
    text: In welchem Flussgebiet ist dieser Verwandte des Rotauges heimisch?
    answer: Donau
    distractors:
      - Weser
      - Oder
    explanation: Der Frauennerfling lebt in Deutschland nur im Donaugebiet. Er hat große, metallisch glänzende Schuppen und ein leicht unterständiges Maul.
    picture: danube-roach
  - id: pictures-carp-family-08
    text: Welcher silbergraue Fisch mit langer Rückenflosse ist abgebildet?
    answer: Giebel
    distractors:
      - Karpfen
      - Güster
    explanation: Der Giebel hat im Gegensatz zum Karpfen keine Barteln. Die Güster hat eine kurze Rücken- und eine lange Afterflosse.
    picture: prussian-carp
  - id: pictures-carp-family-09
    text: Welcher kleine Bodenfisch ist hier dargestellt?
    answer: Gründling
    distractors:
      - Steinbeißer
      - Groppe
    explanation: Der Gründling hat zwei Barteln, recht große Schuppen, eine gegabelte Schwanzflosse und eine Reihe dunkler Flecken.
    picture: gudgeon
  - id: pictures-carp-family-10
    text: Welcher hochrückige Weißfisch mit großem Auge ist abgebildet?
    answer: Güster
    distractors:
      - Zope
      - Karausche
    explanation: Die Güster ist silbrig und hat rötliche Ansätze an Brust- und Bauchflossen. Die Afterflosse der Zope ist viel länger.
    picture: white-bream
  - id: pictures-carp-family-11
    text: Welcher schlanke Weißfisch mit kleinem Maul ist hier zu sehen?
    answer: Hasel
    distractors:
      - Döbel
      - Rapfen
    explanation: Der Hasel hat ein enges, leicht unterständiges Maul und eine eingebuchtete Afterflosse. Döbel und Rapfen haben große Mäuler.
    picture: dace
  - id: pictures-carp-family-12
    text: Welcher Fisch pflanzenreicher Tümpel ist abgebildet?
    answer: Karausche
    distractors:
      - Karpfen
      - Schleie
    explanation: Die Karausche ist hochrückig und goldbraun, hat keine Barteln und eine nach außen gewölbte Rückenflosse.
    picture: crucian-carp
  - id: pictures-carp-family-13
    text: Welche Art zeigt dieses Bild?
    answer: Karpfen
    distractors:
      - Giebel
      - Brachse
    explanation: Der Karpfen hat eine lange Rückenflosse und vier Barteln am vorstülpbaren Maul. Giebel und Brachse tragen keine Barteln.
    picture: carp
  - id: pictures-carp-family-14
    text: Welcher Kleinfisch stehender Gewässer ist hier dargestellt?
    answer: Moderlieschen
    distractors:
      - Bitterling
      - Gründling
    explanation: Das schlanke Moderlieschen hat ein steil oberständiges Maul. Seine Seitenlinie endet schon nach wenigen Schuppen.
    picture: sunbleak
  - id: pictures-carp-family-15
    text: Welcher strömungsliebende Fisch ist abgebildet?
    answer: Nase
    distractors:
      - Barbe
      - Döbel
    explanation: Die Nase hat eine vorspringende Schnauze, ein unterständiges Maul ohne Barteln und rötliche Flossen.
    picture: nase
  - id: pictures-carp-family-16
    text: Welcher Karpfenfisch mit tiefer Maulspalte ist hier zu sehen?
    answer: Rapfen
    distractors:
      - Hasel
      - Aland
    explanation: Beim Rapfen steht der Unterkiefer vor, und die Maulspalte reicht bis unter das Auge. Die Afterflosse ist sichelförmig.
    picture: asp
  - id: pictures-carp-family-17
    text: Welcher häufige Weißfisch ist abgebildet?
    answer: Rotauge (Plötze)
    distractors:
      - Brachse (Blei)
      - Ukelei (Laube)
    explanation: Das Rotauge hat eine rote Iris und ein endständiges Maul. Seine Rückenflosse beginnt über dem Ansatz der Bauchflossen.
    picture: roach
  - id: pictures-carp-family-18
    text: Welcher Weißfisch der Uferzone ist hier dargestellt?
    answer: Rotfeder
    distractors:
      - Rotauge
      - Güster
    explanation: Die Rotfeder hat leuchtend rote Flossen, ein oberständiges Maul und eine weit hinten ansetzende Rückenflosse.
    picture: rudd
  - id: pictures-carp-family-19
    text: Welcher Fisch mit abgerundeten Flossen ist abgebildet?
    answer: Schleie
    distractors:
      - Karausche
      - Karpfen
    explanation: Die olivgrüne Schleie hat winzige Schuppen, kleine rote Augen und zwei kurze Barteln.
    picture: tench
  - id: pictures-carp-family-20
    text: Welcher Kleinfisch mit auffälliger Seitenlinie ist hier zu sehen?
    answer: Schneider
    distractors:
      - Ukelei
      - Hasel
    explanation: Die nach unten gebogene Seitenlinie des Schneiders ist dunkel eingefasst und erinnert an eine Naht.
    picture: spirlin
  - id: pictures-carp-family-21
    text: Welcher seltene Fisch mit dunklem Längsband ist abgebildet?
    answer: Strömer
    distractors:
      - Ukelei
      - Gründling
    explanation: Der Strömer lebt in süddeutschen Fließgewässern. Seine Seitenlinie und die Flossenansätze sind orangegelb.
    picture: souffia
  - id: pictures-carp-family-22
    text: Wo sucht der abgebildete Fisch vor allem seine Nahrung?
    answer: Nahe der Oberfläche
    distractors:
      - Im Bodenschlamm
      - Unter großen Steinen
    explanation: Das Bild zeigt den Ukelei (Laube). Sein oberständiges Maul verrät den Oberflächenfisch.
    picture: bleak
  - id: pictures-carp-family-23
    text: Welcher Fisch mit vorspringender Schnauze und langer Afterflosse ist abgebildet?
    answer: Zährte
    distractors:
      - Nase
      - Barbe
    explanation: Die Zährte (Rußnase) hat eine deutlich längere Afterflosse als die Nase und ein hufeisenförmiges Maul.
    picture: vimba
  - id: pictures-carp-family-24
    text: Welcher flache Weißfisch mit sehr langer Afterflosse ist hier dargestellt?
    answer: Zope
    distractors:
      - Güster
      - Rotfeder
    explanation: Die Zope ist gestreckter als Brachse und Güster. Ihr Maul weist leicht nach oben, denn sie frisst Plankton.
    picture: blue-bream
  - id: pictures-carp-family-25
    text: Wovon ernährt sich der abgebildete Fisch als erwachsenes Tier?
    answer: Von Wasserpflanzen
    distractors:
      - Von Kleinfischen
      - Von Muscheln
    explanation: Das Bild zeigt den Graskarpfen. Er ähnelt dem Döbel, hat aber tiefer sitzende Augen und graue Flossen.
    picture: grass-carp
