regionalNames: [Barsch, Egli, Kretzer, Bürschling, Schratz]
usualLengthCm: [15, 35]
maxLengthCm: 60
maxWeightKg: 3.5
isAnglingTarget: true
description:
  de: 'Junge Flussbarsche jagen im Schwarm und treiben Kleinfische an die Oberfläche, alte ziehen in kleinen Trupps oder allein. Die Art wächst langsam: Ein Fisch von 40 Zentimetern ist oft über zehn Jahre alt.'
  en: Young perch hunt in shoals and drive small fish to the surface, while old ones roam in small groups or alone. They grow slowly, and a fish of 40 centimetres is often more than ten years old.
features:
  - anchor: dorsalFin
    de: Schwarzer Fleck am Ende der Stachelflosse
    en: Black spot at the rear of the spiny dorsal fin
  - anchor: flank
    de: Fünf bis neun dunkle Querbinden
    en: Five to nine dark vertical bars
  - anchor: pelvicFin
    de: Rote Bauch- und Afterflossen
    en: Red pelvic and anal fins
  - anchor: gillCover
    de: Kiemendeckel endet in einem Dorn
    en: Gill cover ends in a spine
habitat:
  de: Fast alle Seen, Flüsse und Kanäle, auch Brackwasser. Er steht gern an Stegen, Spundwänden, Kanten und Unterwasserbergen.
  en: Almost all lakes, rivers and canals, and brackish water. It gathers around jetties, pilings, drop-offs and underwater humps.
spawning:
  de: März bis Juni. Die Eier hängen in langen Gallertbändern an Pflanzen und Ästen.
  en: March to June. The eggs are draped over plants and branches in long ribbons of jelly.
diet:
  de: Erst Plankton und Insektenlarven, später Krebse und kleine Fische.
  en: Plankton and insect larvae at first, later crayfish and small fish.
baits:
  de: [Gummifisch, Spinner, Wobbler, Tauwurm, Toter Köderfisch]
  en: [Soft plastic, Spinner, Plug, Lobworm, Deadbait]
techniques:
  de:
    - Suche Kanten und Stege mit kleinen Gummifischen oder Spinnern ab.
    - Halte im Winter einen Wurm am Dropshot-Vorfach lange auf der Stelle.
  en:
    - Search drop-offs and jetties with small soft plastics or spinners.
    - In winter, hold a worm in one spot on a drop-shot rig.
