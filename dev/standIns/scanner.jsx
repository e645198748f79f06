import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components';
import { layoutStyles, spacing, textStyles } from '@/shared/theme';

// The first is a product of the built-in food catalog.
const SAMPLE_BARCODES = { Known: '722252512161', Unknown: '012345678905' };

/** A scanner without a camera. `showBarcode(text, type)` reports one read to the mounted camera, if it is detecting. */
export function createFakeScanner({ controls }) {
  const readListeners = new Set();
  const getPermission = async () => ({ granted: !controls.getState().deniesCamera, canAskAgain: false });

  function showBarcode(text, type = 'ean13') {
    readListeners.forEach((listener) => listener({ text, type }));
  }

  function BarcodeCamera({ style, onRead }) {
    useEffect(() => {
      if (!onRead) return undefined;
      readListeners.add(onRead);
      return () => readListeners.delete(onRead);
    }, [onRead]);

    return (
      <View style={[style, styles.camera]}>
        <Text style={textStyles.label}>Stand-in camera</Text>
        <View style={styles.samples}>
          {Object.entries(SAMPLE_BARCODES).map(([title, text]) => (
            <Chip key={text} title={title} label={`${title} code`} onPress={() => showBarcode(text)} />
          ))}
        </View>
      </View>
    );
  }

  return { getPermission, requestPermission: getPermission, BarcodeCamera, showBarcode };
}

const styles = StyleSheet.create({
  camera: { justifyContent: 'space-between', padding: spacing.md },
  samples: { ...layoutStyles.row, justifyContent: 'center' },
});
