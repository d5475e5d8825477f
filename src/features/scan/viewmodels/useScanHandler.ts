import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { type RejectionReason, resolveQrPayload } from '../../../domain/qrPayload';
import { useServices, useShopStore } from '../../../shared/contexts';
import { useRootNavigation } from '../../../shared/routes';

export interface ScanHandler {
  /** Why the last code opened nothing. Scanning continues meanwhile. */
  rejectionReason: RejectionReason | null;
  dismissRejection: () => void;
  handleScan: (text: string) => void;
}

/** The camera repeats a code every frame: this opens one per focus and signals a rejection once. */
export function useScanHandler(): ScanHandler {
  const { t } = useTranslation();
  const { device } = useServices();
  const store = useShopStore();
  const navigation = useRootNavigation();
  const [rejectionReason, setRejectionReason] = useState<RejectionReason | null>(null);
  const isAcceptingRef = useRef(false);
  const rejectedTextsRef = useRef(new Set<string>());

  const dismissRejection = useCallback(() => {
    rejectedTextsRef.current.clear();
    setRejectionReason(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      isAcceptingRef.current = true;
      return () => {
        isAcceptingRef.current = false;
        dismissRejection();
      };
    }, [dismissRejection]),
  );

  function rejectCode(text: string, reason: RejectionReason): void {
    setRejectionReason(reason);
    if (!rejectedTextsRef.current.has(text)) {
      rejectedTextsRef.current.add(text);
      device.triggerHaptic('warning');
      AccessibilityInfo.announceForAccessibility(t(`scan.rejection.${reason}`));
    }
  }

  function handleScan(text: string): void {
    if (!isAcceptingRef.current) {
      return;
    }
    const payload = resolveQrPayload(text, store.getState());
    if (payload.kind === 'rejected') {
      rejectCode(text, payload.reason);
      return;
    }
    isAcceptingRef.current = false;
    device.triggerHaptic('success');
    if (payload.kind === 'pair') {
      navigation.navigate('Receive', { pairCode: payload.pairCode });
    } else {
      navigation.navigate('Viewer', payload.link);
    }
  }

  return { rejectionReason, dismissRejection, handleScan };
}
