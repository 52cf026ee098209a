area: 2
topic: Familien, Namen und Herkunft
questions:
  - id: families-and-origin-01
    text: Welche Fischfamilie stellt in deutschen Binnengewässern die meisten Arten?
    answer: Karpfenfische
    distractors:
      - Lachsfische
      - Echte Barsche
    explanation: Zu den Karpfenfischen im weiten Sinn zählen neben Karpfen und Barbe alle Weißfische.
  - id: families-and-origin-02
    text: Welcher Süßwasserfisch gehört zu den Dorschartigen?
    answer: Quappe
    distractors:
      - Groppe
      - Wels
    explanation: Sie ist die einzige Art dieser Gruppe, die dauerhaft im Süßwasser lebt.
  - id: families-and-origin-03
    text: Zu welcher Familie gehört der Zander?
    answer: Echte Barsche
    distractors:
      - Hechte
      - Lachsfische
    explanation: Trotz des Beinamens Hechtbarsch ist er keine Kreuzung. Stachelflosse und Kammschuppen weisen ihn als Barsch aus.
  - id: families-and-origin-04
    text: Welche Gruppe besteht nur aus Salmoniden?
    answer: Huchen, Seesaibling, Lachs
    distractors:
      - Bachforelle, Elritze, Lachs
      - Huchen, Rapfen, Seeforelle
    explanation: Salmoniden tragen eine Fettflosse. Elritze und Rapfen sind Karpfenfische.
  - id: families-and-origin-05
    text: Welche Gruppe besteht nur aus Cypriniden?
    answer: Barbe, Nase, Döbel
    distractors:
      - Brachse, Renke, Hasel
      - Schleie, Quappe, Aland
    explanation: Karpfenfische haben Schlundzähne, eine Rückenflosse und keine Fettflosse. Renke und Quappe gehören nicht dazu.
  - id: families-and-origin-06
    text: Wie sind Bach-, See- und Meerforelle miteinander verwandt?
    answer: Sie sind Formen derselben Art
    distractors:
      - Sie gehören zu drei Familien
      - Sie sind Kreuzungen mit dem Lachs
    explanation: Alle gehören zu Salmo trutta und unterscheiden sich vor allem in Lebensraum und Wanderverhalten.
  - id: families-and-origin-07
    text: Woher stammt die Regenbogenforelle?
    answer: Aus Nordamerika
    distractors:
      - Aus Skandinavien
      - Aus Südostasien
    explanation: Sie wurde um 1880 als Speisefisch nach Deutschland gebracht.
  - id: families-and-origin-08
    text: Welcher Saibling wurde in Europa eingeführt?
    answer: Bachsaibling
    distractors:
      - Seesaibling
      - Tiefseesaibling
    explanation: Er stammt aus dem Osten Nordamerikas und kann mit der Bachforelle um Nahrung und Laichplätze konkurrieren.
  - id: families-and-origin-09
    text: Woher stammen Gras-, Silber- und Marmorkarpfen?
    answer: Aus Ostasien
    distractors:
      - Aus Südamerika
      - Aus Nordafrika
    explanation: Sie wurden eingeführt, um Pflanzen und Algen zu verringern, können Gewässer aber stark schädigen.
  - id: families-and-origin-10
    text: Aus welchem Gebiet kam die Schwarzmundgrundel zu uns?
    answer: Aus dem Schwarzmeerraum
    distractors:
      - Aus den Großen Seen Amerikas
      - Aus dem Nordpolarmeer
    explanation: Sie breitete sich mit Schiffen und über Kanäle aus und besiedelt massenhaft Steinschüttungen.
  - id: families-and-origin-11
    text: Welche Gruppe besteht nur aus gebietsfremden Arten?
    answer: Sonnenbarsch, Zwergwels, Blaubandbärbling
    distractors:
      - Kaulbarsch, Zwergwels, Moderlieschen
      - Sonnenbarsch, Bitterling, Schlammpeitzger
    explanation: Sonnenbarsch und Zwergwels stammen aus Nordamerika, der Blaubandbärbling aus Ostasien.
  - id: families-and-origin-12
    text: Welche Barschartigen sind in Deutschland nur im Donaugebiet heimisch?
    answer: Zingel, Streber, Schrätzer
    distractors:
      - Zander, Kaulbarsch, Zingel
      - Flussbarsch, Streber, Zander
    explanation: Die drei seltenen Bodenfische brauchen strömende Flussabschnitte mit Sand oder Kies.
  - id: families-and-origin-13
    text: Was ist eine Tigerforelle?
    answer: Eine Kreuzung aus Bachforelle und Bachsaibling
    distractors:
      - Eine Kreuzung aus Meerforelle und Regenbogenforelle
      - Eine gestreifte Zuchtform der Äsche
    explanation: Die auffällig gemusterten Mischlinge sind unfruchtbar.
  - id: families-and-origin-14
    text: Welche Fische werden regional Felchen oder Maränen genannt?
    answer: Renken
    distractors:
      - Saiblinge
      - Äschen
    explanation: Alle drei Namen bezeichnen Fische der Gattung Coregonus.
  - id: families-and-origin-15
    text: Welcher Fisch heißt auch Rutte oder Trüsche?
    answer: Quappe
    distractors:
      - Groppe
      - Schmerle
    explanation: Weitere Namen der Quappe sind Aalrutte und Aalquappe. Mit dem Aal ist sie nicht verwandt.
  - id: families-and-origin-16
    text: Welcher Fisch wird in Süddeutschland Aitel genannt?
    answer: Döbel
    distractors:
      - Aland
      - Rapfen
    explanation: Der Aland heißt dort Nerfling, der Rapfen Schied.
  - id: families-and-origin-17
    text: Die Goldorfe ist eine Farbform welcher Art?
    answer: Aland
    distractors:
      - Giebel
      - Schleie
    explanation: Orfe ist ein anderer Name des Alands. Der Goldfisch ist dagegen eng mit dem Giebel verwandt.
  - id: families-and-origin-18
    text: Welche Störart lebt dauerhaft im Süßwasser?
    answer: Sterlet
    distractors:
      - Hausen
      - Europäischer Stör
    explanation: Der Sterlet kommt in der Donau vor und wird nur etwa einen Meter lang.
  - id: families-and-origin-19
    text: Von welchen Fischen stammt echter Kaviar?
    answer: Von Stören
    distractors:
      - Von Lachsen
      - Von Heringen
    explanation: Die Jagd nach dem Rogen und verbaute Flüsse haben fast alle Störarten an den Rand des Aussterbens gebracht.
  - id: families-and-origin-20
    text: Welcher Fisch gehört zu den Schmerlenartigen?
    answer: Steinbeißer
    distractors:
      - Gründling
      - Groppe
    explanation: Auch Schlammpeitzger und Bachschmerle zählen dazu. Alle haben mindestens sechs Barteln.
  - id: families-and-origin-21
    text: Zu welcher Gruppe gehört der Maifisch?
    answer: Heringsartige
    distractors:
      - Karpfenartige
      - Lachsartige
    explanation: Er lebt im Meer von Plankton und steigt im Frühjahr zum Laichen in große Flüsse auf.
  - id: families-and-origin-22
    text: Welcher Name bezeichnet denselben Fisch wie Blei?
    answer: Brachse
    distractors:
      - Plötze
      - Rotfeder
    explanation: Die Brachse heißt auch Brassen. Plötze ist ein Name des Rotauges.
  - id: families-and-origin-23
    text: Welcher Fisch wird auch Schill genannt?
    answer: Zander
    distractors:
      - Rapfen
      - Schleie
    explanation: Der Name ist im Donauraum verbreitet. Nicht zu verwechseln ist er mit dem Schied, dem Rapfen.
  - id: families-and-origin-24
    text: Was ist ein Grashecht?
    answer: Ein junger, grünlicher Hecht
    distractors:
      - Ein pflanzenfressender Hecht
      - Eine Kreuzung mit dem Zander
    explanation: Junge Hechte leben im Kraut der Uferzone und sind dort durch ihre hellgrüne Farbe getarnt.
  - id: families-and-origin-25
    text: Wie heißt die ins Meer wandernde Form der Regenbogenforelle?
    answer: Steelhead
    distractors:
      - Meerforelle
      - Königslachs
    explanation: Die Meerforelle ist dagegen die Wanderform der europäischen Forelle.
  - id: families-and-origin-26
    text: Welcher Kleinfisch wurde mit Besatzfischen aus Ostasien eingeschleppt?
    answer: Blaubandbärbling
    distractors:
      - Dreistachliger Stichling
      - Moderlieschen
    explanation: Er vermehrt sich rasch, frisst Laich und konkurriert mit heimischen Kleinfischen.
  - id: families-and-origin-27
    text: Welche Art gilt weltweit als vom Aussterben bedroht?
    answer: Europäischer Aal
    distractors:
      - Europäischer Wels
      - Flussbarsch
    explanation: Seit etwa 1980 ist die Zahl der ankommenden Glasaale auf einen Bruchteil gesunken.
