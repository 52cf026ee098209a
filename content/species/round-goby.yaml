regionalNames: [Grundel, Schwarzmaulgrundel]
usualLengthCm: [8, 16]
maxLengthCm: 25
maxWeightKg: 0.25
isAnglingTarget: false
description:
  de: Die Schwarzmundgrundel kam mit Schiffen aus dem Schwarzmeerraum und hat in wenigen Jahren die Wasserstraßen besiedelt. Sie verdrängt heimische Grundfische, ist aber auch Beute für Zander und Barsch. Laichende Männchen sind fast schwarz.
  en: The round goby arrived by ship from the Black Sea region and colonised the waterways within a few years. It displaces native bottom fish but is also prey for zander and perch. Spawning males are almost black.
features:
  - anchor: dorsalFin
    de: Schwarzer Fleck hinten in der ersten Rückenflosse
    en: Black spot at the rear of the first dorsal fin
  - anchor: pelvicFin
    de: Bauchflossen zu einer Saugscheibe verwachsen
    en: Pelvic fins fused into a sucker disc
  - anchor: head
    de: Runder Kopf mit hoch sitzenden Augen
    en: Rounded head with high-set eyes
  - anchor: flank
    de: Beschuppt und graubraun gefleckt
    en: Scaled and blotched grey-brown
habitat:
  de: Steinpackungen und Häfen an Rhein, Main, Donau, Weser, Elbe, den Kanälen und der Ostsee.
  en: Rock embankments and harbours on the Rhine, Main, Danube, Weser, Elbe, the canals and the Baltic.
spawning:
  de: Mehrmals von April bis September in Steinhöhlen. Das Männchen bewacht das Gelege.
  en: Several times from April to September in rock crevices. The male guards the eggs.
diet:
  de: Muscheln, Flohkrebse, Insektenlarven und Laich.
  en: Mussels, freshwater shrimps, insect larvae and fish eggs.
baits:
  de: [Made, Rotwurm, Tauwurm]
  en: [Maggot, Redworm, Lobworm]
techniques:
  de:
    - Sie nimmt Maden und Würmer am Grund oft binnen Sekunden, ein höher angebotener Köder hilft dagegen.
    - In mehreren Ländern darf sie nicht zurückgesetzt werden. Sieh in die Regel deines Landes und bringe sie nie in ein anderes Gewässer.
  en:
    - It often takes maggots and worms on the bottom within seconds, so fish higher to avoid it.
    - In several states it must not be released. Check your state's rule, and never move it to another water.
