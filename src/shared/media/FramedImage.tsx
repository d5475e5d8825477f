import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

const BACKDROP_BLUR_RADIUS = 24;

interface FramedImageProps {
  uri: string;
  onError?: () => void;
}

/** Fills its parent with the whole image, over a blurred copy where their shapes differ. */
export function FramedImage({ uri, onError }: FramedImageProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri }}
        resizeMethod="resize"
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={styles.backdrop}
      />
      <Image
        source={{ uri }}
        resizeMethod="resize"
        resizeMode="contain"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { ...StyleSheet.absoluteFill, opacity: 0.5 } });
