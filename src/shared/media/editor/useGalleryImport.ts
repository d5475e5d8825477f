import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GalleryImportProgress,
  type GalleryImportResult,
  importGalleryFiles,
} from '../../../data/media/importGalleryFiles';
import { getMediaFailure } from '../../../data/media/MediaError';
import { removeTemporaryFiles } from '../../../data/media/removeTemporaryFiles';
import type { StepLocation } from '../../../domain/steps';
import type { GalleryFile } from '../../../platform/Gallery';
import { useToast } from '../../components/ToastProvider';
import { useServices, useShopStore } from '../../contexts';
import { useWakeLock } from '../../hooks/useWakeLock';
import { describeImportFailures } from './describeImportFailures';

const EMPTY_RESULT: GalleryImportResult = { failures: [], pendingFiles: [] };

export interface GalleryImport {
  /** The picker is open, or its files are being attached. */
  isBusy: boolean;
  progress: GalleryImportProgress | null;
  failureMessage: string;
  canRetry: boolean;
  pickFiles: (maxCount: number) => void;
  retryImport: () => void;
  cancelImport: () => void;
  dismissFailure: () => void;
}

/** An import continues after the editor closes, and then reports its failures in a toast. */
export function useGalleryImport(location: StepLocation): GalleryImport {
  const { t } = useTranslation();
  const store = useShopStore();
  const services = useServices();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<GalleryImportProgress | null>(null);
  const [result, setResult] = useState(EMPTY_RESULT);
  const controllerRef = useRef<AbortController | null>(null);
  const pendingFilesRef = useRef<readonly GalleryFile[]>([]);
  const isMountedRef = useRef(true);
  useWakeLock(progress !== null);

  function takePendingFiles(): readonly GalleryFile[] {
    const files = pendingFilesRef.current;
    pendingFilesRef.current = [];
    return files;
  }

  function removePendingFiles(): void {
    const paths = takePendingFiles().map((file) => file.path);
    void removeTemporaryFiles(services.fileStore, paths);
  }

  const onUnmount = useEffectEvent(removePendingFiles);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      onUnmount();
    };
  }, []);

  function reportResult(nextResult: GalleryImportResult): void {
    pendingFilesRef.current = nextResult.pendingFiles;
    if (isMountedRef.current) {
      setResult(nextResult);
    } else if (nextResult.failures.length > 0) {
      showToast(describeImportFailures(t, nextResult.failures), 'error');
      removePendingFiles();
    }
  }

  async function runImport(loadFiles: () => Promise<readonly GalleryFile[]>): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsBusy(true);
    setResult(EMPTY_RESULT);
    try {
      const target = { store, services, location };
      reportResult(await importGalleryFiles(target, loadFiles, controller, setProgress));
    } catch (error) {
      reportResult({ failures: [getMediaFailure(error, 'unreadable')], pendingFiles: [] });
    }
    controllerRef.current = null;
    setProgress(null);
    setIsBusy(false);
  }

  return {
    isBusy,
    progress,
    failureMessage: describeImportFailures(t, result.failures),
    canRetry: result.pendingFiles.length > 0,
    pickFiles(maxCount) {
      removePendingFiles();
      void runImport(() => services.gallery.pickFiles(maxCount));
    },
    retryImport: () => runImport(async () => takePendingFiles()),
    cancelImport: () => controllerRef.current?.abort(),
    dismissFailure() {
      removePendingFiles();
      setResult(EMPTY_RESULT);
    },
  };
}
