import {
  listRequiredMediaItems,
  mergeRecords,
  replaceAllRecords,
} from '../../../src/data/import/importRecords';
import { withMediaStage } from '../../../src/data/import/MediaStage';
import { getMediaPath } from '../../../src/data/mediaFiles';
import { createImportChoices } from '../../../src/domain/import/importChoices';
import { listContents } from '../../../src/domain/shopState';
import { buildRecordSet, FIXTURE_TIME } from '../../fixtures/builders';

export const INCOMING_BYTES = new Uint8Array([9, 9, 9, 9]);

async function stageFiles(stage, mediaItems) {
  for (const { id } of mediaItems) {
    await stage.writeFile(id, (sink) => sink.write(INCOMING_BYTES));
  }
}

/** Merges `fixture` as Receive does, with one `resolution` for every conflict. */
export function mergeFixture(
  store,
  fixture,
  { resolution, includesMedia = true, ...answers } = {},
) {
  const records = buildRecordSet(fixture);
  const resolutionByProcedureId = new Map(records.procedures.map(({ id }) => [id, resolution]));
  const choices = createImportChoices(' (copy)', { resolutionByProcedureId, ...answers });
  return withMediaStage(store, async (stage) => {
    await stageFiles(
      stage,
      includesMedia ? await listRequiredMediaItems(store, records, choices) : [],
    );
    return mergeRecords(store, records, choices, stage);
  });
}

export function replaceWithFixture(store, fixture) {
  const records = buildRecordSet(fixture);
  return withMediaStage(store, async (stage) => {
    await stageFiles(stage, records.mediaItems);
    return replaceAllRecords(store, records, FIXTURE_TIME, stage);
  });
}

/** The same procedure as another phone has it after an edit of its first step. */
export function reviseContent(content, procedureFields = {}) {
  const [firstStep, ...otherSteps] = content.steps;
  return {
    ...content,
    procedure: {
      ...content.procedure,
      revision: content.procedure.revision + 1,
      ...procedureFields,
    },
    steps: [
      { ...firstStep, highlighted: true, highlightNote: ' Lock up.\nĐóng cửa ' },
      ...otherSteps,
    ],
  };
}

export function listStoredContents(store) {
  return listContents(store.getState());
}

export function readMediaBytes({ fileStore }, mediaItem) {
  return fileStore.bytesByPath.get(getMediaPath(fileStore, mediaItem.fileName));
}
