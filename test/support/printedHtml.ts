/** The text of each body cell, by table row. A no-break space becomes a plain one. */
export function readTableRows(html) {
  return [...html.matchAll(/<tr[^>]*>\s*(<td.*?)<\/tr>/gs)].map(([, row]) =>
    [...row.matchAll(/<td[^>]*>(.*?)<\/td>/gs)].map(([, cell]) =>
      cell
        .replace(/<[^>]+>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim(),
    ),
  );
}
