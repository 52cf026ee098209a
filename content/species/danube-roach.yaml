regionalNames: [Frauenfisch, Donaunerfling]
usualLengthCm: [20, 35]
maxLengthCm: 50
maxWeightKg: 2
isAnglingTarget: false
description:
  de: Der Frauennerfling ist ein seltener Verwandter des Rotauges aus dem Donaugebiet. Seine großen Schuppen schillern bläulich bis grün. Die Männchen tragen im Frühjahr einen dornigen Laichausschlag.
  en: The Danube roach is a rare relative of the roach from the Danube basin. Its large scales shimmer blue to green. In spring the males grow thorny spawning tubercles.
features:
  - anchor: mouth
    de: Kleiner Kopf mit halb unterständigem Maul
    en: Small head with a slightly underslung mouth
  - anchor: flank
    de: Große, dunkel gerandete Schuppen mit Metallglanz
    en: Large, dark-edged scales with a metallic sheen
  - anchor: eye
    de: Helle, gelbliche Iris
    en: Pale, yellowish iris
  - anchor: analFin
    de: Orangerote Bauch- und Afterflossen
    en: Orange-red pelvic and anal fins
habitat:
  de: Tiefe, strömende Abschnitte der Donau und von Zuflüssen wie Isar und Inn.
  en: Deep, flowing stretches of the Danube and of tributaries such as the Isar and Inn.
spawning:
  de: April bis Mai im Flachwasser an Steinen und Pflanzen.
  en: April to May on stones and plants in the shallows.
diet:
  de: Insektenlarven, Schnecken, Würmer und Kleinkrebse vom Grund.
  en: Insect larvae, snails, worms and small crustaceans from the bottom.
baits:
  de: [Made, Rotwurm]
  en: [Maggot, Redworm]
techniques:
  de:
    - Er beißt vereinzelt beim Feedern auf Barbe und Nase.
    - Sieh dir an der Donau jedes große „Rotauge“ genau an und hake es im nassen Kescher ab.
  en:
    - It is occasionally caught when feeder fishing for barbel and nase.
    - On the Danube, look closely at every large “roach” and unhook it in a wet net.
