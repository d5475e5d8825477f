import type { ReactElement } from 'react';
import { Text, type TextStyle, View } from 'react-native';
import { LABEL_EM, LABEL_LINE_HEIGHT, type LabelLayout } from '../../../domain/labelLayout';
import { Icon } from '../../../shared/components/Icon';
import { QrCode } from '../../../shared/components/QrCode';
import { createStyleHook, FONT_FAMILY, usePalette } from '../../../shared/theme';

const POINTS_PER_MM = 4.2;

/** The preview of a printed label. It represents paper, so it ignores the system font scale. */
export function LabelView({ layout }: { layout: LabelLayout }): ReactElement {
  const styles = useStyles();
  const { ink } = usePalette();
  const em = layout.fontSizeMm * POINTS_PER_MM;

  function renderText(text: string, fontSizeEm: number, style: TextStyle): ReactElement | null {
    const fontSize = fontSizeEm * em;
    const sizeStyle = { color: ink, fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT };
    return text ? (
      <Text allowFontScaling={false} style={[sizeStyle, style]}>
        {text}
      </Text>
    ) : null;
  }

  const padding = LABEL_EM.padding * em;
  const textStyle = { gap: LABEL_EM.gap * em, paddingHorizontal: padding, paddingBottom: padding };
  const noteStyle = {
    gap: LABEL_EM.notePadding * em,
    padding: LABEL_EM.notePadding * em,
    borderWidth: LABEL_EM.noteBorder * em,
    borderRadius: LABEL_EM.noteRadius * em,
  };

  return (
    <View aria-hidden style={styles.label}>
      <QrCode
        value={layout.url}
        size={layout.codeSizeMm * POINTS_PER_MM}
        label={layout.procedureTitle}
      />
      <View style={[textStyle, { width: layout.widthMm * POINTS_PER_MM }]}>
        <View>
          {renderText(layout.procedureTitle, LABEL_EM.procedureTitle, styles.title)}
          {renderText(layout.stepTitle, LABEL_EM.stepTitle, styles.detail)}
        </View>
        {layout.note ? (
          <View style={[styles.note, noteStyle]}>
            <Icon name="alert-triangle" size={LABEL_EM.noteIcon * em} color={ink} />
            {renderText(layout.note, 1, styles.noteText)}
          </View>
        ) : null}
        {renderText(layout.footer, LABEL_EM.footer, styles.detail)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  label: {
    alignItems: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.cutLine,
    backgroundColor: palette.paper,
  },
  title: { fontFamily: FONT_FAMILY.bold, textAlign: 'center' },
  detail: { fontFamily: FONT_FAMILY.regular, textAlign: 'center' },
  note: { flexDirection: 'row', alignItems: 'center', borderColor: palette.ink },
  noteText: { flex: 1, fontFamily: FONT_FAMILY.bold },
}));
