regionalNames: [Näsling, Schwarzbauch, Speier, Weißfisch]
usualLengthCm: [25, 40]
maxLengthCm: 55
maxWeightKg: 2.5
isAnglingTarget: true
description:
  de: Die Nase schabt mit ihrer verhornten Unterlippe Algen von Steinen, dabei blitzen ihre Flanken im Wasser auf. Früher zog sie in riesigen Schwärmen zum Laichen, heute versperren Wehre viele Wege.
  en: The nase scrapes algae off stones with its horny lower lip, its flanks flashing as it feeds. It once migrated to spawn in huge shoals, but weirs now block many routes.
features:
  - anchor: mouth
    de: Unterständiger, gerader Maulspalt mit Hornkante
    en: Straight, underslung mouth with a horny edge
  - anchor: head
    de: Stumpfe, vorstehende Nase
    en: Blunt, protruding nose
  - anchor: analFin
    de: Kurze, rötliche Afterflosse
    en: Short, reddish anal fin
  - anchor: flank
    de: Gestreckter, silberner Körper
    en: Elongated silver body
habitat:
  de: Schnell fließende Flüsse mit Kies und Steinen, vor allem im Donau- und Rheingebiet.
  en: Fast rivers with gravel and stones, mainly in the Danube and Rhine basins.
spawning:
  de: März bis Mai in dichten Schwärmen auf flachen Kiesbänken, oft in Zuflüssen.
  en: March to May in dense shoals on shallow gravel, often in tributaries.
diet:
  de: Kieselalgen und anderer Aufwuchs samt den Kleintieren darin.
  en: Diatoms and other growth on stones, with the small animals in it.
baits:
  de: [Made, Fadenalgen, Brot, Teig]
  en: [Maggot, Silkweed, Bread, Paste]
techniques:
  de:
    - In vielen Ländern ist sie ganzjährig geschützt. Wo sie beangelt werden darf, lässt du einen kleinen Köder an der Pose gebremst über den Grund schleifen.
    - Nimm kleine Haken und schlage schon beim ersten Zupfer an.
  en:
    - It is protected all year in many states. Where it may be fished for, trot a small bait along the bottom, holding the float back.
    - Use small hooks and strike at the first touch.
