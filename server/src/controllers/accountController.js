import { displayNameInput } from '@fole/core/src/account/inputs.js';
import { z } from 'zod';
import * as accountService from '../services/accountService.js';
import { parseInput } from '../utils/parseInput.js';

const renameRequest = z.object({ displayName: displayNameInput });

export async function getAccount(req, res) {
  res.json(await accountService.getAccount(req.app.locals, req.accountId));
}

export async function rename(req, res) {
  const { displayName } = parseInput(renameRequest, req.body);
  res.json(await accountService.rename(req.app.locals, req.accountId, displayName));
}

export async function deleteAccount(req, res) {
  await accountService.deleteAccount(req.app.locals, req.accountId);
  res.status(204).end();
}
