- roach:
    de: Rückenflosse beginnt über den Bauchflossen; Maul endständig; Auge rot.
    en: Dorsal fin starts above the pelvic fins; mouth faces forward; eye red.
  rudd:
    de: Rückenflosse beginnt deutlich hinter den Bauchflossen; Maul oberständig; Auge goldgelb.
    en: Dorsal fin starts well behind the pelvic fins; mouth upturned; eye golden.

- roach:
    de: Auge rot; große Schuppen, 39 bis 48 entlang der Seitenlinie.
    en: Eye red; large scales, 39 to 48 along the lateral line.
  ide:
    de: Auge gelblich; kleine Schuppen, 55 bis 63 entlang der Seitenlinie.
    en: Eye yellowish; small scales, 55 to 63 along the lateral line.

- roach:
    de: Maul endständig; Auge rot; Schuppen schlicht silbern.
    en: Mouth faces forward; eye red; scales plain silver.
  danube-roach:
    de: Maul halb unterständig; Auge hell; Schuppen dunkel gerandet und schillernd.
    en: Mouth slightly underslung; eye pale; scales dark-edged and iridescent.

- ide:
    de: Maul endständig; kleine Schuppen, 55 bis 63 entlang der Seitenlinie.
    en: Mouth faces forward; small scales, 55 to 63 along the lateral line.
  danube-roach:
    de: Maul halb unterständig; große Schuppen, 43 bis 49 entlang der Seitenlinie.
    en: Mouth slightly underslung; large scales, 43 to 49 along the lateral line.

- rudd:
    de: Maul oberständig; kurze, leuchtend rote Afterflosse.
    en: Mouth upturned; short, bright red anal fin.
  white-bream:
    de: Maul leicht unterständig; lange, graue Afterflosse.
    en: Mouth slightly underslung; long, grey anal fin.

- bream:
    de: Auge kleiner als die Schnauzenlänge; Brustflossen grau, reichen bis zu den Bauchflossen.
    en: Eye smaller than the snout length; pectoral fins grey and reaching the pelvic fins.
  white-bream:
    de: Auge etwa so lang wie die Schnauze; Brustflossen am Ansatz rötlich und kürzer.
    en: Eye about as long as the snout; pectoral fins shorter and reddish at the base.

- bream:
    de: Maul rüsselartig nach unten vorstülpbar; Afterflosse mit höchstens etwa 30 Strahlen.
    en: Mouth extends downwards into a tube; anal fin with about 30 rays at most.
  blue-bream:
    de: Maul schräg nach oben; Afterflosse sehr lang, mit rund 40 Strahlen.
    en: Mouth angled upwards; anal fin very long, with about 40 rays.

- white-bream:
    de: Stumpfe Schnauze; große Schuppen; Flossenansätze rötlich.
    en: Blunt snout; large scales; reddish fin bases.
  blue-bream:
    de: Spitze Schnauze; kleine Schuppen; Afterflosse reicht fast bis zum Schwanz.
    en: Pointed snout; small scales; anal fin almost reaches the tail.

- vimba:
    de: Maul hufeisenförmig und weich; Afterflosse lang.
    en: Mouth horseshoe-shaped and soft; anal fin long.
  nase:
    de: Maul ein gerader Spalt mit harter Hornkante; Afterflosse kurz.
    en: Mouth a straight slit with a hard, horny edge; anal fin short.

- vimba:
    de: Gestreckter Körper; fleischige Nase ragt über das Maul.
    en: Elongated body; fleshy nose overhangs the mouth.
  white-bream:
    de: Hoher Körper; stumpfe Schnauze ohne Nase.
    en: Deep body; blunt snout without a nose.

- nase:
    de: Vorstehende Nase; Maul ein gerader Spalt mit Hornkante; Flossen rötlich.
    en: Protruding nose; mouth a straight slit with a horny edge; fins reddish.
  dace:
    de: Keine ausgeprägte Nase; Maul gebogen und weich; Flossen blass.
    en: No pronounced nose; mouth curved and soft; fins pale.

- chub:
    de: Afterflosse nach außen gewölbt; großes Maul; große, dunkel gerandete Schuppen.
    en: Anal fin convex; large mouth; large, dark-edged scales.
  ide:
    de: Afterflosse gerade bis eingebuchtet; kleines Maul; kleine Schuppen.
    en: Anal fin straight to concave; small mouth; small scales.

- chub:
    de: Afterflosse nach außen gewölbt und rötlich; Maul groß und endständig.
    en: Anal fin convex and reddish; mouth large and forward-facing.
  dace:
    de: Afterflosse eingebuchtet und blass; Maul klein und leicht unterständig.
    en: Anal fin concave and pale; mouth small and slightly underslung.

- chub:
    de: Auge über der Höhe der Maulspalte; Bauch- und Afterflosse rötlich.
    en: Eye above the level of the mouth; pelvic and anal fins reddish.
  grass-carp:
    de: Auge tief, etwa auf Höhe der Maulspalte; alle Flossen grau.
    en: Eye low, about level with the mouth; all fins grey.

- chub:
    de: Kiefer gleich lang; große Schuppen; Afterflosse nach außen gewölbt.
    en: Jaws of equal length; large scales; anal fin convex.
  asp:
    de: Unterkiefer steht vor; kleine Schuppen; Afterflosse sichelförmig.
    en: Lower jaw protrudes; small scales; anal fin sickle-shaped.

- ide:
    de: Kleines Maul, endet vor dem Auge; Körper hoch.
    en: Small mouth ending in front of the eye; body deep.
  asp:
    de: Großes Maul bis unter das Auge; Körper gestreckt.
    en: Large mouth reaching below the eye; body elongated.

- asp:
    de: Maulspalte reicht bis unter das kleine Auge; Schuppen klein und fest.
    en: Mouth reaches below the small eye; scales small and firm.
  bleak:
    de: Maulspalte endet vor dem großen Auge; Schuppen sitzen locker.
    en: Mouth ends in front of the large eye; scales loose.

- bleak:
    de: Maul oberständig; Seitenlinie ohne dunklen Saum; Flossen farblos.
    en: Mouth upturned; lateral line without a dark border; fins colourless.
  spirlin:
    de: Maul endständig; Seitenlinie schwarz gesäumt; Flossenansätze orange.
    en: Mouth faces forward; lateral line edged in black; fin bases orange.

- bleak:
    de: Seitenlinie reicht bis zum Schwanz.
    en: Lateral line runs to the tail.
  sunbleak:
    de: Seitenlinie endet kurz hinter dem Kopf; blauer Längsstreifen.
    en: Lateral line ends shortly behind the head; blue lengthwise stripe.

- dace:
    de: Einfarbig silberne Flanke; Seitenlinie unauffällig.
    en: Plain silver flank; lateral line inconspicuous.
  souffia:
    de: Dunkles Längsband; Seitenlinie orangegelb eingefasst.
    en: Dark lengthwise band; lateral line edged in orange-yellow.

- spirlin:
    de: Seitenlinie schwarz gesäumt; Körper höher; Afterflosse lang.
    en: Lateral line edged in black; body deeper; anal fin long.
  souffia:
    de: Seitenlinie orangegelb; Körper schlank; Afterflosse kurz.
    en: Lateral line orange-yellow; body slender; anal fin short.

- minnow:
    de: Dunkle Querflecken; Schuppen kaum sichtbar.
    en: Dark vertical blotches; scales barely visible.
  souffia:
    de: Durchgehendes Längsband; deutliche Schuppen; orange Seitenlinie.
    en: Continuous lengthwise band; distinct scales; orange lateral line.

- minnow:
    de: Keine Barteln; Maul endständig; winzige Schuppen.
    en: No barbels; mouth faces forward; tiny scales.
  gudgeon:
    de: Zwei Barteln; Maul unterständig; große Schuppen.
    en: Two barbels; mouth underslung; large scales.

- bitterling:
    de: Blaugrüner Streifen am Schwanzstiel; Seitenlinie sehr kurz.
    en: Blue-green stripe on the tail wrist; lateral line very short.
  crucian-carp:
    de: Goldbraun ohne Streifen; Rückenflosse lang und gewölbt.
    en: Golden brown without a stripe; dorsal fin long and convex.

- bitterling:
    de: Hochrückig; Maul end- bis leicht unterständig.
    en: Deep-bodied; mouth forward-facing to slightly underslung.
  sunbleak:
    de: Schlank; Maul steil oberständig.
    en: Slender; mouth steeply upturned.

- carp:
    de: Vier Barteln; Rückenflosse eingebuchtet.
    en: Four barbels; dorsal fin concave.
  crucian-carp:
    de: Keine Barteln; Rückenflosse nach außen gewölbt.
    en: No barbels; dorsal fin convex.

- carp:
    de: Vier Barteln; dicke Lippen; meist goldbraun.
    en: Four barbels; thick lips; usually golden brown.
  prussian-carp:
    de: Keine Barteln; dünne Lippen; silbergrau.
    en: No barbels; thin lips; silver-grey.

- crucian-carp:
    de: Rückenflosse nach außen gewölbt, ihr Hartstrahl fein gesägt; goldbraun.
    en: Dorsal fin convex, its spine finely serrated; golden brown.
  prussian-carp:
    de: Rückenflosse gerade oder eingebuchtet, ihr Hartstrahl grob gesägt; silbergrau.
    en: Dorsal fin straight or concave, its spine coarsely serrated; silver-grey.

- carp:
    de: Vier Barteln; lange Rückenflosse.
    en: Four barbels; long dorsal fin.
  grass-carp:
    de: Keine Barteln; kurze Rückenflosse.
    en: No barbels; short dorsal fin.

- tench:
    de: Winzige Schuppen; zwei Barteln; kurze Rückenflosse; rotes Auge.
    en: Tiny scales; two barbels; short dorsal fin; red eye.
  crucian-carp:
    de: Große Schuppen; keine Barteln; lange Rückenflosse.
    en: Large scales; no barbels; long dorsal fin.

- barbel:
    de: Vier Barteln; gesägter Hartstrahl in der Rückenflosse.
    en: Four barbels; serrated spine in the dorsal fin.
  gudgeon:
    de: Zwei Barteln; Reihe dunkler Flecken auf der Flanke.
    en: Two barbels; row of dark spots along the flank.

- gudgeon:
    de: Zwei Barteln; deutliche Schuppen; Schwanz gegabelt.
    en: Two barbels; distinct scales; tail forked.
  stone-loach:
    de: Sechs Barteln; Haut wirkt nackt; Schwanz fast gerade.
    en: Six barbels; skin looks bare; tail almost square.

- stone-loach:
    de: Sechs längere Barteln; Körper rund und wolkig marmoriert; kein Augendorn.
    en: Six longer barbels; body rounded and marbled; no eye spine.
  spined-loach:
    de: Sechs sehr kurze Barteln; Körper seitlich flach mit Fleckenreihe; Dorn unter dem Auge.
    en: Six very short barbels; body flat-sided with a row of blotches; spine below the eye.

- weatherfish:
    de: Zehn Barteln; Längsstreifen; Schwanz rund.
    en: Ten barbels; lengthwise stripes; tail rounded.
  stone-loach:
    de: Sechs Barteln; marmoriert; Schwanz fast gerade.
    en: Six barbels; marbled; tail almost square.

- weatherfish:
    de: Zehn Barteln; durchgehende Längsstreifen; bis 30 cm lang.
    en: Ten barbels; continuous stripes; up to 30 cm long.
  spined-loach:
    de: Sechs Barteln; Reihe einzelner Flecken; etwa fingerlang.
    en: Six barbels; row of separate blotches; about finger length.

- three-spined-stickleback:
    de: Drei Rückenstacheln, die vorderen zwei lang.
    en: Three dorsal spines, the first two long.
  nine-spined-stickleback:
    de: Meist acht bis elf kurze Rückenstacheln.
    en: Usually eight to eleven short dorsal spines.

- salmon:
    de: Oberkiefer endet spätestens am Augenhinterrand; Schwanzstiel schlank, Schwanz eingebuchtet; kaum Flecken unter der Seitenlinie.
    en: Upper jaw ends at the eye's rear edge at most; tail wrist slender, tail concave; hardly any spots below the lateral line.
  sea-trout:
    de: Oberkiefer reicht hinter das Auge; Schwanzstiel dick, Schwanz gerade; viele Flecken unter der Seitenlinie.
    en: Upper jaw extends behind the eye; tail wrist thick, tail square; many spots below the lateral line.

- salmon:
    de: Fettflosse grau; Schwanz eingebuchtet; kürzeres Maul. Auch Junglachse haben rote Punkte.
    en: Adipose fin grey; tail concave; shorter jaw. Young salmon also have red spots.
  brown-trout:
    de: Fettflosse oft rot gesäumt; Schwanz fast gerade; Maul reicht hinter das Auge.
    en: Adipose fin often edged in red; tail almost square; jaw extends behind the eye.

- brown-trout:
    de: Gelbbraun mit roten, hell umrandeten Tupfen.
    en: Yellow-brown with red, pale-ringed spots.
  sea-trout:
    de: Silbern mit schwarzen Flecken; zur Laichzeit braun und dann kaum sicher zu trennen.
    en: Silver with black spots; brown at spawning time, and then hard to tell apart reliably.

- brown-trout:
    de: Gelbbraun mit runden roten und schwarzen Tupfen.
    en: Yellow-brown with round red and black spots.
  lake-trout:
    de: Silbern mit eckigen schwarzen Flecken; ausgewachsen ohne rote Tupfen.
    en: Silver with angular black spots; adults have no red spots.

- sea-trout:
    de: Äußerlich kaum zu trennen; lebt im Meer und in Flüssen mit Zugang zum Meer.
    en: Barely different in looks; lives in the sea and in rivers open to the sea.
  lake-trout:
    de: Äußerlich kaum zu trennen; lebt in tiefen Binnenseen und ihren Zuflüssen.
    en: Barely different in looks; lives in deep inland lakes and their tributaries.

- brown-trout:
    de: Rote Tupfen; Schwanzflosse kaum gefleckt.
    en: Red spots; tail with few or no spots.
  rainbow-trout:
    de: Keine roten Tupfen; rosa Band; Schwanzflosse dicht gepunktet.
    en: No red spots; pink band; tail densely spotted.

- sea-trout:
    de: Kein rosa Band; Schwanzflosse kaum gefleckt.
    en: No pink band; tail with few or no spots.
  rainbow-trout:
    de: Meist ein rosa Band; ganze Schwanzflosse gepunktet.
    en: Usually a pink band; whole tail spotted.

- lake-trout:
    de: Große, eckige Flecken; Schwanzflosse kaum gefleckt.
    en: Large, angular spots; tail with few or no spots.
  rainbow-trout:
    de: Kleine Punkte bis in die Schwanzflosse; rosa Band.
    en: Small spots extending over the tail; pink band.

- brown-trout:
    de: Dunkle Tupfen auf hellerem Grund; Rücken nicht marmoriert.
    en: Dark spots on a paler background; back not marbled.
  brook-trout:
    de: Helle Tupfen auf dunklem Grund; Rücken marmoriert; Flossenrand weiß-schwarz.
    en: Pale spots on a dark background; back marbled; fins edged white and black.

- brook-trout:
    de: Rücken marmoriert; hinter dem weißen Flossenrand ein schwarzer Streifen.
    en: Back marbled; a black stripe behind the white fin edge.
  arctic-char:
    de: Rücken nicht marmoriert; weißer Flossenrand ohne Schwarz.
    en: Back not marbled; white fin edge without black.

- arctic-char:
    de: Helle Tupfen; untere Flossen mit weißem Vorderrand.
    en: Pale spots; lower fins with a white leading edge.
  lake-trout:
    de: Schwarze Flecken; Flossen grau ohne weißen Rand.
    en: Black spots; grey fins without a white edge.

- huchen:
    de: Langer, flacher Kopf; kupferner Glanz; nie rote Tupfen.
    en: Long, flat head; coppery sheen; never any red spots.
  brown-trout:
    de: Kürzerer, höherer Kopf; rote Tupfen mit hellem Rand.
    en: Shorter, deeper head; red spots with pale halos.

- huchen:
    de: Schwanzflosse kaum gefleckt; langer, flacher Kopf; kein rosa Band.
    en: Tail with few or no spots; long, flat head; no pink band.
  rainbow-trout:
    de: Schwanzflosse dicht gepunktet; kurzer Kopf; rosa Band.
    en: Tail densely spotted; short head; pink band.

- grayling:
    de: Sehr hohe, lange Rückenflosse; schwarze Punkte auf der Flanke.
    en: Very tall, long dorsal fin; black spots on the flank.
  whitefish:
    de: Kurze Rückenflosse; Flanke ohne Punkte.
    en: Short dorsal fin; flank without spots.

- whitefish:
    de: Maul end- bis unterständig; Unterkiefer steht nicht vor.
    en: Mouth forward-facing to underslung; lower jaw does not protrude.
  vendace:
    de: Maul oberständig; Unterkiefer steht vor.
    en: Mouth upturned; lower jaw protrudes.

- vendace:
    de: Kleines Maul ohne sichtbare Zähne; Seitenlinie vollständig.
    en: Small mouth without visible teeth; lateral line complete.
  smelt:
    de: Großes, bezahntes Maul; kurze Seitenlinie; starker Gurkengeruch.
    en: Large, toothed mouth; short lateral line; strong smell of cucumber.

- smelt:
    de: Fettflosse; großes Maul mit Zähnen.
    en: Adipose fin; large mouth with teeth.
  bleak:
    de: Keine Fettflosse; kleines, zahnloses Maul.
    en: No adipose fin; small, toothless mouth.

- allis-shad:
    de: Keine Seitenlinie; gesägter Bauchkiel; dunkler Schulterfleck.
    en: No lateral line; serrated belly keel; dark shoulder spot.
  asp:
    de: Deutliche Seitenlinie; Bauch nicht gesägt; kein Schulterfleck.
    en: Distinct lateral line; belly not serrated; no shoulder spot.

- allis-shad:
    de: Keine Fettflosse; großes Maul; gesägter Bauchkiel.
    en: No adipose fin; large mouth; serrated belly keel.
  whitefish:
    de: Fettflosse; kleines Maul; runder Bauch.
    en: Adipose fin; small mouth; rounded belly.

- pike:
    de: Eine weiche Rückenflosse weit hinten; Maul wie ein Entenschnabel.
    en: One soft dorsal fin set far back; snout like a duck's bill.
  zander:
    de: Zwei Rückenflossen, die erste stachelig; spitzes Maul.
    en: Two dorsal fins, the first spiny; pointed snout.

- pike:
    de: Rückenflosse weit hinten; keine Fettflosse; helle Flecken.
    en: Dorsal fin far back; no adipose fin; pale spots.
  huchen:
    de: Rückenflosse in der Körpermitte; Fettflosse; schwarze Flecken.
    en: Dorsal fin at mid-body; adipose fin; black spots.

- perch:
    de: Schwarzer Fleck am Ende der Stachelflosse; rote Bauchflossen; keine Fangzähne.
    en: Black spot at the rear of the spiny fin; red pelvic fins; no fangs.
  zander:
    de: Punktreihen in der Stachelflosse; blasse Bauchflossen; lange Fangzähne.
    en: Rows of spots on the spiny fin; pale pelvic fins; long fangs.

- perch:
    de: Zwei getrennte Rückenflossen; Querbinden; rote Bauchflossen.
    en: Two separate dorsal fins; vertical bars; red pelvic fins.
  ruffe:
    de: Rückenflossen verwachsen; dunkle Tupfen; blasse Bauchflossen.
    en: Dorsal fins joined; dark speckles; pale pelvic fins.

- ruffe:
    de: Stumpfe Schnauze; olivbraun und getupft.
    en: Blunt snout; olive brown and speckled.
  striped-ruffe:
    de: Lange Schnauze; gelb mit schwarzen Längslinien.
    en: Long snout; yellow with black lengthwise lines.

- striped-ruffe:
    de: Eine durchgehende Rückenflosse; Längslinien.
    en: One continuous dorsal fin; lengthwise lines.
  zingel:
    de: Zwei getrennte Rückenflossen; schräge Querbinden.
    en: Two separate dorsal fins; slanting bands.

- zander:
    de: Großes, endständiges Maul mit Fangzähnen.
    en: Large, forward-facing mouth with fangs.
  zingel:
    de: Kleines, unterständiges Maul; flacher Kopf und Bauch.
    en: Small, underslung mouth; flat head and belly.

- perch:
    de: Zwei Rückenflossen; dunkle Querbinden; kein Ohrfleck.
    en: Two dorsal fins; dark vertical bars; no ear flap.
  pumpkinseed:
    de: Eine Rückenflosse; scheibenförmig und bunt; schwarz-roter Ohrfleck.
    en: One dorsal fin; disc-shaped and colourful; black and red ear flap.

- bullhead:
    de: Zwei getrennte Bauchflossen; keine Schuppen.
    en: Two separate pelvic fins; no scales.
  round-goby:
    de: Bauchflossen zur Saugscheibe verwachsen; Schuppen; schwarzer Fleck in der ersten Rückenflosse.
    en: Pelvic fins fused into a sucker disc; scales; black spot on the first dorsal fin.

- ruffe:
    de: Eine stachelige Rückenflosse; Bauchflossen getrennt.
    en: One spiny dorsal fin; pelvic fins separate.
  round-goby:
    de: Zwei weiche Rückenflossen; Bauchflossen bilden eine Saugscheibe.
    en: Two soft dorsal fins; pelvic fins form a sucker disc.

- bullhead:
    de: Keine Bartel; große, fächerförmige Brustflossen.
    en: No barbel; large, fan-shaped pectoral fins.
  burbot:
    de: Eine Kinnbartel; zweite Rückenflosse und Afterflosse sehr lang.
    en: One chin barbel; second dorsal and anal fins very long.

- flounder:
    de: Körper ganz flach; beide Augen auf einer Seite; Unterseite weiß.
    en: Body completely flat; both eyes on one side; underside white.
  bullhead:
    de: Nur der Kopf ist abgeflacht; ein Auge auf jeder Seite; Körper keulenförmig.
    en: Only the head is flattened; one eye on each side; body club-shaped.

- wels:
    de: Sechs Barteln; keine Fettflosse; Afterflosse sehr lang.
    en: Six barbels; no adipose fin; anal fin very long.
  brown-bullhead:
    de: Acht Barteln; Fettflosse; Afterflosse deutlich kürzer.
    en: Eight barbels; adipose fin; anal fin much shorter.

- wels:
    de: Sechs Barteln; eine winzige Rückenflosse.
    en: Six barbels; one tiny dorsal fin.
  burbot:
    de: Eine Kinnbartel; zwei Rückenflossen, die zweite sehr lang.
    en: One chin barbel; two dorsal fins, the second very long.

- brown-bullhead:
    de: Acht Barteln; Fettflosse; Stacheln in den Flossen.
    en: Eight barbels; adipose fin; spines in the fins.
  burbot:
    de: Eine Kinnbartel; lange zweite Rückenflosse; keine Stacheln.
    en: One chin barbel; long second dorsal fin; no spines.

- eel:
    de: Keine Bartel, keine Bauchflossen; durchgehender Flossensaum.
    en: No barbel, no pelvic fins; one continuous fin fringe.
  burbot:
    de: Kinnbartel und Bauchflossen; eigene, runde Schwanzflosse.
    en: Chin barbel and pelvic fins; separate, rounded tail.

- eel:
    de: Maul mit Kiefern; Brustflossen; eine Kiemenöffnung je Seite.
    en: Mouth with jaws; pectoral fins; one gill opening on each side.
  river-lamprey:
    de: Saugscheibe; keine Brustflossen; sieben Kiemenöffnungen je Seite.
    en: Sucker disc; no pectoral fins; seven gill openings on each side.

- eel:
    de: Einfarbig; Maul mit Kiefern; Brustflossen.
    en: Plain colour; mouth with jaws; pectoral fins.
  sea-lamprey:
    de: Marmoriert; Saugscheibe; sieben Kiemenöffnungen je Seite.
    en: Marbled; sucker disc; seven gill openings on each side.

- eel:
    de: Keine Barteln; Flossensaum; keine Streifen.
    en: No barbels; continuous fin fringe; no stripes.
  weatherfish:
    de: Zehn Barteln; kurze Rückenflosse; Längsstreifen.
    en: Ten barbels; short dorsal fin; lengthwise stripes.

- brook-lamprey:
    de: Höchstens 20 cm und bleistiftdünn; Rückenflossen verbunden; Zähne stumpf.
    en: 20 cm at most and pencil-thin; dorsal fins joined; teeth blunt.
  river-lamprey:
    de: Meist 30 bis 40 cm und daumendick; Rückenflossen meist getrennt; Zähne spitz.
    en: Usually 30 to 40 cm and thumb-thick; dorsal fins usually separate; teeth sharp.

- river-lamprey:
    de: Einfarbig; wenige Zähne in der Saugscheibe; bis 50 cm.
    en: Plain colour; few teeth in the sucker disc; up to 50 cm.
  sea-lamprey:
    de: Marmoriert; Saugscheibe voller Zahnringe; meist über 60 cm.
    en: Marbled; sucker disc full of rings of teeth; usually over 60 cm.

- sterlet:
    de: Barteln gefranst; über 55 kleine Seitenschilde.
    en: Barbels fringed; more than 55 small plates along the side.
  sturgeon:
    de: Barteln glatt; höchstens 40 große Seitenschilde.
    en: Barbels smooth; no more than 40 large plates along the side.
