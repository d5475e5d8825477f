import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Disables the item and says why. */
  disabledReason?: string;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** `false` entries are left out. */
  items: readonly (MenuItem | false)[];
  /** Also called just before an item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .map(({ icon, label, description, isDestructive, disabledReason, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            tone={disabledReason ? 'neutral' : isDestructive ? 'danger' : 'accent'}
            title={label}
            subtitle={disabledReason ?? description}
            aria-label={label}
            accessibilityHint={disabledReason ?? description}
            disabled={disabledReason !== undefined}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
    </BottomSheet>
  );
}
