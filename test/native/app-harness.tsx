import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import { BackHandler, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createNativeDevices } from '../../src/native/create-native-devices';
import { createRuntime } from '../../src/store/create-runtime';
import { createSceneJpeg } from '../photo/synthetic-photo';
import { createDeployment } from '../server/helpers/server-process';
import { connectTestFleet } from '../server/helpers/test-fleet';
import { phone, setPlatform } from './fakes/phone';
import { initializeSkia } from './fakes/skia';
import { showCodes } from './fakes/vision-camera';

// Importing this module registers hooks that start a server and sign a new driver in before each test.

let deployment, serverUrl, job;
export let fleet, vehicle;
let backListeners: (() => boolean | null | undefined)[] = [];

export async function pressButton(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await waitFor(() => expect(isBehindDoubleTapGuard(control)).toBe(false));
  await userEvent.press(control);
}

function isBehindDoubleTapGuard(element): boolean {
  return (
    element !== null &&
    (StyleSheet.flatten(element.props.style)?.pointerEvents === 'box-only' ||
      isBehindDoubleTapGuard(element.parent))
  );
}

/** As on Android, an open modal gets the press, or else the listeners do, the last added first. */
export async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () =>
    modal
      ? modal.props.onRequestClose()
      : [...backListeners].reverse().some(listener => listener()),
  );
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function takeCheckInPhotos(titles: string[]) {
  await pressButton('Start shift');
  await screen.findByRole('switch', { name: 'Torch' });
  await act(async () => showCodes({ type: 'qr', value: vehicle.qrCode }));
  for (const title of titles) {
    await findHeading(title);
    await pressButton('Take photo');
  }
}

export async function openSignaturePad() {
  await pressButton(/^Jobs/);
  await pressButton(new RegExp(job.reference));
  await pressButton('Start job');
  await pressButton(new RegExp(job.stops[0].address));
  await pressButton('Arrived');
  await pressButton('Add signature');
  return screen.findByTestId('signature-page');
}

export async function openMileageField() {
  await pressButton(/^Vehicles/);
  await pressButton(new RegExp(vehicle.plate));
  await pressButton('Update mileage');
  return screen.findByLabelText('Odometer reading');
}

beforeAll(async () => {
  await initializeSkia();
  deployment = await createDeployment();
  serverUrl = (await deployment.startServer()).url;
  fleet = connectTestFleet(serverUrl, await deployment.createFleet());
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      backListeners.push(listener);
      return {
        remove: () =>
          (backListeners = backListeners.filter(other => other !== listener)),
      };
    });
});

afterAll(() => deployment.close());

beforeEach(async () => {
  setPlatform('android');
  phone.captureContent = await createSceneJpeg({ shortSide: 1080 });
  vehicle = await fleet.createVehicle();
  const driver = await fleet.createDriver({ vehicleIds: [vehicle.id] });
  job = await fleet.createJob(driver.id);
  // Jest has no XMLHttpRequest.
  const devices = {
    ...createNativeDevices({ serverUrl, hasMapsKey: false, push: null }),
    httpAdapter: axios.getAdapter('fetch', {}),
  };
  render(
    <App devices={devices} runtime={createRuntime({ devices, serverUrl })} />,
    { wrapper: SafeAreaProvider },
  );

  await userEvent.paste(
    await screen.findByLabelText('Username'),
    driver.username,
  );
  await userEvent.paste(screen.getByLabelText('Password'), driver.password);
  await pressButton('Sign in');
});
