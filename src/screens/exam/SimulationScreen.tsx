export function SimulationScreen() {
  return null;
}
