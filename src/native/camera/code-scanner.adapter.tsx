import {
  Camera,
  useCodeScanner,
  type Code,
  type CodeType,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../../core/devices';
import { useBackCamera } from './back-camera.hook';

// The library's other types throw on Android (itf-14, gs1-*) or before iOS 15.4 (codabar).
const CODE_TYPES: Record<CodeScannerProps['target'], CodeType[]> = {
  vehicle: ['qr'],
  parcel: [
    'aztec',
    'code-128',
    'code-39',
    'code-93',
    'data-matrix',
    'ean-13',
    'ean-8',
    'itf',
    'pdf-417',
    'qr',
    'upc-a',
    'upc-e',
  ],
};

export function CodeScanner({
  target,
  onCodeScanned,
  ...previewProps
}: CodeScannerProps) {
  function handleCodes(codes: Code[]) {
    for (const { type, value } of codes) {
      if (value) {
        // Android reports UPC-A as 12 digits; iOS as EAN-13 with a leading zero.
        onCodeScanned(type === 'upc-a' ? value.padStart(13, '0') : value);
      }
    }
  }

  const cameraProps = useBackCamera(previewProps);
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES[target],
    onCodeScanned: handleCodes,
  });

  return cameraProps && <Camera {...cameraProps} codeScanner={codeScanner} />;
}
