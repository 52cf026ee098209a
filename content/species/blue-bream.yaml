regionalNames: [Spitzpleinzen, Schwuppe, Pleinzen]
usualLengthCm: [20, 35]
maxLengthCm: 48
maxWeightKg: 1.5
isAnglingTarget: false
description:
  de: Die Zope sieht aus wie eine gestreckte, sehr dünne Brachse. Ihr fehlt aber das Rüsselmaul, und sie frisst vor allem im freien Wasser.
  en: The blue bream looks like an elongated, very thin bream. It lacks the tube-like mouth, though, and feeds mainly in open water.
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
  de: Unterläufe von Elbe, Weser und Oder mit ihren Seen und Altwassern, selten die Donau.
  en: The lower Elbe, Weser and Oder with their lakes and backwaters, rarely the Danube.
spawning:
  de: April bis Mai an Pflanzen in überfluteten Auen.
  en: April to May on plants in flooded meadows.
diet:
  de: Wasserflöhe und Hüpferlinge, dazu Insektenlarven und Würmer.
  en: Water fleas and copepods, as well as insect larvae and worms.
baits:
  de: [Made, Zuckmückenlarve]
  en: [Maggot, Bloodworm]
techniques:
  de:
    - Sie nimmt beim Stippen in Buhnenfeldern manchmal die absinkende Made.
    - Achte bei schlanken „Brachsen“ auf die Afterflosse, denn für die Zope gelten oft andere Regeln.
  en:
    - It sometimes takes a falling maggot fished between groynes.
    - Check the anal fin of any slim “bream”, as different rules often apply to the blue bream.
