regionalNames: [Butt, Struffbutt, Elbbutt, Graubutt]
usualLengthCm: [20, 35]
maxLengthCm: 60
maxWeightKg: 2.9
isAnglingTarget: true
description:
  de: Die Flunder ist der einzige heimische Plattfisch, der weit in Flüsse aufsteigt. Sie passt ihre Farbe dem Grund an und gräbt sich ein. Meist liegen beide Augen rechts, bei bis zu einem Drittel der Tiere links.
  en: The flounder is the only native flatfish that travels far up rivers. It matches its colour to the bottom and buries itself. Both eyes usually lie on the right side, but on the left in up to a third of fish.
features:
  - anchor: eye
    de: Beide Augen auf einer Körperseite
    en: Both eyes on one side of the body
  - anchor: lateralLine
    de: Raue Höcker entlang der Seitenlinie
    en: Rough tubercles along the lateral line
  - anchor: dorsalFin
    de: Dornige Warzen am Ansatz der Flossensäume
    en: Prickles along the bases of the long fins
  - anchor: flank
    de: Flach, braun, mit matten rötlichen Flecken
    en: Flat and brown with dull reddish spots
habitat:
  de: Sand- und Schlickgrund an Nord- und Ostsee, in Mündungen und in den Unterläufen von Elbe, Weser und Ems.
  en: Sand and mud in the North Sea and the Baltic, in estuaries and in the lower Elbe, Weser and Ems.
spawning:
  de: Januar bis Mai im Meer. Im Süßwasser kann sie sich nicht fortpflanzen.
  en: January to May at sea. It cannot breed in fresh water.
diet:
  de: Würmer, Muscheln, Garnelen und kleine Fische.
  en: Worms, molluscs, shrimps and small fish.
baits:
  de: [Wattwurm, Seeringelwurm, Tauwurm, Garnele, Fischfetzen]
  en: [Lugworm, Ragworm, Lobworm, Shrimp, Fish strip]
techniques:
  de:
    - Lege im Tidefluss bei auflaufendem Wasser einen Wurm auf Sandgrund.
    - Ziehe die Montage ab und zu ein Stück heran, die Sandwolke lockt sie an.
  en:
    - On tidal rivers, leger a worm over sand on the flood tide.
    - Draw the rig in a little now and then, as the puff of sand attracts it.
