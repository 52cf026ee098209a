area: 6
topic: Fischereirecht in Thüringen
state: TH
questions:
  - id: th-01
    text: Welches Gewässer fällt nicht unter das Thüringer Fischereigesetz?
    answer: Ein abgeschlossener, fischereilich ungenutzter Gartenteich
    distractors:
      - Ein ablassbarer, gegen Fischwechsel gesperrter Karpfenteich
      - Ein nur zeitweise Wasser führender Bach
    explanation: Ausgenommen sind allein solche Kleinteiche im Haus- und Gartenbereich.
    source: § 1 ThürFischG (Stand 18.12.2018)
  - id: th-02
    text: Welche Tiere gelten in Thüringen rechtlich ebenfalls als Fische?
    answer: Neunaugen, Krebse und Muscheln
    distractors:
      - Frösche, Kröten und Molche
      - Fischotter, Biber und Bisame
    explanation: Für sie gelten deshalb Fangrecht und Hegepflicht genauso.
    source: § 2 Abs. 1 ThürFischG (Stand 18.12.2018)
  - id: th-03
    text: Wen bezeichnet das Thüringer Gesetz als Fischereiberechtigten?
    answer: Den Inhaber des Fischereirechts
    distractors:
      - Den Inhaber eines Fischereischeins
      - Den Inhaber einer Tageskarte
    explanation: Fischereischein und Erlaubnisschein machen niemanden zum Inhaber des Rechts am Gewässer.
    source: § 2 Abs. 1 ThürFischG (Stand 18.12.2018)
  - id: th-04
    text: Wo gilt in Thüringen die Verpflichtung zur Hege nicht?
    answer: In Teichwirtschaften und Aquakulturanlagen
    distractors:
      - In Talsperren und Rückhaltebecken
      - In Bächen der Forellenregion
    explanation: Diese Anlagen dienen der Erzeugung von Fischen und nicht einem naturnahen Bestand.
    source: § 2 Abs. 1 ThürFischG (Stand 10.06.2014)
  - id: th-05
    text: Wer entscheidet in Thüringen über die Ausgabe eines Erlaubnisscheins?
    answer: Der Fischereiberechtigte oder der Pächter
    distractors:
      - Die Gemeinde am Wohnort des Anglers
      - Der Prüfungsausschuss des Landkreises
    explanation: Wem die Fischerei zusteht, der bestimmt auch, wer dort angeln darf.
    source: § 14 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-06
    text: Was muss ein Angler in Thüringen besitzen, damit ihm ein Erlaubnisschein erteilt werden darf?
    answer: Einen gültigen Fischereischein
    distractors:
      - Einen Wohnsitz im Freistaat
      - Eine Mitgliedschaft im Angelverein
    explanation: Der Erlaubnisschein baut auf dem Fischereischein auf und geht nur an natürliche Personen.
    source: § 14 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-07
    text: Wie lange gilt ein Thüringer Erlaubnisschein zum Fischfang längstens?
    answer: Ein Kalenderjahr
    distractors:
      - Fünf Kalenderjahre
      - Die gesamte Pachtzeit
    explanation: Danach muss er neu erteilt werden.
    source: § 14 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-08
    text: Woran muss sich in Thüringen die Zahl der ausgegebenen Erlaubnisscheine ausrichten?
    answer: An der natürlichen Ertragsfähigkeit des Gewässers
    distractors:
      - An der Höhe des jährlich zu zahlenden Pachtzinses
      - An der Zahl der Parkplätze am Ufer
    explanation: Es soll nicht mehr entnommen werden, als das Gewässer hervorbringt.
    source: § 14 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-09
    text: Wer kann in Thüringen die Fangerlaubnis behördlich auf bestimmte Arten oder Mengen beschränken?
    answer: Die untere Fischereibehörde
    distractors:
      - Die untere Jagdbehörde
      - Die zuständige Polizeiinspektion
    explanation: Sie darf das ebenso wie eine Höchstzahl von Erlaubnisscheinen festsetzen, um den Bestand zu erhalten.
    source: § 14 Abs. 2 ThürFischG (undatierte Fassung)
  - id: th-10
    text: Was muss ein Angler in Thüringen mit dem Erlaubnisschein tun, wenn die Aufsicht ihn kontrolliert?
    answer: Ihn zur Einsichtnahme aushändigen
    distractors:
      - Nur dessen Nummer nennen
      - Ihn binnen drei Tagen nachreichen
    explanation: Der Schein ist deshalb beim Fischen stets mitzuführen.
    source: § 14 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-11
    text: Darf in Thüringen auch der Fischereipächter verlangen, den Fischereischein eines Anglers zu sehen?
    answer: Ja, ebenso wie der Fischereiberechtigte
    distractors:
      - Nein, das dürfen nur Behördenbedienstete
      - Ja, aber nur im Beisein der Polizei
    explanation: Neben Aufsicht und Behörde dürfen auch die am Gewässer Berechtigten kontrollieren.
    source: § 26 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-12
    text: Braucht in Thüringen ein erwachsener Helfer des Pächters einen Fischereischein?
    answer: Ja, sobald er mit der Handangel fischt
    distractors:
      - Ja, schon beim Einholen eines Netzes
      - Nein, bei keiner Art des Fischfangs
    explanation: Bloßes Unterstützen ist frei. Für die Handangel gilt diese Ausnahme nicht.
    source: § 26 Abs. 3 ThürFischG (undatierte Fassung)
  - id: th-13
    text: Wann wird der Fischereischein eines anderen Bundeslandes in Thüringen gleichgestellt?
    answer: Wenn er auf nachgewiesener Qualifikation beruht
    distractors:
      - Wenn er seit mindestens fünf Jahren besteht
      - Wenn er aus einem Nachbarland Thüringens stammt
    explanation: Entscheidend ist, dass der Inhaber seine Kenntnisse belegt hat.
    source: § 26 Abs. 4 ThürFischG (undatierte Fassung)
  - id: th-14
    text: Welches verletzende Gerät lässt das Thüringer Gesetz beim Fischfang als einziges zu?
    answer: Den Angelhaken
    distractors:
      - Den Fischspeer
      - Die Aalgabel
    explanation: Alle anderen verletzenden Geräte sind ebenso verboten wie Gift und Sprengstoff.
    source: § 35 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-15
    text: Von welchem Verbot kann Thüringen für wissenschaftliche Zwecke eine Ausnahme zulassen?
    answer: Vom Verbot künstlichen Lichts
    distractors:
      - Vom Verbot explodierender Mittel
      - Vom Verbot des Wettfischens
    explanation: Ausnahmen sieht das Gesetz nur für künstliches Licht und betäubende Mittel vor.
    source: § 35 Abs. 2 ThürFischG (undatierte Fassung)
  - id: th-16
    text: Wie früh ist ein Hegefischen in Thüringen der unteren Fischereibehörde spätestens anzuzeigen?
    answer: Vier Wochen vor Beginn
    distractors:
      - Drei Tage vor Beginn
      - Sechs Monate vor Beginn
    explanation: Die Behörde soll rechtzeitig prüfen können, ob Auflagen nötig sind.
    source: § 35 Abs. 4 ThürFischG (undatierte Fassung)
  - id: th-17
    text: Aus welchem Grund kann in Thüringen ein Gemeinschaftsfischen untersagt werden?
    answer: Wegen Gefährdung von Fischbestand oder Ufervegetation
    distractors:
      - Wegen zu geringer Zahl angemeldeter Teilnehmer
      - Wegen der Teilnahme von Anglern anderer Vereine
    explanation: Untersagt wird, wenn Auflagen die Gefahr nicht abwenden oder der Tierschutz entgegensteht.
    source: § 35 Abs. 4 ThürFischG (undatierte Fassung)
  - id: th-18
    text: Welche fischereilichen Veranstaltungen sind in Thüringen generell verboten?
    answer: Solche mit Wettbewerbscharakter
    distractors:
      - Solche zu Zwecken der Hege
      - Solche mit jugendlichen Teilnehmern
    explanation: Ein Wettkampf rechtfertigt es nicht, Fische zu fangen.
    source: § 35 Abs. 5 ThürFischG (undatierte Fassung)
  - id: th-19
    text: Welche Tiergruppe darf in Thüringen nicht lebend als Köder verwendet werden?
    answer: Wirbeltiere
    distractors:
      - Ringelwürmer
      - Fliegenlarven
    explanation: Das Verbot betrifft damit vor allem den lebenden Köderfisch.
    source: § 35 Abs. 6 ThürFischG (undatierte Fassung)
  - id: th-20
    text: Darf man mit einer Thüringer Jahreskarte in der Fischtreppe der Pachtstrecke angeln?
    answer: Nein, dort ist jeder Fischfang verboten
    distractors:
      - Ja, mit widerhakenlosem Einzelhaken
      - Ja, außerhalb der Laichwanderungen
    explanation: Ein Erlaubnisschein hebt das gesetzliche Verbot in Fischwegen nicht auf.
    source: § 43 Abs. 1 ThürFischG (undatierte Fassung)
  - id: th-21
    text: Wie kommt in Thüringen ein Fangverbot ober- und unterhalb eines Fischwegs nach dem Fischereigesetz zustande?
    answer: Die untere Fischereibehörde ordnet es an
    distractors:
      - Der Betreiber des Wehres verhängt es
      - Die Anlieger beschließen es gemeinsam
    explanation: Die Behörde kann solche Strecken ganzjährig oder zeitweise sperren.
    source: § 43 Abs. 2 ThürFischG (undatierte Fassung)
  - id: th-22
    text: Über welche Länge muss ein Fischereirecht an einem zehn Meter breiten Thüringer Fluss für einen Eigenfischereibezirk reichen?
    answer: Mindestens 2 km
    distractors:
      - Mindestens 500 m
      - Mindestens 10 km
    explanation: Das Recht muss die Strecke ununterbrochen und in ganzer Breite umfassen.
    source: § 18 Abs. 1 ThürFischG (undatierte Fassung)
