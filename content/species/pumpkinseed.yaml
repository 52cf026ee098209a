regionalNames: [Gemeiner Sonnenbarsch, Kürbiskernbarsch, Sonnenfisch]
usualLengthCm: [8, 15]
maxLengthCm: 30
maxWeightKg: 0.6
isAnglingTarget: false
description:
  de: Der Sonnenbarsch kam Ende des 19. Jahrhunderts als Zierfisch aus Nordamerika. In warmen Gewässern vermehrt er sich stark und frisst Laich und Larven heimischer Tiere.
  en: The pumpkinseed arrived from North America as an ornamental fish in the late 19th century. It multiplies quickly in warm waters and eats the eggs and larvae of native animals.
features:
  - anchor: gillCover
    de: Schwarzer „Ohrfleck“ mit rotem Rand
    en: Black “ear” flap with a red edge
  - anchor: head
    de: Türkisfarbene Wellenlinien auf den Wangen
    en: Wavy turquoise lines on the cheeks
  - anchor: flank
    de: Scheibenförmig, orange und blaugrün getupft
    en: Disc-shaped, spotted orange and blue-green
  - anchor: dorsalFin
    de: Eine lange Rückenflosse, vorn stachelig
    en: One long dorsal fin, spiny at the front
habitat:
  de: Sonnige, verkrautete Ufer von Baggerseen, Teichen und Altarmen, besonders am Oberrhein.
  en: Sunny, weedy margins of gravel pits, ponds and backwaters, especially along the Upper Rhine.
spawning:
  de: Mai bis August in flachen Sandmulden, die das Männchen verteidigt.
  en: May to August in shallow sandy hollows defended by the male.
diet:
  de: Insektenlarven, Schnecken, Kleinkrebse, Laich und Brut.
  en: Insect larvae, snails, small crustaceans, eggs and fry.
baits:
  de: [Made, Rotwurm]
  en: [Maggot, Redworm]
techniques:
  de:
    - Er beißt im Sommer beim Stippen dicht am Ufer.
    - In mehreren Ländern darf er nicht zurückgesetzt werden. Sieh in die Regel deines Landes und bringe ihn nie in einen Teich oder ein anderes Gewässer.
  en:
    - In summer it takes float-fished baits close to the bank.
    - In several states it must not be released. Check your state's rule, and never move it to a pond or another water.
