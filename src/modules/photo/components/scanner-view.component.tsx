import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import type { CodeScannerProps } from '../../../core/devices';
import { useDevices } from '../../../shared/context/devices.context';
import { FIXED_COLORS, TOUCH_SIZE } from '../../../shared/theme/theme';
import { useCameraPreview } from '../hooks/use-camera-preview.hook';
import type { Torch } from '../hooks/use-torch.hook';
import { CameraFrame, type CameraHeading } from './camera-frame.component';
import { CameraHint } from './camera-hint.component';

const CORNERS_PATH =
  'M6 56V22A16 16 0 0 1 22 6h34M184 6h34a16 16 0 0 1 16 16v34M234 184v34a16 16 0 0 1-16 16h-34M56 234H22a16 16 0 0 1-16-16v-34';

function ScanGuide() {
  return (
    <Svg
      width={240}
      height={240}
      viewBox="0 0 240 240"
      fill="none"
      strokeLinecap="round"
    >
      <Path
        d={CORNERS_PATH}
        stroke={FIXED_COLORS.cameraScrim}
        strokeWidth={9}
      />
      <Path d={CORNERS_PATH} stroke={FIXED_COLORS.white} strokeWidth={5} />
    </Svg>
  );
}

interface ScannerViewProps
  extends CameraHeading, Pick<CodeScannerProps, 'target' | 'onCodeScanned'> {
  torch: Torch;
  hint: string;
  isBusy?: boolean;
  /** A `CameraPanel`, shown instead of the hint. */
  panel?: ReactNode;
}

export function ScannerView({
  target,
  onCodeScanned,
  torch,
  hint,
  isBusy,
  panel,
  ...heading
}: ScannerViewProps) {
  const { CodeScanner } = useDevices();
  const preview = useCameraPreview(torch);
  const insets = useSafeAreaInsets();
  return (
    <CameraFrame
      {...heading}
      preview={preview}
      camera={
        <CodeScanner
          {...preview.cameraProps}
          target={target}
          onCodeScanned={onCodeScanned}
        />
      }
      guide={!panel && <ScanGuide />}
    >
      {panel || (
        <View style={{ paddingBottom: insets.bottom + TOUCH_SIZE.shutter }}>
          <CameraHint text={hint} isBusy={isBusy} />
        </View>
      )}
    </CameraFrame>
  );
}
