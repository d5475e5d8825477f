import type { ReactElement } from 'react';
import { usePalette } from '../theme';
import { Typography } from './Typography';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Typography variant="overline" role="heading" color={usePalette().tones.accent.foreground}>
      {title}
    </Typography>
  );
}
