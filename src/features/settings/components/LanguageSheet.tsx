import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SYSTEM_LANGUAGE } from '../../../domain/settings';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { useServices } from '../../../shared/contexts';
import { LANGUAGE_NAMES, LANGUAGES, resolveLanguage } from '../../../shared/i18n/languages';

interface LanguageSheetProps {
  /** A language code or SYSTEM_LANGUAGE. */
  setting: string;
  onSelect: (setting: string) => void;
  onClose: () => void;
}

export function LanguageSheet({ setting, onSelect, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const systemLanguage = resolveLanguage(SYSTEM_LANGUAGE, device.getLanguageTags());
  const title = t('settings.language.title');

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <SelectionRow
          kind="radio"
          title={t('settings.language.system')}
          subtitle={LANGUAGE_NAMES[systemLanguage]}
          isSelected={setting === SYSTEM_LANGUAGE}
          onPress={() => onSelect(SYSTEM_LANGUAGE)}
        />
        {LANGUAGES.map((language) => (
          <SelectionRow
            key={language}
            kind="radio"
            title={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            isSelected={setting === language}
            onPress={() => onSelect(language)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
