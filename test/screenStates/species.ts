export const SPECIES_STATES = [];
