area: 4
topic: Verhalten am Gewässer
questions:
  - id: habitat-care-01
    text: Warum soll man den Schilfgürtel nicht betreten?
    answer: Er ist Brut- und Laichplatz
    distractors:
      - Er gibt beim Knicken Giftstoffe ab
      - Er breitet sich sonst zu stark aus
    explanation: In geknickte Halme dringt Wasser ein, sodass die Wurzelstöcke faulen. Brütende Vögel verlassen bei Störung ihr Nest.
  - id: habitat-care-02
    text: Was geschieht mit Schnurresten?
    answer: Man entsorgt sie zu Hause
    distractors:
      - Man vergräbt sie am Ufer
      - Man versenkt sie mit einem Stein
    explanation: Angelschnur verrottet praktisch nicht. Vögel und andere Tiere verfangen sich darin.
  - id: habitat-care-03
    text: Wie verhält man sich, wenn man am Angelplatz ein besetztes Vogelnest entdeckt?
    answer: Ruhig entfernen und einen anderen Platz wählen
    distractors:
      - Das Nest vorsichtig einige Meter versetzen
      - Die Eier mit Gras abdecken und leise bleiben
    explanation: Solange ein Mensch in der Nähe sitzt, kehren die Altvögel nicht zurück, und die Eier kühlen aus.
  - id: habitat-care-04
    text: In welchen Monaten brüten die meisten Vögel am Gewässer?
    answer: April bis Juli
    distractors:
      - August bis Oktober
      - November bis Februar
    explanation: In dieser Zeit hält man besonders viel Abstand zu Röhricht, Inseln, Kiesbänken und Steilufern.
  - id: habitat-care-05
    text: Wie schadet übermäßiges Anfüttern einem See?
    answer: Futterreste düngen ihn und zehren Sauerstoff
    distractors:
      - Das Futter entzieht dem Wasser Kalk und Nährstoffe
      - Die Fische stellen das Laichen ein
    explanation: Nicht gefressenes Futter fault am Grund. Man füttert nur, wo es erlaubt ist, und nur in kleinen Mengen.
  - id: habitat-care-06
    text: Wie erreicht man den Angelplatz naturschonend?
    answer: Zu Fuß auf vorhandenen Wegen
    distractors:
      - Mit dem Auto über die Uferwiese
      - Auf einer neuen Schneise im Schilf
    explanation: Fahrzeuge bleiben auf zugelassenen Parkplätzen. So werden Boden, Pflanzen und Bodenbrüter geschont.
  - id: habitat-care-07
    text: Warum watet man im Winter und Frühjahr nicht über Kiesbänke eines Forellenbachs?
    answer: Im Kies liegen Eier und Brut
    distractors:
      - Im Kies überwintern Ringelnattern
      - Im Kies keimen die Seerosen
    explanation: Laichgruben erkennt man an hellen, frisch umgelagerten Stellen. Die Brut bleibt nach dem Schlupf noch Wochen im Kies.
  - id: habitat-care-08
    text: Was ist vor dem Angeln in einem Naturschutzgebiet nötig?
    answer: Die Regeln der Schutzgebietsverordnung kennen
    distractors:
      - Den Angelplatz von Bewuchs befreien
      - Die Ankunft bei der nächsten Polizeidienststelle anmelden
    explanation: Die Verordnung kann Angeln, Betreten und Bootfahren zeitlich oder örtlich einschränken oder ganz verbieten.
  - id: habitat-care-09
    text: Warum sind verlorene Bleischrote eine Gefahr für Wasservögel?
    answer: Verschluckt vergiften sie die Tiere
    distractors:
      - Sie verkleben das Gefieder der Tiere
      - Sie stören den Magnetsinn der Tiere
    explanation: Enten und Schwäne nehmen sie wie Magensteinchen auf. Gewichte aus Stein, Stahl oder Zinn vermeiden das.
  - id: habitat-care-10
    text: Was tut man, wenn Enten auf den ausgelegten Schwimmköder zuschwimmen?
    answer: Den Köder sofort einholen
    distractors:
      - Die Schnur locker durchhängen lassen
      - Zur Ablenkung Brot daneben werfen
    explanation: Wasservögel nehmen Brot und andere Oberflächenköder. Füttern würde weitere Vögel anlocken.
  - id: habitat-care-11
    text: Ein Schwan hat einen Angelhaken verschluckt. Was ist richtig?
    answer: Ihn sichern und fachkundige Hilfe rufen
    distractors:
      - Die Schnur kappen und ihn schwimmen lassen
      - Den Haken an der Schnur herausziehen
    explanation: Zug an der Schnur verletzt die Speiseröhre, nachgeschleppte Schnur wird zur Fessel. Tierarzt oder Wildtierhilfe können helfen.
  - id: habitat-care-12
    text: Warum hält man im Winter Abstand zu rastenden Wasservögeln?
    answer: Jedes Auffliegen kostet sie knappe Energie
    distractors:
      - Sie verteidigen in dieser Zeit ihre Gelege heftig
      - Sie sind dann alle flugunfähig
    explanation: Wintergäste finden wenig Nahrung und brauchen ungestörte Ruheplätze.
  - id: habitat-care-13
    text: Äste behindern am Angelplatz das Werfen. Wie handelt man richtig?
    answer: Wurftechnik oder Platz ändern
    distractors:
      - Die störenden Äste absägen
      - Die Büsche niedertreten
    explanation: Ufergehölze beschatten das Wasser, sichern die Böschung und bieten Nistplätze. Angler schneiden sie nicht eigenmächtig zurück.
  - id: habitat-care-14
    text: Wie verhält man sich mit dem Boot an einem Seerosenfeld?
    answer: Man umfährt es mit Abstand
    distractors:
      - Man ankert mitten darin
      - Man durchquert es mit Motor
    explanation: Ruder, Schraube und Anker zerstören die geschützten Pflanzen und stören Jungfische und Schwimmnester.
  - id: habitat-care-15
    text: Welche Vögel legen ihre gut getarnten Eier offen auf Kiesbänke?
    answer: Flussregenpfeifer
    distractors:
      - Teichrohrsänger
      - Haubentaucher
    explanation: Die Eier gleichen Kieseln und werden leicht zertreten. Zur Brutzeit betritt man Kiesinseln deshalb nicht.
  - id: habitat-care-16
    text: Wo brütet der Eisvogel?
    answer: In Röhren in Steilufern
    distractors:
      - In Schwimmnestern am Schilfrand
      - In Horsten auf hohen Bäumen
    explanation: Auch Uferschwalben nisten in Abbruchkanten. Wer davor angelt, hält die Altvögel vom Füttern ab.
  - id: habitat-care-17
    text: Welcher Vogel brütet im Röhricht?
    answer: Rohrdommel
    distractors:
      - Wasseramsel
      - Uferschwalbe
    explanation: Rohrdommel, Rohrsänger und Rohrweihe brauchen große, ungestörte Schilfbestände.
  - id: habitat-care-18
    text: Wie nimmt man beim Nachtangeln Rücksicht auf Wildtiere?
    answer: Leise sein und wenig Licht verwenden
    distractors:
      - Das Ufer dauerhaft hell ausleuchten
      - Ein großes Lagerfeuer unterhalten
    explanation: Licht und Lärm vertreiben Fledermäuse, Otter und ruhende Vögel. Offenes Feuer zerstört zudem den Bewuchs.
  - id: habitat-care-19
    text: Was ist Natura 2000?
    answer: Ein europäisches Netz von Schutzgebieten
    distractors:
      - Ein Gütesiegel für Fisch aus Teichen
      - Ein Förderprogramm für Wasserkraft
    explanation: Es besteht aus Fauna-Flora-Habitat-Gebieten und Vogelschutzgebieten und umfasst viele Flüsse und Seen.
  - id: habitat-care-20
    text: Welche Lebensräume am Wasser sind besonders schutzwürdig?
    answer: Auwälder, Moore und Röhrichte
    distractors:
      - Hafenbecken und Spundwände
      - Maisäcker und Zierrasen
    explanation: Diese Feuchtgebiete sind selten geworden und beherbergen viele gefährdete Arten. Sie stehen als Biotope unter Schutz.
  - id: habitat-care-21
    text: Warum werden Amphibientümpel nicht mit Fischen besetzt?
    answer: Fische fressen Laich und Larven
    distractors:
      - Kaulquappen vergiften das Wasser
      - Frösche übertragen die Krebspest
    explanation: Laubfrosch und Kammmolch vermehren sich fast nur in fischfreien Gewässern erfolgreich.
  - id: habitat-care-22
    text: Wann ist eine Entschlammung oder Krautung für die Tierwelt am verträglichsten?
    answer: Abschnittsweise im Frühherbst
    distractors:
      - Vollständig im Mai
      - Vollständig bei strengem Frost
    explanation: Dann sind Brut- und Laichzeit der meisten Arten vorbei, und die Winterruhe hat noch nicht begonnen. Restflächen dienen als Zuflucht.
  - id: habitat-care-23
    text: Wie geht man mit einem scheinbar verlassenen, unverletzten Jungvogel am Ufer um?
    answer: Man lässt ihn dort und entfernt sich
    distractors:
      - Man nimmt ihn zur Aufzucht mit
      - Man setzt ihn auf das offene Wasser
    explanation: Die Eltern sind meist in der Nähe und kommen zurück, sobald der Mensch fort ist.
  - id: habitat-care-24
    text: Warum sammelt man keine Köder durch Umgraben der Uferböschung?
    answer: Offener Boden wird vom Wasser abgetragen
    distractors:
      - Würmer aus dem Uferboden sind für Fische unverträglich
      - Gelockerter Boden lässt das Schilf wuchern
    explanation: Die Grasnarbe hält Ufer und Deiche zusammen. Löcher sind Angriffsstellen für das nächste Hochwasser.
  - id: habitat-care-25
    text: Was geschieht mit fremdem Abfall, den man am Angelplatz vorfindet?
    answer: Man nimmt ihn möglichst mit
    distractors:
      - Man verbrennt ihn am Ufer
      - Man schiebt ihn ins Gebüsch
    explanation: Dosen, Folien und Scherben gefährden Tiere. Größere Ablagerungen oder Chemikalien meldet man der Gemeinde oder Polizei.
