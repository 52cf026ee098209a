area: 3
topic: Gewässerstruktur und Tiere am Wasser
questions:
  - id: structure-and-wildlife-01
    text: Warum schaden Wehre vielen Flussfischen?
    answer: Sie unterbrechen die Wanderwege
    distractors:
      - Sie erhöhen den Salzgehalt
      - Sie kühlen den Fluss stark ab
    explanation: Fische erreichen Laichplätze, Nahrungsgründe und Winterlager nicht mehr. Auch der Kiestransport wird unterbrochen.
  - id: structure-and-wildlife-02
    text: Wozu dient ein Fischpass?
    answer: Zum Überwinden eines Querbauwerks
    distractors:
      - Zum Hältern frisch gelieferter Satzfische
      - Zum Nachweis der Herkunft von Fischen
    explanation: Beckenpässe, raue Rampen und Umgehungsbäche verteilen den Höhenunterschied auf kleine, passierbare Stufen.
  - id: structure-and-wildlife-03
    text: Wodurch finden Fische den Einstieg einer Aufstiegsanlage?
    answer: Durch die Lockströmung
    distractors:
      - Durch die Beleuchtung
      - Durch ausgelegtes Futter
    explanation: Aufsteigende Fische schwimmen gegen die Strömung. Der Einstieg muss deshalb nahe am Hindernis spürbar Wasser abgeben.
  - id: structure-and-wildlife-04
    text: Welcher Fisch ist bei der Abwanderung durch Turbinen besonders gefährdet?
    answer: Der Aal
    distractors:
      - Die Schleie
      - Die Groppe
    explanation: Blankaale folgen der Hauptströmung zum Meer und werden wegen ihrer Länge oft getroffen. Feinrechen mit Bypass mindern die Verluste.
  - id: structure-and-wildlife-05
    text: Welche Folge hat die Begradigung eines Flusses?
    answer: Schnellerer Abfluss und weniger Lebensräume
    distractors:
      - Langsamerer Abfluss und mehr Unterstände
      - Höheres Grundwasser und breitere Auwälder
    explanation: Der verkürzte Lauf gräbt sich ein. Kolke, Flachwasser und Laichplätze gehen verloren.
  - id: structure-and-wildlife-06
    text: Welche Bedeutung hat Totholz im Fluss?
    answer: Es schafft Unterstände und Strömungsvielfalt
    distractors:
      - Es vergiftet das Wasser mit Gerbstoffen
      - Es verdrängt die Nährtiere vom Grund
    explanation: An Stämmen und Ästen entstehen Kolke und Ruhezonen. Das Holz wird von vielen Kleintieren besiedelt.
  - id: structure-and-wildlife-07
    text: Was ist ein Kolk oder Gumpen?
    answer: Eine ausgespülte Vertiefung im Bachbett
    distractors:
      - Eine flache, rasch überströmte Kiesbank
      - Ein künstlicher Steindamm quer zum Ufer
    explanation: Kolke dienen großen Fischen als Standplatz und sind Rückzugsorte bei Niedrigwasser und Frost.
  - id: structure-and-wildlife-08
    text: Wo liegt in einer Flussschleife der Prallhang?
    answer: Am tiefen Außenufer
    distractors:
      - Am flachen Innenufer
      - In der Mitte der Sohle
    explanation: Außen trägt die Strömung das Ufer ab. Innen, am Gleithang, lagert sie Sand und Kies an.
  - id: structure-and-wildlife-09
    text: Was ist das Ziel einer Renaturierung?
    answer: Ein naturnaher, vielgestaltiger Lauf
    distractors:
      - Ein gleichmäßig befestigtes Profil
      - Ein möglichst rascher Wasserabfluss
    explanation: Verbauungen werden entfernt, damit wieder Windungen (Mäander), Kiesbänke und wechselnde Tiefen entstehen.
  - id: structure-and-wildlife-10
    text: Was sind Buhnen?
    answer: Quer zum Ufer in den Fluss gebaute Dämme
    distractors:
      - Längs der Aue verlaufende Hochwasserdeiche
      - Schwimmende Sperren gegen ausgelaufenes Öl
    explanation: Sie lenken die Strömung zur Flussmitte. In den ruhigen Buhnenfeldern dazwischen halten sich viele Fische auf.
  - id: structure-and-wildlife-11
    text: Was bewirkt ein ungenutzter Gewässerrandstreifen?
    answer: Er hält Dünger und Erde zurück
    distractors:
      - Er beschleunigt den Hochwasserabfluss
      - Er erwärmt das Wasser im Sommer
    explanation: Stauden und Gehölze filtern, was von Äckern abfließt, und bieten zugleich Lebensraum.
  - id: structure-and-wildlife-12
    text: Welche Gefahr bringt der Schwallbetrieb eines Wasserkraftwerks?
    answer: Jungfische stranden bei fallendem Pegel
    distractors:
      - Wasserpflanzen überwuchern das Flussbett
      - Der Fluss friert im Winter bis zum Grund
    explanation: Der schnelle Wechsel von Schwall und Sunk spült Kleintiere fort und legt Flachwasser plötzlich trocken.
  - id: structure-and-wildlife-13
    text: Warum sind Auen für Flussfische wichtig?
    answer: Sie bieten Laichplätze und Zuflucht bei Hochwasser
    distractors:
      - Sie halten das Flusswasser ganzjährig kalt
      - Sie versperren Raubfischen den Weg
    explanation: Überflutete Flächen und Nebengewässer sind strömungsarm, warm und nahrungsreich.
  - id: structure-and-wildlife-14
    text: Wie viel Fisch frisst ein Kormoran ungefähr am Tag?
    answer: '400 bis 500 Gramm'
    distractors:
      - '40 bis 50 Gramm'
      - '3 bis 4 Kilogramm'
    explanation: Kormorane jagen tauchend, oft in Gruppen. In eisfreien Flüssen können sie im Winter besonders Äschenbestände stark verringern.
  - id: structure-and-wildlife-15
    text: Wie erbeutet der Graureiher Fische?
    answer: Lauernd im flachen Wasser
    distractors:
      - Tauchend im tiefen Freiwasser
      - Im Sturzflug mit den Fängen
    explanation: Er stößt mit dem Schnabel blitzschnell zu. Mit den Fängen greift der Fischadler seine Beute.
  - id: structure-and-wildlife-16
    text: Welche Wasservögel leben überwiegend von Fischen?
    answer: Haubentaucher und Gänsesäger
    distractors:
      - Stockente und Höckerschwan
      - Blässhuhn und Graugans
    explanation: Beide verfolgen ihre Beute unter Wasser. Schwäne und Gänse fressen Pflanzen.
  - id: structure-and-wildlife-17
    text: Wovon ernährt sich der Biber?
    answer: Von Rinde und Kräutern
    distractors:
      - Von Fischen und Krebsen
      - Von Muscheln und Schnecken
    explanation: Der Biber ist ein reiner Pflanzenfresser. Seine Dämme und gefällten Bäume schaffen neue Lebensräume.
  - id: structure-and-wildlife-18
    text: Welches heimische Säugetier lebt hauptsächlich von Fisch?
    answer: Fischotter
    distractors:
      - Nutria
      - Schermaus
    explanation: Der streng geschützte Marder jagt meist nachts und frisst auch Krebse und Amphibien.
  - id: structure-and-wildlife-19
    text: Welchen Schaden verursacht der Bisam vor allem?
    answer: Er unterhöhlt Ufer und Dämme
    distractors:
      - Er fällt große Uferbäume
      - Er jagt laichende Forellen
    explanation: Der Nager aus Nordamerika gräbt Baue in Böschungen. Er frisst Pflanzen und im Winter auch Muscheln.
  - id: structure-and-wildlife-20
    text: Was ist das Interstitial eines Baches?
    answer: Das Lückensystem in der Kiessohle
    distractors:
      - Der Gehölzstreifen auf der Böschung
      - Der Rückstau oberhalb eines Wehres
    explanation: In den durchströmten Hohlräumen entwickeln sich Fischeier, Brut und viele Kleintiere.
  - id: structure-and-wildlife-21
    text: Warum muss unterhalb einer Wasserausleitung eine Mindestwassermenge im Flussbett bleiben?
    answer: Damit die Strecke bewohnbar und passierbar bleibt
    distractors:
      - Damit die Turbine mehr Leistung erzielt
      - Damit sich mehr Feinschlamm absetzt
    explanation: Zu wenig Restwasser erwärmt sich stark, und Laichplätze und Wanderwege fallen trocken.
  - id: structure-and-wildlife-22
    text: Warum ist die Verrohrung eines Baches schädlich?
    answer: Licht, natürliche Sohle und Nährtiere fehlen
    distractors:
      - Das Wasser wird zu nährstoffarm
      - Wasserpflanzen wuchern im Rohr
    explanation: Glatte Rohre mit Absturz am Auslauf sind zudem Wanderhindernisse für Fische und Kleintiere.
  - id: structure-and-wildlife-23
    text: Wie schadet der Wellenschlag von Schiffen den Fischen?
    answer: Er spült Laich und Brut aus dem Flachwasser
    distractors:
      - Er entzieht dem Wasser den Sauerstoff
      - Er versauert das Wasser am Ufer
    explanation: Sog und Wellen treffen vor allem die Uferzone. Geschützte Nebenrinnen bieten der Brut Zuflucht.
  - id: structure-and-wildlife-24
    text: Welche Schlange jagt an heimischen Gewässern schwimmend Frösche und kleine Fische?
    answer: Ringelnatter
    distractors:
      - Kreuzotter
      - Schlingnatter
    explanation: Die ungiftige, geschützte Ringelnatter erkennt man an zwei hellen Halbmondflecken hinter dem Kopf.
