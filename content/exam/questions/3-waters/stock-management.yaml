area: 3
topic: Hege und Bewirtschaftung
questions:
  - id: stock-management-01
    text: Was ist das Ziel der fischereilichen Hege?
    answer: Ein gesunder, zum Gewässer passender Bestand
    distractors:
      - Ein dichter Bestand begehrter Arten
      - Ein Bestand ganz ohne Raubfische
    explanation: Hege erhält einen artenreichen heimischen Fischbestand und seinen Lebensraum. Sie umfasst auch Arten, die niemand angelt.
  - id: stock-management-02
    text: Was versteht man unter Verbuttung?
    answer: Zwergwuchs bei zu dichtem Bestand
    distractors:
      - Verfettung durch zu viel Beifutter
      - Kreuzung nah verwandter Fischarten
    explanation: Reicht die Nahrung nicht für alle, bleiben die Fische klein und werden trotzdem geschlechtsreif.
  - id: stock-management-03
    text: Welche Arten neigen besonders zur Bildung kleinwüchsiger Massenbestände?
    answer: Barsch, Rotauge und Brachse
    distractors:
      - Hecht, Huchen und Wels
      - Äsche, Barbe und Meerforelle
    explanation: Diese Arten vermehren sich stark. Fehlen Raubfische und Befischung, wird die Nahrung knapp.
  - id: stock-management-04
    text: Was hilft gegen einen verbutteten Weißfischbestand?
    answer: Stark befischen und Raubfische fördern
    distractors:
      - Weißfische schonen und Hechte entnehmen
      - Zusätzliche Weißfischbrut einsetzen
    explanation: Wird der Bestand ausgedünnt, bleibt für den einzelnen Fisch mehr Nahrung, und er wächst wieder besser.
  - id: stock-management-05
    text: Wozu dient eine sorgfältig geführte Fangstatistik?
    answer: Als Grundlage für Hege und Besatz
    distractors:
      - Als Nachweis der chemischen Wassergüte
      - Als Ersatz für die Fischereiaufsicht
    explanation: Art, Zahl, Länge und Gewicht der Fänge zeigen über die Jahre, wie sich ein Bestand entwickelt und ob Besatz wirkt.
  - id: stock-management-06
    text: Warum gehören auch Angeltage ohne Fang in die Fangliste?
    answer: Der Fang lässt sich so auf den Aufwand beziehen
    distractors:
      - Das Mindestmaß wird danach jedes Jahr berechnet
      - Der Sauerstoffgehalt lässt sich daraus ableiten
    explanation: Erst der Fang je Angeltag oder Stunde zeigt, ob ein Bestand zu- oder abnimmt.
  - id: stock-management-07
    text: Welchen biologischen Zweck hat ein Mindestmaß?
    answer: Fische sollen wenigstens einmal laichen
    distractors:
      - Fische sollen ihr Höchstalter erreichen
      - Fische sollen sich leichter verwerten lassen
    explanation: Das Maß liegt in der Regel über der Länge, bei der eine Art geschlechtsreif wird.
  - id: stock-management-08
    text: Wonach richtet sich die Lage einer Artenschonzeit?
    answer: Nach der Fortpflanzungszeit
    distractors:
      - Nach der Hauptwachstumszeit
      - Nach der Zeit der Eisbedeckung
    explanation: Die Schonzeit schützt Fische beim Laichen und oft schon auf der Wanderung zum Laichplatz.
  - id: stock-management-09
    text: Was soll ein Entnahmefenster zusätzlich zum Mindestmaß bewirken?
    answer: Große Laichfische bleiben erhalten
    distractors:
      - Jungfische werden stärker entnommen
      - Die Fangsaison wird deutlich verkürzt
    explanation: Entnommen werden nur mittlere Längen. Große Rogner liefern besonders viele Eier.
  - id: stock-management-10
    text: In welcher Einheit wird der Fischertrag eines Sees üblicherweise angegeben?
    answer: Kilogramm je Hektar und Jahr
    distractors:
      - Stück je Kubikmeter und Monat
      - Zentimeter je Fisch und Saison
    explanation: Der Hektarertrag macht Gewässer verschiedener Größe vergleichbar.
  - id: stock-management-11
    text: Wovon hängt die natürliche Ertragsfähigkeit eines Gewässers vor allem ab?
    answer: Vom Angebot an Naturnahrung
    distractors:
      - Von der Zahl der Besatzfische
      - Von der Zahl der Angelplätze
    explanation: Nährstoffe, Wärme und Flachwasser bestimmen, wie viel Nahrung entsteht. Mehr Besatz hebt diese Grenze nicht an.
  - id: stock-management-12
    text: Wann wird ein Fischbestand nachhaltig genutzt?
    answer: Wenn die Entnahme den Zuwachs nicht übersteigt
    distractors:
      - Wenn jährlich alle laichreifen Fische gefangen werden
      - Wenn sich der Fang auf die größten Fische beschränkt
    explanation: Wer nur abschöpft, was nachwächst, erhält den Bestand auf Dauer.
  - id: stock-management-13
    text: Woran erkennt man die Überfischung eines Bestandes?
    answer: Ältere Jahrgänge fehlen im Fang
    distractors:
      - Die Fische werden im Mittel größer
      - Viele alte Fische sind abgemagert
    explanation: Bei zu hoher Entnahme sinken Durchschnittsgröße und Fangmenge. Viele alte, magere Fische sprechen eher für Nahrungsmangel.
  - id: stock-management-14
    text: Wie ist ein gesunder Fischbestand nach dem Alter aufgebaut?
    answer: Viele junge und wenige alte Fische
    distractors:
      - Wenige junge und viele alte Fische
      - Fast nur Fische eines Jahrgangs
    explanation: Von jedem Jahrgang überlebt nur ein Teil, sodass eine Alterspyramide entsteht. Jungfische belegen natürliche Vermehrung.
  - id: stock-management-15
    text: Welche Rolle spielen Raubfische in einem Gewässer?
    answer: Sie regulieren die Friedfischbestände
    distractors:
      - Sie halten den Pflanzenwuchs kurz
      - Sie bauen den Bodenschlamm ab
    explanation: Räuber erbeuten häufige, schwache und kranke Fische und wirken so der Verbuttung entgegen.
  - id: stock-management-16
    text: Mit welcher Methode erfassen Fachleute den Fischbestand eines Baches schonend?
    answer: Mit der Elektrofischerei
    distractors:
      - Mit dem Grundschleppnetz
      - Mit ausgelegten Legangeln
    explanation: Gleichstrom zieht Fische zur Anode und betäubt sie kurz. Die Methode erfordert Ausbildung und behördliche Zulassung.
  - id: stock-management-18
    text: Welche Laichhilfe eignet sich für Zander?
    answer: Versenkte Nester aus Reisig oder Wurzelwerk
    distractors:
      - Schwimmende Inseln aus Folie
      - Bänke aus weichem Schlamm
    explanation: Zander laichen über festem Grund gern an Wurzeln und Zweigen. Der Milchner bewacht das Gelege.
  - id: stock-management-19
    text: Wie fördert man die natürliche Vermehrung von Forellen und Äschen?
    answer: Kiesbänke lockern oder neu anlegen
    distractors:
      - Seerosenfelder im Bach anpflanzen
      - Flache Strecken dauerhaft aufstauen
    explanation: Kieslaicher brauchen sauberen, durchströmten Kies, damit ihre Eier Sauerstoff erhalten.
  - id: stock-management-21
    text: Wozu werden Laichschonbezirke eingerichtet?
    answer: Zum Schutz von Laichplätzen und Brut
    distractors:
      - Zur Mast von fangreifen Speisefischen
      - Zur Absonderung erkrankter Besatzfische
    explanation: In solchen Abschnitten sollen Fische ungestört laichen und aufwachsen. Andere Schonbezirke sichern Winterlager oder Wanderwege.
  - id: stock-management-22
    text: Was regelt ein Hegeplan?
    answer: Fang, Besatz und Pflege eines Gewässers
    distractors:
      - Beiträge, Ämter und Wahlen eines Vereins
      - Schifffahrt, Baden und Zelten an einem See
    explanation: Er geht vom Zustand des Gewässers und des Bestandes aus und legt Ziele und Maßnahmen fest.
  - id: stock-management-23
    text: Welche Aufgabe hat ein Gewässerwart?
    answer: Wasser und Fischbestand überwachen
    distractors:
      - Staatliche Fischereischeine ausstellen
      - Bußgelder gegen Einleiter verhängen
    explanation: Er untersucht das Wasser, wertet Fanglisten aus und plant Hege und Besatz.
  - id: stock-management-24
    text: Was versteht man unter einem Fischunterstand?
    answer: Einen Platz mit Deckung und Strömungsschutz
    distractors:
      - Einen zu geringen Bestand an Laichfischen
      - Ein überdachtes Becken zum Hältern
    explanation: Unterspülte Ufer, Wurzeln und große Steine bestimmen mit, wie viele revierbildende Forellen ein Bach trägt.
  - id: stock-management-25
    text: Was soll die Förderung von Raubfischen bei der Biomanipulation eines Sees bewirken?
    answer: Mehr Wasserflöhe und dadurch weniger Algen
    distractors:
      - Mehr Weißfische und dadurch weniger Schlamm
      - Mehr Algen und dadurch weniger Wasserpflanzen
    explanation: Räuber verringern die Zahl planktonfressender Kleinfische. Die Wasserflöhe nehmen zu und filtrieren das Wasser klarer.
  - id: stock-management-26
    text: Warum ist der Fang von Weißfischen in nährstoffreichen Seen Teil der Hege?
    answer: Er beugt einer Übervölkerung vor
    distractors:
      - Er erhöht den Kalkgehalt des Wassers
      - Er hält Kormorane dauerhaft fern
    explanation: Wer nur Raubfische entnimmt, verschiebt das Gleichgewicht. Auch häufige Friedfische sollten gefangen und verwertet werden.
  - id: stock-management-28
    text: Wozu werden Fische markiert?
    answer: Um Wanderungen und Wachstum zu verfolgen
    distractors:
      - Um das Eigentum des Vereins an ihnen zu sichern
      - Um die Wassergüte am Fangort zu bestimmen
    explanation: Wer einen markierten Fisch fängt, meldet Nummer, Ort, Datum und Länge an die angegebene Stelle.
  - id: stock-management-29
    text: Wie fängt ein Stellnetz Fische?
    answer: Sie bleiben beim Durchschwimmen in den Maschen hängen
    distractors:
      - Sie werden damit ans Ufer gezogen
      - Sie schwimmen durch Trichter in eine Kammer
    explanation: Die Maschenweite bestimmt die Größe der gefangenen Fische. Trichterförmige Kehlen hat die Reuse, ans Ufer gezogen wird das Zugnetz.
  - id: stock-management-30
    text: Welches Fanggerät leitet Fische durch trichterförmige Kehlen in eine Kammer?
    answer: Die Reuse
    distractors:
      - Die Senke
      - Das Wurfnetz
    explanation: Die Reuse ist ein stehendes Gerät, das vor allem zum Aalfang dient. Ein Gitter am Eingang schützt Fischotter.
  - id: stock-management-31
    text: Was soll mit Fischen geschehen, die nach einem Hochwasser in austrocknenden Senken zurückbleiben?
    answer: Die Berechtigten bergen sie und setzen sie zurück
    distractors:
      - Sie werden dort bis zum Herbst gefüttert
      - Die Senken werden mit Branntkalk behandelt
    explanation: Ohne Verbindung zum Fluss werden solche Mulden zur Falle. Angelegte Abflussrinnen beugen vor.
