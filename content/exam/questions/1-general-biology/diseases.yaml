area: 1
topic: Krankheiten und Parasiten
questions:
  - id: diseases-01
    text: Worauf deuten watteartige Beläge auf der Fischhaut hin?
    answer: Auf Fischschimmel
    distractors:
      - Auf Laichausschlag
      - Auf Karpfenläuse
    explanation: Der Wasserschimmel Saprolegnia befällt vor allem verletzte oder geschwächte Fische.
  - id: diseases-02
    text: Was ist die Karpfenlaus?
    answer: Ein blutsaugender Krebs
    distractors:
      - Ein flügelloses Insekt
      - Ein kleiner Saugwurm
    explanation: Der flache, scheibenförmige Parasit sitzt auf der Haut vieler Fischarten und kann Krankheiten übertragen.
  - id: diseases-03
    text: Wie hält sich der Fischegel an seinem Wirt fest?
    answer: Mit zwei Saugnäpfen
    distractors:
      - Mit einem Hakenkranz
      - Mit kleinen Scheren
    explanation: Der geringelte, wenige Zentimeter lange Wurm saugt Blut. Seine Bissstellen können sich entzünden.
  - id: diseases-04
    text: Wo lebt die Larve des Riemenwurms im Fisch?
    answer: In der Leibeshöhle
    distractors:
      - In der Augenlinse
      - In der Schwimmblase
    explanation: Der lange Bandwurm treibt den Bauch auf. Häufig befallen sind Brachse und Rotauge.
  - id: diseases-05
    text: Wer ist der Endwirt des Riemenwurms?
    answer: Ein fischfressender Vogel
    distractors:
      - Ein großer Raubfisch
      - Eine Schlammschnecke
    explanation: Der Kreislauf führt vom Hüpferling über einen Weißfisch zum Wasservogel.
  - id: diseases-06
    text: Welcher Parasit kann durch rohen Süßwasserfisch auf Menschen übergehen?
    answer: Der Fischbandwurm
    distractors:
      - Der Kiemenkrebs
      - Die Karpfenlaus
    explanation: Seine Larven sitzen etwa in Hecht, Barsch und Quappe. Durchgaren tötet sie ab.
  - id: diseases-07
    text: Woran erkennt man die Grießkörnchenkrankheit?
    answer: An weißen Pünktchen auf Haut und Flossen
    distractors:
      - An schwarzen Knoten in Leber und Niere
      - An blutigen Geschwüren am After
    explanation: Erreger ist das Wimpertierchen Ichthyophthirius, das sich bei dichtem Besatz schnell ausbreitet.
  - id: diseases-08
    text: Welche Fische sind von der Drehkrankheit besonders betroffen?
    answer: Junge Regenbogenforellen
    distractors:
      - Ausgewachsene Karpfen
      - Abwandernde Blankaale
    explanation: Ein Parasit zerstört den Knorpel am Gleichgewichtsorgan. Sein zweiter Wirt ist der Schlammröhrenwurm.
  - id: diseases-09
    text: Was verursacht die Forellenseuche VHS?
    answer: Ein Virus
    distractors:
      - Ein Pilz
      - Ein Fadenwurm
    explanation: Die Virale Hämorrhagische Septikämie zeigt sich durch Dunkelfärbung, Glotzaugen und Blutungen in der Muskulatur.
  - id: diseases-10
    text: Wodurch wird die Furunkulose der Salmoniden ausgelöst?
    answer: Durch Bakterien
    distractors:
      - Durch Saugwürmer
      - Durch Vitaminmangel
    explanation: Typisch sind blutige Beulen und Geschwüre. Warmes, belastetes Wasser begünstigt den Ausbruch.
  - id: diseases-11
    text: Welche Anzeichen sprechen für die Frühjahrsvirämie der Karpfen?
    answer: Aufgetriebener Bauch und Hautblutungen
    distractors:
      - Harte Knötchen an Kopf und Rücken
      - Kurze Kiemendeckel und krummer Rücken
    explanation: Die Viruskrankheit wurde früher zur Bauchwassersucht gezählt und bricht bei steigender Wassertemperatur aus.
  - id: diseases-12
    text: Welche Art erkrankt am Koi-Herpesvirus?
    answer: Karpfen
    distractors:
      - Hecht
      - Bachforelle
    explanation: Das Virus schädigt Kiemen und Haut und kann ganze Bestände töten. Zierfische gehören deshalb nie in freie Gewässer.
  - id: diseases-13
    text: Welches Organ des Aals befällt der aus Asien eingeschleppte Fadenwurm Anguillicola?
    answer: Die Schwimmblase
    distractors:
      - Die Gallenblase
      - Die Rückenmuskulatur
    explanation: Der blutsaugende Wurm schädigt die Schwimmblase und erschwert so vermutlich die Laichwanderung.
  - id: diseases-14
    text: Bei welchem Fisch tritt die Blumenkohlkrankheit auf?
    answer: Aal
    distractors:
      - Äsche
      - Schleie
    explanation: Die Wucherungen wachsen vor allem am Maul und können die Nahrungsaufnahme behindern.
  - id: diseases-15
    text: Wie zeigt sich die Rotseuche des Aals?
    answer: Durch Hautrötungen und Geschwüre
    distractors:
      - Durch weiße Pünktchen am Rücken
      - Durch Silberglanz und große Augen
    explanation: Die bakterielle Krankheit tritt vor allem in warmen Sommern auf.
  - id: diseases-16
    text: Was bewirkt der Wurmstar?
    answer: Eine Trübung der Augenlinse
    distractors:
      - Eine Verkrümmung des Rückgrats
      - Einen Zerfall der Schwanzflosse
    explanation: Saugwurmlarven wandern ins Auge und können den Fisch erblinden lassen. Weitere Wirte sind Schnecken und Wasservögel.
  - id: diseases-17
    text: Wie sieht ein Befall mit dem Kiemenkrebs Ergasilus aus?
    answer: Helle Pünktchen auf den Kiemenblättchen
    distractors:
      - Weiße Bänder hinter dem Kiemendeckel
      - Grüner Flaum auf den Kiemendeckeln
    explanation: Besonders Schleien sind betroffen und magern bei starkem Befall ab.
  - id: diseases-18
    text: Welches Verhalten spricht für Hautparasiten?
    answer: Scheuern an Steinen und Pflanzen
    distractors:
      - Steigen nach treibenden Insekten
      - Ruhiges Stehen hinter einem Stein
    explanation: Befallene Fische versuchen, die Plagegeister abzustreifen, und springen dabei manchmal aus dem Wasser.
  - id: diseases-19
    text: Was sind Ektoparasiten?
    answer: Schmarotzer auf Haut und Kiemen
    distractors:
      - Schmarotzer in Darm und Leber
      - Schmarotzer in Blut und Muskeln
    explanation: Zu den Außenparasiten zählen Fischegel und Karpfenlaus. Bandwürmer und Kratzer sind Innenparasiten.
  - id: diseases-20
    text: Wo leben Kratzer im Fisch?
    answer: Im Darm
    distractors:
      - Im Herzen
      - Auf den Flossen
    explanation: Die Würmer verankern sich mit einem Hakenrüssel in der Darmwand. Zwischenwirte sind Flohkrebse und Wasserasseln.
  - id: diseases-21
    text: Was ist bei vielen auffällig kranken Fischen in einem Gewässer zu tun?
    answer: Fischereiberechtigten und Veterinäramt verständigen
    distractors:
      - Die Fische in ein sauberes Nachbargewässer umsetzen
      - Das Wasser vorsorglich mit Arzneimitteln behandeln
    explanation: Fachleute müssen die Ursache klären. Schon der Verdacht auf bestimmte Fischseuchen ist den Behörden zu melden.
  - id: diseases-22
    text: Welche Fische eignen sich am besten für eine Untersuchung auf Krankheiten?
    answer: Lebende mit deutlichen Anzeichen
    distractors:
      - Seit Tagen tot im Wasser treibende
      - Ausgenommene und tiefgefrorene
    explanation: Nach dem Tod zersetzen sich Gewebe schnell, und Parasiten verlassen den Wirt.
  - id: diseases-23
    text: Wie vermeiden Angler das Verschleppen von Fischkrankheiten?
    answer: Kescher und Stiefel reinigen und trocknen
    distractors:
      - Köderfische aus anderen Gewässern holen
      - Eingeweide gleich im Gewässer versenken
    explanation: Erreger überleben an feuchtem Gerät. Auch Fische und Fischabfälle tragen sie von einem Gewässer ins nächste.
  - id: diseases-24
    text: Was begünstigt den Ausbruch von Fischkrankheiten?
    answer: Stress durch zu dichten Bestand
    distractors:
      - Ein großes Angebot an Verstecken
      - Eine hohe Vielfalt an Nährtieren
    explanation: Enge, Sauerstoffmangel und Verletzungen schwächen die Abwehr und erleichtern die Ansteckung.
  - id: diseases-25
    text: Woran erkennt man einen stark abgemagerten Fisch?
    answer: Am Messerrücken und groß wirkenden Kopf
    distractors:
      - Am runden Rücken und klein wirkenden Kopf
      - An gesträubten Schuppen und prallem Bauch
    explanation: Bei Hunger oder langer Krankheit schwindet die Rückenmuskulatur, der Schädel aber nicht.
  - id: diseases-26
    text: Wie sehen Karpfenpocken aus?
    answer: Wie glatte Wachstropfen
    distractors:
      - Wie schwarze Sandkörner
      - Wie lange Wattefäden
    explanation: Die milchigen Hautwucherungen gehen auf ein Virus zurück und sind für ältere Fische meist harmlos.
  - id: diseases-27
    text: Wodurch entsteht die Gasblasenkrankheit?
    answer: Durch mit Gas übersättigtes Wasser
    distractors:
      - Durch Würmer in der Schwimmblase
      - Durch gärendes Futter im Darm
    explanation: Überschüssiges Gas perlt im Körper aus und bildet Bläschen in Haut, Flossen und Augen.
  - id: diseases-28
    text: Was verursacht die Schwarzfleckenkrankheit der Weißfische?
    answer: Eingekapselte Saugwurmlarven
    distractors:
      - Abgelagerte Schwermetalle
      - Starke Sonneneinstrahlung
    explanation: Die Haut lagert um jede Larve dunklen Farbstoff ab. Endwirte sind fischfressende Vögel wie der Reiher.
  - id: diseases-29
    text: Was zeigt der Augendrehreflex an?
    answer: Dass der Fisch noch lebt
    distractors:
      - Dass der Fisch erblindet ist
      - Dass der Fisch laichreif ist
    explanation: Legt man einen lebenden, nicht betäubten Fisch auf die Seite, dreht er das Auge nach unten.
  - id: diseases-30
    text: Wo findet man bei Meeresfischen häufig Larven von Fadenwürmern (Nematoden)?
    answer: In Eingeweiden und Bauchlappen
    distractors:
      - In Flossenstrahlen und Schuppen
      - In Gehörsteinen und Wirbeln
    explanation: Schnelles Ausnehmen senkt das Risiko. Durchgaren oder ausreichend langes Tiefgefrieren tötet die Larven.
