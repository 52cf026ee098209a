export function SpotEditorScreen() {
  return null;
}
