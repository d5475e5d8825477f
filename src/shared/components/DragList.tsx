import { createContext, type ReactElement, type Ref, useContext, useRef } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type DraggableFlatListProps,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { useServices } from '../contexts';

/** Exceeds the scroll view's touch slop, so that a swipe scrolls unless a row is lifted. */
const ACTIVATION_DISTANCE = 16;

/** Settles in about 200 ms. The list leaves a row displaced if its spring is skipped. */
const DROP_SPRING = {
  mass: 1,
  stiffness: 1600,
  damping: 80,
  energyThreshold: 1e-5,
  reduceMotion: ReduceMotion.Never,
};

type DragValues = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];

type DragListProps<Item> = DraggableFlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** Props that an entry point gives to the scroll view of every DragList. */
export const DragScrollPropsContext = createContext<Pick<ScrollViewProps, 'testID'>>({});

/** A virtualized list whose rows can be dragged. `onDragEnd` must update `data` synchronously. */
export function DragList<Item>({
  onDragBegin,
  onDragEnd,
  ...listProps
}: DragListProps<Item>): ReactElement {
  const { device } = useServices();
  const scrollProps = useContext(DragScrollPropsContext);
  const dragValuesRef = useRef<DragValues>(null);

  function beginDrag(index: number): void {
    // The list keeps the translation of an earlier swipe, which would displace the lifted row.
    dragValuesRef.current?.touchTranslate.set(0);
    device.triggerHaptic('selection');
    onDragBegin?.(index);
  }

  function endDrag(params: DragEndParams<Item>): void {
    // The list clears its active row only when the keys of `data` change.
    if (params.from === params.to) {
      dragValuesRef.current?.activeIndexAnim.set(-1);
    }
    onDragEnd?.(params);
  }

  return (
    <DraggableFlatList
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      containerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      onAnimValInit={(dragValues) => {
        dragValuesRef.current = dragValues;
      }}
      onDragBegin={beginDrag}
      onDragEnd={endDrag}
      {...scrollProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
