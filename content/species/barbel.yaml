regionalNames: [Flussbarbe, Barbel]
usualLengthCm: [35, 65]
maxLengthCm: 100
maxWeightKg: 10
isAnglingTarget: true
description:
  de: Die Barbe ist ein kräftiger Grundfisch, den die Strömung dank seines flachen Bauchs an den Boden drückt. Eine ganze Flussregion ist nach ihr benannt. Ihr Rogen ist giftig, besonders zur Laichzeit.
  en: The barbel is a powerful, flat-bellied fish shaped so that the current presses it to the bottom. A whole river zone is named after it. Its roe is poisonous, especially at spawning time.
features:
  - anchor: barbels
    de: Vier dicke Barteln an der Oberlippe
    en: Four thick barbels on the upper lip
  - anchor: mouth
    de: Unterständiges Maul mit wulstigen Lippen
    en: Underslung mouth with fleshy lips
  - anchor: dorsalFin
    de: Kurze, hohe Rückenflosse mit gesägtem Hartstrahl
    en: Short, tall dorsal fin with a serrated spine
  - anchor: flank
    de: Lang, rund und bronzefarben
    en: Long, rounded and bronze
habitat:
  de: Sauerstoffreiche Mittelläufe mit kräftiger Strömung und Kiesgrund, gern unter Wehren.
  en: Well-oxygenated middle reaches with a strong current and gravel, often below weirs.
spawning:
  de: Mai bis Juli auf flachen Kiesbänken, nach einer Wanderung stromauf.
  en: May to July on shallow gravel, after migrating upstream.
diet:
  de: Insektenlarven, Flohkrebse, Muscheln, Schnecken und kleine Fische.
  en: Insect larvae, freshwater shrimps, mussels, snails and small fish.
baits:
  de: [Käse, Made, Tauwurm, Pellet, Frühstücksfleisch]
  en: [Cheese, Maggot, Lobworm, Pellet, Luncheon meat]
techniques:
  de:
    - Lege einen schweren Futterkorb in die Strömungsrinne und sichere die Rute gut.
    - Lass in der Dämmerung einen Käsewürfel am Rollblei über den Kies wandern.
  en:
    - Cast a heavy feeder into the main flow and secure the rod well.
    - At dusk, roll a cube of cheese across the gravel on a light lead.
