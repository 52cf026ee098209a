area: 4
topic: Artenschutz und gebietsfremde Arten
questions:
  - id: species-protection-01
    text: Worüber informiert eine Rote Liste?
    answer: Über den Gefährdungsgrad von Arten
    distractors:
      - Über die Schonzeiten der Fischarten
      - Über meldepflichtige Fischseuchen
    explanation: Rote Listen sind wissenschaftliche Gutachten. Fangverbote ergeben sich erst aus Gesetzen und Verordnungen.
  - id: species-protection-02
    text: Was bedeutet die Kategorie 1 der deutschen Roten Listen?
    answer: Vom Aussterben bedroht
    distractors:
      - Ausgestorben oder verschollen
      - Derzeit nicht gefährdet
    explanation: Kategorie 0 heißt ausgestorben oder verschollen, 2 stark gefährdet und 3 gefährdet.
  - id: species-protection-03
    text: Was ist die Hauptursache für den Rückgang vieler Flussfischarten?
    answer: Verbauung und Verlust von Lebensraum
    distractors:
      - Der Fraß durch Eisvögel und Ringelnattern
      - Die Entnahme von Köderfischen
    explanation: Wehre, Begradigung und Verschlammung nehmen ihnen Laichplätze und Wanderwege. Artenschutz ist deshalb vor allem Lebensraumschutz.
  - id: species-protection-04
    text: Was sind Neozoen?
    answer: Vom Menschen eingebrachte gebietsfremde Tiere
    distractors:
      - Frisch geschlüpfte Larven von Wassertieren
      - Neu unter Schutz gestellte heimische Tiere
    explanation: Gebietsfremde Pflanzen heißen Neophyten. Verdrängen solche Arten heimische, nennt man sie invasiv.
  - id: species-protection-06
    text: Welche heimische Schildkröte ist streng geschützt und vom Aussterben bedroht?
    answer: Europäische Sumpfschildkröte
    distractors:
      - Rotwangen-Schmuckschildkröte
      - Nordamerikanische Schnappschildkröte
    explanation: Sie lebt in stillen, pflanzenreichen Gewässern. Die beiden anderen Arten stammen aus Amerika und wurden ausgesetzt.
  - id: species-protection-08
    text: Warum dürfen Goldfische aus dem Gartenteich nicht in einem See ausgesetzt werden?
    answer: Sie gefährden heimische Arten
    distractors:
      - Sie sind für Hechte und Reiher giftig
      - Sie entziehen dem Wasser den Kalk
    explanation: Ausgesetzte Zierfische konkurrieren mit heimischen Fischen, fressen Amphibienlarven und schleppen Krankheiten ein.
  - id: species-protection-09
    text: Warum sollen Köderfische aus dem beangelten Gewässer stammen?
    answer: Damit keine Erreger eingeschleppt werden
    distractors:
      - Damit sie am Haken länger frisch bleiben
      - Damit sie im Wasser schneller absinken
    explanation: Auch tote Fische können Viren und Parasiten übertragen.
  - id: species-protection-10
    text: Welche Uferpflanze ist ein invasiver Neophyt?
    answer: Drüsiges Springkraut
    distractors:
      - Sumpf-Dotterblume
      - Gewöhnlicher Blutweiderich
    explanation: Das Springkraut und der Japanische Staudenknöterich überwuchern Ufer und verdrängen heimische Stauden.
  - id: species-protection-11
    text: Welche Pflanze am Ufer verursacht bei Berührung und Sonnenlicht schwere Hautschäden?
    answer: Riesen-Bärenklau
    distractors:
      - Echte Brunnenkresse
      - Breitblättriger Rohrkolben
    explanation: Der Saft der bis über drei Meter hohen Staude aus dem Kaukasus führt im Licht zu verbrennungsartigen Blasen.
  - id: species-protection-12
    text: Welche Pflanzen sind besonders geschützt und dürfen nicht gepflückt werden?
    answer: Weiße Seerose und Sumpf-Schwertlilie
    distractors:
      - Wasserpest und Kleine Wasserlinse
      - Brennnessel und Rohrglanzgras
    explanation: Besonders geschützt sind auch Gelbe Teichrose, Krebsschere und Fieberklee.
  - id: species-protection-13
    text: Welche heimischen Amphibien stehen unter besonderem Schutz?
    answer: Alle Arten
    distractors:
      - Nur die Molche
      - Nur die Laubfrösche
    explanation: Frösche, Kröten, Unken, Molche und Salamander sind samt Laich und Larven geschützt und kommen als Köder nicht in Frage.
  - id: species-protection-14
    text: Woran erkennt man den Eisvogel?
    answer: An blauem Rücken und orangefarbenem Bauch
    distractors:
      - An schwarzem Gefieder und weißem Stirnschild
      - An grauem Rücken und langem, wippendem Schwanz
    explanation: Der streng geschützte Stoßtaucher erbeutet Kleinfische von einer Sitzwarte aus. Das weiße Stirnschild trägt das Blässhuhn.
  - id: species-protection-15
    text: Was tut man mit einer lebenden Großmuschel, die am Haken hängt?
    answer: Man löst sie und legt sie ins Wasser zurück
    distractors:
      - Man öffnet sie und nutzt sie als Köder
      - Man legt sie für die Vögel ans Ufer
    explanation: Die heimischen Teich- und Flussmuscheln sind geschützt. Sie filtern das Wasser und ermöglichen dem Bitterling die Fortpflanzung.
  - id: species-protection-16
    text: Welcher geschützte Singvogel taucht in schnellen Bächen nach Insektenlarven?
    answer: Wasseramsel
    distractors:
      - Bachstelze
      - Rohrammer
    explanation: Der braune Vogel mit weißem Brustlatz zeigt saubere, strukturreiche Bäche an.
  - id: species-protection-17
    text: Wie breitete sich die Schwarzmundgrundel in deutschen Flüssen aus?
    answer: Mit Schiffen und über Kanäle
    distractors:
      - Durch Besatz als Speisefisch
      - Durch Laichzüge aus dem Atlantik
    explanation: Die Grundel aus dem Schwarzmeerraum besiedelt Steinschüttungen, frisst Laich und verdrängt heimische Bodenfische.
  - id: species-protection-18
    text: Welche Fischart war im Rhein ausgestorben und wird dort wieder angesiedelt?
    answer: Atlantischer Lachs
    distractors:
      - Europäischer Wels
      - Nördlicher Kaulbarsch
    explanation: Erfolg hat das nur, wo Wanderwege frei und Kieslaichplätze intakt sind. Ähnliche Programme gibt es für Maifisch und Stör.
  - id: species-protection-19
    text: Woran erkennt man ein Biberrevier?
    answer: An kegelförmig benagten Baumstämmen
    distractors:
      - An Haufen geknackter Muschelschalen
      - An Kot mit Schuppen und Gräten
    explanation: Biber sowie ihre Burgen sind streng geschützt. Kot mit Fischresten stammt vom Otter, Muschelhaufen vom Bisam.
  - id: species-protection-20
    text: Welcher eingeschleppte Marder jagt an Gewässern Fische, Krebse und Vogelbrut?
    answer: Mink
    distractors:
      - Iltis
      - Hermelin
    explanation: Der Amerikanische Nerz entkam aus Pelztierfarmen. Iltis und Hermelin sind heimisch.
  - id: species-protection-21
    text: Wie darf ein Angler von sich aus auf einen Graureiher am Vereinsgewässer reagieren?
    answer: Er duldet ihn als Teil der Natur
    distractors:
      - Er fängt ihn mit einer Lebendfalle
      - Er entfernt sein Gelege
    explanation: Auch fischfressende Vögel sind geschützt. Über Ausnahmen bei erheblichen Schäden entscheidet das Landesrecht oder die Behörde.
