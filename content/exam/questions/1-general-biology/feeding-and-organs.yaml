area: 1
topic: Ernährung und innere Organe
questions:
  - id: feeding-and-organs-01
    text: Worauf deutet ein unterständiges Maul hin?
    answer: Auf Nahrungssuche am Grund
    distractors:
      - Auf Jagd an der Oberfläche
      - Auf Planktonfang im Freiwasser
    explanation: Das Maul öffnet sich nach unten, wie bei Barbe, Nase und Gründling.
  - id: feeding-and-organs-02
    text: Wie ist ein oberständiges Maul gebaut?
    answer: Der Unterkiefer ragt weiter vor
    distractors:
      - Der Oberkiefer ragt weiter vor
      - Beide Kiefer sind gleich lang
    explanation: Die Maulspalte weist nach oben. Ukelei und Rotfeder nehmen so leicht Nahrung von der Oberfläche.
  - id: feeding-and-organs-03
    text: Wie heißt die Maulstellung bei gleich langen Kiefern?
    answer: Endständig
    distractors:
      - Oberständig
      - Unterständig
    explanation: Ein endständiges Maul öffnet sich nach vorn, etwa bei Döbel und Flussbarsch.
  - id: feeding-and-organs-04
    text: Wozu dient das vorstülpbare Rüsselmaul von Brachse und Karpfen?
    answer: Zum Einsaugen von Bodentieren
    distractors:
      - Zum Festsaugen an Steinen
      - Zum Abschaben von Algen
    explanation: Die Fische saugen Schlamm ein, behalten Larven und Würmer und spucken den Rest aus.
  - id: feeding-and-organs-05
    text: Welche Fische zerkleinern ihre Nahrung mit Schlundzähnen?
    answer: Karpfenfische
    distractors:
      - Lachsfische
      - Neunaugen
    explanation: Karpfenfische haben zahnlose Kiefer. Form und Anordnung ihrer Schlundzähne helfen bei der Artbestimmung.
  - id: feeding-and-organs-06
    text: Wo sitzen die Schlundzähne?
    answer: Auf dem umgebildeten fünften Kiemenbogen
    distractors:
      - Auf dem vorderen Rand des Unterkiefers
      - Auf der Innenseite der Kiemendeckel
    explanation: Die Schlundknochen liegen hinter den Kiemen. Ihre Zähne arbeiten gegen eine Kauplatte am Schädel.
  - id: feeding-and-organs-07
    text: Wozu dienen die spitzen Zähne der Raubfische?
    answer: Zum Festhalten der Beute
    distractors:
      - Zum Zerkauen der Beute
      - Zum Entschuppen der Beute
    explanation: Heimische Raubfische schlucken ihre Beute ganz. Nach hinten gerichtete Zähne verhindern das Entkommen.
  - id: feeding-and-organs-08
    text: Wo liegt das Pflugscharbein?
    answer: Im Gaumendach
    distractors:
      - Im Schultergürtel
      - In der Schwanzwurzel
    explanation: Seine Form und Bezahnung sind ein wichtiges Bestimmungsmerkmal der Salmoniden.
  - id: feeding-and-organs-09
    text: Was sind Hechel- oder Bürstenzähne?
    answer: Viele kleine, dicht stehende Zähne
    distractors:
      - Einzelne lange Zähne an der Kieferspitze
      - Breite Mahlzähne tief im Schlund
    explanation: Wels und Flussbarsch halten ihre Beute mit solchen rauen Zahnfeldern fest.
  - id: feeding-and-organs-10
    text: Welche Fische haben keinen Magen?
    answer: Karpfen und Schleie
    distractors:
      - Hecht und Zander
      - Forelle und Äsche
    explanation: Allen Karpfenfischen fehlt der Magen. Sie verdauen im Darm und fressen häufig kleine Mengen.
  - id: feeding-and-organs-11
    text: Wie ist der Verdauungstrakt eines typischen Raubfisches gebaut?
    answer: Dehnbarer Magen, kurzer Darm
    distractors:
      - Kleiner Magen, sehr langer Darm
      - Kein Magen, gewundener Darm
    explanation: Große Beute wird im Magen mit Säure zersetzt. Für die leicht verdauliche Fleischkost genügt ein kurzer Darm.
  - id: feeding-and-organs-12
    text: Welche Fische haben im Verhältnis zum Körper den längsten Darm?
    answer: Pflanzenfresser
    distractors:
      - Fischfresser
      - Insektenfresser
    explanation: Pflanzenkost ist schwer aufzuschließen. Der Darm des Silberkarpfens misst ein Mehrfaches der Körperlänge.
  - id: feeding-and-organs-13
    text: Was sind Pylorusanhänge?
    answer: Blindschläuche am Magenausgang
    distractors:
      - Bandwürmer in der Leibeshöhle
      - Hautlappen an der Afteröffnung
    explanation: Sie vergrößern die Verdauungsfläche. Salmoniden haben viele davon, Karpfenfische keine.
  - id: feeding-and-organs-14
    text: Welches Organ bildet die Gallenflüssigkeit?
    answer: Leber
    distractors:
      - Milz
      - Niere
    explanation: Die Leber bildet die Galle, die Gallenblase speichert sie und gibt sie in den Darm ab.
  - id: feeding-and-organs-15
    text: Wobei hilft die Galle?
    answer: Bei der Fettverdauung
    distractors:
      - Bei der Blutbildung
      - Beim Druckausgleich
    explanation: Galle verteilt Fett in feine Tröpfchen, die der Darm aufnehmen kann.
  - id: feeding-and-organs-16
    text: Woran erkennt man beim Ausnehmen die Gallenblase?
    answer: Als grünliches Bläschen an der Leber
    distractors:
      - Als silbrigen Sack am Rückgrat
      - Als dunkelroten Knoten am Enddarm
    explanation: Sie sollte unverletzt bleiben, denn auslaufende Galle macht das Fleisch bitter.
  - id: feeding-and-organs-17
    text: Welches Organ speichert Nährstoffe und entgiftet das Blut?
    answer: Die Leber
    distractors:
      - Die Gallenblase
      - Das Herz
    explanation: Die Leber ist die größte Drüse des Fisches und lagert Fett und Glykogen ein.
  - id: feeding-and-organs-18
    text: Wo liegt die Niere der Fische?
    answer: Direkt unter der Wirbelsäule
    distractors:
      - Zwischen Herz und Leber
      - An der Bauchwand vor dem After
    explanation: Sie zieht als dunkelroter Streifen über der Schwimmblase entlang und wird beim Ausnehmen herausgeschabt.
  - id: feeding-and-organs-19
    text: Welche Aufgabe hat die Niere eines Süßwasserfisches?
    answer: Überschüssiges Wasser ausscheiden
    distractors:
      - Verdauungssäfte bilden
      - Gas für die Schwimmblase bilden
    explanation: Ständig dringt Wasser in den salzreicheren Körper ein. Die Niere gibt es als stark verdünnten Harn ab.
  - id: feeding-and-organs-20
    text: Warum müssen Knochenfische im Meer trinken?
    answer: Sie verlieren Wasser an die salzige Umgebung
    distractors:
      - Sie decken damit ihren Bedarf an Sauerstoff
      - Sie müssen ihre Schwimmblase damit füllen
    explanation: Meerwasser ist salziger als ihr Blut und entzieht dem Körper Wasser. Das aufgenommene Salz geben sie über die Kiemen ab.
  - id: feeding-and-organs-21
    text: Wofür ist die Milz zuständig?
    answer: Für Bildung und Abbau von Blutzellen
    distractors:
      - Für die Bildung der Samenflüssigkeit
      - Für die Speicherung von Gallensaft
    explanation: Die kleine, dunkelrote Milz liegt am Darm und dient auch der Abwehr von Krankheitserregern.
  - id: feeding-and-organs-22
    text: Wo gelangen die Nährstoffe hauptsächlich ins Blut?
    answer: Im Darm
    distractors:
      - Im Magen
      - Im Schlund
    explanation: Die Darmwand nimmt die zerlegte Nahrung auf. Verdauungsenzyme liefert vor allem die Bauchspeicheldrüse.
  - id: feeding-and-organs-23
    text: Was bezeichnet der Fischer als Waidloch?
    answer: Die Afteröffnung
    distractors:
      - Die Kiemenspalte
      - Die Nasengrube
    explanation: Das Waidloch liegt vor der Afterflosse. Dicht dahinter münden Harn- und Geschlechtswege.
  - id: feeding-and-organs-24
    text: Welche Aufgabe haben die Kiemenreusendornen?
    answer: Sie halten Nahrungsteilchen zurück
    distractors:
      - Sie nehmen Sauerstoff ins Blut auf
      - Sie verriegeln die Kiemendeckel
    explanation: Sie sitzen innen an den Kiemenbögen. Bei Planktonfressern wie Renken sind sie lang und stehen dicht.
  - id: feeding-and-organs-25
    text: Wovon ernähren sich die meisten Friedfische überwiegend?
    answer: Von wirbellosen Kleintieren
    distractors:
      - Von Schilf und Seerosen
      - Von Fröschen und Fischen
    explanation: Friedfische fressen vor allem Insektenlarven, Würmer, Schnecken und Plankton. Reine Pflanzenfresser sind selten.
  - id: feeding-and-organs-26
    text: Was ist Anflugnahrung?
    answer: Insekten, die auf das Wasser fallen
    distractors:
      - Larven, die über den Grund treiben
      - Pollen, die der Wind ins Wasser weht
    explanation: Forelle, Äsche, Döbel und Ukelei nehmen solche Beute von der Oberfläche.
  - id: feeding-and-organs-27
    text: Was bedeutet Kannibalismus bei Fischen?
    answer: Das Fressen von Artgenossen
    distractors:
      - Das Fressen von toten Tieren
      - Das Fressen fremden Laichs
    explanation: Hecht und Barsch erbeuten regelmäßig kleinere Tiere der eigenen Art und begrenzen so ihren Bestand.
  - id: feeding-and-organs-28
    text: Wie verändert sich die Verdauung eines Karpfens in kaltem Wasser?
    answer: Sie wird langsamer
    distractors:
      - Sie wird schneller
      - Sie bleibt unverändert
    explanation: Mit der Temperatur sinkt der Stoffwechsel. Im Winter frisst der Karpfen deshalb kaum.
  - id: feeding-and-organs-29
    text: Wie verschlingt ein Hecht einen Beutefisch gewöhnlich?
    answer: Ganz und mit dem Kopf voran
    distractors:
      - Ganz und mit dem Schwanz voran
      - In mehreren abgebissenen Stücken
    explanation: Er packt die Beute quer und dreht sie. So legen sich Flossen und Stacheln beim Schlucken an.
  - id: feeding-and-organs-30
    text: Was geschieht, wenn ein Hecht einen Zahn verliert?
    answer: Ein neuer Zahn wächst nach
    distractors:
      - Die Lücke bleibt lebenslang
      - Der Nachbarzahn wird breiter
    explanation: Fische ersetzen ihre Zähne das ganze Leben lang.
  - id: feeding-and-organs-31
    text: Über welches Organ scheiden Fische den größten Teil ihres Ammoniaks aus?
    answer: Über die Kiemen
    distractors:
      - Über die Gallenblase
      - Über den Enddarm
    explanation: Das giftige Abbauprodukt von Eiweiß geht an den Kiemen direkt ins Wasser über.
  - id: feeding-and-organs-32
    text: Was versteht man unter Gründeln?
    answer: Das Durchwühlen des Bodens nach Futter
    distractors:
      - Das Überwintern in tiefen Mulden
      - Das Scheuern des Körpers an Steinen
    explanation: Gründelnde Karpfen, Schleien und Brachsen verraten sich durch Blasen und Schlammwolken.
  - id: feeding-and-organs-33
    text: Welches Organ füllt bei einem laichreifen Rogner den größten Teil der Leibeshöhle?
    answer: Die Eierstöcke
    distractors:
      - Die Schwimmblase
      - Die Leberlappen
    explanation: Der Rogen kann ein Fünftel des Körpergewichts ausmachen und wölbt den Bauch deutlich.
