import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useIsTextLarge } from '../../../shared/hooks/useIsTextLarge';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme';

/** Hidden from screen readers, which reorder with the row's accessibility actions. */
export function DragHandle({ onDrag }: { onDrag: () => void }): ReactElement | null {
  // A long press and the row's menu still reorder.
  if (useIsTextLarge()) {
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
