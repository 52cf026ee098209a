import { cpSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_DIRECTORY, PROJECT_DIRECTORY } from '../paths';

cpSync(path.join(PROJECT_DIRECTORY, 'assets', 'scanner'), path.join(BUNDLED_DIRECTORY, 'scanner'), {
  recursive: true,
});
