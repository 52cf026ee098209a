regionalNames: [Schill, Hechtbarsch, Sander, Fogosch, Amaul]
usualLengthCm: [40, 70]
maxLengthCm: 130
maxWeightKg: 18
isAnglingTarget: true
description:
  de: Der Zander ist der größte heimische Barsch. Eine spiegelnde Schicht im Auge lässt ihn auch in trübem Wasser und bei Nacht sehen, deshalb jagt er vor allem bei wenig Licht.
  en: The zander is the largest native member of the perch family. A reflective layer in its eye lets it see in murky water and at night, so it hunts mainly in low light.
features:
  - anchor: mouth
    de: Spitzes Maul mit langen Fangzähnen
    en: Pointed mouth with long fangs
  - anchor: eye
    de: Großes, glasig schimmerndes Auge
    en: Large, glassy eye
  - anchor: dorsalFin
    de: Stachelflosse mit Reihen dunkler Punkte
    en: Spiny dorsal fin with rows of dark spots
  - anchor: flank
    de: Schlank, graugrün, mit verwaschenen Querbinden
    en: Slender and grey-green with blurred bars
habitat:
  de: Große Flüsse, Kanäle, Häfen und trübe Seen mit hartem Grund. Tagsüber steht er tief, nachts zieht er ans Ufer.
  en: Large rivers, canals, harbours and turbid lakes with a hard bottom. It lies deep by day and moves inshore at night.
spawning:
  de: April bis Juni in Gruben über Sand, Kies oder Wurzeln. Das Männchen bewacht das Nest.
  en: April to June in hollows over sand, gravel or roots. The male guards the nest.
diet:
  de: Schlanke Kleinfische wie Ukelei, Stint, Rotauge und Grundeln.
  en: Small, slender fish such as bleak, smelt, roach and gobies.
baits:
  de: [Gummifisch, Wobbler, Toter Köderfisch, Fischfetzen]
  en: [Soft plastic, Plug, Deadbait, Fish strip]
techniques:
  de:
    - Führe einen Gummifisch in kurzen Sprüngen über den Grund, der Biss kommt meist beim Absinken.
    - Ziehe nachts einen flach laufenden Wobbler langsam an der Steinpackung entlang.
    - Lege einen kleinen toten Köderfisch mit frei laufender Schnur auf Grund.
  en:
    - Hop a soft plastic along the bottom, and expect the take on the drop.
    - At night, work a shallow-diving plug slowly along rocky banks.
    - Leger a small deadbait on a free-running rig.
