regionalNames: [Asch, Fahnenträgerin, Mailing]
usualLengthCm: [25, 45]
maxLengthCm: 60
maxWeightKg: 3
isAnglingTarget: true
description:
  de: Die Äsche gibt der Flussregion unterhalb der Forellenbäche ihren Namen. Ihre hohe Rückenflosse, die Fahne, ist beim Männchen besonders groß. Auf warmes Wasser und verschlammten Kies reagiert sie empfindlich.
  en: The grayling gives its name to the river zone below the trout streams. Its tall, sail-like dorsal fin is especially large in males. It is sensitive to warm water and silted gravel.
features:
  - anchor: dorsalFin
    de: Hohe, lange Rückenflosse mit violettem Schimmer
    en: Tall, long dorsal fin with a violet sheen
  - anchor: mouth
    de: Kleines, leicht unterständiges Maul
    en: Small, slightly underslung mouth
  - anchor: eye
    de: Pupille läuft nach vorn spitz zu
    en: Pupil tapers to a point at the front
  - anchor: flank
    de: Silbergrau, vorn mit wenigen schwarzen Punkten
    en: Silver-grey with a few black spots at the front
  - anchor: adiposeFin
    de: Fettflosse vorhanden
    en: Adipose fin present
habitat:
  de: Klare, kühle Flüsse mit gleichmäßiger Strömung und Kiesgrund. Sie steht in Gruppen im offenen Wasser.
  en: Clear, cool rivers with a steady current and a gravel bed. It holds in groups in open water.
spawning:
  de: März bis Mai auf flachen, überströmten Kiesbänken.
  en: March to May on shallow gravel bars in the current.
diet:
  de: Insektenlarven, Flohkrebse und Insekten von der Oberfläche.
  en: Insect larvae, freshwater shrimps and insects from the surface.
baits:
  de: [Trockenfliege, Nymphe, Nassfliege]
  en: [Dry fly, Nymph, Wet fly]
techniques:
  de:
    - Lass eine beschwerte Nymphe grundnah durch die Rinnen treiben.
    - Biete steigenden Fischen im Herbst kleine Trockenfliegen am feinen Vorfach an.
  en:
    - Drift a weighted nymph through the runs close to the bottom.
    - In autumn, offer rising fish small dry flies on a fine tippet.
