import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  usePalette,
} from '../../../shared/theme';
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
  const styles = useStyles();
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

interface CategoryPlaceholderProps {
  row: SectionRow;
  onCreateProcedure: (categoryId?: string) => void;
}

/** The drop target of an empty category. */
export function CategoryPlaceholder({
  row: { category },
  onCreateProcedure,
}: CategoryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable style={useStyles().placeholder} onPress={() => onCreateProcedure(category?.id)}>
      <Typography variant="caption" isSecondary isCentered>
        {t(category ? 'library.category.placeholder' : 'library.category.dropHere')}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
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
  placeholder: {
    justifyContent: 'center',
    minHeight: 56,
    marginHorizontal: SPACING.lg,
    marginVertical: 5,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlBorder,
  },
}));
