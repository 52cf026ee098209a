area: 4
topic: Landen und Umgang mit lebenden Fischen
questions:
  - id: landing-and-live-fish-01
    text: Wo liegen die Finger beim Kiemendeckelgriff am Hecht?
    answer: Innen am Deckel, ohne die Bögen zu berühren
    distractors:
      - Zwischen den Kiemenbögen, dicht am Schlund
      - Außen auf beiden Deckeln, fest zusammengedrückt
    explanation: Die Finger gleiten am Deckel nach vorn zum Unterkiefer. So bleiben die Kiemen heil, und die Hand meidet die scharfen Reusenzähne.
  - id: landing-and-live-fish-02
    text: Wie fasst man einen Barsch, ohne sich zu stechen?
    answer: Man legt die Rückenflosse zum Schwanz hin um
    distractors:
      - Man drückt die Rückenflosse zum Kopf hin
      - Man umgreift ihn von hinten an den Kiemendeckeln
    explanation: Vom Kopf her angelegt, können sich die Stachelstrahlen unter der nassen Hand nicht aufrichten.
  - id: landing-and-live-fish-03
    text: Welcher Fisch wird von Hand mit einem Griff in den Unterkiefer gelandet?
    answer: Wels
    distractors:
      - Hecht
      - Zander
    explanation: Seine feinen Bürstenzähne erlauben den Griff mit einem Handschuh. Hecht und Zander haben dafür zu lange Zähne.
  - id: landing-and-live-fish-04
    text: Welcher Fisch lässt sich wegen seiner steifen Schwanzflosse gut an der Schwanzwurzel halten?
    answer: Lachs
    distractors:
      - Aal
      - Quappe
    explanation: Die festen Außenstrahlen verhindern, dass die Hand abrutscht. Die zweite Hand stützt den Körper.
  - id: landing-and-live-fish-05
    text: Warum ist ein Gaff ungeeignet, wenn ein Fisch untermaßig sein könnte?
    answer: Es verletzt ihn schwer
    distractors:
      - Es verlängert den Drill
      - Es verfälscht das Längenmaß
    explanation: Der Landehaken dringt in den Körper ein. Ein so gelandeter Fisch kann nicht mehr lebensfähig zurückgesetzt werden.
  - id: landing-and-live-fish-06
    text: Wie hält man einen glitschigen Aal, der entnommen wird, sicher fest?
    answer: Mit einem rauen Tuch hinter dem Kopf
    distractors:
      - Mit nasser Hand an der Schwanzspitze
      - Mit zwei Fingern in der Körpermitte
    explanation: Das Tuch gibt auf dem Schleim Halt, sodass der Aal rasch getötet werden kann.
  - id: landing-and-live-fish-07
    text: Wann führt man einen gehakten Fisch zum Kescher?
    answer: Wenn seine Fluchten deutlich nachlassen
    distractors:
      - Während seiner ersten kräftigen Flucht
      - Sobald er erstmals an der Oberfläche springt
    explanation: Ein zu früher Versuch führt leicht zum Abriss. Bis zur völligen Erschöpfung darf der Drill aber nicht dauern.
  - id: landing-and-live-fish-08
    text: Warum hebt man einen schweren Fisch nicht an der Schnur aus dem Wasser?
    answer: Der Haken kann ausreißen und der Fisch stürzen
    distractors:
      - Die Schwimmblase kann durch den Zug platzen
      - Die Seitenlinie wird durch die Schnur gereizt
    explanation: An der Luft fehlt der Auftrieb, und das ganze Gewicht hängt am Maul und am Vorfach.
  - id: landing-and-live-fish-09
    text: Wo löst man den Haken eines offensichtlich untermaßigen Fisches am schonendsten?
    answer: Noch im Wasser
    distractors:
      - Im trockenen Ufergras
      - Auf den Planken des Stegs
    explanation: Der Fisch kann weiteratmen, und seine Schleimhaut berührt keine trockene Fläche.
  - id: landing-and-live-fish-10
    text: Wie benutzt man einen stabförmigen Hakenlöser?
    answer: An der Schnur zum Haken führen und ihn zurückdrücken
    distractors:
      - Von außen gegen die Hakenspitze setzen und ihn drehen
      - Die Schnur darum wickeln und den Haken herausziehen
    explanation: Die gespannte Schnur leitet den Löser zum Hakenbogen. Ein kurzer Druck gegen die Einstichrichtung befreit die Spitze.
  - id: landing-and-live-fish-11
    text: Warum ersetzt man Drillinge an Kunstködern gern durch Einzelhaken?
    answer: Sie verursachen weniger Wunden
    distractors:
      - Sie fassen tiefer im Schlund
      - Sie machen das Keschern unnötig
    explanation: Eine einzige Spitze lässt sich schneller lösen und verfängt sich seltener in Auge, Kiemen oder Kescher.
  - id: landing-and-live-fish-12
    text: Wonach wählt man die Gerätestärke aus Sicht des Tierschutzes?
    answer: Nach dem größten zu erwartenden Fisch
    distractors:
      - Nach dem kleinsten maßigen Zielfisch
      - Nach der größtmöglichen Wurfweite
    explanation: Auch ein starker Fisch, der an dieser Stelle auf den Köder beißen kann, muss sich zügig und ohne Abriss landen lassen.
  - id: landing-and-live-fish-13
    text: Was kann das Hältern geangelter Fische rechtfertigen, wo es erlaubt ist?
    answer: Das Frischhalten für den Verzehr
    distractors:
      - Das Vorzeigen am Ende des Angeltags
      - Der spätere Tausch gegen größere Fische
    explanation: Hältern belastet die Fische und braucht deshalb einen vernünftigen Grund. Schau und Auslese sind keiner.
  - id: landing-and-live-fish-14
    text: Welche Fische gehören auch dort nicht in den Setzkescher, wo er erlaubt ist?
    answer: Untermaßige und geschonte Fische
    distractors:
      - Maßige Rotaugen für den Verzehr
      - Maßige Brachsen für den Verzehr
    explanation: Gehältert wird nur, was entnommen und verwertet werden darf. Alles andere würde grundlos belastet.
  - id: landing-and-live-fish-15
    text: Warum soll ein stundenlang gehälterter Fisch nicht wieder freigelassen werden?
    answer: Er hätte grundlos gelitten und kann erkranken
    distractors:
      - Er findet seinen alten Standplatz nicht wieder
      - Er verliert im Netz seine Fähigkeit zu laichen
    explanation: Ohne Verwertung fehlt der Grund für die Hälterung. Stress und Hautschäden führen zudem oft erst später zu Infektionen.
  - id: landing-and-live-fish-16
    text: Was tut man mit einem stark blutenden, maßigen Fisch außerhalb der Schonzeit, den man verwerten darf?
    answer: Ihn sofort betäuben und töten
    distractors:
      - Ihn zur Erholung im Netz hältern
      - Ihn in einem Eimer beobachten
    explanation: Einen verletzten Fisch lebend aufzubewahren, verlängert nur sein Leiden.
  - id: landing-and-live-fish-17
    text: Welche Fische brauchen beim Transport je Kilogramm das meiste Wasser?
    answer: Forellen
    distractors:
      - Karpfen
      - Schleien
    explanation: Salmoniden haben einen hohen Sauerstoffbedarf und dürfen deshalb nur in geringer Dichte befördert werden.
  - id: landing-and-live-fish-18
    text: Welcher Stoff reichert sich bei einem langen Transport im Wasser an und kann Fische vergiften?
    answer: Ammoniak
    distractors:
      - Calcium
      - Eisenocker
    explanation: Fische scheiden ihn ständig aus. In wenig Wasser steigt seine Konzentration rasch.
  - id: landing-and-live-fish-19
    text: Womit füllt man den Gasraum eines Transportbeutels für Fischbrut?
    answer: Mit Sauerstoff
    distractors:
      - Mit Kohlendioxid
      - Mit Stickstoff
    explanation: Aus dem Gaspolster löst sich während der Fahrt laufend Sauerstoff im Wasser nach.
