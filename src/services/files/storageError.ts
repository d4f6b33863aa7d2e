type StorageErrorCode =
  | 'diskFull'
  | 'ioFailure'
  /** The stored document is damaged or has a newer `schemaVersion`, so it is not overwritten. */
  | 'unreadableDocument'
  /** The document fails the schema, so it could not be loaded again. */
  | 'invalidDocument'
  | 'missingDocument';

export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
