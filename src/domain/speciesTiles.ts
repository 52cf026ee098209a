import { COMMON_SPECIES_IDS } from './species';

/** A word of 12 letters, such as "Bachneunauge", is wider than one column. */
export function countTileColumns(speciesName: string): number {
  return /[^ -]{12}/.test(speciesName) ? 2 : 1;
}

interface TileOptions {
  /** Empty while no species is chosen. */
  selectedId: string;
  /** Newest first. */
  recentSpeciesIds: string[];
  columnCount: number;
  getSpeciesName(speciesId: string): string;
}

function fillColumns(speciesIds: string[], { columnCount, getSpeciesName }: TileOptions): string[] {
  const tileIds = [];
  let freeColumnCount = columnCount;
  for (const speciesId of new Set(speciesIds)) {
    const tileColumnCount = countTileColumns(getSpeciesName(speciesId));
    if (tileColumnCount <= freeColumnCount) {
      tileIds.push(speciesId);
      freeColumnCount -= tileColumnCount;
    }
  }
  return tileIds;
}

/** The editor's species tiles: recent species, then common ones, and always the selected one. */
export function selectSpeciesTiles(options: TileOptions): string[] {
  const { selectedId, recentSpeciesIds } = options;
  const candidateIds = [...recentSpeciesIds, ...COMMON_SPECIES_IDS];
  const suggestedIds = fillColumns(candidateIds, options);
  return selectedId === '' || suggestedIds.includes(selectedId)
    ? suggestedIds
    : fillColumns([selectedId, ...candidateIds], options);
}
