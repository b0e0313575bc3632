import { z } from 'zod';
import type { SecretStore } from '../devices';
import { createSerialQueue, ignoreError } from '../utils/async.util';
import { createObservable } from '../utils/observable.util';

const SECRET_KEY = 'sessions';

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const sessionStateSchema = z.object({
  version: z.literal(1),
  /** The driver who signed in last. `status` refers to this driver. */
  latestDriverId: z.string().nullable(),
  status: z.enum(['signed_in', 'signed_out', 'expired', 'inactive']),
  /** A signed-out driver keeps tokens until their outbox is empty. */
  tokensByDriverId: z.record(z.string(), tokensSchema),
});
export type SessionState = z.infer<typeof sessionStateSchema>;
export type SessionStatus = SessionState['status'];

const INITIAL_STATE: SessionState = {
  version: 1,
  latestDriverId: null,
  status: 'signed_out',
  tokensByDriverId: {},
};

/** The tokens of every driver on this phone. Memory is authoritative: a locked iPhone rejects keychain access. */
export function createSessionStore(secrets: SecretStore) {
  const { getState, setState, subscribe } = createObservable(INITIAL_STATE);
  const runSerially = createSerialQueue();
  let savedState = INITIAL_STATE;

  /** Never rejects. After a failure the state stays unsaved, so the next call retries. */
  function saveSessions(): Promise<void> {
    return runSerially(async () => {
      const state = getState();
      if (state !== savedState) {
        await secrets.setSecret(SECRET_KEY, JSON.stringify(state));
        savedState = state;
      }
    }).catch(ignoreError);
  }

  function updateState(changes: Partial<SessionState>): Promise<void> {
    setState({ ...getState(), ...changes });
    return saveSessions();
  }

  function mergeTokens(
    driverId: string,
    { accessToken, refreshToken }: Tokens,
  ) {
    return {
      ...getState().tokensByDriverId,
      [driverId]: { accessToken, refreshToken },
    };
  }

  function getSignedInDriverId(): string | null {
    const { status, latestDriverId } = getState();
    return status === 'signed_in' ? latestDriverId : null;
  }

  return {
    getState,
    subscribe,
    saveSessions,
    getSignedInDriverId,
    getTokens: (driverId: string): Tokens | undefined =>
      getState().tokensByDriverId[driverId],

    async loadSessions(): Promise<void> {
      const storedValue = await secrets.getSecret(SECRET_KEY);
      savedState =
        storedValue === null
          ? INITIAL_STATE
          : sessionStateSchema.parse(JSON.parse(storedValue));
      setState(savedState);
    },

    startSession: (driverId: string, tokens: Tokens) =>
      updateState({
        latestDriverId: driverId,
        status: 'signed_in',
        tokensByDriverId: mergeTokens(driverId, tokens),
      }),

    /** Keeps the tokens, so that unsent items are still sent under their author. */
    endSession: () => updateState({ status: 'signed_out' }),

    replaceTokens: (driverId: string, tokens: Tokens) =>
      updateState({ tokensByDriverId: mergeTokens(driverId, tokens) }),

    /** `nextStatus` applies only if `driverId` is signed in. */
    removeTokens(
      driverId: string,
      nextStatus: Exclude<SessionStatus, 'signed_in'>,
    ): Promise<void> {
      const tokensByDriverId = { ...getState().tokensByDriverId };
      delete tokensByDriverId[driverId];
      const status =
        driverId === getSignedInDriverId() ? nextStatus : getState().status;
      return updateState({ tokensByDriverId, status });
    },
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
