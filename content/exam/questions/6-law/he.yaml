area: 6
topic: Fischereirecht in Hessen
state: HE
questions:
  - id: he-01
    text: Welche Art der Fischerei will das Hessische Fischereigesetz fördern?
    answer: Die nachhaltige nach guter fachlicher Praxis
    distractors:
      - Die wettkampfmäßige nach den Regeln der Verbände
      - Die möglichst intensive nach Marktlage
    explanation: Daneben nennt es den Schutz der Wassertiere, ihrer Lebensräume und der Wasserqualität als Ziele.
    source: § 1 HFischG (Stand 17.11.2022)
  - id: he-02
    text: Wann bleibt ein abgeschlossener Gartenteich in Hessen vom Fischereigesetz ausgenommen?
    answer: Wenn er weder bewirtschaftet noch beangelt wird
    distractors:
      - Wenn er von einem festen, mannshohen Zaun umgeben ist
      - Wenn dort nur Familienmitglieder angeln
    explanation: Sobald er fischereiwirtschaftlich oder zum Angeln genutzt wird, gilt das Gesetz.
    source: § 2 Abs. 2 HFischG (Stand 17.11.2022)
  - id: he-03
    text: Ist die Hege in Hessen dem Inhaber des Fischereirechts freigestellt?
    answer: Nein, sie ist Recht und Pflicht zugleich
    distractors:
      - Ja, solange er selbst nicht fischt
      - Ja, an allen stehenden Gewässern
    explanation: Die Befugnis zum Fang ist mit der Verantwortung für Fische und Fischnährtiere verbunden.
    source: § 3 Abs. 1 HFischG (Stand 17.11.2022)
  - id: he-04
    text: Welche Tiergruppe behandelt das hessische Gesetz wie Fische?
    answer: Rundmäuler
    distractors:
      - Schwanzlurche
      - Wasserschildkröten
    explanation: Auch Krebse und Muscheln gelten dort als Fische.
    source: § 3 Abs. 1 HFischG (Stand 17.11.2022)
  - id: he-05
    text: Darf in Hessen jedermann Bachflohkrebse als Aquarienfutter aus einem Pachtbach holen?
    answer: Nein, Fischnährtiere unterliegen dem Fischereirecht
    distractors:
      - Ja, wirbellose Tiere sind für alle frei
      - Ja, wenn dabei keine Fische gefangen werden
    explanation: Das Fischereirecht umfasst auch die wirbellosen Nährtiere im Wasser.
    source: § 3 Abs. 1 HFischG (Stand 17.11.2022)
  - id: he-06
    text: Welchen Fischbestand nennt Hessen als Ziel der Hege?
    answer: Einen heimischen in naturnaher Vielfalt
    distractors:
      - Einen artenarmen mit hohem Zuwachs
      - Einen mit möglichst vielen fremden Arten
    explanation: Er soll der Größe und Beschaffenheit des Gewässers entsprechen.
    source: § 3 Abs. 2 HFischG (Stand 17.11.2022)
  - id: he-07
    text: Welche Maßnahme rechnet das Gesetz in Hessen ausdrücklich zur Hege?
    answer: Die Verbesserung der Gewässerstruktur
    distractors:
      - Den Bau von Stegen und Parkplätzen am Ufer
      - Die Begradigung von Bachläufen
    explanation: 'Hege bedeutet mehr als Besatz: Auch die Lebensräume sind zu schützen und zu entwickeln.'
    source: § 3 Abs. 2 HFischG (Stand 17.11.2022)
