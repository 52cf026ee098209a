export const STATISTICS_STATES = [];
