area: 2
topic: Krebse und Muscheln
questions:
  - id: crayfish-and-mussels-01
    text: Welche Flusskrebse sind in Deutschland heimisch?
    answer: Edelkrebs und Steinkrebs
    distractors:
      - Signalkrebs und Edelkrebs
      - Kamberkrebs und Sumpfkrebs
    explanation: Als dritte heimische Art lebt im Südwesten der Dohlenkrebs.
  - id: crayfish-and-mussels-02
    text: Was verursacht die Krebspest?
    answer: Ein pilzähnlicher Erreger
    distractors:
      - Ein blutsaugender Egel
      - Ein Mangel an Kalk
    explanation: Die Sporen des Eipilzes werden auch mit nassem Gerät verschleppt und löschen heimische Bestände aus.
  - id: crayfish-and-mussels-03
    text: Warum gefährden amerikanische Flusskrebse die heimischen Arten?
    answer: Sie übertragen die Krebspest
    distractors:
      - Sie kreuzen sich mit ihnen
      - Sie geben ein Hautgift ab
    explanation: Sie tragen den Erreger, ohne selbst schwer zu erkranken.
  - id: crayfish-and-mussels-04
    text: Woran erkennt man den Signalkrebs?
    answer: Am hellen Fleck am Scherengelenk
    distractors:
      - Am dichten Haarpelz der Scheren
      - An roten Dornen auf dem Panzer
    explanation: Der weißliche bis türkise Fleck unterscheidet ihn vom ähnlichen Edelkrebs.
  - id: crayfish-and-mussels-05
    text: Welcher Krebs trägt rostbraune Querbinden auf dem Hinterleib?
    answer: Kamberkrebs
    distractors:
      - Edelkrebs
      - Steinkrebs
    explanation: Der aus Nordamerika stammende Kamberkrebs lebt auch in belasteten Flüssen und Kanälen.
  - id: crayfish-and-mussels-06
    text: Welche Farbe hat die Scherenunterseite des Edelkrebses?
    answer: Rot
    distractors:
      - Weiß
      - Blau
    explanation: Beim kleineren Steinkrebs ist die Unterseite der Scheren hell.
  - id: crayfish-and-mussels-07
    text: Wo lebt der Steinkrebs?
    answer: In kühlen, steinigen Bächen
    distractors:
      - In warmen Schifffahrtskanälen
      - In brackigen Flussmündungen
    explanation: Der kleinste heimische Flusskrebs wird nur etwa 10 cm lang und braucht sehr sauberes Wasser.
  - id: crayfish-and-mussels-08
    text: Was ist ein Butterkrebs?
    answer: Ein frisch gehäuteter Krebs
    distractors:
      - Ein Weibchen mit Eiern
      - Ein an Pest erkrankter Krebs
    explanation: Zum Wachsen muss der Krebs seinen Panzer abstreifen. Bis der neue hart ist, bleibt er im Versteck.
  - id: crayfish-and-mussels-09
    text: Wo entwickeln sich die Eier des Edelkrebses?
    answer: Unter dem Hinterleib des Weibchens
    distractors:
      - In einer Grube im Kies
      - An Blättern von Wasserpflanzen
    explanation: Nach der Paarung im Herbst trägt das Weibchen die Eier bis zum Frühsommer.
  - id: crayfish-and-mussels-10
    text: Wie viele Beinpaare hat ein Flusskrebs am Vorderkörper, die Scheren mitgezählt?
    answer: Fünf
    distractors:
      - Drei
      - Sieben
    explanation: Flusskrebse gehören zu den Zehnfußkrebsen. Das erste Paar trägt die großen Scheren.
  - id: crayfish-and-mussels-11
    text: Womit atmen Flusskrebse?
    answer: Mit Kiemen
    distractors:
      - Mit Lungen
      - Mit Tracheen
    explanation: Die Kiemen liegen geschützt unter den Seiten des Brustpanzers.
  - id: crayfish-and-mussels-12
    text: Wie ernährt sich der Edelkrebs?
    answer: Als nachtaktiver Allesfresser
    distractors:
      - Als tagaktiver Fischjäger
      - Als festsitzender Filtrierer
    explanation: Er frisst Pflanzen, Laub, Kleintiere und frisches Aas.
  - id: crayfish-and-mussels-13
    text: Woran erkennt man ein Flusskrebsmännchen?
    answer: An den Begattungsgriffeln
    distractors:
      - An den fehlenden Fühlern
      - Am breiteren Hinterleib
    explanation: Die vorderen Beinchen des Hinterleibs sind zu Griffeln umgebildet. Weibchen haben den breiteren Hinterleib und kleinere Scheren.
  - id: crayfish-and-mussels-14
    text: Wo pflanzt sich die Wollhandkrabbe fort?
    answer: Im Salz- und Brackwasser
    distractors:
      - In kalten Quellbächen
      - An Land in Uferhöhlen
    explanation: Die aus China eingeschleppte Krabbe wächst in Flüssen heran und wandert zur Paarung in die Mündungen.
  - id: crayfish-and-mussels-15
    text: Wie ernähren sich Muscheln?
    answer: Sie filtern Schwebstoffe aus dem Wasser
    distractors:
      - Sie raspeln Algenbeläge von Steinen und Holz
      - Sie saugen an Pflanzenwurzeln
    explanation: Eine Großmuschel filtert täglich viele Liter und trägt so zur Klärung des Wassers bei.
  - id: crayfish-and-mussels-16
    text: Was sind Glochidien?
    answer: Larven der Großmuscheln
    distractors:
      - Eier der Flusskrebse
      - Kalksteine im Krebsmagen
    explanation: Sie leben eine Zeit lang an Kiemen oder Flossen von Fischen und fallen dann als Jungmuscheln ab.
  - id: crayfish-and-mussels-17
    text: Welchen Wirtsfisch nutzt die Flussperlmuschel in Deutschland vor allem?
    answer: Bachforelle
    distractors:
      - Bitterling
      - Karpfen
    explanation: Ihre Larven entwickeln sich über Monate an den Kiemen junger Bachforellen.
  - id: crayfish-and-mussels-18
    text: Welche Gewässer braucht die Flussperlmuschel?
    answer: Kalkarme, sehr saubere Bäche
    distractors:
      - Nährstoffreiche, warme Teiche
      - Kalkreiche, trübe Ströme
    explanation: Sie kann über 100 Jahre alt werden. Ihre Jungtiere ersticken, wenn das Kiesbett verschlammt.
  - id: crayfish-and-mussels-19
    text: Welche Muschel heftet sich mit Fäden an Steine und Boote?
    answer: Dreikantmuschel
    distractors:
      - Teichmuschel
      - Malermuschel
    explanation: Die eingeschleppte Dreikant- oder Wandermuschel bildet dichte Kolonien. Ihre Larven brauchen keinen Wirtsfisch.
  - id: crayfish-and-mussels-20
    text: Welche heimische Muschel wird mit bis zu 20 cm am größten?
    answer: Große Teichmuschel
    distractors:
      - Gemeine Bachmuschel
      - Malermuschel
    explanation: Sie hat eine dünne Schale und lebt im weichen Grund stehender Gewässer.
  - id: crayfish-and-mussels-21
    text: Welche Fische dienen den Larven der Bachmuschel als Wirte?
    answer: Elritze, Döbel und Groppe
    distractors:
      - Aal, Wels und Neunauge
      - Karpfen, Schleie und Giebel
    explanation: Ohne diese Bachfische kann sich die vom Aussterben bedrohte Muschel kaum fortpflanzen.
  - id: crayfish-and-mussels-22
    text: Welcher eingeschleppte Krebs vermehrt sich ohne Männchen?
    answer: Marmorkrebs
    distractors:
      - Signalkrebs
      - Kamberkrebs
    explanation: Ein einziges ausgesetztes Aquarientier kann deshalb einen ganzen Bestand gründen.
  - id: crayfish-and-mussels-23
    text: Welcher heimische Flusskrebs wird am größten?
    answer: Edelkrebs
    distractors:
      - Steinkrebs
      - Dohlenkrebs
    explanation: Männchen erreichen ohne Scheren etwa 18 cm. Er bewohnt sommerwarme Bäche und Seen mit Uferhöhlen.
  - id: crayfish-and-mussels-24
    text: Was geschieht, wenn ein Flusskrebs eine Schere verliert?
    answer: Sie wächst bei Häutungen nach
    distractors:
      - Er verhungert in wenigen Tagen
      - Ein Laufbein ersetzt sie
    explanation: Die neue Schere ist anfangs klein und wird mit jeder Häutung größer.
