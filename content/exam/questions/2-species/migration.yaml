area: 2
topic: Wanderfische
questions:
  - id: migration-01
    text: Wo laicht der Europäische Aal?
    answer: In der Sargassosee
    distractors:
      - In der Ostsee
      - Im Mittelmeer
    explanation: Das Laichgebiet liegt im Westatlantik, über 5.000 km von Europas Küsten entfernt.
  - id: migration-02
    text: Wie heißt die Larve des Aals?
    answer: Weidenblattlarve
    distractors:
      - Schwimmlarve
      - Rattenschwanzlarve
    explanation: Die flache, durchsichtige Larve wird auch Leptocephalus genannt.
  - id: migration-03
    text: Wie gelangen Aallarven nach Europa?
    answer: Mit dem Golfstrom
    distractors:
      - Im Schwarm der Elterntiere
      - Angeheftet an Wanderfische
    explanation: Die Reise über den Atlantik dauert bis zu drei Jahre.
  - id: migration-04
    text: Was ist ein Glasaal?
    answer: Ein durchsichtiger Jungaal an der Küste
    distractors:
      - Ein laichreifer Aal auf dem Weg ins Meer
      - Ein Aal mit krankhaft getrübten Augen
    explanation: Vor Europa wandelt sich die Larve zum etwa 7 cm langen Glasaal. Als Steigaal zieht er dann flussaufwärts.
  - id: migration-05
    text: Woran erkennt man einen Blankaal?
    answer: An silbrigem Bauch und großen Augen
    distractors:
      - An gelbem Bauch und kleinen Augen
      - An roten Flossen und Laichhaken
    explanation: Der abwandernde Aal stellt das Fressen ein und lebt von seinem Fett.
  - id: migration-06
    text: Wie nennt man den Aal während seiner Wachstumsjahre im Süßwasser?
    answer: Gelbaal
    distractors:
      - Blankaal
      - Glasaal
    explanation: Der Gelbaal frisst viele Jahre lang, ehe er sich zum Blankaal wandelt.
  - id: migration-07
    text: Wann wandern die meisten Blankaale flussabwärts?
    answer: In dunklen Herbstnächten
    distractors:
      - An sonnigen Frühlingstagen
      - Bei Niedrigwasser im Sommer
    explanation: Steigendes Wasser löst die Wanderung aus. Viele Aale geraten dabei in Turbinen.
  - id: migration-08
    text: Wie oft laicht ein Aal in seinem Leben?
    answer: Einmal
    distractors:
      - Alle zwei Jahre
      - Jedes Jahr
    explanation: Nach dem Laichen sterben die Tiere. Kein Altaal kehrt nach Europa zurück.
  - id: migration-09
    text: Welches Geschlecht hat ein 80 cm langer Aal?
    answer: Er ist weiblich
    distractors:
      - Er ist männlich
      - Er ist ein Zwitter
    explanation: Männliche Aale werden kaum länger als 50 cm.
  - id: migration-10
    text: Woher stammen Aale für den Besatz?
    answer: Aus Wildfängen von Glasaalen
    distractors:
      - Aus abgestreiften Zuchtaalen
      - Aus Laichteichen an der Küste
    explanation: Der Aal lässt sich bisher nicht in wirtschaftlichem Maßstab nachzüchten. Auch Farmaale wurden als Glasaale gefangen.
  - id: migration-11
    text: Wo laicht der Atlantische Lachs?
    answer: In kiesigen Flussoberläufen
    distractors:
      - In Seegraswiesen der Küste
      - In der Tiefsee vor Grönland
    explanation: Er kehrt aus dem Meer in sein Geburtsgewässer zurück und laicht dort im Spätherbst.
  - id: migration-12
    text: Was ist ein Smolt?
    answer: Ein ins Meer abwandernder Junglachs
    distractors:
      - Ein abgelaichter Altlachs
      - Eine Lachslarve mit Dottersack
    explanation: Nach ein bis drei Jahren im Fluss wird der gefleckte Parr silbrig und stellt sich auf Salzwasser um.
  - id: migration-13
    text: Wovon lebt der Lachs während des Laichaufstiegs?
    answer: Von seinen Körperreserven
    distractors:
      - Von jungen Weißfischen
      - Von Insektenlarven
    explanation: Im Süßwasser frisst er praktisch nicht. Viele Lachse sterben nach dem Laichen an Erschöpfung.
  - id: migration-14
    text: Was ist ein Kelt?
    answer: Ein abgelaichter Lachs
    distractors:
      - Ein einjähriger Lachs
      - Ein unfruchtbarer Lachs
    explanation: Kelts sind stark abgemagert. Nur wenige erreichen wieder das Meer und laichen ein weiteres Mal.
  - id: migration-15
    text: Wo wächst die Meerforelle zur vollen Größe heran?
    answer: In küstennahen Meeresgebieten
    distractors:
      - In tiefen Voralpenseen
      - In kleinen Quellbächen
    explanation: Sie frisst dort Fische und Garnelen und steigt zum Laichen in Flüsse und Bäche auf.
  - id: migration-16
    text: Welche Gruppe steigt zum Laichen aus dem Meer in Flüsse auf?
    answer: Maifisch, Stör, Meerneunauge
    distractors:
      - Aal, Flunder, Scholle
      - Huchen, Äsche, Bachneunauge
    explanation: Diese anadromen Arten sind durch Wehre und Flussausbau selten geworden.
  - id: migration-17
    text: Welches Neunauge bleibt zeitlebens im Süßwasser?
    answer: Bachneunauge
    distractors:
      - Flussneunauge
      - Meerneunauge
    explanation: Fluss- und Meerneunauge verbringen ihre Fressphase im Meer.
  - id: migration-18
    text: Wovon ernähren sich Meerneunaugen im Meer?
    answer: Von Blut und Gewebe anderer Fische
    distractors:
      - Von Algen auf Steinen
      - Von Muscheln und Schnecken
    explanation: Sie saugen sich an Fischen fest und raspeln die Haut mit Hornzähnen auf.
  - id: migration-19
    text: Was frisst das erwachsene Bachneunauge?
    answer: Nichts mehr
    distractors:
      - Fischblut
      - Bachflohkrebse
    explanation: Bei der Umwandlung bildet sich sein Darm zurück. Es lebt nur noch bis zum Laichen.
  - id: migration-20
    text: Welcher Fisch zieht am Ende des Winters in großen Schwärmen in die Unterelbe?
    answer: Stint
    distractors:
      - Huchen
      - Makrele
    explanation: Der Stint laicht im zeitigen Frühjahr über sandigem Grund der Unterläufe.
  - id: migration-21
    text: Welcher Verwandte der Renken steigt aus der Nordsee in Flüsse auf?
    answer: Schnäpel
    distractors:
      - Finte
      - Blaufelchen
    explanation: Der Nordseeschnäpel hat eine nasenartig verlängerte Schnauze. Er war in Deutschland verschwunden und wird wieder angesiedelt.
  - id: migration-22
    text: Welcher nahe Verwandte des Maifischs trägt eine Reihe dunkler Flecken?
    answer: Finte
    distractors:
      - Zope
      - Sprotte
    explanation: Die Finte laicht im Gezeitenbereich der Flüsse, der Maifisch zieht viel weiter stromauf.
