export function SpeciesListScreen() {
  return null;
}
