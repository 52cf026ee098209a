regionalNames: [Rußnase, Seerüßling, Blaunase, Näsling]
usualLengthCm: [20, 35]
maxLengthCm: 50
maxWeightKg: 1.4
isAnglingTarget: true
description:
  de: Die Zährte ist ein wandernder Karpfenfisch mit dunkler, fleischiger Nase. Zur Laichzeit färbt sich ihr Rücken schwarz und der Bauch orange. In Süddeutschland heißt sie Rußnase.
  en: The vimba is a migratory member of the carp family with a dark, fleshy nose. At spawning time its back turns black and its belly orange. In southern Germany it is called Rußnase, or “soot nose”.
features:
  - anchor: head
    de: Dunkle, nasenartig vorstehende Schnauze
    en: Dark snout protruding like a nose
  - anchor: mouth
    de: Unterständiges, hufeisenförmiges, weiches Maul
    en: Soft, underslung, horseshoe-shaped mouth
  - anchor: analFin
    de: Lange Afterflosse mit etwa 20 Strahlen
    en: Long anal fin with about 20 rays
  - anchor: back
    de: Kiel zwischen Rücken- und Schwanzflosse
    en: Keel between the dorsal fin and the tail
habitat:
  de: Mittel- und Unterläufe von Donau, Elbe, Weser und Oder, dazu Haffe und einige Voralpenseen.
  en: Middle and lower reaches of the Danube, Elbe, Weser and Oder, as well as lagoons and some pre-Alpine lakes.
spawning:
  de: Mai bis Juli im Schwarm auf flachem, überströmtem Kies.
  en: May to July, in shoals on shallow gravel in the current.
diet:
  de: Insektenlarven, Würmer, Schnecken und kleine Muscheln.
  en: Insect larvae, worms, snails and small mussels.
baits:
  de: [Made, Rotwurm, Caster]
  en: [Maggot, Redworm, Caster]
techniques:
  de:
    - In vielen Ländern ist sie ganzjährig geschützt. Wo sie beangelt werden darf, legst du einen Futterkorb an der Strömungskante auf festen Grund.
    - Lass Maden an der Pose verzögert über den Kies treiben.
  en:
    - It is protected all year in many states. Where it may be fished for, place a swimfeeder on the crease of the current over a firm bottom.
    - Trot maggots over the gravel, holding the float back.
