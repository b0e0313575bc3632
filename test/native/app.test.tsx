import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import {
  AccessibilityInfo,
  BackHandler,
  Modal,
  StyleSheet,
} from 'react-native';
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

const ANGLE_TITLES = [
  'Front',
  'Back',
  'Left side',
  'Right side',
  'Dashboard',
  'Cargo area',
];

let deployment, serverUrl, fleet, vehicle, job;
let backListeners: (() => boolean | null | undefined)[] = [];

async function pressButton(name: string | RegExp, role = 'button') {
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
async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () =>
    modal
      ? modal.props.onRequestClose()
      : [...backListeners].reverse().some(listener => listener()),
  );
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function takeCheckInPhotos(titles: string[]) {
  await pressButton('Start shift');
  await screen.findByRole('switch', { name: 'Torch' });
  await act(async () => showCodes({ type: 'qr', value: vehicle.qrCode }));
  for (const title of titles) {
    await findHeading(title);
    await pressButton('Take photo');
  }
}

async function openSignaturePad() {
  await pressButton(/^Jobs/);
  await pressButton(new RegExp(job.reference));
  await pressButton('Start job');
  await pressButton(new RegExp(job.stops[0].address));
  await pressButton('Arrived');
  await pressButton('Add signature');
  return screen.findByTestId('signature-page');
}

async function openMileageField() {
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

it('takes a check-in and a damage report through the native adapters to dispatch', async () => {
  await takeCheckInPhotos(ANGLE_TITLES);
  await findHeading('Check-in');
  await pressButton('Start shift');
  await screen.findByText(/^On shift since/);

  await pressButton('Report damage');
  await pressButton(/Glass/, 'radio');
  await pressButton('Take photo');
  await pressButton('Next');
  await pressButton('Submit report');
  await pressButton('Done');
  await screen.findByText('Synced');

  const [incident] = (
    await fleet.api.get(`/dispatch/incidents?vehicleId=${vehicle.id}`)
  ).body.items;
  expect(incident).toMatchObject({
    type: 'glass',
    lat: 53.55,
    lng: 9.99,
    photos: [{ height: 1080 }],
  });
  expect(
    (await fleet.getRecord('shifts', incident.shiftId)).photos,
  ).toHaveLength(6);
});

describe("Android's back button", () => {
  it('leaves the scanner without a question', async () => {
    await pressButton('Start shift');
    await findHeading('Scan the van');

    await pressHardwareBack();

    expect(await findHeading('Home')).toBeOnTheScreen();
  });

  it('asks before leaving a check-in that has a photo', async () => {
    await takeCheckInPhotos(['Front']);
    await findHeading('Back');

    await pressHardwareBack();

    expect(await screen.findByText('Leave the check-in?')).toBeOnTheScreen();
  });

  it('goes back one step in a damage report', async () => {
    await pressButton('Report damage');
    await pressButton(new RegExp(vehicle.plate), 'radio');
    await pressButton(/Glass/, 'radio');
    await findHeading('The damage');

    await pressHardwareBack();

    expect(await findHeading('What happened?')).toBeOnTheScreen();
  });

  it('leaves an empty signature pad without a question', async () => {
    await openSignaturePad();

    await pressHardwareBack();

    expect(await findHeading('Proof of delivery')).toBeOnTheScreen();
  });

  it('asks before discarding a signature', async () => {
    fireEvent(
      await openSignaturePad(),
      'stroke',
      '<path d="M 0,0 C 0,0 90,9 90,9"></path>',
    );

    await pressHardwareBack();

    expect(await findHeading('Discard this signature?')).toBeOnTheScreen();
  });

  it('leaves an empty mileage form without a question', async () => {
    await openMileageField();

    await pressHardwareBack();

    expect(await findHeading('Mileage history')).toBeOnTheScreen();
  });

  it('asks before discarding a typed mileage', async () => {
    await userEvent.paste(await openMileageField(), '50120');

    await pressHardwareBack();
    await pressButton('Discard');

    expect(await findHeading('Mileage history')).toBeOnTheScreen();
  });

  it('closes a sheet and keeps the input under it', async () => {
    await userEvent.paste(await openMileageField(), '50120');
    await pressButton('Back');
    await findHeading('Discard this reading?');

    await pressHardwareBack();

    expect(screen.queryByText('Discard this reading?')).toBeNull();
    expect(screen.getByDisplayValue('50120')).toBeOnTheScreen();
  });

  it('returns to Home from another tab', async () => {
    await pressButton(/^Vehicles/);
    await findHeading('Vehicles');

    await pressHardwareBack();

    expect(await findHeading('Home')).toBeOnTheScreen();
  });
});

it('announces a refused scan once', async () => {
  await pressButton('Start shift');
  await screen.findByRole('switch', { name: 'Torch' });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  await act(async () => showCodes({ type: 'qr', value: 'UNKNOWN' }));
  await screen.findByText('This vehicle is not assigned to you');

  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/^This vehicle is not assigned to you/)],
  ]);
});
