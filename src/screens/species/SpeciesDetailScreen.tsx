export function SpeciesDetailScreen() {
  return null;
}
