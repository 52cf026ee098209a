export const HOME_STATES = [];
