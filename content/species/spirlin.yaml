regionalNames: [Alandblecke, Breitblecke, Schusslaube]
usualLengthCm: [8, 12]
maxLengthCm: 16
maxWeightKg: 0.04
isAnglingTarget: false
description:
  de: Der Schneider verdankt seinen Namen der Seitenlinie, die wie eine doppelte Naht aussieht. Er lebt in kleinen Schwärmen und braucht sauberes, schnell fließendes Wasser.
  en: The spirlin's lateral line looks like a double seam, which earned it the German name of “tailor”. It lives in small shoals and needs clean, fast-flowing water.
features:
  - anchor: lateralLine
    de: Gebogene Seitenlinie, schwarz gesäumt wie eine Naht
    en: Curved lateral line edged in black like a seam
  - anchor: pectoralFin
    de: Flossenansätze orange
    en: Orange fin bases
  - anchor: mouth
    de: Endständiges Maul
    en: Forward-facing mouth
  - anchor: analFin
    de: Lange Afterflosse
    en: Long anal fin
habitat:
  de: Klare Flüsse der Äschen- und Barbenregion, vor allem in Süd- und Westdeutschland.
  en: Clear rivers of the grayling and barbel zones, mainly in southern and western Germany.
spawning:
  de: Mai bis Juli in mehreren Schüben auf überströmtem Kies.
  en: May to July, in several batches on gravel in the current.
diet:
  de: Treibende Insektenlarven, Kleinkrebse und Anflug.
  en: Drifting insect larvae, small crustaceans and fallen insects.
baits:
  de: [Made, Nymphe, Trockenfliege]
  en: [Maggot, Nymph, Dry fly]
techniques:
  de:
    - Er nimmt kleine Fliegen und Maden, die Äsche oder Hasel gelten.
    - Streife ihn im Wasser vom Haken und nimm einen größeren Köder, wenn der Schwarm bleibt.
  en:
    - It takes small flies and maggots meant for grayling or dace.
    - Slip it off the hook in the water, and switch to a larger bait if the shoal stays.
