import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Connectivity, Uploader } from '../../../src/core/devices';
import type { SettingsStore } from '../simulator/settings.store';
import type { BrowserFileStore } from './file-store.adapter';

export function createConnectivity(settings: SettingsStore): Connectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  const isConnected = () => !settings.getState().isAirplaneModeOn;
  const refreshState = () =>
    listeners.forEach(listener => listener(isConnected()));

  settings.subscribe((current, previous) => {
    if (current.isAirplaneModeOn !== previous.isAirplaneModeOn) {
      refreshState();
    }
  });

  return {
    refreshState,
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected());
      return () => listeners.delete(listener);
    },
  };
}

/** Without a link, new requests and requests in flight fail with a network error. */
export function createHttpAdapter(connectivity: Connectivity): AxiosAdapter {
  const sendRequest = axios.getAdapter('xhr');

  return async config => {
    const link = new AbortController();
    const unsubscribe = connectivity.subscribe(isConnected => {
      if (!isConnected) {
        link.abort();
      }
    });
    const signal =
      config.signal instanceof AbortSignal
        ? AbortSignal.any([link.signal, config.signal])
        : link.signal;

    try {
      // On a phone even an immediate failure is a native event, so it arrives in a later task.
      await new Promise(resolve => setTimeout(resolve));
      link.signal.throwIfAborted();
      return { ...(await sendRequest({ ...config, signal })), config };
    } catch (error) {
      throw link.signal.aborted
        ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
        : error;
    } finally {
      unsubscribe();
    }
  };
}

export function createUploader(
  adapter: AxiosAdapter,
  files: BrowserFileStore,
): Uploader {
  return {
    async uploadFile({
      url,
      headers,
      fields,
      relativePath,
      signal,
      onProgress,
    }) {
      const file = files.getFile(relativePath);
      const response = await axios.postForm<string>(
        url,
        { ...fields, file },
        {
          adapter,
          headers,
          signal,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ loaded, total }) =>
            onProgress(loaded, total ?? file.size),
        },
      );
      return { status: response.status, body: response.data };
    },
  };
}
