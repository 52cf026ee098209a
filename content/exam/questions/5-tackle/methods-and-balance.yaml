area: 5
topic: Methoden und Geräteabstimmung
questions:
  - id: methods-and-balance-01
    text: Was versteht man unter Ansitzangeln?
    answer: Mit ausgelegtem Köder an einem Platz warten
    distractors:
      - Mit bewegtem Köder das ganze Ufer ablaufen
      - Mit treibendem Boot eine Kante abfischen
    explanation: Beim Ansitz kommen meist Posen- oder Grundmontagen mit Naturködern zum Einsatz.
  - id: methods-and-balance-02
    text: Was ist Tippfischen?
    answer: Ein Insekt wird auf die Oberfläche getupft
    distractors:
      - Ein Blei wird über den Grund geschleift
      - Ein Blinker wird im Freiwasser gezupft
    explanation: Mit langer Rute und kurzer Schnur setzt man den Köder aus der Deckung vor Döbel oder Forelle.
  - id: methods-and-balance-03
    text: Wie heißt das Angeln vom Boot, das mit Wind oder Strömung treibt?
    answer: Driftangeln
    distractors:
      - Brandungsangeln
      - Stippangeln
    explanation: So sucht man ohne Motor große Flächen ab. Ein Treibanker bremst das Boot bei starkem Wind.
  - id: methods-and-balance-04
    text: Was kennzeichnet das Pöddern auf Aal?
    answer: Ein Wurmbündel ohne Haken
    distractors:
      - Ein Köderfisch an zwei Drillingen
      - Ein Teigballen an einer Spirale
    explanation: Der Aal verbeißt sich in den auf Fäden gezogenen Würmern und wird zügig herausgehoben. Ob die Methode erlaubt ist, regelt das Land.
  - id: methods-and-balance-05
    text: Wozu dient ein Downrigger?
    answer: Er hält den Schleppköder in großer Tiefe
    distractors:
      - Er führt den Schleppköder seitlich vom Boot
      - Er hält das Boot über einer Angelstelle
    explanation: Ein schweres Gewicht am Seil nimmt die Schnur mit hinab. Beim Biss löst sie sich aus einer Klemme.
  - id: methods-and-balance-06
    text: Welche Methode nennt man auch Trolling?
    answer: Das Schleppangeln
    distractors:
      - Das Grundangeln
      - Das Fliegenfischen
    explanation: Der englische Begriff ist vor allem für das Schleppen auf Lachs und Meerforelle in der Ostsee üblich.
  - id: methods-and-balance-07
    text: Was kennzeichnet das Grundangeln?
    answer: Der beschwerte Köder ruht am Boden
    distractors:
      - Der Köder treibt frei an der Oberfläche
      - Der Köder wird im Mittelwasser eingeholt
    explanation: Ein Blei oder Futterkorb hält ihn dort, wo Aal, Barbe und Brachse ihre Nahrung suchen.
  - id: methods-and-balance-08
    text: Was ist Casting im Angelsport?
    answer: Ziel- und Weitwerfen ohne Fischfang
    distractors:
      - Anfüttern mit einer Wurfschaufel
      - Gießen von Bleien und Pilkern
    explanation: Geworfen wird mit hakenlosen Gewichten oder Fliegen, meist auf Rasen. Das schult den Umgang mit dem Gerät.
  - id: methods-and-balance-09
    text: Was droht, wenn an einer harten, schweren Rute sehr dünne Schnur gefischt wird?
    answer: Schnurbruch beim Anhieb
    distractors:
      - Rutenbruch beim Drill
      - Ringbruch beim Auswerfen
    explanation: Die steife Rute federt Stöße kaum ab. Rute, Rolle, Schnur und Haken müssen in ihrer Stärke zusammenpassen.
  - id: methods-and-balance-10
    text: Was droht, wenn der Köder viel schwerer ist als das Wurfgewicht der Rute?
    answer: Die Rute kann beim Wurf brechen
    distractors:
      - Die Rute lädt sich beim Wurf nicht auf
      - Die Rolle verdrallt beim Wurf die Schnur
    explanation: Beim Beschleunigen wirkt ein Vielfaches des Ködergewichts auf die Spitze und überlastet sie.
  - id: methods-and-balance-11
    text: Was geschieht leicht, wenn ein feiner Haken an sehr starkem Gerät gefischt wird?
    answer: Er biegt auf oder schlitzt aus
    distractors:
      - Er verdrallt die Hauptschnur
      - Er rutscht vom Vorfach ab
    explanation: Starke Schnur und harte Rute übertragen mehr Kraft, als dünner Draht und ein kleiner Halt im Maul vertragen.
  - id: methods-and-balance-12
    text: Wann ist eine Spinnrute mit ihrer Rolle gut ausbalanciert?
    answer: Wenn der Schwerpunkt nahe der Griffhand liegt
    distractors:
      - Wenn der Schwerpunkt in der Rutenspitze liegt
      - Wenn der Schwerpunkt an der Endkappe liegt
    explanation: Eine kopflastige Rute ermüdet das Handgelenk und erschwert die Köderführung.
  - id: methods-and-balance-13
    text: Womit beginnt man die Zusammenstellung eines Angelgeräts?
    answer: Mit Zielfisch, Gewässer und Methode
    distractors:
      - Mit Übersetzung und Zahl der Kugellager
      - Mit Griffmaterial und Zahl der Ringe
    explanation: Daraus ergeben sich Köder und Wurfgewicht und danach Rute, Schnur und Rolle.
  - id: methods-and-balance-14
    text: Wie sollen die Windungen eines fertigen Angelknotens liegen?
    answer: Eng und geordnet nebeneinander
    distractors:
      - Locker mit kleinen Zwischenräumen
      - Mehrfach kreuzweise übereinander
    explanation: Geordnete Windungen verteilen die Last. Wo sie sich ungewollt kreuzen, schneidet die Schnur in sich selbst.
  - id: methods-and-balance-15
    text: Wie zieht man einen Angelknoten zu?
    answer: Langsam und gleichmäßig
    distractors:
      - Mit einem kräftigen Ruck
      - Nur so weit, dass er lose sitzt
    explanation: So gleiten die Windungen an ihren Platz, ohne gequetscht zu werden. Danach prüft man den Sitz mit einer Zugprobe.
  - id: methods-and-balance-16
    text: Warum braucht ein Knoten in geflochtener Schnur meist mehr Windungen als in Nylon?
    answer: Geflecht ist glatt und rutscht leichter
    distractors:
      - Geflecht dehnt sich wesentlich stärker
      - Geflecht quillt im Wasser stark auf
    explanation: Zusätzliche Windungen erhöhen die Reibung und verhindern, dass sich der Knoten unter Last aufzieht.
  - id: methods-and-balance-17
    text: Wie kürzt man das freie Ende eines festgezogenen Knotens?
    answer: Bis auf wenige Millimeter abschneiden
    distractors:
      - Unmittelbar am Knoten abbrennen
      - Mit einem Ruck am Knoten abreißen
    explanation: Ein kurzer Überstand sichert gegen Durchrutschen. Hitze und Reißen würden die tragende Schnur schwächen.
  - id: methods-and-balance-18
    text: Mit welchem Knoten bindet man aus doppelt gelegter Schnur eine feste Schlaufe?
    answer: Mit dem Chirurgenknoten
    distractors:
      - Mit dem Stopperknoten
      - Mit dem Spulenachsenknoten
    explanation: Die doppelt gelegte Schnur wird zweimal durch die eigene Bucht geführt. Diese Chirurgenschlaufe zieht sich unter Last nicht zu.
