import { render } from '@testing-library/react-native';
import { PLATFORMS, setPlatform } from '../../../test/native/fakes/phone';
import { showCodes } from '../../../test/native/fakes/vision-camera';
import { CodeScanner } from './code-scanner.adapter';

const QR_CODE = { type: 'qr', value: 'VAN-204' };
const LINEAR_CODE = { type: 'code-128', value: '123456789012' };

function scanCodes(
  target: 'vehicle' | 'parcel',
  ...codes: Parameters<typeof showCodes>
) {
  const values: string[] = [];
  render(
    <CodeScanner
      target={target}
      isActive
      isTorchOn={false}
      onReady={jest.fn()}
      onFailure={jest.fn()}
      onCodeScanned={value => values.push(value)}
    />,
  );
  showCodes(...codes);
  return values;
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('reads only QR codes on a vehicle', () => {
    expect(scanCodes('vehicle', LINEAR_CODE, QR_CODE)).toEqual(['VAN-204']);
  });

  it('reads a 12-digit Code 128 on a parcel unchanged', () => {
    expect(scanCodes('parcel', LINEAR_CODE)).toEqual(['123456789012']);
  });

  it('normalizes UPC-A to 13 digits', () => {
    expect(
      scanCodes('parcel', { type: 'upc-a', value: '036000291452' }),
    ).toEqual(['0036000291452']);
  });

  it('skips a code without a value', () => {
    expect(scanCodes('vehicle', { type: 'qr' }, QR_CODE)).toEqual(['VAN-204']);
  });
});
