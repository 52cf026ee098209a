regionalNames: [Laube, Lauel, Uckelei]
usualLengthCm: [10, 16]
maxLengthCm: 25
maxWeightKg: 0.1
isAnglingTarget: true
description:
  de: Der Ukelei zieht in glitzernden Schwärmen dicht unter der Oberfläche und ist die wichtigste Beute des Rapfens. Aus dem Silberglanz seiner Schuppen stellte man früher künstliche Perlen her.
  en: The bleak moves in glittering shoals just below the surface and is the asp's main prey. The silver of its scales was once used to make artificial pearls.
features:
  - anchor: mouth
    de: Steil oberständiges Maul
    en: Steeply upturned mouth
  - anchor: analFin
    de: Lange, farblose Afterflosse
    en: Long, colourless anal fin
  - anchor: lateralLine
    de: Vollständige Seitenlinie ohne dunklen Saum
    en: Complete lateral line without a dark border
  - anchor: flank
    de: Sehr schlank, mit lockeren Silberschuppen
    en: Very slender, with loose silver scales
habitat:
  de: Das freie Wasser von Seen, Kanälen und langsamen Flüssen.
  en: The open water of lakes, canals and slow rivers.
spawning:
  de: Mai bis Juli an flachen Ufern auf Steinen, Wurzeln und Pflanzen.
  en: May to July in the margins on stones, roots and plants.
diet:
  de: Plankton und Insekten, die aufs Wasser fallen.
  en: Plankton and insects that fall on the water.
baits:
  de: [Made, Teig, Brot, Zuckmückenlarve]
  en: [Maggot, Paste, Bread, Bloodworm]
techniques:
  de:
    - Stippe mit winzigem Haken im obersten halben Meter.
    - Halte den Schwarm mit dünnem, wolkendem Futter am Platz.
  en:
    - Use a whip and a tiny hook in the top half metre of water.
    - Hold the shoal in place with sloppy, clouding groundbait.
