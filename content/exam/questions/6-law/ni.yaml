area: 6
topic: Fischereirecht in Niedersachsen
state: NI
questions:
  - id: ni-01
    text: Wem steht in Niedersachsen das Fischereirecht an einem Binnengewässer grundsätzlich zu?
    answer: Dem Eigentümer des Gewässers
    distractors:
      - Dem örtlichen Angelverein
      - Dem Pächter des umliegenden Jagdreviers
    explanation: Das Fischereirecht ist mit dem Gewässereigentum verbunden. Ausnahmen sind alte selbständige Rechte.
    source: § 1 Abs. 2 Nds. FischG (undatierte Fassung)
  - id: ni-02
    text: Wozu befugt das Fischereirecht in niedersächsischen Binnengewässern?
    answer: Fische und Krebse zu hegen, zu fangen und sich anzueignen
    distractors:
      - Fische zu fangen und fischfressende Vögel zu bejagen
      - Das Gewässer aufzustauen und sein Ufer zu bebauen
    explanation: Es ist eine ausschließliche Befugnis und betrifft nur die fischereilich nutzbaren Arten.
    source: § 1 Abs. 1 Nds. FischG (undatierte Fassung)
  - id: ni-03
    text: Wie weit reicht in Niedersachsen das Recht zum Fischfang, solange ein Fluss ausgeufert ist?
    answer: Auch auf die überfluteten Grundstücke
    distractors:
      - Nur bis zur normalen Uferlinie
      - Auch in überflutete fremde Fischteiche
    explanation: Das Fangrecht folgt dem Wasser. Andere Gewässer im Überflutungsgebiet bleiben ausgenommen.
    source: § 1 Abs. 3 Nds. FischG (undatierte Fassung)
  - id: ni-04
    text: Was ist in Niedersachsen ein selbständiges Fischereirecht?
    answer: Ein Recht, das nicht dem Gewässereigentümer zusteht
    distractors:
      - Ein Recht, ohne Begleitung eines Erwachsenen zu angeln
      - Ein Recht, Fische gewerblich zu verkaufen
    explanation: Solche alten Rechte bestehen als Belastung des Gewässereigentums fort.
    source: § 2 Abs. 1 Nds. FischG (undatierte Fassung)
  - id: ni-05
    text: Welche Papiere genügen einem Gastangler nach dem niedersächsischen Fischereigesetz bei einer Kontrolle?
    answer: Erlaubnisschein und Personalausweis
    distractors:
      - Fischereischein und Personalausweis
      - Prüfungszeugnis und Vereinsausweis
    explanation: Der Erlaubnisschein ist Pflicht. Daneben reicht nach dem Gesetz entweder der Fischereischein oder der Personalausweis.
    source: § 57 Abs. 1, § 62 Abs. 1 Nr. 12 Nds. FischG (undatierte Fassung)
  - id: ni-06
    text: Wer stellt in Niedersachsen den Fischereierlaubnisschein aus?
    answer: Der am Gewässer Berechtigte
    distractors:
      - Die Gemeinde des Wohnorts
      - Der Fischereikundliche Dienst
    explanation: Der Schein bescheinigt, dass der Inhaber des Fischereirechts oder der Pächter den Fang gestattet hat.
    source: § 57 Abs. 1 Nds. FischG (undatierte Fassung)
  - id: ni-07
    text: Wie wird es in Niedersachsen gewertet, wenn ein Angler seinen gültigen Erlaubnisschein zu Hause vergisst?
    answer: Als Ordnungswidrigkeit
    distractors:
      - Als Fischwilderei
      - Als Urkundendelikt
    explanation: Die Erlaubnis besteht zwar, doch der Schein muss mitgeführt und vorgezeigt werden.
    source: § 62 Abs. 1 Nr. 12 Nds. FischG (undatierte Fassung)
  - id: ni-08
    text: Wer führt in Niedersachsen die Fischereiaufsicht an Binnengewässern?
    answer: Die Gemeinden
    distractors:
      - Die Forstämter
      - Die Wasserverbände
    explanation: Die Gemeinden bestellen dazu Vollzugsbeamte und können ehrenamtliche Aufseher einsetzen.
    source: § 55 Abs. 2, § 56 Abs. 1 Nds. FischG (undatierte Fassung)
  - id: ni-09
    text: Welche Stelle beaufsichtigt die Fischerei in Niedersachsens Küstengewässern?
    answer: Das Staatliche Fischereiamt Bremerhaven
    distractors:
      - Die jeweils angrenzende Küstengemeinde
      - Der Anglerverband Niedersachsen
    explanation: Für die Küste gibt es eine eigene staatliche Behörde. Die Gemeinden sind nur im Binnenland zuständig.
    source: § 55 Abs. 1 Nds. FischG (undatierte Fassung)
  - id: ni-10
    text: Wie wird ein Vereinsmitglied in Niedersachsen amtlicher Fischereiaufseher für die Pachtgewässer?
    answer: Die Gemeinde bestellt es auf Vorschlag des Pächters
    distractors:
      - Die Mitgliederversammlung wählt es mit einfacher Mehrheit
      - Das Amtsgericht vereidigt es auf eigenen Antrag
    explanation: Der Verein kann geeignete Personen nur vorschlagen. Die Befugnisse verleiht die Gemeinde.
    source: § 56 Abs. 2 Nds. FischG (undatierte Fassung)
  - id: ni-11
    text: Was dürfen Fischereiaufseher in Niedersachsen jederzeit durchsuchen?
    answer: Fischbehälter im Gewässer
    distractors:
      - Wohnräume des Anglers
      - Das Mobiltelefon des Anglers
    explanation: Ihre Befugnis umfasst benutzte Fanggeräte, Fische in Fischereifahrzeugen und Fischbehälter im Wasser.
    source: § 56 Abs. 3 Nds. FischG (undatierte Fassung)
  - id: ni-12
    text: Welche Strecke gilt nach niedersächsischem Fischereirecht als Küstengewässer?
    answer: Die Elbe unterhalb von Hamburg
    distractors:
      - Die Leine unterhalb von Hannover
      - Die Aller unterhalb von Celle
    explanation: Das Gesetz rechnet die Unterläufe von Elbe, Weser, Ems und einigen Nebenflüssen zur Küste.
    source: Anlage 1 Nds. FischG (undatierte Fassung)
  - id: ni-13
    text: Wofür braucht man in Niedersachsens Küstengewässern eine besondere Erlaubnis?
    answer: Für die Muschelfischerei
    distractors:
      - Für das Angeln auf Plattfische
      - Für das Angeln auf Makrelen
    explanation: Wer ohne Erlaubnis auf Muscheln fischt, handelt ordnungswidrig.
    source: § 62 Abs. 1 Nr. 3 Nds. FischG (undatierte Fassung)
  - id: ni-14
    text: Jemand steht in Niedersachsen mit fangfertiger Rute an einem Gewässer, an dem er nicht fischen darf. Was gilt?
    answer: Schon das Mitführen ist ordnungswidrig
    distractors:
      - Erst der Wurf ins Wasser ist verboten
      - Erst die Mitnahme eines Fisches ist verboten
    explanation: Das Verbot beugt der Fischwilderei vor und greift schon vor dem ersten Wurf.
    source: § 62 Abs. 1 Nr. 1 Nds. FischG (undatierte Fassung)
  - id: ni-15
    text: Wo ist der Fischfang in Niedersachsen außer im Fischweg selbst verboten?
    answer: In den angrenzenden Gewässerstrecken
    distractors:
      - Unter sämtlichen Straßenbrücken
      - An allen Einmündungen von Bächen
    explanation: Auch vor dem Ein- und Ausstieg sammeln sich wandernde Fische.
    source: § 62 Abs. 1 Nr. 9 Nds. FischG (undatierte Fassung)
  - id: ni-16
    text: Wer trägt in Niedersachsen die Kosten für den Fischweg an einem neuen Wehr?
    answer: Wer das Wehr errichtet
    distractors:
      - Wer die Strecke gepachtet hat
      - Wer dort Angelkarten kauft
    explanation: Wer den Fischwechsel sperrt, muss ausreichende Fischwege anlegen und unterhalten.
    source: § 48 Abs. 1 Nds. FischG (undatierte Fassung)
  - id: ni-17
    text: Wie weit dürfen ständige Fischereivorrichtungen ein niedersächsisches Fließgewässer grundsätzlich versperren?
    answer: Bis zum halben Querschnitt
    distractors:
      - Bis zu drei Vierteln des Querschnitts
      - Auf dem ganzen Querschnitt
    explanation: Mindestens die Hälfte muss bei Mittelwasser für den Fischwechsel frei bleiben.
    source: § 47 Nds. FischG (undatierte Fassung)
  - id: ni-18
    text: Darf ein Landwirt in Niedersachsen Fische daran hindern, von seiner überfluteten Wiese in den Fluss zurückzukehren?
    answer: Nein, das ist eine Ordnungswidrigkeit
    distractors:
      - Ja, auf dem eigenen Grundstück
      - Ja, wenn er einen Fischereischein besitzt
    explanation: Die Fische sollen mit dem ablaufenden Wasser in ihr Gewässer zurückgelangen.
    source: § 62 Abs. 1 Nr. 11 Nds. FischG (undatierte Fassung)
  - id: ni-19
    text: Wer muss in Niedersachsen vorab unterrichtet werden, wenn ein Gewässer abgelassen wird?
    answer: Der Fischereiberechtigte
    distractors:
      - Der zuständige Jagdpächter
      - Jeder Tageskarteninhaber
    explanation: So kann er die Fische rechtzeitig bergen.
    source: § 62 Abs. 1 Nr. 10 Nds. FischG (undatierte Fassung)
  - id: ni-23
    text: Kann der Eigentümer eines Sees in Niedersachsen sein Fischereirecht getrennt vom Gewässer verkaufen?
    answer: Nein, es ist untrennbar mit dem Eigentum verbunden
    distractors:
      - Ja, wenn der Käufer ein anerkannter Angelverein ist
      - Ja, wenn die Gemeinde dem Verkauf zustimmt
    explanation: Das Fischereirecht des Eigentümers wechselt nur zusammen mit dem Gewässer den Inhaber.
    source: § 1 Abs. 2 Nds. FischG (undatierte Fassung)
