import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  createCamera,
  phone,
  PLATFORMS,
  setPlatform,
} from '../../../test/native/fakes/phone';
import { changeCameras } from '../../../test/native/fakes/vision-camera';
import type { PhotoCameraHandle } from '../../core/devices';
import { fileStore } from '../file-store.adapter';
import { CAMERA_DISCOVERY_TIMEOUT_MS } from './back-camera.hook';
import { PhotoCamera } from './photo-camera.adapter';

jest.useFakeTimers();

function renderCamera({ isTorchOn = false } = {}) {
  const props = {
    ref: createRef<PhotoCameraHandle>(),
    isActive: true,
    isTorchOn,
    onReady: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<PhotoCamera {...props} />);
  return props;
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('resolves with a path that the file store can read', async () => {
    const capturePath = await renderCamera().ref.current!.takePhoto();
    expect(await fileStore.readCapture(capturePath)).toBe(
      phone.captureContent.toString('base64'),
    );
  });

  it('lights a torch that is on from the start', () => {
    renderCamera({ isTorchOn: true });
    expect(phone.isTorchLit).toBe(true);
  });

  it('lights the torch again when the camera resumes', () => {
    const props = renderCamera({ isTorchOn: true });
    screen.rerender(<PhotoCamera {...props} isActive={false} />);
    screen.rerender(<PhotoCamera {...props} />);
    expect(phone.isTorchLit).toBe(true);
  });
});

it.each([true, false])('reports hasTorch %s when ready', hasTorch => {
  phone.cameras = [createCamera({ hasTorch })];
  expect(renderCamera().onReady).toHaveBeenCalledWith({ hasTorch });
});

it('ignores isTorchOn on hardware without a torch', () => {
  phone.cameras = [createCamera({ hasTorch: false })];
  expect(renderCamera({ isTorchOn: true }).onFailure).not.toHaveBeenCalled();
});

it('reports a session error', () => {
  const { onFailure } = renderCamera();
  fireEvent(screen.getByTestId('camera'), 'error', {
    code: 'device/camera-already-in-use',
  });
  expect(onFailure).toHaveBeenCalledWith('camera_error');
});

describe('with an empty camera list', () => {
  beforeEach(() => changeCameras([]));

  it('reports no_camera after the discovery timeout', () => {
    const { onFailure } = renderCamera();
    jest.advanceTimersByTime(CAMERA_DISCOVERY_TIMEOUT_MS);
    expect(onFailure).toHaveBeenCalledWith('no_camera');
  });

  it('uses a camera that is listed before the timeout', () => {
    const { onFailure, onReady } = renderCamera();
    act(() => changeCameras([createCamera()]));
    jest.advanceTimersByTime(CAMERA_DISCOVERY_TIMEOUT_MS);
    expect(onReady).toHaveBeenCalled();
    expect(onFailure).not.toHaveBeenCalled();
  });

  it('rejects takePhoto', async () => {
    await expect(renderCamera().ref.current!.takePhoto()).rejects.toThrow(
      'without a camera device',
    );
  });
});
