export const MAP_STATES = [];
