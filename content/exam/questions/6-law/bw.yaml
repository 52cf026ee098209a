area: 6
topic: Fischereirecht in Baden-Württemberg
state: BW
questions:
  - id: bw-01
    text: Wann ist ein Fischereischein in Baden-Württemberg nur gültig?
    answer: Wenn die Fischereiabgabe nachweislich entrichtet ist
    distractors:
      - Wenn der Inhaber einem anerkannten Fischereiverein angehört
      - Wenn der Pächter ihn gegengezeichnet hat
    explanation: Ohne den Nachweis der Abgabe darf trotz bestandener Prüfung nicht gefischt werden.
    source: § 31 Abs. 1 FischG BW (undatierte Fassung)
  - id: bw-02
    text: Muss ein Angler in Baden-Württemberg seinen Fischereischein auch dem Pächter aushändigen?
    answer: Ja, auf Verlangen zur Einsichtnahme
    distractors:
      - Nein, nur der Polizei
      - Ja, zur Verwahrung bis zum Angelende
    explanation: Auch Fischereiberechtigte und Pächter dürfen prüfen, wer an ihrem Gewässer fischt.
    source: § 31 Abs. 1 FischG BW (undatierte Fassung)
  - id: bw-03
    text: Was setzt die Erteilung des regulären Fischereischeins in Baden-Württemberg voraus?
    answer: Die erforderliche Sachkunde
    distractors:
      - Ein gepachtetes Gewässer
      - Eine eigene Angelausrüstung
    explanation: Die Kenntnisse werden in der Regel durch die Fischerprüfung nachgewiesen.
    source: § 31 Abs. 2 FischG BW (undatierte Fassung)
  - id: bw-04
    text: Darf ein Urlauber aus Hessen mit seinem gültigen hessischen Fischereischein in Baden-Württemberg angeln?
    answer: Ja, mit einer Erlaubnis für das Gewässer
    distractors:
      - Nein, er braucht eine Zusatzprüfung
      - Ja, auch ohne Erlaubnis für das Gewässer
    explanation: Scheine anderer Länder gelten, solange der Inhaber seine Hauptwohnung nicht im Land hat. Das fremde Fischereirecht bleibt zu achten.
    source: § 31 Abs. 5 FischG BW (undatierte Fassung)
  - id: bw-05
    text: Welchem Rechtsgebiet ordnet Baden-Württemberg die Fischereirechte zu?
    answer: Dem Privatrecht
    distractors:
      - Dem Jagdrecht
      - Dem Polizeirecht
    explanation: Der Inhaber kann Störungen deshalb wie ein Eigentümer zivilrechtlich abwehren.
    source: § 3 Abs. 4 FischG BW (Stand 20.11.2001)
  - id: bw-06
    text: Was kennzeichnet in Baden-Württemberg ein beschränktes Fischereirecht?
    answer: Es gilt etwa nur für bestimmte Arten oder Fangmittel
    distractors:
      - Es gilt nur für minderjährige Angler und deren Begleiter
      - Es gilt nur bis zur bestandenen Fischerprüfung
    explanation: Die Beschränkung kann auch bestimmte Zeiten oder den häuslichen Gebrauch betreffen.
    source: § 3 Abs. 2 FischG BW (Stand 20.11.2001)
  - id: bw-07
    text: Welches Tier darf sich in Baden-Württemberg nur aneignen, wer zur Fischerei befugt ist?
    answer: Einen Kamberkrebs
    distractors:
      - Eine Nacktschnecke
      - Einen Regenwurm
    explanation: Zehnfüßige Krebse, Muscheln und Neunaugen gelten rechtlich als Fische.
    source: § 3 Abs. 1 FischG BW (Stand 20.11.2001)
  - id: bw-08
    text: Wonach bemisst sich in Baden-Württemberg der Fischbestand, der zu hegen ist?
    answer: Nach Größe und Beschaffenheit des Gewässers
    distractors:
      - Nach der Zahl der Mitglieder des pachtenden Vereins
      - Nach der Höhe der jährlichen Pacht
    explanation: Dabei sind auch die anderen Nutzungen des Gewässers angemessen zu berücksichtigen.
    source: § 14 Abs. 1 FischG BW (undatierte Fassung)
  - id: bw-09
    text: Wann verlangt die Hegepflicht in Baden-Württemberg einen künstlichen Besatz?
    answer: Soweit er erforderlich ist
    distractors:
      - In jedem Frühjahr
      - Bei jedem Pächterwechsel
    explanation: Besatz ist kein Selbstzweck. Ein Bestand, der sich selbst erhält, braucht ihn nicht.
    source: § 14 Abs. 1 FischG BW (undatierte Fassung)
  - id: bw-10
    text: Wessen Erlaubnis verlangt das Fischereigesetz Baden-Württembergs für den Einsatz nicht einheimischer Fischarten?
    answer: Die der Fischereibehörde
    distractors:
      - Die des Gemeinderats
      - Die des Fischereiverbandes
    explanation: Fremde Arten können die Lebensgemeinschaft dauerhaft verändern.
    source: § 14 Abs. 2 FischG BW (undatierte Fassung)
  - id: bw-11
    text: Ein fischfreier Weiher in Baden-Württemberg soll erstmals mit heimischen Rotaugen besetzt werden. Was gilt?
    answer: Dafür ist eine behördliche Erlaubnis nötig
    distractors:
      - Heimische Arten sind in jedem Fall erlaubnisfrei
      - Eine nachträgliche Meldung reicht aus
    explanation: Fischfreie Gewässer sind eigene Lebensräume, etwa für Amphibien, die ein Besatz stark verändert.
    source: § 14 Abs. 3 FischG BW (undatierte Fassung)
  - id: bw-12
    text: Wann setzt die Fischereibehörde in Baden-Württemberg die Hegepflicht auf Antrag aus?
    answer: Wenn sie wegen der Gewässerbeschaffenheit unzumutbar ist
    distractors:
      - Wenn der Pächter für einige Zeit nicht angeln möchte
      - Wenn zu wenige Tageskarten verkauft wurden
    explanation: Die Aussetzung gilt nur, solange dieser Zustand des Gewässers andauert.
    source: § 14 Abs. 5 FischG BW (undatierte Fassung)
  - id: bw-13
    text: Welcher Entwicklung muss die Hege in Baden-Württemberg ausdrücklich Rechnung tragen?
    answer: Den Folgen des Klimawandels
    distractors:
      - Dem Wachstum des Angeltourismus
      - Den Marktpreisen für Speisefisch
    explanation: Das Gesetz verlangt, die Anpassung an unvermeidbare Klimafolgen angemessen zu berücksichtigen.
    source: § 14 Abs. 6 FischG BW (undatierte Fassung)
  - id: bw-14
    text: Aus welchem Grund kann Baden-Württemberg Gewässerabschnitte zu einem Fischereibezirk erklären?
    answer: Weil die Hege es erfordert
    distractors:
      - Weil die Schifffahrt es wünscht
      - Weil die Pachtpreise zu hoch sind
    explanation: Zusammenhängende Strecken lassen sich nur gemeinsam sinnvoll hegen.
    source: § 21a Abs. 1 FischG BW (undatierte Fassung)
  - id: bw-15
    text: Was müssen die Berechtigten eines neu gebildeten Fischereibezirks in Baden-Württemberg der Behörde vorlegen?
    answer: Einen Hegeplan
    distractors:
      - Einen Bebauungsplan
      - Einen Abschussplan
    explanation: Fehlt er nach zwölf Monaten, kann die Behörde die nötigen Maßnahmen auf ihre Kosten treffen.
    source: § 21a Abs. 2 FischG BW (undatierte Fassung)
  - id: bw-16
    text: Verbietet die Landesfischereiverordnung Baden-Württembergs das Angeln bei Nacht?
    answer: Nein, das landesweite Verbot wurde aufgehoben
    distractors:
      - Ja, ab einer Stunde nach Sonnenuntergang
      - Ja, außer beim Fang von Aal und Wels
    explanation: Die Tageszeitgrenze ist 2022 entfallen. Erlaubnisscheine und örtliche Regeln können das Nachtangeln weiter beschränken.
    source: § 3 Abs. 1 LFischVO BW (Änderungsverordnung vom 18.01.2022)
  - id: bw-17
    text: Wie liegt die Schwanzflosse, wenn ein Fisch in Baden-Württemberg für das Mindestmaß gemessen wird?
    answer: Natürlich ausgebreitet
    distractors:
      - Fest zusammengedrückt
      - Seitlich umgeklappt
    explanation: Gemessen wird von der Kopfspitze bis zum Ende der Flosse in ihrer natürlichen Stellung.
    source: § 1 Abs. 3 LFischVO BW (Stand 20.11.2001)
  - id: bw-18
    text: Wo beginnt in Baden-Württemberg die Längenmessung bei einem Krebs?
    answer: An der vorderen Spitze des Kopfpanzers
    distractors:
      - An der Spitze der ausgestreckten Scheren
      - Am Ende der langen Fühler
    explanation: Gemessen wird bis zum Schwanzende bei flach ausgelegtem Hinterleib. Scheren und Fühler zählen nicht mit.
    source: § 1 Abs. 3 LFischVO BW (undatierte Fassung)
  - id: bw-19
    text: Wie ist in Baden-Württemberg mit einem lebensfähigen Fisch umzugehen, der der Schonzeit unterliegt?
    answer: Sorgfältig lösen und unverzüglich zurückversetzen
    distractors:
      - Hältern und nach der Schonzeit verwerten
      - Töten und dem Fischereiaufseher übergeben
    explanation: Dasselbe gilt für untermaßige Fische und Krebse.
    source: § 1 LFischVO BW (undatierte Fassung)
  - id: bw-20
    text: Wer erlässt in Baden-Württemberg die landesweiten Bestimmungen über Schonzeiten und Fanggeräte?
    answer: Das Ministerium durch Rechtsverordnung
    distractors:
      - Jede Gemeinde durch eigene Satzung
      - Der Fischereiverband durch Beschluss
    explanation: Das Fischereigesetz gibt den Rahmen vor, die Einzelheiten stehen in der Verordnung.
    source: § 44 Abs. 1 FischG BW (undatierte Fassung)
  - id: bw-21
    text: Welche Vorschrift regelt in Baden-Württemberg eigens das Fischen im Überlinger See?
    answer: Die Bodenseefischereiverordnung
    distractors:
      - Die Binnenschifffahrtsstraßen-Ordnung
      - Die Oberflächengewässerverordnung
    explanation: Für den Obersee samt Überlinger See gelten besondere Regeln.
    source: § 1 BodFischVO BW (undatierte Fassung)
  - id: bw-22
    text: Welches Gerät ist Anglern im baden-württembergischen Teil des Bodensee-Obersees neben der Angel erlaubt?
    answer: Die Köderflasche
    distractors:
      - Die Legschnur
      - Das Bodennetz
    explanation: Netze, Reusen und Legschnüre sind dort Geräte der Berufsfischerei.
    source: § 2 BodFischVO BW (undatierte Fassung)
