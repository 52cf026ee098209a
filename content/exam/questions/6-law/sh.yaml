area: 6
topic: Fischereirecht in Schleswig-Holstein
state: SH
questions:
  - id: sh-01
    text: Wo besteht in Schleswig-Holstein grundsätzlich freier Fischfang mit der Handangel?
    answer: In den Küstengewässern
    distractors:
      - In allen Flüssen und Kanälen
      - In den landeseigenen Seen
    explanation: An der Küste ist kein Erlaubnisschein nötig, soweit dort keine selbständigen Fischereirechte bestehen. Die Fischereischeinpflicht bleibt.
    source: § 4 Abs. 1 und 2 LFischG SH (Stand 01.12.2023)
  - id: sh-02
    text: Welche Fischerei ist vom freien Fischfang an den Küsten Schleswig-Holsteins ausgenommen?
    answer: Die Muschelfischerei
    distractors:
      - Das Brandungsangeln
      - Das Heringsangeln
    explanation: Muscheln darf nicht jedermann fischen. Das Gesetz regelt ihre Nutzung gesondert.
    source: § 4 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-03
    text: Welches Gerät zählt das Fischereigesetz Schleswig-Holsteins zu den Handangeln?
    answer: Das Senknetz bis 1 m²
    distractors:
      - Das Stellnetz bis 10 m
      - Die einzelne Aalreuse
    explanation: Als Handangel gelten neben Ruten auch die Pödderangel, das kleine Senknetz und der Schiebehamen.
    source: § 4 Abs. 2 LFischG SH (Stand 01.12.2023)
  - id: sh-04
    text: Wem sind Langleinen in Schleswig-Holstein vorbehalten?
    answer: Der Erwerbsfischerei
    distractors:
      - Den Mitgliedern von Angelvereinen
      - Den Bootsanglern
    explanation: Für Angler gehört die Langleine nicht zu den erlaubten Geräten.
    source: § 31 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-05
    text: Für welche Gewässer besteht in Schleswig-Holstein die Hegepflicht?
    answer: Für offene Binnengewässer
    distractors:
      - Für geschlossene Zuchtteiche
      - Für die Küstengewässer
    explanation: Nur dort müssen die Berechtigten einen artenreichen, heimischen und gesunden Bestand erhalten.
    source: § 3 Abs. 1 und 2 LFischG SH (Stand 01.12.2023)
  - id: sh-06
    text: Wer muss in Schleswig-Holstein grundsätzlich hegen, wenn ein Fischereirecht in vollem Umfang verpachtet ist?
    answer: Der Pächter
    distractors:
      - Die Gemeinde
      - Die Fischereibehörde
    explanation: Die Hegepflicht geht mit der Pacht über, wenn der Verpächter sie sich nicht ausdrücklich vorbehält.
    source: § 13 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-07
    text: Womit dürfen offene Binnengewässer in Schleswig-Holstein in der Regel besetzt werden?
    answer: Mit heimischen, nicht gebietsfremden Fischen
    distractors:
      - Mit allen Arten aus deutschen Zuchtbetrieben
      - Mit allen Arten, die sich dort nicht vermehren
    explanation: Besatz darf die natürliche Lebensgemeinschaft nicht beeinträchtigen.
    source: § 13 Abs. 3 LFischG SH (Stand 01.12.2023)
  - id: sh-08
    text: Welche Laufzeit muss ein Fischereipachtvertrag in Schleswig-Holstein ohne Ausnahmezulassung mindestens haben?
    answer: Zwölf Jahre
    distractors:
      - Drei Jahre
      - Achtzehn Jahre
    explanation: Die lange Bindung soll eine planvolle Hege ermöglichen.
    source: § 12 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-09
    text: Was braucht ein Gastangler an einem offenen Binnensee Schleswig-Holsteins zusätzlich zu Fischereischein und Abgabenachweis?
    answer: Einen Fischereierlaubnisschein
    distractors:
      - Eine wasserrechtliche Bewilligung
      - Einen Sportbootführerschein
    explanation: Im Binnenland gibt es keinen freien Fischfang. Der Berechtigte muss das Angeln gestatten.
    source: § 14 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-10
    text: Was muss aus einem Fischereierlaubnisschein in Schleswig-Holstein hervorgehen?
    answer: Für welche Gewässerstrecke er gilt
    distractors:
      - Wo der Inhaber die Prüfung abgelegt hat
      - Wie hoch die Jahrespacht ist
    explanation: Der Schein nennt unter anderem Inhaber, Gültigkeitsdauer, Gewässer und zugelassene Geräte.
    source: § 14 Abs. 5 LFischG SH (Stand 01.12.2023)
  - id: sh-11
    text: Darf in Schleswig-Holstein bei Hochwasser auf überfluteten Grundstücken gefischt werden?
    answer: Nein, dort ist jeder Fischfang verboten
    distractors:
      - Ja, mit dem Erlaubnisschein für den Fluss
      - Ja, aber nur vom Grundeigentümer
    explanation: Anders als in vielen Ländern folgt das Fangrecht dem Wasser hier nicht über die Ufer.
    source: § 19 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-12
    text: Auf wessen Gefahr betreten Angler in Schleswig-Holstein fremde Ufer?
    answer: Auf eigene Gefahr
    distractors:
      - Auf Gefahr des Grundeigentümers
      - Auf Gefahr des Landes
    explanation: Das Gesetz erlaubt das Betreten zum Fischen, überlässt das Risiko aber dem Angler.
    source: § 15 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-13
    text: Welche gewerbliche Anlage ist in Schleswig-Holstein vom Uferbetretungsrecht umfasst?
    answer: Ein Campingplatz
    distractors:
      - Ein Werftgelände
      - Ein Fabrikhof
    explanation: Gewerbliche Anlagen sind ausgenommen. Nur für Campingplätze gilt das nicht.
    source: § 15 Abs. 2 LFischG SH (Stand 01.12.2023)
  - id: sh-14
    text: Wie weit reicht in Schleswig-Holstein das Fangverbot ober- und unterhalb eines technischen Fischwegs grundsätzlich?
    answer: Je 25 Meter
    distractors:
      - Je 5 Meter
      - Je 250 Meter
    explanation: Die Schutzstrecke lässt wandernde Fische den Ein- und Ausstieg ungestört erreichen.
    source: § 34 Abs. 7 LFischG SH (Stand 01.12.2023)
  - id: sh-15
    text: Welche Art des Angelns verbietet das Gesetz in Schleswig-Holstein ausdrücklich?
    answer: Angeln, das von vornherein nur aufs Zurücksetzen zielt
    distractors:
      - Angeln, das zwischen Sonnenuntergang und -aufgang stattfindet
      - Angeln, das von einem verankerten Boot aus stattfindet
    explanation: Wer ohne jede Verwertungsabsicht fischt, belastet die Tiere ohne vernünftigen Grund.
    source: § 39 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-16
    text: Dürfen in Schleswig-Holstein fangfähige Fische zum alsbaldigen Wiederfang mit der Angel ausgesetzt werden?
    answer: Nein, das ist verboten
    distractors:
      - Ja, in gewerblichen Angelteichen
      - Ja, vor Vereinsveranstaltungen
    explanation: Die Fische würden allein zum Vergnügen ein zweites Mal dem Fang ausgesetzt.
    source: § 39 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-17
    text: Was unterscheidet in Schleswig-Holstein ein zulässiges Gemeinschaftsfischen vom verbotenen Wettfischen?
    answer: Der Fang wird sinnvoll verwertet
    distractors:
      - Der Fang wird nach dem Wiegen freigelassen
      - Die Teilnehmer zahlen kein Startgeld
    explanation: Die Verwertung muss gesichert sein. An offenen Binnengewässern muss außerdem der Hegepflichtige zustimmen.
    source: § 10 LFischG-DVO SH (Stand 01.12.2023)
  - id: sh-18
    text: Wie lang muss ein Setzkescher in Schleswig-Holstein mindestens sein?
    answer: 3,50 Meter
    distractors:
      - 1,50 Meter
      - 2,50 Meter
    explanation: Zusammen mit mindestens 50 cm Ringdurchmesser soll das den Fischen freies Schwimmen ermöglichen.
    source: § 11 Abs. 2 LFischG-DVO SH (Stand 01.12.2023)
  - id: sh-19
    text: Zu welchem Zweck darf ein einzelner Angler in Schleswig-Holstein den Setzkescher verwenden?
    answer: Zur Frischhaltung des Fangs als Lebensmittel
    distractors:
      - Zum Sammeln der Fische für ein Abschlussfoto
      - Zum späteren Austausch gegen größere Fische
    explanation: Gehältert wird nur für die Verwertung und längstens bis zum Ende des Fangtages. Zurücksetzen ist danach verboten.
    source: § 11 Abs. 1 und 4 LFischG-DVO SH (Stand 01.12.2023)
  - id: sh-20
    text: Was geschieht in offenen Binnengewässern Schleswig-Holsteins mit einem untermaßigen Fisch, der tot am Haken hängt?
    answer: Er wird ins Fanggewässer zurückgesetzt
    distractors:
      - Er wird zum Verzehr mitgenommen
      - Er wird als Köderfisch weiterverwendet
    explanation: Geschonte Fische gehen auch verletzt oder tot zurück, damit niemand vom verbotenen Fang profitiert.
    source: § 2 Abs. 3 BiFVO SH (Stand 01.12.2023)
  - id: sh-21
    text: Wo ist ein Fischsterben in Schleswig-Holstein unverzüglich anzuzeigen?
    answer: Bei Fischereibehörde oder Polizei
    distractors:
      - Bei Forstamt oder Jagdgenossenschaft
      - Bei Amtsgericht oder Notar
    explanation: Je früher die Meldung eingeht, desto eher lässt sich die Ursache nachweisen.
    source: § 37 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-22
    text: Was muss ein Bootsangler in Schleswig-Holstein tun, wenn ihn die Fischereiaufsicht anruft?
    answer: Sofort anhalten
    distractors:
      - Den Heimathafen anlaufen
      - Den Fang über Bord geben
    explanation: Er muss die Aufsicht auf Verlangen an Bord lassen und darf erst weiterfahren, wenn sie es gestattet.
    source: § 44 Abs. 1 LFischG SH (Stand 01.12.2023)
  - id: sh-23
    text: Was darf die staatliche Fischereiaufsicht in Schleswig-Holstein einem Schwarzangler abnehmen?
    answer: Fang und Fanggeräte
    distractors:
      - Bargeld und Wertsachen
      - Führerschein und Autoschlüssel
    explanation: Wer unberechtigt fischt, muss damit rechnen, Fische und Gerät an Ort und Stelle abzugeben.
    source: § 44 Abs. 3 LFischG SH (Stand 01.12.2023)
