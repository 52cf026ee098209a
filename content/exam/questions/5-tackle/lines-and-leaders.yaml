area: 5
topic: Schnüre und Vorfächer
questions:
  - id: lines-and-leaders-01
    text: Was ist eine monofile Schnur?
    answer: Eine Schnur aus einem einzigen Faden
    distractors:
      - Eine Schnur aus verflochtenen Fasern
      - Eine Schnur mit einem Kern aus Blei
    explanation: Monofile Schnur besteht meist aus Polyamid (Nylon). Geflochtene Schnur heißt auch multifil oder polyfil.
  - id: lines-and-leaders-02
    text: Was zeichnet geflochtene Schnur gegenüber Nylon aus?
    answer: Sie dehnt sich kaum
    distractors:
      - Sie ist durchsichtiger
      - Sie federt Stöße besser ab
    explanation: Ohne Dehnung spürt man Köder und Bisse auch auf große Entfernung. Rute und Bremse müssen dafür die Fluchten abfedern.
  - id: lines-and-leaders-03
    text: Welche Schnur trägt bei gleichem Durchmesser am meisten?
    answer: Geflochtenes Polyethylen
    distractors:
      - Monofiles Polyamid
      - Monofiles Fluorocarbon
    explanation: Geflochtene Schnur kann deshalb dünner gewählt werden. An Steinen und Muscheln scheuert sie aber leicht durch.
  - id: lines-and-leaders-04
    text: Welchen Vorteil hat die Dehnung monofiler Schnur?
    answer: Sie puffert Fluchten und Kopfstöße ab
    distractors:
      - Sie überträgt feine Bisse deutlicher
      - Sie erleichtert den Anhieb auf Distanz
    explanation: Die Schnur wirkt wie eine Feder, sodass der Haken seltener ausschlitzt.
  - id: lines-and-leaders-05
    text: Was gibt die Tragkraft einer Schnur an?
    answer: Die Zuglast, bei der sie reißt
    distractors:
      - Das Höchstgewicht des fangbaren Fisches
      - Das beste Wurfgewicht des Köders
    explanation: Mit federnder Rute und Bremse lassen sich auch Fische landen, die schwerer sind als die Tragkraft.
  - id: lines-and-leaders-06
    text: Was bedeutet die Angabe 0,25 auf einer Schnurspule?
    answer: Den Durchmesser in Millimetern
    distractors:
      - Die Tragkraft in Kilogramm
      - Die Dehnung in Prozent
    explanation: Eine monofile Schnur von 0,25 mm trägt je nach Qualität etwa 5 bis 6 kg.
  - id: lines-and-leaders-07
    text: Was lässt Nylonschnur schnell altern?
    answer: Sonnenlicht und Hitze
    distractors:
      - Dunkelheit und Kühle
      - Klares Süßwasser
    explanation: UV-Strahlung macht sie spröde. Man lagert sie kühl und dunkel und erneuert sie regelmäßig.
  - id: lines-and-leaders-08
    text: Was tut man, wenn sich die letzten Meter der Schnur rau anfühlen?
    answer: Das Stück abschneiden und neu montieren
    distractors:
      - Das Stück einfetten und weiterangeln
      - Die Bremse zum Ausgleich etwas fester einstellen
    explanation: Schon kleine Kerben verringern die Tragkraft erheblich. Nach jedem Hänger prüft man die Schnur mit den Fingern.
  - id: lines-and-leaders-09
    text: Was ist ein Vorfach?
    answer: Das Schnurstück zwischen Hauptschnur und Haken
    distractors:
      - Die unterste Schnurlage auf der Spule
      - Das Schnurstück zwischen Rolle und Leitring
    explanation: 'Es wird dem Zielfisch angepasst: fein für scheue Friedfische, bissfest für Hechte.'
  - id: lines-and-leaders-10
    text: Warum ist das Vorfach beim Friedfischangeln schwächer als die Hauptschnur?
    answer: Es soll bei Überlastung zuerst reißen
    distractors:
      - Es soll den Köder schneller sinken lassen
      - Es soll den Drall der Schnur aufnehmen
    explanation: Als Sollbruchstelle verhindert es, dass Pose, Blei und viele Meter Schnur im Wasser bleiben.
  - id: lines-and-leaders-11
    text: Welches Vorfach gehört zum Angeln auf Hecht?
    answer: Stahl oder Titan
    distractors:
      - Dünnes Nylon
      - Weiches Geflecht
    explanation: Hechtzähne durchtrennen gewöhnliche Schnur. Ein bissfestes Vorfach ist auch nötig, wo Hechte als Beifang zu erwarten sind.
  - id: lines-and-leaders-12
    text: Welche Eigenschaften hat Fluorocarbon?
    answer: Es ist abriebfest und im Wasser unauffällig
    distractors:
      - Es schwimmt und ist besonders weich
      - Es löst sich im Wasser nach wenigen Tagen auf
    explanation: Es bricht das Licht ähnlich wie Wasser und sinkt. In üblichen Stärken ist es nicht hechtsicher.
  - id: lines-and-leaders-13
    text: Welche monofile Hauptschnur passt zum Posenangeln auf Rotaugen?
    answer: '0,14 bis 0,18 mm'
    distractors:
      - '0,30 bis 0,35 mm'
      - '0,45 bis 0,50 mm'
    explanation: Für kleine Weißfische genügen etwa 2 bis 3 kg Tragkraft. Dicke Schnur stört die feine Bissanzeige.
  - id: lines-and-leaders-14
    text: Welche monofile Hauptschnur passt zum Karpfenangeln?
    answer: '0,30 bis 0,35 mm'
    distractors:
      - '0,12 bis 0,16 mm'
      - '0,70 bis 0,80 mm'
    explanation: Karpfen kämpfen ausdauernd. Etwa 7 bis 11 kg Tragkraft geben genug Reserve.
  - id: lines-and-leaders-15
    text: Welche monofile Schnur passt zum leichten Spinnfischen auf Forelle und Barsch?
    answer: '0,20 bis 0,25 mm'
    distractors:
      - '0,08 bis 0,10 mm'
      - '0,40 bis 0,45 mm'
    explanation: Mit etwa 3 bis 6 kg Tragkraft lassen sich kleine Köder gut werfen und die Fische sicher drillen.
  - id: lines-and-leaders-16
    text: Welche Tragkraft sollte die Schnur beim Hechtangeln ungefähr haben?
    answer: '8 bis 12 kg'
    distractors:
      - '1 bis 2 kg'
      - '3 bis 4 kg'
    explanation: Das entspricht monofiler Schnur von etwa 0,30 bis 0,40 mm. Schwere Köder verlangen noch mehr Reserve.
  - id: lines-and-leaders-17
    text: Für welchen Fisch ist eine geflochtene Schnur mit 50 kg Tragkraft angemessen?
    answer: Wels
    distractors:
      - Zander
      - Barbe
    explanation: Welse können über zwei Meter lang werden. Auch Haken, Wirbel, Rute und Rolle müssen dieser Last gewachsen sein.
  - id: lines-and-leaders-18
    text: Warum wählt man zum Aalangeln eine kräftige Schnur?
    answer: Er setzt sich leicht an Hindernissen fest
    distractors:
      - Er springt im Drill mehrmals hoch aus dem Wasser
      - Er nimmt nur sehr schwere Köder
    explanation: Aale setzen sich mit dem Schwanz fest. Üblich ist monofile Schnur von etwa 0,30 bis 0,35 mm.
  - id: lines-and-leaders-19
    text: Wozu dient eine Schlagschnur?
    answer: Sie fängt die Last kräftiger Würfe ab
    distractors:
      - Sie zeigt sehr vorsichtige Bisse deutlicher an
      - Sie füllt den Kern der Spule auf
    explanation: Die stärkere Schnur wird vor die Hauptschnur geknüpft und schützt auch vor Abrieb an Muscheln und Steinen.
  - id: lines-and-leaders-20
    text: Wie wirkt sich eine dickere Schnur auf den Wurf aus?
    answer: Die Wurfweite sinkt
    distractors:
      - Die Wurfweite steigt
      - Die Wurfweite bleibt gleich
    explanation: Dicke Schnur reibt stärker an Spulenrand und Ringen und bietet Wind und Strömung mehr Angriffsfläche.
  - id: lines-and-leaders-21
    text: Was ist eine Perücke?
    answer: Ein Gewirr aus Schnurschlingen
    distractors:
      - Ein Federbüschel am Drilling
      - Eine Schutzhülle für die Spule
    explanation: Sie entsteht durch Drall, lockere Wicklungen oder eine überfüllte Spule.
  - id: lines-and-leaders-22
    text: Wodurch entsteht Schnurdrall an der Stationärrolle?
    answer: Durch Kurbeln bei durchrutschender Bremse
    distractors:
      - Durch Aufspulen unter leichter Spannung
      - Durch einen vorgeschalteten Wirbel
    explanation: Jede Umdrehung des Bügels verdreht dann die Schnur, ohne sie einzuholen. Auch rotierende Köder erzeugen Drall.
  - id: lines-and-leaders-23
    text: Was bestimmt die Belastbarkeit einer gesamten Montage?
    answer: Ihr schwächstes Teil
    distractors:
      - Die Stärke der Hauptschnur
      - Der Mittelwert aller Teile
    explanation: Schnur, Knoten, Wirbel, Vorfach und Haken müssen aufeinander abgestimmt sein.
  - id: lines-and-leaders-24
    text: Warum entfettet man beim Posenangeln im Wind die Schnur?
    answer: Damit sie unter die Oberfläche sinkt
    distractors:
      - Damit sie hoch auf dem Wasser schwimmt
      - Damit sie sich stärker dehnen kann
    explanation: Eine schwimmende Schnur bildet im Wind einen Bogen und zieht die Pose vom Platz.
  - id: lines-and-leaders-25
    text: Was versteht man unter dem Memory-Effekt einer Schnur?
    answer: Sie behält die Windungen der Spule bei
    distractors:
      - Sie passt ihre Farbe nach und nach dem Wasser an
      - Sie wird mit jedem Drill tragfähiger
    explanation: Vor allem steife, alte monofile Schnur springt in Kringeln von der Rolle und sollte ersetzt werden.
  - id: lines-and-leaders-26
    text: Was kennzeichnet ein gutes Welsvorfach?
    answer: Hohe Abriebfestigkeit
    distractors:
      - Geringer Durchmesser
      - Starke Leuchtfarbe
    explanation: Die Bürstenzähne des Welses wirken wie Schleifpapier. Man nimmt dickes Geflecht oder sehr starkes Monofil.
  - id: lines-and-leaders-27
    text: Wie löst man einen festen Hänger möglichst gefahrlos?
    answer: Mit gestreckter Schnur ziehen und das Gesicht abwenden
    distractors:
      - Mit stark gebogener Rute ruckartig reißen
      - Die Schnur mehrmals um die bloße Hand wickeln und zerren
    explanation: Der Köder kann zurückschnellen, und gespannte Schnur schneidet in die Haut. Man wickelt sie um ein Holzstück.
  - id: lines-and-leaders-28
    text: Warum kommt unter geflochtene Schnur oft eine Lage Monofil auf die Spule?
    answer: Damit das Geflecht auf dem Kern nicht durchrutscht
    distractors:
      - Damit sich die Tragkraft des Geflechts im Drill verdoppelt
      - Damit das Geflecht schneller sinkt
    explanation: Die Unterfütterung gibt dem glatten Geflecht Halt und füllt zugleich eine tiefe Spule auf.
  - id: lines-and-leaders-29
    text: Welche monofile Schnur passt zum Angeln auf Schleien am Krautrand?
    answer: Etwa 0,25 mm
    distractors:
      - Etwa 0,10 mm
      - Etwa 0,60 mm
    explanation: Schleien beißen vorsichtig, flüchten aber kräftig ins Kraut. Rund 5 kg Tragkraft sind ein guter Mittelweg.
  - id: lines-and-leaders-30
    text: Welche monofile Schnur passt zum Grundangeln auf Zander?
    answer: '0,25 bis 0,30 mm'
    distractors:
      - '0,10 bis 0,14 mm'
      - '0,55 bis 0,60 mm'
    explanation: Zander reagieren empfindlich auf Widerstand. Etwa 5 bis 8 kg Tragkraft reichen für den Drill aus.
