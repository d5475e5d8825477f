import fc from 'fast-check';
import {
  addMediaItem,
  countFreeMediaSlots,
  getStoredPhotoSize,
  isVideoTooLong,
  moveMediaItem,
} from '../../src/domain/media';
import { listStepMediaItems } from '../../src/domain/procedureContent';
import { buildContent } from '../fixtures/builders';

describe('getStoredPhotoSize', () => {
  test.each([
    ['landscape', { width: 4032, height: 3024 }, { width: 2048, height: 1536 }],
    ['portrait', { width: 3024, height: 4032 }, { width: 1536, height: 2048 }],
  ])('scales a %s photo to a longest side of 2048 px', (_orientation, size, expectedSize) => {
    expect(getStoredPhotoSize(size)).toEqual(expectedSize);
  });

  test('gives every photo sides from 1 to 2048 px, and enlarges none', () => {
    const side = fc.integer({ min: 1, max: 30_000 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const size = getStoredPhotoSize({ width, height });

        expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(1);
        expect(size.width).toBeLessThanOrEqual(Math.min(width, 2048));
        expect(size.height).toBeLessThanOrEqual(Math.min(height, 2048));
      }),
      { seed: 1 },
    );
  });
});

test('a video that shows as 3:00 is within the limit', () => {
  expect(isVideoTooLong(180.9)).toBe(false);
});

test('a video of 3:01 is too long', () => {
  expect(isVideoTooLong(181)).toBe(true);
});

test('the media of other steps takes none of a step’s ten slots', () => {
  const content = buildContent({ steps: [{ mediaItems: [{}] }, { mediaItems: [{}, {}] }] });

  expect(countFreeMediaSlots(content, content.steps[0].id)).toBe(9);
});

test('a new media item sorts after the last one, also after a removal left a gap', () => {
  const content = buildContent({ steps: [{ mediaItems: [{ sortIndex: 7 }] }] });
  const location = { procedureId: content.procedure.id, stepId: content.steps[0].id, stepIndex: 0 };

  const { mediaItems } = addMediaItem(content, location, { ...content.mediaItems[0], id: 'new' });

  expect(mediaItems.map((item) => item.sortIndex)).toEqual([7, 8]);
});

describe('moveMediaItem', () => {
  const content = buildContent({ steps: [{ mediaItems: [{}, {}, {}] }, { mediaItems: [{}] }] });
  const [first, second, third, otherStepItem] = content.mediaItems;

  test('renumbers the step’s items in their new order', () => {
    const moved = moveMediaItem(content, first, 2);

    expect(listStepMediaItems(moved, first.stepId)).toEqual([
      { ...second, sortIndex: 0 },
      { ...third, sortIndex: 1 },
      { ...first, sortIndex: 2 },
    ]);
  });

  test('leaves the items of other steps alone', () => {
    expect(moveMediaItem(content, first, 2).mediaItems).toContain(otherStepItem);
  });

  test('changes nothing for an item that has been removed', () => {
    expect(moveMediaItem(content, { ...first, id: 'removed' }, 1)).toBe(content);
  });
});
