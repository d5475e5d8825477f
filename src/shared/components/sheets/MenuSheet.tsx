import type { ReactElement } from 'react';
import { useMotionDuration } from '../../hooks/useMotionDuration';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

/** The time that the modal window needs to close once the sheet has slid out. */
const UNMOUNT_MARGIN_MS = 80;

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Disables the item and says why. */
  disabledReason?: string;
  /** For an item that focuses a field: the closing sheet would take the focus back. */
  waitsForClose?: boolean;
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
  const closeDelayMs = useMotionDuration() + UNMOUNT_MARGIN_MS;
  return (
    <BottomSheet title={title} onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .map(
          ({ icon, label, description, isDestructive, disabledReason, waitsForClose, onPress }) => (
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
                if (waitsForClose) {
                  setTimeout(onPress, closeDelayMs);
                } else {
                  onPress();
                }
              }}
            />
          ),
        )}
    </BottomSheet>
  );
}
