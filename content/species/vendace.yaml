regionalNames: [Zwergmaräne, Silbermaräne, Maräne]
usualLengthCm: [12, 22]
maxLengthCm: 40
maxWeightKg: 0.7
isAnglingTarget: false
description:
  de: Die Kleine Maräne ist ein heringsähnlicher Schwarmfisch der norddeutschen Seen. Sie folgt dem Plankton abends nach oben und wird fast nur von Berufsfischern mit Netzen gefangen.
  en: The vendace is a herring-like shoaling fish of northern German lakes. It follows the plankton upwards in the evening and is caught almost solely by commercial netsmen.
features:
  - anchor: mouth
    de: Oberständiges Maul, Unterkiefer steht vor
    en: Upturned mouth with a protruding lower jaw
  - anchor: adiposeFin
    de: Kleine Fettflosse
    en: Small adipose fin
  - anchor: flank
    de: Schlank und silbern, ohne Flecken
    en: Slender and silver, without spots
  - anchor: caudalFin
    de: Tief gegabelte Schwanzflosse
    en: Deeply forked tail
habitat:
  de: Das kühle Freiwasser tiefer Seen in Mecklenburg, Brandenburg und Holstein, dazu einige Talsperren.
  en: The cool open water of deep lakes in Mecklenburg, Brandenburg and Holstein, and some reservoirs.
spawning:
  de: November bis Dezember über Sand und Kies. Die Brut schlüpft im Frühjahr.
  en: November to December over sand and gravel. The fry hatch in spring.
diet:
  de: Wasserflöhe und Hüpferlinge.
  en: Water fleas and copepods.
baits:
  de: [Hegene]
  en: [Nymph rig]
techniques:
  de:
    - Sie hängt gelegentlich an den kleinsten Nymphen einer Renkenhegene.
    - Ihre Schuppen sitzen locker, löse den Haken deshalb im Wasser, ohne sie anzufassen.
  en:
    - It occasionally takes the smallest nymphs on a whitefish rig.
    - Its scales are loose, so unhook it in the water without touching it.
