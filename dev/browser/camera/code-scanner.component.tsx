import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { CodeScannerProps } from '../../../src/core/devices';
import type { SettingsStore } from '../simulator/settings.store';
import { decodeCode } from './barcode';
import { useCameraFeed } from './camera-feed.hook';
import { SAMPLE_BARCODE } from './camera-source';
import { selectPicture } from './select-picture';

const FRAME_INTERVAL_MS = 200;
// An automatic code would otherwise be read before anyone has seen the scanner.
const AUTOMATIC_SCAN_DELAY_MS = 1_200;

export function CodeScanner({
  settings,
  target,
  isActive,
  isTorchOn,
  onCodeScanned,
  ...callbacks
}: CodeScannerProps & { settings: SettingsStore }) {
  const currentSettings = useStore(settings);
  const { plate, qrCode } = currentSettings.sceneVehicle;
  const picture = selectPicture(
    currentSettings,
    target === 'vehicle'
      ? { kind: 'label', plate, qrCode }
      : { kind: 'barcode', value: SAMPLE_BARCODE },
    isTorchOn,
  );
  const { containerRef, feedRef } = useCameraFeed(
    isActive ? picture : null,
    callbacks,
  );

  const scanFrame = useEffectEvent(async () => {
    const pendingFeed = feedRef.current;
    // useCameraFeed reports a feed that failed to open.
    const frame = (await pendingFeed?.catch(() => null))?.readFrame();
    const value = frame && (await decodeCode(frame, target));
    if (value && feedRef.current === pendingFeed) {
      onCodeScanned(value);
    }
  });

  const isAutomatic = currentSettings.cameraSource.kind === 'automatic';
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const interval = setInterval(
      () => scanFrame(),
      isAutomatic ? AUTOMATIC_SCAN_DELAY_MS : FRAME_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isActive, isAutomatic]);

  return (
    <div ref={containerRef} className="device-view" data-torch={isTorchOn} />
  );
}
