import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Authentication, Credentials} from '../models/account';
import {Backend} from '../services/backend-service';
import type {ServiceDependencies} from '../services/dependencies';
import type {DeviceData} from '../services/device-data-service';
import type {SessionManager} from '../services/session-service';
import type {SessionState, SettingsState} from './store-types';

export function createSessionStore(
  dependencies: ServiceDependencies,
  deviceData: DeviceData,
  sessions: SessionManager,
  settings: StoreApi<SettingsState>,
): StoreApi<SessionState> {
  const guestBackend = new Backend(dependencies);

  function getSnapshot(): Pick<SessionState, 'account' | 'expiredEmail'> {
    return {
      account: sessions.session?.getData().account ?? null,
      expiredEmail: sessions.expiredEmail,
    };
  }

  async function startSession(
    typedEmail: string,
    authentication: Authentication,
  ): Promise<void> {
    const email = typedEmail.trim().toLowerCase();
    const {homeRegion} = authentication.user;
    if (homeRegion !== null && settings.getState().homeRegion === null) {
      settings.getState().updateSettings({homeRegion});
    }
    await sessions.startSession(email, authentication);
    // Every sync repeats the assignment, so its failure does not fail the sign-in.
    await deviceData
      .assignGuestData(sessions.requireSession())
      .catch(() => undefined);
  }

  async function signIn({email, password}: Credentials): Promise<void> {
    await startSession(email, await guestBackend.signIn({email, password}));
  }

  const store = createStore<SessionState>(() => ({
    ...getSnapshot(),
    signIn,

    async signUp({email, password}) {
      const {language} = settings.getState();
      await startSession(
        email,
        await guestBackend.signUp({email, password, language}),
      );
    },

    async signOut() {
      const {session} = sessions;
      if (!session) {
        return;
      }
      const token = await dependencies.tokenStorage
        .getToken()
        .catch(() => null);
      await sessions.endSession(session, 'signed_out');
      if (token !== null) {
        // Sign-out does not wait for the revocation, which needs the network.
        new Backend(dependencies, {getToken: async () => token})
          .signOut()
          .catch(() => undefined);
      }
    },

    requestPasswordReset: email => guestBackend.requestPasswordReset(email),

    async confirmPasswordReset({email, code, password}) {
      await guestBackend.confirmPasswordReset({email, code, password});
      await signIn({email, password});
    },

    async requestScientistRole({institution, justification}) {
      const session = sessions.requireSession();
      const scientistRequest = await session.backend.requestScientistRole({
        institution,
        justification,
      });
      // The request is stored, so a failed refresh of the role is left to the next sync.
      const profile = await session.backend
        .getProfile()
        .catch(() => ({scientistRequest}));
      await session.updateData({
        account: {...session.getData().account, ...profile},
      });
    },

    async deleteAccount() {
      const session = sessions.requireSession();
      await sessions.deleteAccount(session);
      await deviceData.eraseAccountData(email => email === session.email);
    },

    listPendingRequests: async () =>
      sessions.requireSession().backend.listPendingRequests(),

    decideRequest: async (requestId, decision) =>
      sessions.requireSession().backend.decideRequest(requestId, decision),
  }));
  sessions.addListener(() => store.setState(getSnapshot()));
  return store;
}
