import { getMediaDirectory } from '../../src/data/mediaFiles';
import { buildContent, type ContentFields } from '../fixtures/builders';
import { createFakeServices } from './createFakeServices';
import { createTestStore } from './createTestStore';

export type MediaTarget = Awaited<ReturnType<typeof createMediaTarget>>;

/** A store with one procedure, whose first step is the target of new media. */
export async function createMediaTarget(fields?: ContentFields) {
  const content = buildContent(fields);
  const { store, fileStore, repository } = await createTestStore({ contents: [content] });
  const procedureId = content.procedure.id;
  const getContent = () => store.getState().contentByProcedureId.get(procedureId);
  return {
    store,
    repository,
    services: createFakeServices(fileStore),
    location: { procedureId, stepId: content.steps[0].id, stepIndex: 0 },
    getContent,
    listMediaItems: () => getContent()?.mediaItems ?? [],
    listMediaFileNames: () => fileStore.listFileNames(getMediaDirectory(fileStore)),
    listCachePaths: () =>
      [...fileStore.bytesByPath.keys()].filter((path) => path.startsWith(fileStore.cacheDirectory)),
  };
}

export function buildMediaFields(itemCount: number): ContentFields {
  return { steps: [{ mediaItems: Array.from({ length: itemCount }, () => ({})) }] };
}
