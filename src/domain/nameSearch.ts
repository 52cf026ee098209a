/**
 * Lower case without diacritics or separators; "ä", "ae" and "a" all become "a". Separators are
 * removed last, so that the "E" of "Donau Ecke" is not read as part of an umlaut.
 */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/ß/g, 'ss')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([aou])e/g, '$1')
    .replace(/[\s.,()'’-]/g, '');
}

/** Ignores case, accents and punctuation, and keeps the order of `items`. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  return normalizedQuery === ''
    ? items
    : items.filter(item => normalizeSearchText(item.name).includes(normalizedQuery));
}
