regionalNames: [Schratz, Schratzer, Schrätz]
usualLengthCm: [15, 22]
maxLengthCm: 30
maxWeightKg: 0.25
isAnglingTarget: false
description:
  de: Der Schrätzer kommt nur im Donaugebiet vor. Mit seinen gelben Flanken und schwarzen Längslinien ist er der auffälligste unter den kleinen Barschen.
  en: The striped ruffe lives only in the Danube basin. Its yellow flanks and black lengthwise lines make it the most striking of the small perches.
features:
  - anchor: flank
    de: Drei bis vier schwarze Längslinien auf Gelb
    en: Three or four black lengthwise lines on yellow
  - anchor: head
    de: Lange, spitze Schnauze
    en: Long, pointed snout
  - anchor: dorsalFin
    de: Lange, ungeteilte Rückenflosse, vorn gefleckt
    en: Long, undivided dorsal fin, spotted in front
  - anchor: gillCover
    de: Kiemendeckel mit kräftigem Dorn
    en: Gill cover with a strong spine
habitat:
  de: Tiefe, mäßig strömende Strecken der Donau und ihrer großen Zuflüsse über Sand und Kies.
  en: Deep, moderately flowing stretches of the Danube and its large tributaries, over sand and gravel.
spawning:
  de: April bis Mai. Die Eier haften in der Strömung an Steinen.
  en: April to May. The eggs stick to stones in the current.
diet:
  de: Insektenlarven, Würmer, Flohkrebse und kleine Schnecken.
  en: Insect larvae, worms, freshwater shrimps and small snails.
baits:
  de: [Rotwurm, Made]
  en: [Redworm, Maggot]
techniques:
  de:
    - Er beißt an der Donau vereinzelt in der Dämmerung auf die Grundangel.
    - Achte auf die Stacheln, löse den Haken im Wasser und lass ihn gleich schwimmen.
  en:
    - On the Danube it occasionally takes a legered bait at dusk.
    - Mind the spines, unhook it in the water and let it go at once.
