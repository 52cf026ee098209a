export const USAGE_EVENTS = [
  'catchSaved',
  'spotSaved',
  'photoScanned',
  'cardAnswered',
  'simulationFinished',
  'logExported',
  'backupCreated',
] as const;

export type UsageEvent = (typeof USAGE_EVENTS)[number];
