import { create as createQrCode } from 'qrcode';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { QUIET_ZONE_MODULE_COUNT } from '../../domain/qrPayload';
import { usePalette } from '../theme';

interface QrCodeProps {
  value: string;
  /** The side of the square that holds the code and its quiet zone. */
  size: number;
  /** The accessible name. */
  label: string;
}

/** Black on white in both themes. Memoized, since encoding is slow without a JIT. */
export const QrCode = memo(function QrCodeImage({ value, size, label }: QrCodeProps): ReactElement {
  const { ink, paper } = usePalette();
  // The mask does not change the module count, and fixing it skips most of the encoding time.
  const moduleSize = size / createQrCode(value, { maskPattern: 0 }).modules.size;
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <QrCodeSvg
        value={value}
        size={size}
        quietZone={QUIET_ZONE_MODULE_COUNT * moduleSize}
        color={ink}
        backgroundColor={paper}
      />
    </View>
  );
});
