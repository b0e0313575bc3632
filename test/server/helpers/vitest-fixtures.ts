import type { Vehicle } from '@vanround/contract';
import { test as baseTest, expect, vi } from 'vitest';
import type { ApiResponse } from './api-client';
import { createFakeClock, type FakeClock } from './fake-clock';
import type { SignedInDriver, TestFleet } from './test-fleet';
import { startTestServer, type TestServer } from './test-server';

interface Fixtures {
  serverClock: FakeClock;
  /** One per test file. */
  server: TestServer;
  /** The server's clock, which is reset after the test. */
  clock: FakeClock;
  /** One per test. */
  fleet: TestFleet;
  /** At 50,000 km, and assigned to both drivers. */
  vehicle: Vehicle;
  driver: SignedInDriver;
  otherDriver: SignedInDriver;
}

export const test = baseTest.extend<Fixtures>({
  serverClock: [({}, provide) => provide(createFakeClock()), { scope: 'file' }],
  server: [
    async ({ serverClock }, provide) => {
      const server = await startTestServer({ clock: serverClock });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  clock: async ({ serverClock }, provide) => {
    await provide(serverClock);
    serverClock.reset();
  },
  fleet: async ({ server }, provide) => provide(await server.createFleet()),
  vehicle: async ({ fleet }, provide) => provide(await fleet.createVehicle()),
  driver: async ({ fleet, vehicle }, provide) =>
    provide(await fleet.createSignedInDriver({ vehicleIds: [vehicle.id] })),
  otherDriver: async ({ fleet, vehicle }, provide) =>
    provide(await fleet.createSignedInDriver({ vehicleIds: [vehicle.id] })),
});

export function expectProblem(
  response: ApiResponse,
  status: number,
  code: string,
) {
  expect(response).toMatchObject({ status, body: { status, code } });
  expect(response.headers.get('content-type')).toContain(
    'application/problem+json',
  );
}

/** Retries `assertion` until it passes. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { timeout: 45_000, interval: 25 });
}

export function repeatConcurrently<Result>(
  count: number,
  run: (index: number) => Promise<Result>,
) {
  return Promise.all(
    Array.from({ length: count }, (_item, index) => run(index)),
  );
}
