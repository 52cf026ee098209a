area: 5
topic: Köder und Angelmethoden
questions:
  - id: baits-and-methods-01
    text: Was versteht man unter Spinnfischen?
    answer: Das Werfen und Einholen bewegter Köder
    distractors:
      - Das Treibenlassen eines Köders an der Pose
      - Das Auslegen eines Köders mit Grundblei
    explanation: Geführt werden Kunstköder oder tote Köderfische am System.
  - id: baits-and-methods-02
    text: Was ist Schleppangeln?
    answer: Der Köder wird hinter dem fahrenden Boot gezogen
    distractors:
      - Der Köder rollt mit dem Blei über den Grund
      - Der Köder treibt an der Pose flussabwärts
    explanation: So sucht man große Seen nach Hecht oder Seeforelle ab. Die Methode ist nicht überall erlaubt.
  - id: baits-and-methods-03
    text: Welche Fische fängt man typischerweise beim Stippen?
    answer: Rotaugen und Güstern
    distractors:
      - Hechte und Zander
      - Lachse und Huchen
    explanation: Gestippt wird mit langer Rute, feiner Pose und kleinen Ködern wie Made oder Teig.
  - id: baits-and-methods-04
    text: Für welchen Fisch wurden Boilies entwickelt?
    answer: Karpfen
    distractors:
      - Zander
      - Äsche
    explanation: Die gekochten Teigkugeln sind so hart, dass kleine Weißfische sie kaum abfressen können.
  - id: baits-and-methods-05
    text: Welcher Köder eignet sich für den Aal?
    answer: Tauwurm
    distractors:
      - Hanfkorn
      - Trockenfliege
    explanation: Aale suchen nachts mit feinem Geruchssinn am Grund. Breitkopfaale nehmen auch kleine tote Fische.
  - id: baits-and-methods-06
    text: Welcher Naturköder eignet sich für den Hecht?
    answer: Ein totes Rotauge
    distractors:
      - Ein Bündel Maiskörner
      - Eine gekochte Kartoffel
    explanation: Der tote Köderfisch wird an der Pose, am Grund oder am System angeboten, immer an bissfestem Vorfach.
  - id: baits-and-methods-07
    text: Wie fängt man Barben am ehesten?
    answer: Mit Käse oder Wurm am Grund der Strömung
    distractors:
      - Mit Schwimmbrot an der Oberfläche des Altwassers
      - Mit einem Popper über dem Krautfeld
    explanation: Barben suchen ihre Nahrung mit unterständigem Maul auf kiesigem Flussgrund.
  - id: baits-and-methods-08
    text: Welcher Fisch nimmt im Sommer auch Kirschen als Köder?
    answer: Döbel
    distractors:
      - Zander
      - Quappe
    explanation: Der Döbel (Aitel) ist ein Allesfresser und steht gern unter überhängenden Bäumen.
  - id: baits-and-methods-09
    text: Wie angelt man auf Schleien?
    answer: Mit Wurm oder Mais am Grund nahe dem Kraut
    distractors:
      - Mit einem schnell geführten Blinker im Freiwasser
      - Mit einer Trockenfliege in der Strömung
    explanation: Schleien beißen vor allem in der Dämmerung und spielen oft lange mit dem Köder.
  - id: baits-and-methods-10
    text: Wann und wie fängt man Quappen am besten?
    answer: In kalten Nächten mit Fischfetzen am Grund
    distractors:
      - An heißen Mittagen mit Brot an der Oberfläche
      - An Sommerabenden mit der Trockenfliege
    explanation: Die Quappe ist in der kalten Jahreszeit aktiv. Vielerorts hat sie dann Schonzeit oder ist ganzjährig geschützt.
  - id: baits-and-methods-11
    text: Welcher Köder ist beim Brandungsangeln auf Plattfische üblich?
    answer: Wattwurm
    distractors:
      - Dosenmais
      - Brotflocke
    explanation: Watt- und Seeringelwürmer gehören zur natürlichen Nahrung von Flunder, Scholle und Kliesche.
  - id: baits-and-methods-12
    text: Womit angelt man im Frühjahr auf Hering?
    answer: Mit einem Paternoster mit Fischhauthaken
    distractors:
      - Mit einem großen Wobbler am Stahlvorfach
      - Mit einem Boilie an der Haarmontage
    explanation: Die kleinen, glitzernden Haken ahmen Planktonkrebse nach. Ein Heringsblei bringt sie in den Schwarm.
  - id: baits-and-methods-13
    text: Für welchen Fisch wird ein Klopfholz als Lockmittel benutzt?
    answer: Wels
    distractors:
      - Hecht
      - Karpfen
    explanation: Das Wallerholz erzeugt beim Eintauchen ein Ploppen, das den gut hörenden Wels aufsteigen lässt.
  - id: baits-and-methods-14
    text: Welche Methode passt zum Rapfen?
    answer: Schnelles Spinnfischen nahe der Oberfläche
    distractors:
      - Ruhiges Grundangeln mit Teig über weichem Schlamm
      - Stippen mit Hanf am Schilfrand
    explanation: Der Rapfen jagt Ukeleis in der Strömung, oft mit lautem Klatschen.
  - id: baits-and-methods-15
    text: Was sind Caster?
    answer: Verpuppte Fliegenmaden
    distractors:
      - Gekochte Weizenkörner
      - Kleine rote Mistwürmer
    explanation: Die braunen Puppen sind ein guter Köder für große Rotaugen und Brachsen.
  - id: baits-and-methods-16
    text: Wie bleiben Maden längere Zeit brauchbar?
    answer: Kühl und trocken in einer belüfteten Dose
    distractors:
      - Warm und feucht in einer dichten Tüte
      - Unter Wasser in einem offenen Glas
    explanation: Kälte verzögert die Verpuppung. Sägemehl oder Maismehl bindet die Feuchtigkeit.
  - id: baits-and-methods-17
    text: Wie bewahrt man Tauwürmer auf?
    answer: Kühl in feuchtem Moos oder Erde
    distractors:
      - Warm in trockenem Sand oder Sägemehl
      - In einem Glas voll Wasser
    explanation: Würmer atmen über die feuchte Haut und vertragen weder Hitze noch Trockenheit.
  - id: baits-and-methods-18
    text: Welche Köder sind rein pflanzlich?
    answer: Mais, Hanf und Kartoffel
    distractors:
      - Made, Caster und Mehlwurm
      - Tauwurm, Fetzen und Garnele
    explanation: Mit pflanzlichen Ködern angelt man recht gezielt auf Karpfenfische.
  - id: baits-and-methods-19
    text: Welcher Köder fängt sowohl Fried- als auch Raubfische?
    answer: Der Wurm
    distractors:
      - Das Hanfkorn
      - Der Brotteig
    explanation: Würmer werden von fast allen Arten genommen. Man muss deshalb auch mit geschonten Fischen als Beifang rechnen.
  - id: baits-and-methods-20
    text: Welche Zusammenstellung passt zum Spinnfischen auf Hecht?
    answer: Rute mit 40 bis 80 g, Stahlvorfach, Wobbler
    distractors:
      - Rute mit 2 bis 8 g, Nylonvorfach, Wobbler
      - Kopfrute mit Gummizug, Stahlvorfach, Made
    explanation: Eine kräftige Spinnrute von etwa 2,70 m wirft große Köder und bringt den Anhieb im harten Maul durch.
  - id: baits-and-methods-21
    text: Welche Zusammenstellung passt zum Grundangeln auf Aal?
    answer: Kräftige Rute, Schnur 0,35 mm, Laufblei, Haken 4
    distractors:
      - Feine Rute, Schnur 0,12 mm, Pose, Haken 18
      - Fliegenrute, Schwimmschnur, Trockenfliege, Haken 14
    explanation: Dazu gehören ein Wurm als Köder und ein Bissanzeiger, der auch im Dunkeln auffällt.
  - id: baits-and-methods-22
    text: Welche Zusammenstellung passt zum Angeln auf Brachsen?
    answer: Feederrute, Schnur 0,22 mm, Futterkorb, Haken 12
    distractors:
      - Pilkrute, Schnur 0,50 mm, Pilker, Drilling 2/0
      - Spinnrute, Schnur 0,35 mm, Blinker, Drilling 2
    explanation: Brachsen ziehen in Schwärmen über den Grund und lassen sich mit Futter, Maden und kleinen Würmern am Platz halten.
  - id: baits-and-methods-23
    text: Welche Zusammenstellung passt zum Ansitz auf große Karpfen?
    answer: Rute von 3,60 m, Freilaufrolle, Einzelhaken 4
    distractors:
      - Rute von 1,80 m, Kapselrolle, Einzelhaken 16
      - Rute von 2,10 m, Multirolle, Drilling 1/0
    explanation: Dazu kommen Schnur von etwa 0,35 mm, ein großer Kescher und eine Abhakmatte.
  - id: baits-and-methods-24
    text: Welche Zusammenstellung passt zum Angeln auf Äschen?
    answer: Fliegenrute Klasse 5, Vorfach 0,14 mm, Haken 16
    distractors:
      - Fliegenrute Klasse 10, Stahlvorfach, Haken 4/0
      - Grundrute bis 150 g, Vorfach 0,40 mm, Haken 1
    explanation: Äschen haben ein kleines, weiches Maul und nehmen winzige Fliegen und Nymphen.
  - id: baits-and-methods-25
    text: Welche Zusammenstellung passt zum Angeln auf Wels?
    answer: Rute bis 300 g, starkes Geflecht, Haken 6/0
    distractors:
      - Rute bis 30 g, Nylon 0,22 mm, Haken 8
      - Rute bis 60 g, Nylon 0,28 mm, Haken 12
    explanation: Als Köder dienen Tauwurmbündel, tote Köderfische oder große Kunstköder. Die Rolle braucht eine starke Bremse.
  - id: baits-and-methods-27
    text: Wo bietet man den Köder für Rotfedern im Sommer an?
    answer: Nahe der Oberfläche am Pflanzenrand
    distractors:
      - Am Grund der tiefsten Seestelle
      - Im Kies der stärksten Strömung
    explanation: Mit ihrem oberständigen Maul nimmt die Rotfeder treibende und langsam sinkende Köder.
  - id: baits-and-methods-28
    text: Womit fängt man Hornhechte an der Küste?
    answer: Mit schmalen Fischfetzen nahe der Oberfläche
    distractors:
      - Mit süßen Boilies an der Festbleimontage am Grund
      - Mit schweren Pilkern in großer Tiefe
    explanation: Hornhechte kommen etwa zur Rapsblüte ins Flachwasser und nehmen auch schlanke Blinker.
  - id: baits-and-methods-29
    text: Wie soll Grundfutter für starke Strömung beschaffen sein?
    answer: Schwer und gut bindend
    distractors:
      - Leicht und wolkenbildend
      - Trocken und schwimmend
    explanation: Die Ballen müssen den Grund erreichen, bevor sie zerfallen. Im Stillwasser darf das Futter lockerer sein.
  - id: baits-and-methods-30
    text: Wie passt man das Friedfischangeln an kaltes Winterwasser an?
    answer: Kleine Köder und sehr wenig Futter
    distractors:
      - Große Köder und sehr viel Futter
      - Schnell geführte Köder an der Oberfläche
    explanation: Bei Kälte ist der Stoffwechsel langsam, und die Fische sind rasch satt.
  - id: baits-and-methods-31
    text: Wo lohnt sich im Fluss ein Wurf auf Raubfische besonders?
    answer: An der Kante zwischen Strömung und Ruhigwasser
    distractors:
      - Über kahlem, knöcheltiefem Sand in der Sonne
      - Mitten in der stärksten Strömung an der Oberfläche
    explanation: Dort stehen Räuber kraftsparend und lauern auf vorbeitreibende Beute, etwa an Buhnenköpfen und Einmündungen.
  - id: baits-and-methods-32
    text: Was kennzeichnet das Vertikalangeln?
    answer: Der Köder wird senkrecht unter dem Boot geführt
    distractors:
      - Die Rute wird senkrecht in einem Strandhalter abgestellt
      - Der Köder hängt an einer Pose am Steilufer
    explanation: Meist wird ein Gummifisch mit kleinen Bewegungen knapp über dem Grund gehalten, vor allem für Zander.
  - id: baits-and-methods-33
    text: Was zeigt ein Echolot an?
    answer: Wassertiefe und Bodenform
    distractors:
      - Sauerstoffgehalt und pH-Wert
      - Fischart und Geschlecht
    explanation: Es wertet zurückgeworfene Schallimpulse aus. Sein Einsatz ist nicht an jedem Gewässer gestattet.
  - id: baits-and-methods-34
    text: Welche Zusammenstellung passt zum Angeln auf Meeresräuber wie den Köhler vom Boot?
    answer: Pilkrute, robuste Rolle, Geflecht, Pilker
    distractors:
      - Matchrute, kleine Rolle, Nylon, Waggler
      - Kopfrute, Gummizug, Nylon, Stipppose
    explanation: Dehnungsarme Schnur hält auch in großer Tiefe Kontakt zum Köder. Die Rolle sollte salzwasserfest sein.
