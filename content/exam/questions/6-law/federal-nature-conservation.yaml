area: 6
topic: Naturschutzrecht des Bundes
questions:
  - id: federal-nature-conservation-01
    text: In welchem Zeitraum verbietet das Bundesnaturschutzgesetz den Rückschnitt von Röhricht?
    answer: Vom 1. März bis 30. September
    distractors:
      - Vom 1. Oktober bis 28. Februar
      - Vom 1. Juni bis 31. Juli
    explanation: In dieser Zeit brüten Vögel im Schilf, und viele andere Tiere wachsen dort heran.
    source: § 39 Abs. 5 Satz 1 Nr. 3 BNatSchG
  - id: federal-nature-conservation-02
    text: Wie darf Röhricht außerhalb der gesetzlichen Sperrzeit zurückgeschnitten werden?
    answer: Nur in Abschnitten
    distractors:
      - Nur auf ganzer Fläche
      - Nur durch Abbrennen
    explanation: Stehen bleibende Abschnitte bieten überwinternden Tieren weiterhin Schutz.
    source: § 39 Abs. 5 Satz 1 Nr. 3 BNatSchG
  - id: federal-nature-conservation-03
    text: Darf ein Angler im Mai ein Ufergebüsch roden, um Platz zum Werfen zu schaffen?
    answer: Nein, das verbietet das Naturschutzrecht
    distractors:
      - Ja, wenn er einen Erlaubnisschein besitzt
      - Ja, wenn er dazu nur Handwerkzeug benutzt
    explanation: Gebüsche und andere Gehölze dürfen von März bis September nicht abgeschnitten oder beseitigt werden.
    source: § 39 Abs. 5 Satz 1 Nr. 2 BNatSchG
  - id: federal-nature-conservation-04
    text: Welches Verbot des Bundesnaturschutzgesetzes gilt für alle wild lebenden Tiere?
    answer: Sie mutwillig zu beunruhigen
    distractors:
      - Sie ohne Genehmigung zu fotografieren
      - Sie vom Weg aus zu beobachten
    explanation: Der allgemeine Artenschutz erfasst auch häufige Arten ohne besonderen Schutzstatus.
    source: § 39 Abs. 1 Nr. 1 BNatSchG
  - id: federal-nature-conservation-05
    text: Welcher Lebensraum ist auch ohne Schutzgebietsausweisung ein gesetzlich geschütztes Biotop?
    answer: Ein naturnaher Altarm
    distractors:
      - Ein betoniertes Hafenbecken
      - Ein gemähter Parkrasen
    explanation: Naturnahe Binnengewässer sind samt Ufern und Altarmen unmittelbar durch das Gesetz vor Zerstörung geschützt.
    source: § 30 Abs. 2 BNatSchG
  - id: federal-nature-conservation-06
    text: Wonach richtet sich, welche Handlungen in einem bestimmten Naturschutzgebiet verboten sind?
    answer: Nach den Schutzbestimmungen für dieses Gebiet
    distractors:
      - Nach der Satzung des örtlichen Angelvereins
      - Nach dem Aufdruck auf dem Fischereischein
    explanation: Jedes Naturschutzgebiet hat eigene verbindliche Bestimmungen. Sie können auch das Angeln und Betreten einschränken.
    source: § 23 Abs. 2 BNatSchG
  - id: federal-nature-conservation-07
    text: Welchen Grundsatz stellt das Bundesnaturschutzgesetz für den Besatz mit nichtheimischen Tierarten auf?
    answer: Er ist grundsätzlich zu unterlassen
    distractors:
      - Er ist zur Ertragssteigerung erwünscht
      - Er ist in Flüssen frei zulässig
    explanation: Fremde Arten können heimische verdrängen. Die Fischerei soll Gewässer als Lebensraum heimischer Arten erhalten.
    source: § 5 Abs. 4 BNatSchG
  - id: federal-nature-conservation-08
    text: Was ist nach dem Bundesnaturschutzgesetz nötig, um eine im Gebiet nie vorgekommene Tierart auszusetzen?
    answer: Eine behördliche Genehmigung
    distractors:
      - Ein Beschluss des Vereinsvorstands
      - Eine Quittung des Züchters
    explanation: Die Behörde muss ablehnen, wenn eine Gefahr für Ökosysteme, Biotope oder Arten nicht auszuschließen ist.
    source: § 40 Abs. 1 BNatSchG
  - id: federal-nature-conservation-09
    text: Welche Vorschrift listet bundesweit besonders und streng geschützte Tiere und Pflanzen auf?
    answer: Die Bundesartenschutzverordnung
    distractors:
      - Die Tierschutz-Schlachtverordnung
      - Das Wasserhaushaltsgesetz
    explanation: Ihre Anlage 1 kennzeichnet für jede aufgeführte Art, ob sie besonders oder zusätzlich streng geschützt ist.
    source: § 1 BArtSchV
  - id: federal-nature-conservation-10
    text: Welchen Schutzstatus haben heimische Frösche, Kröten und Molche nach Bundesrecht?
    answer: Alle sind mindestens besonders geschützt
    distractors:
      - Sie sind allein zur Laichzeit geschützt
      - Sie sind allein in Schutzgebieten geschützt
    explanation: Die heimischen Lurche stehen ganzjährig unter Schutz. Man darf sie nicht fangen und daher auch nicht als Köder sammeln.
    source: § 1 und Anlage 1 BArtSchV, § 44 Abs. 1 BNatSchG
  - id: federal-nature-conservation-11
    text: Welche Insektenlarven dürfen wegen ihres besonderen Schutzes nicht als Köder gesammelt werden?
    answer: Libellenlarven
    distractors:
      - Zuckmückenlarven
      - Fliegenmaden
    explanation: Alle heimischen Libellen sind besonders geschützt. Der Schutz umfasst auch ihre Eier und Larven.
    source: Anlage 1 BArtSchV, § 44 Abs. 1 Nr. 1 BNatSchG
  - id: federal-nature-conservation-12
    text: Welche Wasserpflanze führt die Bundesartenschutzverordnung als besonders geschützt?
    answer: Weiße Seerose
    distractors:
      - Kanadische Wasserpest
      - Kleine Wasserlinse
    explanation: Wild wachsende Seerosen dürfen weder entnommen noch beschädigt werden, auch nicht zum Freiräumen einer Angelstelle.
    source: Anlage 1 BArtSchV, § 44 Abs. 1 Nr. 4 BNatSchG
  - id: federal-nature-conservation-13
    text: Welche Muschel ist nach der Bundesartenschutzverordnung streng geschützt?
    answer: Flussperlmuschel
    distractors:
      - Dreikantmuschel
      - Körbchenmuschel
    explanation: Die stark bedrohte Flussperlmuschel hat die höchste Schutzstufe. Die beiden anderen Arten sind eingeschleppt.
    source: Anlage 1 BArtSchV
  - id: federal-nature-conservation-14
    text: Welche Krebsart führt die Bundesartenschutzverordnung als streng geschützt?
    answer: Edelkrebs
    distractors:
      - Signalkrebs
      - Kamberkrebs
    explanation: Der Edelkrebs ist heimisch und selten geworden. Signal- und Kamberkrebs stammen aus Nordamerika.
    source: Anlage 1 BArtSchV
  - id: federal-nature-conservation-15
    text: Was gilt für Fortpflanzungs- und Ruhestätten besonders geschützter Tiere am Ufer?
    answer: Sie dürfen nicht beschädigt werden
    distractors:
      - Sie dürfen vom Angler versetzt werden
      - Sie sind erst mit Hinweisschild geschützt
    explanation: Nester, Bruthöhlen und Baue sind ebenso geschützt wie die Tiere selbst.
    source: § 44 Abs. 1 Nr. 3 BNatSchG
