import { z } from 'zod';
import * as packsService from '../services/packsService.js';
import { IMMUTABLE_CACHE_CONTROL } from '../utils/caching.js';
import { parseInput } from '../utils/parseInput.js';

const fileParams = z.object({
  checksum: z.string().regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 in lower-case hex'),
});

export async function listPacks(req, res) {
  res.json(await packsService.getPublishedManifest(req.app.locals));
}

/** Sends the file if it is free. A paid file passes to the next handler as `req.packFile`. */
export async function sendFreeFile(req, res, next) {
  const { checksum } = parseInput(fileParams, req.params);
  req.packFile = await packsService.getPackFile(req.app.locals, checksum);
  if (!req.packFile.free) return next();
  const bytes = await req.packFile.readBytes();
  res.set('Cache-Control', IMMUTABLE_CACHE_CONTROL).type(req.packFile.contentType).send(bytes);
}

export async function sendPaidFile(req, res) {
  await packsService.assertFullAccess(req.app.locals, req.accountId);
  const bytes = await req.packFile.readBytes();
  res.type(req.packFile.contentType).send(bytes);
}
