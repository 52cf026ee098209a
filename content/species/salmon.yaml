regionalNames: [Salm, Atlantischer Lachs]
usualLengthCm: [60, 100]
maxLengthCm: 150
maxWeightKg: 36
isAnglingTarget: true
description:
  de: Der Lachs wächst im Meer heran und findet am Geruch zurück in seinen Geburtsfluss. Wehre und Abwasser ließen ihn in Deutschland aussterben, die heutigen Rückkehrer gehen auf Wiederansiedlungen zurück. Zur Laichzeit tragen die Männchen einen Haken am Unterkiefer.
  en: The salmon grows up at sea and finds its home river again by smell. Weirs and pollution wiped it out in Germany, and today's returning fish stem from reintroductions. At spawning time the males develop a hooked lower jaw.
features:
  - anchor: flank
    de: Wenige schwarze Flecken, fast nur über der Seitenlinie
    en: Few black spots, nearly all above the lateral line
  - anchor: mouth
    de: Oberkiefer reicht höchstens bis zum Augenhinterrand
    en: Upper jaw reaches no further than the eye's rear edge
  - anchor: caudalPeduncle
    de: Schlanker, langer Schwanzstiel
    en: Long, slender tail wrist
  - anchor: caudalFin
    de: Schwanzflosse leicht eingebuchtet
    en: Slightly concave tail
  - anchor: adiposeFin
    de: Graue Fettflosse
    en: Grey adipose fin
habitat:
  de: Nordatlantik und Ostsee. Laich- und Jungfische leben in schnellen, kiesigen Zuflüssen von Rhein, Weser und Elbe.
  en: The North Atlantic and the Baltic. Spawners and young live in fast, gravelly tributaries of the Rhine, Weser and Elbe.
spawning:
  de: Oktober bis Januar in großen Laichgruben im Kies. Nur wenige Fische laichen ein zweites Mal.
  en: October to January in large redds. Only a few fish spawn a second time.
diet:
  de: Im Meer Heringe, Sprotten und Krebstiere. Beim Aufstieg frisst er nicht mehr.
  en: Herring, sprats and crustaceans at sea. It stops feeding on its run upriver.
baits:
  de: [Nassfliege, Streamer, Blinker, Wobbler]
  en: [Wet fly, Streamer, Spoon, Plug]
techniques:
  de:
    - In den meisten Ländern ist er ganzjährig geschützt. Wo er beangelt werden darf, lässt du Fliege oder Blinker schräg stromab durch tiefe Gumpen schwingen.
    - Hängt er beim Spinnfischen als Beifang, drille zügig und löse den Haken im Wasser.
  en:
    - It is protected all year in most states. Where it may be fished for, swing a fly or spoon down and across through deep pools.
    - If you hook one while spinning for other fish, play it quickly and unhook it in the water.
