regionalNames: [Grundforelle, Schwebforelle, Silberforelle, Lachsforelle]
usualLengthCm: [40, 80]
maxLengthCm: 130
maxWeightKg: 25
isAnglingTarget: true
description:
  de: Die Seeforelle ist die großwüchsige Form der Forelle in tiefen Seen. Sie jagt im Freiwasser und braucht zum Laichen frei passierbare Zuflüsse.
  en: The lake trout is the large form of the brown trout found in deep lakes. It hunts in open water and needs unobstructed tributaries in which to spawn.
features:
  - anchor: flank
    de: Silbern mit schwarzen, oft x-förmigen Flecken
    en: Silver with black, often X-shaped spots
  - anchor: mouth
    de: Maulspalte reicht bis hinter das Auge
    en: Jaw extends behind the eye
  - anchor: adiposeFin
    de: Fettflosse, meist ohne Rot
    en: Adipose fin, usually without red
  - anchor: caudalFin
    de: Schwanzflosse fast gerade, kaum gefleckt
    en: Tail almost square, with few or no spots
habitat:
  de: Tiefe, kalte Seen der Alpen und Voralpen wie Bodensee und Walchensee, dazu einige Talsperren.
  en: Deep, cold Alpine and pre-Alpine lakes such as Lake Constance and the Walchensee, and some reservoirs.
spawning:
  de: Oktober bis Januar auf Kies, meist in den Zuflüssen.
  en: October to January on gravel, mostly in tributaries.
diet:
  de: Jung Insekten und Kleinkrebse, später Renken, Ukeleis und Barsche.
  en: Insects and small crustaceans when young, later whitefish, bleak and perch.
baits:
  de: [Blinker, Wobbler, Toter Köderfisch]
  en: [Spoon, Plug, Deadbait]
techniques:
  de:
    - Wo Schleppangeln erlaubt ist, führst du im Frühjahr leichte Blinker dicht unter der Oberfläche, im Sommer tiefer.
    - Wirf vom Ufer in den frühen Morgenstunden steile Halden ab.
  en:
    - Where trolling is allowed, tow light spoons just below the surface in spring, and deeper in summer.
    - From the shore, cover steep drop-offs early in the morning.
