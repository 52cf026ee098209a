regionalNames: [Koppe, Mühlkoppe, Kaulkopf, Dickkopf, Westgroppe]
usualLengthCm: [8, 13]
maxLengthCm: 18
maxWeightKg: 0.06
isAnglingTarget: false
description:
  de: Die Groppe hat keine Schwimmblase und hüpft ruckartig über den Bachgrund. Schon niedrige Schwellen halten sie auf. Wo sie häufig ist, ist das Wasser kühl und der Grund reich an Verstecken.
  en: The bullhead has no swim bladder and hops jerkily over the stream bed. Even low steps block its way. Where it is common, the water is cool and the bed is rich in hiding places.
features:
  - anchor: head
    de: Breiter, flacher Kopf mit großem Maul
    en: Broad, flat head with a large mouth
  - anchor: pelvicFin
    de: Zwei getrennte Bauchflossen, keine Saugscheibe
    en: Two separate pelvic fins, no sucker disc
  - anchor: pectoralFin
    de: Große, fächerförmige Brustflossen
    en: Large, fan-shaped pectoral fins
  - anchor: flank
    de: Keulenförmig, schuppenlos und marmoriert
    en: Club-shaped, scaleless and mottled
habitat:
  de: Steinige, sauerstoffreiche Bäche und Flüsse sowie die Ufer kühler Seen.
  en: Stony, well-oxygenated streams and rivers, and the shores of cool lakes.
spawning:
  de: Februar bis Mai. Die Eier kleben unter einem Stein und werden vom Männchen bewacht.
  en: February to May. The eggs are stuck beneath a stone and guarded by the male.
diet:
  de: Bachflohkrebse und Insektenlarven, vor allem nachts.
  en: Freshwater shrimps and insect larvae, mainly at night.
baits:
  de: [Rotwurm, Nymphe]
  en: [Redworm, Nymph]
techniques:
  de:
    - Sie schnappt gelegentlich nach einem Wurm oder einer Nymphe dicht am Grund.
    - Prüfe die Bauchflossen, bevor du sie für eine Grundel hältst. In den meisten Ländern ist sie ganzjährig geschützt.
  en:
    - It occasionally grabs a worm or nymph close to the bottom.
    - Check the pelvic fins before taking it for a goby. It is protected all year in most states.
