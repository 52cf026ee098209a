regionalNames: [Bitterfisch, Schneiderkarpfen]
usualLengthCm: [4, 7]
maxLengthCm: 10
maxWeightKg: 0.015
isAnglingTarget: false
description:
  de: Der Bitterling kann sich nur dort vermehren, wo Fluss- oder Teichmuscheln leben. Zur Laichzeit schillert das Männchen rosa und violett, dem Weibchen wächst eine lange Legeröhre.
  en: The bitterling can breed only where large freshwater mussels live. At spawning time the male shimmers pink and violet, and the female grows a long egg-laying tube.
features:
  - anchor: caudalPeduncle
    de: Blaugrüner Streifen von der Mitte bis zum Schwanz
    en: Blue-green stripe from mid-body to the tail
  - anchor: lateralLine
    de: Seitenlinie endet nach etwa fünf Schuppen
    en: Lateral line ends after about five scales
  - anchor: back
    de: Klein, hochrückig und seitlich flach
    en: Small, deep-bodied and flat-sided
  - anchor: mouth
    de: Kleines Maul ohne Barteln
    en: Small mouth without barbels
habitat:
  de: Pflanzenreiche Teiche, Gräben, Altarme und träge Flüsse mit Muscheln.
  en: Weedy ponds, ditches, backwaters and sluggish rivers with mussels.
spawning:
  de: April bis Juni. Das Weibchen legt die Eier in die Kiemen einer lebenden Muschel.
  en: April to June. The female lays her eggs in the gills of a live mussel.
diet:
  de: Algen, Pflanzenreste und winzige Wassertiere.
  en: Algae, plant debris and tiny aquatic animals.
baits:
  de: [Made, Zuckmückenlarve, Teig]
  en: [Maggot, Bloodworm, Paste]
techniques:
  de:
    - Er hängt beim feinen Stippen am Kraut manchmal am kleinsten Haken.
    - Achte bei fingerlangen Weißfischen auf den Streifen und setze ihn sofort ans Kraut zurück.
  en:
    - It is sometimes caught on the smallest hooks when fishing fine beside weed.
    - Check finger-length silver fish for the stripe, and release it by the weed at once.
