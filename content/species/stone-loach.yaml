regionalNames: [Bachschmerle, Bartgrundel, Grundel]
usualLengthCm: [8, 12]
maxLengthCm: 18
maxWeightKg: 0.04
isAnglingTarget: false
description:
  de: Die Schmerle liegt tagsüber gut getarnt unter Steinen und tastet nachts den Bachgrund ab. Sie verträgt mäßig belastetes Wasser, solange der Grund nicht verschlammt.
  en: The stone loach lies well camouflaged under stones by day and probes the stream bed at night. It tolerates moderately polluted water as long as the bed does not silt up.
features:
  - anchor: barbels
    de: Sechs gut sichtbare Barteln am Oberkiefer
    en: Six clearly visible barbels on the upper jaw
  - anchor: flank
    de: Drehrund und unregelmäßig braun marmoriert
    en: Cylindrical, with irregular brown marbling
  - anchor: caudalFin
    de: Schwanzflosse fast gerade abgeschnitten
    en: Almost square-cut tail
  - anchor: head
    de: Leicht abgeflachter Kopf ohne Augendorn
    en: Slightly flattened head without an eye spine
habitat:
  de: Flache Bäche und kleine Flüsse mit Steinen, Kies und Sand.
  en: Shallow streams and small rivers with stones, gravel and sand.
spawning:
  de: April bis Juni in mehreren Schüben an Steinen und Pflanzen.
  en: April to June, in several batches on stones and plants.
diet:
  de: Insektenlarven, Flohkrebse und Würmer.
  en: Insect larvae, freshwater shrimps and worms.
baits:
  de: [Rotwurm, Made]
  en: [Redworm, Maggot]
techniques:
  de:
    - Sie beißt in der Dämmerung gelegentlich auf ein Wurmstück am Grund.
    - Löse den Haken mit nassen Fingern. In den meisten Ländern ist sie ganzjährig geschützt.
  en:
    - At dusk it occasionally takes a piece of worm on the bottom.
    - Unhook it with wet fingers. It is protected all year in most states.
