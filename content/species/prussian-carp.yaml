regionalNames: [Silberkarausche]
usualLengthCm: [15, 35]
maxLengthCm: 50
maxWeightKg: 3
isAnglingTarget: true
description:
  de: Der Giebel ist ein zäher, enger Verwandter des Goldfischs. Viele Bestände bestehen fast nur aus Weibchen, deren Eier sich nach Kontakt mit dem Samen anderer Karpfenfische ohne Befruchtung entwickeln. So besiedelt er neue Gewässer schnell.
  en: The Prussian carp is a hardy, close relative of the goldfish. Many populations are almost all female, and the sperm of other carp-family fish triggers their eggs without fertilising them. This lets it colonise new waters quickly.
features:
  - anchor: dorsalFin
    de: Lange Rückenflosse, gerade oder eingebuchtet
    en: Long dorsal fin, straight or concave
  - anchor: mouth
    de: Maul ohne Barteln
    en: Mouth without barbels
  - anchor: flank
    de: Große, silbergraue Schuppen
    en: Large silver-grey scales
  - anchor: caudalFin
    de: Deutlich gegabelte Schwanzflosse
    en: Distinctly forked tail
habitat:
  de: Warme, nährstoffreiche Teiche, Seen, Gräben und langsame Flüsse.
  en: Warm, nutrient-rich ponds, lakes, ditches and slow rivers.
spawning:
  de: Mai bis Juli an Pflanzen, oft mitten unter anderen Karpfenfischen.
  en: May to July on plants, often among other members of the carp family.
diet:
  de: Plankton, Bodentiere, Algen und Pflanzenreste.
  en: Plankton, bottom invertebrates, algae and plant debris.
baits:
  de: [Made, Mais, Rotwurm, Teig]
  en: [Maggot, Sweetcorn, Redworm, Paste]
techniques:
  de:
    - Angle mit leichter Pose und aufliegendem Köder nah am Schilf.
    - Auf Distanz fängt ein kleiner Futterkorb mit süßem Futter.
  en:
    - Fish a light float near the reeds with the bait on the bottom.
    - At range, use a small feeder with sweet groundbait.
