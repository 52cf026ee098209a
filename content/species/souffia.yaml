regionalNames: [Rißling, Lauge, Grieslaugele]
usualLengthCm: [12, 18]
maxLengthCm: 25
maxWeightKg: 0.15
isAnglingTarget: false
description:
  de: Der Strömer ist ein seltener, kleiner Karpfenfisch Süddeutschlands. Zur Laichzeit schimmert sein dunkles Längsband violett, besonders beim Männchen.
  en: The souffia is a small, rare member of the carp family found in southern Germany. At spawning time its dark lengthwise band shimmers violet, especially in males.
features:
  - anchor: lateralLine
    de: Orangegelb eingefasste Seitenlinie
    en: Lateral line edged in orange-yellow
  - anchor: flank
    de: Dunkles Längsband über der Seitenlinie
    en: Dark band above the lateral line
  - anchor: pectoralFin
    de: Flossenansätze orange
    en: Orange fin bases
  - anchor: mouth
    de: Kleines, leicht unterständiges Maul
    en: Small, slightly underslung mouth
habitat:
  de: Kiesige, strömende Flüsse mit tiefen Kolken, vor allem im Gebiet von Neckar, Hochrhein und Bodensee.
  en: Gravelly, flowing rivers with deep pools, mainly around the Neckar, the High Rhine and Lake Constance.
spawning:
  de: März bis Mai im Schwarm auf sauberem, überströmtem Kies.
  en: March to May, in shoals on clean gravel in the current.
diet:
  de: Insektenlarven, Kleinkrebse und Anflug.
  en: Insect larvae, small crustaceans and fallen insects.
baits:
  de: [Made, Nymphe]
  en: [Maggot, Nymph]
techniques:
  de:
    - Er beißt vereinzelt auf kleine Nymphen und Maden und wird dann leicht für einen Hasel gehalten.
    - Löse den Haken unter Wasser und lass ihn am Fangplatz frei.
  en:
    - It occasionally takes small nymphs and maggots and is easily mistaken for a dace.
    - Unhook it under water and release it where you caught it.
