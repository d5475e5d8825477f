import type { ReactElement } from 'react';
import { createStyleHook, RADIUS, usePalette } from '../theme';
import { CappedTextView } from './CappedTextView';
import { Typography } from './Typography';

export function Avatar({ name }: { name: string }): ReactElement {
  const [initial = ''] = Array.from(name.normalize('NFC'));
  return (
    <CappedTextView aria-hidden style={useStyles().circle}>
      <Typography variant="button" color={usePalette().onPrimary}>
        {initial.toUpperCase()}
      </Typography>
    </CappedTextView>
  );
}

const useStyles = createStyleHook((palette) => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.primary,
  },
}));
