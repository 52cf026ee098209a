- de: Gilt nur im Rheinsystem.
  en: Applies only in the Rhine system.
- de: Am Bodensee gelten eigene Regeln.
  en: Lake Constance has its own rules.
- de: Im Hochrhein 35 cm, in Fließgewässern über 800 m Höhe 20 cm.
  en: In the High Rhine 35 cm; in running waters above 800 m altitude 20 cm.
- de: Im Main stattdessen vom 1.2. bis 30.4. geschont.
  en: In the Main, closed from 1 February to 30 April instead.
- de: Gilt nur im Donausystem.
  en: Applies only in the Danube system.
- de: Die Regel erfasst alle Felchen (Gattung Coregonus).
  en: The rule covers all whitefish (genus Coregonus).
- de: Der Nordseeschnäpel ist ganzjährig geschützt. Am Bodensee gelten eigene Regeln.
  en: The North Sea houting is protected all year. Lake Constance has its own rules.
- de: Im Main stattdessen vom 1.2. bis 30.4. geschont, Mindestmaß 50 cm. Am Bodensee gelten eigene Regeln.
  en: In the Main, closed from 1 February to 30 April instead, minimum size 50 cm. Lake Constance has its own rules.
- de: Nicht heimische Arten dürfen nicht zurückgesetzt werden.
  en: Non-native species must not be released.
- de: Gilt nur im Elbe-, Rhein- und Wesergebiet.
  en: Applies only in the Elbe, Rhine and Weser basins.
- de: 'Bodensee: geschont vom 1.11. bis 10.1., 60 cm.'
  en: 'Lake Constance: closed from 1 November to 10 January, 60 cm.'
- de: Steht nicht in der bayerischen Artenliste und darf deshalb nicht zurückgesetzt werden.
  en: Not on the Bavarian species list and therefore must not be released.
- de: 'Bodensee: geschont vom 20.4. bis 10.5., 30 pro Tag.'
  en: 'Lake Constance: closed from 20 April to 10 May, 30 per day.'
- de: Gilt nur im Donaugebiet.
  en: Applies only in the Danube basin.
- de: Die Bezirke können abweichende Regeln festlegen.
  en: The regional districts (Bezirke) may set different rules.
- de: Die Regel erfasst alle Renken (Gattung Coregonus).
  en: The rule covers all whitefish (genus Coregonus).
- de: 'Kilche und Nordseeschnäpel sind ganzjährig geschützt. Bodensee: geschont vom 31.8. bis 1.5., kein Maß, 3 pro Tag.'
  en: 'Kilch (deep-water whitefish) and North Sea houting are protected all year. Lake Constance: closed from 31 August to 1 May, no size limit, 3 per day.'
- de: 'Gilt nur im Donau- und Rheingebiet. Bodensee: geschont vom 1.11. bis 10.1., 60 cm.'
  en: 'Applies only in the Danube and Rhine basins. Lake Constance: closed from 1 November to 10 January, 60 cm.'
- de: 'Gilt nur im Donaugebiet. Bodensee: geschont vom 1.11. bis 31.12., 5 pro Tag.'
  en: 'Applies only in the Danube basin. Lake Constance: closed from 1 November to 31 December, 5 per day.'
- de: Gilt nur im Donau- und Rheingebiet.
  en: Applies only in the Danube and Rhine basins.
- de: 'Die Bezirke können abweichende Regeln festlegen. Bodensee: geschont vom 1.4. bis 31.5., 40 cm.'
  en: 'The regional districts (Bezirke) may set different rules. Lake Constance: closed from 1 April to 31 May, 40 cm.'
- de: Pro Tag insgesamt höchstens 3 Aale und Zander (Stand 2012).
  en: No more than 3 eels and zander in total per day (as of 2012).
- de: 'Der Schutz gilt nur in Fließgewässern. Besetzte Fische: geschont vom 1.10. bis 31.12., 30 cm.'
  en: 'The protection applies only in running waters. Stocked fish: closed from 1 October to 31 December, 30 cm.'
- de: Gilt nur für den Flussstint, nicht für den Binnenstint.
  en: Applies only to river smelt, not to landlocked smelt.
- de: Höchstens 3 pro Tag; ausgenommen sind Zuchtanlagen und Gewässer ohne Fischwechsel.
  en: No more than 3 per day; fish farms and waters that fish cannot enter or leave are exempt.
- de: 'Ausnahme für besetzte Fische: geschont vom 16.10. bis 15.4., 60 cm.'
  en: 'Exception for stocked fish: closed from 16 October to 15 April, 60 cm.'
- de: 'Der Schutz gilt nur in Fließgewässern. In besetzten Stillgewässern: geschont vom 1.10. bis 31.12., 30 cm.'
  en: 'The protection applies only in running waters. In stocked still waters: closed from 1 October to 31 December, 30 cm.'
- de: Der Schutz umfasst alle Störarten.
  en: The protection covers all sturgeon species.
- de: 'Entnahme nur, wo die Art nachweislich besetzt oder gefördert wurde: dann geschont vom 15.10. bis 15.3., 30 cm.'
  en: 'Taking it is prohibited except where the species has demonstrably been stocked or supported. In those waters: closed from 15 October to 15 March, 30 cm.'
- de: In der Schonzeit sind auch Spinnfischen und Köderfische verboten.
  en: During the closed season, lure fishing and the use of bait fish are also prohibited.
- de: 'Entnahme nur, wo die Art nachweislich besetzt oder gefördert wurde: dann geschont vom 15.10. bis 15.3., 60 cm.'
  en: 'Taking it is prohibited except where the species has demonstrably been stocked or supported. In those waters: closed from 15 October to 15 March, 60 cm.'
- de: 'Entnahme nur, wo die Art nachweislich besetzt oder gefördert wurde: dann geschont vom 15.10. bis 15.3., 50 cm.'
  en: 'Taking it is prohibited except where the species has demonstrably been stocked or supported. In those waters: closed from 15 October to 15 March, 50 cm.'
- de: 'Quellen uneins: ab 40 cm frei oder ab 40 cm nur dort, wo die Art besetzt oder gefördert wurde.'
  en: 'Sources disagree: unrestricted from 40 cm, or from 40 cm only where the species has been stocked or supported.'
- de: Geschützt ist der Schnäpel (auch Coregonus maraena). Die Renke ist nicht eigens genannt; ob sie frei ist, bleibt unklar.
  en: The houting is protected (including Coregonus maraena). The whitefish is not named separately; whether it is unrestricted remains unclear.
- de: In den Freien Gewässern höchstens 3 pro Tag.
  en: In the Free Waters (Freie Gewässer), no more than 3 per day.
- de: In den Freien Gewässern höchstens 2 pro Tag.
  en: In the Free Waters (Freie Gewässer), no more than 2 per day.
- de: In den Freien Gewässern höchstens 1 pro Tag.
  en: In the Free Waters (Freie Gewässer), no more than 1 per day.
- de: Geschützt sind Nordsee- und Ostseeschnäpel (Coregonus maraena). Die Renke ist nicht eigens genannt; ob sie frei ist, bleibt unklar.
  en: North Sea houting and Baltic houting (Coregonus maraena) are protected. The whitefish is not named separately; whether it is unrestricted remains unclear.
- de: In den Freien Gewässern höchstens 2 pro Tag. In der Schonzeit sind Kunstköder und Köderfische fast überall verboten.
  en: In the Free Waters (Freie Gewässer), no more than 2 per day. During the closed season, artificial lures and bait fish are prohibited almost everywhere.
- de: Gilt nur für die Wildform.
  en: Applies only to the wild form.
- de: Die Verordnung nennt das Rheinfelchen (Gattung Coregonus).
  en: The regulation names the Rhine whitefish (genus Coregonus).
- de: In Küstengewässern gelten andere Regeln.
  en: Different rules apply in coastal waters.
- de: Die ähnliche Ostgroppe ist ganzjährig geschützt.
  en: The similar Alpine bullhead (Cottus poecilopus) is protected all year.
- de: Der Nordseeschnäpel ist ganzjährig geschützt. In Küstengewässern gelten andere Regeln.
  en: The North Sea houting is protected all year. Different rules apply in coastal waters.
- de: Gilt nur für den Binnenstint.
  en: Applies only to landlocked smelt.
- de: In acht küstennahen Landkreisen, Emden und Wilhelmshaven 28 cm. An der Küste und in den Flussmündungen ist das Aalangeln verboten (Stand 2025).
  en: In eight rural districts near the coast and in Emden and Wilhelmshaven, the minimum size is 28 cm. Eel fishing is prohibited on the coast and in the estuaries (as of 2025).
- de: Die Unterläufe von Elbe, Weser, Ems, Oste, Hunte und Leda sind Küstengewässer mit anderen Regeln.
  en: The lower reaches of the Elbe, Weser, Ems, Oste, Hunte and Leda are coastal waters with different rules.
- de: 'Ausnahme in Besatzgewässern: geschont vom 15.10. bis 15.3., 50 cm.'
  en: 'Exception in stocked waters: closed from 15 October to 15 March, 50 cm.'
- de: In Küstengewässern ganzjährig geschützt.
  en: Protected all year in coastal waters.
- de: 'Ausnahme in Besatzgewässern: geschont vom 15.10. bis 15.2., 40 cm.'
  en: 'Exception in stocked waters: closed from 15 October to 15 February, 40 cm.'
- de: 'Ausnahme in Besatzgewässern: ab 25 cm.'
  en: 'Exception in stocked waters: minimum size 25 cm.'
- de: 'Ausnahme in Besatzgewässern: ab 40 cm.'
  en: 'Exception in stocked waters: minimum size 40 cm.'
- de: Die Landesverordnung kennt eine Ausnahme für Besatzgewässer (geschont vom 1.1. bis 31.7., 100 cm); der Artenschutz kann ihr entgegenstehen.
  en: The state regulation has an exception for stocked waters (closed from 1 January to 31 July, 100 cm); species protection law may override it.
- de: Die Schonzeit gilt nur im Hauptstrom des Rheins, das Mindestmaß überall.
  en: The closed season applies only in the main channel of the Rhine; the minimum size applies everywhere.
- de: In ausgewiesenen Schutzstrecken ganzjährig geschont.
  en: Closed all year in designated protected stretches.
- de: Fänge binnen 7 Tagen der unteren Fischereibehörde melden.
  en: Report catches to the local fisheries authority within 7 days.
- de: Der ähnliche Nordseeschnäpel ist ganzjährig geschützt.
  en: The similar North Sea houting is protected all year.
- de: 'Die Schonzeit gilt nur im Rhein. Quellen uneins: Ein Verein nennt sie, die Verordnung (Stand 2026) nicht.'
  en: 'The closed season applies only in the Rhine. Sources disagree: a club states it, the regulation (as of 2026) does not.'
- de: In Gewässern mit Winterschonzeit ist vom 15.10. bis 15.3. jedes Angeln verboten.
  en: In waters with a winter closed season, all angling is prohibited from 15 October to 15 March.
- de: 'Quellen uneins: nicht geschützt (Stand 2026) oder ganzjährig geschützt (ältere Quelle).'
  en: 'Sources disagree: not protected (as of 2026) or protected all year (older source).'
- de: 'Quellen uneins: 15 cm (Stand 2026) oder kein Maß (ältere Quellen).'
  en: 'Sources disagree: 15 cm (as of 2026) or no size limit (older sources).'
- de: 'Quellen uneins: Schonzeit bis 31.5. (Stand 2026) oder bis 15.4. (ältere Quellen).'
  en: 'Sources disagree: closed until 31 May (as of 2026) or until 15 April (older sources).'
- de: 'Die Schonzeit gilt nur außerhalb von Rhein, Mosel und Lahn. Quellen uneins: 30 cm (Stand 2026) oder 20 cm (ältere Quellen).'
  en: 'The closed season applies only outside the Rhine, Moselle and Lahn. Sources disagree: 30 cm (as of 2026) or 20 cm (older sources).'
- de: Der Schnäpel ist ganzjährig geschützt.
  en: The houting is protected all year.
- de: 'Quellen uneins: keine eigene Schonzeit (Stand 2026) oder 15.10. bis 15.3. (ältere Quellen).'
  en: 'Sources disagree: no closed season of its own (as of 2026) or 15 October to 15 March (older sources).'
- de: Muss entnommen werden.
  en: Must be removed from the water.
- de: 'Quellen uneins: 15.3. bis 15.5., in der Lahn 1.4. bis 31.5. (Stand 2026) oder überall 1.4. bis 31.5. (ältere Quellen). Angezeigt ist die Spanne über beide Zeiten.'
  en: 'Sources disagree: 15 March to 15 May, in the Lahn 1 April to 31 May (as of 2026), or 1 April to 31 May everywhere (older sources). The span shown covers both periods.'
- de: 'Quellen uneins: weder Maß noch eigene Schonzeit (Stand 2026) oder 25 cm und 15.10. bis 15.3. (ältere Quellen).'
  en: 'Sources disagree: neither a size limit nor a closed season of its own (as of 2026), or 25 cm and 15 October to 15 March (older sources).'
- de: Invasive Arten dürfen nicht zurückgesetzt werden.
  en: Invasive species must not be released.
- de: 'Ausnahme in der Elbe: geschont vom 1.1. bis 15.6., 40 cm.'
  en: 'Exception in the Elbe: closed from 1 January to 15 June, 40 cm.'
- de: 'Ausnahme in Elbe, Vereinigter Mulde und Weißer Elster: geschont vom 1.1. bis 31.3., 30 cm.'
  en: 'Exception in the Elbe, Vereinigte Mulde and Weiße Elster: closed from 1 January to 31 March, 30 cm.'
- de: Der Nordseeschnäpel ist ganzjährig geschützt.
  en: The North Sea houting is protected all year.
- de: Gilt nur in Fließgewässern.
  en: Applies only in running waters.
- de: Die Schonzeit gilt nur in Fließgewässern.
  en: The closed season applies only in running waters.
- de: Arten der EU-Liste invasiver Arten dürfen nicht zurückgesetzt werden.
  en: Species on the EU list of invasive species must not be released.
- de: In den gelisteten Laichgewässern ist vom 1.10. bis 31.12. jedes Angeln verboten.
  en: In the listed spawning waters, all angling is prohibited from 1 October to 31 December.
- de: In den gelisteten Laichgewässern ist vom 1.10. bis 31.12. jedes Angeln verboten. In Küstengewässern gelten andere Regeln.
  en: In the listed spawning waters, all angling is prohibited from 1 October to 31 December. Different rules apply in coastal waters.
- de: 'Ostseeschnäpel: geschont vom 1.11. bis 31.1., 40 cm. Nordseeschnäpel: ganzjährig geschützt.'
  en: 'Baltic houting: closed from 1 November to 31 January, 40 cm. North Sea houting: protected all year.'
