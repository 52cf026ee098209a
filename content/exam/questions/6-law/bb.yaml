area: 6
topic: Fischereirecht in Brandenburg
state: BB
questions:
  - id: bb-01
    text: Für welche Angelart braucht man in Brandenburg keinen Fischereischein?
    answer: Für das Angeln mit der Friedfischangel
    distractors:
      - Für das Angeln mit der leichten Spinnrute
      - Für das Angeln mit totem Köderfisch
    explanation: Friedfischangeln ist vom Fischereischein befreit. Die Angelkarte und in der Regel die Fischereiabgabe sind trotzdem nötig.
    source: § 17 Abs. 4 Nr. 4, § 18 Abs. 2 BbgFischG
  - id: bb-02
    text: Wie lange gilt der reguläre Fischereischein für Angler in Brandenburg?
    answer: Unbefristet
    distractors:
      - Fünf Jahre
      - Ein Kalenderjahr
    explanation: Der Schein selbst läuft nicht ab. Davon getrennt ist die Fischereiabgabe zu entrichten.
    source: § 17 Abs. 3 BbgFischG
  - id: bb-03
    text: Ab welchem Alter darf man in Brandenburg ohne Aufsicht mit der Friedfischangel fischen?
    answer: Ab 8 Jahren
    distractors:
      - Ab 12 Jahren
      - Ab 14 Jahren
    explanation: Jüngere Kinder dürfen nur unter ständiger Aufsicht eines berechtigten Erwachsenen mitangeln.
    source: § 18 Abs. 1 BbgFischG
  - id: bb-04
    text: Was dürfen Kinder unter acht Jahren in Brandenburg beim beaufsichtigten Angeln nicht tun?
    answer: Fische abhaken
    distractors:
      - Die Rute halten
      - Den Köder auswerfen
    explanation: Keschern, Abhaken, Betäuben und Töten sind ihnen untersagt, weil dabei der Tierschutz auf dem Spiel steht.
    source: § 18 Abs. 1 BbgFischG
  - id: bb-05
    text: Für welchen Zeitraum darf eine Angelkarte in Brandenburg höchstens ausgegeben werden?
    answer: Für ein Kalenderjahr
    distractors:
      - Für drei Kalenderjahre
      - Für sechs Monate
    explanation: Die Angelkarte ist die Erlaubnis für das Gewässer und reicht längstens für ein Kalenderjahr.
    source: § 13 Abs. 1 BbgFischG
  - id: bb-06
    text: Was muss ein abgabepflichtiger Angler in Brandenburg nachweisen, bevor er eine Angelkarte erhält?
    answer: Die Zahlung der Fischereiabgabe
    distractors:
      - Die Mitgliedschaft in einem Verein
      - Einen Wohnsitz im Landkreis
    explanation: Ohne entrichtete Abgabe darf die Karte nur an Personen ausgegeben werden, die davon befreit sind.
    source: § 13 Abs. 1 BbgFischG
  - id: bb-07
    text: Wer ist in Brandenburg untere Fischereibehörde?
    answer: Der Landkreis oder die kreisfreie Stadt
    distractors:
      - Der Landesanglerverband
      - Der örtliche Wasser- und Bodenverband
    explanation: Soweit nichts anderes bestimmt ist, sind diese Behörden für Fischereiangelegenheiten zuständig.
    source: § 36 Abs. 2 und 4 BbgFischG
  - id: bb-08
    text: Welche Mindestpachtzeit nennt das brandenburgische Fischereigesetz?
    answer: Zwölf Jahre
    distractors:
      - Neun Jahre
      - Fünfzehn Jahre
    explanation: Hege braucht Zeit. Kürzere Verträge erlaubt die Behörde nur, um unbillige Härten zu vermeiden.
    source: § 11 Abs. 1 BbgFischG
  - id: bb-09
    text: Welchen Haken darf eine Friedfischhandangel mit Wurm oder Teig in Brandenburg tragen?
    answer: Einen einschenkligen Haken
    distractors:
      - Zwei einschenklige Haken
      - Einen kleinen Drillingshaken
    explanation: Mit Naturköder ist an der Friedfischangel nur ein Einfachhaken erlaubt.
    source: § 7 Abs. 1 BbgFischO
  - id: bb-10
    text: Wie viele Ruten darf ein Angler in Brandenburg insgesamt einsetzen, während er spinnfischt?
    answer: Eine
    distractors:
      - Zwei
      - Drei
    explanation: Sonst sind zwei Handangeln erlaubt. Beim Spinn- und Fliegenfischen darf keine zweite ausliegen.
    source: § 7 Abs. 3 BbgFischO
  - id: bb-11
    text: Wie viele Haken darf eine Raubfischangel in Brandenburg höchstens tragen?
    answer: Drei
    distractors:
      - Zwei
      - Fünf
    explanation: Erlaubt sind bis zu drei Haken mit jeweils höchstens drei Schenkeln.
    source: § 7 Abs. 2 BbgFischO
  - id: bb-12
    text: In welchen Gewässern Brandenburgs darf die Hegene verwendet werden?
    answer: In Gewässern mit nachgewiesenem Maränenbestand
    distractors:
      - In allen Seen mit mehr als zehn Metern Wassertiefe
      - In allen schiffbaren Flüssen und Kanälen
    explanation: Die Hegene mit bis zu sechs kleinen Einfachhaken ist auf die amtlich bekannt gegebenen Maränengewässer beschränkt.
    source: § 7 Abs. 1 BbgFischO
  - id: bb-13
    text: Von welchem Boot aus ist das Schleppangeln in Brandenburg nicht landesweit verboten?
    answer: Vom Ruderboot
    distractors:
      - Vom Boot unter Segel
      - Vom Boot mit laufendem Motor
    explanation: Die Fischereiordnung untersagt das Schleppen unter Segel oder mit Motorkraft.
    source: § 4 Abs. 2 BbgFischO
  - id: bb-14
    text: Welche Kunstköder verbietet die Fischereiordnung Brandenburgs?
    answer: Köder mit feststehenden Mehrfachhaken
    distractors:
      - Köder mit beweglich montierten Drillingen
      - Köder aus weichem Kunststoff
    explanation: Starr angebrachte Mehrfachhaken begünstigen das Reißen von Fischen und sind deshalb untersagt.
    source: § 4 BbgFischO
  - id: bb-15
    text: Welche Seitenlänge darf eine Köderfischsenke in Brandenburg höchstens haben?
    answer: 120 cm
    distractors:
      - 100 cm
      - 150 cm
    explanation: Das Senknetz ist nur zum Köderfischfang und nur bis zu dieser Größe zugelassen.
    source: § 6 Abs. 3 BbgFischO
  - id: bb-16
    text: Welcher Köderfisch darf in Brandenburg auch aus einem fremden Gewässersystem stammen?
    answer: Ein tiefgefrorenes Rotauge
    distractors:
      - Ein frisch getötetes Rotauge
      - Ein lebend gehältertes Rotauge
    explanation: Die Bindung an das Herkunftsgewässer entfällt für tiefgefrorene oder konservierte Köderfische und tote Seefische.
    source: § 6 Abs. 2 BbgFischO
  - id: bb-17
    text: Welchen Abstand müssen Angler in Brandenburg zu stehenden Fanggeräten wie Reusen halten?
    answer: Mindestens 50 m
    distractors:
      - Mindestens 10 m
      - Mindestens 200 m
    explanation: Der Abstand verhindert, dass Angler die Erwerbsfischerei stören.
    source: § 17 Abs. 2 BbgFischO
  - id: bb-18
    text: Ein untermaßiger Fisch hat in Brandenburg den Haken tief geschluckt. Was ist vorgeschrieben?
    answer: Schnur an der Kopfspitze kappen und zurücksetzen
    distractors:
      - Haken mit der Zange herausreißen und zurücksetzen
      - Fisch töten und in der eigenen Küche verwerten
    explanation: Das Herausholen eines tief sitzenden Hakens würde den Fisch stärker verletzen als sein Verbleib.
    source: § 3 Abs. 1 BbgFischO
  - id: bb-19
    text: Welchen geangelten Fisch darf man in Brandenburg nicht hältern?
    answer: Die Forelle
    distractors:
      - Den Karpfen
      - Den Blei
    explanation: Forellen, Saiblinge, Äschen, Maränen und Lachse sind besonders empfindlich und vom Hältern ausgenommen.
    source: § 11 Abs. 2 BbgFischO
  - id: bb-20
    text: Wie lange dürfen Angler in Brandenburg ihren Fang längstens hältern?
    answer: Bis zum Ende des Fangtages
    distractors:
      - Bis zum Mittag des Folgetages
      - Bis zu drei Tage lang
    explanation: Die Hälterung ist so kurz wie möglich zu halten. Gehälterte Fische dürfen nicht zurückgesetzt werden.
    source: § 11 BbgFischO
  - id: bb-21
    text: Wann darf in Brandenburg bei Koppelfischerei ohne Ausnahmezulassung geangelt werden?
    answer: Eine Stunde vor Sonnenaufgang bis eine Stunde nach Sonnenuntergang
    distractors:
      - Eine Stunde nach Sonnenuntergang bis eine Stunde vor Sonnenaufgang
      - Zu jeder Tages- und Nachtzeit, außer an Sonn- und Feiertagen
    explanation: Bestehen an einem Gewässer mehrere Fischereirechte, ist das Nachtangeln grundsätzlich ausgeschlossen.
    source: § 7 Abs. 4 BbgFischO
  - id: bb-22
    text: Was ist in Brandenburg vor einem Gemeinschaftsfischen mit Wertung erforderlich?
    answer: Eine Anzeige bei der Fischereibehörde
    distractors:
      - Ein Besatz mit fangreifen Speisefischen
      - Eine Anmeldung bei der Polizei
    explanation: Ausgeschriebene Veranstaltungen, bei denen Fänge verglichen werden, müssen vorab angezeigt sein.
    source: § 8 BbgFischO
  - id: bb-23
    text: Was muss ein Friedfischangler ohne Fischereischein in Brandenburg der Aufsicht zusätzlich vorlegen?
    answer: Personalausweis oder Pass
    distractors:
      - Eine Lehrgangsbescheinigung
      - Ein Führungszeugnis
    explanation: Wer vom Fischereischein befreit ist, weist seine Identität mit einem amtlichen Ausweis nach.
    source: § 39 Abs. 2 BbgFischG
  - id: bb-24
    text: Wem ist in Brandenburg ein Fischsterben unverzüglich anzuzeigen?
    answer: Der Fischereibehörde oder dem Amtstierarzt
    distractors:
      - Dem Forstamt oder dem zuständigen Jagdpächter
      - Dem Angelladen oder der Presse
    explanation: Nur eine schnelle Meldung erlaubt es, die Ursache zu finden und eine Ausbreitung zu stoppen.
    source: § 21 Abs. 1 BbgFischO
