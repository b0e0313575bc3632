import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { systemClock } from '../../src/core/devices/system-clock';
import {
  findHeading,
  fleet,
  openMileageField,
  openSignaturePad,
  pressButton,
  pressHardwareBack,
  takeCheckInPhotos,
  vehicle,
} from './app-harness';
import { phone } from './fakes/phone';
import { showCodes } from './fakes/vision-camera';

const ANGLE_TITLES = [
  'Front',
  'Back',
  'Left side',
  'Right side',
  'Dashboard',
  'Cargo area',
];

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

it('allows a retake after a capture that never finishes', async () => {
  phone.isCameraStalled = true;
  await takeCheckInPhotos([]);
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  phone.isCameraStalled = false;
  const { startTimer } = systemClock;
  jest
    .spyOn(systemClock, 'startTimer')
    .mockImplementationOnce(onTimeout => startTimer(onTimeout, 0));

  await pressButton('Take photo');
  await pressButton('Retake');
  await pressButton('Take photo');

  expect(await findHeading('Back')).toBeOnTheScreen();
});

it("gives iOS's number pad a button that closes it", async () => {
  expect(await openMileageField()).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Done',
  );
});
