area: 6
topic: Fischereirecht in Nordrhein-Westfalen
state: NW
questions:
  - id: nw-01
    text: Für welche Dauer wird der reguläre Fischereischein in Nordrhein-Westfalen erteilt?
    answer: Auf Lebenszeit
    distractors:
      - Auf zehn Jahre
      - Auf drei Jahre
    explanation: Der Schein wird einmal erteilt. Gültig ist er aber nur, solange die Fischereiabgabe nachgewiesen ist.
    source: § 31 Abs. 1 und 2 LFischG NRW
  - id: nw-02
    text: Wovon hängt in Nordrhein-Westfalen die Gültigkeit eines erteilten Fischereischeins ab?
    answer: Vom Nachweis der Fischereiabgabe
    distractors:
      - Von der Mitgliedschaft in einem Verein
      - Von einer jährlichen Fangmeldung
    explanation: Die Abgabe wird für ein Kalenderjahr oder für fünf Kalenderjahre gezahlt. Ohne sie darf nicht gefischt werden.
    source: § 31 Abs. 1, § 34 LFischG NRW
  - id: nw-03
    text: Unter welcher Bedingung darf ein Elfjähriger in Nordrhein-Westfalen ohne Fischereischein angeln?
    answer: In Begleitung eines Fischereischeininhabers
    distractors:
      - Mit schriftlicher Einwilligung seiner Eltern
      - Bei Beschränkung auf Friedfische
    explanation: Von 10 bis 15 Jahren ist kein Fischereischein nötig, wenn jemand mit gültigem Schein dabei ist.
    source: § 31 Abs. 3 LFischG NRW
  - id: nw-04
    text: Welches Dokument brauchen in Nordrhein-Westfalen auch begleitete Jugendliche, die vom Fischereischein befreit sind?
    answer: Den Erlaubnisschein
    distractors:
      - Das Prüfungszeugnis
      - Den Vereinsausweis
    explanation: Die Befreiung betrifft nur den Fischereischein. Die Erlaubnis für das Gewässer bleibt nötig.
    source: § 37 Abs. 1 LFischG NRW
  - id: nw-05
    text: Für wen ist in Nordrhein-Westfalen der „Fischereischein mit Begleitung“ gedacht?
    answer: Für Menschen, die wegen einer Behinderung keine Prüfung ablegen können
    distractors:
      - Für Urlauber, die sich nur für wenige Wochen im Land aufhalten wollen
      - Für Prüflinge, die auf einen Termin zur Wiederholungsprüfung warten
    explanation: Er ermöglicht das Angeln ohne Prüfung, aber nur zusammen mit einem Fischereischeininhaber.
    source: § 32 LFischG NRW
  - id: nw-06
    text: Wofür ist die Fischereiabgabe in Nordrhein-Westfalen zu verwenden?
    answer: Zur Förderung der Fischerei
    distractors:
      - Zum Ausbau der Wasserstraßen
      - Zur Deckung des Gemeindehaushalts
    explanation: Die Abgabe ist zweckgebunden und finanziert etwa Artenschutz, Hege und Wiederansiedlungen.
    source: § 36a LFischG NRW, § 22a LFischVO NRW
  - id: nw-07
    text: Womit muss ein erwachsener Angler in Nordrhein-Westfalen auf Verlangen seine Identität belegen?
    answer: Mit einem amtlichen Lichtbildausweis
    distractors:
      - Mit dem Mitgliedsausweis seines Vereins
      - Mit dem Zeugnis der Fischerprüfung
    explanation: Zum Fischereischein gehört bei der Kontrolle ein Lichtbildausweis. Bei Jugendlichen genügt der Schülerausweis.
    source: § 31 Abs. 1 LFischG NRW
  - id: nw-08
    text: Wer braucht an einem nordrhein-westfälischen Fluss keinen Erlaubnisschein?
    answer: Der Pächter dieser Strecke
    distractors:
      - Jeder Einwohner der Ufergemeinde
      - Jeder geprüfte Angler
    explanation: Fischereiberechtigte und Pächter fischen aus eigenem Recht. Andere Angler brauchen deren Erlaubnis.
    source: § 37 Abs. 1 LFischG NRW
  - id: nw-09
    text: Welche Stelle ist in Nordrhein-Westfalen obere Fischereibehörde?
    answer: Die Bezirksregierung
    distractors:
      - Die Kreisordnungsbehörde
      - Das Ministerium
    explanation: Die Bezirksregierung steht zwischen dem Ministerium als oberster und der Kreisordnungsbehörde als unterer Behörde.
    source: § 52 LFischG NRW
  - id: nw-10
    text: Wie lang muss die Pachtzeit eines Fischereirechts in Nordrhein-Westfalen im Regelfall mindestens sein?
    answer: Zwölf Jahre
    distractors:
      - Fünf Jahre
      - Zwanzig Jahre
    explanation: Ein kürzerer Vertrag ist nichtig, sofern die Fischereibehörde keine Ausnahme zugelassen hat.
    source: § 14 LFischG NRW
  - id: nw-11
    text: In welchem Fall ist künstlicher Besatz in Nordrhein-Westfalen in der Regel zulässig?
    answer: Nach einem Fischsterben
    distractors:
      - Vor einem Vereinsangeln
      - Zur Einführung fremder Arten
    explanation: Besatz soll Verluste und gestörte Fortpflanzung ausgleichen oder Bestände neu begründen, nicht bloß die Fänge steigern.
    source: § 3 Abs. 2 LFischG NRW
  - id: nw-12
    text: Wie behandelt das Fischereigesetz Nordrhein-Westfalens das Wettfischen?
    answer: Es ist verboten
    distractors:
      - Es ist anzeigepflichtig
      - Es ist Vereinen vorbehalten
    explanation: Veranstaltungen, die vor allem eine Rangfolge nach Fangergebnis ermitteln sollen, sind untersagt.
    source: § 50 Abs. 2 LFischG NRW
  - id: nw-13
    text: Welche fischereiliche Veranstaltung braucht in Nordrhein-Westfalen keine Genehmigung?
    answer: Eine allein für Mitglieder eines Fischereivereins
    distractors:
      - Eine mit weniger als fünfzig beliebigen Teilnehmern
      - Eine ohne Startgeld für alle Interessierten
    explanation: Sobald auch andere Personen teilnehmen, muss die Fischereibehörde zustimmen.
    source: § 50 Abs. 1 LFischG NRW
  - id: nw-14
    text: Was gilt in Nordrhein-Westfalen für lebende Köderfische?
    answer: Mitführen und Verwenden sind verboten
    distractors:
      - Mitführen ist erlaubt, Verwenden verboten
      - Beides ist beim Hechtangeln erlaubt
    explanation: Schon wer lebende Köderfische dabeihat, verstößt gegen die Verordnung.
    source: § 6 Abs. 2 LFischVO NRW
  - id: nw-15
    text: Woher muss ein Köderfisch in Nordrhein-Westfalen stammen?
    answer: Aus demselben oder einem damit verbundenen Gewässer
    distractors:
      - Aus einem beliebigen Gewässer desselben Landkreises
      - Aus einem beliebigen Gewässer desselben Angelvereins
    explanation: So werden keine Krankheiten oder Arten zwischen getrennten Gewässern verschleppt.
    source: § 6 Abs. 1 LFischVO NRW
  - id: nw-16
    text: Ein untermaßiger Fisch ist so verletzt, dass er eingehen wird. Was verlangt Nordrhein-Westfalen grundsätzlich?
    answer: Töten und unverzüglich vergraben
    distractors:
      - Töten und zu Hause selbst verwerten
      - Töten und als Köder verwenden
    explanation: Die Verwertung bleibt verboten. Vergraben wird, sofern am Gewässer keine andere Beseitigung vorgeschrieben ist.
    source: § 4 Abs. 1 LFischVO NRW
  - id: nw-17
    text: Der Fang welcher Arten ist in Nordrhein-Westfalen binnen sieben Tagen der Fischereibehörde zu melden?
    answer: Lachs und Meerforelle
    distractors:
      - Wels und Zander
      - Äsche und Bachforelle
    explanation: Die Meldungen dienen dem Schutz dieser Wanderfische. Die Pflicht zum Zurücksetzen bleibt bestehen.
    source: § 4 Abs. 2 LFischVO NRW
  - id: nw-18
    text: Welches Mittel ist beim Fischfang in Nordrhein-Westfalen gesetzlich verboten?
    answer: Künstliches Licht zum Anlocken
    distractors:
      - Künstliche Fliegen mit Einzelhaken
      - Elektronische Bissanzeiger
    explanation: Künstliches Licht zählt wie Gift, Sprengstoff und Betäubungsmittel zu den schädigenden Fangmitteln.
    source: § 39 Abs. 1 LFischG NRW
  - id: nw-19
    text: Welcher Fischfang ist in Fischwegen Nordrhein-Westfalens ohne behördliche Ausnahme erlaubt?
    answer: Gar keiner
    distractors:
      - Das Fliegenfischen
      - Der Köderfischfang
    explanation: Im Fischweg drängen sich wandernde Fische und wären leichte Beute.
    source: § 47 Abs. 1 LFischG NRW
  - id: nw-20
    text: Wie darf man in Nordrhein-Westfalen Angelgerät an einem Gewässer mitführen, für das man keine Erlaubnis hat?
    answer: Nur nicht fangfertig
    distractors:
      - Fangfertig bei Tageslicht
      - Fangfertig mit Fischereischein
    explanation: Schon das fangfertige Mitführen ist verboten, auch wenn gar nicht geangelt wird.
    source: § 49 LFischG NRW
  - id: nw-21
    text: Wer muss in Nordrhein-Westfalen Schäden ausgleichen, die beim Betreten des Ufers zum Fischen entstehen?
    answer: Der Fischereiausübungsberechtigte
    distractors:
      - Die untere Fischereibehörde des Kreises
      - Der Eigentümer des Ufers
    explanation: Das Ufer darf auf eigene Gefahr betreten werden. Wer das Recht nutzt, steht für die Nachteile ein.
    source: § 20 Abs. 1 LFischG NRW
  - id: nw-22
    text: Welche überflutete Fläche darf der Fischereiausübungsberechtigte in Nordrhein-Westfalen befischen?
    answer: Eine eingezäunte Viehweide
    distractors:
      - Einen bäuerlichen Hofraum
      - Einen fremden Fischteich
    explanation: Viehweiden gelten trotz Zaun nicht als eingefriedet. Hofräume, Gewerbeanlagen und fremde Fischgewässer sind ausgenommen.
    source: § 19 Abs. 1 LFischG NRW
  - id: nw-23
    text: Was ist amtlichen Fischereiaufsehern in Nordrhein-Westfalen neben den Papieren auf Verlangen vorzuzeigen?
    answer: Fanggeräte und Fischbehälter
    distractors:
      - Kaufbelege für Ruten und Rollen
      - Führerschein und Fahrzeugschein
    explanation: Nur so können sie prüfen, ob Methoden, Maße und Schonzeiten eingehalten werden.
    source: § 54 Abs. 2 LFischG NRW
