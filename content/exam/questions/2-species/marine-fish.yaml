area: 2
topic: Meeresfische
questions:
  - id: marine-fish-01
    text: Woran erkennt man den Dorsch?
    answer: An Kinnbartel und heller Seitenlinie
    distractors:
      - An Fettflosse und roten Tupfen
      - An Stachelflosse und Querbinden
    explanation: Sein Oberkiefer steht vor, und die Flanken sind marmoriert.
  - id: marine-fish-02
    text: Wie viele Rückenflossen hat der Dorsch?
    answer: Drei
    distractors:
      - Zwei
      - Eine
    explanation: Drei Rücken- und zwei Afterflossen haben auch Schellfisch, Köhler und Wittling.
  - id: marine-fish-03
    text: Welcher Name bezeichnet dieselbe Art wie Dorsch?
    answer: Kabeljau
    distractors:
      - Seelachs
      - Schellfisch
    explanation: An der Ostsee heißt der Fisch Dorsch, an Nordsee und Atlantik meist Kabeljau.
  - id: marine-fish-04
    text: Welcher Fisch wird als Seelachs verkauft?
    answer: Köhler
    distractors:
      - Meerforelle
      - Leng
    explanation: Der Köhler ist ein Dorschfisch und mit dem Lachs nicht näher verwandt.
  - id: marine-fish-05
    text: Welcher Dorschfisch hat eine schwarze Seitenlinie und einen dunklen Fleck über der Brustflosse?
    answer: Schellfisch
    distractors:
      - Köhler
      - Kabeljau
    explanation: Bei Kabeljau und Köhler ist die Seitenlinie hell.
  - id: marine-fish-06
    text: Welcher Meeresfisch hat grüne Gräten?
    answer: Hornhecht
    distractors:
      - Makrele
      - Hering
    explanation: Die Farbe stammt von einem harmlosen Farbstoff. Typisch sind auch seine schnabelartigen Kiefer.
  - id: marine-fish-07
    text: Wann kommt der Hornhecht zum Laichen an die deutsche Ostseeküste?
    answer: Im Mai zur Rapsblüte
    distractors:
      - Im Oktober zum Laubfall
      - Im Januar bei Frost
    explanation: Er heftet seine Eier im Flachwasser an Seegras und Algen.
  - id: marine-fish-08
    text: Woran erkennt man die Makrele?
    answer: An Wellenstreifen und kleinen Flösseln
    distractors:
      - An Kinnbartel und rundem Schwanz
      - An Knochenhöckern und Saugscheibe
    explanation: Die Flössel stehen oben und unten vor der Schwanzflosse. Der schnelle Schwarmfisch hat keine Schwimmblase.
  - id: marine-fish-09
    text: Wovon ernährt sich der Hering?
    answer: Von tierischem Plankton
    distractors:
      - Von Muscheln
      - Von Seegras und Tang
    explanation: Der Schwarmfisch frisst vor allem Ruderfußkrebse und ist selbst wichtige Beute für Dorsch und Seevögel.
  - id: marine-fish-10
    text: Wann laicht der Hering an der deutschen Ostseeküste hauptsächlich?
    answer: Im Frühjahr
    distractors:
      - Im Hochsommer
      - Zum Jahresende
    explanation: Von März bis Mai ziehen die Schwärme in Bodden und Förden und kleben ihre Eier an Wasserpflanzen.
  - id: marine-fish-11
    text: Wie unterscheidet man die Flunder von der Scholle?
    answer: An rauen Hautwarzen entlang der Seitenlinie
    distractors:
      - An einer kurzen Bartel unterhalb des Unterkiefers
      - An einer Fettflosse vor dem Schwanz
    explanation: Die Scholle fühlt sich glatt an. Rötliche Flecken können beide Arten tragen.
  - id: marine-fish-12
    text: Welcher Plattfisch hat glatte Haut und leuchtend orange Flecken?
    answer: Scholle
    distractors:
      - Kliesche
      - Steinbutt
    explanation: Die Scholle heißt auch Goldbutt. Hinter ihren Augen verläuft eine Reihe knöcherner Höcker.
  - id: marine-fish-13
    text: Woran erkennt man die Kliesche?
    answer: Am Bogen der Seitenlinie über der Brustflosse
    distractors:
      - An den Knochenhöckern auf der Oberseite
      - An der dunkel gefärbten Blindseite
    explanation: Bei Scholle und Flunder verläuft die Seitenlinie fast gerade.
  - id: marine-fish-14
    text: Welcher Plattfisch ist fast kreisrund und trägt Knochenhöcker statt Schuppen?
    answer: Steinbutt
    distractors:
      - Seezunge
      - Glattbutt
    explanation: Der Steinbutt ist ein Raubfisch, dessen Augen auf der linken Körperseite liegen.
  - id: marine-fish-15
    text: Wie sehen frisch geschlüpfte Plattfische aus?
    answer: Sie haben auf jeder Seite ein Auge
    distractors:
      - Sie haben beide Augen auf einer Seite
      - Sie haben noch gar keine Augen
    explanation: Die Larven schwimmen aufrecht. Erst später wandert ein Auge auf die künftige Oberseite.
  - id: marine-fish-16
    text: Welcher Fisch der Nord- und Ostsee hat gefährliche Giftstacheln?
    answer: Petermännchen
    distractors:
      - Sandaal
      - Wittling
    explanation: Die Stacheln sitzen in der ersten Rückenflosse und am Kiemendeckel. Ein Stich ist sehr schmerzhaft und sollte ärztlich behandelt werden.
  - id: marine-fish-17
    text: Welcher Küstenfisch bringt lebende Junge zur Welt?
    answer: Aalmutter
    distractors:
      - Seehase
      - Hornhecht
    explanation: Die Jungen sehen wie winzige Aale aus. Mit dem Aal ist die Aalmutter aber nicht verwandt.
  - id: marine-fish-18
    text: Welcher plumpe Meeresfisch hat eine Saugscheibe am Bauch?
    answer: Seehase
    distractors:
      - Knurrhahn
      - Seeskorpion
    explanation: Sein Rogen kommt gefärbt als Deutscher Kaviar in den Handel.
  - id: marine-fish-19
    text: Welcher Küstenfisch hat dicke Lippen und weidet Algen ab?
    answer: Meeräsche
    distractors:
      - Wolfsbarsch
      - Makrele
    explanation: Die Meeräsche hat zwei getrennte Rückenflossen und ist mit der Äsche der Flüsse nicht näher verwandt.
  - id: marine-fish-20
    text: Wie unterscheidet man die Sprotte vom jungen Hering?
    answer: An scharfen Kielschuppen am Bauch
    distractors:
      - An einer kleinen Fettflosse
      - An einer kurzen Kinnbartel
    explanation: Streicht man zum Kopf hin über die Bauchkante, fühlt sie sich bei der Sprotte wie eine Säge an.
  - id: marine-fish-21
    text: Wo entwickeln sich die Eier des Dorsches?
    answer: Schwebend im salzreichen Wasser
    distractors:
      - Vergraben im Kies der Flüsse
      - Angeklebt an Seegras
    explanation: In der Ostsee schweben sie nur im salzigen Tiefenwasser, dem oft der Sauerstoff fehlt.
  - id: marine-fish-22
    text: Welcher kleine Schwarmfisch gräbt sich bei Gefahr in den Meeresboden ein?
    answer: Sandaal
    distractors:
      - Sprotte
      - Stint
    explanation: Sandaale oder Tobiasfische sind eine wichtige Nahrung für Dorsch und Meerforelle.
  - id: marine-fish-23
    text: Welcher Plattfisch steigt weit in Flüsse auf, laicht aber im Meer?
    answer: Flunder
    distractors:
      - Scholle
      - Kliesche
    explanation: Vor allem junge Flundern leben im Brack- und Süßwasser der Unterläufe.
  - id: marine-fish-24
    text: Wann laicht der Dorsch der westlichen Ostsee hauptsächlich?
    answer: Februar bis April
    distractors:
      - Juli bis September
      - Oktober bis Dezember
    explanation: Die Laichfische sammeln sich dann in den tieferen, salzreichen Becken.
  - id: marine-fish-25
    text: Welcher Meeresfisch hat zwei Rückenflossen, von denen die erste Stacheln trägt?
    answer: Wolfsbarsch
    distractors:
      - Hornhecht
      - Schellfisch
    explanation: Der silbrige Räuber jagt im Sommer auch an der deutschen Nordseeküste.
