import { useRef } from 'react';
import BlobUtil from 'react-native-blob-util';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type { SignaturePadProps } from '../core/devices';

const SVG_DATA_URL_PREFIX = 'data:image/svg+xml;base64,';

/** Hides the library's own frame and buttons. */
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
    bottom: 0;
  }
  .m-signature-pad--footer { display: none; }
`;

/** Every prop except the callbacks is constant: a change reloads the page and erases the drawing. */
export function SignaturePad({ onChange }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);

  function handleDataUrl(dataUrl: string) {
    onChange(BlobUtil.base64.decode(dataUrl.slice(SVG_DATA_URL_PREFIX.length)));
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/svg+xml"
      penColor="black"
      backgroundColor="white"
      minWidth={1}
      dotSize={2}
      webStyle={PAGE_STYLE}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={handleDataUrl}
    />
  );
}
