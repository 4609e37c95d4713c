import { inviteCodeInput } from '@fole/core/src/account/inputs.js';
import { z } from 'zod';
import * as friendsService from '../services/friendsService.js';
import * as weekService from '../services/weekService.js';
import { parseInput } from '../utils/parseInput.js';

const userId = z.guid('must be the id of a user');
const addRequest = z.object({ inviteCode: inviteCodeInput });
const removeRequest = z.object({ userId });
const bravoRequest = z.object({ toUserId: userId });

export async function listFriends(req, res) {
  res.json(await friendsService.listFriends(req.app.locals, req.accountId));
}

export async function addFriend(req, res) {
  const { inviteCode } = parseInput(addRequest, req.body);
  res.json(await friendsService.addFriend(req.app.locals, req.accountId, inviteCode));
}

export async function removeFriend(req, res) {
  const friend = parseInput(removeRequest, req.params);
  await friendsService.removeFriend(req.app.locals, req.accountId, friend.userId);
  res.status(204).end();
}

export async function replaceInviteCode(req, res) {
  res.json(await friendsService.replaceInviteCode(req.app.locals, req.accountId));
}

export async function sendBravo(req, res) {
  const { toUserId } = parseInput(bravoRequest, req.body);
  res.json(await friendsService.sendBravo(req.app.locals, req.accountId, toUserId));
}

export async function getRace(req, res) {
  res.json(await weekService.getRace(req.app.locals, req.accountId));
}

export async function getQuest(req, res) {
  res.json(await weekService.getQuest(req.app.locals, req.accountId));
}

export async function joinQuest(req, res) {
  res.json(await weekService.joinQuest(req.app.locals, req.accountId));
}
