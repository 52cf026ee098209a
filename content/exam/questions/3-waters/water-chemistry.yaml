area: 3
topic: Wasserchemie
questions:
  - id: water-chemistry-01
    text: Worüber gibt der pH-Wert Auskunft?
    answer: Ob Wasser sauer, neutral oder alkalisch ist
    distractors:
      - Wie viel Phosphat im Wasser gelöst vorliegt
      - Wie stark Wasser mit Sauerstoff gesättigt ist
    explanation: Die Skala reicht von 0 bis 14. Werte unter 7 sind sauer, Werte über 7 alkalisch (basisch).
  - id: water-chemistry-02
    text: Welchen pH-Wert hat neutrales Wasser?
    answer: pH 7
    distractors:
      - pH 0
      - pH 10
    explanation: Bei pH 7 halten sich saure und basische Wirkung die Waage. Eine Stufe auf der Skala bedeutet den Faktor zehn.
  - id: water-chemistry-03
    text: Welcher pH-Bereich ist für die meisten heimischen Fische günstig?
    answer: '6,5 bis 8,5'
    distractors:
      - '3,5 bis 5,0'
      - '9,5 bis 11,0'
    explanation: Fische gedeihen in neutralem bis leicht alkalischem Wasser. Unter etwa pH 5 und über etwa pH 9 drohen Schäden an Kiemen und Haut.
  - id: water-chemistry-04
    text: Wie reagiert das Wasser von Hochmooren?
    answer: Sauer
    distractors:
      - Neutral
      - Alkalisch
    explanation: Moorwasser ist kalkarm und reich an Huminsäuren, die es braun färben. Es ernährt nur wenige Fische.
  - id: water-chemistry-05
    text: Wodurch steigt der pH-Wert eines Teiches an sonnigen Tagen?
    answer: Pflanzen entziehen Kohlendioxid
    distractors:
      - Fische geben Kohlendioxid ab
      - Bakterien zersetzen das Falllaub
    explanation: Die Photosynthese verbraucht Kohlensäure, sodass das Wasser alkalischer wird. Nachts sinkt der Wert wieder.
  - id: water-chemistry-06
    text: Wofür steht in der Gewässerkunde die Abkürzung SBV?
    answer: Säurebindungsvermögen
    distractors:
      - Sauerstoffbedarfsverhältnis
      - Schwebstoffbelastungsvolumen
    explanation: Das SBV ist ein Maß für den gelösten Kalk und damit für die Pufferung. Werte unter 0,5 mmol/l kennzeichnen Gewässer, die leicht versauern.
  - id: water-chemistry-07
    text: Welchen Vorteil hat kalkreiches Wasser für Fische?
    answer: Sein pH-Wert bleibt stabil
    distractors:
      - Es bleibt im Winter eisfrei
      - Es ist frei von Parasiten
    explanation: Gelöster Kalk puffert Säuren ab. Kalkreiche Gewässer sind außerdem meist fruchtbarer als kalkarme.
  - id: water-chemistry-08
    text: Wann droht kalkarmen Bächen ein plötzlicher Säureschub?
    answer: Bei der Schneeschmelze
    distractors:
      - Bei sommerlicher Algenblüte
      - Bei anhaltendem Dauerfrost
    explanation: Schmelzwasser und Starkregen spülen Säuren aus Moor- und Nadelwaldböden ein. Ohne Kalkpuffer fällt der pH-Wert rasch.
  - id: water-chemistry-09
    text: Womit lässt sich der pH-Wert eines versauerten Teiches anheben?
    answer: Mit Kalk
    distractors:
      - Mit Torf
      - Mit Kochsalz
    explanation: Kalk bindet Säuren und erhöht das Säurebindungsvermögen. Torf würde das Wasser weiter ansäuern.
  - id: water-chemistry-10
    text: Welche gelösten Stoffe bestimmen die Wasserhärte?
    answer: Calcium und Magnesium
    distractors:
      - Natrium und Kalium
      - Stickstoff und Phosphor
    explanation: Hartes Wasser stammt aus Kalk- und Dolomitgebieten. Regenwasser und Wasser aus Urgestein sind weich.
  - id: water-chemistry-11
    text: Auf welchem Untergrund führen Bäche besonders weiches, kalkarmes Wasser?
    answer: Auf Granit
    distractors:
      - Auf Muschelkalk
      - Auf Dolomit
    explanation: Granit, Gneis und Buntsandstein geben kaum Kalk ab. Solche Bäche sind schwach gepuffert und nahrungsarm.
  - id: water-chemistry-12
    text: Welcher Nährstoff begrenzt in den meisten Seen das Algenwachstum?
    answer: Phosphor
    distractors:
      - Kalium
      - Magnesium
    explanation: Phosphat ist von Natur aus knapp und wirkt als Minimumfaktor. Schon kleine Einträge steigern die Algenmenge stark.
  - id: water-chemistry-13
    text: Was bedeutet Eutrophierung?
    answer: Anreicherung mit Nährstoffen
    distractors:
      - Versauerung durch Niederschläge
      - Erwärmung durch Kühlwasser
    explanation: Phosphate und Nitrate aus Abwasser und Landwirtschaft düngen das Gewässer. Es folgen Algenmassen, Schlamm und Sauerstoffmangel in der Tiefe.
  - id: water-chemistry-14
    text: Unter welchen Bedingungen wird aus Ammonium besonders viel giftiges Ammoniak?
    answer: Bei hohem pH-Wert und Wärme
    distractors:
      - Bei niedrigem pH-Wert und Kälte
      - Bei neutralem pH-Wert und Frost
    explanation: Mit steigendem pH-Wert und steigender Temperatur verschiebt sich das Gleichgewicht zum Ammoniak, das die Kiemen schädigt.
  - id: water-chemistry-15
    text: Welche Stickstoffverbindung ist für Fische am wenigsten giftig?
    answer: Nitrat
    distractors:
      - Nitrit
      - Ammoniak
    explanation: Nitrat ist vor allem ein Pflanzennährstoff. Nitrit behindert den Sauerstofftransport im Blut, Ammoniak greift Kiemen und Nerven an.
  - id: water-chemistry-16
    text: In welcher Reihenfolge wandeln Bakterien Stickstoff bei der Nitrifikation um?
    answer: Ammonium, Nitrit, Nitrat
    distractors:
      - Nitrat, Ammonium, Nitrit
      - Nitrit, Nitrat, Ammonium
    explanation: Die Nitrifikation verbraucht viel Sauerstoff. Hohe Ammoniumwerte weisen auf frisches Abwasser oder Gülle hin.
  - id: water-chemistry-17
    text: Welches giftige Gas verrät sich durch den Geruch nach faulen Eiern?
    answer: Schwefelwasserstoff
    distractors:
      - Kohlenstoffdioxid
      - Methan
    explanation: Schwefelwasserstoff entsteht bei Fäulnis ohne Sauerstoff. Methan bildet sich dort ebenfalls, ist aber geruchlos.
  - id: water-chemistry-18
    text: Wie entsteht schwarzer Faulschlamm?
    answer: Organische Reste zersetzen sich ohne Sauerstoff
    distractors:
      - Kalk fällt bei starker Sonneneinstrahlung aus
      - Die Strömung spült feinen Sand zusammen
    explanation: Fehlt Sauerstoff am Grund, werden Pflanzen- und Tierreste nur unvollständig abgebaut. Eisensulfid färbt den Schlamm schwarz.
  - id: water-chemistry-19
    text: Was zeigt ein hoher BSB5-Wert an?
    answer: Viel abbaubare organische Substanz
    distractors:
      - Einen hohen Gehalt an gelöstem Kalk
      - Eine besonders gute Sauerstoffversorgung
    explanation: Der biochemische Sauerstoffbedarf gibt an, wie viel Sauerstoff Mikroorganismen in fünf Tagen verbrauchen. Sauberes Wasser hat niedrige Werte.
  - id: water-chemistry-20
    text: Worauf weist eine hohe elektrische Leitfähigkeit des Wassers hin?
    answer: Auf viele gelöste Salze
    distractors:
      - Auf viel gelösten Sauerstoff
      - Auf viel tierisches Plankton
    explanation: Gelöste Ionen leiten den Strom. Ein plötzlicher Anstieg kann eine Einleitung oder Streusalz verraten.
  - id: water-chemistry-21
    text: Was verursacht rostbraune Ockerbeläge in Gräben und Bächen?
    answer: Ausgefälltes Eisen
    distractors:
      - Abgelagerter Kalk
      - Gelöstes Nitrat
    explanation: Gelöstes Eisen flockt bei Kontakt mit Sauerstoff aus. Der Ocker kann Kiemen und Fischeier verkleben.
  - id: water-chemistry-22
    text: Woher stammt das Kohlendioxid im Wasser zu einem großen Teil?
    answer: Aus Atmung und Zersetzung
    distractors:
      - Aus der Photosynthese der Algen
      - Aus der Verdunstung im Sommer
    explanation: Tiere, Pflanzen und Bakterien geben beim Atmen Kohlendioxid ab. Es bildet Kohlensäure und senkt den pH-Wert.
  - id: water-chemistry-23
    text: Wie entstehen helle Kalkkrusten auf den Blättern von Unterwasserpflanzen?
    answer: Durch Entzug von Kohlendioxid
    distractors:
      - Durch Ausscheidungen von Schnecken
      - Durch Eintrag von saurem Regen
    explanation: Nehmen Pflanzen viel Kohlendioxid auf, fällt gelöster Kalk aus. Man nennt das biogene Entkalkung.
  - id: water-chemistry-24
    text: Was geschieht mit Phosphat im Seeboden, wenn dort der Sauerstoff ausgeht?
    answer: Es löst sich und düngt den See
    distractors:
      - Es wird dauerhaft an Eisen gebunden
      - Es entweicht als Gas in die Luft
    explanation: Ohne Sauerstoff gibt das Sediment gebundenes Phosphat frei. Diese interne Düngung verstärkt die Eutrophierung.
  - id: water-chemistry-25
    text: Womit lässt sich der pH-Wert am Wasser einfach bestimmen?
    answer: Mit einem Farbindikator
    distractors:
      - Mit einem Planktonnetz
      - Mit einer Senkwaage
    explanation: Teststreifen oder Indikatorlösung ändern je nach pH-Wert ihre Farbe. Genauer arbeitet ein elektrisches Messgerät.
  - id: water-chemistry-26
    text: Wozu wird Branntkalk auf dem Boden eines abgelassenen Teiches ausgebracht?
    answer: Zur Desinfektion
    distractors:
      - Zur Ansäuerung
      - Zur Abdichtung
    explanation: Branntkalk wirkt stark alkalisch und tötet Krankheitserreger und Parasiten. Vor dem Neubesatz muss der pH-Wert wieder gesunken sein.
  - id: water-chemistry-27
    text: Warum schaden dichte Fichtenforste einem kalkarmen Bach?
    answer: Sie fördern seine Versauerung
    distractors:
      - Sie überdüngen ihn mit Phosphat
      - Sie erhöhen seine Wasserhärte
    explanation: Nadelstreu bildet Säuren und ist für Kleintiere schlechte Nahrung. Erlen und andere Laubbäume sind am Ufer günstiger.
  - id: water-chemistry-28
    text: Auf welchem Weg gelangt heute das meiste Nitrat in unsere Gewässer?
    answer: Durch Auswaschung gedüngter Äcker
    distractors:
      - Durch Verwitterung von Kalkgestein
      - Durch Kühlwasser aus Kraftwerken
    explanation: Nitrat ist leicht löslich und sickert über Dränagen und Grundwasser in Bäche und Seen.
