import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../components/Button';

interface ForwardButtonProps extends Omit<ButtonProps, 'variant'> {
  isStepHighlighted: boolean;
}

/** Next, Finish or Confirm. On a highlighted step it is amber, with the triangle as its icon. */
export function ForwardButton({
  isStepHighlighted,
  ...buttonProps
}: ForwardButtonProps): ReactElement {
  const { t } = useTranslation();
  return isStepHighlighted ? (
    <Button
      {...buttonProps}
      variant="warning"
      icon="alert-triangle"
      trailingIcon={undefined}
      accessibilityHint={t('common.warning.marker')}
    />
  ) : (
    <Button {...buttonProps} />
  );
}
