regionalNames: [Aitel, Alet, Dickkopf, Eitel, Möne]
usualLengthCm: [30, 50]
maxLengthCm: 70
maxWeightKg: 5
isAnglingTarget: true
description:
  de: Der Döbel frisst fast alles, was die Strömung bringt, und wird mit dem Alter zum Räuber. Oft steht er gut sichtbar unter Büschen, doch ein Schatten oder Schritt genügt, um ihn zu verscheuchen.
  en: The chub eats almost anything the current brings and turns predator with age. It often lies in plain view under bushes, but one shadow or footfall is enough to scare it off.
features:
  - anchor: mouth
    de: Breiter Kopf mit großem, endständigem Maul
    en: Broad head with a large, forward-facing mouth
  - anchor: analFin
    de: Afterflosse nach außen gewölbt
    en: Convex anal fin
  - anchor: flank
    de: Große, dunkel gerandete Schuppen wie ein Netz
    en: Large, dark-edged scales forming a net pattern
  - anchor: pelvicFin
    de: Rötliche Bauchflossen
    en: Reddish pelvic fins
habitat:
  de: Bäche und Flüsse von der Forellenregion bis ins Tiefland, auch durchströmte Seen.
  en: Streams and rivers from the trout zone to the lowlands, and lakes with a through-flow.
spawning:
  de: April bis Juni auf überströmtem Kies.
  en: April to June on gravel in the current.
diet:
  de: Insekten, Würmer, Früchte, Krebse, Frösche und kleine Fische.
  en: Insects, worms, fruit, crayfish, frogs and small fish.
baits:
  de: [Brot, Käse, Kirsche, Tauwurm, Wobbler, Trockenfliege]
  en: [Bread, Cheese, Cherry, Lobworm, Plug, Dry fly]
techniques:
  de:
    - Lass Brot oder eine Kirsche an freier Schnur unter überhängende Äste treiben.
    - Wirf kleine Wobbler dicht ans andere Ufer und bleibe selbst in Deckung.
    - Lege im Winter Käse in ruhigen, tiefen Zügen auf Grund.
  en:
    - Freeline bread or a cherry under overhanging branches.
    - Cast small plugs tight to the far bank and stay out of sight.
    - In winter, leger cheese in steady, deep glides.
