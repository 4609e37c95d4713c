import { createSlice } from '@reduxjs/toolkit';
import { ownerChanged } from '../actions';

const FREE = { status: 'free', expiresAt: null, source: 'store' };
const initialState = { user: null, entitlement: FREE };

/** Who is signed in, and the server's last word on their access. The token is kept elsewhere. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (account, { payload }) => ({
      user: payload.user,
      entitlement: payload.entitlement ?? FREE,
    }),
    /** The server no longer knows the token. The course and cached access go on as if offline. */
    sessionExpired(account) {
      account.user = null;
    },
    // An answer that arrives after signing out is for nobody.
    entitlementReceived(account, { payload }) {
      if (account.user) Object.assign(account.entitlement, payload);
    },
    userChanged(account, { payload }) {
      if (account.user) Object.assign(account.user, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(ownerChanged, () => initialState),
});

export const { signedIn, sessionExpired, entitlementReceived, userChanged } = accountSlice.actions;

/** The signed-in user, or null. Nobody counts as signed in over another owner's progress. */
export const selectUser = ({ account, owner }) =>
  account.user?.id === owner.userId ? account.user : null;

/** Whether the progress on show belongs to an account that must sign in again to sync it. */
export const selectSessionExpired = (state) => state.owner.userId !== null && !selectUser(state);

export const selectEntitlement = (state) => state.account.entitlement;
