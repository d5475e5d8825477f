import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { createStyleHook, SPACING, type ToneName, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Panel } from './Panel';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` draws nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {leading ?? (icon && !isTextLarge && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Typography
          variant="cardTitle"
          isSecondary={touchableProps.disabled === true}
          color={tone === 'danger' ? palette.tones.danger.foreground : undefined}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" isSecondary>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  group: { paddingVertical: SPACING.xs, paddingHorizontal: 14 },
  divider: { height: 1, marginVertical: 2, backgroundColor: palette.border },
}));
