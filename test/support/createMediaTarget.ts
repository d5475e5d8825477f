import { getMediaDirectory } from '../../src/data/mediaFiles';
import type { ShopStore } from '../../src/data/ShopStore';
import type { ProcedureContent } from '../../src/domain/procedureContent';
import { buildContent, type ContentFields } from '../fixtures/builders';
import { createFakeServices } from './createFakeServices';
import { createTestStore } from './createTestStore';

export type MediaTarget = Awaited<ReturnType<typeof createMediaTarget>>;

/** Targets the first step of `content`, with queries for its records and files. */
export function buildMediaTarget(
  store: ShopStore,
  services: ReturnType<typeof createFakeServices>,
  content: ProcedureContent,
) {
  const { fileStore } = services;
  const procedureId = content.procedure.id;
  const getContent = () => store.getState().contentByProcedureId.get(procedureId);
  return {
    store,
    services,
    location: { procedureId, stepId: content.steps[0].id, stepIndex: 0 },
    getContent,
    listMediaItems: () => getContent()?.mediaItems ?? [],
    listMediaFileNames: () => fileStore.listFileNames(getMediaDirectory(fileStore)),
    listCachePaths: () =>
      [...fileStore.bytesByPath.keys()].filter((path) => path.startsWith(fileStore.cacheDirectory)),
  };
}

/** A store with one procedure, whose first step is the target of new media. */
export async function createMediaTarget(fields?: ContentFields) {
  const content = buildContent(fields);
  const { store, fileStore, repository } = await createTestStore({ contents: [content] });
  return { ...buildMediaTarget(store, createFakeServices(fileStore), content), repository };
}

export function buildMediaFields(itemCount: number): ContentFields {
  return { steps: [{ mediaItems: Array.from({ length: itemCount }, () => ({})) }] };
}
