import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ToneName } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

export interface StatusMessageProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message?: string;
  /** `result` heads a result screen, `sheet` a bottom sheet. */
  variant?: 'standard' | 'result' | 'sheet';
}

/** A centred icon, title and sentence. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  variant = 'standard',
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={variant === 'sheet' ? 64 : 88} />
      <Typography
        variant={variant === 'result' ? 'screenTitle' : 'heading'}
        role="heading"
        isCentered
        style={styles.title}
      >
        {title}
      </Typography>
      {message ? (
        <Typography isSecondary isCentered style={styles.message}>
          {message}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  title: { alignSelf: 'stretch', marginTop: SPACING.sm },
  message: { alignSelf: 'stretch' },
});
