regionalNames: [Forelle, Fario, Steinforelle, Rotgetupfte]
usualLengthCm: [20, 40]
maxLengthCm: 80
maxWeightKg: 7
isAnglingTarget: true
description:
  de: Die Bachforelle ist der Leitfisch kalter Bäche und verteidigt dort ein festes Revier. Sie gehört zur selben Art wie Meer- und Seeforelle, bleibt aber zeitlebens im Fließgewässer. Ihre Färbung wechselt von Bach zu Bach.
  en: The brown trout is the typical fish of cold streams, where it defends a fixed territory. It is the same species as the sea trout and lake trout but stays in running water for life. Its colours vary from stream to stream.
features:
  - anchor: flank
    de: Rote Tupfen mit hellem Rand
    en: Red spots with pale halos
  - anchor: adiposeFin
    de: Fettflosse, oft rot gesäumt
    en: Adipose fin, often edged in red
  - anchor: caudalFin
    de: Schwanzflosse fast gerade, kaum gefleckt
    en: Tail almost square, with few or no spots
  - anchor: mouth
    de: Maulspalte reicht bis hinter das Auge
    en: Jaw extends behind the eye
habitat:
  de: Kühle, sauerstoffreiche Bäche und Flüsse mit Kiesgrund, Gumpen und unterspülten Ufern.
  en: Cool, well-oxygenated streams and rivers with gravel, pools and undercut banks.
spawning:
  de: Oktober bis Januar. Das Weibchen schlägt eine Grube in überströmten Kies.
  en: October to January. The female cuts a redd in gravel washed by the current.
diet:
  de: Insekten und ihre Larven, Bachflohkrebse, Elritzen und Groppen.
  en: Insects and their larvae, freshwater shrimps, minnows and bullheads.
baits:
  de: [Trockenfliege, Nymphe, Streamer, Spinner, Wobbler]
  en: [Dry fly, Nymph, Streamer, Spinner, Plug]
techniques:
  de:
    - Pirsche stromauf und wirf Gumpen, Wurzeln und unterspülte Ufer an.
    - Lass eine Trockenfliege ohne Zug über steigende Fische treiben.
  en:
    - Stalk upstream and cast to pools, roots and undercut banks.
    - Drift a dry fly over rising fish without drag.
