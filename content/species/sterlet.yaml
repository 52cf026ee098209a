regionalNames: [Stierl, Störl]
usualLengthCm: [40, 70]
maxLengthCm: 125
maxWeightKg: 16
isAnglingTarget: false
description:
  de: Der Sterlet ist der kleinste Stör Europas und bleibt sein Leben lang im Süßwasser. In Deutschland ist er nur in der Donau heimisch, anderswo stammen Funde aus Teichen.
  en: The sterlet is Europe's smallest sturgeon and stays in fresh water for life. In Germany it is native only to the Danube, and fish found elsewhere come from ponds.
features:
  - anchor: head
    de: Lange, schmale, aufgebogene Schnauze
    en: Long, narrow, upturned snout
  - anchor: barbels
    de: Vier gefranste Barteln, die bis zum Maul reichen
    en: Four fringed barbels that reach the mouth
  - anchor: flank
    de: Etwa 56 bis 71 kleine, helle Seitenschilde
    en: About 56 to 71 small, pale plates along the side
  - anchor: pectoralFin
    de: Flossen mit weißem Saum
    en: White-edged fins
  - anchor: caudalFin
    de: Oberer Schwanzlappen deutlich länger
    en: Upper tail lobe much longer
habitat:
  de: Tiefe, strömende Rinnen der Donau mit Sand- und Kiesgrund.
  en: Deep, flowing channels of the Danube with a sand and gravel bed.
spawning:
  de: April bis Juni bei Hochwasser auf tief liegendem Kies.
  en: April to June on deep gravel during high water.
diet:
  de: Insektenlarven, Würmer, Flohkrebse und Schnecken.
  en: Insect larvae, worms, freshwater shrimps and snails.
baits:
  de: [Tauwurm, Made, Pellet]
  en: [Lobworm, Maggot, Pellet]
techniques:
  de:
    - Er geht vereinzelt beim Grundangeln auf Barben an den Haken.
    - Achte auf die scharfen Schilde und halte ihn waagerecht. Außerhalb des Donaugebiets kann das Zurücksetzen verboten sein.
  en:
    - It is occasionally hooked by anglers legering for barbel.
    - Mind the sharp plates and hold it level. Outside the Danube basin, releasing it may be prohibited.
