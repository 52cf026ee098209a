area: 2
topic: Körpermerkmale
questions:
  - id: body-features-01
    text: Welche Fische haben keine Schuppen?
    answer: Wels und Groppe
    distractors:
      - Aal und Schleie
      - Quappe und Hecht
    explanation: Aal, Schleie und Quappe wirken nur nackt. Ihre winzigen Schuppen liegen tief in der Haut.
  - id: body-features-02
    text: Wie ist der Aal beschuppt?
    answer: Mit winzigen, tief liegenden Schuppen
    distractors:
      - Mit einer Reihe großer Knochenschilde
      - Mit rauen, dachziegelartigen Kammschuppen
    explanation: Die länglichen Schuppen bilden sich erst nach einigen Jahren und sind unter dem Schleim kaum zu sehen.
  - id: body-features-03
    text: Welche Karpfenform trägt wenige, unregelmäßig verteilte große Schuppen?
    answer: Spiegelkarpfen
    distractors:
      - Lederkarpfen
      - Wildkarpfen
    explanation: Spiegel-, Zeil-, Leder- und Schuppenkarpfen sind Zuchtformen derselben Art.
  - id: body-features-04
    text: Woran erkennt man den Zeilkarpfen?
    answer: An einer Schuppenreihe entlang der Seitenlinie
    distractors:
      - An einem lückenlosen Kleid kleiner Schuppen
      - An dunklen Längsstreifen auf nackter Haut
    explanation: Die großen Schuppen stehen wie in einer Zeile. Der Lederkarpfen ist dagegen fast schuppenlos.
  - id: body-features-05
    text: Wie sieht der Wildkarpfen aus?
    answer: Gestreckt und voll beschuppt
    distractors:
      - Hochrückig und fast nackt
      - Gedrungen und ohne Barteln
    explanation: Die Stammform lebt in Flüssen. Der hohe Rücken der Teichkarpfen ist angezüchtet.
  - id: body-features-06
    text: Welcher Fisch hat eine nach vorn zugespitzte Pupille?
    answer: Äsche
    distractors:
      - Bachforelle
      - Döbel
    explanation: Die birnenförmige Pupille ist neben der Fahne ein Kennzeichen der Äsche.
  - id: body-features-07
    text: Welcher frisch gefangene Fisch riecht nach Thymian?
    answer: Äsche
    distractors:
      - Stint
      - Schleie
    explanation: Darauf geht ihr wissenschaftlicher Name Thymallus zurück.
  - id: body-features-08
    text: Wonach riecht ein frischer Stint?
    answer: Nach Gurke
    distractors:
      - Nach Anis
      - Nach Zitrone
    explanation: Der Geruch ist so kräftig, dass der Stint auch Gurkenfisch heißt.
  - id: body-features-09
    text: Welche Zeichnung ist typisch für die Bachforelle?
    answer: Rote Tupfen mit hellem Rand
    distractors:
      - Dunkle Längsstreifen
      - Ein rosa Band an der Seite
    explanation: Die roten Tupfen stehen vor allem entlang der Seitenlinie. Oft ist auch die Fettflosse rot gesäumt.
  - id: body-features-10
    text: Welcher Salmonide hat keine roten Tupfen?
    answer: Huchen
    distractors:
      - Bachforelle
      - Bachsaibling
    explanation: Der Huchen trägt nur kleine dunkle Flecken auf graubraunem bis kupferfarbenem Grund.
  - id: body-features-11
    text: Woher haben die Neunaugen ihren Namen?
    answer: Von Auge, Nasenloch und sieben Kiemenöffnungen
    distractors:
      - Von neun dunklen Flecken entlang der Flanke
      - Von neun Sehgruben rund um das Saugmaul
    explanation: Von der Seite betrachtet ergibt das neun Punkte. Echte Augen haben sie nur zwei.
  - id: body-features-12
    text: Bei welchem Fisch ist das rohe Blut giftig?
    answer: Aal
    distractors:
      - Hecht
      - Karpfen
    explanation: Aalblut reizt Augen und Wunden. Erhitzen beim Braten oder Heißräuchern zerstört das Gift.
  - id: body-features-13
    text: Der Rogen welches Fisches kann Erbrechen und Durchfall auslösen?
    answer: Barbe
    distractors:
      - Forelle
      - Renke
    explanation: Besonders zur Laichzeit ist Barbenrogen unverträglich. Man spricht von Barbencholera.
  - id: body-features-14
    text: Welcher Fisch hat einen aufrichtbaren Dorn unter dem Auge?
    answer: Steinbeißer
    distractors:
      - Schmerle
      - Gründling
    explanation: Wegen dieses Dorns heißt der Steinbeißer auch Dorngrundel.
  - id: body-features-15
    text: Welcher Fisch kann geschluckte Luft über den Darm veratmen?
    answer: Schlammpeitzger
    distractors:
      - Bachsaibling
      - Kaulbarsch
    explanation: Dank der Darmatmung überlebt er in sauerstoffarmen Gräben und zeitweise sogar im feuchten Schlamm.
  - id: body-features-16
    text: Welcher Fisch hat ein flaches, stark bezahntes Entenschnabelmaul?
    answer: Hecht
    distractors:
      - Wels
      - Zander
    explanation: Mehrere Hundert Zähne sitzen auf Kiefer, Gaumen und Zunge des Hechts.
  - id: body-features-17
    text: Welcher Raubfisch hat zahnlose Kiefer?
    answer: Rapfen
    distractors:
      - Huchen
      - Quappe
    explanation: Als Karpfenfisch besitzt der Rapfen nur Schlundzähne.
  - id: body-features-18
    text: Welche Arten haben ein unterständiges Maul?
    answer: Barbe, Nase, Gründling
    distractors:
      - Ukelei, Rapfen, Rotfeder
      - Döbel, Barsch, Karausche
    explanation: Alle drei suchen ihre Nahrung am Grund von Fließgewässern.
  - id: body-features-19
    text: Welcher Karpfenfisch hat besonders kleine Schuppen und eine dicke Schleimhaut?
    answer: Schleie
    distractors:
      - Döbel
      - Giebel
    explanation: Rund hundert Schuppen liegen entlang der Seitenlinie der Schleie, tief in der Haut eingebettet.
  - id: body-features-20
    text: Was schützt die Flanken des Dreistachligen Stichlings?
    answer: Knochenplatten
    distractors:
      - Kammschuppen
      - Giftdrüsen
    explanation: Stichlinge haben keine Schuppen. Die Meeresform ist stärker gepanzert als die Süßwasserform.
  - id: body-features-21
    text: Welche Farbe hat das Bauchfell der Nase?
    answer: Schwarz
    distractors:
      - Weiß
      - Rosa
    explanation: Wegen der dunklen Haut in der Leibeshöhle heißt sie mancherorts Schwarzbauch.
  - id: body-features-22
    text: Wo sitzen die Augen des Silberkarpfens?
    answer: Unterhalb der Kopfmitte
    distractors:
      - Oben auf dem Scheitel
      - Beide auf einer Kopfseite
    explanation: Tief sitzende Augen und ein oberständiges Maul kennzeichnen Silber- und Marmorkarpfen.
  - id: body-features-23
    text: Was sind Spitzkopf- und Breitkopfaal?
    answer: Ernährungsformen derselben Art
    distractors:
      - Männchen und Weibchen des Aals
      - Zwei verschiedene Aalarten
    explanation: Spitzköpfe fressen vor allem Kleintiere, Breitköpfe jagen Fische und Krebse.
  - id: body-features-24
    text: Welches Organ ist bei der Quappe auffallend groß und fettreich?
    answer: Die Leber
    distractors:
      - Die Milz
      - Die Niere
    explanation: Wie der verwandte Dorsch speichert die Quappe ihr Fett in der Leber. Ihr Fleisch ist mager.
  - id: body-features-25
    text: Welcher dieser Fische hat das fettreichste Fleisch?
    answer: Aal
    distractors:
      - Hecht
      - Zander
    explanation: Ein ausgewachsener Aal besteht zu etwa einem Viertel aus Fett. Hecht, Zander und Barsch sind Magerfische.
  - id: body-features-26
    text: Welche Kleinfische haben eine unvollständige Seitenlinie?
    answer: Bitterling und Moderlieschen
    distractors:
      - Gründling und Schneider
      - Ukelei und Hasel
    explanation: Beim Bitterling reicht sie nur über etwa fünf bis sechs Schuppen.
  - id: body-features-27
    text: Aus den Schuppen welches Fisches gewann man Glanzstoff für Kunstperlen?
    answer: Ukelei
    distractors:
      - Schleie
      - Kaulbarsch
    explanation: Seine lose sitzenden Schuppen enthalten besonders viel silbriges Guanin.
  - id: body-features-28
    text: Wie färbt sich das Männchen des Dreistachligen Stichlings zur Laichzeit?
    answer: Kehle und Brust werden rot
    distractors:
      - Der Rücken wird zitronengelb
      - Die Flossen werden weiß
    explanation: Die rote Farbe lockt Weibchen an und warnt Rivalen. Die Augen leuchten dann blau.
  - id: body-features-29
    text: Welcher Karpfenfisch hat eine wellige Seitenlinie und einen fast geraden Rücken?
    answer: Ziege (Sichling)
    distractors:
      - Zope (Spitzpleinzen)
      - Zährte (Rußnase)
    explanation: Die seltene Ziege jagt mit steil oberständigem Maul und langen Brustflossen dicht unter der Oberfläche.
  - id: body-features-30
    text: Welcher Fisch fällt durch schleimgefüllte Gruben am Kopf auf?
    answer: Kaulbarsch
    distractors:
      - Flussbarsch
      - Sonnenbarsch
    explanation: Die Gruben gehören zum Seitenliniensystem und helfen ihm, Beute im Dunkeln zu orten.
  - id: body-features-31
    text: Welcher Knochen hilft mit seiner Bezahnung, Forellen und Saiblinge zu unterscheiden?
    answer: Pflugscharbein
    distractors:
      - Schlundknochen
      - Kiemendeckel
    explanation: Bei Forellen trägt auch der Stiel dieses Gaumenknochens Zähne, bei Saiblingen nur die vordere Platte.
  - id: body-features-32
    text: Welcher Fisch trägt meist sechs bis neun dunkle Querbinden?
    answer: Flussbarsch
    distractors:
      - Schrätzer
      - Schlammpeitzger
    explanation: Die Binden tarnen ihn zwischen Pflanzen. Schrätzer und Schlammpeitzger sind längs gestreift.
  - id: body-features-33
    text: Welche Karpfenform ist fast oder ganz schuppenlos?
    answer: Lederkarpfen
    distractors:
      - Zeilkarpfen
      - Wildkarpfen
    explanation: Er heißt auch Nacktkarpfen. Schuppenarme Formen wurden gezüchtet, weil sie sich leichter zubereiten lassen.
