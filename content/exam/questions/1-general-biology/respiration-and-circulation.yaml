area: 1
topic: Atmung und Kreislauf
questions:
  - id: respiration-and-circulation-01
    text: Woher stammt der Sauerstoff, den Fische mit den Kiemen aufnehmen?
    answer: Er ist als Gas im Wasser gelöst
    distractors:
      - Er wird aus Wassermolekülen gespalten
      - Er wird aus der Nahrung freigesetzt
    explanation: Gelöster Sauerstoff gelangt aus der Luft und durch Wasserpflanzen ins Wasser.
  - id: respiration-and-circulation-02
    text: Wo findet in den Kiemen der Gasaustausch statt?
    answer: An den Kiemenblättchen
    distractors:
      - An den Reusendornen
      - An den Kiemendeckeln
    explanation: Ihre hauchdünnen, stark durchbluteten Lamellen bilden eine sehr große Oberfläche.
  - id: respiration-and-circulation-03
    text: Welches Gas geben Fische beim Atmen ab?
    answer: Kohlendioxid
    distractors:
      - Wasserstoff
      - Kohlenmonoxid
    explanation: Das Blut bringt Kohlendioxid aus dem Stoffwechsel zu den Kiemen und nimmt dort Sauerstoff auf.
  - id: respiration-and-circulation-04
    text: Wie viele Kiemenbögen mit Kiemenblättchen haben Knochenfische je Seite?
    answer: Vier
    distractors:
      - Zwei
      - Sieben
    explanation: Vier Bögen auf jeder Seite dienen der Atmung. Der fünfte trägt keine Blättchen.
  - id: respiration-and-circulation-05
    text: Welchen Weg nimmt das Atemwasser?
    answer: Zum Maul hinein, an den Kiemendeckeln hinaus
    distractors:
      - An den Kiemendeckeln hinein, zum Maul hinaus
      - Zur Nase hinein, an den Kiemendeckeln hinaus
    explanation: Maul und Kiemendeckel arbeiten wie eine Pumpe. Die Deckel schützen zugleich die zarten Kiemen.
  - id: respiration-and-circulation-06
    text: Wie sehen die Kiemen eines gesunden Fisches aus?
    answer: Kräftig rot
    distractors:
      - Blass rosa
      - Graubraun gefleckt
    explanation: Die Farbe kommt von der starken Durchblutung. Blasse oder verschleimte Kiemen weisen auf Krankheit hin.
  - id: respiration-and-circulation-07
    text: Warum erstickt ein Fisch an der Luft?
    answer: Seine Kiemenblättchen verkleben
    distractors:
      - Seine Schwimmblase fällt zusammen
      - Luft enthält zu wenig Sauerstoff
    explanation: Ohne Wasser fallen die Blättchen zusammen und trocknen aus. Die Atemfläche wird zu klein.
  - id: respiration-and-circulation-08
    text: Wie ist das Herz der Fische gegliedert?
    answer: In eine Vorkammer und eine Kammer
    distractors:
      - In zwei Vorkammern und eine Kammer
      - In zwei Vorkammern und zwei Kammern
    explanation: Das einfache Herz treibt das Blut durch einen einzigen Kreislauf.
  - id: respiration-and-circulation-09
    text: Wo liegt das Herz eines Knochenfisches?
    answer: An der Kehle hinter den Kiemen
    distractors:
      - Am Rücken über der Schwimmblase
      - In der Bauchmitte hinter dem Magen
    explanation: Es sitzt bauchseitig kurz vor den Brustflossen. Dort wird auch der Herzstich gesetzt.
  - id: respiration-and-circulation-10
    text: Wohin pumpt das Fischherz das Blut zuerst?
    answer: In die Kiemen
    distractors:
      - In das Gehirn
      - In die Muskeln
    explanation: Das Herz führt sauerstoffarmes Blut. Erst in den Kiemen wird es angereichert und fließt dann in den Körper.
  - id: respiration-and-circulation-11
    text: Welchen Blutkreislauf haben Fische?
    answer: Einen einfachen, geschlossenen
    distractors:
      - Einen doppelten, geschlossenen
      - Einen einfachen, offenen
    explanation: Das Blut bleibt in Gefäßen und durchläuft das Herz bei jedem Umlauf nur einmal.
  - id: respiration-and-circulation-12
    text: Was transportiert den Sauerstoff im Fischblut?
    answer: Die roten Blutkörperchen
    distractors:
      - Die weißen Blutkörperchen
      - Die Gerinnungszellen
    explanation: Ihr Farbstoff Hämoglobin bindet den Sauerstoff. Weiße Blutkörperchen dienen der Abwehr.
  - id: respiration-and-circulation-13
    text: Welche Körpertemperatur haben heimische Fische?
    answer: Etwa die des Wassers
    distractors:
      - Gleichbleibend etwa 15 °C
      - Etwa 10 °C über der des Wassers
    explanation: Fische sind wechselwarm. Ihre Aktivität hängt deshalb stark von der Wassertemperatur ab.
  - id: respiration-and-circulation-14
    text: Wie ändert sich der Sauerstoffbedarf eines Fisches bei Erwärmung?
    answer: Er steigt
    distractors:
      - Er sinkt
      - Er bleibt gleich
    explanation: Wärme beschleunigt den Stoffwechsel. Zugleich löst warmes Wasser weniger Sauerstoff.
  - id: respiration-and-circulation-15
    text: Welche Fische haben den höchsten Sauerstoffbedarf?
    answer: Forelle und Groppe
    distractors:
      - Karpfen und Schleie
      - Karausche und Giebel
    explanation: Bewohner kalter, schneller Bäche vertragen Sauerstoffmangel am schlechtesten.
  - id: respiration-and-circulation-16
    text: Was zeigt es an, wenn viele Fische an der Oberfläche nach Luft schnappen?
    answer: Sauerstoffmangel
    distractors:
      - Nahrungsmangel
      - Laichbereitschaft
    explanation: Bei dieser Notatmung nutzen sie die oberste, sauerstoffreichste Wasserschicht.
  - id: respiration-and-circulation-17
    text: Woran erkennt man oft einen erstickten Fisch?
    answer: An offenem Maul und abgespreizten Kiemendeckeln
    distractors:
      - An geschlossenem Maul und eingefallenem Bauch
      - An ausgefransten Flossen und fehlenden Schuppen
    explanation: Diese Haltung ist ein Hinweis auf Sauerstoffmangel als Todesursache.
  - id: respiration-and-circulation-18
    text: Wie überstehen Karpfen den Winter?
    answer: Ruhend an tiefen Stellen
    distractors:
      - Jagend dicht unter dem Eis
      - Eingegraben im Uferkies
    explanation: In der Winterruhe sind Atmung und Herzschlag verlangsamt. Störungen kosten wertvolle Fettreserven.
  - id: respiration-and-circulation-19
    text: Warum vertragen Fische plötzliche Temperaturwechsel schlecht?
    answer: Ihr Stoffwechsel passt sich nur langsam an
    distractors:
      - Ihre Schuppen ziehen sich dabei zusammen
      - Ihre Fettschicht staut die Körperwärme
    explanation: Ein Sprung um mehrere Grad kann einen Schock auslösen. Beim Umsetzen gleicht man das Wasser daher allmählich an.
  - id: respiration-and-circulation-20
    text: Warum sind Verletzungen der Kiemen so gefährlich?
    answer: Der Fisch verliert schnell viel Blut
    distractors:
      - Der Fisch verliert sein Gleichgewicht
      - Der Fisch verliert seinen Geruchssinn
    explanation: Das gesamte Blut fließt durch die Kiemen. Einem lebenden Fisch greift man deshalb nicht hinein.
  - id: respiration-and-circulation-21
    text: Wann verbraucht ein Fisch besonders viel Sauerstoff?
    answer: Bei Stress und beim Verdauen
    distractors:
      - Bei Kälte und leerem Darm
      - Beim Ruhen im Unterstand
    explanation: Anstrengung und Verdauung steigern den Stoffwechsel. Vor einem Transport werden Fische darum nicht gefüttert.
  - id: respiration-and-circulation-22
    text: Warum können Kiemen dem Wasser so viel Sauerstoff entziehen?
    answer: Blut und Wasser strömen gegeneinander
    distractors:
      - Das Wasser wird in ihnen stark erwärmt
      - Blut und Wasser werden in ihnen vermischt
    explanation: Im Gegenstrom trifft das Blut stets auf Wasser, das noch mehr Sauerstoff abgeben kann.
  - id: respiration-and-circulation-23
    text: Was sammelt sich bei einem langen Drill in den Muskeln des Fisches an?
    answer: Milchsäure
    distractors:
      - Gallensäure
      - Harnsäure
    explanation: Bei Überanstrengung arbeiten die Muskeln ohne genügend Sauerstoff und übersäuern. Die Erholung dauert Stunden.
  - id: respiration-and-circulation-24
    text: In welchem Temperaturbereich wachsen Karpfen am besten?
    answer: 20 bis 28 °C
    distractors:
      - 4 bis 8 °C
      - 10 bis 14 °C
    explanation: Der Karpfen ist ein Warmwasserfisch. Forellen gedeihen dagegen bei etwa 10 bis 16 °C.
