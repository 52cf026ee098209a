regionalNames: [Lachsforelle, Weißforelle, Silberlachs]
usualLengthCm: [45, 75]
maxLengthCm: 120
maxWeightKg: 15
isAnglingTarget: true
description:
  de: Die Meerforelle ist die Wanderform der Forelle, die zum Fressen in Nord- und Ostsee zieht. Im Meer ist sie silbern, im Fluss färbt sie sich braun. Sie ist leicht mit dem Lachs zu verwechseln, prüfe deshalb immer mehrere Merkmale.
  en: The sea trout is the migratory form of the trout that feeds in the North Sea and the Baltic. It is silver at sea and turns brown in the river. It is easily mistaken for a salmon, so always check several features.
features:
  - anchor: flank
    de: Viele schwarze Flecken, auch unter der Seitenlinie
    en: Many black spots, also below the lateral line
  - anchor: mouth
    de: Oberkiefer reicht bis hinter das Auge
    en: Upper jaw extends behind the eye
  - anchor: caudalPeduncle
    de: Dicker, kräftiger Schwanzstiel
    en: Thick, sturdy tail wrist
  - anchor: caudalFin
    de: Schwanzflosse mit geradem Hinterrand
    en: Tail with a straight rear edge
  - anchor: adiposeFin
    de: Fettflosse vorhanden
    en: Adipose fin present
habitat:
  de: Küstennahes Meer und die kiesigen Zuflüsse von Nord- und Ostsee, in denen die Jungfische ein bis drei Jahre bleiben.
  en: Coastal seas and the gravelly rivers that feed them, where the young stay for one to three years.
spawning:
  de: Oktober bis Januar in Laichgruben im Kies des Geburtsflusses. Viele Fische laichen mehrmals im Leben.
  en: October to January in redds in its home river. Many fish spawn several times in their lives.
diet:
  de: Im Meer Sandaale, Heringe, Garnelen und Borstenwürmer, als Jungfisch Insekten.
  en: Sand eels, herring, shrimps and ragworms at sea, and insects when young.
baits:
  de: [Blinker, Wobbler, Streamer, Spinner]
  en: [Spoon, Plug, Streamer, Spinner]
techniques:
  de:
    - In den meisten Ländern ist sie ganzjährig geschützt. Wo sie beangelt werden darf, fischst du im Fluss in der Dämmerung tiefe Außenkurven und Rinnen ab.
    - Wirf an der Küste schlanke Blinker über Grund aus Sand, Steinen und Tang.
  en:
    - It is protected all year in most states. Where it may be fished for, cover deep outer bends and runs of the river at dusk.
    - On the coast, cast slim spoons over mixed sand, stones and weed.
