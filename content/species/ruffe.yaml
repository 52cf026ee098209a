regionalNames: [Kuhlbarsch, Rotzbarsch, Pfaffenlaus, Stur]
usualLengthCm: [8, 15]
maxLengthCm: 25
maxWeightKg: 0.3
isAnglingTarget: false
description:
  de: Der Kaulbarsch ist ein kleiner, schleimiger Barsch mit großem Kopf. Sinnesgruben am Kopf zeigen ihm Beute auch in völliger Dunkelheit. In der Hand spreizt er Flossen und Kiemendeckel.
  en: The ruffe is a small, slimy perch with a large head. Sensory pits on its head detect prey even in total darkness. When handled, it flares its fins and gill covers.
features:
  - anchor: dorsalFin
    de: Stachel- und Weichflosse sind verwachsen
    en: Spiny and soft dorsal fins are joined
  - anchor: flank
    de: Olivbraun mit unregelmäßigen dunklen Tupfen
    en: Olive brown with irregular dark speckles
  - anchor: gillCover
    de: Kiemendeckel mit spitzem Dorn
    en: Gill cover with a sharp spine
  - anchor: head
    de: Stumpfer Kopf mit großem Auge
    en: Blunt head with a large eye
habitat:
  de: In Trupps am Grund von Unterläufen, Kanälen, Haffen und nährstoffreichen Seen.
  en: In groups on the bottom of lower river reaches, canals, lagoons and nutrient-rich lakes.
spawning:
  de: März bis Juni in mehreren Schüben an Steinen und Pflanzen.
  en: March to June, in several batches on stones and plants.
diet:
  de: Zuckmückenlarven, Würmer, Kleinkrebse und Fischlaich.
  en: Bloodworms, worms, small crustaceans and fish eggs.
baits:
  de: [Rotwurm, Made, Tauwurm]
  en: [Redworm, Maggot, Lobworm]
techniques:
  de:
    - Er nimmt Würmer, die für Aal oder Brachse am Grund liegen, und schluckt oft tief.
    - Streiche die Stacheln mit nasser Hand nach hinten und nimm einen feinen Hakenlöser.
  en:
    - It takes worms legered for eel or bream and often swallows them deeply.
    - Smooth the spines back with a wet hand and use a fine disgorger.
