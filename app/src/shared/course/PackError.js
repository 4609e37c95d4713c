/**
 * A failure to download or store a pack file. `kind` is one of:
 * - `network`: the request failed, was interrupted or was refused
 * - `checksum`: the response does not match the file's checksum
 * - `storage`: the device did not store the file, usually because its disk is full
 */
export class PackError extends Error {
  constructor(kind, message, options) {
    super(message, options);
    this.kind = kind;
  }
}
