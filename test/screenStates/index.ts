import { BACKUP_STATES } from './backup';
import { CATCH_STATES } from './catches';
import { EXAM_STATES } from './exam';
import { HOME_STATES } from './home';
import { MAP_STATES } from './map';
import { SCANNER_STATES } from './scanner';
import { SETTINGS_STATES } from './settings';
import { SPECIES_STATES } from './species';
import { STATISTICS_STATES } from './statistics';

export const SCREEN_STATES = [
  ...BACKUP_STATES,
  ...CATCH_STATES,
  ...EXAM_STATES,
  ...HOME_STATES,
  ...MAP_STATES,
  ...SCANNER_STATES,
  ...SETTINGS_STATES,
  ...SPECIES_STATES,
  ...STATISTICS_STATES,
];
