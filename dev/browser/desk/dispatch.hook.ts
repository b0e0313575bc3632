import {
  dispatchEventSchema,
  type DispatchDriver,
} from '@vanround/contract/dispatch';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { EventSource } from 'eventsource';
import { useEffect, useState } from 'react';
import { createApiClient } from '../../fleet/api-client';
import { API_PATH } from '../api-path';

const DISPATCH_PATH = `${API_PATH}/dispatch`;
const PHOTO_POLL_INTERVAL_MS = 2_000;
const EVENT_TYPES = dispatchEventSchema.options.flatMap(
  event => event.shape.type.options,
);

function createDispatchClient() {
  return createApiClient(DISPATCH_PATH, window.pageConfig.apiKey);
}

function hasPendingPhotos(record: { id: string; pendingPhotoIds?: string[] }) {
  return Boolean(record.pendingPhotoIds?.length);
}

export function useRecord<Item>(path: string) {
  return useQuery({
    queryKey: [path],
    queryFn: () => createDispatchClient().get<Item>(path),
  });
}

export function useList<Item extends { id: string }>(
  path: string,
  query?: Record<string, string>,
) {
  return useQuery({
    queryKey: [path, query],
    queryFn: () => createDispatchClient().list<Item>(path, query),
    // Only a record's last photo has an event.
    refetchInterval: ({ state }) =>
      state.data?.some(hasPendingPhotos) ? PHOTO_POLL_INTERVAL_MS : false,
  });
}

export function useDrivers() {
  return useList<DispatchDriver>('/drivers');
}

export function useDriverName(driverId: string) {
  return useDrivers().data?.find(({ id }) => id === driverId)?.displayName;
}

export function usePost(path: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: object) => createDispatchClient().post(path, body),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

/** Refetches what is on screen after every event. Returns whether the stream is connected. */
export function useEventStream(): boolean {
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    const Authorization = `Bearer ${window.pageConfig.apiKey}`;
    const stream = new EventSource(`${DISPATCH_PATH}/events/stream`, {
      fetch: (url, init) =>
        fetch(url, { ...init, headers: { ...init.headers, Authorization } }),
    });
    async function refetchQueries() {
      // Invalidation alone would reuse a first fetch that began before the event.
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
    }
    ['open', ...EVENT_TYPES].forEach(type =>
      stream.addEventListener(type, refetchQueries),
    );
    stream.onopen = () => setIsConnected(true);
    stream.onerror = () => setIsConnected(false);
    return () => stream.close();
  }, [queryClient]);

  return isConnected;
}
