import { type RefObject, useRef } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';
import { scheduleOnRN } from 'react-native-worklets';
import { type FieldGeometry, getRevealOffset } from '../services/getRevealOffset';

export type FieldEvents = Pick<TextInputProps, 'onFocus' | 'onBlur' | 'onLayout'>;

interface FieldScroll {
  /** For the view that holds the fields. It must start at the top of the scroll content. */
  formRef: RefObject<View | null>;
  /** For every text input in that view. */
  fieldEvents: FieldEvents;
  setViewportHeight: (height: number) => void;
  setScrollOffset: (offset: number) => void;
}

/**
 * Keeps the focused field in view. ScreenFrame shrinks the scroll view for the keyboard but does
 * not scroll it, and KeyboardAwareScrollView cannot be the scroll view of a draggable list.
 */
export function useFieldScroll(
  scrollToOffset: (offset: number) => void,
  onFieldBlur: () => void,
): FieldScroll {
  const formRef = useRef<View>(null);
  const inputRef = useRef<Pick<TextInput, 'measureLayout'> | null>(null);
  const geometryRef = useRef<Omit<FieldGeometry, 'fieldTop' | 'fieldHeight'>>({
    caretBottom: null,
    viewportHeight: 0,
    scrollOffset: 0,
  });

  function revealField(): void {
    if (formRef.current && geometryRef.current.viewportHeight > 0) {
      inputRef.current?.measureLayout(formRef.current, (_left, fieldTop, _width, fieldHeight) => {
        const offset = getRevealOffset({ ...geometryRef.current, fieldTop, fieldHeight });
        if (offset !== geometryRef.current.scrollOffset) {
          scrollToOffset(offset);
        }
      });
    }
  }

  function setCaretBottom(caretBottom: number): void {
    geometryRef.current.caretBottom = caretBottom;
    revealField();
  }

  useFocusedInputHandler(
    {
      onSelectionChange: ({ selection }) => {
        'worklet';
        scheduleOnRN(setCaretBottom, selection.end.y);
      },
    },
    [],
  );

  return {
    formRef,
    fieldEvents: {
      onFocus: ({ currentTarget }) => {
        inputRef.current = currentTarget;
        // An input with autoFocus is focused before it has been laid out.
        requestAnimationFrame(revealField);
      },
      onBlur: ({ currentTarget }) => {
        if (inputRef.current === currentTarget) {
          inputRef.current = null;
          geometryRef.current.caretBottom = null;
        }
        onFieldBlur();
      },
      onLayout: revealField,
    },
    setViewportHeight: (height) => {
      geometryRef.current.viewportHeight = height;
      revealField();
    },
    setScrollOffset: (offset) => {
      geometryRef.current.scrollOffset = offset;
    },
  };
}
