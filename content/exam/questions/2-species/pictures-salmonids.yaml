area: 2
topic: Artbestimmung am Bild
questions:
  - id: pictures-salmonids-01
    text: Welcher Fisch mit Fettflosse ist abgebildet?
    answer: Äsche
    distractors:
      - Renke
      - Stint
    explanation: Die Äsche ist an ihrer hohen, langen Rückenflosse und dem kleinen Maul zu erkennen.
    picture: grayling
  - id: pictures-salmonids-02
    text: Welcher Salmonide ist hier zu sehen?
    answer: Bachforelle
    distractors:
      - Bachsaibling
      - Huchen
    explanation: Die Bachforelle trägt schwarze und rote, hell umrandete Tupfen. Ihre Schwanzflosse ist kaum gefleckt.
    picture: brown-trout
  - id: pictures-salmonids-03
    text: Welcher große Salmonide mit Kupferglanz ist abgebildet?
    answer: Huchen
    distractors:
      - Seesaibling
      - Äsche
    explanation: Der Huchen hat einen lang gestreckten, fast runden Körper, einen flachen Kopf und eine große Fettflosse.
    picture: huchen
  - id: pictures-salmonids-04
    text: Welcher schlanke Schwarmfisch tiefer Seen ist hier dargestellt?
    answer: Kleine Maräne
    distractors:
      - Ukelei
      - Moderlieschen
    explanation: Die Kleine Maräne hat einen vorstehenden Unterkiefer. Die Fettflosse unterscheidet sie von allen Karpfenfischen.
    picture: vendace
  - id: pictures-salmonids-05
    text: Welcher Wanderfisch ist abgebildet?
    answer: Lachs
    distractors:
      - Maifisch
      - Stint
    explanation: Der Lachs hat eine Fettflosse, einen schlanken Schwanzstiel und wenige dunkle Flecken, die meist über der Seitenlinie liegen.
    picture: salmon
  - id: pictures-salmonids-06
    text: Welcher silbrige Salmonide mit kräftigem Schwanzstiel ist hier zu sehen?
    answer: Meerforelle
    distractors:
      - Seesaibling
      - Renke
    explanation: Die Meerforelle ist auch unterhalb der Seitenlinie schwarz gefleckt. Ihre Schwanzflosse endet fast gerade.
    picture: sea-trout
  - id: pictures-salmonids-07
    text: Welcher silbrige Fisch mit kleinem Maul ist abgebildet?
    answer: Renke (Felchen)
    distractors:
      - Hasel (Häsling)
      - Rapfen (Schied)
    explanation: Renken haben eine Fettflosse, ungefleckte Flanken und eine tief gegabelte Schwanzflosse. Hasel und Rapfen fehlt die Fettflosse.
    picture: whitefish
  - id: pictures-salmonids-08
    text: Welcher Raubfisch der Voralpenseen ist hier dargestellt?
    answer: Seeforelle
    distractors:
      - Seesaibling
      - Zander
    explanation: Die Seeforelle trägt unregelmäßige schwarze Flecken auf silbrigem Grund. Der Seesaibling ist dagegen hell getupft.
    picture: lake-trout
  - id: pictures-salmonids-09
    text: Welcher Salmonide mit weißen Flossenrändern ist abgebildet?
    answer: Seesaibling
    distractors:
      - Seeforelle
      - Bachforelle
    explanation: Der Seesaibling hat helle Tupfen und besonders zur Laichzeit einen orangeroten Bauch.
    picture: arctic-char
  - id: pictures-salmonids-10
    text: Welcher kleine Fisch der Flussmündungen ist hier zu sehen?
    answer: Stint
    distractors:
      - Ukelei
      - Hasel
    explanation: Der schlanke, durchscheinende Stint hat eine Fettflosse und ein großes, bezahntes Maul.
    picture: smelt
  - id: pictures-salmonids-11
    text: Welche Art mit gepunkteter Schwanzflosse ist abgebildet?
    answer: Regenbogenforelle
    distractors:
      - Bachforelle
      - Atlantischer Lachs
    explanation: Die Regenbogenforelle hat ein rosa Längsband und viele schwarze Punkte, auch auf Rücken- und Schwanzflosse.
    picture: rainbow-trout
  - id: pictures-salmonids-12
    text: Welcher Fisch mit marmoriertem Rücken ist hier dargestellt?
    answer: Bachsaibling
    distractors:
      - Bachforelle
      - Seesaibling
    explanation: Den Bachsaibling kennzeichnen die Marmorierung und ein weiß-schwarzer Saum an den unteren Flossen.
    picture: brook-trout
