regionalNames: [Blei, Brasse, Brassen, Brachsen, Bresen, Klodeckel]
usualLengthCm: [30, 55]
maxLengthCm: 82
maxWeightKg: 8
isAnglingTarget: true
description:
  de: Die Brachse ist der Leitfisch der trägen Unterläufe. Mit ihrem Rüsselmaul saugt sie im Schwarm den Schlamm durch und verrät sich dabei durch Blasen und trübes Wasser. Junge Fische sind silbern, alte bronzefarben.
  en: The bream is the typical fish of slow lowland rivers. Its shoals sift the mud with tube-like mouths, giving themselves away with bubbles and clouded water. Young fish are silver, old ones bronze.
features:
  - anchor: back
    de: Sehr hoher, seitlich flacher Körper
    en: Very deep, flat-sided body
  - anchor: eye
    de: Auge kleiner als die Schnauzenlänge
    en: Eye smaller than the length of the snout
  - anchor: pectoralFin
    de: Graue Brustflossen reichen bis zu den Bauchflossen
    en: Grey pectoral fins reach the pelvic fins
  - anchor: analFin
    de: Lange, dunkelgraue Afterflosse
    en: Long, dark grey anal fin
  - anchor: mouth
    de: Rüsselartig vorstülpbares Maul
    en: Mouth extends into a tube
habitat:
  de: Nährstoffreiche Seen, Kanäle und langsame Flüsse mit weichem Grund.
  en: Nutrient-rich lakes, canals and slow rivers with a soft bottom.
spawning:
  de: April bis Juni, laut platschend im verkrauteten Flachwasser.
  en: April to June, splashing loudly in weedy shallows.
diet:
  de: Zuckmückenlarven, Schlammröhrenwürmer, kleine Muscheln und Plankton.
  en: Bloodworms, sludge worms, small mussels and plankton.
baits:
  de: [Rotwurm, Made, Mais, Caster, Pellet]
  en: [Redworm, Maggot, Sweetcorn, Caster, Pellet]
techniques:
  de:
    - Lege mit dem Futterkorb einen Futterplatz an und wirf immer dieselbe Stelle an.
    - Lass den Köder beim Posenangeln aufliegen und schlage an, wenn sich die Pose hebt.
  en:
    - Build a bed of feed with a swimfeeder and cast to the same spot every time.
    - When float fishing, lay the bait on the bottom and strike as the float lifts.
