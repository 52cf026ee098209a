export const CREATE_EXAM_TABLES: string[] = [];
