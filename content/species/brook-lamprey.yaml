regionalNames: [Kleines Neunauge, Zwergbricke]
usualLengthCm: [10, 17]
maxLengthCm: 20
maxWeightKg: 0.04
isAnglingTarget: false
description:
  de: Das Bachneunauge ist ein bleistiftdünnes, kieferloses Rundmaul. Es lebt mehrere Jahre als blinde Larve, Querder genannt, im Sand. Nach der Umwandlung frisst es nichts mehr und befällt keine Fische.
  en: The brook lamprey is a pencil-thin, jawless fish. It spends several years in the sand as a blind larva called an ammocoete. After metamorphosis it no longer feeds, and it never attacks fish.
features:
  - anchor: gillOpenings
    de: Sieben runde Kiemenöffnungen je Seite
    en: Seven round gill openings on each side
  - anchor: mouth
    de: Saugscheibe mit stumpfen Zähnchen
    en: Sucker disc with small, blunt teeth
  - anchor: secondDorsalFin
    de: Beide Rückenflossen gehen ineinander über
    en: The two dorsal fins are joined
  - anchor: flank
    de: Bleistiftdünn, ohne Schuppen und paarige Flossen
    en: Pencil-thin, without scales or paired fins
habitat:
  de: Klare Bäche und kleine Flüsse, in denen Kies und feiner Sand nebeneinander liegen.
  en: Clear streams and small rivers where gravel and fine sand lie side by side.
spawning:
  de: März bis Juni gruppenweise in kleinen Laichgruben im Kies. Danach sterben die Tiere.
  en: March to June, in groups in small nests in the gravel. The adults then die.
diet:
  de: Die Larven filtern Algen und Schwebstoffe aus dem Wasser.
  en: The larvae filter algae and organic particles from the water.
baits:
  de: []
  en: []
techniques:
  de:
    - Es nimmt keinen Köder, du siehst es eher beim Waten oder findest es im Kescher.
    - Lass es über Sandgrund ins Wasser gleiten und umgehe die Laichgruben.
  en:
    - It takes no bait, but you may see it while wading or find it in your net.
    - Let it slip into the water over sand, and walk around its spawning pits.
