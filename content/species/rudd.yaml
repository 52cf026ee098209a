regionalNames: [Rötel, Unechtes Rotauge]
usualLengthCm: [15, 30]
maxLengthCm: 50
maxWeightKg: 2.1
isAnglingTarget: true
description:
  de: Die Rotfeder steht an warmen Tagen dicht unter der Oberfläche zwischen Seerosen und Schilf. Ältere Fische glänzen messingfarben. Sie kreuzt sich mit dem Rotauge, dann sind die Merkmale gemischt.
  en: On warm days the rudd hangs just below the surface among lilies and reeds. Older fish gleam like brass. It hybridises with roach, and such fish show a mix of features.
features:
  - anchor: dorsalFin
    de: Rückenflosse beginnt deutlich hinter den Bauchflossen
    en: Dorsal fin starts well behind the pelvic fins
  - anchor: mouth
    de: Steil nach oben gerichtetes Maul
    en: Steeply upturned mouth
  - anchor: eye
    de: Goldgelbe Iris
    en: Golden yellow iris
  - anchor: analFin
    de: Leuchtend rote Flossen
    en: Bright red fins
  - anchor: belly
    de: Scharfer Kiel hinter den Bauchflossen
    en: Sharp keel behind the pelvic fins
habitat:
  de: Warme, pflanzenreiche Seen, Teiche und Altarme.
  en: Warm, weedy lakes, ponds and backwaters.
spawning:
  de: April bis Juli an Wasserpflanzen im Flachen.
  en: April to July on water plants in the shallows.
diet:
  de: Wasserpflanzen, Algen, Schnecken und Insekten von der Oberfläche.
  en: Water plants, algae, snails and insects from the surface.
baits:
  de: [Brot, Made, Mais, Trockenfliege]
  en: [Bread, Maggot, Sweetcorn, Dry fly]
techniques:
  de:
    - Lass eine Made ohne Blei langsam an der Schilfkante absinken.
    - Biete an Sommerabenden eine Brotflocke oder Fliege an der Oberfläche an.
  en:
    - Let an unweighted maggot sink slowly along the edge of the reeds.
    - On summer evenings, offer bread flake or a fly on the surface.
