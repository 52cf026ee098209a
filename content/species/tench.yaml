regionalNames: [Schlei, Schleih, Schuster, Doktorfisch]
usualLengthCm: [25, 45]
maxLengthCm: 70
maxWeightKg: 7.5
isAnglingTarget: true
description:
  de: Die Schleie lebt versteckt im Kraut und gründelt vor allem in der Dämmerung. Feine Blasenteppiche verraten, wo sie frisst. Männchen erkennst du an den größeren, löffelförmigen Bauchflossen.
  en: The tench lives hidden in the weed and feeds mainly at dawn and dusk. Patches of fine bubbles show where it is rooting. You can tell males by their larger, spoon-shaped pelvic fins.
features:
  - anchor: flank
    de: Olivgrün, mit winzigen Schuppen unter dickem Schleim
    en: Olive green, with tiny scales under thick slime
  - anchor: eye
    de: Kleines, rotes Auge
    en: Small red eye
  - anchor: barbels
    de: Zwei kurze Barteln in den Maulwinkeln
    en: Two short barbels at the corners of the mouth
  - anchor: dorsalFin
    de: Alle Flossen dunkel und abgerundet
    en: All fins dark and rounded
habitat:
  de: Flache, warme Seen, Teiche und Altarme mit Schlammgrund und dichten Pflanzen.
  en: Shallow, warm lakes, ponds and backwaters with mud and dense plants.
spawning:
  de: Mai bis August in mehreren Schüben an Wasserpflanzen.
  en: May to August, in several batches on water plants.
diet:
  de: Schnecken, kleine Muscheln, Insektenlarven und Würmer.
  en: Snails, small mussels, insect larvae and worms.
baits:
  de: [Rotwurm, Tauwurm, Mais, Made, Brot]
  en: [Redworm, Lobworm, Sweetcorn, Maggot, Bread]
techniques:
  de:
    - Setze im Morgengrauen eine feine Pose dicht an Seerosen oder Schilf.
    - Füttere sparsam mit Wurmstücken und schlage erst an, wenn die Pose wegzieht.
  en:
    - At first light, set a fine float tight to lilies or reeds.
    - Feed chopped worm sparingly and strike only when the float sails away.
