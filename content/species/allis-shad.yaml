regionalNames: [Alse, Alose]
usualLengthCm: [40, 60]
maxLengthCm: 80
maxWeightKg: 4
isAnglingTarget: false
description:
  de: Der Maifisch ist ein großer Hering, der zum Laichen weit in die Flüsse zieht. Im Rhein war er einst ein Massenfisch und verschwand im 20. Jahrhundert. Seit 2008 wird er dort wieder angesiedelt. Die ähnliche Finte bleibt kleiner und trägt meist eine ganze Fleckenreihe.
  en: The allis shad is a large herring that runs far up rivers to spawn. Once abundant in the Rhine, it vanished in the 20th century. It has been reintroduced there since 2008. The similar twaite shad stays smaller and usually has a whole row of spots.
features:
  - anchor: flank
    de: Dunkler Fleck hinter dem Kopf, keine Seitenlinie
    en: Dark spot behind the head, no lateral line
  - anchor: gillCover
    de: Strahlenförmig gerillter Kiemendeckel
    en: Gill cover with radiating ridges
  - anchor: belly
    de: Gesägter Kiel aus scharfen Schuppen
    en: Serrated keel of sharp scales
  - anchor: eye
    de: Auge mit durchsichtigen Fettlidern
    en: Eye with transparent fatty lids
habitat:
  de: Küstengewässer des Atlantiks und der Nordsee, zur Laichzeit der Rhein und seine großen Zuflüsse.
  en: Atlantic and North Sea coastal waters, and the Rhine and its large tributaries at spawning time.
spawning:
  de: Mai bis Juni, nachts und laut plätschernd über Kies. Die meisten Tiere sterben danach.
  en: May to June, at night and with loud splashing over gravel. Most fish die afterwards.
diet:
  de: Plankton, das er mit dichten Kiemenreusen aus dem Wasser siebt.
  en: Plankton, sieved from the water with dense gill rakers.
baits:
  de: [Spinner, Blinker]
  en: [Spinner, Spoon]
techniques:
  de:
    - Er schnappt beim Aufstieg selten nach kleinen, blinkenden Kunstködern.
    - Er ist sehr empfindlich, löse den Haken deshalb im Wasser und verzichte auf den Kescher.
  en:
    - On its run upriver it very occasionally snaps at small, flashing lures.
    - It is very delicate, so unhook it in the water and do without the net.
