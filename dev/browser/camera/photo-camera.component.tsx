import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PhotoCameraProps } from '../../../src/core/devices';
import type { Settings, SettingsStore } from '../simulator/settings.store';
import { useCameraFeed } from './camera-feed.hook';
import { SCENE_SUBJECTS, type SceneSubject } from './camera-source';
import { selectPicture } from './select-picture';

// The app names what it asks for in the testID of a view around the camera.
const SUBJECT_PREFIX = 'camera-subject-';

function readSubject(wrapper: Element | null | undefined): SceneSubject {
  const testId = wrapper?.getAttribute('data-testid');
  return (
    SCENE_SUBJECTS.find(name => testId === SUBJECT_PREFIX + name) ?? 'left'
  );
}

/** A code that was chosen for the scanner is not the subject of the photos that follow. */
function ignoreCodeSource(settings: Settings): Settings {
  const { kind } = settings.cameraSource;
  return kind === 'label' || kind === 'barcode'
    ? { ...settings, cameraSource: { kind: 'automatic' } }
    : settings;
}

export function PhotoCamera({
  ref,
  settings,
  isActive,
  isTorchOn,
  ...callbacks
}: PhotoCameraProps & { settings: SettingsStore }) {
  const currentSettings = ignoreCodeSource(useStore(settings));
  const [subject, setSubject] = useState<SceneSubject | null>(null);
  const { containerRef, feedRef } = useCameraFeed(
    isActive && subject
      ? selectPicture(currentSettings, { kind: 'scene', subject }, isTorchOn)
      : null,
    callbacks,
  );

  useLayoutEffect(() => {
    const wrapper = containerRef.current?.closest(
      `[data-testid^="${SUBJECT_PREFIX}"]`,
    );
    const updateSubject = () => setSubject(readSubject(wrapper));
    const observer = new MutationObserver(updateSubject);
    if (wrapper) {
      observer.observe(wrapper, { attributeFilter: ['data-testid'] });
    }
    updateSubject();
    return () => observer.disconnect();
  }, [containerRef]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const feed = await feedRef.current;
      if (!feed) {
        throw new Error('takePhoto was called while isActive is false');
      }
      return URL.createObjectURL(await feed.capturePhoto());
    },
  }));

  return (
    <div ref={containerRef} className="device-view" data-torch={isTorchOn} />
  );
}
