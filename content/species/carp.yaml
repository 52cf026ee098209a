regionalNames: [Schuppenkarpfen, Spiegelkarpfen, Zeilkarpfen, Lederkarpfen, Wildkarpfen]
usualLengthCm: [40, 75]
maxLengthCm: 120
maxWeightKg: 45
isAnglingTarget: true
description:
  de: Der Karpfen wird seit dem Mittelalter in Teichen gezüchtet und kommt als Schuppen-, Spiegel-, Zeil- und Lederkarpfen vor. Die schlanke Wildform aus dem Donaugebiet ist selten geworden. Karpfen können mehrere Jahrzehnte alt werden.
  en: Carp have been bred in ponds since the Middle Ages and occur as common, mirror, linear and leather carp. The slender wild form from the Danube basin has become rare. Carp can live for several decades.
features:
  - anchor: barbels
    de: 'Vier Barteln: zwei kurze und zwei längere'
    en: 'Four barbels: two short and two longer'
  - anchor: dorsalFin
    de: Lange, eingebuchtete Rückenflosse mit Sägestrahl
    en: Long, concave dorsal fin with a serrated spine
  - anchor: mouth
    de: Vorstülpbares Maul mit dicken Lippen
    en: Protrusible mouth with thick lips
  - anchor: flank
    de: Große goldbraune Schuppen, bei Zuchtformen nur wenige
    en: Large golden-brown scales, few in some farmed forms
habitat:
  de: Warme Seen, Teiche, Kanäle und langsame Flüsse mit weichem Grund und Pflanzen.
  en: Warm lakes, ponds, canals and slow rivers with a soft bottom and plants.
spawning:
  de: Mai bis Juli ab etwa 18 °C an Pflanzen im Flachwasser.
  en: May to July from about 18 °C on plants in the shallows.
diet:
  de: Insektenlarven, Würmer, Schnecken, Muscheln und Samen.
  en: Insect larvae, worms, snails, mussels and seeds.
baits:
  de: [Boilie, Mais, Tigernuss, Pellet, Brot, Tauwurm]
  en: [Boilie, Sweetcorn, Tiger nut, Pellet, Bread, Lobworm]
techniques:
  de:
    - Biete Boilie oder Mais am Haar an Kanten und Krautlöchern an.
    - Versuche es an heißen Tagen mit Schwimmbrot an freier Schnur.
    - Halte einen großen Kescher und eine nasse Abhakmatte bereit.
  en:
    - Present a hair-rigged boilie or sweetcorn on drop-offs and in gaps in the weed.
    - On hot days, try freelined floating crust.
    - Have a large landing net and a wet unhooking mat ready.
