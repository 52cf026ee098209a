area: 5
topic: Fliegenfischen
questions:
  - id: fly-fishing-01
    text: Was dient beim Fliegenfischen als Wurfgewicht?
    answer: Die Schnur
    distractors:
      - Die Fliege
      - Ein Bleischrot
    explanation: Die fast gewichtslose Fliege wird von der schweren, ummantelten Schnur transportiert.
  - id: fly-fishing-02
    text: Wo sitzt die Rolle an einer Einhand-Fliegenrute?
    answer: Hinter der Hand am Rutenende
    distractors:
      - Vor der Hand am Leitring
      - Oben auf der Mitte des Griffs
    explanation: Dort gleicht sie das Gewicht der Rute aus. Sie speichert die Schnur und ist am Wurf nicht beteiligt.
  - id: fly-fishing-03
    text: Was ahmt eine Trockenfliege nach?
    answer: Ein Insekt auf der Wasseroberfläche
    distractors:
      - Eine Larve am Gewässergrund
      - Einen flüchtenden Kleinfisch im Freiwasser
    explanation: Sie schwimmt auf ihren Hecheln und wird oft gefettet. Die Nassfliege wird unter der Oberfläche geführt.
  - id: fly-fishing-04
    text: Welche künstliche Fliege stellt eine Insektenlarve dar?
    answer: Nymphe
    distractors:
      - Streamer
      - Trockenfliege
    explanation: Nymphen sind oft beschwert und treiben in Grundnähe, wo Forellen und Äschen die meiste Nahrung finden.
  - id: fly-fishing-05
    text: Was ist ein Streamer?
    answer: Eine Fliege in Fischchenform
    distractors:
      - Eine Schnur mit sinkender Spitze
      - Ein Bissanzeiger aus Schaumstoff
    explanation: Er wird mit Zügen der Schnurhand geführt und fängt große Forellen, Barsche und Hechte.
  - id: fly-fishing-06
    text: Worauf beruht die AFTMA-Klasse einer Fliegenschnur?
    answer: Auf dem Gewicht ihrer vorderen 9,14 m
    distractors:
      - Auf der Tragkraft ihres geflochtenen Kerns
      - Auf der Länge ihres Vorfachs
    explanation: Je höher die Klasse, desto schwerer die Schnur. Rute und Schnur müssen dieselbe Klasse haben.
  - id: fly-fishing-07
    text: Welche Schnurklasse passt zum Fliegenfischen auf Bachforelle und Äsche?
    answer: '4 bis 5'
    distractors:
      - '9 bis 10'
      - '12 bis 14'
    explanation: Leichte Klassen legen kleine Fliegen sanft ab. Für Hecht und Lachs nimmt man etwa Klasse 8 bis 10.
  - id: fly-fishing-08
    text: Was bedeutet das Kürzel WF bei einer Fliegenschnur?
    answer: Ihr Gewicht liegt vorn in einer Keule
    distractors:
      - Sie ist an beiden Enden gleich verjüngt
      - Sie ist auf ganzer Länge gleich dick
    explanation: WF steht für Weight Forward und erleichtert weite Würfe. DT bezeichnet die doppelt verjüngte Schnur.
  - id: fly-fishing-09
    text: Wofür steht das F in der Schnurbezeichnung DT-5-F?
    answer: Die Schnur schwimmt
    distractors:
      - Die Schnur sinkt schnell
      - Die Schnur ist geflochten
    explanation: F bedeutet floating, S sinking. Trockenfliegen fischt man an einer Schwimmschnur.
  - id: fly-fishing-10
    text: Was ist das Backing?
    answer: Die Nachschnur unter der Fliegenschnur
    distractors:
      - Der Rückschwung beim Überkopfwurf
      - Die feine Spitze des Vorfachs
    explanation: Die dünne, geflochtene Schnur füllt die Spule und ist die Reserve für lange Fluchten.
  - id: fly-fishing-11
    text: Warum verjüngt sich ein Fliegenvorfach zur Spitze?
    answer: Damit es sich beim Wurf sauber streckt
    distractors:
      - Damit es rascher zum Grund sinkt
      - Damit es Hechtzähnen standhält
    explanation: Die Verjüngung überträgt den Schwung der Schnur bis zur Fliege, die an der dünnen Spitze (Tippet) sitzt.
  - id: fly-fishing-12
    text: Welcher Wurf hilft dem Fliegenfischer, wenn hinter ihm Büsche stehen?
    answer: Der Rollwurf
    distractors:
      - Der Überkopfwurf
      - Der Doppelzug
    explanation: Die Schnur wird ohne gestreckten Rückschwung vom Wasser aus nach vorn abgerollt.
  - id: fly-fishing-13
    text: Welche Ringe sind typisch für Fliegenruten?
    answer: Schlangenringe
    distractors:
      - Rollenringe
      - Klappringe
    explanation: Die leichten Drahtringe lassen die dicke Schnur gut gleiten. Rollenringe findet man an schweren Bootsruten.
  - id: fly-fishing-14
    text: Welcher Karpfenfisch lässt sich gut mit der Trockenfliege fangen?
    answer: Döbel
    distractors:
      - Schleie
      - Gründling
    explanation: Döbel, Hasel, Aland und Rotfeder nehmen Insekten von der Oberfläche. Schleie und Gründling fressen am Grund.
  - id: fly-fishing-15
    text: Wozu dient das Menden der Fliegenschnur?
    answer: Die Fliege soll ohne Zug natürlich treiben
    distractors:
      - Die Fliege soll in der Luft trocknen
      - Die Schnur soll sich auf der Rolle straffen
    explanation: Man legt den Schnurbogen auf dem Wasser um, damit die Strömung die Fliege nicht quer über die Oberfläche zieht.
  - id: fly-fishing-16
    text: Was sind die Hecheln einer künstlichen Fliege?
    answer: Um den Haken gewundene Federn
    distractors:
      - Aufgefädelte Perlen aus Metall
      - Knoten in der Vorfachspitze
    explanation: Die abstehenden Fibern deuten Beine an und tragen die Trockenfliege auf dem Wasser.
  - id: fly-fishing-17
    text: Warum trägt man beim Waten im Fluss einen Gürtel über der Wathose?
    answer: Er bremst bei einem Sturz das Eindringen von Wasser
    distractors:
      - Er ersetzt in tiefem Wasser eine ohnmachtssichere Rettungsweste
      - Er verbessert den Halt der Sohlen
    explanation: Eine vollgelaufene Hose macht das Aufstehen schwer. Watstock und Rettungsweste erhöhen die Sicherheit weiter.
