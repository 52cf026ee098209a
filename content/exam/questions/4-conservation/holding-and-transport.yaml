area: 4
topic: Hälterung und Transport
questions:
  - id: holding-and-transport-01
    text: Was versteht man unter Hältern?
    answer: Das zeitweilige Aufbewahren lebender Fische
    distractors:
      - Das Mästen von Fischen in Teichen
      - Das Lagern frisch geschlachteter Fische auf Eis
    explanation: Hältern belastet Fische. Ob und wie es am Angelgewässer zulässig ist, regeln Landesrecht und Erlaubnisschein.
  - id: holding-and-transport-02
    text: Wie muss ein Setzkescher beschaffen sein, wo er erlaubt ist?
    answer: Geräumig und aus knotenlosem Textil
    distractors:
      - Eng und aus stabilem Drahtgeflecht
      - Kurz und aus grob geknotetem Garn
    explanation: Große Ringe und weiches Netz lassen die Fische frei schwimmen und schonen ihre Schleimhaut.
  - id: holding-and-transport-03
    text: Wie wird ein Setzkescher ausgelegt?
    answer: Waagerecht, gestreckt und unter Wasser
    distractors:
      - Senkrecht von der Ufermauer herabhängend
      - Zusammengeschoben im Flachwasser
    explanation: Er wird verankert, damit er nicht zusammenfällt und die Fische den ganzen Raum nutzen können.
  - id: holding-and-transport-04
    text: Wo ist eine Hälterung im Netz besonders schädlich?
    answer: Bei Wellenschlag und starker Strömung
    distractors:
      - In einer ruhigen, schattigen Bucht
      - In kühlem, sauerstoffreichem Wasser
    explanation: Wellen und Sog drücken die Fische gegen das Netz und scheuern ihre Haut auf.
  - id: holding-and-transport-05
    text: Wie lange darf eine zulässige Hälterung dauern?
    answer: Nur so lange wie unbedingt nötig
    distractors:
      - Bis der Darm der Fische leer ist
      - Bis das Fanglimit erreicht ist
    explanation: Mit der Dauer wachsen Stress und Verletzungsgefahr. Am schonendsten ist es, entnommene Fische sofort zu töten und zu kühlen.
  - id: holding-and-transport-06
    text: Welche Fische vertragen eine Hälterung besonders schlecht?
    answer: Äschen und Renken
    distractors:
      - Karpfen und Schleien
      - Karauschen und Aale
    explanation: Salmoniden und Renken haben einen hohen Sauerstoffbedarf und eine empfindliche Haut.
  - id: holding-and-transport-07
    text: Welche Fische dürfen nicht zusammen in einen Behälter?
    answer: Hechte und Rotaugen
    distractors:
      - Rotaugen und Rotfedern
      - Brachsen und Güstern
    explanation: Unverträgliche Arten und sehr unterschiedliche Größen werden getrennt, weil die Schwächeren nicht ausweichen können.
  - id: holding-and-transport-08
    text: Was ist beim Transport lebender Fische am wichtigsten?
    answer: Genug kühles, sauerstoffreiches Wasser
    distractors:
      - Reichlich eiweißreiches Futter im Behälter
      - Helles Licht von allen Seiten
    explanation: Mit Fischmenge, Temperatur und Fahrzeit steigt der Sauerstoffbedarf. Längere Transporte brauchen eine Belüftung.
  - id: holding-and-transport-09
    text: Warum werden Fische vor einem längeren Transport nicht gefüttert?
    answer: Verdauung und Kot belasten das Wasser
    distractors:
      - Hungrige Fische bilden eine dickere Schleimschicht
      - Satte Fische springen häufiger aus dem Behälter
    explanation: Ausgenüchterte Fische scheiden weniger Ammonium aus und überstehen die Fahrt besser.
  - id: holding-and-transport-10
    text: Wie soll ein Transportbehälter für lebende Fische innen aussehen?
    answer: Glatt und ohne scharfe Kanten
    distractors:
      - Rau und mit Kies ausgelegt
      - Eng und mit Draht unterteilt
    explanation: Glatte Wände verhindern Hautverletzungen und lassen sich gut desinfizieren.
  - id: holding-and-transport-11
    text: Warum stellt man einen Fischbehälter nicht in die Sonne?
    answer: Das Wasser erwärmt sich und verliert Sauerstoff
    distractors:
      - Das Wasser wird durch das Licht zu hart
      - Die Fische fallen dort in Winterruhe
    explanation: Kleine Wassermengen heizen sich in kurzer Zeit auf. Schatten und Dunkelheit beruhigen die Fische außerdem.
  - id: holding-and-transport-12
    text: Was geschieht mit einem verendeten Fisch im Hälterbecken?
    answer: Er wird sofort entfernt
    distractors:
      - Er bleibt als Futter im Becken
      - Er wird beim nächsten Ablassen entnommen
    explanation: Kadaver belasten das Wasser und verbreiten Keime. Zugleich prüft man Sauerstoff, Temperatur und den Zustand der übrigen Fische.
  - id: holding-and-transport-13
    text: Warum verwendet man frisch gechlortes Wasser nicht zur Hälterung?
    answer: Chlor schädigt die Kiemen
    distractors:
      - Chlor fördert den Algenwuchs
      - Chlor regt den Laichtrieb an
    explanation: Schon geringe Mengen sind für Fische giftig. Geeignet ist sauberes Wasser mit vertrauter Temperatur und ähnlichem pH-Wert.
  - id: holding-and-transport-14
    text: Warum ist es tierschutzwidrig, lebende Fische an einer Schnur durch die Kiemen anzubinden?
    answer: Es verletzt sie und behindert die Atmung
    distractors:
      - Es lockt Raubfische und Reiher an den Angelplatz
      - Es lässt sie zu stark auskühlen
    explanation: Anbinden verursacht anhaltende Schmerzen und Schäden und ist keine zulässige Form der Hälterung.
  - id: holding-and-transport-15
    text: Wie bringt ein Angler seinen Fang am besten nach Hause?
    answer: Getötet in einer Kühlbox
    distractors:
      - Lebend in einem kleinen Eimer
      - Lebend in einem feuchten Tuch
    explanation: So leidet der Fisch nicht, und das Fleisch bleibt frisch.
  - id: holding-and-transport-16
    text: Was kennzeichnet gestresste Fische in einem Hälterbecken?
    answer: Hastige Atmung und veränderte Färbung
    distractors:
      - Ruhiges Stehen und gleichmäßiges Atmen
      - Glatte Haut und unversehrte Flossen
    explanation: Dann muss man sofort Frischwasser zuführen, belüften und die Dichte verringern.
  - id: holding-and-transport-17
    text: Was geschieht mit dem Transportwasser fremder Satzfische am besten?
    answer: Es wird getrennt vom Gewässer entsorgt
    distractors:
      - Es wird in den Zulauf gegossen
      - Es wird für den nächsten Transport aufbewahrt
    explanation: Das Wasser kann Erreger, Larven und Brut unerwünschter Arten enthalten.
