const SUGGESTION_COUNT = 6;

interface BaitSources {
  speciesId: string;
  /** Newest first. */
  history: { speciesId: string; bait: string | null }[];
  guideBaits: string[];
}

/** The angler's baits for this species come first, then their others, then the guide's. */
export function suggestBaits(
  { speciesId, history, guideBaits }: BaitSources,
  typedText = '',
): string[] {
  const ownBaits = [...history.filter(entry => entry.speciesId === speciesId), ...history].flatMap(
    entry => entry.bait ?? [],
  );
  const baitsByKey = new Map<string, string>();
  for (const bait of [...ownBaits, ...guideBaits]) {
    const key = bait.toLowerCase();
    if (!baitsByKey.has(key) && key.includes(typedText.trim().toLowerCase())) {
      baitsByKey.set(key, bait);
    }
  }
  return [...baitsByKey.values()].slice(0, SUGGESTION_COUNT);
}
