export function FishQuizScreen() {
  return null;
}
