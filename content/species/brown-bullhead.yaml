regionalNames: [Katzenwels, Brauner Katzenwels, Amerikanischer Zwergwels]
usualLengthCm: [15, 30]
maxLengthCm: 50
maxWeightKg: 2
isAnglingTarget: false
description:
  de: Der Zwergwels kam um 1885 aus Nordamerika nach Deutschland. Er übersteht Wärme und Sauerstoffmangel und bildet in kleinen Gewässern dichte, kleinwüchsige Bestände.
  en: The brown bullhead was brought to Germany from North America around 1885. It survives heat and low oxygen and forms dense, stunted populations in small waters.
features:
  - anchor: barbels
    de: 'Acht Barteln: vier oben, vier unten'
    en: 'Eight barbels: four above, four below'
  - anchor: adiposeFin
    de: Fettflosse vor dem Schwanz
    en: Adipose fin in front of the tail
  - anchor: pectoralFin
    de: Spitzer, gesägter Stachel in der Brustflosse
    en: Sharp, serrated spine in the pectoral fin
  - anchor: flank
    de: Schuppenlos, braun und wolkig gefleckt
    en: Scaleless, brown and mottled
habitat:
  de: Warme, schlammige Teiche, Altwasser und träge Flüsse, besonders im Gebiet von Elbe und Schwarzer Elster.
  en: Warm, muddy ponds, backwaters and sluggish rivers, especially around the Elbe and Schwarze Elster.
spawning:
  de: Mai bis Juli in einer Nestmulde. Die Eltern bewachen Eier und Jungfischschwarm.
  en: May to July in a nest hollow. The parents guard the eggs and the shoal of fry.
diet:
  de: Bodentiere, Laich, Fischbrut und Aas.
  en: Bottom invertebrates, fish eggs, fry and carrion.
baits:
  de: [Tauwurm, Made, Fischfetzen]
  en: [Lobworm, Maggot, Fish strip]
techniques:
  de:
    - Er nimmt abends fast jeden Grundköder, oft beim Aalangeln.
    - Greife ihn hinter den Stacheln von Brust- und Rückenflosse, denn Stiche schmerzen stark.
    - In mehreren Ländern darf er nicht zurückgesetzt werden. Sieh in die Regel deines Landes und bringe ihn nie in ein anderes Gewässer.
  en:
    - In the evening it takes almost any bottom bait, often one meant for eel.
    - Hold it behind the pectoral and dorsal spines, as their sting is very painful.
    - In several states it must not be released. Check your state's rule, and never move it to another water.
