area: 2
topic: Barteln und Flossen
questions:
  - id: barbels-and-fins-01
    text: Wie viele Barteln hat der Karpfen?
    answer: Vier
    distractors:
      - Zwei
      - Sechs
    explanation: Zwei kurze und zwei längere Barteln sitzen an der Oberlippe und in den Maulwinkeln.
  - id: barbels-and-fins-02
    text: Wie viele Barteln trägt der Wels?
    answer: Sechs
    distractors:
      - Vier
      - Acht
    explanation: Zwei lange sitzen am Oberkiefer, vier kurze an der Unterseite des Kopfes.
  - id: barbels-and-fins-03
    text: Welcher Fisch hat genau zwei Barteln?
    answer: Schleie
    distractors:
      - Barbe
      - Karausche
    explanation: Die Schleie trägt in jedem Maulwinkel eine kurze Bartel. Die Barbe hat vier, die Karausche keine.
  - id: barbels-and-fins-04
    text: Welcher Süßwasserfisch trägt eine einzelne Bartel am Kinn?
    answer: Quappe
    distractors:
      - Zwergwels
      - Gründling
    explanation: Die Kinnbartel zeigt ihre Verwandtschaft mit dem Dorsch.
  - id: barbels-and-fins-05
    text: Welcher heimische Fisch hat zehn Barteln?
    answer: Schlammpeitzger
    distractors:
      - Steinbeißer
      - Schmerle
    explanation: Schmerle und Steinbeißer haben nur sechs Barteln.
  - id: barbels-and-fins-06
    text: Wie unterscheidet man eine junge Barbe vom Gründling?
    answer: Sie hat vier statt zwei Barteln
    distractors:
      - Sie hat zwei statt sechs Barteln
      - Sie hat eine kleine Fettflosse
    explanation: Beide leben am Grund und sind als Jungfische gefleckt. Die Zahl der Barteln trennt sie sicher.
  - id: barbels-and-fins-07
    text: Welche Gruppe besteht nur aus Fischen mit Barteln?
    answer: Barbe, Schleie, Gründling
    distractors:
      - Karpfen, Brachse, Nase
      - Wels, Quappe, Groppe
    explanation: Brachse, Nase und Groppe leben zwar am Grund, haben aber keine Barteln.
  - id: barbels-and-fins-08
    text: Woran unterscheidet man die Karausche sicher vom Karpfen?
    answer: An den fehlenden Barteln
    distractors:
      - An der zweiten Rückenflosse
      - An den Kammschuppen
    explanation: Karausche und Giebel haben wie der Karpfen eine lange Rückenflosse, aber keine Barteln.
  - id: barbels-and-fins-09
    text: Wo sitzen die vier Barteln der Störe?
    answer: In einer Querreihe vor dem Maul
    distractors:
      - Paarweise in den Maulwinkeln
      - Hintereinander am Kinn
    explanation: Mit ihnen ertastet der Stör Bodentiere, die er mit dem vorstülpbaren Maul aufsaugt.
  - id: barbels-and-fins-10
    text: Welche Gruppe besteht nur aus Fischen mit Fettflosse?
    answer: Äsche, Huchen, Renke
    distractors:
      - Lachs, Döbel, Saibling
      - Forelle, Hecht, Stint
    explanation: Alle Lachsartigen tragen eine Fettflosse. Karpfenfischen und dem Hecht fehlt sie.
  - id: barbels-and-fins-11
    text: Welcher Fisch hat eine Fettflosse, obwohl er kein Salmonide ist?
    answer: Zwergwels
    distractors:
      - Kaulbarsch
      - Maifisch
    explanation: Fettflosse und acht Barteln unterscheiden den Zwergwels von einem jungen Wels.
  - id: barbels-and-fins-12
    text: Welche Flossen fehlen dem Aal?
    answer: Die Bauchflossen
    distractors:
      - Die Brustflossen
      - Alle paarigen Flossen
    explanation: Hinter den kleinen Kiemenöffnungen sitzen Brustflossen. Bauchflossen hat der Aal nicht.
  - id: barbels-and-fins-13
    text: Welche Fische haben zwei Rückenflossen mit Strahlen?
    answer: Zander und Flussbarsch
    distractors:
      - Hecht und Rapfen
      - Karpfen und Schleie
    explanation: Bei diesen Barschartigen trägt die vordere Rückenflosse Stachelstrahlen, die hintere überwiegend Weichstrahlen.
  - id: barbels-and-fins-14
    text: Welcher Fisch hat zwei Rückenflossen ohne Stachelstrahlen?
    answer: Quappe
    distractors:
      - Zander
      - Zingel
    explanation: Wie bei den Dorschen im Meer sind alle Flossenstrahlen der Quappe weich.
  - id: barbels-and-fins-15
    text: Bei welchem Fisch nennt man die Rückenflosse Fahne?
    answer: Äsche
    distractors:
      - Barbe
      - Huchen
    explanation: Die Fahne ist beim Milchner besonders groß und hinten lang ausgezogen.
  - id: barbels-and-fins-16
    text: Wo sitzt die Rückenflosse des Hechts?
    answer: Weit hinten über der Afterflosse
    distractors:
      - Mittig über den Bauchflossen
      - Vorn über den Brustflossen
    explanation: Diese Anordnung gibt dem Stoßräuber viel Schub für den Angriff aus dem Stand.
  - id: barbels-and-fins-17
    text: Wie sehen Rücken- und Afterflosse des Welses aus?
    answer: Rückenflosse winzig, Afterflosse sehr lang
    distractors:
      - Rückenflosse sehr lang, Afterflosse winzig
      - Beide etwa gleich lang und stachelig
    explanation: Die Afterflosse reicht über mehr als die halbe Körperlänge bis zur Schwanzflosse.
  - id: barbels-and-fins-18
    text: Woran erkennt man den Milchner der Schleie?
    answer: An großen Bauchflossen mit verdicktem Strahl
    distractors:
      - An einem hakenförmig gebogenen Unterkiefer
      - An einer fahnenartig hohen Rückenflosse
    explanation: Bei der Schleie lassen sich die Geschlechter so das ganze Jahr über unterscheiden.
  - id: barbels-and-fins-19
    text: Welcher Fisch hat einen gesägten Hartstrahl vorn in der Rückenflosse?
    answer: Karpfen
    distractors:
      - Schleie
      - Rotauge
    explanation: Der Sägestrahl verfängt sich leicht im Keschernetz. Auch Giebel und Barbe besitzen einen.
  - id: barbels-and-fins-20
    text: Wie ist die Schwanzflosse der Störe geformt?
    answer: Der obere Lappen ist länger
    distractors:
      - Der untere Lappen ist länger
      - Beide Lappen sind gleich lang
    explanation: Wie bei Haien zieht die Wirbelsäule in den oberen Teil der Flosse hinein.
  - id: barbels-and-fins-21
    text: Wodurch unterscheiden sich eingewanderte Grundeln von der Groppe?
    answer: Ihre Bauchflossen sind verwachsen
    distractors:
      - Sie haben eine Fettflosse
      - Sie tragen Barteln in den Maulwinkeln
    explanation: Bei Grundeln bilden die Bauchflossen eine Saugscheibe. Die heimische Groppe hat zwei getrennte Bauchflossen.
  - id: barbels-and-fins-22
    text: Wo trägt der Flussbarsch einen auffälligen schwarzen Fleck?
    answer: Am Ende der ersten Rückenflosse
    distractors:
      - In der Mitte der Schwanzflosse
      - Am Ansatz der Afterflosse
    explanation: Dieser Fleck fehlt dem Zander, dessen Rückenflossen Reihen kleiner Punkte tragen.
  - id: barbels-and-fins-23
    text: Bei welchem Fisch gehen beide Rückenflossen ineinander über?
    answer: Kaulbarsch
    distractors:
      - Flussbarsch
      - Streber
    explanation: Kaulbarsch und Schrätzer haben eine zusammenhängende Rückenflosse. Bei Flussbarsch, Zingel und Streber ist sie geteilt.
  - id: barbels-and-fins-24
    text: Welcher Fisch hat eine abgerundete Schwanzflosse?
    answer: Quappe
    distractors:
      - Brachse
      - Rapfen
    explanation: Runde Schwanzflossen sind typisch für langsame Bodenfische. Brachse und Rapfen haben tief gegabelte.
  - id: barbels-and-fins-25
    text: Woran erkennt man Saiblinge?
    answer: Am weißen Vorderrand der unteren Flossen
    distractors:
      - An der fehlenden Fettflosse
      - An den großen, auffallend dunkel gerandeten Schuppen
    explanation: Brust-, Bauch- und Afterflosse sind hell gesäumt. Beim Bachsaibling folgt auf das Weiß ein schwarzer Streifen.
  - id: barbels-and-fins-26
    text: Welcher dieser Karpfenfische hat die längste Afterflosse?
    answer: Brachse
    distractors:
      - Karpfen
      - Döbel
    explanation: Die Afterflosse der Brachse hat über 20 Strahlen. Beim Karpfen ist stattdessen die Rückenflosse lang.
  - id: barbels-and-fins-27
    text: Wozu sind die Bauchflossen des Stichlings umgebildet?
    answer: Zu Stacheln
    distractors:
      - Zu Tastfäden
      - Zu Saugnäpfen
    explanation: Aufgestellte Rücken- und Bauchstacheln machen ihn für Räuber schwer zu schlucken.
  - id: barbels-and-fins-28
    text: Welcher Fisch hat nur eine Rückenflosse und keine Fettflosse?
    answer: Rapfen
    distractors:
      - Huchen
      - Zander
    explanation: Wie alle Karpfenfische hat der Rapfen eine einzige Rückenflosse.
  - id: barbels-and-fins-29
    text: Wie viele Barteln hat die Bachschmerle?
    answer: Sechs
    distractors:
      - Zwei
      - Zehn
    explanation: Alle sechs sitzen am Oberkiefer. Der ähnlich gefärbte Gründling hat nur zwei.
  - id: barbels-and-fins-30
    text: Welche Farbe haben Bauch- und Afterflosse des Flussbarsches?
    answer: Rötlich
    distractors:
      - Tiefschwarz
      - Blaugrau
    explanation: Beim Zander sind diese Flossen blass. Auch die Schwanzflosse des Barsches ist unten oft rot.
  - id: barbels-and-fins-31
    text: Welcher Karpfenfisch hat eine lange Rückenflosse und eine kurze Afterflosse?
    answer: Giebel
    distractors:
      - Güster
      - Zährte
    explanation: Eine lange Rückenflosse haben Karpfen, Karausche und Giebel. Bei Güster und Zährte ist die Afterflosse lang.
  - id: barbels-and-fins-32
    text: Bei welchem Fisch sitzen die Bauchflossen an der Kehle?
    answer: Quappe
    distractors:
      - Schleie
      - Huchen
    explanation: Ihre schmalen Bauchflossen stehen noch vor den Brustflossen, wie bei den Dorschen.
