area: 2
topic: Lebensweise der Arten
questions:
  - id: life-habits-01
    text: Welcher Kleinfisch lebt als Einzelgänger und verteidigt sein Versteck?
    answer: Groppe
    distractors:
      - Elritze
      - Ukelei
    explanation: Die Groppe besetzt einen Hohlraum unter Steinen. Elritze und Ukelei sind Schwarmfische.
  - id: life-habits-02
    text: Wie lebt der Gründling?
    answer: Gesellig am sandigen Grund
    distractors:
      - Einzeln dicht unter der Oberfläche
      - Paarweise im tiefen Freiwasser
    explanation: Gründlinge ziehen in Trupps über Sand und Kies und ertasten dort Kleintiere.
  - id: life-habits-03
    text: Wo hält sich der Ukelei (die Laube) im Sommer meist auf?
    answer: Im Schwarm nahe der Oberfläche
    distractors:
      - Einzeln unter ausgespülten Ufern
      - In kleinen Trupps am tiefen Grund
    explanation: Mit seinem oberständigen Maul nimmt er dort Insekten und Plankton auf.
  - id: life-habits-04
    text: Wie lebt die Elritze?
    answer: In Schwärmen in klarem, kühlem Wasser
    distractors:
      - Einzeln im Schlamm warmer Gräben
      - In Paaren im Brackwasser der Mündungen
    explanation: Sie braucht sauerstoffreiches Wasser. Der Schwarm schützt sie vor Forellen und anderen Räubern.
  - id: life-habits-05
    text: Wann geht die Bachschmerle vor allem auf Nahrungssuche?
    answer: In der Dämmerung und nachts
    distractors:
      - In der hellen Mittagssonne
      - An klaren, warmen Vormittagen
    explanation: Tagsüber liegt sie unter Steinen. Im Dunkeln spürt sie Kleintiere mit ihren Barteln auf.
  - id: life-habits-06
    text: Welcher Schwarmfisch besiedelt gern kleine, verkrautete Weiher und Gräben?
    answer: Moderlieschen
    distractors:
      - Schneider
      - Strömer
    explanation: Das Moderlieschen lebt in stehenden Kleingewässern. Schneider und Strömer brauchen strömendes Wasser über Kies.
  - id: life-habits-07
    text: Wie verhalten sich erwachsene Bachforellen gegenüber Artgenossen?
    answer: Sie verteidigen ein Revier
    distractors:
      - Sie jagen gemeinsam im Schwarm
      - Sie leben in festen Paaren
    explanation: Jede beansprucht einen Standplatz mit Deckung. Die Zahl der Unterstände begrenzt deshalb den Bestand.
  - id: life-habits-08
    text: Wie übersteht der Schlammpeitzger das zeitweilige Austrocknen seines Grabens?
    answer: Eingegraben im feuchten Schlamm
    distractors:
      - Als Dauerei zwischen Pflanzenresten
      - Durch Wandern über nasse Wiesen
    explanation: Er senkt seinen Stoffwechsel und nutzt Luftsauerstoff, bis das Wasser zurückkehrt.
  - id: life-habits-09
    text: Welche Art ist sowohl im Süßwasser als auch im Küstenmeer zu Hause?
    answer: Dreistachliger Stichling
    distractors:
      - Schlammpeitzger
      - Bachneunauge
    explanation: Er verträgt Salzwasser. Manche Bestände überwintern im Meer und laichen im Süßwasser.
  - id: life-habits-10
    text: Wo leben die Larven der Neunaugen?
    answer: Eingegraben in Sand und Feinschlamm
    distractors:
      - Festgesaugt an den Kiemen von Fischen
      - Frei schwebend im offenen Wasser
    explanation: Die blinden Larven filtern dort mehrere Jahre lang Algen und Schwebstoffe aus dem Wasser.
