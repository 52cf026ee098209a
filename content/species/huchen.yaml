regionalNames: [Donaulachs, Rotfisch, Donausalm]
usualLengthCm: [70, 110]
maxLengthCm: 150
maxWeightKg: 52
isAnglingTarget: true
description:
  de: Der Huchen ist der größte Lachsfisch des Donaugebiets und bleibt sein Leben lang im Fluss. Große Tiere besetzen feste Standplätze. Stauwerke und fehlende Kiesbänke haben ihn selten gemacht.
  en: The huchen is the largest salmonid of the Danube basin and stays in the river all its life. Large fish hold fixed lies. Dams and the loss of gravel beds have made it rare.
features:
  - anchor: head
    de: Langer, abgeflachter Kopf mit großem Maul
    en: Long, flattened head with a large mouth
  - anchor: flank
    de: Walzenförmig, kupfern, mit kleinen schwarzen Flecken
    en: Cylindrical and coppery with small black spots
  - anchor: adiposeFin
    de: Auffallend große Fettflosse
    en: Strikingly large adipose fin
  - anchor: caudalFin
    de: Eingebuchtete Schwanzflosse, kaum gefleckt
    en: Forked tail with few or no spots
habitat:
  de: Kühle, schnelle Flüsse mit tiefen Gumpen, etwa Isar, Lech, Iller und Inn.
  en: Cool, fast rivers with deep pools, such as the Isar, Lech, Iller and Inn.
spawning:
  de: März bis Mai in Laichgruben im Kies, nach einer kurzen Wanderung stromauf.
  en: March to May in redds, after a short migration upstream.
diet:
  de: Nasen, Döbel, Äschen und andere Fische, selten Mäuse oder Frösche.
  en: Nase, chub, grayling and other fish, rarely mice or frogs.
baits:
  de: [Gummifisch, Wobbler, Streamer, Toter Köderfisch]
  en: [Soft plastic, Plug, Streamer, Deadbait]
techniques:
  de:
    - Führe große Köder in der Morgen- und Abenddämmerung langsam durch tiefe Gumpen.
    - Nähere dich leise und nimm kräftiges Gerät, damit der Drill kurz bleibt.
  en:
    - Work large lures slowly through deep pools at dawn and dusk.
    - Approach quietly and use strong tackle to keep the fight short.
