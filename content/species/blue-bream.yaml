regionalNames: [Spitzpleinzen, Schwuppe, Pleinzen]
usualLengthCm: [20, 35]
maxLengthCm: 45
maxWeightKg: 1
isAnglingTarget: false
description:
  de: Die Zope sieht aus wie eine gestreckte, sehr dünne Brachse. Sie wühlt aber nicht im Grund, sondern frisst Plankton im freien Wasser.
  en: The blue bream looks like an elongated, very thin bream. It does not root in the bottom, though, but feeds on plankton in open water.
features:
  - anchor: analFin
    de: Sehr lange Afterflosse mit rund 40 Strahlen
    en: Very long anal fin with about 40 rays
  - anchor: mouth
    de: Spitze Schnauze, Maul schräg nach oben
    en: Pointed snout with the mouth angled upwards
  - anchor: flank
    de: Flach und silbern, mit kleinen Schuppen
    en: Flat and silver, with small scales
  - anchor: back
    de: Bläulich schimmernder Rücken
    en: Bluish sheen on the back
habitat:
  de: Unterläufe von Elbe und Oder mit ihren Seen und Altwassern, selten die Donau.
  en: The lower Elbe and Oder with their lakes and backwaters, rarely the Danube.
spawning:
  de: April bis Mai an Pflanzen in überfluteten Auen.
  en: April to May on plants in flooded meadows.
diet:
  de: Vor allem Wasserflöhe und Hüpferlinge.
  en: Mainly water fleas and copepods.
baits:
  de: [Made, Zuckmückenlarve]
  en: [Maggot, Bloodworm]
techniques:
  de:
    - Sie nimmt beim Stippen in Buhnenfeldern manchmal die absinkende Made.
    - Achte bei schlanken „Brachsen“ auf die Afterflosse und setze sie mit nassen Händen zurück.
  en:
    - It sometimes takes a falling maggot fished between groynes.
    - Check the anal fin of any slim “bream”, and release it with wet hands.
