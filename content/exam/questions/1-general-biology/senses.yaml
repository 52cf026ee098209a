area: 1
topic: Sinnesorgane und Nerven
questions:
  - id: senses-01
    text: Was nimmt ein Fisch mit der Seitenlinie wahr?
    answer: Wasserbewegungen und Druckwellen
    distractors:
      - Geruchsstoffe und Salzgehalt
      - Helligkeit und Farbunterschiede
    explanation: Das Seitenlinienorgan ist ein Ferntastsinn. Es meldet Beute, Feinde und Hindernisse.
  - id: senses-02
    text: Woran erkennt man die Seitenlinie von außen?
    answer: An einer Reihe durchbohrter Schuppen
    distractors:
      - An einer Reihe kleiner Bartfäden
      - An einer Kante aus Hornknötchen
    explanation: Durch die Poren steht ein Kanal mit Sinneszellen mit dem Wasser in Verbindung.
  - id: senses-03
    text: Womit weicht ein Fisch auch im Dunkeln Hindernissen aus?
    answer: Mit dem Seitenlinienorgan
    distractors:
      - Mit den Kiemenreusendornen
      - Mit den Farbzellen der Haut
    explanation: Hindernisse verändern die Strömung um den Körper. Das spürt sogar ein blinder Fisch.
  - id: senses-04
    text: Warum vertreibt hartes Auftreten am Ufer die Fische?
    answer: Erschütterungen übertragen sich ins Wasser
    distractors:
      - Der Luftdruck über dem Wasser steigt an
      - Der Sauerstoffgehalt am Ufer sinkt
    explanation: Trittschall gelangt über den Boden ins Wasser. Gespräche werden dagegen an der Oberfläche weitgehend zurückgeworfen.
  - id: senses-05
    text: Wozu dienen Barteln?
    answer: Zum Tasten und Schmecken
    distractors:
      - Zum Hören und Steuern
      - Zum Atmen und Filtern
    explanation: Barteln tragen viele Sinneszellen und helfen, Nahrung am Grund oder im Trüben zu finden.
  - id: senses-06
    text: Wo können bei Fischen Geschmacksknospen sitzen?
    answer: Im Maul und auf der Körperhaut
    distractors:
      - Nur auf der Zungenspitze
      - In den Gängen des Innenohrs
    explanation: Viele Fische schmecken auch mit Lippen, Barteln und Flossen und prüfen so Nahrung vor dem Aufnehmen.
  - id: senses-07
    text: Wozu dienen die Nasenöffnungen der Knochenfische?
    answer: Zum Riechen
    distractors:
      - Zum Atmen
      - Zum Druckausgleich
    explanation: Wasser strömt durch die Riechgruben. Eine Verbindung zu Maul und Kiemen besteht nicht.
  - id: senses-08
    text: Welcher Fisch ist für seinen äußerst feinen Geruchssinn bekannt?
    answer: Aal
    distractors:
      - Hecht
      - Äsche
    explanation: Der Aal findet nachts Nahrung anhand geringster Duftspuren. Hecht und Äsche jagen vor allem auf Sicht.
  - id: senses-09
    text: Mit welchem Sinn erkennt der Lachs seinen Heimatbach wieder?
    answer: Mit dem Geruchssinn
    distractors:
      - Mit dem Gehörsinn
      - Mit dem Temperatursinn
    explanation: Der Junglachs prägt sich den Geruch seines Gewässers ein und folgt ihm Jahre später flussaufwärts.
  - id: senses-10
    text: Können Fische hören?
    answer: Ja, mit dem Innenohr
    distractors:
      - Ja, mit einem Trommelfell
      - Nein, sie sind taub
    explanation: Fische haben weder Ohrmuschel noch Trommelfell. Der Schall erreicht das Innenohr durch den Körper.
  - id: senses-11
    text: Was verbindet der Webersche Apparat?
    answer: Schwimmblase und Innenohr
    distractors:
      - Seitenlinie und Rückenmark
      - Schwimmblase und Vorderdarm
    explanation: Die Kette kleiner Knochen leitet Schwingungen weiter. Die Schwimmblase wirkt dabei als Verstärker.
  - id: senses-12
    text: Welche Fische hören besonders gut?
    answer: Karpfenfische und Welse
    distractors:
      - Forellen und Saiblinge
      - Neunaugen und Plattfische
    explanation: Sie besitzen den Weberschen Apparat und nehmen deshalb leisere und höhere Töne wahr.
  - id: senses-13
    text: Wo liegt das Gleichgewichtsorgan der Fische?
    answer: Im Innenohr
    distractors:
      - In der Fettflosse
      - In der Riechgrube
    explanation: Das Labyrinth mit Bogengängen und Gehörsteinen meldet Lage und Drehung des Körpers.
  - id: senses-14
    text: Was sind Otolithen?
    answer: Gehörsteinchen aus Kalk
    distractors:
      - Ablagerungen in der Niere
      - Knochenschilde der Haut
    explanation: Sie liegen im Innenohr, dienen dem Hören und dem Gleichgewicht und bilden Jahresringe.
  - id: senses-15
    text: Wie stellt ein Knochenfisch sein Auge scharf?
    answer: Er verschiebt die Linse
    distractors:
      - Er verformt die Linse
      - Er verengt die Pupille
    explanation: Die kugelige Linse ist starr. Ein Muskel verändert ihren Abstand zur Netzhaut.
  - id: senses-16
    text: Was fehlt dem Auge heimischer Süßwasserfische?
    answer: Bewegliche Lider
    distractors:
      - Eine Netzhaut
      - Eine kugelige Linse
    explanation: Im Wasser trocknet das Auge nicht aus. Fische ruhen daher mit offenen Augen.
  - id: senses-17
    text: Können die meisten heimischen Fische Farben unterscheiden?
    answer: Ja, bei ausreichend Licht
    distractors:
      - Ja, aber nur als Larven
      - Nein, sie sehen nur Grautöne
    explanation: Ihre Netzhaut enthält Zapfen für Farben und Stäbchen für das Sehen in der Dämmerung.
  - id: senses-18
    text: Welchen Vorteil bieten seitlich am Kopf liegende Augen?
    answer: Ein sehr weites Gesichtsfeld
    distractors:
      - Ein besonders scharfes Fernbild
      - Einen Schutz vor Blendung
    explanation: Der Fisch überblickt fast die ganze Umgebung. Räumlich sieht er nur in einem schmalen Bereich vor dem Kopf.
  - id: senses-19
    text: Aus welcher Richtung sieht eine Forelle einen Watangler am schlechtesten?
    answer: Von hinten
    distractors:
      - Von vorn
      - Von der Seite
    explanation: Hinter dem Fisch liegt ein toter Winkel. Da Forellen gegen die Strömung stehen, nähert man sich von flussabwärts.
  - id: senses-20
    text: Warum kann ein Fisch auch Personen sehen, die etwas vom Ufer entfernt stehen?
    answer: Licht wird an der Oberfläche gebrochen
    distractors:
      - Wasser vergrößert wie eine Lupe
      - Seine Augen erfassen Wärmestrahlung
    explanation: Durch die Brechung sieht er die Außenwelt in einem runden Fenster. Wer sich duckt, fällt weniger auf.
  - id: senses-21
    text: Warum sieht der Zander in der Dämmerung so gut?
    answer: Eine Schicht im Auge spiegelt das Licht
    distractors:
      - Seine Pupillen verengen sich bei Dunkelheit
      - Seine Augen erfassen Wärmestrahlung
    explanation: Das Tapetum lucidum wirft Restlicht noch einmal auf die Sehzellen und lässt das Auge glasig schimmern.
  - id: senses-22
    text: Auf welche Entfernung ist das Auge vieler Fische in Ruhe eingestellt?
    answer: Auf die Nähe
    distractors:
      - Auf etwa 50 Meter
      - Auf den Horizont
    explanation: Unter Wasser reicht die Sicht selten weit. Entfernte Reize erfassen Fische eher mit Gehör und Geruch.
  - id: senses-23
    text: Welcher Raubfisch jagt vor allem mit den Augen?
    answer: Hecht
    distractors:
      - Wels
      - Quappe
    explanation: Der Hecht ist ein tagaktiver Sichträuber. Wels und Quappe verlassen sich nachts auf Tastsinn, Geruch und Geschmack.
  - id: senses-24
    text: Worauf weisen kleine Augen und lange Barteln hin?
    answer: Auf Nahrungssuche im Dunkeln
    distractors:
      - Auf Jagd im klaren Freiwasser
      - Auf Insektenfang im Sprung
    explanation: Wo wenig Licht ist, ersetzen Tast- und Geschmackssinn das Sehen, wie beim Wels.
  - id: senses-25
    text: Wann geben Elritzen Schreckstoffe ins Wasser ab?
    answer: Wenn ihre Haut verletzt wird
    distractors:
      - Wenn sie einen Laichplatz finden
      - Wenn das Wasser rasch abkühlt
    explanation: Artgenossen riechen den Stoff und fliehen. Diese Warnung ist bei Karpfenfischen weit verbreitet.
  - id: senses-26
    text: Woraus besteht das zentrale Nervensystem der Fische?
    answer: Aus Gehirn und Rückenmark
    distractors:
      - Aus Seitenlinie und Barteln
      - Aus Bauchmark und Nervenring
    explanation: Wie bei allen Wirbeltieren verarbeiten Gehirn und Rückenmark die Reize und steuern die Muskeln.
  - id: senses-27
    text: Wo liegt das Gehirn eines Fisches?
    answer: Im Schädel dicht hinter den Augen
    distractors:
      - Im Nacken unter der Rückenflosse
      - In der Spitze der Schnauze
    explanation: Deshalb zielt der Betäubungsschlag auf die Oberseite des Kopfes kurz hinter den Augen.
  - id: senses-28
    text: Wo verläuft das Rückenmark?
    answer: In den oberen Bögen der Wirbel
    distractors:
      - Im Kanal unter der Seitenlinie
      - Zwischen Niere und Schwimmblase
    explanation: Die Wirbelbögen bilden einen schützenden Kanal, der vom Schädel bis zum Schwanz reicht.
  - id: senses-29
    text: Welcher Hirnteil stimmt die Schwimmbewegungen aufeinander ab?
    answer: Kleinhirn
    distractors:
      - Riechhirn
      - Zwischenhirn
    explanation: Das Kleinhirn koordiniert Bewegung und Gleichgewicht und ist bei guten Schwimmern kräftig entwickelt.
  - id: senses-30
    text: Können Fische aus Erfahrung lernen?
    answer: Ja, sie merken sich Futterplätze und Gefahren
    distractors:
      - Ja, aber nur für wenige Sekunden
      - Nein, ihr Verhalten ist rein angeboren
    explanation: Karpfen meiden zum Beispiel einen Köder oft noch Monate, nachdem sie damit gehakt wurden.
  - id: senses-31
    text: Wie breitet sich Schall im Wasser im Vergleich zur Luft aus?
    answer: Deutlich schneller
    distractors:
      - Deutlich langsamer
      - Etwa gleich schnell
    explanation: Schall ist im Wasser gut viermal so schnell und trägt weit. Poltern im Boot warnt Fische daher früh.
  - id: senses-32
    text: Wie richten sich Fische in der Strömung gewöhnlich aus?
    answer: Mit dem Kopf stromauf
    distractors:
      - Mit dem Kopf stromab
      - Mit der Flanke zur Strömung
    explanation: So halten sie mit wenig Kraft ihren Platz und sehen herantreibende Nahrung.
  - id: senses-33
    text: Womit nehmen Fische die Wassertemperatur wahr?
    answer: Mit Nervenenden in der Haut
    distractors:
      - Mit den Steinchen im Innenohr
      - Mit der Wand der Schwimmblase
    explanation: Fische spüren sehr kleine Unterschiede und suchen gezielt Bereiche mit zusagender Temperatur auf.
