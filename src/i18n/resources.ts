import * as backup from './strings/backup';
import * as catches from './strings/catches';
import * as common from './strings/common';
import * as exam from './strings/exam';
import * as exports from './strings/exports';
import * as home from './strings/home';
import * as map from './strings/map';
import * as regions from './strings/regions';
import * as rules from './strings/rules';
import * as scanner from './strings/scanner';
import * as settings from './strings/settings';
import * as species from './strings/species';
import * as statistics from './strings/statistics';

const en = {
  backup: backup.en,
  catches: catches.en,
  common: common.en,
  exam: exam.en,
  exports: exports.en,
  home: home.en,
  map: map.en,
  regions: regions.en,
  rules: rules.en,
  scanner: scanner.en,
  settings: settings.en,
  species: species.en,
  statistics: statistics.en,
};

const de: typeof en = {
  backup: backup.de,
  catches: catches.de,
  common: common.de,
  exam: exam.de,
  exports: exports.de,
  home: home.de,
  map: map.de,
  regions: regions.de,
  rules: rules.de,
  scanner: scanner.de,
  settings: settings.de,
  species: species.de,
  statistics: statistics.de,
};

export const RESOURCES = { en: { translation: en }, de: { translation: de } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
