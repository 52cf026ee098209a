area: 6
topic: Fischereirecht in Berlin
state: BE
questions:
  - id: be-01
    text: Welche Stelle ist in Berlin untere Fischereibehörde?
    answer: Das Fischereiamt
    distractors:
      - Das jeweilige Bezirksamt
      - Die Wasserschutzpolizei
    explanation: Das Fischereiamt ist für die ganze Stadt zuständig und erteilt auch die Fischereischeine.
    source: § 1 Abs. 1 LFischScheinG Berlin (Stand 27.09.2021)
  - id: be-02
    text: Zu welchen Fanggeräten berechtigt der Berliner Fischereischein für Angler?
    answer: Zu Handangel und Senknetz
    distractors:
      - Zu Handangel und Reuse
      - Zu Handangel und Stellnetz
    explanation: Andere Geräte sind den Berufsfischern vorbehalten.
    source: § 1 Abs. 1 LFischScheinG Berlin (Stand 27.09.2021)
  - id: be-03
    text: Wer darf sich in Berlin den Fischereischein eines Anglers aushändigen lassen?
    answer: Fischereiaufseher und Polizei
    distractors:
      - Bootsverleiher und Hafenmeister
      - Anwohner und andere Angler
    explanation: Auch die Fischereibehörde und die Fischereiausübungsberechtigten dürfen den Schein einsehen.
    source: § 1 Abs. 3 LFischScheinG Berlin (Stand 27.09.2021)
  - id: be-04
    text: Wie nennt das Berliner Gesetz den Fischereierlaubnisvertrag auch?
    answer: Angelkarte
    distractors:
      - Fischereimarke
      - Hegeschein
    explanation: Die Angelkarte ist die Erlaubnis des Fischereiberechtigten oder Pächters für sein Gewässer.
    source: § 14 Abs. 1 LFischG Berlin (undatierte Fassung)
  - id: be-05
    text: Braucht man in Berlin eine Angelkarte, wenn man nur mit dem Senknetz Köderfische fängt?
    answer: Ja, genauso wie für die Handangel
    distractors:
      - Nein, der Fischereischein genügt
      - Nein, Köderfische darf jeder fangen
    explanation: Auch der Fang mit der Senke greift in das fremde Fischereirecht ein.
    source: § 14 Abs. 1 LFischG Berlin (undatierte Fassung)
  - id: be-06
    text: Wer kann in Berlin einen Fischereierlaubnisvertrag abschließen?
    answer: Inhaber eines Fischereischeins
    distractors:
      - Jeder Volljährige mit Wohnsitz in Berlin
      - Jedes Mitglied eines Wassersportvereins
    explanation: Ohne Fischereischein darf keine Angelkarte ausgegeben werden.
    source: § 14 Abs. 2 LFischG Berlin (undatierte Fassung)
  - id: be-08
    text: Welche Höchstlaufzeit hat eine Berliner Angelkarte?
    answer: Ein Jahr
    distractors:
      - Zwei Jahre
      - Fünf Jahre
    explanation: Danach muss ein neuer Erlaubnisvertrag geschlossen werden.
    source: § 14 Abs. 5 LFischG Berlin (undatierte Fassung)
  - id: be-09
    text: Darf man seine Berliner Angelkarte einem Freund zum Angeln überlassen?
    answer: Nein, sie lautet auf die Person
    distractors:
      - Ja, wenn er einen Fischereischein hat
      - Ja, für höchstens einen Tag
    explanation: Die Karte gilt nur für den eingetragenen Angler und die bezeichneten Gewässer.
    source: § 14 Abs. 5 LFischG Berlin (undatierte Fassung)
  - id: be-10
    text: Worüber muss eine Angelkarte in Berlin genaue Angaben enthalten?
    answer: Über Fangzeit, Fanggeräte und Fahrzeuge
    distractors:
      - Über Wassertiefe, Strömung und Bodengrund
      - Über Pachtzins, Besatzkosten und Erträge
    explanation: So steht fest, wann und womit der Inhaber fischen darf.
    source: § 14 Abs. 5 LFischG Berlin (undatierte Fassung)
  - id: be-11
    text: Warum kann in Berlin die Zahl der Angelkarten für ein Gewässer behördlich begrenzt werden?
    answer: Um einen angemessenen Fischbestand zu erhalten
    distractors:
      - Um die Preise der Karten stabil zu halten
      - Um Liegeplätze für Sportboote freizuhalten
    explanation: Zu viele Angler würden den Bestand übernutzen. Auch Arten, Mengen und Fangzeiten lassen sich beschränken.
    source: § 14 Abs. 6 LFischG Berlin (undatierte Fassung)
  - id: be-12
    text: Ein Angler in Berlin weigert sich bei der Kontrolle, seine gültige Angelkarte auszuhändigen. Was begeht er?
    answer: Eine Ordnungswidrigkeit
    distractors:
      - Eine Fischwilderei
      - Keinerlei Rechtsverstoß
    explanation: Die Karte muss nicht nur vorhanden sein, sondern auch zur Einsicht ausgehändigt werden.
    source: § 43 Abs. 1 Nr. 3 LFischG Berlin (undatierte Fassung)
  - id: be-13
    text: Welche Folge kann es in Berlin haben, die Hegepflicht zu vernachlässigen?
    answer: Ein Bußgeld wegen einer Ordnungswidrigkeit
    distractors:
      - Eine Freiheitsstrafe wegen Fischwilderei
      - Keine, denn die Hege ist freiwillig
    explanation: Die Hege ist eine gesetzliche Pflicht, deren Verletzung geahndet werden kann.
    source: § 43 Abs. 1 Nr. 1 LFischG Berlin (undatierte Fassung)
  - id: be-14
    text: Was ist in Berlin bei Hochwasser auf überfluteten Grundstücken untersagt?
    answer: Die Rückkehr der Fische ins Gewässer zu erschweren
    distractors:
      - Gestrandete Fische dem Pächter zu melden
      - Das eigene Grundstück zu betreten
    explanation: Sperren, die Fische auf der Fläche zurückhalten, sind ordnungswidrig.
    source: § 43 Abs. 1 Nr. 6 LFischG Berlin (undatierte Fassung)
  - id: be-15
    text: Was darf man in Berlin nicht zum Hechtangeln verwenden?
    answer: Eine lebende Plötze
    distractors:
      - Einen toten Köderfisch
      - Einen Gummifisch
    explanation: Das Gesetz führt lebende Köderfische unter den verbotenen schädigenden Mitteln auf.
    source: § 24 Abs. 1 LFischG Berlin (undatierte Fassung)
  - id: be-16
    text: Ist in Berliner Seen die Jagd auf Fische mit Schussgerät oder Speer erlaubt?
    answer: Nein, diese Geräte sind verboten
    distractors:
      - Ja, mit Fischereischein und Tauchschein
      - Ja, auf Arten ohne Mindestmaß
    explanation: Schussgeräte und Fischspeere zählen zu den schädigenden Fangmitteln.
    source: § 24 Abs. 1 LFischG Berlin (undatierte Fassung)
  - id: be-17
    text: Wozu kann in Berlin der Fischfang mit Elektrizität zugelassen werden?
    answer: Zu fischereiwirtschaftlichen und wissenschaftlichen Zwecken
    distractors:
      - Zur Beschaffung von Köderfischen für den eigenen Bedarf
      - Zur Vorführung bei Vereinsfesten und Messen
    explanation: Strom ist kein Mittel der Angelfischerei und braucht eine behördliche Zulassung.
    source: § 24 Abs. 3 LFischG Berlin (undatierte Fassung)
  - id: be-18
    text: Ein Berliner Fluss bildet einen neuen Arm. Was geschieht mit einem dort bestehenden selbstständigen Fischereirecht?
    answer: Es erstreckt sich auch auf den neuen Arm
    distractors:
      - Es erlischt für die gesamte Strecke
      - Es bleibt auf das alte Bett beschränkt
    explanation: Selbstständige Fischereirechte folgen den Veränderungen des Gewässers.
    source: § 6 Abs. 1 LFischG Berlin (undatierte Fassung)
  - id: be-19
    text: Wer erhält in Berlin das Fischereirecht an einem neu entstandenen Gewässer?
    answer: Dessen Eigentümer
    distractors:
      - Der nächste Angelverein
      - Der erste Antragsteller
    explanation: Ohne ältere Rechte folgt das Fischereirecht dem Eigentum.
    source: § 6 Abs. 4 LFischG Berlin (undatierte Fassung)
  - id: be-21
    text: Welche Fische dürfen in Berlin auch bei heimischen Arten nicht ausgesetzt werden?
    answer: Erkennbar kranke Fische
    distractors:
      - Fische aus Teichwirtschaften
      - Einsömmerige Jungfische
    explanation: Kranker Besatz würde den vorhandenen Bestand gefährden.
    source: § 3 Abs. 4 LFischO Berlin (Stand 25.09.2012)
  - id: be-22
    text: Wohin gehört in Berlin ein unverletzter Fisch, der während seiner Schonzeit angebissen hat?
    answer: Unverzüglich zurück ins Fanggewässer
    distractors:
      - Bis zum Abend in den Setzkescher
      - In ein benachbartes Schongewässer
    explanation: Er ist schonend und ohne Umweg zurückzusetzen.
    source: § 9 Abs. 1 LFischO Berlin (Stand 11.07.2006)
