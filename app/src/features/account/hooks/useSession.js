import { useDispatch, useSelector } from 'react-redux';
import { callServer, selectUserId, useApi } from '../../../shared/api/api';
import { tokens } from '../../../shared/api/tokens';
import { useServices } from '../../../shared/services';
import { clearProgress, keepAsGuest, signIn, signOut } from '../../../shared/store';
import { queueDiscarded } from '../../../shared/sync/friendsSlice';

/** Starting and ending a sign-in. Each step rejects with words for the learner. */
export function useSession() {
  const { apiUrl } = useServices();
  const api = useApi();
  const userId = useSelector(selectUserId);
  const dispatch = useDispatch();

  return {
    requestCode: (email) => callServer({ apiUrl, route: 'POST /auth/code', data: { email } }),

    async verifyCode(email, code) {
      const request = { apiUrl, route: 'POST /auth/verify', data: { email, code } };
      const { token, account, entitlement } = await callServer(request);
      try {
        await tokens.save(account.id, token);
        await dispatch(signIn({ user: account, entitlement }));
      } catch (cause) {
        throw new Error(
          'This device could not save the sign-in. Free some space, then request a new code.',
          { cause },
        );
      }
    },

    async signOut() {
      const token = await tokens.read(userId);
      dispatch(signOut());
      // Signing out works offline too: the device forgets the token either way.
      callServer({ apiUrl, token, route: 'DELETE /auth/session' }).catch(() => {});
      await tokens.remove(userId);
    },

    async deleteAccount({ keepProgress }) {
      await api('DELETE /account');
      dispatch(queueDiscarded(userId));
      dispatch(keepProgress ? keepAsGuest() : clearProgress());
      await tokens.remove(userId);
    },
  };
}
