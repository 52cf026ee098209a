area: 4
topic: Waidgerechtes Angeln
questions:
  - id: humane-fishing-01
    text: Was bedeutet waidgerechtes Angeln?
    answer: Fischen vermeidbare Schmerzen und Leiden ersparen
    distractors:
      - Mit möglichst wenig Aufwand möglichst viele Fische fangen
      - Stets das feinste Gerät verwenden
    explanation: Waidgerechtigkeit verbindet Achtung vor dem Tier mit Rücksicht auf die Natur und sinnvoller Verwertung des Fangs.
  - id: humane-fishing-02
    text: Wie lange soll ein Drill dauern?
    answer: So kurz wie möglich
    distractors:
      - Bis zur völligen Erschöpfung
      - Mindestens zehn Minuten
    explanation: Ein langer Drill übersäuert die Muskulatur und belastet den Fisch. Ausreichend starkes Gerät verkürzt ihn.
  - id: humane-fishing-03
    text: Warum fasst man einen lebenden Fisch mit nassen Händen an?
    answer: Um seine Schleimhaut zu schonen
    distractors:
      - Um seine Atmung zu verlangsamen
      - Um den eigenen Geruch zu verdecken
    explanation: Trockene Hände und Tücher reiben die Schleimschicht ab, die vor Pilzen und Bakterien schützt.
  - id: humane-fishing-04
    text: Was geschieht mit einem unverletzten, untermaßigen Fisch?
    answer: Er wird sofort schonend zurückgesetzt
    distractors:
      - Er wird bis zum Ende des Angeltags gehältert
      - Er wird als Köderfisch verwendet
    explanation: Man löst den Haken möglichst noch im Wasser und lässt den Fisch ohne Verzögerung frei.
  - id: humane-fishing-05
    text: Wie setzt man einen erschöpften Fisch im Fluss zurück?
    answer: Aufrecht mit dem Kopf gegen die Strömung halten
    distractors:
      - Mit Schwung in die Flussmitte werfen
      - In Seitenlage ins warme, stehende Flachwasser legen
    explanation: So strömt frisches Wasser über die Kiemen. Man lässt los, sobald der Fisch aus eigener Kraft wegschwimmt.
  - id: humane-fishing-06
    text: Ein lebensfähiger, geschonter Fisch hat den Haken tief geschluckt. Was schont ihn am meisten?
    answer: Das Vorfach dicht am Maul abschneiden
    distractors:
      - Den Haken mit einem Ruck herausziehen
      - Den Haken durch die Kiemen herausschneiden
    explanation: Gewaltsames Lösen verletzt Schlund und Kiemen. Ein verbliebener Einzelhaken wird oft abgestoßen oder eingekapselt.
  - id: humane-fishing-07
    text: Womit landet man einen größeren Fisch schonend?
    answer: Mit einem geräumigen Unterfangkescher
    distractors:
      - Mit einem spitzen Gaff
      - Durch zügiges Hochziehen an der Hauptschnur
    explanation: Der Kescher trägt das Gewicht gleichmäßig. Ein Gaff verletzt den Fisch so schwer, dass er nicht mehr zurückgesetzt werden kann.
  - id: humane-fishing-08
    text: Welches Keschernetz schont Haut und Flossen am besten?
    answer: Ein knotenloses, gummiertes Netz
    distractors:
      - Ein grob geknotetes Netz aus Hanf
      - Ein Geflecht aus verzinktem Draht
    explanation: Glatte Maschen scheuern kaum, und Haken verfangen sich darin weniger.
  - id: humane-fishing-09
    text: Wie wird ein Fisch richtig gekeschert?
    answer: Man führt ihn über das eingetauchte Netz
    distractors:
      - Man verfolgt ihn von hinten mit dem Netz
      - Man stülpt das Netz von oben über ihn
    explanation: Der Kescher liegt ruhig im Wasser und wird erst angehoben, wenn der Fisch mit dem Kopf voran darüber ist.
  - id: humane-fishing-10
    text: Welche Hilfsmittel müssen vor dem ersten Wurf bereitliegen?
    answer: Kescher, Maßband, Hakenlöser, Schlagholz, Messer
    distractors:
      - Waage, Kamera, Futterschleuder, Schirm, Echolot
      - Gaff, Handtuch, Rutenhalter, Schupper, Filetbrett
    explanation: Damit lässt sich jeder Fisch ohne Verzögerung landen, messen und entweder freilassen oder töten.
  - id: humane-fishing-11
    text: Welchen Vorteil hat ein Haken ohne Widerhaken?
    answer: Er lässt sich leicht und schonend lösen
    distractors:
      - Er hält auch bei lockerer Schnur sicherer
      - Er wird von kleinen Fischen nicht genommen
    explanation: Schonhaken verursachen kleinere Wunden. Ein Widerhaken lässt sich auch mit der Zange andrücken.
  - id: humane-fishing-12
    text: Wie vermeidet man beim Angeln mit Wurm, dass Fische tief schlucken?
    answer: Durch einen frühen Anhieb
    distractors:
      - Durch langes Abziehenlassen
      - Durch besonders kleine Haken
    explanation: Wer die Bissanzeige beobachtet und rechtzeitig anschlägt, hakt den Fisch meist vorn im Maul.
  - id: humane-fishing-13
    text: Was tut man, wenn an einer Stelle ständig untermaßige Fische beißen?
    answer: Den Platz wechseln oder größere Köder wählen
    distractors:
      - Kleinere Haken anbinden und weiterangeln
      - Die Jungfische bis zum Ende des Angelns hältern
    explanation: Jeder Fang belastet den Fisch. Größere Köder und Haken halten Jungfische fern.
  - id: humane-fishing-14
    text: Warum darf eine ausgelegte Angel nicht unbeaufsichtigt bleiben?
    answer: Ein gehakter Fisch würde unnötig lange leiden
    distractors:
      - Der Köder verliert sonst seinen Geruch
      - Die Schnur würde Wasser ziehen und an Tragkraft verlieren
    explanation: Ohne Aufsicht schlucken Fische tief oder setzen sich fest. Auch Wasservögel können an den Haken geraten.
  - id: humane-fishing-15
    text: Wie hält man einen schweren, lebenden Fisch kurz außerhalb des Wassers?
    answer: Waagerecht mit beiden Händen gestützt
    distractors:
      - Senkrecht an der Schwanzwurzel
      - Mit den Fingern in den Augenhöhlen
    explanation: Hängt der Körper frei, werden Wirbelsäule und Organe belastet. Augen und Kiemen berührt man nicht.
  - id: humane-fishing-16
    text: Wozu dient eine angefeuchtete Abhakmatte?
    answer: Sie schützt den Fisch vor hartem Boden
    distractors:
      - Sie betäubt den Fisch durch ihre Kälte
      - Sie versorgt die Kiemen mit Sauerstoff
    explanation: Auf Steinen, Sand oder trockenem Gras verliert ein schlagender Fisch Schleim und Schuppen.
  - id: humane-fishing-17
    text: Warum ist sehr feines Gerät beim Angeln auf große Fische nicht waidgerecht?
    answer: Es verlängert den Drill und führt zu Abrissen
    distractors:
      - Es verscheucht durch sein Schwingen die kleineren Fische
      - Es treibt den Haken zu tief ins Maul
    explanation: Abgerissene Fische schleppen Haken und Schnur mit sich. Das Gerät richtet sich nach dem größten zu erwartenden Fisch.
  - id: humane-fishing-18
    text: Warum angelt man nicht in großer Tiefe, wo viele untermaßige Zander stehen?
    answer: Sie überleben das Zurücksetzen oft nicht
    distractors:
      - Sie beschädigen dort das Vorfach besonders häufig
      - Sie nehmen in der Tiefe mehr Schadstoffe auf
    explanation: Beim Hochdrillen überdehnt sich ihre geschlossene Schwimmblase, und innere Organe werden verletzt.
  - id: humane-fishing-19
    text: Warum verzichtet man bei großer Hitze auf das Angeln in Forellenbächen?
    answer: Die Fische erholen sich im warmen Wasser schlecht
    distractors:
      - Die Fische laichen bei Hitze im Flachwasser
      - Die Fische sind bei Hitze für Menschen giftig
    explanation: Warmes Wasser enthält wenig Sauerstoff. Zurückgesetzte Fische überstehen den Drill dann oft nicht.
  - id: humane-fishing-20
    text: Was ist zu tun, wenn man einen gefangenen Fisch nicht sicher bestimmen kann?
    answer: Ihn schonend wieder freilassen
    distractors:
      - Ihn töten und zu Hause bestimmen
      - Ihn zum Vergleich im Eimer mitnehmen
    explanation: Er könnte zu einer geschützten Art gehören oder Schonzeit haben. Artenkenntnis ist Voraussetzung des Angelns.
  - id: humane-fishing-21
    text: Wann beendet ein waidgerechter Angler die Entnahme spätestens?
    answer: Wenn Eigenbedarf oder Fanglimit erreicht sind
    distractors:
      - Wenn im Setzkescher kein weiterer Fisch Platz findet
      - Wenn die Köder aufgebraucht sind
    explanation: Man entnimmt nur, was erlaubt ist und sinnvoll verwertet werden kann.
  - id: humane-fishing-22
    text: Warum wird ein Köderfisch vor dem Anködern getötet?
    answer: Lebend würde er am Haken lange leiden
    distractors:
      - Tot bleibt er am Haken länger frisch
      - Lebend würde er Raubfische verscheuchen
    explanation: Tote Köderfische und Kunstköder fangen ebenfalls. Auch ein Köderfisch wird vor dem Töten betäubt.
  - id: humane-fishing-23
    text: Wie verhält man sich, wenn Fische sichtbar auf dem Laichplatz stehen?
    answer: Man lässt sie in Ruhe und angelt anderswo
    distractors:
      - Man wirft sie gezielt mit auffälligen Reizködern an
      - Man treibt sie watend ins Tiefe
    explanation: Laichende Fische sind leicht zu stören. Wird ein nestbewachender Zander gefangen, geht sein Gelege meist verloren.
  - id: humane-fishing-24
    text: Was ist vor dem Angeln von einer hohen Mauer zu klären?
    answer: Wie sich ein Fisch sicher landen lässt
    distractors:
      - Wie weit sich von dort werfen lässt
      - Wie viel Futter sich einbringen lässt
    explanation: Ohne langen Kescher, Spundwandkescher oder Abstieg zum Wasser ist der Platz ungeeignet.
  - id: humane-fishing-25
    text: Wozu dient eine Rachensperre?
    answer: Sie hält das Raubfischmaul beim Hakenlösen offen
    distractors:
      - Sie hindert den Raubfisch am Verschlucken des Köders
      - Sie verschließt die Kiemen beim Transport
    explanation: Spitze Enden verletzen das Maul. Bei Fischen, die zurückgesetzt werden, arbeitet man besser nur mit einer langen Zange.
  - id: humane-fishing-26
    text: Warum soll eine Grundmontage das Blei bei Schnurbruch freigeben?
    answer: Damit der Fisch es nicht mitschleppen muss
    distractors:
      - Damit das Vorfach am Grund schneller verrotten kann
      - Damit der Haken tiefer eindringen kann
    explanation: Ein fest verbundenes Blei kann sich verfangen und den abgerissenen Fisch am Grund fesseln.
  - id: humane-fishing-27
    text: Warum ist das absichtliche Haken von Fischen am Körper nicht waidgerecht?
    answer: Es reißt schwere Wunden und trifft wahllos
    distractors:
      - Es macht die Haken zu schnell stumpf
      - Es lockt durch das Blut zu viele Raubfische an den Platz
    explanation: Beim sogenannten Reißen entkommen viele Fische verletzt. Ein Fisch soll den Köder selbst mit dem Maul nehmen.
  - id: humane-fishing-28
    text: Was schadet einem Fisch, der zurückgesetzt werden muss, am meisten?
    answer: Langes Hantieren an der Luft
    distractors:
      - Abhaken im flachen Wasser
      - Kurzes Ruhen im Kescher
    explanation: An der Luft verkleben die Kiemenblättchen, und der Fisch bekommt kaum Sauerstoff. Fotos rechtfertigen keine Verzögerung.
  - id: humane-fishing-29
    text: Warum verwendet man für Friedfische keine Drillinge?
    answer: Sie verletzen das kleine Maul unnötig schwer
    distractors:
      - Sie sind für weiche Köder wie Teig und Brot zu leicht
      - Sie rosten im Schlamm zu schnell
    explanation: Ein Einzelhaken hält im zähen Friedfischmaul sicher und lässt sich leicht lösen.
  - id: humane-fishing-30
    text: Warum hängt man einen lebenden Fisch zum Wiegen nicht am Kiemendeckel auf?
    answer: Kiemen und Wirbelsäule nehmen Schaden
    distractors:
      - Die Waage zeigt dann ein zu hohes Gewicht an
      - Der Fisch verliert dadurch seine Färbung
    explanation: Ohne den Auftrieb des Wassers lastet das ganze Gewicht auf einer Stelle. Kiemenverletzungen bluten stark und sind oft tödlich.
  - id: humane-fishing-31
    text: Warum ist es nicht waidgerecht, Fische allein für ein Foto zu fangen?
    answer: Sie leiden ohne vernünftigen Grund
    distractors:
      - Der Bestand verbuttet dadurch schneller
      - Fremde Arten breiten sich dadurch aus
    explanation: Angeln ist durch Nahrungserwerb oder Hege gerechtfertigt. Bloße Freude an Drill und Trophäe genügt dafür nicht.
