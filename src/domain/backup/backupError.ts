/** Each code is a key of the `backup.errors` strings. */
export type BackupErrorCode =
  | 'unreadable'
  | 'foreign'
  | 'newerVersion'
  | 'unknownSpecies'
  | 'unsafePath'
  | 'tooLarge'
  | 'damaged'
  | 'noSpace';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    /** For `noSpace`: how much storage the user must free. */
    readonly missingBytes = 0,
  ) {
    super(message);
  }
}
