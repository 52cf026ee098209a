regionalNames: [Flussaal, Gelbaal, Blankaal, Spitzkopfaal, Breitkopfaal]
usualLengthCm: [40, 80]
maxLengthCm: 133
maxWeightKg: 6
isAnglingTarget: true
description:
  de: Der Aal schlüpft im Atlantik, wächst viele Jahre in unseren Gewässern heran und kehrt nur einmal zum Laichen zurück. Heute erreichen weit weniger Glasaale Europas Küsten als früher. Sein Blut reizt Augen und Wunden.
  en: The eel hatches in the Atlantic, grows for many years in our waters and returns just once to spawn. Far fewer glass eels now reach Europe's coasts than in the past. Its blood irritates eyes and cuts.
features:
  - anchor: dorsalFin
    de: Rücken-, Schwanz- und Afterflosse bilden einen Saum
    en: Dorsal, tail and anal fins form one fringe
  - anchor: pectoralFin
    de: Runde Brustflossen, keine Bauchflossen
    en: Rounded pectoral fins, no pelvic fins
  - anchor: mouth
    de: Unterkiefer steht vor, keine Barteln
    en: Lower jaw protrudes, no barbels
  - anchor: flank
    de: Schlangenförmig, schleimig, ohne Muster
    en: Snake-like, slimy and unpatterned
habitat:
  de: Flüsse, Seen, Gräben und Küsten. Den Tag verbringt er im Schlamm, unter Wurzeln oder in Steinpackungen.
  en: Rivers, lakes, ditches and coasts. It spends the day in mud, under roots or among rocks.
spawning:
  de: Im Spätwinter und Frühjahr in der Sargassosee. Die Blankaale wandern im Herbst ab und sterben nach dem Laichen.
  en: Late winter and spring in the Sargasso Sea. Silver eels leave in autumn and die after spawning.
diet:
  de: Würmer, Insektenlarven, Krebse, Laich und kleine Fische.
  en: Worms, insect larvae, crayfish, fish eggs and small fish.
baits:
  de: [Tauwurm, Toter Köderfisch, Fischfetzen, Garnele]
  en: [Lobworm, Deadbait, Fish strip, Shrimp]
techniques:
  de:
    - Lege in warmen, dunklen Nächten einen Tauwurm nah am Ufer auf Grund.
    - Schlage früh an und halte den Aal vom Grund fern, sonst setzt er sich fest.
  en:
    - On warm, dark nights, leger a lobworm close to the bank.
    - Strike early and keep the eel off the bottom, or it will wedge itself in.
