regionalNames: [Pfrille, Ellerling, Bitterfisch]
usualLengthCm: [6, 10]
maxLengthCm: 14
maxWeightKg: 0.025
isAnglingTarget: false
description:
  de: Die Elritze ist ein lebhafter Schwarmfisch der Forellenbäche. Wird ein Tier verletzt, warnt ein Stoff aus seiner Haut den ganzen Schwarm. Zur Laichzeit bekommen die Männchen einen roten Bauch.
  en: The minnow is a lively shoaling fish of trout streams. When one is injured, a substance from its skin alerts the whole shoal. Males develop a red belly at spawning time.
features:
  - anchor: flank
    de: Dunkle Querflecken unter einem goldenen Streifen
    en: Dark vertical blotches below a golden stripe
  - anchor: mouth
    de: Stumpfe Schnauze ohne Barteln
    en: Blunt snout without barbels
  - anchor: back
    de: Drehrunder Körper mit winzigen Schuppen
    en: Cylindrical body with tiny scales
  - anchor: dorsalFin
    de: Kurze, runde Rückenflosse, keine Fettflosse
    en: Short, rounded dorsal fin, no adipose fin
habitat:
  de: Kühle, klare Bäche, Flüsse und Bergseen mit Kiesgrund.
  en: Cool, clear streams, rivers and mountain lakes with gravel.
spawning:
  de: April bis Juli im Schwarm auf flachem Kies.
  en: April to July, in shoals on shallow gravel.
diet:
  de: Insektenlarven, Kleinkrebse, Anflug und Algen.
  en: Insect larvae, small crustaceans, fallen insects and algae.
baits:
  de: [Made, Rotwurm, Nymphe]
  en: [Maggot, Redworm, Nymph]
techniques:
  de:
    - Sie knabbert am Forellenbach an Würmern und bleibt an sehr kleinen Haken hängen.
    - Hake sie in der nassen Hand ab. In den meisten Ländern ist sie ganzjährig geschützt.
  en:
    - On trout streams it nibbles at worms and gets caught on very small hooks.
    - Unhook it in a wet hand. It is protected all year in most states.
