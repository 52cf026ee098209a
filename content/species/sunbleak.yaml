regionalNames: [Mutterloseken, Zwerglaube, Malinchen, Sonnenfischchen]
usualLengthCm: [5, 8]
maxLengthCm: 12
maxWeightKg: 0.012
isAnglingTarget: false
description:
  de: Das Moderlieschen taucht oft wie aus dem Nichts in neuen Tümpeln auf. Daher kommt wohl sein Name, der „mutterlos“ bedeutet. Es lebt im Schwarm an der Oberfläche und wird nur wenige Jahre alt.
  en: The sunbleak often appears in new pools as if from nowhere, which probably explains its German name, meaning “motherless”. It shoals at the surface and lives for only a few years.
features:
  - anchor: lateralLine
    de: Seitenlinie endet nach höchstens etwa 12 Schuppen
    en: Lateral line ends after about 12 scales at most
  - anchor: mouth
    de: Steil oberständiges Maul
    en: Steeply upturned mouth
  - anchor: flank
    de: Silbern mit stahlblauem Längsstreifen
    en: Silver with a steel-blue stripe
  - anchor: eye
    de: Auffallend großes Auge
    en: Strikingly large eye
habitat:
  de: Pflanzenreiche Teiche, Gräben, Altwasser und kleine Seen.
  en: Weedy ponds, ditches, backwaters and small lakes.
spawning:
  de: April bis Juli. Die Eier kleben in Bändern an Stängeln, das Männchen bewacht sie.
  en: April to July. The eggs are stuck to stems in ribbons and guarded by the male.
diet:
  de: Plankton, Algen und winzige Insekten.
  en: Plankton, algae and tiny insects.
baits:
  de: [Made, Teig]
  en: [Maggot, Paste]
techniques:
  de:
    - Es zupft an sehr kleinen Ködern und gerät in Senken, wo es wie Fischbrut aussieht.
    - Fasse es möglichst nicht an, denn die Schuppen lösen sich sofort. In vielen Ländern ist es ganzjährig geschützt.
  en:
    - It nibbles at very small baits and turns up in lift nets, where it looks like fry.
    - Avoid touching it, as its scales come off at once. It is protected all year in many states.
