regionalNames: [Häsling, Haselfisch]
usualLengthCm: [15, 22]
maxLengthCm: 35
maxWeightKg: 0.6
isAnglingTarget: true
description:
  de: Der Hasel ist ein flinker, schlanker Schwarmfisch der Strömung. An Sommerabenden steigt er eifrig nach Insekten. Oft wird er für einen jungen Döbel gehalten.
  en: The dace is a nimble, slender shoaling fish of flowing water. On summer evenings it rises eagerly to insects. It is often taken for a young chub.
features:
  - anchor: analFin
    de: Blasse, nach innen gebogene Afterflosse
    en: Pale, concave anal fin
  - anchor: mouth
    de: Kleines, leicht unterständiges Maul
    en: Small, slightly underslung mouth
  - anchor: flank
    de: Schlank und silbern, ohne Netzmuster
    en: Slender and silver, without a net pattern
  - anchor: eye
    de: Gelbliche Iris
    en: Yellowish iris
habitat:
  de: Klare, zügig fließende Bäche und Flüsse mit festem Grund.
  en: Clear, brisk streams and rivers with a firm bed.
spawning:
  de: März bis April auf flachem Kies, früher als die meisten Karpfenfische.
  en: March to April on shallow gravel, earlier than most of the carp family.
diet:
  de: Treibende Insekten und Larven, Würmer und Algen.
  en: Drifting insects and larvae, worms and algae.
baits:
  de: [Made, Caster, Trockenfliege, Brot]
  en: [Maggot, Caster, Dry fly, Bread]
techniques:
  de:
    - Lass eine Made an leichter Pose abtreiben und wirf bei jeder Drift ein paar dazu.
    - Fische abends winzige Trockenfliegen und schlage sofort an.
  en:
    - Trot a maggot under a light float and loose-feed a few with every run.
    - Fish tiny dry flies in the evening and strike instantly.
