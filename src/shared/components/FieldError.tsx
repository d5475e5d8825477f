import type { ReactElement } from 'react';
import { usePalette } from '../theme';
import { Typography } from './Typography';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Typography
      variant="caption"
      role="alert"
      aria-live="polite"
      color={usePalette().tones.danger.foreground}
    >
      {message}
    </Typography>
  );
}
