import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';

export const STATEMENT_ICON_SIZE = 32;

interface AboutStatementProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Unlike a ListRow's subtitle, the message takes the full width, which sentences need. */
export function AboutStatement({ icon, title, message }: AboutStatementProps): ReactElement {
  return (
    <View accessible style={styles.statement}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} size={STATEMENT_ICON_SIZE} />
        <Typography variant="cardTitle" style={styles.title}>
          {title}
        </Typography>
      </View>
      <Typography variant="caption" isSecondary>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.sm, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
