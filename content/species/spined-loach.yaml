regionalNames: [Dorngrundel, Steinpeitzger, Sandbeißer]
usualLengthCm: [6, 10]
maxLengthCm: 14
maxWeightKg: 0.015
isAnglingTarget: false
description:
  de: Der Steinbeißer kaut Sand durch und stößt ihn durch die Kiemen wieder aus. Tagsüber gräbt er sich bis zum Kopf ein. Mit dem Seewolf, der an der Fischtheke ebenfalls Steinbeißer heißt, hat er nichts zu tun.
  en: The spined loach chews through sand and expels it through its gills. By day it buries itself up to its head. It has nothing to do with the wolffish, which German fishmongers also call Steinbeißer.
features:
  - anchor: flank
    de: Regelmäßige Reihe dunkler Flecken
    en: Regular row of dark blotches
  - anchor: barbels
    de: Sechs sehr kurze Barteln
    en: Six very short barbels
  - anchor: eye
    de: Aufstellbarer Dorn unter dem Auge
    en: Erectile spine below the eye
  - anchor: caudalPeduncle
    de: Schwarzer Fleck oben an der Schwanzwurzel
    en: Black spot at the top of the tail base
habitat:
  de: Langsam fließende Bäche, Flüsse und Seeufer mit feinem Sand.
  en: Slow streams, rivers and lake shores with fine sand.
spawning:
  de: April bis Juli in dichten Pflanzen und Algenpolstern.
  en: April to July in dense plants and mats of algae.
diet:
  de: Winzige Bodentiere und organische Reste aus dem Sand.
  en: Tiny invertebrates and organic debris from the sand.
baits:
  de: []
  en: []
techniques:
  de:
    - Er geht kaum an die Angel, gerät aber mit Kraut oder Sand in Kescher und Senke.
    - Fasse ihn wegen des Dorns nicht am Kopf an und lass ihn über Sand ins Wasser gleiten.
  en:
    - It is hardly ever hooked but ends up in nets along with weed or sand.
    - Avoid its head because of the spine, and let it slip into the water over sand.
