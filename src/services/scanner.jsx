import { Camera, CameraView } from 'expo-camera';

const BARCODE_SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** Calls `onRead({ text, type })` repeatedly while a barcode is in view. Without `onRead`, detection is off. */
function BarcodeCamera({ isTorchOn, style, onRead, onError }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SCANNER_SETTINGS}
      style={style}
      onBarcodeScanned={onRead && (({ data, type }) => onRead({ text: data, type }))}
      onMountError={onError}
    />
  );
}

// Both permission methods resolve to `{ granted, canAskAgain }`. Only `requestPermission` can show a system dialog.
export const scanner = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  BarcodeCamera,
};
