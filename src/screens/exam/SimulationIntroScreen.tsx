export function SimulationIntroScreen() {
  return null;
}
