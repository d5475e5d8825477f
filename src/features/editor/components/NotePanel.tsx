import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { getWarningText } from '../../../domain/notes';
import type { StepFields } from '../../../domain/steps';
import { countCharacters, isBlank } from '../../../domain/text';
import { FieldError } from '../../../shared/components/FieldError';
import { GrowingTextInput } from '../../../shared/components/GrowingTextInput';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { Typography } from '../../../shared/components/Typography';
import { useWarningTextStyles, WarningFrame } from '../../../shared/procedures/WarningBlock';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../../shared/theme';
import type { FieldEvents } from '../viewmodels/useFieldScroll';

interface NotePanelProps {
  fields: StepFields;
  fieldEvents: FieldEvents;
  onToggle: (isHighlighted: boolean) => void;
  onChangeNote: (note: string) => void;
}

/** The highlight switch, and the warning block that the author types into. */
export function NotePanel({
  fields,
  fieldEvents,
  onToggle,
  onChangeNote,
}: NotePanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const warningTextStyles = useWarningTextStyles();
  const [wasToggled, setWasToggled] = useState(false);
  const { highlighted, highlightNote } = fields;
  const characterCount = countCharacters(highlightNote);
  const excessCount = characterCount - MAX_TEXT_LENGTH.highlightNote;

  return (
    <Panel style={styles.panel}>
      <SwitchRow
        title={t('editor.note.switch')}
        subtitle={t(highlighted ? 'editor.note.switchHint' : 'editor.note.switchOffHint')}
        isOn={highlighted}
        activeColor={palette.warningFill}
        onChange={(isOn) => {
          setWasToggled(true);
          onToggle(isOn);
        }}
      />
      {(highlighted || !isBlank(highlightNote)) && (
        <View style={styles.details}>
          {highlighted && (
            <WarningFrame annotation={`${characterCount}/${MAX_TEXT_LENGTH.highlightNote}`}>
              <GrowingTextInput
                aria-label={t('editor.note.label')}
                placeholder={t('editor.note.placeholder')}
                placeholderTextColor={palette.textSecondary}
                value={highlightNote}
                autoFocus={wasToggled}
                style={warningTextStyles.text}
                onChangeText={onChangeNote}
                {...fieldEvents}
              />
            </WarningFrame>
          )}
          {highlighted && isBlank(highlightNote) && (
            <QuotedText
              icon="eye"
              caption={t('editor.note.fallback')}
              text={getWarningText(fields) || t('common.warning.fallback')}
            />
          )}
          {!highlighted && (
            <QuotedText icon="eye-off" caption={t('editor.note.hidden')} text={highlightNote} />
          )}
          {excessCount > 0 && (
            <FieldError message={t('common.field.tooLong', { count: excessCount })} />
          )}
        </View>
      )}
    </Panel>
  );
}

interface QuotedTextProps {
  icon: IconName;
  caption: string;
  text: string;
}

function QuotedText({ icon, caption, text }: QuotedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.quote}>
      <Icon name={icon} size={18} />
      <View style={styles.quoteText}>
        <Typography variant="caption" isSecondary>
          {caption}
        </Typography>
        <Typography variant="chip" numberOfLines={4}>
          {text}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
  details: { gap: SPACING.sm, paddingBottom: 10 },
  quote: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.surfaceAlt,
  },
  quoteText: { flex: 1, gap: SPACING.xs },
}));
