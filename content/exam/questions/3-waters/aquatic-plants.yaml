area: 3
topic: Wasser- und Uferpflanzen
questions:
  - id: aquatic-plants-01
    text: In welcher Reihenfolge wachsen die Pflanzengürtel vom Ufer zur Seemitte?
    answer: Röhricht, Schwimmblattpflanzen, Tauchpflanzen
    distractors:
      - Schwimmblattpflanzen, Tauchpflanzen, Röhricht
      - Tauchpflanzen, Röhricht, Schwimmblattpflanzen
    explanation: Mit zunehmender Tiefe folgen auf Schilf und Binsen die Seerosen, dann Laichkräuter und zuletzt Armleuchteralgen.
  - id: aquatic-plants-02
    text: Welche Pflanzen bilden das Röhricht?
    answer: Schilf und Rohrkolben
    distractors:
      - Hornblatt und Wasserpest
      - Seerose und Wasserlinse
    explanation: Zu diesen Überwasserpflanzen zählen auch Teichbinse, Igelkolben, Kalmus und Wasserschwaden.
  - id: aquatic-plants-03
    text: Welche Art ist eine Schwimmblattpflanze?
    answer: Gelbe Teichrose
    distractors:
      - Ähriges Tausendblatt
      - Breitblättriger Rohrkolben
    explanation: Sie wurzelt im Grund, ihre Blätter liegen auf dem Wasser. Ebenso wachsen Weiße Seerose und Wasser-Knöterich.
  - id: aquatic-plants-04
    text: Welche Pflanzen leben untergetaucht?
    answer: Hornblatt und Tausendblatt
    distractors:
      - Kalmus und Schwertlilie
      - Froschlöffel und Rohrglanzgras
    explanation: Unterwasserpflanzen wie diese, die Wasserpest und viele Laichkräuter geben ihren Sauerstoff direkt ins Wasser ab.
  - id: aquatic-plants-05
    text: Welche Pflanze treibt frei auf der Oberfläche stiller Gewässer?
    answer: Kleine Wasserlinse
    distractors:
      - Krauses Laichkraut
      - Gewöhnliche Teichbinse
    explanation: Wasserlinsen (Entengrütze) zeigen Nährstoffreichtum an. Ihre Würzelchen hängen frei im Wasser.
  - id: aquatic-plants-06
    text: Was erzeugen grüne Pflanzen bei der Photosynthese (Assimilation)?
    answer: Zucker und Sauerstoff
    distractors:
      - Kohlendioxid und Wasser
      - Nitrat und Phosphat
    explanation: Mit Lichtenergie und Blattgrün bauen sie aus Kohlendioxid und Wasser organische Stoffe auf.
  - id: aquatic-plants-07
    text: Wie beeinflussen Unterwasserpflanzen nachts den Gashaushalt?
    answer: Sie verbrauchen Sauerstoff
    distractors:
      - Sie erzeugen Sauerstoff
      - Sie verbrauchen Kohlendioxid
    explanation: Pflanzen atmen rund um die Uhr, betreiben aber nur bei Licht Photosynthese.
  - id: aquatic-plants-08
    text: Welchen Nutzen haben Krautbestände für Fische?
    answer: Sie bieten Laichplatz, Deckung und Nährtiere
    distractors:
      - Sie halten Parasiten fern
      - Sie verhindern die Verlandung
    explanation: Zwischen den Pflanzen leben Schnecken, Krebschen und Larven, und die Brut findet Schutz vor Räubern.
  - id: aquatic-plants-09
    text: Welche Pflanzen nennt man in der Fischerei die harte Flora?
    answer: Schilf, Binsen und Seggen
    distractors:
      - Laichkräuter und Wasserpest
      - Grünalgen und Kieselalgen
    explanation: Die derben Überwasserpflanzen verrotten langsam. Als weiche Flora bezeichnet man die Unterwasserpflanzen.
  - id: aquatic-plants-10
    text: Was ist eine Wasserblüte?
    answer: Eine Massenvermehrung von Schwebealgen
    distractors:
      - Die gleichzeitige Blüte aller Seerosen
      - Ein Massenschlupf von Eintagsfliegen
    explanation: Bei Wärme und Nährstoffüberschuss färben Algen oder Cyanobakterien das Wasser grün bis blaugrün.
  - id: aquatic-plants-11
    text: Welche Gefahr droht, wenn große Algenmengen plötzlich absterben?
    answer: Sauerstoffmangel
    distractors:
      - Kalküberschuss
      - Unterkühlung
    explanation: Bakterien zersetzen die Algen und verbrauchen dabei Sauerstoff, während keiner mehr nachgeliefert wird.
  - id: aquatic-plants-12
    text: Warum sind Blaualgenblüten auch für Mensch und Hund bedenklich?
    answer: Sie können Giftstoffe bilden
    distractors:
      - Sie machen das Wasser stark sauer
      - Sie übertragen den Fischbandwurm
    explanation: Blaualgen sind Cyanobakterien. Manche ihrer Gifte schädigen Leber oder Nerven und reizen die Haut.
  - id: aquatic-plants-13
    text: Welche Wasserpflanze wurde aus Nordamerika eingeschleppt und wuchert oft stark?
    answer: Wasserpest
    distractors:
      - Hornblatt
      - Krebsschere
    explanation: Die Wasserpest vermehrt sich aus kleinsten Sprossstücken und kann flache Gewässer ganz ausfüllen.
  - id: aquatic-plants-14
    text: Welche Pflanzen sind typisch für kühle, rasch fließende Bäche?
    answer: Quellmoos und Flutender Hahnenfuß
    distractors:
      - Weiße Seerose und Wasserlinse
      - Rohrkolben und Froschbiss
    explanation: Sie halten mit biegsamen Trieben der Strömung stand und beherbergen viele Fischnährtiere.
  - id: aquatic-plants-15
    text: Welche Bäume festigen ein Bachufer am besten?
    answer: Erlen und Weiden
    distractors:
      - Fichten und Kiefern
      - Buchen und Lärchen
    explanation: Ihre Wurzeln vertragen Nässe, halten den Boden und bilden Unterstände für Fische.
  - id: aquatic-plants-16
    text: Wie wirkt ein Gehölzsaum im Sommer auf einen Bach?
    answer: Er hält das Wasser kühl
    distractors:
      - Er fördert die Verkrautung
      - Er verstärkt die Algenbildung
    explanation: Schatten bremst Erwärmung und Pflanzenwuchs. Herabfallende Insekten und Laub liefern zudem Nahrung.
  - id: aquatic-plants-17
    text: Was zeigen ausgedehnte Rasen von Armleuchteralgen an?
    answer: Klares, nährstoffarmes Wasser
    distractors:
      - Trübes, überdüngtes Wasser
      - Frisch eingeleitetes Abwasser
    explanation: Armleuchteralgen wachsen in sauberen, meist kalkreichen Seen bis in große Tiefe und verschwinden bei Überdüngung.
  - id: aquatic-plants-18
    text: Was geschieht bei der Verlandung eines Sees?
    answer: Ablagerungen und Pflanzen füllen ihn auf
    distractors:
      - Wellen tragen seine Ufer immer weiter ab
      - Der Abfluss gräbt sein Becken immer tiefer
    explanation: Schlamm und Pflanzenreste machen den See flacher, und das Röhricht rückt vor. Nährstoffeintrag beschleunigt das.
  - id: aquatic-plants-19
    text: Was soll mit gemähten Wasserpflanzen geschehen?
    answer: Sie werden aus dem Wasser geholt
    distractors:
      - Sie werden am Grund versenkt
      - Sie treiben mit der Strömung ab
    explanation: Verrottendes Mähgut zehrt Sauerstoff und setzt Nährstoffe frei. Kurzes Lagern am Ufer lässt Kleintiere zurückwandern.
  - id: aquatic-plants-20
    text: Wie schadet eine geschlossene Decke aus Schwimmpflanzen einem Teich?
    answer: Sie hält Licht und Luftaustausch ab
    distractors:
      - Sie übersättigt ihn mit Sauerstoff
      - Sie heizt das Tiefenwasser stark auf
    explanation: Unter der Decke sterben Unterwasserpflanzen ab. Schwimmblätter geben ihren Sauerstoff überwiegend an die Luft ab.
  - id: aquatic-plants-21
    text: Welche Aufgabe erfüllt ein Schilfgürtel am Seeufer?
    answer: Er bremst Wellen und schützt das Ufer
    distractors:
      - Er belüftet das Tiefenwasser des Sees
      - Er schafft Laichplätze für Kieslaicher
    explanation: Röhricht hält den Boden fest, filtert Einträge und ist Lebensraum für Jungfische, Vögel und Insekten.
  - id: aquatic-plants-22
    text: Was nennen Fischer das Gelege eines Sees?
    answer: Den Pflanzengürtel im flachen Uferwasser
    distractors:
      - Die Schlammschicht an der tiefsten Stelle
      - Die Kiesbank vor der Mündung des Zuflusses
    explanation: Die Gelegezone aus Röhricht und anderen Wasserpflanzen ist Laichplatz und Kinderstube vieler Fische.
  - id: aquatic-plants-23
    text: Welche Wasserpflanze fängt mit kleinen Blasen winzige Tiere?
    answer: Wasserschlauch
    distractors:
      - Wasserstern
      - Wasserschwaden
    explanation: Der Wasserschlauch saugt Wasserflöhe und Hüpferlinge in Fangblasen und gewinnt so Nährstoffe.
  - id: aquatic-plants-24
    text: Worauf deuten dichte Watten aus Fadenalgen hin?
    answer: Auf ein Überangebot an Nährstoffen
    distractors:
      - Auf einen Mangel an Sonnenlicht
      - Auf eine Belastung mit Säuren
    explanation: Fadenalgen wuchern in gedüngtem, besonntem Flachwasser und können andere Pflanzen überwachsen.
  - id: aquatic-plants-25
    text: Woran erkennt man den Rohrkolben?
    answer: An braunen, walzenförmigen Fruchtständen
    distractors:
      - An lockeren, federartigen Blütenrispen
      - An großen, leuchtend gelben Einzelblüten
    explanation: Federartige Rispen trägt das Schilf, große gelbe Blüten die Sumpf-Schwertlilie.
  - id: aquatic-plants-26
    text: Was bildet den glitschigen braunen Aufwuchs auf Steinen sauberer Bäche?
    answer: Vor allem Kieselalgen
    distractors:
      - Vor allem Abwasserpilze
      - Vor allem Torfmoose
    explanation: Der Algenaufwuchs ernährt Schnecken und Insektenlarven. Auch die Nase schabt ihn ab.
