export const SCANNER_STATES = [];
