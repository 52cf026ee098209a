area: 2
topic: Laichzeit und Brutpflege
questions:
  - id: spawning-01
    text: Wann laicht der Hecht hauptsächlich?
    answer: Februar bis April
    distractors:
      - Juni bis August
      - Oktober bis Dezember
    explanation: Er laicht bald nach der Eisschmelze. Seine Brut ist dadurch groß genug, um später Weißfischbrut zu jagen.
  - id: spawning-02
    text: Wo laicht der Hecht bevorzugt?
    answer: Auf überschwemmten Wiesen
    distractors:
      - Auf überströmten Kiesbänken
      - Über tiefem Schlammgrund
    explanation: Seine klebrigen Eier haften an Gräsern und Wasserpflanzen im flachen, rasch erwärmten Wasser.
  - id: spawning-03
    text: In welche Monate fällt die Laichzeit der Bachforelle?
    answer: Oktober bis Januar
    distractors:
      - März bis Mai
      - Juni bis August
    explanation: Die Eier liegen den Winter über im Kies. Die Brut erscheint im Frühjahr.
  - id: spawning-04
    text: Wann und wo laicht die Äsche?
    answer: Im Frühjahr auf Kies
    distractors:
      - Im Herbst auf Kies
      - Im Sommer an Pflanzen
    explanation: Anders als die Bachforelle laicht die Äsche etwa von März bis Mai.
  - id: spawning-05
    text: Welcher Raubfisch laicht mitten im Winter?
    answer: Quappe
    distractors:
      - Zander
      - Wels
    explanation: Die Quappe laicht bei Wassertemperaturen unter etwa 5 °C. Ihre winzigen Eier schweben dank einer Ölkugel.
  - id: spawning-06
    text: Ab welcher Wassertemperatur laicht der Karpfen?
    answer: Ab etwa 18 °C
    distractors:
      - Ab etwa 6 °C
      - Ab etwa 11 °C
    explanation: Er laicht von Mai bis Juli in flachen, bewachsenen Bereichen. In kühlen Gewässern bleibt Nachwuchs oft aus.
  - id: spawning-07
    text: Welcher Fisch legt seine Eier in netzartigen Gallertbändern ab?
    answer: Flussbarsch
    distractors:
      - Zander
      - Hecht
    explanation: Die Bänder hängen im Frühjahr an Wasserpflanzen und versunkenen Ästen.
  - id: spawning-08
    text: Wie sorgt der Zander für seinen Nachwuchs?
    answer: Der Milchner bewacht das Gelege
    distractors:
      - Der Rogner trägt die Eier im Maul
      - Beide vergraben die Eier im Kies
    explanation: Er fächelt Schlamm von den Eiern und greift Eindringlinge an. Dabei ist er besonders leicht zu fangen und braucht Schonung.
  - id: spawning-09
    text: Wann laicht der Zander gewöhnlich?
    answer: April bis Juni
    distractors:
      - August bis Oktober
      - Dezember bis Februar
    explanation: Bei etwa 10 bis 15 °C legt er eine flache Mulde auf festem Grund oder Wurzelwerk an.
  - id: spawning-10
    text: Wo legt der Wels seine Eier ab?
    answer: In einem Nest im bewachsenen Flachwasser
    distractors:
      - In einer Kiesgrube im kalten Oberlauf
      - Frei schwebend über der tiefsten Stelle
    explanation: Er laicht im warmen Frühsommer. Das Männchen bewacht das Gelege bis zum Schlupf.
  - id: spawning-11
    text: Was braucht der Bitterling zur Fortpflanzung?
    answer: Teich- oder Flussmuscheln
    distractors:
      - Leere Schneckenhäuser
      - Überströmte Kiesbänke
    explanation: Eier und Larven entwickeln sich geschützt in den Kiemen einer lebenden Muschel.
  - id: spawning-12
    text: Bei welcher Art bildet das Weibchen eine lange Legeröhre?
    answer: Bitterling
    distractors:
      - Moderlieschen
      - Elritze
    explanation: Durch die Röhre gelangen die Eier in die Atemöffnung einer Muschel.
  - id: spawning-13
    text: Welcher Fisch baut ein Nest aus verklebten Pflanzenteilen?
    answer: Stichling
    distractors:
      - Gründling
      - Kaulbarsch
    explanation: Das Männchen verklebt die Fasern mit einem Nierensekret und bewacht Eier und Brut.
  - id: spawning-14
    text: Wo laicht die Groppe?
    answer: In Höhlungen unter Steinen
    distractors:
      - An Stängeln von Schilf
      - Auf offenem Schlammgrund
    explanation: Die Eier kleben als Klumpen an der Höhlendecke und werden vom Männchen bewacht.
  - id: spawning-15
    text: Welcher Kleinfisch heftet Eiringe an Pflanzenstängel und bewacht sie?
    answer: Moderlieschen
    distractors:
      - Steinbeißer
      - Schneider
    explanation: Das Männchen stößt den Stängel immer wieder an und versorgt die Eier so mit frischem Wasser.
  - id: spawning-16
    text: Welche Gruppe besteht nur aus Arten mit Brutpflege?
    answer: Zander, Wels, Groppe
    distractors:
      - Hecht, Wels, Brachse
      - Karpfen, Stichling, Aal
    explanation: Bei Zander, Wels, Groppe und Stichling bewacht das Männchen die Eier.
  - id: spawning-17
    text: Wann laicht die Schleie?
    answer: Mai bis August
    distractors:
      - Februar bis April
      - Oktober bis Dezember
    explanation: Sie braucht warmes Wasser und heftet ihre Eier in mehreren Schüben an Pflanzen.
  - id: spawning-18
    text: Wo laicht die Barbe?
    answer: Auf flachen, überströmten Kiesbänken
    distractors:
      - Im Kraut stiller Altarme
      - Im Brackwasser der Mündungen
    explanation: Etwa von Mai bis Juli ziehen die Barben dazu in Schwärmen flussaufwärts.
  - id: spawning-19
    text: Welcher Karpfenfisch zieht im Frühjahr in Schwärmen zum Laichen auf Kiesbänke?
    answer: Nase
    distractors:
      - Rotfeder
      - Karausche
    explanation: Nasen laichen von März bis Mai in starker Strömung. Rotfeder und Karausche sind Krautlaicher.
  - id: spawning-20
    text: In welchen Monaten laicht die Brachse hauptsächlich?
    answer: Mai und Juni
    distractors:
      - Januar und Februar
      - September und Oktober
    explanation: Die Schwärme laichen mit lautem Plätschern in pflanzenreichen Uferzonen.
  - id: spawning-21
    text: Wann laicht das Rotauge hauptsächlich?
    answer: April und Mai
    distractors:
      - Juli und August
      - November und Dezember
    explanation: Ab etwa 10 °C heftet es seine Eier an Pflanzen, Wurzeln und Steine.
  - id: spawning-22
    text: Welcher Salmonide laicht im Frühjahr?
    answer: Huchen
    distractors:
      - Seeforelle
      - Bachsaibling
    explanation: Der Huchen zieht im März und April ein Stück flussaufwärts auf Kiesbänke. Seeforelle und Bachsaibling laichen im Herbst und Winter.
  - id: spawning-23
    text: Wann laichen die meisten Renken und Maränen?
    answer: Im Spätherbst und Winter
    distractors:
      - Im späten Frühjahr
      - Im Hochsommer
    explanation: Sie geben ihre Eier im Freiwasser oder in Ufernähe ab. Der Laich sinkt zum Grund.
  - id: spawning-24
    text: Wohin zieht die Seeforelle meist zum Laichen?
    answer: In die Zuflüsse des Sees
    distractors:
      - In den Schilfgürtel
      - In das offene Meer
    explanation: Sie braucht wie die Bachforelle durchströmten Kies. Wehre in den Zuflüssen gefährden ihren Bestand.
  - id: spawning-25
    text: Welche Art kann sich ohne Männchen der eigenen Art vermehren?
    answer: Giebel
    distractors:
      - Karausche
      - Güster
    explanation: Der Samen anderer Karpfenfische regt die Eier nur zur Entwicklung an. Bei dieser Gynogenese entstehen Kopien der Mutter.
  - id: spawning-26
    text: Wie heißen die Larven der Neunaugen?
    answer: Querder
    distractors:
      - Glochidien
      - Smolts
    explanation: Die augenlosen Querder leben mehrere Jahre im Sand und filtern dort feine Nahrung aus dem Wasser.
  - id: spawning-27
    text: Was geschieht mit Neunaugen nach dem Laichen?
    answer: Sie sterben
    distractors:
      - Sie wandern ins Meer
      - Sie bewachen die Brut
    explanation: Neunaugen pflanzen sich nur einmal fort. Dazu heben sie kleine Gruben im Kies aus.
  - id: spawning-28
    text: Welchen Laichgrund braucht der Rapfen?
    answer: Kies in kräftiger Strömung
    distractors:
      - Schlamm in stillen Buchten
      - Schwimmblätter von Seerosen
    explanation: Er laicht im Frühjahr in Flüssen. Die Larven treiben danach in ruhigere Bereiche ab.
  - id: spawning-29
    text: Welcher dieser Karpfenfische laicht am frühesten im Jahr?
    answer: Hasel
    distractors:
      - Karpfen
      - Karausche
    explanation: Der Hasel laicht schon ab März über Sand und Kies, Karpfen und Karausche erst ab Mai.
  - id: spawning-30
    text: Welches Geschlecht wird beim Hecht deutlich größer?
    answer: Die Rogner
    distractors:
      - Die Milchner
      - Keines von beiden
    explanation: Hechte über einen Meter sind fast immer Weibchen.
  - id: spawning-31
    text: Wie pflanzt sich der Sonnenbarsch fort?
    answer: In einer bewachten Laichmulde
    distractors:
      - Mit frei treibenden Eiern
      - Mithilfe lebender Muscheln
    explanation: Das Männchen verteidigt das Nest im warmen Flachwasser. Die Brutpflege begünstigt seine Ausbreitung.
  - id: spawning-32
    text: Warum vermehrt sich der Graskarpfen bei uns kaum von selbst?
    answer: Seine Eier brauchen warme, lange Flussstrecken
    distractors:
      - Seine Larven brauchen salziges Wasser
      - Seine Eier brauchen eiskalte Quellbäche
    explanation: Die Eier entwickeln sich treibend bei etwa 20 °C und mehr. Die Bestände stammen aus Besatz.
  - id: spawning-33
    text: Wann laicht der Flussbarsch?
    answer: März bis Juni
    distractors:
      - Juli bis September
      - November bis Januar
    explanation: Er beginnt bei etwa 7 bis 8 °C, meist kurz nach dem Hecht, und betreibt keine Brutpflege.
  - id: spawning-34
    text: In welcher Jahreszeit laicht der Bachsaibling?
    answer: Im Herbst und Winter
    distractors:
      - Im späten Frühjahr
      - Im warmen Hochsommer
    explanation: Er laicht zur selben Zeit und an denselben Kiesplätzen wie die Bachforelle.
  - id: spawning-35
    text: Worauf legt die Elritze ihre Eier ab?
    answer: Auf Kies
    distractors:
      - Auf Schlamm
      - Auf Schwimmblätter
    explanation: Sie laicht von April bis Juli in Schwärmen. Die Männchen haben dann einen roten Bauch.
