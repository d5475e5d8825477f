import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { ScannerViewProps } from '../../src/platform/ScannerView';
import { Button } from '../../src/shared/components/Button';
import { CappedTextView } from '../../src/shared/components/CappedTextView';
import { darkPalette, INPUT_HEIGHT, RADIUS, SPACING, TEXT_STYLES } from '../../src/shared/theme';

/** `cameraOption` is "none" for a phone without a camera, or "failed" for a camera that fails. */
export function createPreviewScannerView(
  cameraOption: string | null,
): ComponentType<ScannerViewProps> {
  const device = cameraOption === 'none' ? null : { hasTorch: true };

  return function PreviewScannerView({
    isActive,
    onScan,
    onDeviceChange,
    onError,
  }): ReactElement | null {
    const [text, setText] = useState('');
    useEffect(() => onDeviceChange(device), [onDeviceChange]);
    useEffect(() => {
      if (cameraOption === 'failed' && isActive) {
        const timer = setTimeout(onError);
        return () => clearTimeout(timer);
      }
    }, [isActive, onError]);

    if (!device || !isActive) {
      return null;
    }
    return (
      <View style={styles.viewfinder}>
        <CappedTextView style={styles.form}>
          <TextInput
            aria-label="Scanned text"
            placeholder="Scanned text"
            placeholderTextColor={darkPalette.textSecondary}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Button label="Simulate scan" onPress={() => onScan(text)} />
        </CappedTextView>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkPalette.border,
  },
  form: { width: 184, gap: SPACING.sm },
  input: {
    ...TEXT_STYLES.body,
    height: INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    color: darkPalette.text,
    backgroundColor: darkPalette.surface,
  },
});
