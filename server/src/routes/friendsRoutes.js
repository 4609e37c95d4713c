import { Router } from 'express';
import * as friendsController from '../controllers/friendsController.js';
import { requireAccount } from '../middleware/requireAccount.js';

export const friendsRoutes = Router()
  .get('/friends', requireAccount, friendsController.listFriends)
  .post('/friends', requireAccount, friendsController.addFriend)
  .post('/friends/invite-code', requireAccount, friendsController.replaceInviteCode)
  .delete('/friends/:userId', requireAccount, friendsController.removeFriend)
  .post('/bravo', requireAccount, friendsController.sendBravo)
  .get('/race', requireAccount, friendsController.getRace)
  .get('/quest', requireAccount, friendsController.getQuest)
  .post('/quest/join', requireAccount, friendsController.joinQuest);
