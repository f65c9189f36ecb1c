const MB = 1024 * 1024;

/** Every size limit, shared by the app and the backend. */
export const limits = {
  nameLength: 200,
  textLength: 20_000,
  /** At three bytes a character this stays under the 2 MB that Android can read back. */
  recordChars: 600_000,
  boundaryVertices: 12_000,
  batchItems: 1000,
  requestBytes: 8 * MB,
  uploadBytes: 100 * MB,
  unzippedBytes: 400 * MB,
  importedFields: 5000,
} as const;
