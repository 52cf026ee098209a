area: 3
topic: Sauerstoff und Temperatur
questions:
  - id: oxygen-and-temperature-01
    text: Bei welcher Temperatur hat Süßwasser seine größte Dichte?
    answer: Bei 4 °C
    distractors:
      - Bei 0 °C
      - Bei 10 °C
    explanation: Wasser von 4 °C ist am schwersten und sinkt ab. Wegen dieser Dichteanomalie frieren Seen von oben zu, und Fische überwintern in der Tiefe.
  - id: oxygen-and-temperature-02
    text: Wie ändert sich die Löslichkeit von Sauerstoff, wenn sich Wasser erwärmt?
    answer: Sie nimmt ab
    distractors:
      - Sie nimmt zu
      - Sie bleibt gleich
    explanation: Warmes Wasser löst weniger Gas als kaltes. Zugleich steigt der Sauerstoffbedarf der Fische, was Hitzeperioden gefährlich macht.
  - id: oxygen-and-temperature-03
    text: Wie viel Sauerstoff enthält luftgesättigtes Süßwasser bei 20 °C ungefähr?
    answer: '9 mg/l'
    distractors:
      - '3 mg/l'
      - '20 mg/l'
    explanation: Der Sättigungswert beträgt bei 0 °C rund 14,6 mg/l, bei 10 °C rund 11 mg/l und bei 20 °C rund 9 mg/l.
  - id: oxygen-and-temperature-04
    text: Zu welcher Tageszeit ist der Sauerstoff in einem verkrauteten Teich im Sommer am knappsten?
    answer: Bei Sonnenaufgang
    distractors:
      - Am frühen Nachmittag
      - Bei Sonnenuntergang
    explanation: Nachts ruht die Photosynthese, während Pflanzen, Tiere und Bakterien weiter atmen. Der Höchstwert wird am Nachmittag erreicht.
  - id: oxygen-and-temperature-05
    text: Woher stammt der gelöste Sauerstoff eines Gewässers?
    answer: Aus der Luft und von grünen Pflanzen
    distractors:
      - Aus dem Abbau von Laub und Schlamm
      - Aus Grundwasser und Kalkstein
    explanation: Sauerstoff gelangt über die Oberfläche und durch die Photosynthese ins Wasser. Abbauvorgänge verbrauchen ihn.
  - id: oxygen-and-temperature-06
    text: Was versorgt einen Gebirgsbach vor allem mit Sauerstoff?
    answer: Die Verwirbelung mit Luft
    distractors:
      - Das pflanzliche Plankton
      - Der Röhrichtgürtel am Ufer
    explanation: An Steinen und Abstürzen wird ständig Luft eingemischt. In Seen liefern dagegen Algen und Unterwasserpflanzen einen großen Teil.
  - id: oxygen-and-temperature-07
    text: Was bezeichnet der Begriff Sauerstoffzehrung?
    answer: Den Verbrauch beim Abbau organischer Stoffe
    distractors:
      - Die Abgabe von Gas durch Unterwasserpflanzen
      - Die Aufnahme von Luft an der Wasseroberfläche
    explanation: Bakterien veratmen Sauerstoff, wenn sie Laub, Algen, Futterreste oder Abwasser zersetzen. Wärme beschleunigt diesen Vorgang.
  - id: oxygen-and-temperature-08
    text: Wo ist das Wasser eines Flusses an heißen Tagen meist am sauerstoffreichsten?
    answer: Unterhalb von Wehren und Schnellen
    distractors:
      - Am Grund verschlammter Staubereiche
      - Unterhalb von Abwassereinläufen
    explanation: Stürzendes Wasser reißt Luft mit. Im Sommer sammeln sich dort und an kühlen Zuflüssen viele Fische.
  - id: oxygen-and-temperature-09
    text: Welchen Sauerstoffgehalt sollte ein Forellengewässer dauerhaft haben?
    answer: Mehr als 7 mg/l
    distractors:
      - Etwa 3 bis 4 mg/l
      - Etwa 1 bis 2 mg/l
    explanation: Salmoniden brauchen kühles Wasser nahe der Sättigung. Karpfen kommen noch mit etwa 4 bis 5 mg/l zurecht.
  - id: oxygen-and-temperature-11
    text: Warum gefährdet Schnee auf dem Eis die Fische eines flachen Weihers?
    answer: Ohne Licht bilden Pflanzen keinen Sauerstoff
    distractors:
      - Das Tiefenwasser kühlt stark aus
      - Das Gewicht erhöht den Wasserdruck
    explanation: Das Eis sperrt die Luft aus, der Schnee das Licht. Freigeräumte Bahnen bringen die Photosynthese wieder in Gang.
  - id: oxygen-and-temperature-12
    text: Was versteht man unter der Ausstickung eines Gewässers?
    answer: Ein Fischsterben durch Sauerstoffmangel
    distractors:
      - Eine Überdüngung mit Stickstoffsalzen
      - Ein Trockenfallen der Uferbereiche
    explanation: Besonders flache, schlammreiche Gewässer können unter lang anhaltendem Eis ihren Sauerstoff aufbrauchen.
  - id: oxygen-and-temperature-13
    text: Wann entsteht in einem Teich eine Sauerstoffübersättigung?
    answer: Bei Sonne und starkem Algenwuchs
    distractors:
      - Bei Nacht und dichtem Fischbestand
      - Bei Laubfall und trübem Herbstwetter
    explanation: Intensive Photosynthese erzeugt mehr Sauerstoff, als dem Gleichgewicht mit der Luft entspricht. Starke Gasübersättigung kann die Gasblasenkrankheit auslösen.
  - id: oxygen-and-temperature-14
    text: Welche Sofortmaßnahme hilft bei Sauerstoffmangel im Teich?
    answer: Belüften und Frischwasser zuleiten
    distractors:
      - Kräftig füttern und den Zulauf drosseln
      - Düngen und den Schlamm aufwühlen
    explanation: Belüfter und frisches Wasser tragen Sauerstoff ein. Futter, Dünger und aufgewirbelter Schlamm steigern die Zehrung.
  - id: oxygen-and-temperature-15
    text: Bei welcher Wetterlage droht flachen Gewässern am ehesten Sauerstoffmangel?
    answer: Bei schwüler Hitze ohne Wind
    distractors:
      - Bei kühlem, stürmischem Wetter
      - Bei klarem Frost ohne Eisdecke
    explanation: Wärme senkt die Löslichkeit und steigert den Verbrauch, und ohne Wind fehlt der Eintrag. Fallender Luftdruck verschärft die Lage.
  - id: oxygen-and-temperature-16
    text: Wie ist Grundwasser unmittelbar am Quellaustritt meist beschaffen?
    answer: Gleichmäßig kühl und sauerstoffarm
    distractors:
      - Wechselnd warm und planktonreich
      - Nahe 0 °C und mit Sauerstoff übersättigt
    explanation: Quellwasser hat ganzjährig etwa 6 bis 10 °C. Sauerstoff nimmt es erst auf den ersten Fließstrecken reichlich auf.
  - id: oxygen-and-temperature-17
    text: Warum schwimmt Eis auf einem See?
    answer: Es hat eine geringere Dichte als Wasser
    distractors:
      - Es wird von der Oberflächenspannung getragen
      - Es enthält mehr gelöste Salze als Wasser
    explanation: Wasser dehnt sich beim Gefrieren um etwa neun Prozent aus. Die Eisdecke schützt das Wasser darunter vor weiterer Auskühlung.
  - id: oxygen-and-temperature-18
    text: Wo liegt in einem zugefrorenen See das wärmste Wasser?
    answer: Über dem Grund
    distractors:
      - Direkt unter dem Eis
      - In mittlerer Tiefe
    explanation: Unter dem Eis hat das Wasser fast 0 °C, in der Tiefe etwa 4 °C. Dort halten viele Fische Winterruhe.
  - id: oxygen-and-temperature-19
    text: Wie verändert sich der Wasserdruck mit der Tiefe?
    answer: Er steigt je 10 m um etwa 1 bar
    distractors:
      - Er steigt je 100 m um etwa 1 bar
      - Er bleibt unterhalb von 2 m gleich
    explanation: In 10 m Tiefe ist der Druck bereits doppelt so hoch wie an der Oberfläche. Fische gleichen das über die Gasmenge der Schwimmblase aus.
  - id: oxygen-and-temperature-20
    text: Welche Wassertemperatur sagt Bachforellen im Sommer am meisten zu?
    answer: '10 bis 16 °C'
    distractors:
      - '22 bis 25 °C'
      - '26 bis 30 °C'
    explanation: Forellen brauchen sommerkühles Wasser. Über 20 °C geraten sie zunehmend unter Stress.
  - id: oxygen-and-temperature-21
    text: Wie wirkt eingeleitetes Kühlwasser eines Kraftwerks auf einen Fluss?
    answer: Er wird wärmer und löst weniger Sauerstoff
    distractors:
      - Er wird kälter und löst mehr Sauerstoff
      - Er wird saurer und verliert seine Nährstoffe
    explanation: Die Abwärme beschleunigt Abbauvorgänge und verdrängt kälteliebende Fischarten.
  - id: oxygen-and-temperature-22
    text: Was wird mit der Secchi-Scheibe bestimmt?
    answer: Die Sichttiefe
    distractors:
      - Die Wasserhärte
      - Die Strömung
    explanation: Die weiße Scheibe wird abgesenkt, bis sie gerade verschwindet. Geringe Sichttiefe weist auf viel Plankton oder Schwebstoffe hin.
  - id: oxygen-and-temperature-23
    text: Wo muss der Sauerstoffgehalt einer Wasserprobe gemessen oder fixiert werden?
    answer: Sofort am Gewässer
    distractors:
      - Am Folgetag im Labor
      - Nach dem Erwärmen im Haus
    explanation: In der Flasche laufen Atmung und Photosynthese weiter. Auch Temperatur und pH-Wert misst man deshalb vor Ort.
  - id: oxygen-and-temperature-24
    text: Warum erwärmt sich ein See im Frühjahr langsamer als das Land?
    answer: Wasser hat eine hohe Wärmekapazität
    distractors:
      - Wasser wirft fast alles Sonnenlicht zurück
      - Gelöster Sauerstoff kühlt das Wasser
    explanation: Wasser braucht viel Energie, um wärmer zu werden, und gibt sie nur langsam ab. Flache Buchten erwärmen sich zuerst.
  - id: oxygen-and-temperature-25
    text: Wo fließt das Wasser in einem geraden Flussabschnitt am schnellsten?
    answer: In der Mitte nahe der Oberfläche
    distractors:
      - In der Mitte direkt über dem Grund
      - Am Ufer in der Flachwasserzone
    explanation: Reibung bremst das Wasser an Sohle und Ufern. Die Linie der stärksten Strömung heißt Stromstrich.
  - id: oxygen-and-temperature-26
    text: Wie wirkt anhaltende Trübung auf Unterwasserpflanzen?
    answer: Sie gehen aus Lichtmangel zurück
    distractors:
      - Sie breiten sich in größere Tiefen aus
      - Sie erzeugen deutlich mehr Sauerstoff
    explanation: Schwebstoffe und Algen schlucken das Licht. In klaren Seen reicht der Bewuchs deshalb viel tiefer.
  - id: oxygen-and-temperature-27
    text: Warum sollte man Winterlager von Fischen nicht durch Eislaufen oder Eishacken stören?
    answer: Aufgescheuchte Fische zehren ihre Reserven auf
    distractors:
      - Erschütterungen lösen vorzeitiges Laichen aus
      - Die Fische beginnen sonst übermäßig zu fressen
    explanation: In der Winterruhe läuft der Stoffwechsel auf Sparflamme. Jede Flucht kostet Energie und Sauerstoff.
