import { randomUUID } from 'node:crypto';
import { Component, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { isAndroid, phone } from './phone';

export function changeCameras(cameras: typeof phone.cameras) {
  phone.cameras = cameras;
  phone.events.emit('cameras');
}

/** Puts one frame with these printed codes in front of the active camera. */
export function showCodes(...codes: { type: string; value?: string }[]) {
  phone.events.emit('codes', codes);
}

function subscribeToCameras(listener: () => void) {
  phone.events.on('cameras', listener);
  return () => phone.events.off('cameras', listener);
}

export function useCameraDevice(position: string) {
  const cameras = useSyncExternalStore(subscribeToCameras, () => phone.cameras);
  return cameras.find(camera => camera.position === position);
}

export function useCodeScanner(codeScanner: object) {
  return codeScanner;
}

export class Camera extends Component<any> {
  isStalled = phone.isCameraStalled;

  componentDidMount() {
    const { codeScanner, isActive, onError, onInitialized, onStarted } =
      this.props;
    if (
      isAndroid() &&
      codeScanner?.codeTypes.some((type: string) => /itf-14|gs1/.test(type))
    ) {
      onError({ code: 'parameter/invalid-parameter' });
      return;
    }
    phone.events.on('codes', this.reportCodes);
    // Android applies the torch before it opens the camera, which has no effect.
    if (!isAndroid()) {
      this.applyTorch();
    }
    onInitialized();
    if (isActive) {
      onStarted();
    }
  }

  componentDidUpdate(previousProps: any) {
    const { isActive, torch, onStarted, onStopped } = this.props;
    if (torch !== previousProps.torch) {
      this.applyTorch();
    }
    if (isActive !== previousProps.isActive) {
      phone.isTorchLit = false;
      (isActive ? onStarted : onStopped)();
    }
  }

  componentWillUnmount() {
    phone.isTorchLit = false;
    phone.events.off('codes', this.reportCodes);
  }

  applyTorch() {
    const { device, torch, onError } = this.props;
    if (torch === 'on' && !device.hasTorch) {
      onError({ code: 'device/flash-unavailable' });
      return;
    }
    phone.isTorchLit = torch === 'on';
  }

  reportCodes = (printedCodes: any[]) => {
    const { codeScanner, isActive } = this.props;
    const codes = printedCodes
      .filter(code => codeScanner?.codeTypes.includes(code.type))
      .map(code =>
        code.type === 'upc-a' && !isAndroid()
          ? { type: 'ean-13', value: `0${code.value}` }
          : code,
      );
    if (isActive && codes.length > 0) {
      codeScanner.onCodeScanned(codes);
    }
  };

  async takePhoto() {
    if (!this.props.photo) {
      throw new Error('capture/photo-not-enabled');
    }
    if (this.isStalled) {
      await new Promise(() => {});
    }
    const path = `${phone.containerDirectory}/tmp/${randomUUID()}.jpg`;
    phone.files.set(path, {
      content: phone.captureContent,
      modifiedAtMs: Date.now(),
    });
    return { path: isAndroid() ? path : `file://${path}` };
  }

  render() {
    return <View testID="camera" {...this.props} />;
  }
}
