regionalNames: [Gurkenfisch, Spierling, Seestint, Binnenstint]
usualLengthCm: [10, 20]
maxLengthCm: 30
maxWeightKg: 0.18
isAnglingTarget: true
description:
  de: Der Stint ist ein kleiner, durchscheinender Räuber, der deutlich nach frischer Gurke riecht. Die Wanderform zieht im Spätwinter in Schwärmen in Elbe und Weser. In Seen lebt der kleinere Binnenstint.
  en: The smelt is a small, translucent predator that smells distinctly of fresh cucumber. The migratory form runs up the Elbe and Weser in shoals in late winter. A smaller form lives in lakes.
features:
  - anchor: mouth
    de: Großes, bezahntes Maul, Unterkiefer steht vor
    en: Large, toothed mouth with a protruding lower jaw
  - anchor: adiposeFin
    de: Kleine Fettflosse
    en: Small adipose fin
  - anchor: flank
    de: Durchscheinend mit silbernem Längsband
    en: Translucent with a silver lengthwise band
  - anchor: lateralLine
    de: Seitenlinie endet kurz hinter dem Kopf
    en: Lateral line ends shortly behind the head
habitat:
  de: Flussmündungen, Haffe und Küstengewässer sowie große Seen Norddeutschlands.
  en: Estuaries, lagoons and coastal waters, and large lakes in northern Germany.
spawning:
  de: Februar bis April in großen Schwärmen über Sand und Kies.
  en: February to April in large shoals over sand and gravel.
diet:
  de: Planktonkrebse, Garnelen und Fischbrut.
  en: Planktonic crustaceans, shrimps and fry.
baits:
  de: [Rotwurm, Made, Fischfetzen]
  en: [Redworm, Maggot, Fish strip]
techniques:
  de:
    - Biete in Häfen ein Wurmstück an einem leichten Seitenarm knapp über dem Grund an.
    - Bewege den Köder leicht und wechsle die Tiefe, bis du den Schwarm findest.
  en:
    - In harbours, fish a piece of worm just off the bottom on a light single-hook paternoster.
    - Move the bait gently and change depth until you find the shoal.
