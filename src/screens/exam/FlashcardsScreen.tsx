export function FlashcardsScreen() {
  return null;
}
