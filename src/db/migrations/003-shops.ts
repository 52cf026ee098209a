export const CREATE_SHOP_TABLES: string[] = [];
