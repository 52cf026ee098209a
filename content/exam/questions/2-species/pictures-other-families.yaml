area: 2
topic: Artbestimmung am Bild
questions:
  - id: pictures-other-families-01
    text: Welcher lang gestreckte Fisch ist abgebildet?
    answer: Aal
    distractors:
      - Quappe
      - Flussneunauge
    explanation: Der Aal hat Brustflossen und einen durchgehenden Flossensaum, aber weder Bauchflossen noch Barteln.
    picture: eel
  - id: pictures-other-families-02
    text: Welches etwa bleistiftgroße Tier ist hier zu sehen?
    answer: Bachneunauge
    distractors:
      - Steinbeißer
      - Steigaal
    explanation: Das Bachneunauge hat eine Saugscheibe, sieben Kiemenöffnungen je Seite und keine paarigen Flossen.
    picture: brook-lamprey
  - id: pictures-other-families-03
    text: Welcher Kleinfisch ist abgebildet?
    answer: Dreistachliger Stichling
    distractors:
      - Neunstachliger Stichling
      - Junger Kaulbarsch
    explanation: Vor seiner Rückenflosse stehen drei einzelne Stacheln. Statt Schuppen trägt er Knochenplatten.
    picture: three-spined-stickleback
  - id: pictures-other-families-04
    text: Welcher Plattfisch, der auch in Flüssen vorkommt, ist hier dargestellt?
    answer: Flunder
    distractors:
      - Steinbutt
      - Seezunge
    explanation: Die Flunder verträgt Süßwasser. Der Steinbutt ist fast kreisrund, die Seezunge schmal und vorn gerundet.
    picture: flounder
  - id: pictures-other-families-05
    text: Welcher Stachelflosser ist abgebildet?
    answer: Flussbarsch
    distractors:
      - Kaulbarsch
      - Zander
    explanation: Der Flussbarsch hat dunkle Querbinden, rötliche Bauchflossen und einen schwarzen Fleck auf der ersten Rückenflosse.
    picture: perch
  - id: pictures-other-families-06
    text: Welches Tier mit silbrigen Flanken ist hier zu sehen?
    answer: Flussneunauge
    distractors:
      - Blankaal
      - Schlammpeitzger
    explanation: Das Flussneunauge wird etwa 30 bis 40 cm lang. Es hat zwei Rückenflossen und runde Kiemenöffnungen statt Kiemendeckeln.
    picture: river-lamprey
  - id: pictures-other-families-07
    text: Welcher Bodenfisch mit breitem Kopf ist abgebildet?
    answer: Groppe (Koppe)
    distractors:
      - Schmerle
      - Kaulbarsch
    explanation: Die keulenförmige, schuppenlose Groppe hat große, fächerartige Brustflossen und zwei Rückenflossen.
    picture: bullhead
  - id: pictures-other-families-08
    text: Welcher Raubfisch ist hier dargestellt?
    answer: Hecht
    distractors:
      - Zander
      - Huchen
    explanation: Den Hecht erkennt man an der entenschnabelartigen Schnauze und der weit hinten sitzenden Rückenflosse.
    picture: pike
  - id: pictures-other-families-09
    text: Welcher kleine Barschartige ist abgebildet?
    answer: Kaulbarsch
    distractors:
      - Flussbarsch
      - Zingel
    explanation: Beim dunkel gesprenkelten Kaulbarsch sind der stachelige und der weiche Teil der Rückenflosse verbunden.
    picture: ruffe
  - id: pictures-other-families-10
    text: Welcher Wanderfisch mit dunklem Fleck hinter dem Kiemendeckel ist zu sehen?
    answer: Maifisch
    distractors:
      - Lachs
      - Rapfen
    explanation: Der Maifisch gehört zu den Heringsartigen. Er hat gekielte Bauchschuppen und weder Fettflosse noch sichtbare Seitenlinie.
    picture: allis-shad
  - id: pictures-other-families-11
    text: Welches marmorierte Tier ist abgebildet?
    answer: Meerneunauge
    distractors:
      - Flussneunauge
      - Quappe
    explanation: Das Meerneunauge wird fast einen Meter lang. Das kleinere Flussneunauge ist nicht marmoriert.
    picture: sea-lamprey
  - id: pictures-other-families-12
    text: Welcher Kleinfisch der Gräben ist hier dargestellt?
    answer: Neunstachliger Stichling
    distractors:
      - Dreistachliger Stichling
      - Moderlieschen
    explanation: Der Neunstachlige Stichling oder Zwergstichling trägt meist neun bis zehn kurze Rückenstacheln und hat einen sehr dünnen Schwanzstiel.
    picture: nine-spined-stickleback
  - id: pictures-other-families-13
    text: Welcher nachtaktive Raubfisch ist abgebildet?
    answer: Quappe
    distractors:
      - Wels
      - Aal
    explanation: Die marmorierte Quappe hat eine einzelne Kinnbartel sowie eine kurze und eine sehr lange Rückenflosse.
    picture: burbot
  - id: pictures-other-families-14
    text: Welcher längs gestreifte Bodenfisch ist hier zu sehen?
    answer: Schlammpeitzger
    distractors:
      - Bachneunauge
      - Gründling
    explanation: Der walzenförmige Schlammpeitzger hat dunkle Längsbänder, zehn Barteln und eine runde Schwanzflosse.
    picture: weatherfish
  - id: pictures-other-families-15
    text: Welcher kleine Bachbewohner ist abgebildet?
    answer: Schmerle
    distractors:
      - Groppe
      - Elritze
    explanation: Die Schmerle (Bartgrundel) ist drehrund, wolkig marmoriert und trägt sechs Barteln.
    picture: stone-loach
  - id: pictures-other-families-16
    text: Welcher Barschartige des Donaugebiets ist hier dargestellt?
    answer: Schrätzer
    distractors:
      - Zingel
      - Streber
    explanation: Der gelbliche Schrätzer hat schwarze, teils unterbrochene Längslinien und eine durchgehende Rückenflosse.
    picture: striped-ruffe
  - id: pictures-other-families-17
    text: Welcher Kleinfisch mit regelmäßiger Fleckenreihe ist abgebildet?
    answer: Steinbeißer
    distractors:
      - Schlammpeitzger
      - Groppe
    explanation: Der Steinbeißer ist seitlich abgeflacht und hat sechs sehr kurze Barteln. Er lebt auf Sandgrund.
    picture: spined-loach
  - id: pictures-other-families-18
    text: Welcher Fisch mit schmaler, aufgebogener Schnauze ist hier zu sehen?
    answer: Sterlet
    distractors:
      - Zingel
      - Barbe
    explanation: Der Sterlet ist die kleinste heimische Störart. Er hat gefranste Barteln und viele kleine Seitenschilde.
    picture: sterlet
  - id: pictures-other-families-19
    text: Was bedeckt in Längsreihen den Körper des abgebildeten Fisches?
    answer: Knochenschilde
    distractors:
      - Kammschuppen
      - Hornwarzen
    explanation: Das Bild zeigt den Stör. Statt Schuppen trägt er fünf Reihen von Knochenschilden.
    picture: sturgeon
  - id: pictures-other-families-20
    text: Welcher Fisch mit sehr langer Afterflosse und Barteln ist abgebildet?
    answer: Wels (Waller)
    distractors:
      - Quappe (Rutte)
      - Zwergwels
    explanation: Der Wels hat zwei lange und vier kurze Barteln, eine winzige Rückenflosse und keine Fettflosse.
    picture: wels
  - id: pictures-other-families-21
    text: Welcher Raubfisch mit zwei Rückenflossen ist hier dargestellt?
    answer: Zander
    distractors:
      - Flussbarsch
      - Rapfen
    explanation: Der Zander ist gestreckter als der Barsch, hat lange Fangzähne und dunkle Punktreihen auf den Rückenflossen.
    picture: zander
  - id: pictures-other-families-22
    text: Welcher spindelförmige Bodenfisch ist abgebildet?
    answer: Zingel
    distractors:
      - Kaulbarsch
      - Gründling
    explanation: Der Zingel aus dem Donaugebiet hat zwei getrennte Rückenflossen, ein unterständiges Maul und dunkle Schrägbinden.
    picture: zingel
  - id: pictures-other-families-23
    text: Welcher Bodenfisch mit schwarzem Fleck auf der ersten Rückenflosse ist zu sehen?
    answer: Schwarzmundgrundel
    distractors:
      - Groppe (Mühlkoppe)
      - Kaulbarsch
    explanation: Die Schwarzmundgrundel hat hoch sitzende Augen, wulstige Lippen und zu einer Saugscheibe verwachsene Bauchflossen.
    picture: round-goby
  - id: pictures-other-families-24
    text: Welcher bunte, scheibenförmige Fisch ist abgebildet?
    answer: Sonnenbarsch
    distractors:
      - Bitterling
      - Flussbarsch
    explanation: Der Sonnenbarsch schillert blaugrün und orange und trägt einen schwarz-roten Fleck am Kiemendeckel.
    picture: pumpkinseed
  - id: pictures-other-families-25
    text: Welcher Fisch mit Barteln und Fettflosse ist hier dargestellt?
    answer: Zwergwels
    distractors:
      - Wels
      - Quappe
    explanation: Der aus Nordamerika stammende Zwergwels hat acht Barteln. Wels und Quappe besitzen keine Fettflosse.
    picture: brown-bullhead
