export const CREATE_CONDITIONS_TABLES: string[] = [];
