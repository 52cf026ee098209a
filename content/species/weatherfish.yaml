regionalNames: [Wetterfisch, Schlammbeißer, Moorgrundel, Bisgurre]
usualLengthCm: [15, 25]
maxLengthCm: 30
maxWeightKg: 0.15
isAnglingTarget: false
description:
  de: Der Schlammpeitzger schluckt Luft und atmet über den Darm, Trockenzeiten übersteht er eingegraben im Schlamm. Vor Gewittern wird er unruhig, was ihm den Namen Wetterfisch eintrug.
  en: The weatherfish swallows air and breathes through its gut, and it survives droughts buried in the mud. It grows restless before thunderstorms, hence its name.
features:
  - anchor: barbels
    de: 'Zehn Barteln: sechs oben, vier kurze unten'
    en: 'Ten barbels: six above, four short ones below'
  - anchor: flank
    de: Dunkle und gelbe Längsstreifen
    en: Dark and yellow lengthwise stripes
  - anchor: dorsalFin
    de: Kleine, runde Rückenflosse auf langem Körper
    en: Small, rounded dorsal fin on a long body
  - anchor: caudalFin
    de: Abgerundete Schwanzflosse
    en: Rounded tail
habitat:
  de: Verkrautete Gräben, Altwasser und Auentümpel mit dicker Schlammschicht.
  en: Weedy ditches, backwaters and floodplain pools with deep mud.
spawning:
  de: April bis Juni an Pflanzen. Die Larven tragen anfangs fädige Außenkiemen.
  en: April to June on plants. The larvae start life with thread-like external gills.
diet:
  de: Insektenlarven, Würmer, Schnecken und kleine Muscheln.
  en: Insect larvae, worms, snails and small mussels.
baits:
  de: [Rotwurm, Tauwurm]
  en: [Redworm, Lobworm]
techniques:
  de:
    - Er nimmt selten nachts einen Wurm, der im Graben für Aal oder Schleie liegt.
    - Halte ihn locker im nassen Kescher und setze ihn am Fangplatz ins Kraut zurück.
  en:
    - On rare occasions it takes a worm fished at night in a ditch for eel or tench.
    - Cradle it in a wet net and release it into the weed where you caught it.
