import { customAlphabet } from 'nanoid/non-secure';

/** Lower case only, because ids become file names. They need to be unique, not secret. */
export const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
