regionalNames: [Europäischer Stör, Gemeiner Stör]
usualLengthCm: [100, 250]
maxLengthCm: 500
maxWeightKg: 400
isAnglingTarget: false
description:
  de: Der Stör zog früher in großer Zahl in Elbe, Eider und Rhein, heute stammen alle Tiere aus einem letzten Bestand der französischen Gironde. Seit 2008 werden Jungfische im Elbegebiet ausgesetzt. Der Baltische Stör in Oder und Ostsee und die Störe in Angelteichen gehören zu anderen Arten.
  en: The sturgeon once ran up the Elbe, Eider and Rhine in great numbers, but all today's fish stem from one last population in the French Gironde. Young fish have been released in the Elbe basin since 2008. The Atlantic sturgeon of the Oder and the Baltic and the sturgeons in fishing ponds belong to other species.
features:
  - anchor: flank
    de: 24 bis 40 große Knochenschilde an der Seite
    en: 24 to 40 large bony plates along the side
  - anchor: barbels
    de: Vier glatte Barteln vor dem Maul
    en: Four smooth barbels in front of the mouth
  - anchor: head
    de: Keilförmige Schnauze, Maul auf der Unterseite
    en: Wedge-shaped snout with the mouth underneath
  - anchor: caudalFin
    de: Oberer Schwanzlappen deutlich länger
    en: Upper tail lobe much longer
habitat:
  de: Küstenmeere und Mündungen. Laichfische und Brut leben in tiefen Rinnen großer Ströme.
  en: Coastal seas and estuaries. Spawners and fry live in the deep channels of large rivers.
spawning:
  de: Mai bis Juli über Kies in kräftiger Strömung, erstmals mit etwa 10 bis 20 Jahren.
  en: May to July over gravel in strong current, first at about 10 to 20 years of age.
diet:
  de: Würmer, Krebstiere, Weichtiere und kleine Grundfische.
  en: Worms, crustaceans, molluscs and small bottom fish.
baits:
  de: [Tauwurm, Wattwurm]
  en: [Lobworm, Lugworm]
techniques:
  de:
    - Ausgesetzte Jungstöre nehmen sehr selten einen Wurm am Grund.
    - Lass ihn im Wasser, hebe ihn nie am Schwanz und belasse eine Marke am Fisch.
    - Melde Ort, Länge und Markennummer der Gesellschaft zur Rettung des Störs.
  en:
    - On very rare occasions, a released young sturgeon takes a worm on the bottom.
    - Keep it in the water, never lift it by the tail and leave any tag in place.
    - Report the location, length and tag number to the Society to Save the Sturgeon.
