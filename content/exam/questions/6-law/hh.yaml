area: 6
topic: Fischereirecht in Hamburg
state: HH
questions:
  - id: hh-01
    text: Als was gelten Elbe und Hafen im Hamburger Fischereirecht?
    answer: Als Binnengewässer
    distractors:
      - Als Küstengewässer
      - Als geschlossene Gewässer
    explanation: Trotz Ebbe und Flut ordnet das Gesetz beide den Binnengewässern zu.
    source: § 3 HmbFAnG (Stand 28.05.2019)
  - id: hh-02
    text: Woraus besteht das Fischereirecht in Hamburg?
    answer: Aus Ausübungsrecht und Hegepflicht
    distractors:
      - Aus Fangrecht und Wasservogeljagdrecht
      - Aus Ankerrecht und Wegerecht
    explanation: Wer ein Gewässer befischen darf, muss sich grundsätzlich auch um den Bestand kümmern.
    source: § 4 Abs. 1 HmbFAnG (Stand 28.05.2019)
  - id: hh-03
    text: Nach welchem Maßstab ist die Fischerei in Hamburg auszuüben?
    answer: Nachhaltig und nach guter fachlicher Praxis
    distractors:
      - Ertragsorientiert und nach der Nachfrage am Markt
      - Nach freiem Ermessen des Anglers
    explanation: Das Gesetz will gesunde Fischbestände auf Dauer sichern.
    source: § 5 Abs. 1 HmbFAnG (Stand 28.05.2019)
  - id: hh-04
    text: Für welchen Zeitraum wird die Hamburger Fischereiabgabe bemessen?
    answer: Je Kalenderjahr
    distractors:
      - Je Angeltag
      - Je Quartal
    explanation: Die Abgabe ist ein Jahresbetrag und hängt nicht davon ab, wie oft man angelt.
    source: § 1 Abs. 1 HmbFAnGDVO (Stand 01.02.2022)
  - id: hh-05
    text: Was braucht, wer in Hamburg als Angel-Guide Gäste führen will?
    answer: Eine Zulassung der zuständigen Behörde
    distractors:
      - Allein einen gültigen Hamburger Fischereischein
      - Eine Ausbildung zum Fischwirt
    explanation: Verlangt werden Fischereischein, mehrjährige Erfahrung, Zuverlässigkeit und ein Konzept.
    source: § 5 HmbFAnGDVO (Stand 04.06.2019)
  - id: hh-06
    text: Worauf muss ein Angel-Guide in Hamburg ausdrücklich verzichten?
    answer: Auf gezieltes Fangen und Zurücksetzen
    distractors:
      - Auf das Angeln mit Kunstködern
      - Auf das Führen auswärtiger Gäste
    explanation: Die Verzichtserklärung ist Teil des Konzepts, das er für die Zulassung einreicht.
    source: § 5 HmbFAnGDVO (Stand 04.06.2019)
