area: 1
topic: Infektionen und Seuchen
questions:
  - id: infections-and-epidemics-01
    text: Bei welcher Art ist die Fleckenseuche mit flächigen Hautgeschwüren besonders bekannt?
    answer: Hecht
    distractors:
      - Groppe
      - Bachneunauge
    explanation: Die auch Hechtpest genannte Krankheit geht auf Bakterien zurück und trifft oft vom Laichen geschwächte Fische.
  - id: infections-and-epidemics-02
    text: Welche Krankheit wurde früher zur ansteckenden Bauchwassersucht der Karpfen gezählt?
    answer: Frühjahrsvirämie
    distractors:
      - Drehkrankheit
      - Grießkörnchenkrankheit
    explanation: Der alte Name beschreibt die Flüssigkeit in der Leibeshöhle. Heute trennt man die Virusinfektion von der bakteriellen Geschwürform.
  - id: infections-and-epidemics-03
    text: Was verursacht die Kiemenfäule der Karpfen und Schleien?
    answer: Ein pilzartiger Erreger
    distractors:
      - Ein blutsaugender Egel
      - Eine Bandwurmlarve
    explanation: Branchiomyces verstopft die Gefäße der Kiemen. Die Krankheit tritt vor allem in warmem, stark belastetem Wasser auf.
  - id: infections-and-epidemics-04
    text: Welche Anzeichen sind typisch für die Forellenseuche VHS?
    answer: Glotzaugen und Muskelblutungen
    distractors:
      - Wachsartige Wucherungen der Haut
      - Schwarze Knötchen auf den Flossen
    explanation: Das Virus schädigt die Blutgefäße. Kranke Forellen färben sich außerdem dunkel und haben blasse Kiemen.
  - id: infections-and-epidemics-05
    text: Welche Fische befällt die Viruskrankheit IHN?
    answer: Lachse und Forellen
    distractors:
      - Karpfen und Schleien
      - Barsche und Zander
    explanation: Die Infektiöse Hämatopoetische Nekrose zerstört das blutbildende Gewebe von Salmoniden und tötet vor allem Jungfische.
  - id: infections-and-epidemics-06
    text: Welches Organ schwillt bei Forellen an, die im Sommer an PKD erkranken?
    answer: Die Niere
    distractors:
      - Das Herz
      - Die Schwimmblase
    explanation: Die Proliferative Nierenkrankheit geht auf einen Parasiten zurück. Ab etwa 15 °C Wassertemperatur steigen die Verluste.
  - id: infections-and-epidemics-07
    text: Welche Fische erkranken an der Rotmaulseuche?
    answer: Vor allem Regenbogenforellen
    distractors:
      - Vor allem Spiegelkarpfen
      - Vor allem junge Flussbarsche
    explanation: Das Bakterium Yersinia ruckeri verursacht Blutungen im und am Maul, besonders in dicht besetzten Forellenanlagen.
  - id: infections-and-epidemics-08
    text: Wo leben die erwachsenen Hechtbandwürmer?
    answer: Im Darm des Hechts
    distractors:
      - In der Leber des Hechts
      - Im Fleisch des Hechts
    explanation: Ihre Larven gelangen über Hüpferlinge in Barsche oder Renken und mit diesen in den Hechtdarm. Menschen befallen sie nicht.
  - id: infections-and-epidemics-09
    text: Warum brechen viele Fischkrankheiten im Frühjahr aus?
    answer: Die Abwehr ist nach dem Winter geschwächt
    distractors:
      - Das Wasser enthält dann am wenigsten Sauerstoff
      - Die Fische fressen dann mehr als im Sommer
    explanation: Im wärmer werdenden Wasser vermehren sich Erreger schneller, als die ausgezehrten Fische ihre Abwehr aufbauen.
  - id: infections-and-epidemics-10
    text: Können sich Menschen mit Fischviren wie VHS oder dem Koi-Herpesvirus anstecken?
    answer: Nein, diese Viren befallen keine Menschen
    distractors:
      - Ja, durch das Berühren der Schleimhaut
      - Ja, durch den Verzehr von rohem Fischfleisch
    explanation: Fischviren sind an wechselwarme Wirte angepasst. Für Menschen können dagegen einige Parasiten und Bakterien gefährlich werden.
  - id: infections-and-epidemics-11
    text: Warum kann auch ein gesund wirkender Besatzfisch eine Seuche einschleppen?
    answer: Er kann Erreger ohne Anzeichen tragen
    distractors:
      - Er bildet bei Stress neue Erreger aus
      - Er verdirbt das Wasser mit Schreckstoffen
    explanation: Fische, die eine Infektion überstanden haben, scheiden Erreger oft weiter aus. Besatz kauft man daher aus überwachten Betrieben.
  - id: infections-and-epidemics-12
    text: Warum setzt man bei Krankheiten in freien Gewässern vor allem auf Vorbeugung?
    answer: Wildfische lassen sich kaum behandeln
    distractors:
      - Wildfische vertragen keine Arzneimittel
      - Wildfische stecken einander nicht an
    explanation: Arzneimittel lassen sich in Fluss und See nicht gezielt dosieren und würden andere Lebewesen schädigen.
  - id: infections-and-epidemics-13
    text: Was ist ein Zwischenwirt?
    answer: Ein Tier, in dem sich Parasitenlarven entwickeln
    distractors:
      - Ein Tier, in dem ein Parasit geschlechtsreif wird
      - Ein Tier, das andere von Parasiten befreit
    explanation: Viele Würmer durchlaufen Schnecken, Kleinkrebse oder Fische, bevor sie im Endwirt geschlechtsreif werden.
  - id: infections-and-epidemics-14
    text: Warum ist ein Befall mit Fischegeln über den Blutverlust hinaus gefährlich?
    answer: Egel übertragen Krankheitserreger
    distractors:
      - Egel legen Eier in die Muskulatur
      - Egel zersetzen die Kiemendeckel
    explanation: Beim Saugen geben sie Blutparasiten und Viren von Fisch zu Fisch weiter.
  - id: infections-and-epidemics-15
    text: Worauf deutet ein bläulich-weißer Schleier auf der Fischhaut hin?
    answer: Auf einzellige Hautparasiten
    distractors:
      - Auf den Beginn der Laichzeit
      - Auf Bandwürmer in der Leibeshöhle
    explanation: Sogenannte Hauttrüber wie Costia reizen die Haut, die daraufhin übermäßig viel Schleim bildet.
