import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_STEP_MEDIA_COUNT } from '../../domain/limits';
import type { StepLocation } from '../../domain/steps';
import { Notice } from '../components/Notice';
import { SectionHeading } from '../components/SectionHeading';
import { AddMediaButtons } from './editor/AddMediaButtons';
import { AttachmentStrip } from './editor/AttachmentStrip';
import { GalleryImportStatus } from './editor/GalleryImportStatus';
import { useAttachments } from './editor/useAttachments';
import { useGalleryImport } from './editor/useGalleryImport';
import { LowStorageNotice } from './LowStorageNotice';

interface StepMediaEditorProps {
  location: StepLocation;
}

export function StepMediaEditor({ location }: StepMediaEditorProps): ReactElement {
  const { t } = useTranslation();
  const attachments = useAttachments(location);
  const galleryImport = useGalleryImport(location);
  const itemCount = attachments.mediaItems.length;
  const isFull = itemCount >= MAX_STEP_MEDIA_COUNT;

  return (
    <View style={styles.section}>
      <SectionHeading title={t('media.heading', { itemCount, total: MAX_STEP_MEDIA_COUNT })} />
      <AddMediaButtons
        location={location}
        isDisabled={isFull || galleryImport.isBusy}
        onPickFromGallery={() => galleryImport.pickFiles(MAX_STEP_MEDIA_COUNT - itemCount)}
      />
      <GalleryImportStatus galleryImport={galleryImport} />
      {isFull && <Notice message={t('media.stepFull')} />}
      {!galleryImport.isBusy && !galleryImport.canRetry && <LowStorageNotice />}
      {itemCount > 0 && <AttachmentStrip attachments={attachments} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
