area: 1
topic: Fortpflanzung
questions:
  - id: reproduction-01
    text: Wie nennt man den geschlechtsreifen weiblichen Fisch?
    answer: Rogner
    distractors:
      - Milchner
      - Setzling
    explanation: Das Weibchen trägt die Eier, den Rogen. Das Männchen heißt nach seiner weißen Samenflüssigkeit Milchner.
  - id: reproduction-02
    text: Was bezeichnet man bei Fischen als Milch?
    answer: Die Samenflüssigkeit
    distractors:
      - Den Inhalt des Dottersacks
      - Den Schleim der Eihülle
    explanation: Die Milch entsteht in den Hoden des Milchners und wird beim Laichen über die Eier abgegeben.
  - id: reproduction-03
    text: Wo werden die Eier der meisten heimischen Fische befruchtet?
    answer: Außerhalb des Körpers
    distractors:
      - Im Eileiter des Rogners
      - Im Maul des Milchners
    explanation: Rogen und Milch werden fast gleichzeitig ins Wasser abgegeben. Man spricht von äußerer Befruchtung.
  - id: reproduction-04
    text: Was sind die Gonaden eines Fisches?
    answer: Hoden und Eierstöcke
    distractors:
      - Anhänge des Mitteldarms
      - Schleimdrüsen der Haut
    explanation: Gonaden sind die Keimdrüsen. Sie liegen in der Leibeshöhle unter der Schwimmblase und wachsen vor der Laichzeit stark an.
  - id: reproduction-05
    text: Was gibt man in der Fischzucht in Tagesgraden an?
    answer: Die Entwicklungsdauer der Eier
    distractors:
      - Die Erwärmung des Teichs
      - Den Längenzuwachs der Brut
    explanation: Tagesgrade sind die Zahl der Tage mal die mittlere Wassertemperatur. Karpfeneier brauchen etwa 60 bis 90, Bachforelleneier über 400.
  - id: reproduction-06
    text: Forelleneier brauchen 400 Tagesgrade. Wann schlüpft die Brut bei 8 °C?
    answer: Nach 50 Tagen
    distractors:
      - Nach 32 Tagen
      - Nach 80 Tagen
    explanation: 'Man teilt die Tagesgrade durch die Wassertemperatur: 400 geteilt durch 8 ergibt 50 Tage.'
  - id: reproduction-07
    text: Wie wirkt sich kälteres Wasser auf befruchtete Fischeier aus?
    answer: Die Brut schlüpft später
    distractors:
      - Die Brut schlüpft früher
      - Die Brutdauer bleibt gleich
    explanation: Die Entwicklung hängt von der Wärme ab. Eier von Winterlaichern brauchen deshalb Monate, die von Sommerlaichern nur Tage.
  - id: reproduction-08
    text: Wovon lebt eine Fischlarve unmittelbar nach dem Schlüpfen?
    answer: Vom Dottersack
    distractors:
      - Von Wasserflöhen
      - Von Kieselalgen
    explanation: Der Dottersack ist der Nahrungsvorrat der Larve. Erst wenn er weitgehend aufgezehrt ist, frisst sie selbst.
  - id: reproduction-09
    text: Was kennzeichnet das Augenpunktstadium?
    answer: Die Augen des Embryos scheinen durch die Eihülle
    distractors:
      - Die Larve trägt einen Fleck am Schwanzstiel
      - Das Ei ist abgestorben und verpilzt
    explanation: Im Augenpunktstadium sind Salmonideneier recht unempfindlich gegen Stöße und lassen sich transportieren.
  - id: reproduction-10
    text: Was ist Laichausschlag?
    answer: Körnige Hautknötchen zur Paarungszeit
    distractors:
      - Ein Pilzbefall der abgelegten Eier
      - Eine Entzündung nach dem Ablaichen
    explanation: Die hellen, verhornten Knötchen sind keine Krankheit. Sie verschwinden nach der Laichzeit wieder.
  - id: reproduction-11
    text: Bei welchen Fischen ist Laichausschlag besonders auffällig?
    answer: Bei Milchnern der Karpfenfische
    distractors:
      - Bei Rognern der Barschartigen
      - Bei Jungfischen der Salmoniden
    explanation: Männliche Brachsen, Rotaugen und Nasen fühlen sich zur Laichzeit an Kopf und Rücken rau an.
  - id: reproduction-12
    text: Was ist ein Laichhaken?
    answer: Der aufgebogene Unterkiefer männlicher Salmoniden
    distractors:
      - Ein verdickter Flossenstrahl männlicher Karpfenfische
      - Ein Haftorgan am Kopf frisch geschlüpfter Larven
    explanation: Ältere Milchner von Lachs und Forelle bilden ihn zur Laichzeit aus. Er ist ein äußeres Geschlechtsmerkmal.
  - id: reproduction-13
    text: Was versteht man unter dem Hochzeitskleid eines Fisches?
    answer: Eine kräftige Färbung zur Laichzeit
    distractors:
      - Eine Gallerthülle um die Eier
      - Den Silberglanz der Jungfische
    explanation: Besonders bunt werden die Männchen von Stichling, Bitterling, Elritze und Saibling.
  - id: reproduction-14
    text: Welche Gruppe besteht nur aus Herbst- und Winterlaichern?
    answer: Bachforelle, Lachs, Quappe
    distractors:
      - Bachforelle, Äsche, Schleie
      - Karpfen, Quappe, Zander
    explanation: Bachforelle und Lachs laichen im Spätherbst und Winter, die Quappe mitten im Winter. Äsche und Zander laichen im Frühjahr.
  - id: reproduction-15
    text: Welche Gruppe besteht nur aus Frühjahrslaichern?
    answer: Hecht, Äsche, Huchen
    distractors:
      - Hecht, Lachs, Schleie
      - Quappe, Äsche, Wels
    explanation: Hecht, Äsche und Huchen laichen etwa von März bis Mai, der Hecht oft schon ab Februar.
  - id: reproduction-16
    text: Welche Gruppe laicht erst im warmen Wasser des Frühsommers?
    answer: Karpfen, Schleie, Wels
    distractors:
      - Hecht, Hasel, Flussbarsch
      - Äsche, Nase, Huchen
    explanation: Karpfen, Schleie und Wels brauchen etwa 18 °C oder mehr. Die übrigen Arten laichen schon im kühlen Frühjahr.
  - id: reproduction-17
    text: Welche Arten sind Kieslaicher?
    answer: Forelle, Äsche und Barbe
    distractors:
      - Hecht, Karpfen und Schleie
      - Rotfeder, Wels und Karausche
    explanation: Kieslaicher brauchen sauberen, durchströmten Kies, in dessen Lücken sich die Eier entwickeln.
  - id: reproduction-18
    text: Welche Arten sind Krautlaicher?
    answer: Hecht, Karpfen und Schleie
    distractors:
      - Lachs, Huchen und Äsche
      - Nase, Barbe und Bachforelle
    explanation: Krautlaicher heften ihre Eier an Wasserpflanzen oder überflutete Gräser.
  - id: reproduction-19
    text: Wie bleiben die Eier von Krautlaichern an Pflanzen hängen?
    answer: Durch eine klebrige Eihülle
    distractors:
      - Durch ein Gespinst des Milchners
      - Durch feine Widerhaken
    explanation: Die klebrigen Eier der Haftlaicher sinken nicht in den sauerstoffarmen Schlamm.
  - id: reproduction-20
    text: Warum schadet Feinschlamm den Eiern von Kieslaichern?
    answer: Er unterbindet die Sauerstoffzufuhr
    distractors:
      - Er macht sie für Räuber sichtbar
      - Er lässt die Brut zu früh reifen
    explanation: Schlamm verstopft das Lückensystem im Kies. Ohne frisches Wasser ersticken Eier und Larven.
  - id: reproduction-21
    text: Wie legt ein Forellenweibchen seine Laichgrube an?
    answer: Mit Schlägen des Schwanzes
    distractors:
      - Mit Stößen des Unterkiefers
      - Mit Scharren der Brustflossen
    explanation: Der Rogner legt sich auf die Seite und schlägt den Kies frei. Nach der Befruchtung bedeckt er die Eier wieder.
  - id: reproduction-22
    text: Welche Art legt je Kilogramm Körpergewicht die meisten Eier?
    answer: Karpfen
    distractors:
      - Bachforelle
      - Hecht
    explanation: Ein Karpfen bildet etwa 100.000 bis 200.000 Eier je Kilogramm, ein Hecht einige Zehntausend.
  - id: reproduction-23
    text: Wie viele Eier bildet eine Forelle ungefähr je Kilogramm Körpergewicht?
    answer: '2.000'
    distractors:
      - '20.000'
      - '200.000'
    explanation: Forellen legen wenige, aber dotterreiche Eier, die im Kies gut geschützt sind.
  - id: reproduction-24
    text: Welcher dieser Fische hat die größten Eier?
    answer: Lachs
    distractors:
      - Wels
      - Karpfen
    explanation: Lachseier messen 5 bis 7 mm, Welseier etwa 3 mm. Die Eigröße richtet sich nicht nach der Körpergröße der Art.
  - id: reproduction-25
    text: Was gilt meist für Fischarten, die Brutpflege betreiben?
    answer: Sie legen vergleichsweise wenige Eier
    distractors:
      - Sie legen besonders viele kleine Eier
      - Sie laichen nur einmal im Leben
    explanation: Bewachte oder versteckte Eier überleben häufiger. Arten ohne Brutpflege gleichen Verluste durch hohe Eizahlen aus.
  - id: reproduction-26
    text: Was bedeutet anadrom?
    answer: Zum Laichen vom Meer ins Süßwasser ziehend
    distractors:
      - Zum Laichen vom Süßwasser ins Meer ziehend
      - Zum Überwintern in tiefes Wasser ziehend
    explanation: Anadrom sind Lachs, Meerforelle, Maifisch und Stör. Die umgekehrte Wanderung heißt katadrom.
  - id: reproduction-27
    text: Wo pflanzen sich katadrome Fische fort?
    answer: Im Meer
    distractors:
      - In Quellbächen
      - In Altarmen
    explanation: Katadrome Fische wie der Aal wachsen im Süßwasser heran und wandern zum Laichen ins Meer.
  - id: reproduction-28
    text: Welche Umweltreize steuern vor allem den Beginn der Laichzeit?
    answer: Wassertemperatur und Tageslänge
    distractors:
      - Luftdruck und Windrichtung
      - Wasserhärte und Nährstoffe
    explanation: Licht und Temperatur regeln über Hormone die Reifung. Nach einem kalten Frühjahr laichen viele Arten später.
  - id: reproduction-29
    text: Was ist ein Portionslaicher?
    answer: Ein Fisch, der in mehreren Schüben ablaicht
    distractors:
      - Ein Fisch, der jedes zweite Jahr ablaicht
      - Ein Fisch, der Eier im Maul ausbrütet
    explanation: Schleie und Karausche laichen über Wochen verteilt. So geht bei einem Wettersturz nicht der ganze Nachwuchs verloren.
  - id: reproduction-30
    text: Was geschieht beim Abstreifen von Laichfischen?
    answer: Rogen und Milch werden von Hand gewonnen
    distractors:
      - Hautparasiten werden mit einem Tuch entfernt
      - Abgelegte Eier werden von Pflanzen gelöst
    explanation: Der Züchter streicht sanft über den Bauch reifer Fische und mischt danach Eier und Samen.
  - id: reproduction-31
    text: Wie lange bleiben die Samenzellen von Süßwasserfischen im Wasser beweglich?
    answer: Höchstens wenige Minuten
    distractors:
      - Ungefähr sechs Stunden
      - Mindestens zwei volle Tage
    explanation: Bei Forellen ist es kaum eine Minute. Rogner und Milchner müssen daher dicht beieinander ablaichen.
  - id: reproduction-32
    text: Woran erkennt man abgestorbene Forelleneier?
    answer: Sie sind weiß und trüb
    distractors:
      - Sie sind klar und orange
      - Sie zeigen zwei dunkle Punkte
    explanation: In toten Eiern gerinnt das Eiweiß. Man liest sie aus, weil sie verpilzen und gesunde Eier gefährden.
  - id: reproduction-33
    text: Was ist bei Fischen ein Bastard?
    answer: Ein Nachkomme zweier Arten
    distractors:
      - Ein im Wuchs gehemmter Fisch
      - Ein abgelaichtes Männchen
    explanation: Kreuzungen sind bei Karpfenfischen häufig, die zur selben Zeit am selben Ort laichen, etwa Rotauge und Brachse.
  - id: reproduction-34
    text: Welches Geschlecht wird bei den meisten heimischen Fischen früher laichreif?
    answer: Die Milchner
    distractors:
      - Die Rogner
      - Beide im selben Alter
    explanation: Männchen reifen oft ein Jahr früher. Weibchen werden dafür bei vielen Arten größer.
