import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

/** Far larger than any content, so that the content is measured without a constraint. */
const CANVAS_SIZE = 4000;

/** Fills its parent and centres `children`, scaled down if they are larger. */
export function ScaleToFitView({ children }: { children: ReactNode }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [content, setContent] = useState<LayoutRectangle | null>(null);
  const fitStyle =
    frame?.width && content?.width
      ? {
          transform: [
            { scale: Math.min(1, frame.width / content.width, frame.height / content.height) },
          ],
        }
      : styles.unmeasured;

  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <View style={[styles.canvas, fitStyle]}>
        <View onLayout={(event) => setContent(event.nativeEvent.layout)}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: {
    position: 'absolute',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unmeasured: { opacity: 0 },
});
