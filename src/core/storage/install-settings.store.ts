import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../devices';
import { ignoreError } from '../utils/async.util';
import { createObservable } from '../utils/observable.util';

const INSTALL_ID_KEY = 'install/id';
const LANGUAGE_KEY = 'install/language';

interface InstallSettings {
  installId: string;
  /** Null follows the phone's language. */
  language: string | null;
}

/** Settings of the phone, not of a driver. After a failed write they last until the app restarts. */
export function createInstallSettingsStore(storage: KeyValueStorage) {
  const { getState, setState, subscribe } = createObservable<InstallSettings>({
    installId: createUuid(),
    language: null,
  });
  let isLoaded = false;

  return {
    getState,
    subscribe,

    /** Does nothing after its first success. */
    async loadSettings(): Promise<void> {
      if (isLoaded) {
        return;
      }
      const values = await storage.getMany([INSTALL_ID_KEY, LANGUAGE_KEY]);
      const installId = values[INSTALL_ID_KEY] ?? getState().installId;
      setState({ installId, language: values[LANGUAGE_KEY] ?? null });
      isLoaded = true;
      if (!values[INSTALL_ID_KEY]) {
        await storage
          .setMany({ [INSTALL_ID_KEY]: installId })
          .catch(ignoreError);
      }
    },

    setLanguage(language: string | null): Promise<void> {
      setState({ ...getState(), language });
      const write =
        language === null
          ? storage.removeMany([LANGUAGE_KEY])
          : storage.setMany({ [LANGUAGE_KEY]: language });
      return write.catch(ignoreError);
    },
  };
}

export type InstallSettingsStore = ReturnType<
  typeof createInstallSettingsStore
>;
