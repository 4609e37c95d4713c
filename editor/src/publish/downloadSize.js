import { gzipSync } from 'node:zlib';

/** The bytes on the wire for `files`, each `{contentType, bytes}`. The server compresses JSON. */
export const estimateDownloadSize = (files) =>
  files
    .map(({ contentType, bytes }) => (contentType === 'application/json' ? gzipSync(bytes) : bytes))
    .reduce((sum, body) => sum + body.length, 0);
