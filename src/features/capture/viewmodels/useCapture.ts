import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attachMedia } from '../../../data/media/attachMedia';
import type { MediaSource } from '../../../data/media/encodeMedia';
import { getMediaFailure } from '../../../data/media/MediaError';
import { removeTemporaryFiles } from '../../../data/media/removeTemporaryFiles';
import type { MediaKind } from '../../../domain/media';
import { useServices, useShopStore } from '../../../shared/contexts';
import { useWakeLock } from '../../../shared/hooks/useWakeLock';
import { stopPlayback } from '../../../shared/media/playback/useExclusivePlayback';
import { useRootNavigation, useRouteParams } from '../../../shared/routes';
import { useCaptureDirectory } from './useCaptureDirectory';

const SAVE_FAILURE_KEYS = {
  stepFull: 'media.stepFull',
  unreadable: 'capture.failure.encoding',
  storageFull: 'common.saveError.storageFull',
  writeFailed: 'common.saveError.unknown',
} as const;

type CaptureTask = (directory: string) => Promise<Omit<MediaSource, 'kind'>>;

export interface Capture {
  kind: MediaKind;
  /** The captured file, which is temporary until it is saved. */
  source: MediaSource | null;
  isCapturing: boolean;
  /** From 0 to 1 while `source` is being saved. */
  saveFraction: number | null;
  isSaved: boolean;
  failureMessage: string | null;
  /** Does nothing while another capture is running. */
  start: (task: CaptureTask) => void;
  save: () => void;
  cancelSave: () => void;
  discard: () => void;
}

/** The lifecycle of one photo or recording: capture, review, then save and close the screen. */
export function useCapture(kind: MediaKind): Capture {
  const { t } = useTranslation();
  const store = useShopStore();
  const services = useServices();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const location = useRouteParams<'PhotoCapture' | 'VideoCapture' | 'VoiceCapture'>();
  const createDirectory = useCaptureDirectory();
  const [source, setSource] = useState<MediaSource | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [saveFraction, setSaveFraction] = useState<number | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isCapturingRef = useRef(false);
  const saveControllerRef = useRef<AbortController | null>(null);
  useWakeLock();

  useEffect(() => () => saveControllerRef.current?.abort(), []);
  useEffect(() => {
    if (isSaved && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isSaved, navigation]);

  async function start(task: CaptureTask): Promise<void> {
    if (isCapturingRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setIsCapturing(true);
    setFailureMessage(null);
    try {
      setSource({ kind, ...(await task(await createDirectory())) });
    } catch (error) {
      const isStorageFull = getMediaFailure(error, 'writeFailed') === 'storageFull';
      setFailureMessage(
        t(isStorageFull ? 'capture.failure.storageFull' : `capture.${kind}.failed`),
      );
    }
    isCapturingRef.current = false;
    setIsCapturing(false);
  }

  async function save(): Promise<void> {
    if (!source || saveControllerRef.current) {
      return;
    }
    const controller = new AbortController();
    saveControllerRef.current = controller;
    stopPlayback();
    setFailureMessage(null);
    setSaveFraction(0);
    try {
      const options = { signal: controller.signal, onProgress: setSaveFraction };
      await attachMedia({ store, services, location }, source, options);
      setIsSaved(true);
    } catch (error) {
      const failure = getMediaFailure(error, 'writeFailed');
      setFailureMessage(failure === 'cancelled' ? null : t(SAVE_FAILURE_KEYS[failure]));
      setSaveFraction(null);
      saveControllerRef.current = null;
    }
  }

  return {
    kind,
    source,
    isCapturing,
    saveFraction,
    isSaved,
    failureMessage,
    start,
    save,
    cancelSave: () => saveControllerRef.current?.abort(),
    discard() {
      void removeTemporaryFiles(services.fileStore, source ? [source.path] : []);
      setSource(null);
      setFailureMessage(null);
    },
  };
}
