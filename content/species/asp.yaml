regionalNames: [Schied, Mülpe, Rappe]
usualLengthCm: [40, 70]
maxLengthCm: 100
maxWeightKg: 9
isAnglingTarget: true
description:
  de: Der Rapfen ist der einzige heimische Karpfenfisch, der ausgewachsen fast nur von Fischen lebt. Er hat keine Kieferzähne und stößt mit lautem Klatschen in Kleinfischschwärme an der Oberfläche.
  en: The asp is the only native member of the carp family that lives almost entirely on fish as an adult. It has no teeth in its jaws and crashes loudly into shoals of small fish at the surface.
features:
  - anchor: mouth
    de: Großes Maul bis unters Auge, Unterkiefer steht vor
    en: Large mouth reaching below the eye, lower jaw protrudes
  - anchor: analFin
    de: Spitze, sichelförmig eingebuchtete Afterflosse
    en: Pointed, sickle-shaped anal fin
  - anchor: flank
    de: Gestreckt und silbern, mit kleinen Schuppen
    en: Elongated and silver, with small scales
  - anchor: caudalFin
    de: Große, tief gegabelte, graue Schwanzflosse
    en: Large, deeply forked grey tail
habitat:
  de: Große Flüsse und durchströmte Seen, besonders an Buhnenköpfen, Wehren und Einmündungen.
  en: Large rivers and lakes with a through-flow, especially at groyne tips, weirs and confluences.
spawning:
  de: März bis Mai in starker Strömung über Kies.
  en: March to May in strong current over gravel.
diet:
  de: Ukeleis und andere Oberflächenfische, als Jungfisch Insekten und Plankton.
  en: Bleak and other surface fish, and insects and plankton when young.
baits:
  de: [Oberflächenköder, Blinker, Wobbler, Spinner, Streamer]
  en: [Surface lure, Spoon, Plug, Spinner, Streamer]
techniques:
  de:
    - Überwirf raubende Fische und hole den Köder sehr schnell unter der Oberfläche ein.
    - Halte Abstand und nimm schlanke, weit fliegende Köder in Ukeleigröße.
  en:
    - Cast beyond feeding fish and retrieve very fast just below the surface.
    - Keep your distance and use slim, long-casting lures the size of a bleak.
