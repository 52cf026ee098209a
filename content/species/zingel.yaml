regionalNames: [Zindel, Zink]
usualLengthCm: [15, 30]
maxLengthCm: 48
maxWeightKg: 1.5
isAnglingTarget: false
description:
  de: Der Zingel ist ein spindelförmiger Barsch des Donaugebiets. Seine Schwimmblase ist zurückgebildet, deshalb liegt er auf dem Grund und bewegt sich ruckweise fort. Der ähnliche Streber bleibt kleiner und hat weniger Stacheln in der Rückenflosse.
  en: The zingel is a spindle-shaped perch of the Danube basin. Its swim bladder is reduced, so it rests on the bottom and moves in short darts. The similar streber stays smaller and has fewer dorsal spines.
features:
  - anchor: head
    de: Flacher, spitzer Kopf mit unterständigem Maul
    en: Flat, pointed head with an underslung mouth
  - anchor: dorsalFin
    de: Erste Rückenflosse mit 13 bis 15 Stacheln
    en: First dorsal fin with 13 to 15 spines
  - anchor: flank
    de: Gelbbraun mit verwaschenen, schrägen Binden
    en: Yellow-brown with blurred, slanting bands
  - anchor: caudalPeduncle
    de: Schwanzstiel kürzer als die zweite Rückenflosse
    en: Tail wrist shorter than the second dorsal fin
habitat:
  de: Strömende Abschnitte der Donau und großer Nebenflüsse. Tagsüber versteckt er sich zwischen Steinen.
  en: Flowing stretches of the Danube and its large tributaries. It hides among stones by day.
spawning:
  de: März bis Mai auf überströmtem Kies.
  en: March to May on gravel in the current.
diet:
  de: Bodentiere, Laich und kleine Fische, vor allem nachts.
  en: Bottom invertebrates, fish eggs and small fish, mainly at night.
baits:
  de: [Tauwurm, Rotwurm]
  en: [Lobworm, Redworm]
techniques:
  de:
    - Er geht selten beim nächtlichen Grundangeln mit Wurm an den Haken.
    - Hake ihn mit nassen Händen ab und setze ihn dicht am Grund zwischen Steine zurück.
  en:
    - It is a rare catch on legered worm at night.
    - Unhook it with wet hands and release it near the bottom among stones.
