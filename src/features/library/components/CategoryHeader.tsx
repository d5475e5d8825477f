import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../shared/theme';
import { getCategoryId, type SectionRow } from '../viewmodels/libraryRows';
import type { ShowSheet } from '../viewmodels/useLibraryViewModel';

interface CategoryHeaderProps {
  row: SectionRow;
  /** Absent while searching, when every category with a match is open. */
  onToggle?: (categoryId: string | null) => void;
  showSheet: ShowSheet;
}

export function CategoryHeader({ row, onToggle, showSheet }: CategoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { category, procedureCount, isCollapsed } = row;
  const name = category?.name ?? t('common.uncategorized');
  const accessibleName = `${name}, ${t('common.procedureCount', { count: procedureCount })}`;
  const title = (
    <>
      <Typography variant="cardTitle" style={styles.name}>
        {name}
      </Typography>
      <Pill label={String(procedureCount)} />
    </>
  );

  if (!onToggle) {
    return (
      <View style={styles.header}>
        <View accessible role="heading" aria-label={accessibleName} style={styles.title}>
          <Icon name="folder" size={18} />
          {title}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={accessibleName}
        aria-expanded={!isCollapsed}
        style={styles.title}
        onPress={() => onToggle(getCategoryId(row))}
      >
        <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} color={palette.text} />
        {title}
      </Touchable>
      {category && (
        <IconButton
          variant="plain"
          icon="more-horizontal"
          label={t('common.more')}
          accessibilityHint={name}
          onPress={() => showSheet({ kind: 'categoryMenu', category })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: SPACING.lg },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
