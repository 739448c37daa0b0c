import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { User } from '@/api/bankApi';
import { eraseStoredData } from '@/services/eraseStoredData';

import { resetAppState } from './actions';
import { createAppThunk } from './createAppThunk';

interface AccountState {
  user: User | null;
}

export const signIn = createAppThunk<User, { email: string; code: string }>(
  'account/signIn',
  async ({ email, code }, { extra: { bankApi, tokenStore } }) => {
    const { token, user } = await bankApi.verifyCode(email, code);
    await tokenStore.setToken(token);
    return user;
  },
);

/** Also succeeds offline: the deleted token is then not revoked, and expires by itself. */
export const signOut = createAppThunk(
  'account/signOut',
  async (_, { extra: { bankApi, tokenStore } }) => {
    await Promise.allSettled([bankApi.signOut()]);
    await tokenStore.deleteToken();
  },
);

/** Forgets a session that the server refused with 401. */
export const expireSession = createAppThunk('account/expireSession', (_, { extra }) =>
  extra.tokenStore.deleteToken(),
);

/** Deletes the account on the server only. */
export const deleteAccount = createAppThunk('account/delete', (_, { extra }) =>
  extra.bankApi.deleteAccount(),
);

export const eraseLocalData = createAppThunk(
  'account/eraseLocalData',
  async (_, { dispatch, extra }) => {
    // The first reset stops printing, so that nothing writes during the erasure.
    dispatch(resetAppState());
    await eraseStoredData(extra);
    dispatch(resetAppState());
  },
);

const initialState: AccountState = { user: null };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(signIn.fulfilled, (state, action) => {
        state.user = action.payload;
      })
      .addMatcher(isAnyOf(signOut.fulfilled, expireSession.pending), (state) => {
        state.user = null;
      });
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
  },
});

export const { selectIsSignedIn, selectUser } = accountSlice.selectors;
export default accountSlice.reducer;
