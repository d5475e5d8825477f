import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useRequiredContext } from '../../contexts';
import { SPACING } from '../../theme';
import { Typography } from '../Typography';
import { SheetContext } from './SheetProvider';

interface BottomSheetProps {
  title: string;
  /** For content that draws the title itself. */
  isTitleHidden?: boolean;
  /** Called for Android Back and a tap outside the sheet. */
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Open while it is mounted. The content is drawn above the navigator, so it cannot use navigation
 * hooks, and a text input in it must keep its state inside the content.
 */
export function BottomSheet({
  title,
  isTitleHidden,
  onClose,
  footer,
  children,
}: BottomSheetProps): null {
  const registry = useRequiredContext(SheetContext, 'SheetContext');
  const id = useId();

  useLayoutEffect(() => {
    const content = (
      <>
        {!isTitleHidden && (
          <Typography variant="barTitle" role="heading" style={styles.title}>
            {title}
          </Typography>
        )}
        {children}
      </>
    );
    registry.setState(
      (entries) => new Map(entries).set(id, { id, label: title, content, footer, onClose }),
      true,
    );
  });

  useLayoutEffect(
    () => () => {
      registry.setState((entries) => new Map([...entries].filter(([key]) => key !== id)), true);
    },
    [id, registry],
  );

  useLayoutEffect(() => Keyboard.dismiss(), []);

  return null;
}

const styles = StyleSheet.create({ title: { marginBottom: SPACING.sm } });
