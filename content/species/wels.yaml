regionalNames: [Waller, Weller, Schaiden, Europäischer Wels]
usualLengthCm: [80, 160]
maxLengthCm: 285
maxWeightKg: 140
isAnglingTarget: true
description:
  de: Der Wels ist der größte reine Süßwasserfisch Europas. Er sieht schlecht, hört, riecht und tastet dafür ausgezeichnet. Warme Sommer lassen seine Bestände in vielen Flüssen wachsen.
  en: The wels is the largest European fish to spend its whole life in fresh water. Its sight is poor, but its hearing, smell and touch are excellent. Warm summers are boosting its numbers in many rivers.
features:
  - anchor: barbels
    de: 'Sechs Barteln: zwei lange oben, vier kurze unten'
    en: 'Six barbels: two long above, four short below'
  - anchor: dorsalFin
    de: Winzige Rückenflosse, keine Fettflosse
    en: Tiny dorsal fin, no adipose fin
  - anchor: analFin
    de: Sehr lange Afterflosse bis zum Schwanz
    en: Very long anal fin reaching the tail
  - anchor: flank
    de: Schuppenlose, dunkel marmorierte Haut
    en: Scaleless skin with dark marbling
habitat:
  de: Große, warme Flüsse und Seen. Tagsüber ruht er in Kolken und unter versunkenen Bäumen.
  en: Large, warm rivers and lakes. By day it rests in deep holes and under sunken trees.
spawning:
  de: Mai bis Juli ab etwa 18 °C im bewachsenen Flachwasser. Das Männchen bewacht das Nest.
  en: May to July from about 18 °C in weedy shallows. The male guards the nest.
diet:
  de: Fische, Krebse, Würmer und Frösche, manchmal Wasservögel.
  en: Fish, crayfish, worms and frogs, sometimes water birds.
baits:
  de: [Tauwurm, Toter Köderfisch, Tintenfisch, Gummifisch, Blinker, Pellet]
  en: [Lobworm, Deadbait, Squid, Soft plastic, Spoon, Pellet]
techniques:
  de:
    - Biete nachts ein Tauwurmbündel an der Unterwasserpose knapp über dem Grund an.
    - Wirf bei steigendem Wasser Kehrströmungen mit großen Ködern und sehr kräftigem Gerät ab.
  en:
    - At night, present a bunch of lobworms just off the bottom on a subsurface float.
    - On a rising river, cover the eddies with large lures and very strong tackle.
