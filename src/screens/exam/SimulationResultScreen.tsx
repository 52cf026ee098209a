export function SimulationResultScreen() {
  return null;
}
