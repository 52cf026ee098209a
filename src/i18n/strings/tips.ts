import type { TipId } from '../../domain/tipRules';

export const en: Record<TipId, string> = {
  stormShelter:
    'Stormy weather. Stay off boats and away from trees, and put the rod down at the first thunder.',
  stormLeeBank:
    'In a storm, only a sheltered bank with safe footing is worth it. If in doubt, wait for calmer weather.',
  fallingDeeper: 'The pressure is falling. Fish deeper and work your bait more slowly.',
  fallingPauses:
    'With falling pressure, try the deeper edges and leave long pauses in your retrieve.',
  fallingZander:
    'The pressure is dropping. Look for zander in deep holes, with a slow shad close to the bottom.',
  stableRoutine:
    'Steady pressure often means steady feeding times. Go back to where and when you last had bites.',
  stablePerch:
    'The pressure is steady. Search for perch with a small spinner, and stay put after the first bite: they hunt in groups.',
  risingSmallBait:
    'The pressure is rising. After a change in the weather, smaller baits and a finer rig often do better.',
  risingCover: 'With rising pressure, cast close to cover: sunken wood, jetties and weed edges.',
  calmQuiet:
    'Flat water gives you away. Tread softly, keep back from the edge and cast a little further.',
  calmBubbles:
    'With no wind, bubbles and rings show where fish are feeding. Watch for five minutes before you cast.',
  breezeWindwardBank:
    'A light wind pushes food across the water. Try the bank that the ripples run into.',
  breezePike:
    'Ripples hide a hunting pike. Fish the windward reed edge, always with a bite-proof leader.',
  windLowRod:
    'In a fresh wind, keep the rod tip low and use more weight, so that you still feel the bite.',
  clearShade:
    'Under a clear sky, fish seek shade by day. Try bridges, overhanging trees and deeper water.',
  clearNaturalColors: 'Bright light shows every detail. Choose natural colours and a thin leader.',
  cloudyShallows:
    'Clouds soften the light, and fish venture into the shallows by day. Start close to the bank.',
  overcastContrast:
    'Under a grey sky, a bait needs contrast. Try bright colours or a lure that vibrates strongly.',
  overcastZander:
    'Dim light suits zander, even by day. Hop a soft lure along the foot of the drop-off.',
  coldSlow:
    'It is cold. Fish save their energy, so offer small baits and leave them in place for longer.',
  frostRings:
    'Frost ices up rod rings and banks. Mono copes better than braid, and watch your step.',
  heatOxygen: 'Warm water holds little oxygen. Fish early near inflows, and keep each fight short.',
  heatCarp:
    'On warm days, carp cruise just under the surface. Look for them before you fish the bottom.',
  newMoonScent:
    'The nights around new moon are dark. From dusk on, scent and vibration count for more than colour.',
  newMoonLamp:
    'There is hardly any moonlight tonight. Set up while it is still light, and keep your lamp off the water.',
  newMoonEel:
    'Eels roam on dark, warm nights. Where night fishing is allowed, lay a worm close to the bank.',
  fullMoonSilhouette:
    'Against a moonlit sky, a dark lure stands out best. Run it slowly, just under the surface.',
  fullMoonShadow:
    'A full moon casts shadows too. Keep yours off the water, and fish the dark edges.',
  springShallows:
    'Shallow, sunny bays warm up first in spring. Try them in the afternoon, and leave spawning fish alone.',
  springLittleFeed: 'Appetite returns slowly in spring. Feed little, and top up only after bites.',
  springHighWater:
    'When spring rivers run high, fish rest in eddies and side arms. Beware of undercut banks.',
  springTrout: 'Brown trout face the current. Work upstream and cast behind stones and into pools.',
  springBream:
    'Bream leave their winter quarters now. A small feeder with maggots finds them on the first ledge.',
  springCarp:
    'Carp follow the warmth in spring. A few grains of sweetcorn by the reeds are often enough.',
  summerDawn: 'The cool hours are the best ones in summer. Be at the water by first light.',
  summerDepth:
    'Deep lakes can run short of oxygen at the bottom in summer. Search the upper six metres first.',
  summerCoolBox:
    'Bait and catch spoil quickly in summer. Take a cool box and keep it in the shade.',
  summerTench:
    'Fine bubbles beside the lily pads betray tench. Offer a worm on the bottom, early in the morning.',
  summerChub:
    'Chub wait under overhanging trees for whatever drops in. Let a piece of bread drift down to them.',
  summerAsp: 'Small fry scattering in the current point to asp. Cast past them and retrieve fast.',
  summerBarbel:
    'Barbel feed over gravel in strong current. Hold a cube of cheese on the bottom towards evening.',
  autumnBaitfish:
    'Small fish gather in shoals in autumn. Where grebes are diving, predators are rarely far away.',
  autumnWeedEdge:
    'As the weed dies back, fish crowd into what is still green. Work those last beds thoroughly.',
  autumnPike:
    'Pike feed up for winter. Try a larger lure along the drop-off, on a bite-proof leader.',
  autumnPerch: 'Perch hunt in packs in autumn. Fan your casts around jetties and harbour walls.',
  autumnCarp:
    'Carp feed heavily before the cold. Look for them on mussel beds in slightly deeper water.',
  winterMidday:
    'No need to rise early in winter. The mild hours around midday often bring the only bites.',
  winterHarbors:
    'Fish winter in deep, still water. Try harbours, side arms and deep pools, where fishing is allowed.',
  winterFineBites: 'Winter bites are faint. Shot your float down until only its tip shows.',
  winterRoach:
    'Roach feed even in the cold. One maggot on a small hook and a pinch of dark groundbait will do.',
  winterPerch:
    'Perch hold tight to the bottom in winter. A drop-shot rig keeps the bait in front of them.',
  winterChub:
    'Chub still bite in frost. Offer bread or cheese where the current meets slack water.',
  checkLine:
    'Run the last metres of line through your fingers. If they feel rough, cut them off and tie a new knot.',
  plumbDepth: 'Plumb the depth before you start. Even a small ledge is a route that fish follow.',
  changeOneThing:
    'No bite for half an hour? Change one thing at a time: first the depth, then the pace, then the bait.',
  prepareLanding:
    'Lay out net, tape measure and hook remover before the first cast, and wet your hands before you touch a fish.',
};

export const de: typeof en = {
  stormShelter:
    'Es stürmt. Bleib vom Boot und von Bäumen weg, und leg die Rute beim ersten Donner ab.',
  stormLeeBank:
    'Bei Sturm lohnt nur ein geschütztes Ufer mit sicherem Stand. Warte im Zweifel auf ruhigeres Wetter.',
  fallingDeeper: 'Der Luftdruck fällt. Fische tiefer und führe den Köder langsamer.',
  fallingPauses:
    'Probiere bei fallendem Luftdruck die tieferen Kanten und lass beim Einholen lange Pausen.',
  fallingZander:
    'Der Luftdruck sinkt. Such den Zander in tiefen Löchern, mit langsam geführtem Gummifisch am Grund.',
  stableRoutine:
    'Stabiler Luftdruck heißt oft feste Fresszeiten. Fische dort und dann, wo es zuletzt gebissen hat.',
  stablePerch:
    'Der Luftdruck ist stabil. Such Barsche mit kleinem Spinner und bleib nach dem ersten Biss: Sie jagen im Trupp.',
  risingSmallBait:
    'Der Luftdruck steigt. Nach einem Wetterwechsel fangen kleinere Köder und eine feinere Montage oft besser.',
  risingCover:
    'Wirf bei steigendem Luftdruck dicht an die Deckung: Totholz, Stege und Krautkanten.',
  calmQuiet:
    'Glattes Wasser verrät dich. Tritt leise auf, halte Abstand zum Ufer und wirf etwas weiter.',
  calmBubbles:
    'Ohne Wind zeigen Blasen und Ringe, wo Fische fressen. Schau fünf Minuten zu, bevor du wirfst.',
  breezeWindwardBank:
    'Leichter Wind treibt Nahrung übers Wasser. Probiere das Ufer, auf das die Wellen zulaufen.',
  breezePike:
    'Wellen tarnen den jagenden Hecht. Befische die Schilfkante im Wind, immer mit bissfestem Vorfach.',
  windLowRod:
    'Halte bei frischem Wind die Rutenspitze tief und nimm mehr Gewicht, damit du den Biss noch spürst.',
  clearShade:
    'Bei klarem Himmel suchen Fische tagsüber Schatten. Probiere Brücken, überhängende Bäume und tieferes Wasser.',
  clearNaturalColors:
    'Helles Licht zeigt jedes Detail. Wähle natürliche Farben und ein dünnes Vorfach.',
  cloudyShallows:
    'Wolken dämpfen das Licht, und Fische ziehen auch tagsüber ins Flache. Fang nah am Ufer an.',
  overcastContrast:
    'Unter grauem Himmel braucht der Köder Kontrast. Probiere grelle Farben oder einen Köder mit viel Druck.',
  overcastZander:
    'Trübes Licht liegt dem Zander, auch am Tag. Lass einen Gummifisch am Fuß der Kante entlanghüpfen.',
  coldSlow:
    'Es ist kalt. Fische sparen Energie, also biete kleine Köder an und lass sie länger am Platz.',
  frostRings:
    'Bei Frost vereisen Rutenringe und Ufer. Monofile Schnur kommt besser klar als geflochtene, und achte auf deinen Tritt.',
  heatOxygen:
    'Warmes Wasser hält wenig Sauerstoff. Fische früh an Einläufen und halte den Drill kurz.',
  heatCarp:
    'An warmen Tagen ziehen Karpfen dicht unter der Oberfläche. Halte Ausschau, bevor du am Grund fischst.',
  newMoonScent:
    'Die Nächte um Neumond sind dunkel. Ab der Dämmerung zählen Geruch und Druckwellen mehr als die Farbe.',
  newMoonLamp:
    'Heute Nacht fehlt das Mondlicht. Bau noch im Hellen auf und leuchte nicht aufs Wasser.',
  newMoonEel:
    'In dunklen, warmen Nächten läuft der Aal. Leg, wo Nachtangeln erlaubt ist, einen Wurm nah ans Ufer.',
  fullMoonSilhouette:
    'Gegen den mondhellen Himmel hebt sich ein dunkler Köder am besten ab. Führe ihn langsam und flach.',
  fullMoonShadow:
    'Auch der Vollmond wirft Schatten. Halte deinen vom Wasser fern und befische die dunklen Ränder.',
  springShallows:
    'Flache, sonnige Buchten werden im Frühjahr zuerst warm. Probiere sie am Nachmittag und lass laichende Fische in Ruhe.',
  springLittleFeed:
    'Im Frühjahr kommt der Appetit langsam zurück. Füttere wenig und leg erst nach Bissen nach.',
  springHighWater:
    'Bei Frühjahrshochwasser stehen Fische in Kehrwassern und Altarmen. Vorsicht an unterspülten Ufern.',
  springTrout:
    'Bachforellen stehen mit dem Kopf zur Strömung. Geh flussauf und wirf hinter Steine und in Gumpen.',
  springBream:
    'Brassen verlassen jetzt ihr Winterlager. Ein kleiner Futterkorb mit Maden findet sie an der ersten Kante.',
  springCarp:
    'Karpfen folgen im Frühjahr der Wärme. Ein paar Maiskörner am Schilf reichen oft schon.',
  summerDawn: 'Im Sommer sind die kühlen Stunden die besten. Sei zum ersten Licht am Wasser.',
  summerDepth:
    'In tiefen Seen wird im Sommer am Grund der Sauerstoff knapp. Such zuerst die oberen sechs Meter ab.',
  summerCoolBox:
    'Köder und Fang verderben im Sommer schnell. Nimm eine Kühlbox mit und stell sie in den Schatten.',
  summerTench:
    'Feine Bläschen an den Seerosen verraten die Schleie. Biete früh am Morgen einen Wurm am Grund an.',
  summerChub:
    'Döbel warten unter Bäumen auf alles, was herabfällt. Lass ein Stück Brot zu ihnen treiben.',
  summerAsp:
    'Spritzen Kleinfische in der Strömung auseinander, raubt oft ein Rapfen. Überwirf die Stelle und hol schnell ein.',
  summerBarbel:
    'Barben fressen über Kies in kräftiger Strömung. Halte gegen Abend einen Käsewürfel am Grund.',
  autumnBaitfish:
    'Im Herbst sammeln sich die Kleinfische. Wo Haubentaucher tauchen, sind die Räuber selten weit.',
  autumnWeedEdge:
    'Stirbt das Kraut ab, drängen sich Fische im letzten Grün. Befische diese Felder gründlich.',
  autumnPike:
    'Hechte fressen sich Winterreserven an. Probiere einen größeren Köder an der Kante, mit bissfestem Vorfach.',
  autumnPerch: 'Barsche jagen im Herbst im Rudel. Wirf Stege und Spundwände fächerförmig ab.',
  autumnCarp:
    'Vor der Kälte fressen Karpfen kräftig. Such sie auf Muschelbänken in etwas tieferem Wasser.',
  winterMidday:
    'Im Winter darfst du ausschlafen. Die milden Stunden um Mittag bringen oft die einzigen Bisse.',
  winterHarbors:
    'Fische überwintern in tiefem, ruhigem Wasser. Probiere Häfen, Altarme und Gumpen, wo das Angeln erlaubt ist.',
  winterFineBites:
    'Winterbisse sind zaghaft. Bleie die Pose so aus, dass nur noch die Spitze herausschaut.',
  winterRoach:
    'Rotaugen fressen auch bei Kälte. Eine Made am kleinen Haken und eine Prise dunkles Futter genügen.',
  winterPerch:
    'Barsche stehen im Winter dicht am Grund. Mit dem Dropshot bleibt der Köder lange vor ihrem Maul.',
  winterChub:
    'Döbel beißen auch bei Frost. Biete Brot oder Käse an der Kante zwischen Strömung und ruhigem Wasser an.',
  checkLine:
    'Zieh die letzten Meter Schnur durch die Finger. Sind sie rau, schneide sie ab und binde neu.',
  plumbDepth:
    'Lote die Tiefe aus, bevor du anfängst. Schon eine kleine Kante ist eine Zugroute für Fische.',
  changeOneThing:
    'Eine halbe Stunde kein Biss? Ändere immer nur eins: erst die Tiefe, dann das Tempo, dann den Köder.',
  prepareLanding:
    'Leg Kescher, Maßband und Hakenlöser vor dem ersten Wurf bereit, und fass Fische nur mit nassen Händen an.',
};
