regionalNames: [Regenbogner, Refo, Steelhead, Lachsforelle]
usualLengthCm: [25, 50]
maxLengthCm: 100
maxWeightKg: 12
isAnglingTarget: true
description:
  de: Die Regenbogenforelle stammt von der Pazifikseite Nordamerikas und wird seit den 1880er-Jahren in Deutschland gezüchtet. Sie verträgt wärmeres Wasser als die Bachforelle und braucht weniger Verstecke. Die meisten Fische stammen aus Besatz.
  en: The rainbow trout comes from the Pacific side of North America and has been farmed in Germany since the 1880s. It tolerates warmer water than the brown trout and needs less cover. Most fish are stocked.
features:
  - anchor: lateralLine
    de: Rosa schillerndes Band entlang der Seite
    en: Shimmering pink band along the side
  - anchor: caudalFin
    de: Schwanzflosse dicht schwarz gepunktet
    en: Tail densely covered in black spots
  - anchor: back
    de: Viele kleine schwarze Punkte, keine roten
    en: Many small black spots, no red ones
  - anchor: adiposeFin
    de: Fettflosse mit schwarzen Punkten
    en: Adipose fin with black spots
habitat:
  de: Kühle Flüsse, Stauseen und Teiche. Sie steht oft frei in der Strömung.
  en: Cool rivers, reservoirs and ponds. It often holds in the open current.
spawning:
  de: Je nach Stamm November bis Mai auf Kies. Von selbst vermehrt sie sich bei uns nur stellenweise.
  en: November to May on gravel, depending on the strain. It breeds naturally in only some German waters.
diet:
  de: Insekten, Flohkrebse, Schnecken und kleine Fische.
  en: Insects, freshwater shrimps, snails and small fish.
baits:
  de: [Blinker, Spinner, Teig, Bienenmade, Nymphe, Trockenfliege]
  en: [Spoon, Spinner, Paste, Waxworm, Nymph, Dry fly]
techniques:
  de:
    - Führe einen leichten Blinker langsam und probiere verschiedene Tiefen aus.
    - Hole im Teich Teig oder Bienenmaden so ein, dass sie sich drehen.
  en:
    - Retrieve a light spoon slowly and try different depths.
    - On ponds, retrieve paste or waxworms so that they spin.
