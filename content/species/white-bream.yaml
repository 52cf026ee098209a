regionalNames: [Blicke, Halbbrachse, Pliete, Gieben]
usualLengthCm: [15, 25]
maxLengthCm: 45
maxWeightKg: 1.2
isAnglingTarget: true
description:
  de: Die Güster wird oft für eine junge Brachse gehalten, mit der sie gemeinsam zieht. Sie wächst langsamer und bleibt auch im Alter silbern.
  en: The white bream is often taken for a young bream, and the two shoal together. It grows more slowly and stays silver even when old.
features:
  - anchor: eye
    de: Großes Auge, etwa so lang wie die Schnauze
    en: Large eye, about as long as the snout
  - anchor: pectoralFin
    de: Brust- und Bauchflossen am Ansatz rötlich
    en: Pectoral and pelvic fins reddish at the base
  - anchor: flank
    de: Hochrückig, mit großen silbernen Schuppen
    en: Deep-bodied, with large silver scales
  - anchor: analFin
    de: Lange, graue Afterflosse
    en: Long, grey anal fin
habitat:
  de: Flache, warme Seen, Kanäle und Unterläufe, meist nah am bewachsenen Ufer.
  en: Shallow, warm lakes, canals and lowland rivers, usually near weedy banks.
spawning:
  de: Mai bis Juli in mehreren Schüben an Uferpflanzen.
  en: May to July, in several batches on marginal plants.
diet:
  de: Insektenlarven, Würmer, Schnecken und Plankton.
  en: Insect larvae, worms, snails and plankton.
baits:
  de: [Made, Rotwurm, Caster, Mais]
  en: [Maggot, Redworm, Caster, Sweetcorn]
techniques:
  de:
    - Stippe mit der Made am Fuß der Uferkante.
    - Nimm am leichten Futterkorb ein kurzes Vorfach, denn sie beißt hastig.
  en:
    - Pole-fish a maggot at the foot of the near shelf.
    - Use a short hooklength with a light feeder, as its bites are quick.
