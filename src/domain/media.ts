import { moveItem } from './collections';
import { MAX_STEP_MEDIA_COUNT } from './limits';
import { listStepMediaItems, type ProcedureContent } from './procedureContent';
import type { MediaItem } from './records';
import { type StepLocation, upsertStep } from './steps';

export type MediaKind = MediaItem['kind'];

const MAX_PHOTO_SIDE_PIXELS = 2048;
/** The long side of 720p. */
export const MAX_VIDEO_SIDE_PIXELS = 1280;
export const MAX_DURATION_SEC = { video: 3 * 60, audio: 10 * 60 } as const;
export const LOW_STORAGE_BYTE_COUNT = 200e6;

export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down to a longest side of MAX_PHOTO_SIDE_PIXELS, and never up. */
export function getStoredPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Compares whole seconds, so that a video that the gallery shows as 3:00 is accepted. */
export function isVideoTooLong(durationSec: number): boolean {
  return Math.floor(durationSec) > MAX_DURATION_SEC.video;
}

/** How many more media items the step can hold. `content` is absent until it is first stored. */
export function countFreeMediaSlots(content: ProcedureContent | undefined, stepId: string): number {
  const itemCount = content ? listStepMediaItems(content, stepId).length : 0;
  return Math.max(0, MAX_STEP_MEDIA_COUNT - itemCount);
}

/** Appends a media item to the step at `location`, inserting the step if `content` lacks it. */
export function addMediaItem(
  content: ProcedureContent,
  location: StepLocation,
  fields: Omit<MediaItem, 'stepId' | 'sortIndex'>,
): ProcedureContent {
  const { stepId } = location;
  const sortIndex = (listStepMediaItems(content, stepId).at(-1)?.sortIndex ?? -1) + 1;
  return {
    ...upsertStep(content, location, {}),
    mediaItems: [...content.mediaItems, { ...fields, stepId, sortIndex }],
  };
}

export function removeMediaItem(content: ProcedureContent, mediaItemId: string): ProcedureContent {
  return { ...content, mediaItems: content.mediaItems.filter(({ id }) => id !== mediaItemId) };
}

/** Moves `mediaItem` to `toIndex` among the media items of its step. */
export function moveMediaItem(
  content: ProcedureContent,
  { id, stepId }: MediaItem,
  toIndex: number,
): ProcedureContent {
  const stepItems = listStepMediaItems(content, stepId);
  const fromIndex = stepItems.findIndex((item) => item.id === id);
  if (fromIndex === -1 || fromIndex === toIndex) {
    return content;
  }
  const movedItems = moveItem(stepItems, fromIndex, toIndex).map((item, sortIndex) => ({
    ...item,
    sortIndex,
  }));
  const otherItems = content.mediaItems.filter((item) => item.stepId !== stepId);
  return { ...content, mediaItems: [...otherItems, ...movedItems] };
}
