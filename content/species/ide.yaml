regionalNames: [Nerfling, Orfe, Jese]
usualLengthCm: [30, 50]
maxLengthCm: 80
maxWeightKg: 5
isAnglingTarget: true
description:
  de: Der Aland ist ein kräftiger Schwarmfisch der großen Tieflandflüsse und wandert im Frühjahr weite Strecken. Er wirkt wie eine Mischung aus Döbel und Rotauge. Seine orange Zuchtform ist die Goldorfe.
  en: The ide is a sturdy shoaling fish of large lowland rivers and migrates long distances in spring. It looks like a cross between a chub and a roach. Its orange ornamental form is the golden orfe.
features:
  - anchor: flank
    de: Kleine Schuppen, 55 bis 63 entlang der Seitenlinie
    en: Small scales, 55 to 63 along the lateral line
  - anchor: analFin
    de: Rötliche Afterflosse, gerade bis eingebuchtet
    en: Reddish anal fin, straight to concave
  - anchor: mouth
    de: Kleines, endständiges Maul
    en: Small, forward-facing mouth
  - anchor: eye
    de: Gelbliche Iris
    en: Yellowish iris
  - anchor: back
    de: Höherer Rücken als beim Döbel
    en: Deeper back than a chub
habitat:
  de: Mittel- und Unterläufe großer Flüsse, angebundene Seen und Brackwasser.
  en: Middle and lower reaches of large rivers, connected lakes and brackish water.
spawning:
  de: März bis Juni auf Kies, an Steinen und überfluteten Pflanzen.
  en: March to June on gravel, stones and flooded plants.
diet:
  de: Insekten, Schnecken, Muscheln und Würmer, bei großen Tieren auch Fischbrut.
  en: Insects, snails, mussels and worms, with large ide also taking fry.
baits:
  de: [Made, Tauwurm, Mais, Brot, Spinner]
  en: [Maggot, Lobworm, Sweetcorn, Bread, Spinner]
techniques:
  de:
    - Lass den Köder an der Pose entlang der Strömungskante eines Buhnenfelds treiben.
    - Versuche es an Sommerabenden mit Schwimmbrot oder einem kleinen Spinner.
  en:
    - Trot a float along the crease between two groynes.
    - On summer evenings, try floating crust or a small spinner.
