import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme';
import { type FieldEvents, useFieldScroll } from '../viewmodels/useFieldScroll';

interface FormScrollBodyProps {
  onFieldBlur: () => void;
  renderForm: (fieldEvents: FieldEvents) => ReactNode;
  /** Drawn below the form. */
  children: ReactNode;
}

/** A scrolling body that keeps its focused field above the keyboard. */
export function FormScrollBody({
  onFieldBlur,
  renderForm,
  children,
}: FormScrollBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { formRef, fieldEvents, setViewportHeight, setScrollOffset } = useFieldScroll(
    (y) => scrollViewRef.current?.scrollTo({ y, animated: false }),
    onFieldBlur,
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        {renderForm(fieldEvents)}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md, padding: SPACING.lg } });
