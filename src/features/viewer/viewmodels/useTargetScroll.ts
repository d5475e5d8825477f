import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../../shared/theme';
import { getScrollOffset, type VerticalRange } from './getScrollOffset';
import type { StepTarget } from './useStepTarget';

interface TargetScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The only child of the scroll view. */
  contentRef: RefObject<View | null>;
  stepRef: RefObject<View | null>;
  warningRef: RefObject<View | null>;
  updateViewport: (event: LayoutChangeEvent) => void;
  /** Scrolls to the target again, unless it was released. */
  alignTarget: () => void;
  releaseTarget: () => void;
}

function measureRange(view: View | null, container: View | null): Promise<VerticalRange | null> {
  return new Promise((resolve) => {
    if (view && container) {
      view.measureLayout(
        container,
        (_left, top, _width, height) => resolve({ top, height }),
        () => resolve(null),
      );
    } else {
      resolve(null);
    }
  });
}

/**
 * Scrolls `target` to just below a toolbar of `toolbarHeight`. Media above it may still change
 * height as it loads, so the target stays aligned until the user takes over.
 */
export function useTargetScroll(target: StepTarget, toolbarHeight: number): TargetScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const stepRef = useRef<View>(null);
  const warningRef = useRef<View>(null);
  const releasedTargetRef = useRef<StepTarget | null>(null);
  const [scrollHeight, setScrollHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  const alignTarget = useCallback(async () => {
    if (scrollHeight === 0 || releasedTargetRef.current === target) {
      return;
    }
    const [step, warning] = await Promise.all([
      measureRange(stepRef.current, contentRef.current),
      measureRange(warningRef.current, contentRef.current),
    ]);
    const top = toolbarHeight + SPACING.md;
    const viewport = { top, height: scrollHeight - top - SPACING.md };
    scrollRef.current?.scrollTo({
      y: step ? getScrollOffset(viewport, step, warning) : 0,
      animated: target.isAnimated && !isMotionReduced,
    });
    if (!step) {
      releasedTargetRef.current = target;
    }
  }, [isMotionReduced, scrollHeight, target, toolbarHeight]);

  useEffect(() => {
    void alignTarget();
  }, [alignTarget]);

  return {
    scrollRef,
    contentRef,
    stepRef,
    warningRef,
    updateViewport: (event) => setScrollHeight(event.nativeEvent.layout.height),
    alignTarget,
    releaseTarget: () => {
      releasedTargetRef.current = target;
    },
  };
}
