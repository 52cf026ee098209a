area: 5
topic: Montagen und Zubehör
questions:
  - id: rigs-01
    text: Welche Aufgaben hat die Pose?
    answer: Sie trägt den Köder und zeigt den Biss an
    distractors:
      - Sie verhindert Drall und schützt den Knoten
      - Sie hält das Blei fest am Gewässergrund
    explanation: Mit der Pose (Schwimmer) bietet man den Köder in einer gewählten Tiefe an.
  - id: rigs-02
    text: Wann braucht man eine Laufpose?
    answer: Wenn die Angeltiefe die Rutenlänge übersteigt
    distractors:
      - Wenn der Köder an der Oberfläche treibt
      - Wenn mit der Kopfrute im flachen Wasser geangelt wird
    explanation: Sie gleitet beim Wurf zum Blei und steigt im Wasser bis zum Stopper auf.
  - id: rigs-03
    text: Wann ist eine Pose richtig austariert?
    answer: Wenn nur die Antenne herausragt
    distractors:
      - Wenn sie flach auf dem Wasser liegt
      - Wenn ihr Körper ganz herausragt
    explanation: Je geringer der Restauftrieb, desto weniger Widerstand spürt der Fisch.
  - id: rigs-04
    text: Was bedeutet die Aufschrift 3 g auf einer Pose?
    answer: Sie trägt etwa 3 g Beschwerung
    distractors:
      - Sie wiegt trocken genau 3 g
      - Sie braucht 3 g schwere Köder
    explanation: Die Tragkraft richtet sich nach Tiefe, Strömung, Wurfweite und Köder.
  - id: rigs-05
    text: Welche Posenform eignet sich für kräftige Strömung?
    answer: Gedrungen und bauchig
    distractors:
      - Lang und nadeldünn
      - Flach und ohne Kiel
    explanation: Bauchige Posen tragen mehr Blei und liegen stabil. Schlanke Posen sind im Stillwasser empfindlicher.
  - id: rigs-06
    text: Wie wird ein Waggler an der Schnur befestigt?
    answer: Nur an seinem unteren Ende
    distractors:
      - Nur an seiner Antenne
      - An beiden Enden zugleich
    explanation: So lässt sich die Schnur unter Wasser ziehen, und der Wind treibt die Pose kaum ab.
  - id: rigs-07
    text: Wozu dient ein Lotblei?
    answer: Zum Ermitteln der Wassertiefe
    distractors:
      - Zum Lösen festsitzender Kunstköder
      - Zum Beschweren von Wobblern
    explanation: Man hängt es an den Haken und verschiebt die Pose, bis ihre Spitze gerade aus dem Wasser schaut.
  - id: rigs-08
    text: Welchen Zweck hat ein Wirbel?
    answer: Er verhindert das Verdrehen der Schnur
    distractors:
      - Er bringt den Köder zum Schwimmen
      - Er federt den Anhieb und harte Fluchten ab
    explanation: Seine Ösen drehen sich gegeneinander. Mit einem Karabiner erlaubt er zudem den schnellen Köderwechsel.
  - id: rigs-09
    text: Welchen Vorteil hat eine Laufbleimontage?
    answer: Der Fisch spürt beim Abziehen kaum Widerstand
    distractors:
      - Der Fisch hakt sich am Gewicht des Bleis von selbst
      - Der Köder treibt frei an der Oberfläche
    explanation: Die Schnur gleitet durch das liegende Blei. Das ist bei misstrauischen Fischen wie Zander und Aal wichtig.
  - id: rigs-10
    text: Wie wirkt eine Festbleimontage?
    answer: Der Fisch hakt sich am Bleigewicht selbst
    distractors:
      - Der Fisch kann ungehindert Schnur nehmen
      - Der Köder wandert mit der Strömung
    explanation: Sie wird vor allem auf Karpfen verwendet. Ein Sicherheitsclip gibt das Blei bei einem Hänger frei.
  - id: rigs-11
    text: Welches Grundblei bleibt in der Strömung am besten liegen?
    answer: Ein flaches Sargblei
    distractors:
      - Ein rundes Kugelblei
      - Eine schlanke Bleiolive
    explanation: Flache Formen bieten wenig Angriffsfläche. Runde Bleie rollen über den Grund.
  - id: rigs-12
    text: Wofür wird ein Krallenblei verwendet?
    answer: Für festen Halt in der Brandung
    distractors:
      - Für das Austarieren feiner Posen
      - Für das Schleppen im Freiwasser
    explanation: Seine Drahtarme graben sich in den Sand und klappen beim Einholen um.
  - id: rigs-13
    text: Wozu sitzt eine Gummiperle zwischen Laufblei und Wirbel?
    answer: Sie schützt den Knoten vor Schlägen
    distractors:
      - Sie lässt das Vorfach vom Grund auftreiben
      - Sie lockt Fische durch Geruch an
    explanation: Ohne Puffer würde das Blei bei jedem Wurf auf den Knoten prallen.
  - id: rigs-14
    text: Was bewirkt ein Futterkorb?
    answer: Er bringt Lockfutter dicht an den Hakenköder
    distractors:
      - Er hält Köderfische frisch
      - Er schützt Haken und Köder beim Einholen vor Kraut
    explanation: Er dient zugleich als Wurfgewicht. Das Futter löst sich am Grund und bildet eine Duftspur.
  - id: rigs-15
    text: Wo sitzt der Köder bei der Haarmontage?
    answer: An einem Faden neben dem Haken
    distractors:
      - Über Spitze und Bogen des Hakens
      - Direkt auf dem Wirbel vor dem Blei
    explanation: Der Karpfen saugt Köder und Haken ein, und der freie Haken fasst meist vorn in der Lippe.
  - id: rigs-16
    text: Was kennzeichnet ein Paternostersystem?
    answer: Seitenarme oberhalb eines Endbleis
    distractors:
      - Ein Laufblei oberhalb des Vorfachs
      - Zwei Posen an derselben Schnur
    explanation: Es wird etwa auf Hering eingesetzt. Wie viele Anbissstellen erlaubt sind, hängt vom Gewässer ab.
  - id: rigs-17
    text: Wozu dient eine Wasserkugel?
    answer: Als Wurfgewicht für leichte Oberflächenköder
    distractors:
      - Als Anker für die Grundmontage in starker Strömung
      - Als Behälter für Wasserproben
    explanation: Teilweise mit Wasser gefüllt, lässt sie sich weit werfen und schwimmt trotzdem.
  - id: rigs-18
    text: Was ist ein Sbirolino?
    answer: Ein schwimmender oder sinkender Wurfkörper
    distractors:
      - Ein rotierender Metallköder für große Raubfische
      - Ein elektronischer Bissanzeiger
    explanation: Mit ihm wirft man leichte Köder an langem Vorfach weit hinaus und holt sie langsam ein, vor allem auf Forellen.
  - id: rigs-19
    text: Womit macht man eine Pose bei Dunkelheit sichtbar?
    answer: Mit einem Knicklicht
    distractors:
      - Mit einem Aalglöckchen
      - Mit einer Stopperperle
    explanation: Das Stäbchen leuchtet nach dem Knicken einige Stunden. Glöckchen melden Bisse an der Spitze der Grundrute.
  - id: rigs-20
    text: Worauf reagiert ein üblicher elektronischer Bissanzeiger?
    answer: Auf die Bewegung der Schnur
    distractors:
      - Auf den Schatten des Fisches
      - Auf die Temperatur am Haken
    explanation: Die Schnur läuft über ein Rädchen und löst Ton und Licht aus. Der Angler muss trotzdem bei den Ruten bleiben.
  - id: rigs-21
    text: Wozu dient ein Tiroler Hölzl?
    answer: Es verringert Hänger auf steinigem Grund
    distractors:
      - Es betäubt den gefangenen Fisch
      - Es hält die Rute am steinigen Ufer sicher fest
    explanation: Der luftgefüllte Schlauch mit Gewicht am Ende steht aufrecht und hält die Schnur über den Steinen.
  - id: rigs-22
    text: Was soll ein Anti-Tangle-Röhrchen verhindern?
    answer: Dass sich das Vorfach beim Wurf verwickelt
    distractors:
      - Dass der Köder nach dem Wurf zu schnell absinkt
      - Dass der Fisch die Schnur durchbeißt
    explanation: Es hält Blei oder Futterkorb auf Abstand zum Vorfach.
  - id: rigs-23
    text: Die Pose steigt plötzlich auf und legt sich flach. Was ist geschehen?
    answer: Ein Fisch hat Köder und Blei angehoben
    distractors:
      - Ein Fisch zieht mit dem Köder in die Tiefe
      - Die Montage ist in tieferes Wasser getrieben
    explanation: Dieser Hebebiss ist typisch für Brachse und Schleie, die sich nach dem Gründeln aufrichten.
  - id: rigs-24
    text: Wie bringt man Schrotblei auf der Schnur an?
    answer: Mit sanftem Druck einer Zange
    distractors:
      - Mit einem festen Knoten darum
      - Mit kräftigem Biss der Zähne
    explanation: Zu festes Klemmen quetscht die Schnur. Blei ist giftig und gehört nicht in den Mund.
  - id: rigs-25
    text: Wo sitzt das Gewicht bei der Drop-Shot-Montage?
    answer: Am Schnurende unterhalb des Hakens
    distractors:
      - Unmittelbar am Öhr des Hakens festgeklemmt
      - Frei gleitend oberhalb der Pose
    explanation: Der Köder schwebt über dem Grund und lässt sich auf der Stelle bewegen, vor allem für Barsch und Zander.
  - id: rigs-26
    text: Wobei hilft eine Polarisationsbrille?
    answer: Sie mindert Spiegelungen auf dem Wasser
    distractors:
      - Sie verstärkt das Restlicht in der Nacht
      - Sie vergrößert weit entfernte Posen
    explanation: Fische, Kraut und Untiefen werden sichtbar. Zugleich schützt sie die Augen vor Haken.
  - id: rigs-27
    text: Wozu wird eine Ködernadel benutzt?
    answer: Zum Aufziehen eines Köders auf das Vorfach
    distractors:
      - Zum Töten kleiner Köderfische
      - Zum Öffnen festgezogener Knoten in der Hauptschnur
    explanation: Mit ihr fädelt man tote Köderfische, Würmer oder Boilies so auf, dass sie beim Wurf halten.
  - id: rigs-28
    text: Was ist eine Senke?
    answer: Ein flaches Hebenetz für Köderfische
    distractors:
      - Ein schweres Blei zum Schleppen
      - Ein Korb zum Versenken von Futter
    explanation: Das waagerecht gespannte Netz wird abgelassen und rasch angehoben. Ob und in welcher Größe es erlaubt ist, ist örtlich geregelt.
