regionalNames: [Amur, Weißer Amur, Graser, Grasfisch]
usualLengthCm: [60, 100]
maxLengthCm: 150
maxWeightKg: 45
isAnglingTarget: true
description:
  de: Der Graskarpfen stammt aus Ostasien und wurde ab den 1960er-Jahren gegen Wasserpflanzen ausgesetzt. In warmem Wasser frisst er so viel, dass er ganze Seen kahl weiden kann.
  en: The grass carp comes from East Asia and was stocked from the 1960s to control water plants. In warm water it eats so much that it can graze whole lakes bare.
features:
  - anchor: eye
    de: Auge sitzt tief, etwa auf Höhe der Maulspalte
    en: Eye set low, about level with the mouth
  - anchor: mouth
    de: Breiter Kopf, Maul ohne Barteln
    en: Broad head, mouth without barbels
  - anchor: dorsalFin
    de: Kurze Rückenflosse ohne Sägestrahl
    en: Short dorsal fin without a serrated spine
  - anchor: flank
    de: Walzenförmig, mit großen, dunkel gerandeten Schuppen
    en: Cylindrical, with large, dark-edged scales
  - anchor: analFin
    de: Graue Flossen ohne Rot
    en: Grey fins without red
habitat:
  de: Warme Teiche, Baggerseen und Kanäle, in die er eingesetzt wurde.
  en: Warm ponds, gravel pits and canals where it has been stocked.
spawning:
  de: In seiner Heimat im Sommer in großen, warmen Strömen. In Deutschland pflanzt er sich praktisch nicht fort.
  en: In summer in the large, warm rivers of its homeland. It practically never breeds in Germany.
diet:
  de: Wasserpflanzen, junges Schilf und Gras.
  en: Water plants, young reeds and grass.
baits:
  de: [Mais, Brot, Tigernuss, Boilie, Salatblatt]
  en: [Sweetcorn, Bread, Tiger nut, Boilie, Lettuce leaf]
techniques:
  de:
    - Biete im Hochsommer auftreibenden Mais oder Schwimmbrot an.
    - Halte die Bremse weich, denn er kämpft oft erst vor dem Kescher.
  en:
    - In high summer, offer popped-up sweetcorn or floating crust.
    - Keep the drag light, as it often starts fighting only at the net.
