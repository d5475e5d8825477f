import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme';

/** Above this scale the row's title needs the handle's width, and a long press starts the drag. */
const MAX_FONT_SCALE = 1.5;

/** Hidden from screen readers, which reorder with the row's accessibility actions. */
export function DragHandle({ onDrag }: { onDrag: () => void }): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_FONT_SCALE) {
    return null;
  }
  return (
    <Touchable
      aria-hidden
      role="none"
      tabIndex={-1}
      testID="drag-handle"
      style={styles.handle}
      onPressIn={onDrag}
    >
      <Icon name="menu" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
