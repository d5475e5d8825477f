import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';
import { usePalette } from '../theme';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const palette = usePalette();
  return <Feather name={name} size={size} color={color ?? palette.textSecondary} aria-hidden />;
}
