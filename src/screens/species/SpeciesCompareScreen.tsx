export function SpeciesCompareScreen() {
  return null;
}
