regionalNames: [Zwergstichling, Kleiner Stichling, Zehnstachliger Stichling]
usualLengthCm: [3, 6]
maxLengthCm: 9
maxWeightKg: 0.005
isAnglingTarget: false
description:
  de: Der Neunstachlige Stichling gehört zu den kleinsten heimischen Fischen und hält sich scheu im dichten Kraut. Er besiedelt Gräben, in denen sonst kaum ein Fisch lebt. Zur Laichzeit färbt sich das Männchen schwarz.
  en: The nine-spined stickleback is one of the smallest native fish and keeps shyly to dense weed. It colonises ditches where hardly any other fish lives. The male turns black at spawning time.
features:
  - anchor: back
    de: Meist acht bis elf kurze Rückenstacheln
    en: Usually eight to eleven short dorsal spines
  - anchor: caudalPeduncle
    de: Langer, sehr dünner Schwanzstiel
    en: Long, very thin tail wrist
  - anchor: flank
    de: Schlank, olivbraun und schuppenlos
    en: Slender, olive brown and scaleless
  - anchor: pelvicFin
    de: Kleiner Stachel statt einer Bauchflosse
    en: Small spine in place of a pelvic fin
habitat:
  de: Verkrautete Gräben, Tümpel und Brackwasser, vor allem im norddeutschen Tiefland.
  en: Weedy ditches, pools and brackish water, mainly in the northern German lowlands.
spawning:
  de: April bis Juli. Das Männchen hängt sein Nest über dem Grund in Pflanzen.
  en: April to July. The male hangs his nest in plants above the bottom.
diet:
  de: Wasserflöhe, Mückenlarven und kleine Würmer.
  en: Water fleas, midge larvae and small worms.
baits:
  de: []
  en: []
techniques:
  de:
    - Für einen Haken ist er zu klein, er steckt eher im Kraut, das du mit dem Kescher heraushebst.
    - Spüle das Kraut im Wasser aus, damit er unberührt davonschwimmen kann.
  en:
    - It is too small for a hook but may be hiding in weed lifted out with your net.
    - Rinse the weed in the water so that it can swim off untouched.
