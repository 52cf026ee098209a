import { normalizeSearchText } from './species';

/** Ignores case, accents and punctuation, and keeps the order of `items`. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  return normalizedQuery === ''
    ? items
    : items.filter(item => normalizeSearchText(item.name).includes(normalizedQuery));
}
