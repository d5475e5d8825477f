import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { HeaderPanel } from '../../../shared/components/GradientHeader';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import {
  createStyleHook,
  FONT_FAMILY,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
  TEXT_STYLES,
  usePalette,
} from '../../../shared/theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <HeaderPanel style={styles.field}>
      <Icon name="search" size={18} color={palette.onHeaderSecondary} />
      <TextInput
        aria-label={t('library.search.label')}
        placeholder={t('library.search.label')}
        placeholderTextColor={palette.onHeaderSecondary}
        selectionColor={palette.headerAccent}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <Touchable
          aria-label={t('library.search.clear')}
          style={styles.clearButton}
          onPress={() => onChange('')}
        >
          <Icon name="x" size={18} color={palette.onHeader} />
        </Touchable>
      )}
    </HeaderPanel>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: SPACING.md,
    paddingVertical: 0,
    // iOS misaligns a single-line input that has a line height.
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.onHeader,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
