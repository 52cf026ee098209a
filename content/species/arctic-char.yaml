regionalNames: [Saibling, Rötel, Rotforelle, Schwarzreuter, Wandersaibling]
usualLengthCm: [20, 40]
maxLengthCm: 75
maxWeightKg: 6
isAnglingTarget: true
description:
  de: Der Seesaibling blieb nach der Eiszeit in den tiefen Alpenseen zurück. Je nach Nahrung wird er zum Zwerg wie der Schwarzreuter oder zum großen Räuber. Zur Laichzeit leuchtet sein Bauch orangerot.
  en: The Arctic char was left behind in deep Alpine lakes after the ice age. Depending on its food, it stays dwarfed, like the Schwarzreuter form, or grows into a large predator. Its belly glows orange-red at spawning time.
features:
  - anchor: flank
    de: Helle Tupfen auf dunklem Grund, nicht marmoriert
    en: Pale spots on a dark background, no marbling
  - anchor: pelvicFin
    de: Weißer Flossenrand ohne schwarzen Streifen
    en: White fin edge without a black stripe
  - anchor: belly
    de: Bauch gelblich bis orangerot
    en: Yellowish to orange-red belly
  - anchor: caudalFin
    de: Deutlich eingebuchtete Schwanzflosse
    en: Distinctly forked tail
  - anchor: adiposeFin
    de: Kleine Fettflosse
    en: Small adipose fin
habitat:
  de: Kalte, nährstoffarme Seen wie Königssee, Walchensee und Bodensee, im Sommer in großer Tiefe.
  en: Cold, nutrient-poor lakes such as the Königssee, the Walchensee and Lake Constance, at great depth in summer.
spawning:
  de: Meist Oktober bis Januar auf Kies- und Geröllhalden im See.
  en: Mostly October to January on gravel and scree slopes in the lake.
diet:
  de: Plankton, Insektenlarven und Muscheln, bei großen Tieren Fische.
  en: Plankton, insect larvae and mussels, with large char taking fish.
baits:
  de: [Hegene, Blinker, Fischfetzen, Toter Köderfisch]
  en: [Nymph rig, Spoon, Fish strip, Deadbait]
techniques:
  de:
    - Wo die Hegene erlaubt ist, zupfst du sie vom Boot aus über tiefen Halden.
    - Wo Schleppangeln erlaubt ist, führst du kleine Blinker langsam unterhalb der Sprungschicht.
  en:
    - Where multi-hook nymph rigs are allowed, twitch one from a boat over deep slopes.
    - Where trolling is allowed, tow small spoons slowly below the thermocline.
