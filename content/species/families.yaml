acipenseridae: { de: Störe, en: Sturgeons }
anguillidae: { de: Aale, en: Eels }
centrarchidae: { de: Sonnenbarsche, en: Sunfishes }
clupeidae: { de: Heringe, en: Herrings }
cobitidae: { de: Steinbeißer, en: True loaches }
cottidae: { de: Groppen, en: Sculpins }
cyprinidae: { de: Karpfenfische, en: Carps and minnows }
esocidae: { de: Hechte, en: Pikes }
gadidae: { de: Dorsche, en: Cods }
gasterosteidae: { de: Stichlinge, en: Sticklebacks }
gobiidae: { de: Grundeln, en: Gobies }
ictaluridae: { de: Zwergwelse, en: Bullhead catfishes }
nemacheilidae: { de: Bachschmerlen, en: Stone loaches }
osmeridae: { de: Stinte, en: Smelts }
percidae: { de: Barsche, en: Perches }
petromyzontidae: { de: Neunaugen, en: Lampreys }
pleuronectidae: { de: Schollen, en: Right-eyed flatfishes }
salmonidae: { de: Lachsfische, en: Salmonids }
siluridae: { de: Welse, en: Catfishes }
