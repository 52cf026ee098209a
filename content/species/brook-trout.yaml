regionalNames: [Amerikanischer Saibling, Saibling]
usualLengthCm: [20, 40]
maxLengthCm: 70
maxWeightKg: 5
isAnglingTarget: true
description:
  de: Der Bachsaibling wurde im späten 19. Jahrhundert aus dem Osten Nordamerikas eingeführt. Er lebt auch in Quellbächen, die der Bachforelle zu kalt oder zu sauer sind. Die Kreuzung mit dem Seesaibling heißt Elsässer Saibling.
  en: The brook trout is a char, introduced from eastern North America in the late 19th century. It lives even in headwaters too cold or acidic for brown trout. Its hybrid with the Arctic char is known as sparctic char.
features:
  - anchor: back
    de: Rücken hell und wurmartig marmoriert
    en: Pale, worm-like marbling on the back
  - anchor: pelvicFin
    de: Rote Flossen mit weiß-schwarzem Vorderrand
    en: Red fins with a white and black leading edge
  - anchor: flank
    de: Gelbe Tupfen und rote mit blauem Hof
    en: Yellow spots, and red ones with blue halos
  - anchor: mouth
    de: Sehr großes Maul, bis weit hinter das Auge
    en: Very large mouth, reaching well behind the eye
  - anchor: adiposeFin
    de: Fettflosse vorhanden
    en: Adipose fin present
habitat:
  de: Kalte Oberläufe, Bergseen und quellgespeiste Teiche.
  en: Cold headwaters, mountain lakes and spring-fed ponds.
spawning:
  de: Oktober bis Januar auf Kies, gern über austretendem Grundwasser.
  en: October to January on gravel, often over upwelling groundwater.
diet:
  de: Insekten, Kleinkrebse, Würmer und kleine Fische.
  en: Insects, small crustaceans, worms and small fish.
baits:
  de: [Spinner, Blinker, Nymphe, Streamer, Bienenmade]
  en: [Spinner, Spoon, Nymph, Streamer, Waxworm]
techniques:
  de:
    - Führe kleine, auffällige Spinner tief durch die Gumpen.
    - Suche ihn im Sommer mit der Nymphe an kalten Zuläufen.
  en:
    - Work small, bright spinners deep through the pools.
    - In summer, try a nymph where cold water flows in.
