regionalNames: [Bauernkarpfen, Moorkarpfen, Steinkarpfen, Gareisl]
usualLengthCm: [12, 30]
maxLengthCm: 55
maxWeightKg: 3
isAnglingTarget: true
description:
  de: Die Karausche überlebt monatelang fast ohne Sauerstoff unter dem Eis kleiner Tümpel. Leben Hechte im Gewässer, wächst sie besonders hochrückig. Der Verlust der Auen und die Konkurrenz des Giebels haben sie selten gemacht.
  en: The crucian carp survives for months with almost no oxygen under the ice of small pools. Where pike are present, it grows an especially deep body. The loss of floodplains and competition from Prussian carp have made it rare.
features:
  - anchor: dorsalFin
    de: Lange, nach außen gewölbte Rückenflosse
    en: Long, convex dorsal fin
  - anchor: mouth
    de: Kleines Maul ohne Barteln
    en: Small mouth without barbels
  - anchor: flank
    de: Hochrückig und goldbraun
    en: Deep-bodied and golden brown
  - anchor: caudalPeduncle
    de: Jungfische mit dunklem Fleck an der Schwanzwurzel
    en: Young fish have a dark spot at the tail base
  - anchor: caudalFin
    de: Schwanzflosse nur leicht eingebuchtet
    en: Tail only slightly notched
habitat:
  de: Kleine, verkrautete Teiche, Moorgewässer und Altarme mit Schlammgrund.
  en: Small, weedy ponds, bog pools and backwaters with a muddy bottom.
spawning:
  de: Mai bis Juli in mehreren Schüben an Wasserpflanzen.
  en: May to July, in several batches on water plants.
diet:
  de: Zuckmückenlarven, Plankton und Pflanzenteile.
  en: Bloodworms, plankton and plant matter.
baits:
  de: [Made, Rotwurm, Brot, Teig, Mais]
  en: [Maggot, Redworm, Bread, Paste, Sweetcorn]
techniques:
  de:
    - In einigen Ländern ist sie ganzjährig geschützt. Wo sie beangelt werden darf, lotest du so genau aus, dass der Köder am Krautrand gerade den Grund berührt.
    - Nimm eine sehr feine Pose, denn ihre Bisse sind kaum zu sehen.
  en:
    - It is protected all year in some states. Where it may be fished for, plumb carefully so that the bait just touches bottom beside the weed.
    - Use a very fine float, as its bites barely show.
