area: 3
topic: Gewässerüberwachung
questions:
  - id: monitoring-01
    text: Welche Werte gehören zur regelmäßigen Wasseruntersuchung eines Angelvereins?
    answer: Temperatur, Sauerstoff, pH-Wert, Ammonium
    distractors:
      - Quecksilber, Dioxine, Hormone, Mikroplastik
      - Luftdruck, Windstärke, Bewölkung, Luftfeuchte
    explanation: Diese Werte sind für Fische entscheidend und lassen sich mit Messgerät und Testkoffer am Ufer bestimmen.
  - id: monitoring-02
    text: Welchen Vorteil hat die biologische Gewässeruntersuchung gegenüber einer Wasserprobe?
    answer: Sie zeigt auch zurückliegende Belastungen
    distractors:
      - Sie nennt die genaue Menge eines Giftstoffs
      - Sie kommt ohne Kenntnis der Arten aus
    explanation: Die Kleintiere leben monatelang im Gewässer. Eine chemische Probe ist dagegen nur eine Momentaufnahme.
  - id: monitoring-03
    text: Wie erhält man über Jahre vergleichbare Messwerte eines Gewässers?
    answer: An festen Stellen zur selben Tageszeit messen
    distractors:
      - An wechselnden Stellen zur selben Tageszeit messen
      - An festen Stellen zu wechselnder Tageszeit messen
    explanation: Sauerstoff, Temperatur und pH-Wert schwanken mit Ort und Uhrzeit. Nur gleiche Bedingungen machen Veränderungen erkennbar.
  - id: monitoring-04
    text: Womit entnimmt man eine Wasserprobe aus einer bestimmten Tiefe?
    answer: Mit einem Ruttner-Schöpfer
    distractors:
      - Mit einer Secchi-Scheibe
      - Mit einem Ekman-Bodengreifer
    explanation: Das offene Rohr wird abgesenkt und in der gewünschten Tiefe verschlossen, sodass sich die Probe nicht vermischt.
  - id: monitoring-05
    text: Wozu dient ein Bodengreifer?
    answer: Zum Entnehmen von Sediment samt Kleintieren
    distractors:
      - Zum Verankern von Laichhilfen auf dem Grund
      - Zum Messen der Strömung über der Sohle
    explanation: Er hebt eine bekannte Fläche des Grundes heraus. So lässt sich die Menge der Nährtiere abschätzen.
  - id: monitoring-06
    text: Warum muss ein elektrisches pH-Messgerät regelmäßig kalibriert werden?
    answer: Seine Elektrode verändert sich mit der Zeit
    distractors:
      - Der Neutralpunkt wechselt mit dem Luftdruck
      - Seine Skala gilt jeweils nur für eine Wasserhärte
    explanation: Ohne Abgleich mit Pufferlösungen bekannten pH-Werts zeigt das Gerät nach und nach falsche Werte.
  - id: monitoring-07
    text: Wann misst man, um den höchsten pH-Wert eines algenreichen Teiches zu erfassen?
    answer: Am späten Nachmittag
    distractors:
      - Kurz vor Sonnenaufgang
      - Gegen Mitternacht
    explanation: Bis dahin haben die Algen dem Wasser durch Photosynthese am meisten Kohlendioxid entzogen.
  - id: monitoring-08
    text: Was zeigen viele einsömmerige Fische einer nicht besetzten Art bei einer Bestandskontrolle?
    answer: Die Art pflanzt sich erfolgreich fort
    distractors:
      - Die Art ist auf Besatz angewiesen
      - Die Art hat ihre Laichplätze verloren
    explanation: Jungfische belegen eine natürliche Vermehrung. Besatz ist dann in der Regel überflüssig.
  - id: monitoring-09
    text: Wie arbeitet ein Zugnetz (eine Wade)?
    answer: Es umschließt Fische und wird eingeholt
    distractors:
      - Es steht fest und hält Fische in den Maschen
      - Es liegt beködert als Falle auf dem Grund
    explanation: Das Netz wird im Bogen ausgelegt und ans Ufer oder Boot gezogen. Die Fische sammeln sich lebend im Netzsack.
