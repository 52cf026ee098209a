regionalNames: [Rutte, Trüsche, Aalrutte, Aalquappe, Aalraupe]
usualLengthCm: [30, 60]
maxLengthCm: 120
maxWeightKg: 12
isAnglingTarget: true
description:
  de: Die Quappe ist der einzige Dorschfisch, der sein ganzes Leben im Süßwasser verbringt. Im Sommer ruht sie fast, im kalten Wasser des Winters geht sie nachts auf Jagd.
  en: The burbot is the only member of the cod family to spend its whole life in fresh water. It is nearly dormant in summer and hunts by night in the cold of winter.
features:
  - anchor: barbels
    de: Eine einzelne Bartel am Kinn
    en: A single barbel on the chin
  - anchor: secondDorsalFin
    de: Zwei Rückenflossen, die zweite sehr lang
    en: Two dorsal fins, the second very long
  - anchor: pelvicFin
    de: Bauchflossen sitzen vor den Brustflossen
    en: Pelvic fins set ahead of the pectorals
  - anchor: flank
    de: Gelbbraun marmoriert, mit winzigen Schuppen
    en: Marbled yellow-brown, with tiny scales
habitat:
  de: Kühle, sauerstoffreiche Flüsse und tiefe Seen mit Steinen und Wurzeln, etwa Oder, Elbe und die Voralpenseen.
  en: Cool, well-oxygenated rivers and deep lakes with stones and roots, such as the Oder, the Elbe and the pre-Alpine lakes.
spawning:
  de: Dezember bis März bei unter 6 °C über Sand und Kies.
  en: December to March, below 6 °C, over sand and gravel.
diet:
  de: Würmer, Krebse, Laich und kleine Grundfische.
  en: Worms, crustaceans, fish eggs and small bottom fish.
baits:
  de: [Tauwurm, Fischfetzen, Toter Köderfisch]
  en: [Lobworm, Fish strip, Deadbait]
techniques:
  de:
    - Angle in nasskalten Spätherbstnächten mit Wurm oder Fetzen fest am Grund.
    - Suche sie an Buhnenköpfen, Hafeneinfahrten und Bachmündungen.
  en:
    - On cold, wet nights in late autumn, fish a worm or fish strip hard on the bottom.
    - Look for it at the tips of groynes, harbour entrances and stream mouths.
