export const EXAM_STATES = [];
