import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { TASK_ID, wakeApp } from '../../test/native/fakes/background-fetch';
import { phone, setPlatform } from '../../test/native/fakes/phone';
import { registerApp } from './register-app';

// Nobody is signed in, so the app sends no request.
const OPTIONS = {
  serverUrl: 'https://fleet.example',
  hasMapsKey: false,
  push: null,
};

it('registers a root component that opens on the sign-in screen', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerApp(OPTIONS);
  const [, getRoot] = registerComponent.mock.lastCall!;
  const Root = getRoot();

  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it('completes a headless task without rendering the app', async () => {
  setPlatform('android');
  registerApp(OPTIONS);

  await wakeApp({ isTerminated: true });

  expect(phone.finishedTaskIds).toEqual([TASK_ID]);
});
