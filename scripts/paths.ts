import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
/** Reaches both app bundles, and is the preview's `/bundled/`. */
export const BUNDLED_DIRECTORY = path.join(BUILD_DIRECTORY, 'assets', 'bundled');
