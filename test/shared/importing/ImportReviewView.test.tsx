import { act, screen } from '@testing-library/react-native';
import { previewImport } from '../../../src/domain/import/importPreview';
import { ImportReviewView } from '../../../src/shared/importing/ImportReviewView';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/shared/session/DoubleTapGuard';
import {
  buildContent,
  buildLearner,
  buildRecordSet,
  type ShopFixture,
} from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';
import { renderScreens } from '../../support/renderScreens';

jest.useFakeTimers();

const register = buildContent({ steps: [{}, {}], updatedAt: '2020-03-10T12:00:00.000Z' });
const fridge = buildContent({ title: 'Check the fridge' });

/** The same procedure after another phone has removed every step but the first. */
function shortenContent(content: typeof register) {
  const procedure = { ...content.procedure, revision: 2, updatedAt: '2021-06-10T12:00:00.000Z' };
  return { ...content, procedure, steps: content.steps.slice(0, 1) };
}

async function mountReview(localShop: ShopFixture, incomingShop: ShopFixture) {
  const { store } = await createTestStore(localShop);
  const preview = previewImport(store.getState(), buildRecordSet(incomingShop));
  const onSubmit = jest.fn();
  const { user } = await renderScreens({
    Receive: () => (
      <ImportReviewView
        preview={preview}
        header={null}
        isSelectable
        submitLabel="Receive"
        onSubmit={onSubmit}
      />
    ),
  });
  const pressReceive = () => user.press(screen.getByRole('button', { name: 'Receive' }));
  return { user, onSubmit, pressReceive };
}

async function openReview(localShop: ShopFixture, incomingShop: ShopFixture) {
  const review = await mountReview(localShop, incomingShop);
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
  return review;
}

describe('a conflict', () => {
  const openConflict = () =>
    openReview({ contents: [register] }, { contents: [shortenContent(register)] });

  function getVersionTile(label: string) {
    let element = screen.getByText(label).parent!;
    while (!element.props.accessible) {
      element = element.parent!;
    }
    return element;
  }

  test('shows the date and the step count of both versions', async () => {
    await openConflict();

    expect(getVersionTile('Mine')).toHaveTextContent(/2020.*2 steps/);
    expect(getVersionTile('Theirs')).toHaveTextContent(/2021.*1 step/);
  });

  test('marks only the more recently edited version', async () => {
    await openConflict();

    expect(getVersionTile('Theirs')).toHaveTextContent(/Edited more recently/);
    expect(getVersionTile('Mine')).not.toHaveTextContent(/Edited more recently/);
  });

  test('disables the import, with a reason, until it is answered', async () => {
    await openConflict();

    expect(screen.getByRole('button', { name: 'Receive' })).toBeDisabled();
    expect(screen.getByText('1 choice left to make.')).toBeVisible();
  });
});

test('Apply to all answers every conflict', async () => {
  const contents = [register, fridge];
  const { user, onSubmit, pressReceive } = await openReview(
    { contents },
    { contents: contents.map(shortenContent) },
  );

  await user.press(screen.getAllByText('Take theirs')[0]!);
  await pressReceive();

  expect(onSubmit.mock.lastCall[0].resolutionByProcedureId).toEqual(
    new Map(contents.map(({ procedure }) => [procedure.id, 'takeTheirs'])),
  );
});

test('an unticked conflict is skipped and needs no answer', async () => {
  const { user, onSubmit, pressReceive } = await openReview(
    { contents: [register] },
    { contents: [shortenContent(register), fridge] },
  );

  await user.press(screen.getByRole('checkbox', { name: /^Close the register/ }));
  await pressReceive();

  expect(onSubmit.mock.lastCall[0].skippedProcedureIds).toEqual(new Set([register.procedure.id]));
});

test('the answer to "Same person?" is submitted under the incoming learner', async () => {
  const incomingLearner = buildLearner();
  const { user, onSubmit, pressReceive } = await openReview(
    { learners: [buildLearner()] },
    { contents: [fridge], learners: [incomingLearner] },
  );

  await user.press(screen.getByText('Yes, same person'));
  await pressReceive();

  expect(onSubmit.mock.lastCall[0].isSamePersonByLearnerId).toEqual(
    new Map([[incomingLearner.id, true]]),
  );
});

test('a tap at the moment that the review appears does not start the import', async () => {
  const { onSubmit, pressReceive } = await mountReview({}, { contents: [fridge] });

  await pressReceive();

  expect(onSubmit).not.toHaveBeenCalled();
});
