export function SpotListScreen() {
  return null;
}
