area: 2
topic: Gefährdung der Arten
questions:
  - id: threats-01
    text: Was ließ den Europäischen Stör aus deutschen Flüssen verschwinden?
    answer: Überfischung, Verbauung und Abwasser
    distractors:
      - Fraß durch Kormorane und Fischotter
      - Konkurrenz durch Karpfen und Brachsen
    explanation: Störe werden erst spät geschlechtsreif. Den starken Fang und den Verlust ihrer Laichgründe konnten sie nicht ausgleichen.
  - id: threats-02
    text: Welche Art leidet besonders unter der winterlichen Jagd von Kormoranen in kleinen Flüssen?
    answer: Äsche
    distractors:
      - Groppe
      - Steinbeißer
    explanation: Die Äsche steht im freien Wasser und sucht bei Gefahr kaum Deckung. Frieren die Seen zu, weichen Kormorane auf ihre Flüsse aus.
  - id: threats-03
    text: Welcher Fisch verdrängt die Karausche aus vielen Gewässern?
    answer: Giebel
    distractors:
      - Hasel
      - Kaulbarsch
    explanation: Der Giebel nutzt dieselbe Nahrung und vermehrt sich schneller. Zugleich verschwinden die Auentümpel der Karausche.
  - id: threats-04
    text: Welcher Eingriff gefährdet den Schlammpeitzger am stärksten?
    answer: Das vollständige Ausbaggern von Gräben
    distractors:
      - Das Entfernen von Wehren in Bergbächen
      - Das Einbringen von Kies in große Flüsse
    explanation: Er lebt im Schlamm pflanzenreicher Gräben und wird beim Räumen mit dem Aushub an Land geworfen.
  - id: threats-05
    text: Warum trennen schon niedrige Abstürze die Bestände der Groppe?
    answer: Sie kann kaum springen
    distractors:
      - Sie meidet sauerstoffreiches Wasser
      - Sie wandert nur an der Oberfläche
    explanation: Der Bodenfisch bewegt sich ruckartig über den Grund. Bereits Stufen von etwa 20 cm halten ihn auf.
  - id: threats-06
    text: Was gefährdet den Huchen vor allem?
    answer: Stauketten und fehlende Kieslaichplätze
    distractors:
      - Das Verlanden pflanzenreicher Auenweiher
      - Der Fang während seiner Jahre im Meer
    explanation: Er braucht lange, frei fließende Strecken. In Stauräumen verschlammt der Kies, und seine Beutefische werden selten.
  - id: threats-07
    text: Warum brachen in vielen überdüngten Seen die Bestände der Renken ein?
    answer: Ihre Eier erstickten am Seegrund
    distractors:
      - Ihre Laichpflanzen wurden überwuchert
      - Ihre Brut fand kein Plankton mehr
    explanation: Die Eier liegen monatelang auf dem Boden. Verrottende Algen zehren dort den Sauerstoff auf.
  - id: threats-08
    text: Warum vermehrt sich der Hecht in eingedeichten Flüssen oft schlecht?
    answer: Es fehlen flache Überflutungsflächen
    distractors:
      - Es fehlen tiefe, überströmte Kiesbänke
      - Es fehlen Höhlen zwischen den Steinen
    explanation: Laich und Brut brauchen wochenlang überstaute Pflanzen. Deiche schneiden solche Flächen vom Fluss ab.
  - id: threats-09
    text: Warum sind viele Bestände der Flussperlmuschel überaltert?
    answer: Jungmuscheln ersticken in verschlammtem Grund
    distractors:
      - Jungmuscheln werden von Äschen abgeweidet
      - Jungmuscheln finden in weichem Wasser keinen Halt
    explanation: Die jungen Muscheln leben jahrelang im Kies und überstehen diese Zeit nur, wenn frisches Wasser hindurchströmt.
  - id: threats-10
    text: Wie schaden Schwarzmundgrundeln heimischen Bodenfischen?
    answer: Sie besetzen Verstecke und fressen Laich
    distractors:
      - Sie weiden die Unterwasserpflanzen ab
      - Sie kreuzen sich mit Groppen und Schmerlen
    explanation: In Steinschüttungen erreichen sie hohe Dichten und verdrängen dort etwa die Groppe.
  - id: threats-11
    text: Welche Arten verlieren durch die Erwärmung der Gewässer am meisten Lebensraum?
    answer: Äsche und Quappe
    distractors:
      - Wels und Karpfen
      - Rotfeder und Schleie
    explanation: Beide brauchen kühles Wasser. Wärmeliebende Arten wie der Wels breiten sich dagegen aus.
