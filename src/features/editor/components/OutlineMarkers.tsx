import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { Pill, PillRow } from '../../../shared/components/Pill';
import { NoteMarkerPill } from '../../../shared/procedures/NotePills';
import type { OutlineEntry } from '../services/listOutlineItems';

const MEDIA_MARKERS = [
  { countField: 'photoCount', icon: 'image' },
  { countField: 'videoCount', icon: 'video' },
  { countField: 'audioCount', icon: 'mic' },
] as const;

/** The pills of a row: its note, its media by kind, or that its question is incomplete. */
export function OutlineMarkers({ entry }: { entry: OutlineEntry }): ReactElement | null {
  const { t } = useTranslation();
  const mediaMarkers = MEDIA_MARKERS.map((marker) => ({
    ...marker,
    count: entry[marker.countField] ?? 0,
  })).filter(({ count }) => count > 0);
  if (!entry.isHighlighted && !entry.isIncomplete && mediaMarkers.length === 0) {
    return null;
  }

  return (
    <CappedTextView style={styles.markers}>
      <PillRow>
        {entry.isHighlighted && <NoteMarkerPill />}
        {mediaMarkers.map(({ countField, icon, count }) => (
          <Pill
            key={countField}
            icon={icon}
            label={count > 1 ? String(count) : undefined}
            accessibleName={t(`editor.outline.${countField}`, { count })}
          />
        ))}
        {entry.isIncomplete && (
          <Pill tone="danger" icon="alert-circle" label={t('editor.outline.incomplete')} />
        )}
      </PillRow>
    </CappedTextView>
  );
}

const styles = StyleSheet.create({ markers: { maxWidth: '100%' } });
