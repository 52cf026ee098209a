export const BAVARIAN_AREAS = [
  'Fischkunde',
  'Gewässerkunde',
  'Schutz und Pflege der Fischgewässer, Fischhege',
  'Fanggeräte, fischereiliche Praxis, Behandlung gefangener Fische',
  'Einschlägige Rechtsvorschriften',
];

export const CATALOG_HEADER = 'area,question,optionA,optionB,optionC,correct,image';

/** A Bavarian catalog whose right answer is always the first option, "Ja". */
export function buildCatalogText({ countPerArea = 12, extraRows = [] } = {}) {
  const rows = BAVARIAN_AREAS.flatMap((area, areaIndex) =>
    Array.from(
      { length: countPerArea },
      (_, index) => `"${area}",Stimmt Aussage ${areaIndex + 1}.${index + 1}?,Ja,Nein,Selten,A,`,
    ),
  );
  return [CATALOG_HEADER, ...rows, ...extraRows].join('\n');
}

/** For Playwright's file chooser. */
export function createCatalogFile(text, encoding = 'utf8') {
  return { name: 'Bayern.csv', mimeType: 'text/csv', buffer: Buffer.from(text, encoding) };
}

/** Makes the fake document picker return a file with this text or these bytes. */
export function offerDocument({ documentPicker, files }, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const path = files.writeTemporaryFile('csv', bytes);
  documentPicker.pickDocument.mockResolvedValueOnce({ name: 'Bayern.csv', path });
}
