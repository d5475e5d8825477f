import { act, screen } from '@testing-library/react-native';
import * as shopLoader from '../../../src/data/loadShopStore';
import * as libraryRows from '../../../src/features/library/viewmodels/libraryRows';
import * as dragList from '../../../src/shared/components/DragList';
import * as procedureCard from '../../../src/shared/procedures/ProcedureCard';
import { buildLargeShop } from '../../fixtures/largeShop';
import { renderApp } from '../../support/renderApp';
import { pressMenuItem, searchFor } from './libraryQueries';

// The list and the tab bar update on timers, which must not fire between a test's steps.
jest.useFakeTimers();

const FIRST_TITLE = 'Clean the register 1';

afterEach(() => jest.restoreAllMocks());

/** Opens the first of 30 procedures in the editor, above a Library that is filtered by `query`. */
async function openEditor(query: string) {
  const openShopSpy = jest.spyOn(shopLoader, 'openShop');
  const cardSpy = jest.spyOn(procedureCard, 'ProcedureCard');
  const shop = buildLargeShop(30);
  const { user } = await renderApp({ ...shop, progress: [] });
  const { store }: shopLoader.OpenShop = await openShopSpy.mock.results.at(-1)?.value;
  await searchFor(user, query);
  await pressMenuItem(user, FIRST_TITLE, 'Edit');

  const saveTitle = (title: string) =>
    act(() =>
      store.editProcedure(shop.contents![0]!.procedure.id, (content) => ({
        ...content,
        procedure: { ...content.procedure, title },
      })),
    );
  return { user, store, cardSpy, saveTitle };
}

test('a save in the editor renders no other card', async () => {
  const { cardSpy, saveTitle } = await openEditor('');
  cardSpy.mockClear();

  await saveTitle('Wipe the register');

  const renderedTitles = cardSpy.mock.calls.map(([{ content }]) => content.procedure.title);
  expect(renderedTitles).toEqual(['Wipe the register']);
});

test.each(['', 'register'])('a save in the editor builds no rows for query "%s"', async (query) => {
  const { saveTitle } = await openEditor(query);
  const libraryRowsSpy = jest.spyOn(libraryRows, 'buildLibraryRows');
  const searchRowsSpy = jest.spyOn(libraryRows, 'buildSearchRows');

  await saveTitle('Wipe the register');

  expect(libraryRowsSpy).not.toHaveBeenCalled();
  expect(searchRowsSpy).not.toHaveBeenCalled();
});

test('a save in the editor does not iterate over the procedures', async () => {
  const { store, saveTitle } = await openEditor('');
  const valuesSpy = jest.spyOn(store.getState().contentByProcedureId, 'values');

  await saveTitle('Wipe the register');

  expect(valuesSpy).not.toHaveBeenCalled();
});

test('search results follow a title that was changed in the editor', async () => {
  const { user, saveTitle } = await openEditor('clean the register');
  await saveTitle('Wipe the till');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Nothing found' })).toBeVisible();
});

test('opening a menu does not render the list', async () => {
  const listSpy = jest.spyOn(dragList, 'DragList');
  const { user } = await renderApp({ ...buildLargeShop(3), progress: [] });
  listSpy.mockClear();

  await user.press(screen.getByHintText(FIRST_TITLE));

  expect(listSpy).not.toHaveBeenCalled();
});
