regionalNames: [Felchen, Große Maräne, Maräne, Blaufelchen, Reinanke]
usualLengthCm: [25, 45]
maxLengthCm: 75
maxWeightKg: 6
isAnglingTarget: true
description:
  de: Unter dem Namen Renke sind viele nah verwandte Formen zusammengefasst, fast jeder große See hat seine eigene. Manche fressen Plankton im Freiwasser, andere suchen den Grund ab. Für die Fischer der Voralpenseen ist sie der wichtigste Fisch.
  en: The name whitefish covers many closely related forms, and almost every large lake has its own. Some feed on plankton in open water, others search the bottom. It is the mainstay of the pre-Alpine lake fisheries.
features:
  - anchor: adiposeFin
    de: Fettflosse, anders als bei Weißfischen
    en: Adipose fin, unlike the carp family
  - anchor: mouth
    de: Kleines Maul, Unterkiefer steht nicht vor
    en: Small mouth, lower jaw does not protrude
  - anchor: flank
    de: Silberne Schuppen ohne Flecken
    en: Silver scales without spots
  - anchor: caudalFin
    de: Tief gegabelte Schwanzflosse
    en: Deeply forked tail
habitat:
  de: Tiefe, klare Seen im Alpenvorland und in Norddeutschland sowie Talsperren.
  en: Deep, clear lakes in the Alpine foothills and northern Germany, and reservoirs.
spawning:
  de: November bis Januar, je nach Form im Freiwasser oder über Kies in Ufernähe.
  en: November to January, in open water or over inshore gravel depending on the form.
diet:
  de: Planktonkrebse, Zuckmückenlarven und aufsteigende Puppen.
  en: Planktonic crustaceans, bloodworms and rising midge pupae.
baits:
  de: [Hegene, Nymphe]
  en: [Nymph rig, Nymph]
techniques:
  de:
    - Wo die Hegene erlaubt ist, hebst du sie vom verankerten Boot in Zeitlupe vom Grund an.
    - Drille mit weicher Rute, denn der Haken schlitzt im zarten Maul leicht aus.
  en:
    - Where multi-hook nymph rigs are allowed, lift one off the bottom in slow motion from an anchored boat.
    - Play it on a soft rod, as the hook pulls easily from its delicate mouth.
