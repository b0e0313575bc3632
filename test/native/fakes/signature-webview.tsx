// Stands in for the page that react-native-signature-canvas loads. The library itself is real.
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** Draw with `fireEvent(getByTestId('signature-page'), 'stroke', '<path … />')`. */
export function WebView({ ref, source, onMessage }: any) {
  const strokes = useRef<string[]>([]);
  const postMessage = (data: string) => onMessage({ nativeEvent: { data } });

  // A new source reloads the page.
  useEffect(() => {
    strokes.current = [];
  }, [source.html]);

  useImperativeHandle(ref, () => ({
    injectJavaScript(script: string) {
      if (script.startsWith('readSignature(')) {
        const [, imageType] = source.html.match(/var imageType = '(.*?)'/);
        const svg = `<svg>${strokes.current.join('')}</svg>`;
        postMessage(`data:${imageType};base64,${btoa(svg)}`);
      }
    },
  }));

  function addStroke(stroke: string) {
    strokes.current.push(stroke);
    postMessage('END');
  }

  return <View testID="signature-page" onStroke={addStroke} />;
}
