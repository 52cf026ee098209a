area: 6
topic: Tierschutzrecht des Bundes
questions:
  - id: federal-animal-welfare-01
    text: Was verlangt das Tierschutzgesetz, bevor einem Tier Schmerzen, Leiden oder Schäden zugefügt werden dürfen?
    answer: Einen vernünftigen Grund
    distractors:
      - Eine Anzeige beim Veterinäramt
      - Die Zustimmung eines Zeugen
    explanation: Ohne vernünftigen Grund ist jede solche Beeinträchtigung verboten. Beim Angeln kommen dafür vor allem der Verzehr und die Hege in Betracht.
    source: § 1 TierSchG
  - id: federal-animal-welfare-02
    text: Welches Gesetz schützt Leben und Wohlbefinden des Tieres als Mitgeschöpf?
    answer: Das Tierschutzgesetz
    distractors:
      - Das Tiergesundheitsgesetz
      - Das Bundesnaturschutzgesetz
    explanation: Das Tierschutzgesetz schützt das einzelne Tier. Im Naturschutzrecht geht es dagegen vor allem um Arten und Lebensräume.
    source: § 1 TierSchG
  - id: federal-animal-welfare-03
    text: Wer darf nach dem Tierschutzgesetz ein Wirbeltier töten?
    answer: Wer die nötigen Kenntnisse und Fähigkeiten hat
    distractors:
      - Wer volljährig und voll geschäftsfähig ist
      - Wer das Tier rechtmäßig erworben hat
    explanation: Das Gesetz knüpft das Töten an Wissen und Können, damit das Tier nicht unnötig leidet. Alter oder Eigentum ersetzen das nicht.
    source: § 4 Abs. 1 TierSchG
  - id: federal-animal-welfare-04
    text: Wie wird das Töten eines Fisches ohne vernünftigen Grund rechtlich eingeordnet?
    answer: Als Straftat
    distractors:
      - Als bloße Ordnungswidrigkeit
      - Als straflose Unsitte
    explanation: Fische sind Wirbeltiere, und deren grundlose Tötung stellt das Tierschutzgesetz unter Strafe.
    source: § 17 Nr. 1 TierSchG
  - id: federal-animal-welfare-05
    text: Welche Freiheitsstrafe droht nach dem Tierschutzgesetz höchstens für Tierquälerei?
    answer: Drei Jahre
    distractors:
      - Sechs Monate
      - Zehn Jahre
    explanation: Wer einem Wirbeltier aus Rohheit oder länger anhaltend erhebliche Schmerzen oder Leiden zufügt, riskiert Geldstrafe oder bis zu drei Jahre Haft.
    source: § 17 TierSchG
  - id: federal-animal-welfare-06
    text: Welches Tier fällt unter die Strafvorschrift des Tierschutzgesetzes gegen Tierquälerei?
    answer: Das Rotauge
    distractors:
      - Der Tauwurm
      - Die Teichmuschel
    explanation: Die Strafvorschrift gilt nur für Wirbeltiere, also auch für Fische. Das allgemeine Verbot grundloser Schädigung gilt dagegen für alle Tiere.
    source: §§ 1, 17 TierSchG
  - id: federal-animal-welfare-07
    text: Ein Angler fügt einem Fisch vorsätzlich länger anhaltende erhebliche Leiden zu. Was gilt?
    answer: Er kann sich nach dem Tierschutzgesetz strafbar machen
    distractors:
      - Er bleibt straflos, wenn der Fisch überlebt
      - Er bleibt straflos, wenn er einen Fischereischein hat
    explanation: Strafbar ist schon das Zufügen solcher Leiden. Auf den Tod des Fisches kommt es nicht an.
    source: § 17 Nr. 2 TierSchG
  - id: federal-animal-welfare-08
    text: Was sagt das Tierschutzgesetz zum Aussetzen von Aquarienfischen, die man loswerden will?
    answer: Es ist verboten
    distractors:
      - Es ist im Sommer erlaubt
      - Es ist bei Kleinfischen erlaubt
    explanation: Ein Tier in menschlicher Obhut darf nicht ausgesetzt werden, um sich seiner zu entledigen.
    source: § 3 Satz 1 Nr. 3 TierSchG
  - id: federal-animal-welfare-09
    text: Wie hoch kann die Geldbuße bei schweren Ordnungswidrigkeiten nach dem Tierschutzgesetz höchstens sein?
    answer: 25.000 Euro
    distractors:
      - 1.000 Euro
      - 500.000 Euro
    explanation: Für die schwereren Verstöße, etwa das vorschriftswidrige Töten eines Wirbeltieres, reicht der Rahmen bis 25.000 Euro.
    source: § 18 Abs. 4 TierSchG
  - id: federal-animal-welfare-10
    text: Welche Pflicht trifft nach dem Tierschutzgesetz jeden, der Fische hält?
    answer: Er muss sie verhaltensgerecht unterbringen
    distractors:
      - Er muss sie einzeln kennzeichnen lassen
      - Er muss sie jährlich dem Tierarzt vorstellen
    explanation: Halter müssen Tiere ihrer Art entsprechend ernähren, pflegen und unterbringen.
    source: § 2 TierSchG
  - id: federal-animal-welfare-11
    text: Welche Vorschrift regelt bundesweit, wie Fische zu betäuben und zu töten sind?
    answer: Die Tierschutz-Schlachtverordnung
    distractors:
      - Die Bundesartenschutzverordnung
      - Die Oberflächengewässerverordnung
    explanation: Die Tierschutz-Schlachtverordnung nennt die zulässigen Betäubungsverfahren und die wenigen Ausnahmen.
    source: § 12 Abs. 10 TierSchlV
  - id: federal-animal-welfare-12
    text: Zu welchem Zeitpunkt verlangt die Tierschutz-Schlachtverordnung die Betäubung eines Fisches?
    answer: Unmittelbar vor dem Töten
    distractors:
      - Unmittelbar nach dem Kiemenschnitt
      - Spätestens vor dem Ausnehmen
    explanation: Der Fisch soll vom Töten nichts mehr wahrnehmen. Deshalb steht die Betäubung direkt davor.
    source: § 12 Abs. 10 Satz 1 TierSchlV
  - id: federal-animal-welfare-13
    text: Für welche Fische lässt das Bundesrecht ein Töten ohne Betäubung nach festgelegtem Verfahren zu?
    answer: Für Aale und Plattfische
    distractors:
      - Für Hechte und Zander
      - Für Karpfen und Schleien
    explanation: Nur für diese beiden Gruppen nennt die Verordnung eigene Verfahren, bei denen die Wirbelsäule durchtrennt wird.
    source: § 12 Abs. 10 Satz 2 TierSchlV
  - id: federal-animal-welfare-14
    text: Bis zu wie vielen Aalen am Tag gilt die Ausnahme von der Betäubungspflicht?
    answer: Bis zu 30
    distractors:
      - Bis zu 5
      - Bis zu 100
    explanation: Die Ausnahme ist für kleine Mengen gedacht. Wer mehr als 30 Aale am Tag fängt und verarbeitet, muss betäuben.
    source: § 12 Abs. 10 Satz 2 Nr. 2 TierSchlV
  - id: federal-animal-welfare-15
    text: Was muss laut Verordnung bei einem unbetäubten Aal sofort auf den Stich durch die Wirbelsäule folgen?
    answer: Das Herausnehmen der Eingeweide samt Herz
    distractors:
      - Das Einlegen in eine kräftige Salzlösung
      - Das Abziehen der Haut vom Kopf her
    explanation: Der Stich allein genügt nicht. Erst zusammen mit dem sofortigen Ausnehmen einschließlich des Herzens ist das Verfahren zulässig.
    source: § 12 Abs. 10 Satz 2 Nr. 2 TierSchlV
  - id: federal-animal-welfare-16
    text: Was muss der Schnitt durchtrennen, mit dem ein Plattfisch ohne Betäubung getötet werden darf?
    answer: Kehle und Wirbelsäule
    distractors:
      - Schwanzwurzel und Seitenlinie
      - Bauchdecke und Darm
    explanation: Zulässig ist nur ein schneller Schnitt, der Kehle und Wirbelsäule zugleich durchtrennt.
    source: § 12 Abs. 10 Satz 2 Nr. 1 TierSchlV
  - id: federal-animal-welfare-17
    text: Welches Betäubungsverfahren für Fische lässt die Tierschutz-Schlachtverordnung zu?
    answer: Den stumpfen Schlag auf den Kopf
    distractors:
      - Das langsame Abkühlen in Eiswasser
      - Das Liegenlassen an der Luft
    explanation: Der Kopfschlag wirkt sofort. Kälte oder Sauerstoffmangel lassen den Fisch lange leiden und sind keine zugelassene Betäubung.
    source: Anlage 1 Nr. 5.3 und 9.2 TierSchlV
  - id: federal-animal-welfare-18
    text: Welches Verfahren sieht das Bundesrecht zum Töten von Speisekrebsen vor?
    answer: Einlegen in stark kochendes Wasser
    distractors:
      - Langsames Erhitzen in kaltem Wasser
      - Einfrieren in der Tiefkühltruhe
    explanation: Das Wasser muss die Tiere ganz bedecken und weiter stark kochen, damit der Tod rasch eintritt.
    source: § 12 Abs. 11 TierSchlV
  - id: federal-animal-welfare-19
    text: Welche Art, lebende Speisekrebse aufzubewahren, ist ausdrücklich verboten?
    answer: Die Lagerung auf Eis
    distractors:
      - Die Haltung in belüftetem Wasser
      - Die Haltung im Durchflussbecken
    explanation: Lebende Krebstiere gehören ins Wasser. Auf Eis dürfen sie nicht liegen.
    source: § 10 TierSchlV
  - id: federal-animal-welfare-20
    text: Wie oft sind lebend aufbewahrte Speisefische nach Bundesrecht mindestens zu kontrollieren?
    answer: Jeden Morgen und jeden Abend
    distractors:
      - Jeden zweiten Tag zur Mittagszeit
      - Einmal in jeder Woche
    explanation: Befinden und Gesundheit sind zweimal täglich zu prüfen, damit kranke und tote Tiere schnell entfernt werden.
    source: § 9 Abs. 2 TierSchlV
  - id: federal-animal-welfare-21
    text: Was schreibt die Tierschutz-Schlachtverordnung für untereinander unverträgliche Fische im Behälter vor?
    answer: Sie sind getrennt zu halten
    distractors:
      - Sie sind reichlich zu füttern
      - Sie sind dunkel zu halten
    explanation: Im engen Behälter können Fische einander nicht ausweichen. Unverträgliche Tiere müssen deshalb getrennt werden.
    source: § 9 Abs. 1 TierSchlV
