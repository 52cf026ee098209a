regionalNames: [Pricke, Bricke, Neunauge]
usualLengthCm: [30, 40]
maxLengthCm: 50
maxWeightKg: 0.25
isAnglingTarget: false
description:
  de: Das Flussneunauge verbringt seine Larvenjahre im Fluss und zieht dann an die Küste, wo es sich an Fischen festsaugt. Die neun „Augen“ seines Namens sind Nasenöffnung, Auge und sieben Kiemenlöcher.
  en: The river lamprey spends its larval years in the river and then moves to the coast, where it latches on to fish. The “nine eyes” of its German name are the nostril, the eye and seven gill openings.
features:
  - anchor: gillOpenings
    de: Sieben runde Kiemenöffnungen je Seite
    en: Seven round gill openings on each side
  - anchor: mouth
    de: Saugscheibe mit wenigen spitzen Zähnen
    en: Sucker disc with a few sharp teeth
  - anchor: secondDorsalFin
    de: Zwei meist deutlich getrennte Rückenflossen
    en: Two dorsal fins, usually clearly separate
  - anchor: flank
    de: Einfarbig grau bis silbern, daumendick
    en: Plain grey to silver, as thick as a thumb
habitat:
  de: Küsten und Mündungen von Nord- und Ostsee. Ab Herbst steigt es in die Flüsse auf.
  en: Coasts and estuaries of the North Sea and the Baltic. It runs up rivers from autumn.
spawning:
  de: März bis Mai in Gruben auf sandigem Kies. Danach sterben die Tiere.
  en: March to May in pits on sandy gravel. The adults then die.
diet:
  de: Im Meer Gewebe und Blut von Heringen und anderen Fischen, als Larve Schwebstoffe.
  en: Flesh and blood of herring and other fish at sea, and organic particles as a larva.
baits:
  de: []
  en: []
techniques:
  de:
    - Es beißt nicht an, wird aber unterhalb von Wehren manchmal versehentlich gehakt.
    - Löse den Haken mit nassen Händen und setze es sofort in ruhiges Wasser zurück.
  en:
    - It takes no bait but is sometimes foul-hooked below weirs.
    - Unhook it with wet hands and return it to slack water at once.
