area: 6
topic: Fischereirecht in Sachsen-Anhalt
state: ST
questions:
  - id: st-01
    text: Was braucht ein Gastangler in Sachsen-Anhalt, um zur Fischerei befugt zu sein?
    answer: Fischereischein und Fischereierlaubnis
    distractors:
      - Fischereischein und Vereinsausweis
      - Prüfungszeugnis und Personalausweis
    explanation: Die behördliche Erlaubnis und die Gestattung für das Gewässer müssen zusammenkommen.
    source: § 3 FischG LSA (undatierte Fassung)
  - id: st-02
    text: Was ist der Fischereischein nach dem Recht Sachsen-Anhalts?
    answer: Die behördliche Erlaubnis zur Fischerei
    distractors:
      - Der Pachtvertrag für ein Gewässer
      - Der Mitgliedsnachweis eines Anglerverbandes
    explanation: Er kommt vom Staat und sagt nichts darüber aus, an welchem Gewässer man angeln darf.
    source: § 28 Abs. 1 FischG LSA (undatierte Fassung)
  - id: st-03
    text: Wer erteilt in Sachsen-Anhalt die Fischereierlaubnis?
    answer: Der Fischereiausübungsberechtigte
    distractors:
      - Der Prüfungsausschuss des Landkreises
      - Die Wasserschutzpolizei
    explanation: Sie ist eine private Gestattung dessen, dem die Fischerei am Gewässer zusteht.
    source: § 2 Nr. 6 FischG LSA (undatierte Fassung)
  - id: st-04
    text: Wem ist der Fischereischein in Sachsen-Anhalt auf Verlangen vorzuzeigen?
    answer: Polizeibeamten und Fischereischutzberechtigten
    distractors:
      - Jedem Angler an derselben Gewässerstrecke
      - Spaziergängern und Anwohnern des Gewässers
    explanation: Deshalb muss man den Schein beim Fischen immer bei sich haben.
    source: § 28 Abs. 3 FischG LSA (undatierte Fassung)
  - id: st-05
    text: Wer darf in Sachsen-Anhalt ohne Fischereischein mit der Handangel fischen?
    answer: Lehrgangsteilnehmer unter Aufsicht des Ausbilders
    distractors:
      - Anwohner an dem Gewässer vor ihrem eigenen Haus
      - Erwachsene, die alle Fische zurücksetzen
    explanation: Die Ausnahme ermöglicht das praktische Üben im Vorbereitungslehrgang.
    source: § 28 Abs. 2 FischG LSA (undatierte Fassung)
  - id: st-06
    text: Was versteht das Gesetz in Sachsen-Anhalt unter Fischnährtieren?
    answer: Wirbellose Wassertiere, die Fischen als Nahrung dienen
    distractors:
      - Kleine Weißfische, die Raubfischen als Nahrung dienen
      - Vögel und Säugetiere, die sich von Fischen ernähren
    explanation: Gemeint sind etwa Zooplankton und Bodentiere. Auch auf sie erstreckt sich das Fischereirecht.
    source: § 2 Nr. 2, § 4 Abs. 1 FischG LSA (undatierte Fassung)
  - id: st-07
    text: Erfasst das Fischereirecht in Sachsen-Anhalt auch tote wild lebende Fische?
    answer: Ja, ebenso wie kranke Fische
    distractors:
      - Nein, sie darf jeder mitnehmen
      - Nein, sie gehören der Gemeinde
    explanation: Auch verendete Fische darf sich deshalb nicht jedermann aneignen.
    source: § 2 Nr. 4 FischG LSA (undatierte Fassung)
  - id: st-08
    text: Welche Pflicht ist in Sachsen-Anhalt mit dem Fischereirecht verbunden?
    answer: Die Pflicht zur Hege
    distractors:
      - Die Pflicht zum Deichbau
      - Die Pflicht zur Kartenausgabe
    explanation: Wer ein Gewässer nutzen darf, trägt auch Verantwortung für dessen Fischbestand.
    source: § 4 Abs. 2 FischG LSA (Stand 07.07.2020)
  - id: st-09
    text: Welche Ruten darf ein Angler in Sachsen-Anhalt höchstens gleichzeitig benutzen?
    answer: Zwei Wurfruten mit Rolle und eine Kopfrute
    distractors:
      - Drei Wurfruten mit Rolle und eine Kopfrute
      - Eine Wurfrute mit Rolle und drei Kopfruten
    explanation: Die dritte Rute ist nur als Kopfrute ohne Rolle zulässig.
    source: § 1 Abs. 4 FischO LSA (Stand 06.03.2013)
  - id: st-10
    text: Ein Angler fischt in Sachsen-Anhalt mit der Flugangel. Was darf er daneben auslegen?
    answer: Keine weitere Rute
    distractors:
      - Eine Kopfrute ohne Rolle
      - Eine Grundrute mit Rolle
    explanation: Spinn- und Flugangel verlangen volle Aufmerksamkeit und schließen weitere Ruten aus.
    source: § 1 Abs. 4 FischO LSA (Stand 06.03.2013)
  - id: st-11
    text: Wo müssen sich ausgelegte Angeln in Sachsen-Anhalt befinden?
    answer: In Blickweite des Anglers
    distractors:
      - In Funkreichweite des Bissanzeigers
      - Innerhalb der Pachtstrecke, auch außer Sicht
    explanation: Sie sind ständig zu beaufsichtigen, damit der Angler bei einem Biss sofort eingreifen kann.
    source: § 1 Abs. 4 FischO LSA (Stand 06.03.2013)
  - id: st-12
    text: Welche Hakenzahl ist in Sachsen-Anhalt je Angel erlaubt, wenn keine Hegene verwendet wird?
    answer: Bis zu drei
    distractors:
      - Bis zu fünf
      - Bis zu sieben
    explanation: Mehr als drei Haken je Angel sind Freizeitanglern untersagt.
    source: § 1 Abs. 1 Nr. 2 FischO LSA (Stand 06.03.2013)
  - id: st-13
    text: Welche Hakenform ist Anglern in Sachsen-Anhalt verboten?
    answer: Der vierschenklige Haken
    distractors:
      - Der dreischenklige Haken
      - Der zweischenklige Haken
    explanation: Zulässig sind nur ein- bis dreischenklige Haken.
    source: § 1 Abs. 1 Nr. 2 FischO LSA (Stand 06.03.2013)
  - id: st-14
    text: Wie viele Seitenarme mit je einer Anbissstelle darf eine Hegene in Sachsen-Anhalt haben?
    answer: Bis zu fünf
    distractors:
      - Bis zu acht
      - Bis zu zwölf
    explanation: Die Hegene ist die einzige Ausnahme von der sonst geltenden Grenze von drei Haken.
    source: § 1 Abs. 1 Nr. 2 FischO LSA (Stand 06.03.2013)
  - id: st-15
    text: Unterhalb welcher Gewässergröße ist das Schleppangeln in Sachsen-Anhalt verboten?
    answer: 30 Hektar
    distractors:
      - 5 Hektar
      - 100 Hektar
    explanation: Kleine Gewässer sind von dieser Methode landesweit ausgenommen.
    source: § 1 Abs. 2 FischO LSA (Stand 06.03.2013)
  - id: st-16
    text: Welches Tier darf in Sachsen-Anhalt nicht als Köder an den Haken?
    answer: Ein lebender Barsch
    distractors:
      - Eine lebende Made
      - Ein lebender Rotwurm
    explanation: Verboten sind lebende Wirbeltiere sowie Tiere, die nicht gefangen werden dürfen.
    source: § 1 Abs. 3 FischO LSA (Stand 06.03.2013)
  - id: st-17
    text: Welches Gerät nennt die Fischereiordnung Sachsen-Anhalts als unzulässig?
    answer: Die Aalharke
    distractors:
      - Die Stipprute
      - Den Unterfangkescher
    explanation: Aalharken, Speere und Reißangeln verletzen Fische nachhaltig.
    source: § 1 Abs. 1 Nr. 1 FischO LSA (Stand 06.03.2013)
  - id: st-18
    text: Welcher Einsatz einer Lampe ist beim Nachtangeln in Sachsen-Anhalt verboten?
    answer: Das Anlocken von Fischen
    distractors:
      - Das Beleuchten beim Anködern
      - Das Ausleuchten des Rückwegs
    explanation: Das Gesetz untersagt künstliches Licht nur als Lockmittel.
    source: § 37 Abs. 1 FischG LSA (undatierte Fassung)
  - id: st-19
    text: Wer kann in Sachsen-Anhalt den Fischfang mit elektrischem Strom ausnahmsweise zulassen?
    answer: Die obere Fischereibehörde
    distractors:
      - Der Pächter des Gewässers
      - Der örtliche Netzbetreiber
    explanation: Ausnahmen gibt es nur im Einzelfall für fischereiwirtschaftliche oder wissenschaftliche Zwecke.
    source: § 37 Abs. 1 FischG LSA (undatierte Fassung)
  - id: st-20
    text: Dürfen in Sachsen-Anhalt Fische eingesetzt werden, bei denen nur der Verdacht einer Seuche besteht?
    answer: Nein, schon der Verdacht schließt das aus
    distractors:
      - Ja, solange kein Laborbefund vorliegt
      - Ja, wenn sie äußerlich gesund aussehen
    explanation: Ein einziger Besatz kann einen ganzen Bestand anstecken.
    source: § 37 Abs. 3 FischG LSA (undatierte Fassung)
  - id: st-21
    text: Worauf erstreckt sich das Uferbetretungsrecht in Sachsen-Anhalt nicht?
    answer: Auf den Hofbereich eines Wohnhauses
    distractors:
      - Auf Anlandungen am Gewässer
      - Auf Campingplätze am Gewässerufer
    explanation: Gebäude und der unmittelbare Haus-, Wohn- und Hofbereich bleiben privat.
    source: § 17 Abs. 1 FischG LSA (undatierte Fassung)
  - id: st-22
    text: Wer legt in Sachsen-Anhalt den Zugang zu einem anders nicht erreichbaren Gewässer fest, wenn keine Einigung gelingt?
    answer: Die Fischereibehörde auf Antrag
    distractors:
      - Der Angler nach eigener Wahl
      - Der Vorstand des Anglerverbandes
    explanation: Sie bestimmt Ort und Umfang des Benutzungsrechts sowie das Entgelt.
    source: § 17 Abs. 3 FischG LSA (undatierte Fassung)
