area: 2
topic: Lebensraum, Nahrung und Größe
questions:
  - id: habitat-and-diet-01
    text: Wie jagt der Hecht?
    answer: Als Lauerjäger aus der Deckung
    distractors:
      - Als Hetzjäger im großen Rudel
      - Als Wühler im Bodenschlamm
    explanation: Er steht meist allein zwischen Pflanzen oder Holz und stößt blitzschnell zu.
  - id: habitat-and-diet-02
    text: Welche Gewässer sagen dem Zander besonders zu?
    answer: Trübe, sommerwarme mit hartem Grund
    distractors:
      - Klare, kalte mit starkem Gefälle
      - Kleine, verkrautete mit viel Schlamm
    explanation: Im trüben Wasser ist er dem Hecht dank seiner lichtempfindlichen Augen überlegen.
  - id: habitat-and-diet-03
    text: Welche Beute bevorzugt der Zander?
    answer: Kleine, schlanke Fische
    distractors:
      - Große, hochrückige Fische
      - Wasservögel und Ratten
    explanation: Sein Schlund ist enger als der des Hechts. Er frisst vor allem Ukelei, Stint und kleine Rotaugen.
  - id: habitat-and-diet-04
    text: Welcher reine Süßwasserfisch wird in Deutschland am größten?
    answer: Wels
    distractors:
      - Hecht
      - Huchen
    explanation: Welse können über 2,5 m lang und mehr als 100 kg schwer werden.
  - id: habitat-and-diet-05
    text: Wann ist der Wels am aktivsten?
    answer: In warmen Nächten
    distractors:
      - An frostigen Tagen
      - Zur Schneeschmelze
    explanation: Er liebt Wärme und jagt im Dunkeln. Den Winter verbringt er ruhend an tiefen Stellen.
  - id: habitat-and-diet-06
    text: Welcher Fisch frisst im Winter besonders rege und ruht im Hochsommer?
    answer: Quappe
    distractors:
      - Schleie
      - Karpfen
    explanation: Die Quappe ist ein Kaltwasserfisch. Bei Wärme zieht sie sich in kühle Verstecke zurück.
  - id: habitat-and-diet-07
    text: Wo hält sich der Aal tagsüber meist auf?
    answer: In Verstecken am Grund
    distractors:
      - Im Schwarm im Freiwasser
      - Dicht unter der Oberfläche
    explanation: Er ruht zwischen Steinen, Wurzeln oder im Schlamm und sucht nachts nach Nahrung.
  - id: habitat-and-diet-08
    text: Welches Gewässer ist typisch für die Schleie?
    answer: Ein krautreicher See mit weichem Grund
    distractors:
      - Ein kalter Bach mit Geröll
      - Ein Fluss mit starker Strömung
    explanation: Sie sucht in der Dämmerung Schnecken und Larven und kommt mit wenig Sauerstoff aus.
  - id: habitat-and-diet-09
    text: Welcher Fisch übersteht Sauerstoffmangel unter dem Eis am längsten?
    answer: Karausche
    distractors:
      - Zander
      - Rotauge
    explanation: Die Karausche kann ihren Stoffwechsel umstellen und wochenlang fast ohne Sauerstoff leben.
  - id: habitat-and-diet-10
    text: Was braucht die Bachforelle in ihrem Lebensraum?
    answer: Kühles Wasser und Unterstände
    distractors:
      - Warmes Wasser und Schlammgrund
      - Trübes Wasser und Seerosen
    explanation: Als Standfisch verteidigt sie ein Revier an Wurzeln, Steinen oder unterspülten Ufern.
  - id: habitat-and-diet-11
    text: Was frisst die Bachforelle hauptsächlich?
    answer: Insekten und Flohkrebse
    distractors:
      - Algen und Wassermoos
      - Schlamm und Falllaub
    explanation: Große Forellen erbeuten zusätzlich Kleinfische wie Groppe und Elritze.
  - id: habitat-and-diet-12
    text: Wo steht die Äsche bevorzugt?
    answer: In Gruppen in der freien Strömung
    distractors:
      - Einzeln in dunklen Uferhöhlen
      - Im Schlamm stiller Altarme
    explanation: Weil sie kaum Deckung sucht, wird sie leicht zur Beute von Kormoran und Gänsesäger.
  - id: habitat-and-diet-13
    text: In welchem Flusssystem ist der Huchen heimisch?
    answer: Donau
    distractors:
      - Rhein
      - Elbe
    explanation: Der auch Donaulachs genannte Raubfisch bleibt sein Leben lang im Süßwasser.
  - id: habitat-and-diet-14
    text: Wovon lebt ein ausgewachsener Huchen?
    answer: Von Fischen
    distractors:
      - Von Plankton
      - Von Schnecken
    explanation: Er wird weit über einen Meter lang und jagt Nasen, Äschen und Döbel.
  - id: habitat-and-diet-15
    text: Wo lebt der Seesaibling?
    answer: In tiefen, kalten Seen
    distractors:
      - In flachen, warmen Weihern
      - In trüben Flussmündungen
    explanation: In Deutschland ist er in den sauerstoffreichen Alpen- und Voralpenseen heimisch.
  - id: habitat-and-diet-16
    text: Wovon ernähren sich Blaufelchen und Kleine Maräne?
    answer: Von tierischem Plankton
    distractors:
      - Von Wasserpflanzen
      - Von kleinen Fischen
    explanation: Sie ziehen in Schwärmen durch das Freiwasser und fressen Wasserflöhe und Hüpferlinge.
  - id: habitat-and-diet-17
    text: Wovon lebt die Nase überwiegend?
    answer: Von Algenaufwuchs
    distractors:
      - Von Fischbrut
      - Von Anflugnahrung
    explanation: Beim Abweiden der Steine dreht sie sich, sodass ihre Flanken aufblitzen.
  - id: habitat-and-diet-18
    text: Wo hält sich die Barbe bevorzugt auf?
    answer: Am Grund kräftig strömender Flüsse
    distractors:
      - Im Freiwasser tiefer Seen
      - Im Kraut flacher Teiche
    explanation: Sie sucht gesellig zwischen Kies und Steinen nach Larven, Schnecken und Krebschen.
  - id: habitat-and-diet-19
    text: Welcher Karpfenfisch lebt erwachsen fast nur von Fischen?
    answer: Rapfen
    distractors:
      - Barbe
      - Brachse
    explanation: Der Rapfen jagt mit lautem Klatschen Ukeleis an der Oberfläche großer Flüsse.
  - id: habitat-and-diet-20
    text: Wie ernährt sich der Döbel?
    answer: Als Allesfresser
    distractors:
      - Als reiner Pflanzenfresser
      - Als Planktonfiltrierer
    explanation: Er nimmt Insekten, Früchte und Würmer, im Alter auch viele Kleinfische.
  - id: habitat-and-diet-21
    text: Was ist die Hauptnahrung erwachsener Brachsen?
    answer: Zuckmückenlarven und Würmer
    distractors:
      - Kleinfische und Frösche
      - Schilftriebe und Seerosen
    explanation: Sie saugen Bodentiere aus dem Schlamm und hinterlassen dabei kleine Fraßtrichter.
  - id: habitat-and-diet-22
    text: Welcher heimische Weißfisch frisst viele weiche Wasserpflanzen?
    answer: Rotfeder
    distractors:
      - Ukelei
      - Zope
    explanation: Die Rotfeder lebt in krautigen Uferzonen ruhiger Gewässer und nimmt daneben Insekten.
  - id: habitat-and-diet-23
    text: Wovon ernährt sich der Silberkarpfen?
    answer: Von Schwebalgen
    distractors:
      - Von Muscheln
      - Von Fischlaich
    explanation: Er filtert mit seinem feinen Kiemenreusenapparat pflanzliches Plankton aus dem Wasser.
  - id: habitat-and-diet-24
    text: Wie leben junge Flussbarsche?
    answer: Gesellig in Schwärmen
    distractors:
      - Einzeln in Erdhöhlen
      - Paarweise in Revieren
    explanation: Sie fressen zunächst Kleintiere und jagen später gemeinsam Fischbrut. Sehr große Barsche ziehen oft allein umher.
  - id: habitat-and-diet-25
    text: Welche Kleinfische leben typischerweise mit der Bachforelle zusammen?
    answer: Groppe, Elritze, Schmerle
    distractors:
      - Bitterling, Giebel, Güster
      - Stint, Kaulbarsch, Zope
    explanation: Wie die Bachforelle leben sie in kühlem, strömendem Wasser mit steinigem Grund.
  - id: habitat-and-diet-26
    text: Welchen Untergrund braucht der Steinbeißer?
    answer: Feinen Sand
    distractors:
      - Nackten Fels
      - Grobe Blöcke
    explanation: Er gräbt sich tagsüber ein und kaut nachts den Sand nach Nahrung durch.
  - id: habitat-and-diet-27
    text: Welcher Fisch wird bei Wetterumschwung unruhig und heißt daher Wetterfisch?
    answer: Schlammpeitzger
    distractors:
      - Moderlieschen
      - Frauennerfling
    explanation: Vor Gewittern kommt der Bewohner schlammiger Gräben oft an die Oberfläche.
  - id: habitat-and-diet-28
    text: Welche Arten bleiben meist unter 15 cm lang?
    answer: Elritze, Bitterling, Stichling
    distractors:
      - Hasel, Nase, Zährte
      - Güster, Aland, Rotfeder
    explanation: Solche Kleinfischarten werden leicht mit der Brut größerer Arten verwechselt.
  - id: habitat-and-diet-29
    text: Welche Länge können große Hechte in Deutschland erreichen?
    answer: Etwa 1,3 m
    distractors:
      - Etwa 0,7 m
      - Etwa 2,4 m
    explanation: Solche Fische wiegen um 20 kg und sind meist älter als 15 Jahre.
  - id: habitat-and-diet-30
    text: Welche Raubfische leben auch im Brackwasser der Ostseebodden?
    answer: Hecht, Zander und Barsch
    distractors:
      - Huchen, Äsche und Zingel
      - Seesaibling, Streber und Schrätzer
    explanation: Sie vertragen den geringen Salzgehalt und wachsen dort dank des reichen Futters schnell.
  - id: habitat-and-diet-31
    text: Welche Fische gelten als Friedfische?
    answer: Schleie, Brachse, Rotauge
    distractors:
      - Zander, Karpfen, Güster
      - Quappe, Rapfen, Nase
    explanation: Sie leben von Kleintieren und Pflanzenteilen. Zander, Quappe und Rapfen jagen Fische.
  - id: habitat-and-diet-32
    text: Welche Gewässer bevorzugt der Karpfen?
    answer: Warme, stehende mit weichem Grund
    distractors:
      - Kalte, schnelle mit Geröllgrund
      - Tiefe, nährstoffarme mit Felsufer
    explanation: In flachen Seen, Teichen und trägen Flüssen findet er Wärme und reichlich Bodentiere.
  - id: habitat-and-diet-33
    text: Welcher Salmonide verträgt wärmeres Wasser am besten und dominiert die Teichzucht?
    answer: Regenbogenforelle
    distractors:
      - Seesaibling
      - Bachforelle
    explanation: Sie wächst schnell, nimmt Kunstfutter gut an und braucht weniger Verstecke als die Bachforelle.
  - id: habitat-and-diet-34
    text: Welcher Salmonide kommt mit saurem Wasser in Quellbächen am besten zurecht?
    answer: Bachsaibling
    distractors:
      - Huchen
      - Regenbogenforelle
    explanation: Er verträgt niedrige pH-Werte und Kälte und wurde deshalb früher in versauerte Bäche gesetzt.
  - id: habitat-and-diet-35
    text: Welcher kleine Bodenfisch frisst viel Fischlaich und lebt in Unterläufen großer Flüsse?
    answer: Kaulbarsch
    distractors:
      - Schneider
      - Strömer
    explanation: Der Kaulbarsch verträgt auch Brackwasser und wird selten länger als 20 cm.
