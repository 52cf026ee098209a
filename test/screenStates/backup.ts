export const BACKUP_STATES = [];
