import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { QrCode } from '../../../shared/components/QrCode';
import { ScrollBody } from '../../../shared/components/ScreenFrame';
import { Typography } from '../../../shared/components/Typography';
import { useNow } from '../../../shared/hooks/useNow';
import { formatClock } from '../../../shared/i18n/formatters';
import { PhaseFrame } from '../../../shared/tasks/PhaseFrame';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../../shared/theme';
import type { ShareState } from '../services/runShare';

const MAX_CODE_SIZE = 264;
const MIN_CODE_SIZE = 176;
/** On a short screen the code shrinks, so that all of it is in view under the heading. */
const CODE_SHARE_OF_HEIGHT = 0.5;

interface PairCodeViewProps {
  header: ReactNode;
  state: Extract<ShareState, { phase: 'preparing' | 'pairing' }>;
  onCancel: () => void;
}

function CountdownPill({ expiresAtMs }: { expiresAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const time = formatClock(Math.round((expiresAtMs - useNow()) / 1000));
  return <Pill icon="clock" tone="accent" label={t('transfer.pair.countdown', { time })} />;
}

export function PairCodeView({ header, state, onCancel }: PairCodeViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { primary } = usePalette();
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const size = Math.max(MIN_CODE_SIZE, Math.min(MAX_CODE_SIZE, bodyHeight * CODE_SHARE_OF_HEIGHT));

  return (
    <PhaseFrame
      header={header}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <ScrollBody onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
        <CappedTextView style={styles.introduction}>
          <Typography variant="heading" role="heading" isCentered>
            {t('transfer.pair.title')}
          </Typography>
          <Typography isSecondary isCentered>
            {t('transfer.pair.message')}
          </Typography>
        </CappedTextView>
        <View style={styles.paper}>
          {state.phase === 'pairing' ? (
            <QrCode
              value={JSON.stringify(state.pairCode)}
              size={size}
              label={t('transfer.pair.code')}
            />
          ) : (
            <ActivityIndicator
              size="large"
              color={primary}
              aria-label={t('common.loading')}
              style={{ width: size, height: size }}
            />
          )}
        </View>
        {state.phase === 'pairing' && (
          <>
            <View style={styles.countdown}>
              <CountdownPill expiresAtMs={state.expiresAtMs} />
            </View>
            <ListGroup>
              <ListRow
                icon="smartphone"
                title={state.pairCode.dev}
                subtitle={t('transfer.pair.waiting')}
              />
              <ListRow
                icon="wifi"
                title={t('transfer.pair.sameWifi')}
                subtitle={t('transfer.pair.noInternet')}
              />
            </ListGroup>
          </>
        )}
      </ScrollBody>
    </PhaseFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  paper: {
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.paper,
  },
  countdown: { alignItems: 'center', marginBottom: SPACING.sm },
}));
