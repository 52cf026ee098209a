area: 1
topic: Entwicklung und Wachstum
questions:
  - id: growth-01
    text: Wie lange wachsen Fische?
    answer: Ihr ganzes Leben lang
    distractors:
      - Bis zur ersten Laichzeit
      - Bis zum fünften Lebensjahr
    explanation: Das Wachstum endet nie ganz, wird aber nach der Geschlechtsreife langsamer.
  - id: growth-02
    text: Wovon hängt das Wachstum eines Fisches vor allem ab?
    answer: Von Nahrung und Temperatur
    distractors:
      - Von Wassertiefe und Luftdruck
      - Von Bodenfarbe und Mondphase
    explanation: Gleich alte Fische können deshalb je nach Gewässer sehr verschieden groß sein.
  - id: growth-03
    text: Was bezeichnet die Abkürzung K2?
    answer: Einen zweisömmerigen Karpfen
    distractors:
      - Einen Karpfen von zwei Kilogramm
      - Einen Karpfen zweiter Güteklasse
    explanation: Der Buchstabe nennt die Art, die Ziffer die Zahl der Sommer, die der Fisch gewachsen ist.
  - id: growth-04
    text: Was beschreibt der Korpulenzfaktor?
    answer: Das Verhältnis von Gewicht zu Länge
    distractors:
      - Das Verhältnis von Eizahl zu Alter
      - Den Futterbedarf je Kilogramm
    explanation: 'Er zeigt den Ernährungszustand: Gewicht in Gramm mal 100, geteilt durch die dritte Potenz der Länge in Zentimetern.'
  - id: growth-05
    text: Was frisst die Brut fast aller Fischarten zuerst?
    answer: Kleines Plankton
    distractors:
      - Junge Wasserpflanzen
      - Schnecken und Muscheln
    explanation: Auch spätere Raubfische beginnen mit Rädertierchen, Kleinkrebsen und ähnlich winzigen Tieren.
  - id: growth-06
    text: In welchem Lebensabschnitt sind die natürlichen Verluste am höchsten?
    answer: Als Ei und Larve
    distractors:
      - Als zweisömmeriger Fisch
      - Als Erstlaicher
    explanation: Fressfeinde, Hunger und Wetter lassen nur einen winzigen Teil der Brut heranwachsen.
  - id: growth-07
    text: Wo halten sich Forellenlarven mit Dottersack auf?
    answer: In den Lücken des Kiesbetts
    distractors:
      - An der Oberfläche ruhiger Buchten
      - An Stängeln von Wasserpflanzen
    explanation: Sie bleiben im Schutz des Kieses, bis der Dotter fast verbraucht ist, und schwimmen erst dann auf.
  - id: growth-08
    text: Welche Folge hat starkes Absinken des Wasserstands kurz nach der Laichzeit?
    answer: Laich im Flachwasser vertrocknet
    distractors:
      - Die Eier reifen im Trockenen schneller
      - Die Fische laichen ein zweites Mal ab
    explanation: Viele Arten laichen dicht am Ufer. Ihre festgeklebten Eier können dem Wasser nicht folgen.
  - id: growth-09
    text: Wozu dienen die Klebedrüsen am Kopf von Hechtlarven?
    answer: Zum Anheften an Pflanzen
    distractors:
      - Zum Fangen von Plankton
      - Zum Abwehren von Feinden
    explanation: Die Larven hängen ruhig an Halmen, bis ihr Dottersack aufgezehrt ist.
  - id: growth-10
    text: Warum sind große, ältere Rogner für einen Bestand besonders wertvoll?
    answer: Sie legen mehr und oft größere Eier
    distractors:
      - Sie laichen zu jeder Jahreszeit ab
      - Sie bewachen fremde Brut
    explanation: Die Eizahl steigt mit dem Körpergewicht, und aus größeren Eiern schlüpft kräftigere Brut.
  - id: growth-11
    text: Welchen Vorteil hat das Leben im Schwarm für Jungfische?
    answer: Besseren Schutz vor Räubern
    distractors:
      - Eine höhere Körpertemperatur
      - Geringere Ansteckungsgefahr
    explanation: Viele Augen bemerken einen Feind früher, und der Räuber kann sich schwer auf ein Einzeltier ausrichten.
  - id: growth-12
    text: Was sind potamodrome Fische?
    answer: Arten, die innerhalb des Süßwassers wandern
    distractors:
      - Arten, die zwischen Meer und Fluss wechseln
      - Arten, die ihren Standplatz nie verlassen
    explanation: Nase und Barbe ziehen oft viele Kilometer zu ihren Laichplätzen. Auch sie brauchen durchgängige Flüsse.
  - id: growth-13
    text: Welcher dieser Fische kann am ältesten werden?
    answer: Karpfen
    distractors:
      - Elritze
      - Bachforelle
    explanation: Karpfen können über 40 Jahre alt werden. Kleinfische wie die Elritze leben meist nur wenige Jahre.
  - id: growth-14
    text: Wann wachsen die meisten heimischen Fische am stärksten?
    answer: Im Sommerhalbjahr
    distractors:
      - Im Winter
      - Zur Laichzeit
    explanation: Wärme und reichliche Nahrung fallen dann zusammen. Zur Laichzeit fließt die Energie in Eier und Samen.
  - id: growth-15
    text: Was versteht man unter vorgestreckter Brut?
    answer: Einige Wochen lang aufgezogene Jungfische
    distractors:
      - Zu früh geschlüpfte Larven
      - Auffällig abgemagerte Jungfische
    explanation: Sie frisst bereits selbst, misst wenige Zentimeter und ist robuster als Dottersackbrut.
