regionalNames: [Stichling, Großer Stichling, Stachelinski]
usualLengthCm: [4, 7]
maxLengthCm: 11
maxWeightKg: 0.012
isAnglingTarget: false
description:
  de: Der Dreistachlige Stichling trägt Knochenplatten statt Schuppen und kann seine Stacheln feststellen. Im Frühjahr bekommt das Männchen eine rote Kehle und blaue Augen und verteidigt sein Revier heftig.
  en: The three-spined stickleback has bony plates instead of scales and can lock its spines upright. In spring the male develops a red throat and blue eyes and defends his territory fiercely.
features:
  - anchor: back
    de: Drei einzelne Stacheln vor der Rückenflosse
    en: Three separate spines in front of the dorsal fin
  - anchor: pelvicFin
    de: Kräftiger Stachel statt einer Bauchflosse
    en: Strong spine in place of a pelvic fin
  - anchor: flank
    de: Silberne Knochenplatten statt Schuppen
    en: Silver bony plates instead of scales
  - anchor: caudalPeduncle
    de: Sehr dünner Schwanzstiel
    en: Very thin tail wrist
habitat:
  de: Pflanzenreiche Gräben, Bäche, Seen und Küstengewässer.
  en: Weedy ditches, streams, lakes and coastal waters.
spawning:
  de: März bis Juli. Das Männchen baut ein Nest am Grund und bewacht die Brut.
  en: March to July. The male builds a nest on the bottom and guards the young.
diet:
  de: Kleinkrebse, Würmer, Insektenlarven und Laich.
  en: Small crustaceans, worms, insect larvae and fish eggs.
baits:
  de: [Rotwurm, Made, Zuckmückenlarve]
  en: [Redworm, Maggot, Bloodworm]
techniques:
  de:
    - Er verbeißt sich in Wurmenden, oft ohne überhaupt am Haken zu hängen.
    - Halte ihn ins Wasser, bis er loslässt, und ziehe ihn nie an den Stacheln aus einem Netz.
  en:
    - It clamps on to the end of a worm, often without being hooked at all.
    - Hold it in the water until it lets go, and never pull it from a net by its spines.
