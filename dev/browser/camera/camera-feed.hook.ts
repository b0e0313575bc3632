import { useEffect, useEffectEvent, useRef } from 'react';
import type { PhotoCameraProps } from '../../../src/core/devices';
import { openCameraFeed, type CameraFeed } from './camera-feed';
import type { CameraPicture } from './camera-source';

type CameraCallbacks = Pick<PhotoCameraProps, 'onReady' | 'onFailure'>;

/**
 * Shows `picture` in the element of `containerRef`; with null, the last frame stays.
 * `feedRef` holds a promise, so a capture right after a change waits for the new picture.
 */
export function useCameraFeed(
  picture: CameraPicture | null,
  { onReady, onFailure }: CameraCallbacks,
) {
  const containerRef = useRef<HTMLDivElement>(null);
  const feedRef = useRef<Promise<CameraFeed> | null>(null);
  const openFeed = useEffectEvent(() => picture && openCameraFeed(picture));
  const reportFailure = useEffectEvent((error: unknown) => {
    console.error('Cannot open the camera feed', error);
    onFailure('camera_error');
  });
  const showFeed = useEffectEvent(({ preview, hasTorch }: CameraFeed) => {
    preview.className = 'device-view';
    containerRef.current?.replaceChildren(preview);
    onReady({ hasTorch });
  });

  const pictureKey = JSON.stringify(picture);
  useEffect(() => {
    const pendingFeed = openFeed();
    feedRef.current = pendingFeed;
    const isCurrent = () => feedRef.current === pendingFeed;
    pendingFeed?.then(
      feed => isCurrent() && showFeed(feed),
      error => isCurrent() && reportFailure(error),
    );
    return () => {
      feedRef.current = null;
      // A feed that failed to open has nothing to close.
      pendingFeed?.then(
        feed => feed.close(),
        () => {},
      );
    };
  }, [pictureKey]);

  return { containerRef, feedRef };
}
