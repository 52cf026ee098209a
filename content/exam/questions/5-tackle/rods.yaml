area: 5
topic: Ruten
questions:
  - id: rods-01
    text: Was gibt das Wurfgewicht einer Rute an?
    answer: Den passenden Gewichtsbereich für Köder und Blei
    distractors:
      - Das Eigengewicht der Rute samt Rolle
      - Das höchste zulässige Gewicht eines Fisches im Drill
    explanation: Zu schwere Gewichte können die Rute brechen, zu leichte laden sie beim Wurf nicht auf.
  - id: rods-02
    text: Was beschreibt die Aktion einer Rute?
    answer: Ihr Biegeverhalten unter Last
    distractors:
      - Ihre Länge im zerlegten Zustand
      - Ihre größte Wurfweite
    explanation: Man unterscheidet Spitzenaktion, halbparabolische und parabolische Aktion.
  - id: rods-03
    text: Wie biegt sich eine Rute mit parabolischer Aktion?
    answer: Gleichmäßig über die ganze Länge
    distractors:
      - Fast nur im oberen Drittel
      - Fast nur im Bereich dicht über dem Griff
    explanation: Sie federt Fluchten gut ab und schont feine Vorfächer und weiche Fischmäuler.
  - id: rods-04
    text: Welchen Vorteil bietet eine straffe Rute mit Spitzenaktion?
    answer: Der Anhieb kommt schnell und direkt durch
    distractors:
      - Weiche Köder halten beim Wurf besser
      - Fluchten werden besonders weich gedämpft
    explanation: Sie eignet sich deshalb zum Angeln mit Gummifischen auf hartmäulige Räuber wie den Zander.
  - id: rods-05
    text: Welches Material ergibt besonders leichte und straffe Ruten?
    answer: Kohlefaser
    distractors:
      - Vollglas
      - Bambus
    explanation: Kohlefaser (Carbon) ist steif, aber schlagempfindlich. Glasfaser ist schwerer und robuster.
  - id: rods-06
    text: Warum sind Kohlefaserruten bei Gewitter und unter Freileitungen lebensgefährlich?
    answer: Sie leiten elektrischen Strom
    distractors:
      - Sie laden sich beim Werfen elektrisch auf
      - Sie werden bei Nässe brüchig
    explanation: Bei Hochspannung genügt schon die Annäherung für einen Überschlag. Bei Gewitter legt man die Rute ab und verlässt das Wasser.
  - id: rods-07
    text: Was kennzeichnet eine Teleskoprute?
    answer: Ihre Teile werden ineinandergeschoben
    distractors:
      - Ihre Teile werden miteinander verschraubt
      - Sie besteht aus einem einzigen Stück
    explanation: Sie ist kurz zu transportieren. Steckruten haben meist mehr Ringe und eine gleichmäßigere Aktion.
  - id: rods-08
    text: Welche Aufgabe haben die Rutenringe?
    answer: Sie führen die Schnur und verteilen die Last
    distractors:
      - Sie bremsen die Schnur und ersetzen die Rollenbremse
      - Sie halten die Rutenteile zusammen
    explanation: Durch die Ringe folgt die Schnur der Biegung der Rute. Sie müssen beim Zusammenstecken in einer Flucht stehen.
  - id: rods-09
    text: Welche Folge hat eine gesprungene Ringeinlage?
    answer: Sie raut die Schnur auf
    distractors:
      - Sie verdrallt die Schnur
      - Sie macht die Rute steifer
    explanation: Risse findet man mit einem Wattestäbchen, an dem Fasern hängen bleiben. Der Ring muss ersetzt werden.
  - id: rods-10
    text: Welcher Ring einer Rute wird am stärksten durch Reibung beansprucht?
    answer: Der Spitzenring
    distractors:
      - Der Leitring
      - Der mittlere Laufring
    explanation: Dort wird die Schnur am schärfsten umgelenkt. Harte, glatte Einlagen, etwa aus Siliziumkarbid, verhindern Rillen.
  - id: rods-11
    text: Welche Rute wird ohne Ringe und Rolle gefischt?
    answer: Die Kopfrute
    distractors:
      - Die Matchrute
      - Die Feederrute
    explanation: Bei der unberingten Stipprute ist die Schnur an der Spitze befestigt. Sie dient dem Fang kleinerer Friedfische.
  - id: rods-12
    text: Woran erkennt man eine Feederrute?
    answer: An feinen, auswechselbaren Spitzen
    distractors:
      - An einem Rollenhalter ganz am Griffende
      - An Rollenringen aus Metall
    explanation: Die Zitterspitze zeigt beim Grundangeln mit Futterkorb den Biss an.
  - id: rods-13
    text: Wofür ist eine Matchrute gebaut?
    answer: Für feines Posenangeln auf Distanz
    distractors:
      - Für schweres Pilken vom Kutter
      - Für das Schleppen großer Wobbler
    explanation: Sie ist etwa 3,60 bis 4,50 m lang und trägt viele kleine Ringe, damit dünne Schnur nicht am Blank klebt.
  - id: rods-14
    text: Welche Rute passt zum Spinnfischen an einem schmalen, zugewachsenen Bach?
    answer: '1,80 m lang mit 2 bis 12 g Wurfgewicht'
    distractors:
      - '3,90 m lang mit 20 bis 60 g Wurfgewicht'
      - '2,70 m lang mit 80 bis 150 g Wurfgewicht'
    explanation: Mit einer kurzen, leichten Rute wirft man kleine Köder auch unter Zweigen genau.
  - id: rods-15
    text: Welche Rute eignet sich zum Brandungsangeln?
    answer: Etwa 4,20 m mit 100 bis 250 g Wurfgewicht
    distractors:
      - Etwa 2,10 m mit 5 bis 20 g Wurfgewicht
      - Etwa 6,00 m mit 2 bis 10 g Wurfgewicht
    explanation: Sie wirft schwere Bleie weit hinaus und hält die Schnur über die Wellen.
  - id: rods-16
    text: Wie ist eine Pilkrute für den Kutter beschaffen?
    answer: Kräftig und eher kurz
    distractors:
      - Weich und sehr lang
      - Fein und unberingt
    explanation: Üblich sind etwa 2,10 bis 3 m Länge und Wurfgewichte bis rund 200 g.
  - id: rods-17
    text: Was ist der Blank?
    answer: Der nackte Rutenschaft
    distractors:
      - Der Griff aus Kork
      - Die untere Abschlusskappe
    explanation: Auf dem Rohling werden Ringe, Rollenhalter und Griff montiert. Material und Wandstärke bestimmen die Aktion.
  - id: rods-18
    text: Bei welchen Ruten wird die Stärke meist als Testkurve in lb angegeben?
    answer: Bei Karpfenruten
    distractors:
      - Bei Fliegenruten
      - Bei Kopfruten
    explanation: Die Testkurve nennt die Last, die die Spitze um 90 Grad biegt. Üblich sind etwa 2,5 bis 3 lb.
  - id: rods-19
    text: Wie hält man die Rute im Drill?
    answer: Schräg aufgerichtet, sodass sie federt
    distractors:
      - Waagerecht und gerade auf den Fisch gerichtet
      - Weit hinter den Kopf gekippt
    explanation: Die gebogene Rute fängt Stöße ab und hält die Schnur gespannt. Ein zu spitzer Winkel kann die Spitze brechen.
  - id: rods-20
    text: Wozu dient der Gummizug in einer Kopfrute?
    answer: Er federt die Fluchten größerer Fische ab
    distractors:
      - Er schleudert den Köder über die Rutenspitze hinaus
      - Er hält die Rutenteile zusammen
    explanation: Weil Rolle und Bremse fehlen, schützt der Gummi das feine Vorfach.
  - id: rods-21
    text: Warum hat eine Spinnrute für Stationärrollen einen großen ersten Ring?
    answer: Er fängt die in Spiralen ablaufende Schnur ein
    distractors:
      - Er dient als Gegengewicht zur schweren Rolle am Griff
      - Er nimmt beim Transport den Köder auf
    explanation: Der Leitring beruhigt die Schnur. Ruten für Multirollen kommen mit kleineren, dichter gesetzten Ringen aus.
  - id: rods-22
    text: Wofür wird die lange, beringte Bologneserute verwendet?
    answer: Zum Führen einer Pose im Fluss
    distractors:
      - Zum Eisangeln am Bohrloch
      - Zum Werfen schwerer Jerkbaits
    explanation: Mit 5 bis 8 m Länge hält sie die Schnur aus dem Wasser, sodass sich die Drift kontrollieren lässt.
  - id: rods-23
    text: Wie pflegt man die Steckverbindungen einer Rute?
    answer: Man hält sie sauber und frei von Sand
    distractors:
      - Man raut sie mit Schleifpapier auf
      - Man verklebt sie vor jedem Angeln
    explanation: Sandkörner schleifen die Verbindung aus. Locker sitzende Teile können beim Wurf brechen.
  - id: rods-24
    text: Worauf achtet man vor jedem Überkopfwurf?
    answer: Auf freien Raum hinter und über sich
    distractors:
      - Auf einen geschlossenen Schnurfangbügel
      - Auf eine ganz gelöste Rollenbremse
    explanation: Haken und Blei können Menschen schwer verletzen. Auch Äste und Leitungen müssen außer Reichweite sein.
  - id: rods-25
    text: Welcher Wurf eignet sich für kurze, genaue Würfe unter überhängenden Zweigen?
    answer: Der Pendelwurf
    distractors:
      - Der Überkopfwurf
      - Der Brandungswurf
    explanation: Der Köder schwingt unter der Rutenspitze nach vorn und fliegt flach. Der Überkopfwurf bringt die größte Weite.
