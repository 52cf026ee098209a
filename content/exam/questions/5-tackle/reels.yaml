area: 5
topic: Rollen
questions:
  - id: reels-01
    text: Woher hat die Stationärrolle ihren Namen?
    answer: Ihre Spule dreht sich beim Wurf nicht
    distractors:
      - Sie ist fest mit der Rute verklebt
      - Sie wird nur beim Ansitz an festem Platz benutzt
    explanation: Die Schnur läuft über den Rand der feststehenden Spule ab. Deshalb lassen sich auch leichte Köder weit werfen.
  - id: reels-02
    text: Was kennzeichnet eine Multirolle?
    answer: Ihre quer liegende Spule dreht sich beim Wurf
    distractors:
      - Ein Bügel kreist beim Kurbeln um ihre feste Spule
      - Sie fasst mehrere Schnüre gleichzeitig
    explanation: Die Schnur wird ohne Umlenkung aufgewickelt. Das macht die Rolle kraftvoll und vermeidet Drall.
  - id: reels-03
    text: Wofür wird eine große Multirolle bevorzugt?
    answer: Für schweres Meeres- und Schleppangeln
    distractors:
      - Für feines Stippen auf Ukelei
      - Für das Werfen leichter Trockenfliegen am Bach
    explanation: Sie verträgt hohe Lasten und fasst viel starke Schnur.
  - id: reels-04
    text: Wozu dient die Rollenbremse?
    answer: Sie gibt bei starkem Zug Schnur frei
    distractors:
      - Sie verlangsamt das Sinken des Köders
      - Sie sichert die Rolle am Rutengriff
    explanation: So kann ein Fisch gegen Widerstand flüchten, ohne dass die Schnur reißt.
  - id: reels-05
    text: Wie wird die Rollenbremse eingestellt?
    answer: Deutlich unter der Tragkraft des schwächsten Teils
    distractors:
      - Knapp über der angegebenen Tragkraft der Hauptschnur
      - So fest, dass die Spule blockiert
    explanation: Als Richtwert gilt etwa ein Drittel der Tragkraft. Man prüft die Einstellung vor dem Angeln bei gebogener Rute.
  - id: reels-06
    text: Wie weit füllt man die Spule einer Stationärrolle?
    answer: Bis etwa 2 mm unter den Rand
    distractors:
      - Bis knapp über den Rand
      - Bis zur Hälfte ihrer Tiefe
    explanation: Zu wenig Schnur bremst den Wurf, zu viel springt in Schlingen ab.
  - id: reels-07
    text: Was bedeutet die Übersetzung 5:1?
    answer: Fünf Wicklungen je Kurbelumdrehung
    distractors:
      - Fünf Kurbelumdrehungen je Wicklung
      - Fünf Meter Schnur je Kurbelumdrehung
    explanation: Eine hohe Übersetzung holt schnell ein, eine niedrige überträgt mehr Kraft.
  - id: reels-08
    text: Welche Aufgabe hat das Schnurlaufröllchen?
    answer: Es lenkt die Schnur reibungsarm auf die Spule
    distractors:
      - Es misst beim Wurf die Länge der ablaufenden Schnur
      - Es klemmt die Schnur beim Transport fest
    explanation: Es sitzt am Bügel und muss sich leicht drehen. Ein festsitzendes Röllchen beschädigt die Schnur.
  - id: reels-09
    text: Was tut man an der Stationärrolle unmittelbar vor dem Wurf?
    answer: Schnur mit dem Finger halten und Bügel öffnen
    distractors:
      - Bremse ganz lösen und den Bügel geschlossen halten
      - Spule abnehmen und Kurbel einklappen
    explanation: Der Zeigefinger gibt die Schnur im Vorschwung frei. Nach dem Auftreffen wird der Bügel geschlossen.
  - id: reels-10
    text: Was bewirkt die Rücklaufsperre?
    answer: Die Kurbel kann sich nicht rückwärts drehen
    distractors:
      - Die Spule gibt im Drill keine Schnur frei
      - Der Bügel kann beim Wurf nicht umklappen
    explanation: Ein ziehender Fisch nimmt dann nur über die Bremse Schnur.
  - id: reels-11
    text: Welchen Vorteil hat eine Freilaufrolle?
    answer: Der Fisch kann bei geschlossenem Bügel leicht abziehen
    distractors:
      - Die Schnur wird nach einem Biss durch eine Feder eingeholt
      - Der Köder fliegt ohne Bügelöffnen weiter
    explanation: Eine Kurbeldrehung schaltet auf die voreingestellte Kampfbremse um. Das ist beim Ansitz auf Karpfen beliebt.
  - id: reels-12
    text: Wo wird die Frontbremse einer Stationärrolle eingestellt?
    answer: Am Drehknopf auf der Spule
    distractors:
      - Am hinteren Ende des Gehäuses
      - Am Knauf der Kurbel
    explanation: Sie heißt auch Kopfbremse. Die Heckbremse sitzt hinten am Gehäuse.
  - id: reels-13
    text: Wie verhindert man beim Wurf mit der Multirolle, dass die Spule überläuft?
    answer: Man bremst sie mit dem Daumen
    distractors:
      - Man kurbelt während des Flugs
      - Man löst die Wurfbremse ganz
    explanation: Dreht sich die Spule schneller, als der Köder Schnur abzieht, entsteht ein Gewirr. Fliehkraft- oder Magnetbremsen helfen zusätzlich.
  - id: reels-14
    text: Welche Rolle hat typischerweise eine Sternbremse an der Kurbelachse?
    answer: Die Multirolle
    distractors:
      - Die Fliegenrolle
      - Die Centrepin
    explanation: Das sternförmige Rad lässt sich im Drill verstellen, ohne die Hand von der Kurbel zu nehmen.
  - id: reels-15
    text: Woran erkennt man eine Kapselrolle?
    answer: Ihre Spule liegt unter einer Haube
    distractors:
      - Ihre Spule ist besonders groß und offen
      - Ihre Spule wird von einem Motor gedreht
    explanation: Die Schnur tritt durch eine kleine Öffnung aus und wird per Knopfdruck freigegeben. Sie eignet sich für leichtes Angeln.
  - id: reels-16
    text: Wie pflegt man eine Rolle nach dem Angeln im Meer?
    answer: Mit Süßwasser abspülen und trocknen lassen
    distractors:
      - Nass in die geschlossene Tasche packen
      - Mit Benzin auswaschen und entfetten
    explanation: Salz greift Lager und Metallteile an. Bewegliche Teile erhalten danach etwas Rollenöl.
  - id: reels-17
    text: Was sagt die Aufschrift 0,30/150 auf einer Rollenspule?
    answer: Sie fasst 150 m Schnur von 0,30 mm
    distractors:
      - Sie wiegt 150 g bei 0,30 m Einzug
      - Sie fasst 30 m Schnur mit 150 N Tragkraft
    explanation: Die Schnurfassung muss für Wurfweite und Fluchten des Zielfisches reichen.
  - id: reels-18
    text: Wie gewinnt man beim Pumpen gegen einen schweren Fisch Schnur?
    answer: Rute heben und beim Senken kurbeln
    distractors:
      - Rute senken und beim Heben kurbeln
      - Rute stillhalten und durchkurbeln
    explanation: Die Rute leistet die Hebearbeit, die Rolle nimmt nur die gewonnene Schnur auf. Die Schnur bleibt dabei gespannt.
  - id: reels-19
    text: Warum löst man die Bremse, bevor die Rolle länger gelagert wird?
    answer: Um die Bremsscheiben zu entlasten
    distractors:
      - Um die Schnur trocknen zu lassen
      - Um das Getriebe zu entfetten
    explanation: Dauerhaft gepresste Scheiben verformen sich oder verkleben, und die Bremse läuft ruckartig an.
  - id: reels-20
    text: Welche Folge hat eine zu weich eingestellte Bremse?
    answer: Der Anhieb dringt nicht durch
    distractors:
      - Die Schnur reißt beim Anhieb
      - Der Haken biegt sich auf
    explanation: Außerdem zieht sich der Drill in die Länge, und der Fisch erreicht leichter Hindernisse.
  - id: reels-21
    text: Wozu dient der Schnurclip an der Spule beim Feederangeln?
    answer: Zum Einhalten derselben Wurfweite
    distractors:
      - Zum Verstärken der Bremskraft im Drill
      - Zum Entfernen von Schnurdrall
    explanation: So landet der Futterkorb immer auf demselben Platz. Bei großen Fischen ist Vorsicht nötig, weil der Clip die Schnur blockiert.
  - id: reels-22
    text: Wie wird eine Stationärrolle an der Rute geführt?
    answer: Hängend unter der Rute
    distractors:
      - Stehend auf der Rute
      - Seitlich vor dem Leitring
    explanation: Ihr Fuß liegt zwischen den Fingern der Wurfhand. Die Multirolle sitzt dagegen meist oben auf der Rute.
  - id: reels-23
    text: Warum bewegt sich die Spule einer Stationärrolle beim Kurbeln vor und zurück?
    answer: Damit die Schnur gleichmäßig verlegt wird
    distractors:
      - Damit der Köder im Wasser ruckartig und lebhaft läuft
      - Damit die Bremse gekühlt wird
    explanation: Eine saubere Kreuzwicklung verhindert, dass Schnurlagen ineinander einschneiden.
  - id: reels-24
    text: Was ist eine Centrepin?
    answer: Eine Rolle ohne Übersetzung
    distractors:
      - Eine Rolle mit elektrischem Antrieb
      - Eine Rolle mit zwei getrennten Spulen
    explanation: Bei dieser Achsrolle zieht die Strömung die Schnur ab. Sie dient dem Posenangeln im Fluss.
