import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { NumberTile } from '../../../shared/components/NumberTile';
import { Panel } from '../../../shared/components/Panel';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { createStyleHook, RADIUS, SPACING } from '../../../shared/theme';
import type { OutlineEntry } from '../services/listOutlineItems';
import type { OutlineActions } from '../viewmodels/useOutlineActions';
import { DragHandle } from './DragHandle';
import { OutlineMarkers } from './OutlineMarkers';

interface OutlineRowProps extends OutlineEntry {
  isDragged: boolean;
  actions: OutlineActions;
  onDrag: () => void;
  onOpenMenu: (entry: OutlineEntry) => void;
}

function OutlineRowContent({
  isDragged,
  actions,
  onDrag,
  onOpenMenu,
  ...entry
}: OutlineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, id, index, isLast, title } = entry;
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('common.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('common.moveDown') }]),
  ];

  return (
    <View style={styles.cell}>
      <Panel style={[styles.row, isDragged && styles.dragged]}>
        <Touchable
          accessibilityActions={moveActions}
          style={styles.main}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.moveEntry(id, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
          onPress={() => actions.openEntry(entry)}
          onLongPress={onDrag}
        >
          <NumberTile value={index + 1} tone={kind === 'step' ? 'accent' : 'neutral'} />
          <View style={styles.summary}>
            <Typography variant="cardTitle" numberOfLines={3} style={styles.title}>
              {title}
            </Typography>
            <OutlineMarkers entry={entry} />
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon="more-vertical"
          label={t(`editor.outline.menu.${kind}`, { number: index + 1 })}
          onPress={() => onOpenMenu(entry)}
        />
        <DragHandle onDrag={onDrag} />
      </Panel>
    </View>
  );
}

export const OutlineRow = memo(OutlineRowContent);

const useStyles = createStyleHook((palette) => ({
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, borderRadius: RADIUS.control },
  dragged: { borderColor: palette.primary, boxShadow: `0 8px 20px ${palette.shadow}` },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  title: { maxWidth: '100%' },
}));
