regionalNames: [Lamprete, Große Lamprete, Seelamprete]
usualLengthCm: [60, 90]
maxLengthCm: 120
maxWeightKg: 2.5
isAnglingTarget: false
description:
  de: Das Meerneunauge ist das größte Neunauge Europas. Im Meer heftet es sich an große Fische, im Frühjahr zieht es in die Flüsse. Für sein Nest trägt es Steine mit dem Saugmaul beiseite.
  en: The sea lamprey is Europe's largest lamprey. It attaches itself to large fish at sea and runs up rivers in spring. It builds its nest by carrying stones aside with its sucker.
features:
  - anchor: flank
    de: Dunkel marmoriert, ohne paarige Flossen
    en: Darkly marbled, without paired fins
  - anchor: mouth
    de: Saugscheibe mit vielen Zahnringen
    en: Sucker disc with many rings of teeth
  - anchor: gillOpenings
    de: Sieben runde Kiemenöffnungen je Seite
    en: Seven round gill openings on each side
  - anchor: secondDorsalFin
    de: Zwei getrennte Rückenflossen
    en: Two separate dorsal fins
habitat:
  de: Nordsee und Atlantik, zum Laichen Rhein, Elbe, Weser, Ems und ihre Zuflüsse.
  en: The North Sea and the Atlantic, spawning in the Rhine, Elbe, Weser, Ems and their tributaries.
spawning:
  de: Mai bis Juli in großen Gruben auf grobem Kies. Danach sterben die Tiere.
  en: May to July in large pits on coarse gravel. The adults then die.
diet:
  de: Blut und Gewebe von Meeresfischen. Die Larven filtern Schwebstoffe.
  en: Blood and tissue of sea fish. The larvae filter organic particles.
baits:
  de: []
  en: []
techniques:
  de:
    - Es frisst im Fluss nicht und bleibt nur zufällig an einem Haken hängen.
    - Stütze es mit beiden nassen Händen, drücke nicht auf die Kiemen und lass es gleich frei.
  en:
    - It does not feed in the river and is only ever hooked by accident.
    - Support it with both wet hands, avoid pressing on the gills and release it at once.
