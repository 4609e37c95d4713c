import { z } from 'zod';
import * as progressService from '../services/progressService.js';
import { parseInput } from '../utils/parseInput.js';

const { RECORDS_PER_CALL } = progressService;

const syncRequest = z.strictObject({
  records: z
    .record(z.string(), z.unknown())
    .refine(
      (records) => Object.keys(records).length <= RECORDS_PER_CALL,
      `send at most ${RECORDS_PER_CALL} at a time`,
    )
    .default({}),
  cursor: z.int32().nonnegative().nullish(),
  utcOffset: z
    .int()
    .min(-12 * 60)
    .max(14 * 60)
    .optional(),
});

export async function syncProgress(req, res) {
  const request = parseInput(syncRequest, req.body);
  res.json(await progressService.syncProgress(req.app.locals, req.accountId, request));
}
