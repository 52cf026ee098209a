regionalNames: [Plötze, Plötz, Schwal]
usualLengthCm: [15, 30]
maxLengthCm: 50
maxWeightKg: 2
isAnglingTarget: true
description:
  de: Das Rotauge ist einer der häufigsten Fische Deutschlands und für viele der erste Fang. Es lebt im Schwarm, kommt mit fast jedem Gewässer zurecht und ist eine Hauptbeute von Hecht und Zander.
  en: The roach is one of Germany's commonest fish and many anglers' first catch. It lives in shoals, copes with almost any water and is a staple prey of pike and zander.
features:
  - anchor: eye
    de: Rote bis orangerote Iris
    en: Red to orange-red iris
  - anchor: dorsalFin
    de: Rückenflosse beginnt über den Bauchflossen
    en: Dorsal fin starts above the pelvic fins
  - anchor: mouth
    de: Kleines, endständiges Maul
    en: Small, forward-facing mouth
  - anchor: belly
    de: Bauch hinter den Bauchflossen gerundet
    en: Belly rounded behind the pelvic fins
habitat:
  de: Seen, Teiche, Kanäle und langsame Flüsse, auch Brackwasser. Im Winter sammelt es sich in Häfen und tiefen Zonen.
  en: Lakes, ponds, canals and slow rivers, and brackish water. In winter it gathers in harbours and deep areas.
spawning:
  de: April bis Mai im Schwarm an Pflanzen, Wurzeln und Steinen.
  en: April to May, in shoals on plants, roots and stones.
diet:
  de: Plankton, Insektenlarven, kleine Muscheln und Pflanzenteile.
  en: Plankton, insect larvae, small mussels and plant matter.
baits:
  de: [Made, Caster, Mais, Hanf, Brot, Teig]
  en: [Maggot, Caster, Sweetcorn, Hemp, Bread, Paste]
techniques:
  de:
    - Stippe mit feiner Pose knapp über dem Grund und füttere wenig, aber regelmäßig.
    - Größere Fische fängst du oft mit Hanf oder Mais am Rand des Futterplatzes.
  en:
    - Fish a fine float just off the bottom and feed little and often.
    - Larger fish often take hemp or sweetcorn at the edge of the baited area.
