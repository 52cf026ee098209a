area: 3
topic: Gewässertypen
questions:
  - id: water-types-01
    text: Wie heißt die Schicht eines Sees, in der die Temperatur im Sommer sprunghaft abfällt?
    answer: Metalimnion
    distractors:
      - Epilimnion
      - Hypolimnion
    explanation: Die Sprungschicht (Metalimnion) trennt das warme Oberflächenwasser (Epilimnion) vom kalten Tiefenwasser (Hypolimnion).
  - id: water-types-02
    text: Wann wird ein See, der im Sommer geschichtet ist und im Winter zufriert, vollständig durchmischt?
    answer: Im Frühjahr und im Herbst
    distractors:
      - Im Juli und im August
      - Unter geschlossener Eisdecke
    explanation: Ist das Wasser überall gleich warm, kann der Wind es bis zum Grund umwälzen. Das heißt Vollzirkulation.
  - id: water-types-03
    text: Warum ist die Vollzirkulation für einen See wichtig?
    answer: Sie bringt Sauerstoff in die Tiefe
    distractors:
      - Sie spült den Schlamm aus dem Becken
      - Sie senkt den Kalkgehalt des Wassers
    explanation: Zugleich gelangen Nährstoffe aus der Tiefe nach oben in die durchlichtete Zone.
  - id: water-types-04
    text: Was kennzeichnet die Sommerstagnation?
    answer: Warmes Wasser liegt stabil über kaltem
    distractors:
      - Kaltes Wasser liegt stabil über warmem
      - Das Wasser ist in jeder Tiefe gleich warm
    explanation: Das leichte, warme Wasser mischt sich nicht mit dem schweren Tiefenwasser, das deshalb keinen neuen Sauerstoff erhält.
  - id: water-types-05
    text: Wie ist ein oligotropher See beschaffen?
    answer: Nährstoffarm und klar
    distractors:
      - Nährstoffreich und trüb
      - Salzhaltig und sehr flach
    explanation: Solche Seen sind meist tief und auch am Grund ganzjährig sauerstoffreich. Ihr Fischertrag ist gering.
  - id: water-types-06
    text: Was ist typisch für einen tiefen eutrophen See im Spätsommer?
    answer: Sauerstoffmangel im Tiefenwasser
    distractors:
      - Sichttiefen von über zehn Metern
      - Fehlendes Plankton an der Oberfläche
    explanation: Absinkende Algen werden in der Tiefe zersetzt. Die Fische halten sich dann oberhalb der Sprungschicht auf.
  - id: water-types-07
    text: Wie heißt die durchlichtete Uferzone eines Sees?
    answer: Litoral
    distractors:
      - Pelagial
      - Profundal
    explanation: Das Litoral ist der artenreichste Bereich. Pelagial heißt das Freiwasser, Profundal der lichtlose Tiefenboden.
  - id: water-types-08
    text: Welche Fische prägen tiefe, kalte und nährstoffarme Seen?
    answer: Seesaibling und Renke
    distractors:
      - Karpfen und Karausche
      - Brachse und Güster
    explanation: Sie brauchen wie die Seeforelle kühles, sauerstoffreiches Tiefenwasser.
  - id: water-types-09
    text: Wie sieht ein typischer Hecht-Schleien-See aus?
    answer: Flach, klar und pflanzenreich
    distractors:
      - Tief, kalt und pflanzenarm
      - Trüb, hartgründig und krautfrei
    explanation: Ausgedehnte Krautbestände bieten dem Hecht Deckung und der Schleie Nahrung. Trübe, krautarme Flachseen sind Zanderseen.
  - id: water-types-10
    text: Was kennzeichnet einen Brachsensee (Bleisee)?
    answer: Viele Nährstoffe und schlammiger Grund
    distractors:
      - Wenige Nährstoffe und felsige Steilufer
      - Saures Wasser und schwimmende Torfmoose
    explanation: Im weichen Boden leben viele Zuckmückenlarven und Würmer, die Hauptnahrung der Brachsen.
  - id: water-types-11
    text: Was unterscheidet einen Teich im fischereilichen Sinn von einem Weiher?
    answer: Er ist künstlich angelegt und ablassbar
    distractors:
      - Er ist natürlich entstanden und sehr tief
      - Er ist stets frei von höheren Wasserpflanzen
    explanation: Ein Weiher ist ein flaches, nicht ablassbares Gewässer, in dem überall Pflanzen wurzeln können.
  - id: water-types-12
    text: Wozu dient der Mönch eines Fischteichs?
    answer: Zum Anstauen und Ablassen
    distractors:
      - Zum Füttern der Satzfische
      - Zum Erbrüten von Fischeiern
    explanation: In dem Ablaufbauwerk regeln Staubretter den Wasserstand. Ein Gitter hält die Fische zurück.
  - id: water-types-13
    text: Was ist Brackwasser?
    answer: Eine Mischung aus Süß- und Meerwasser
    distractors:
      - Fauliges Wasser ohne jeden Sauerstoff
      - Braunes Wasser aus entwässerten Mooren
    explanation: Es findet sich in Flussmündungen, Bodden und Haffen. Dort leben Süßwasser- und Meeresfische nebeneinander.
  - id: water-types-14
    text: Wie verändert sich der Salzgehalt der Ostsee von Westen nach Osten?
    answer: Er nimmt ab
    distractors:
      - Er nimmt zu
      - Er bleibt gleich
    explanation: Salzwasser strömt nur im Westen aus der Nordsee ein, während Flüsse überall Süßwasser zuführen.
  - id: water-types-15
    text: Wie hoch ist der Salzgehalt der offenen Nordsee ungefähr?
    answer: '3,5 Prozent'
    distractors:
      - '0,8 Prozent'
      - '12 Prozent'
    explanation: Das entspricht rund 35 Gramm Salz je Liter. Die mittlere Ostsee hat weniger als ein Prozent.
  - id: water-types-16
    text: Was ist ein Altwasser?
    answer: Eine abgetrennte frühere Flussschleife
    distractors:
      - Ein künstlicher Kanal zu einer Mühle
      - Eine Schicht ohne Wasseraustausch
    explanation: Altwässer und Altarme sind ruhig, warm und pflanzenreich und damit wichtige Laich- und Rückzugsräume.
  - id: water-types-17
    text: Wie ist ein junger, vom Grundwasser gespeister Baggersee meist beschaffen?
    answer: Nährstoffarm mit steilen Ufern
    distractors:
      - Nährstoffreich mit dickem Schlamm
      - Flach mit breitem Schilfgürtel
    explanation: Anfangs fehlen Nährstoffe und Flachwasser. Angelegte Flachzonen verbessern Vermehrung und Nahrungsangebot.
  - id: water-types-18
    text: Was erschwert Krautlaichern die Vermehrung in Talsperren?
    answer: Der stark schwankende Wasserstand
    distractors:
      - Der dauerhaft hohe Salzgehalt
      - Die ganzjährig reißende Strömung
    explanation: Sinkt der Pegel, fallen Laich und Uferpflanzen trocken. Schwimmende Laichhilfen können das mildern.
  - id: water-types-19
    text: Was braucht ein Forellenteich im Unterschied zu einem Karpfenteich?
    answer: Ständig kühlen Durchfluss
    distractors:
      - Warmes, stehendes Wasser
      - Fruchtbaren Schlammboden
    explanation: Forellen benötigen laufend sauerstoffreiches Frischwasser. Karpfenteiche sollen sich dagegen gut erwärmen.
  - id: water-types-20
    text: Was ist das Kennzeichen eines Tümpels?
    answer: Er trocknet zeitweise aus
    distractors:
      - Er hat eine Sprungschicht
      - Er wird stark durchströmt
    explanation: Tümpel sind meist fischfrei und gerade deshalb wertvolle Laichgewässer für Amphibien.
  - id: water-types-21
    text: Was bezeichnet man im See als Halde oder Scharkante?
    answer: Den Abfall von der Uferbank zur Tiefe
    distractors:
      - Den Spülsaum oberhalb der Wasserlinie
      - Die ebene Fläche an der tiefsten Stelle
    explanation: An diesem Übergang vom Flachen ins Tiefe ziehen viele Fische entlang.
  - id: water-types-22
    text: Wodurch entstanden die meisten großen Naturseen Norddeutschlands und des Alpenvorlands?
    answer: Durch Gletscher der Eiszeit
    distractors:
      - Durch erloschene Vulkane
      - Durch eingestürzte Höhlen
    explanation: Gletscher schürften Becken aus und hinterließen Toteis. Vulkanischen Ursprungs sind die Maare der Eifel.
  - id: water-types-23
    text: Welcher Seetyp liefert je Hektar den höchsten natürlichen Fischertrag?
    answer: Ein flacher, nährstoffreicher See
    distractors:
      - Ein tiefer, nährstoffarmer Bergsee
      - Ein saurer, brauner Hochmoorsee
    explanation: Licht, Wärme und Nährstoffe lassen in flachen Seen besonders viel Fischnahrung wachsen.
  - id: water-types-24
    text: Was bewirkt das winterliche Trockenlegen eines Karpfenteichs?
    answer: Schlamm wird abgebaut und Parasiten sterben
    distractors:
      - Der Boden versauert und bindet Sauerstoff
      - Fischegel vermehren sich stärker
    explanation: Luft und Frost mineralisieren den Schlamm und unterbrechen die Entwicklung vieler Schädlinge.
  - id: water-types-25
    text: In welcher Schicht eines tiefen Sees entsteht im Sommer die meiste pflanzliche Nahrung?
    answer: In der durchlichteten Oberschicht
    distractors:
      - In der kalten Tiefenschicht
      - Im Schlamm des Seebodens
    explanation: Nur in dieser Nährschicht reicht das Licht zur Photosynthese. In der Zehrschicht darunter überwiegt der Abbau.
  - id: water-types-26
    text: Warum bilden sehr flache Seen im Sommer keine dauerhafte Schichtung?
    answer: Der Wind mischt sie immer wieder bis zum Grund
    distractors:
      - Ihr Wasser bleibt ständig bei 4 °C
      - Ihr Kalkgehalt ist dafür zu hoch
    explanation: Flachseen erwärmen sich bis zum Boden, und Nährstoffe gelangen laufend zurück ins Wasser.
  - id: water-types-27
    text: Wie nennt man einen braunen, kalkarmen und an Huminstoffen reichen Moorsee?
    answer: Dystroph
    distractors:
      - Eutroph
      - Mesotroph
    explanation: Dystrophe Seen sind sauer und fischarm. Mesotroph bedeutet mäßig nährstoffreich, eutroph nährstoffreich.
