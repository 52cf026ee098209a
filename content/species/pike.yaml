regionalNames: [Schnabel, Grashecht, Schnöck]
usualLengthCm: [50, 90]
maxLengthCm: 150
maxWeightKg: 28
isAnglingTarget: true
description:
  de: Der Hecht lauert reglos in Deckung und packt seine Beute mit einem kurzen Sprint. Den Schub liefern die weit hinten sitzenden Flossen. Fische über einem Meter sind fast immer Weibchen.
  en: The pike lies motionless in cover and seizes its prey in one short sprint, driven by fins set far back on the body. Fish of more than a metre are almost always females.
features:
  - anchor: mouth
    de: Flaches Maul wie ein Entenschnabel
    en: Flat snout like a duck's bill
  - anchor: dorsalFin
    de: Eine Rückenflosse, weit hinten über der Afterflosse
    en: One dorsal fin, far back above the anal fin
  - anchor: flank
    de: Helle Flecken oder Binden auf grünem Grund
    en: Pale spots or bars on a green background
  - anchor: caudalFin
    de: Gegabelte Schwanzflosse mit dunklen Flecken
    en: Forked tail with dark blotches
habitat:
  de: Seen, Altarme und ruhige Flüsse mit Kraut, Schilf oder Totholz, dazu das Brackwasser der Bodden. Große Hechte jagen auch im Freiwasser.
  en: Lakes, backwaters and slow rivers with weed, reeds or sunken timber, and brackish Baltic lagoons. Big pike also hunt in open water.
spawning:
  de: Februar bis Mai im Flachen und auf überschwemmten Wiesen. Die Eier kleben an Pflanzen.
  en: February to May in the shallows and on flooded meadows. The eggs stick to plants.
diet:
  de: Fische, auch kleinere Hechte, dazu Frösche, Krebse und gelegentlich Entenküken.
  en: Fish, including smaller pike, as well as frogs, crayfish and the odd duckling.
baits:
  de: [Gummifisch, Wobbler, Blinker, Spinner, Toter Köderfisch, Streamer]
  en: [Soft plastic, Plug, Spoon, Spinner, Deadbait, Streamer]
techniques:
  de:
    - Wirf Krautkanten und Schilfgürtel fächerförmig ab und lege beim Einholen Pausen ein.
    - Biete im kalten Wasser einen toten Köderfisch an der Pose an und schlage früh an.
    - Fische immer mit Stahl- oder Titanvorfach und halte eine lange Lösezange bereit.
  en:
    - Fan your casts along weed edges and reed beds, and pause during the retrieve.
    - In cold water, float-fish a deadbait and strike early.
    - Always use a steel or titanium trace and have long forceps ready.
