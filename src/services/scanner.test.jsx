import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { scanner } from './scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function renderCameraProps(props) {
  render(<scanner.BarcodeCamera {...props} />);
  return CameraView.mock.lastCall[0];
}

test('reading the permission shows no system dialog', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
    expires: 'never',
  });
  Camera.requestCameraPermissionsAsync.mockClear();

  expect(await scanner.getPermission()).toMatchObject({ granted: false, canAskAgain: true });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a request resolves to the user’s answer', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await scanner.requestPermission()).toMatchObject({ granted: false, canAskAgain: false });
});

test('the camera detects the four retail barcode types', () => {
  expect(renderCameraProps({}).barcodeScannerSettings).toEqual({ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] });
});

test('a read is reported with its text and type', () => {
  const onRead = jest.fn();

  renderCameraProps({ onRead }).onBarcodeScanned({ type: 'upc_e', data: '01234565', cornerPoints: [] });

  expect(onRead).toHaveBeenCalledWith({ text: '01234565', type: 'upc_e' });
});

test('detection is off without onRead', () => {
  expect(renderCameraProps({}).onBarcodeScanned).toBeUndefined();
});
