import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';

/** Larger text can stack the buttons, which leaves a field no room above the keyboard. */
const MAX_UNSTACKED_FONT_SCALE = 1.15;

interface EditorFooterProps {
  addNextLabel: string;
  onDone: () => void;
  onAddNext: () => void;
}

export function EditorFooter({ addNextLabel, onDone, onAddNext }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isDoneShown = !isKeyboardVisible || fontScale <= MAX_UNSTACKED_FONT_SCALE;

  return (
    <ButtonRow isLastEmphasized>
      {isDoneShown && <Button variant="secondary" label={t('common.done')} onPress={onDone} />}
      <Button icon="plus" label={addNextLabel} onPress={onAddNext} />
    </ButtonRow>
  );
}
