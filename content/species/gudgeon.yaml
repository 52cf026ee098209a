regionalNames: [Gressling, Kresse, Grundel]
usualLengthCm: [8, 14]
maxLengthCm: 20
maxWeightKg: 0.15
isAnglingTarget: false
description:
  de: Der Gründling ist ein geselliger kleiner Bodenfisch, der auch tagsüber den Sand absucht. Er ähnelt einer jungen Barbe. In Donau, Rhein, Elbe und Oder leben außerdem seltenere, sehr ähnliche Verwandte.
  en: The gudgeon is a small, sociable bottom fish that searches the sand even by day. It resembles a young barbel. Rarer and very similar relatives also live in the Danube, Rhine, Elbe and Oder.
features:
  - anchor: barbels
    de: Zwei Barteln, eine in jedem Maulwinkel
    en: Two barbels, one at each corner of the mouth
  - anchor: flank
    de: Reihe dunkler, bläulich schimmernder Flecken
    en: Row of dark spots with a bluish sheen
  - anchor: caudalFin
    de: Gegabelte, dunkel gesprenkelte Schwanzflosse
    en: Forked tail with dark speckles
  - anchor: mouth
    de: Unterständiges Maul
    en: Underslung mouth
habitat:
  de: Bäche, Flüsse und klare Seeufer mit Sand oder feinem Kies.
  en: Streams, rivers and clear lake shores with sand or fine gravel.
spawning:
  de: April bis Juli in mehreren Schüben auf flachem Sand und Kies.
  en: April to July, in several batches on shallow sand and gravel.
diet:
  de: Zuckmückenlarven, Würmer und Kleinkrebse.
  en: Bloodworms, worms and small crustaceans.
baits:
  de: [Made, Rotwurm, Zuckmückenlarve]
  en: [Maggot, Redworm, Bloodworm]
techniques:
  de:
    - Er beißt beim Stippen, sobald ein kleiner Köder auf Sandgrund aufliegt.
    - Drücke den Widerhaken an und fasse ihn nur mit nassen Händen an.
  en:
    - It takes small float-fished baits as soon as they rest on sand.
    - Pinch down the barb and handle it only with wet hands.
