area: 3
topic: Nahrungsnetz und Kleintiere
questions:
  - id: food-web-01
    text: Was ist Plankton?
    answer: Im Wasser schwebende Kleinlebewesen
    distractors:
      - Am Grund festgewachsene Wasserpflanzen
      - Abgelagerte Reste toter Wassertiere
    explanation: Man unterscheidet pflanzliches Phytoplankton und tierisches Zooplankton. Beides treibt mit der Strömung.
  - id: food-web-02
    text: Welche Tiere zählen zum Zooplankton?
    answer: Wasserflöhe und Hüpferlinge
    distractors:
      - Wasserasseln und Strudelwürmer
      - Schlammschnecken und Muscheln
    explanation: Diese Kleinkrebse und die Rädertierchen sind die erste Nahrung fast aller Jungfische.
  - id: food-web-03
    text: Welche Nahrungskette ist richtig geordnet?
    answer: Alge, Wasserfloh, Rotauge, Hecht
    distractors:
      - Wasserfloh, Alge, Rotauge, Hecht
      - Alge, Rotauge, Wasserfloh, Hecht
    explanation: Algen erzeugen Biomasse, Kleinkrebse fressen sie, und über Friedfische gelangt sie zu den Raubfischen.
  - id: food-web-04
    text: Welche Lebewesen sind die Produzenten eines Gewässers?
    answer: Algen und Wasserpflanzen
    distractors:
      - Pilze und Fäulnisbakterien
      - Friedfische und Kleinkrebse
    explanation: Sie bauen mit Licht organische Substanz auf. Tiere leben als Konsumenten davon.
  - id: food-web-05
    text: Welche Aufgabe haben die Destruenten im Stoffkreislauf?
    answer: Sie zersetzen tote Stoffe zu Nährsalzen
    distractors:
      - Sie erzeugen mit Sonnenlicht Sauerstoff
      - Sie jagen kranke und schwache Jungfische
    explanation: Bakterien und Pilze machen die Nährstoffe toter Lebewesen wieder für Pflanzen verfügbar.
  - id: food-web-06
    text: Welcher Anteil der Energie gelangt etwa von einer Stufe der Nahrungskette zur nächsten?
    answer: Ein Zehntel
    distractors:
      - Die Hälfte
      - Neun Zehntel
    explanation: Der größte Teil wird für Atmung und Bewegung verbraucht. Ein Gewässer ernährt daher viel weniger Raub- als Friedfische.
  - id: food-web-07
    text: Welche Insektenlarven bauen Wohnröhren aus Steinchen oder Pflanzenteilen?
    answer: Köcherfliegenlarven
    distractors:
      - Steinfliegenlarven
      - Großlibellenlarven
    explanation: Der Köcher schützt den weichen Hinterleib. Die auch Sprock genannten Larven sind wichtige Fischnahrung.
  - id: food-web-08
    text: Welche Tiere zeigen sehr sauberes, sauerstoffreiches Wasser an?
    answer: Steinfliegenlarven
    distractors:
      - Schlammröhrenwürmer
      - Rattenschwanzlarven
    explanation: Steinfliegenlarven vertragen kaum Belastung. Man erkennt sie an zwei Schwanzfäden.
  - id: food-web-09
    text: Was zeigt ein Massenvorkommen von Schlammröhrenwürmern (Tubifex) an?
    answer: Starke organische Belastung
    distractors:
      - Nährstoffarmes Quellwasser
      - Hohe Sauerstoffsättigung
    explanation: Dank ihres roten Blutfarbstoffs überleben sie wie rote Zuckmückenlarven auch in fast sauerstofffreiem Schlamm.
  - id: food-web-10
    text: Woran erkennt man die meisten Eintagsfliegenlarven?
    answer: An drei Schwanzfäden und Hinterleibskiemen
    distractors:
      - An einer vorschnellbaren Fangmaske am Kopf
      - An einem langen, ausziehbaren Atemrohr
    explanation: Die Kiemenblättchen sitzen seitlich am Hinterleib. Eine Fangmaske haben Libellenlarven.
  - id: food-web-11
    text: Welches Insekt erbeutet als Larve und als erwachsenes Tier Fischbrut?
    answer: Gelbrandkäfer
    distractors:
      - Eintagsfliege
      - Kriebelmücke
    explanation: Auch Großlibellenlarven und Rückenschwimmer können kleine Fische überwältigen.
  - id: food-web-12
    text: Wovon ernährt sich der Bachflohkrebs hauptsächlich?
    answer: Von Falllaub und Pflanzenresten
    distractors:
      - Vom Blut lebender Bachforellen
      - Von Schwebealgen des Freiwassers
    explanation: Er zerkleinert Laub und ist selbst ein Hauptnährtier der Forelle. Er braucht sauerstoffreiches, nicht zu saures Wasser.
  - id: food-web-13
    text: Welche Bodentiere sind eine Hauptnahrung von Brachse und Karpfen?
    answer: Zuckmückenlarven
    distractors:
      - Wasserläufer
      - Taumelkäfer
    explanation: Die oft roten Larven leben in großer Zahl im Schlamm und werden beim Gründeln aufgenommen.
  - id: food-web-15
    text: Was bezeichnet man in einem Bach als Drift?
    answer: Mit der Strömung treibende Kleintiere
    distractors:
      - Am Ufer angespültes Laub und Holz
      - Flussaufwärts ziehende Schwärme von Jungfischen
    explanation: Forellen und Äschen stehen in der Strömung und fangen die abtreibenden Larven und Krebschen ab.
  - id: food-web-16
    text: Was bezeichnet der Begriff Benthos?
    answer: Die Lebewesen des Gewässerbodens
    distractors:
      - Die Schwebealgen des Freiwassers
      - Die Vogelwelt des Schilfgürtels
    explanation: Dazu gehören Würmer, Muscheln, Schnecken, Krebse und Insektenlarven.
  - id: food-web-17
    text: Was ist ein Biotop?
    answer: Der Lebensraum einer Lebensgemeinschaft
    distractors:
      - Die Gesamtheit der Fische eines Sees
      - Das letzte Glied einer Nahrungskette
    explanation: Der Lebensraum (Biotop) und seine Lebensgemeinschaft (Biozönose) bilden zusammen ein Ökosystem.
  - id: food-web-18
    text: Welche Tiere sind erste Zwischenwirte vieler Saugwürmer der Fische?
    answer: Wasserschnecken
    distractors:
      - Wasserspinnen
      - Wasserläufer
    explanation: Aus Schlammschnecken schwärmen zum Beispiel die Larven des Wurmstars aus, die das Fischauge befallen.
  - id: food-web-19
    text: Welches Kleintier ist typisch für organisch stärker belastetes, langsam fließendes Wasser?
    answer: Wasserassel
    distractors:
      - Lidmückenlarve
      - Steinfliegenlarve
    explanation: Wasserasseln kommen mit wenig Sauerstoff aus. Steinfliegen- und Lidmückenlarven leben in sauberen, schnellen Bächen.
  - id: food-web-20
    text: Wie sind viele Insektenlarven an starke Strömung angepasst?
    answer: Durch einen abgeflachten Körper
    distractors:
      - Durch große Luftblasen am Rücken
      - Durch lange Schwebefortsätze
    explanation: Flache Larven schmiegen sich an Steine, wo die Strömung gering ist. Andere halten sich mit Saugnäpfen oder Gespinsten.
  - id: food-web-21
    text: Was ist Detritus?
    answer: Zerfallende Reste von Pflanzen und Tieren
    distractors:
      - Frischer Laich auf Wasserpflanzen
      - Vom Hochwasser verlagerter grober Kies
    explanation: Detritus ernährt Würmer, Muscheln, Kleinkrebse und viele Insektenlarven.
  - id: food-web-22
    text: Wodurch entsteht im späten Frühjahr das Klarwasserstadium vieler Seen?
    answer: Wasserflöhe fressen die Algen weg
    distractors:
      - Fische filtern den Schlamm heraus
      - Frost lässt das Plankton absterben
    explanation: Auf die Frühjahrsblüte der Algen folgt eine Massenvermehrung des Zooplanktons, die das Wasser vorübergehend klärt.
  - id: food-web-23
    text: Warum sind große, alte Raubfische oft stärker mit Quecksilber belastet?
    answer: Es reichert sich in der Nahrungskette an
    distractors:
      - Es entsteht im Alter in ihrer Leber
      - Es haftet an ihren größeren Schuppen
    explanation: Schwer abbaubare Schadstoffe werden mit jeder Beute aufgenommen und kaum ausgeschieden.
  - id: food-web-25
    text: Was versteht man unter biologischem Gleichgewicht?
    answer: Ein ausgewogenes Gefüge der Lebensgemeinschaft
    distractors:
      - Dieselbe Temperatur in allen Schichten eines Sees
      - Die gleiche Stückzahl von Raub- und Friedfischen
    explanation: Erzeuger, Verbraucher und Zersetzer regulieren sich gegenseitig. Überdüngung oder falscher Besatz stören dieses Gefüge.
  - id: food-web-26
    text: Wie untersucht man die Nährtiere eines steinigen Baches?
    answer: Steine umdrehen und ein Netz dahinter halten
    distractors:
      - Eine Secchi-Scheibe absenken
      - Eine Wasserprobe eindampfen
    explanation: Die meisten Kleintiere sitzen unter Steinen und im Kies. Die Strömung treibt sie in das feinmaschige Netz.
  - id: food-web-27
    text: Wo verbringen Libellen den größten Teil ihres Lebens?
    answer: Als räuberische Larve im Wasser
    distractors:
      - Als Puppe im Uferboden
      - Als Raupe auf Schilfblättern
    explanation: Die Larvenzeit dauert Monate bis Jahre. Zum Schlüpfen klettern die Larven an Halmen empor, ein Puppenstadium fehlt.
