import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { ScrollBody } from '../components/ScreenFrame';
import { useMotionDuration } from '../hooks/useMotionDuration';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';

/** A page overlaps the one before it, so that no line is skipped. */
const PAGE_FRACTION = 0.8;

/** A ScrollBody that shows an arrow while content is below the fold; iOS shows no scrollbar. */
export function CuedScrollBody({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const animated = useMotionDuration() > 0;
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hiddenHeight = contentHeight - viewportHeight - offset;

  return (
    <>
      <ScrollBody
        ref={scrollRef}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollBody>
      {hiddenHeight > MIN_TOUCH_SIZE && (
        <View style={styles.cue}>
          <IconButton
            variant="primary"
            icon="arrow-down"
            label={t('training.result.scrollDown')}
            onPress={() =>
              scrollRef.current?.scrollTo({ y: offset + viewportHeight * PAGE_FRACTION, animated })
            }
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  cue: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    borderRadius: RADIUS.control,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
