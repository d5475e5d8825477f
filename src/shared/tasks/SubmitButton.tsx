import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../components/Button';
import { Typography } from '../components/Typography';

interface SubmitButtonProps extends Pick<ButtonProps, 'icon' | 'label' | 'onPress'> {
  /** Disables the button, and stands above it. */
  blockedReason: string | undefined;
}

/** The footer button that starts a task. */
export function SubmitButton({ blockedReason, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <>
      {blockedReason && (
        <Typography variant="caption" isSecondary isCentered>
          {blockedReason}
        </Typography>
      )}
      <Button disabled={blockedReason !== undefined} {...buttonProps} />
    </>
  );
}
