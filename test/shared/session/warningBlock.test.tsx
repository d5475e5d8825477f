import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '../../../src/shared/components/Icon';
import { lightPalette } from '../../../src/shared/theme';
import { buildProgress } from '../../fixtures/builders';
import { advanceTime, getButton, pressButtons, renderSession } from '../../support/renderSession';

jest.useFakeTimers();

const NOTE = 'Lock the door first.';
const HIGHLIGHTED_STEP = { title: 'Count', body: 'Notes, then coins.', highlightNote: NOTE };

function getWarningBlock() {
  return screen.getByRole('note');
}

function listIconNames(element: ReturnType<typeof getButton>) {
  return element.findAllByType(Icon).map((icon) => icon.props.name);
}

describe.each(['TrainingSession', 'Execution'] as const)('in %s', (routeName) => {
  test('the note comes after the title and before the text', async () => {
    await renderSession(routeName, { steps: [HIGHLIGHTED_STEP] });

    expect(screen.getByTestId('step-page')).toHaveTextContent(
      /Count.*Important.*Lock the door first\..*Notes, then coins\./,
    );
  });

  test('the block has the triangle', async () => {
    await renderSession(routeName, { steps: [HIGHLIGHTED_STEP] });

    expect(listIconNames(getWarningBlock())).toEqual(['alert-triangle']);
  });

  test('a note arrives with one haptic pulse', async () => {
    const { device } = await renderSession(routeName, { steps: [HIGHLIGHTED_STEP] });

    await advanceTime(5000);

    expect(device.triggeredHaptics).toEqual(['warning']);
  });

  test('a step without a note arrives without a pulse', async () => {
    const { device } = await renderSession(routeName);

    expect(device.triggeredHaptics).toEqual([]);
  });

  test('a screen reader announces the note on arrival', async () => {
    await renderSession(routeName, { steps: [HIGHLIGHTED_STEP] });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Step 1 of 1. Count. Important. ${NOTE}`,
    );
  });

  test('a note that is switched off is not shown', async () => {
    await renderSession(routeName, { steps: [{ ...HIGHLIGHTED_STEP, highlighted: false }] });

    expect(screen.queryByText(NOTE)).toBeNull();
  });

  test('without a note the step’s text is shown once, inside the block', async () => {
    await renderSession(routeName, { steps: [{ highlighted: true, body: 'Unplug it.' }] });

    expect(getWarningBlock()).toContainElement(screen.getByText('Unplug it.'));
  });

  test('without a note or text the block holds the title', async () => {
    await renderSession(routeName, { steps: [{ highlighted: true, title: 'Unplug' }] });

    expect(within(getWarningBlock()).getByText('Unplug')).toBeVisible();
  });

  test('without any text the block still says something', async () => {
    await renderSession(routeName, { steps: [{ highlighted: true, title: '' }] });

    expect(getWarningBlock()).toHaveTextContent(/Take extra care/);
  });

  test('without any text a screen reader still hears a warning', async () => {
    await renderSession(routeName, { steps: [{ highlighted: true, title: '' }] });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 1 of 1. Important. Take extra care with this step.',
    );
  });
});

describe.each([
  ['Next', 'TrainingSession', [HIGHLIGHTED_STEP, {}]],
  ['Finish', 'TrainingSession', [HIGHLIGHTED_STEP]],
  ['Confirm', 'Execution', [HIGHLIGHTED_STEP]],
] as const)('%s on a highlighted step', (label, routeName, steps) => {
  test('is amber', async () => {
    await renderSession(routeName, { steps: [...steps] });

    expect(getButton(label)).toHaveStyle({ backgroundColor: lightPalette.warningFill });
  });

  test('has the triangle as its only icon', async () => {
    await renderSession(routeName, { steps: [...steps] });

    expect(listIconNames(getButton(label))).toEqual(['alert-triangle']);
  });
});

test('Next on a step without a note is not amber', async () => {
  await renderSession('TrainingSession', { steps: [{}, HIGHLIGHTED_STEP] });

  expect(getButton('Next')).toHaveStyle({ backgroundColor: lightPalette.primary });
});

test('the progress bar marks the noted steps in amber, those ahead too', async () => {
  await renderSession('TrainingSession', { steps: [{}, HIGHLIGHTED_STEP, {}, HIGHLIGHTED_STEP] });
  const { primary, warningFill, border, warningTrack } = lightPalette;

  await pressButtons('Next');

  const segments = screen.getAllByTestId('progress-segment');
  [primary, warningFill, border, warningTrack].forEach((backgroundColor, index) =>
    expect(segments[index]).toHaveStyle({ backgroundColor }),
  );
});

test('each of two noted steps in a row has its own pulse', async () => {
  const steps = [HIGHLIGHTED_STEP, HIGHLIGHTED_STEP];
  const { device } = await renderSession('TrainingSession', { steps });

  await pressButtons('Next');

  expect(device.triggeredHaptics).toEqual(['warning', 'warning']);
});

test('a double tap on Next moves one step', async () => {
  await renderSession('TrainingSession', { steps: [{}, HIGHLIGHTED_STEP, {}] });
  await pressButtons('Next');

  await advanceTime(300);
  fireEvent.press(getButton('Next'));

  expect(screen.getByText('Step 2 of 3')).toBeVisible();
});

test('a second tap on the control that opened the session does not skip step 1', async () => {
  await renderSession('TrainingSession', { steps: [HIGHLIGHTED_STEP, {}] });

  fireEvent.press(getButton('Next'));

  expect(screen.getByText('Step 1 of 2')).toBeVisible();
});

test('Next is reported as disabled while it ignores taps', async () => {
  await renderSession('TrainingSession', { steps: [{}, {}] });

  expect(getButton('Next')).toBeDisabled();
});

test('Remember lists every note with its step number', async () => {
  const steps = [HIGHLIGHTED_STEP, {}, { highlighted: true, body: 'Sign the slip.' }];
  await renderSession('TrainingSession', { steps });

  await pressButtons('Next', 'Next', 'Finish');

  const blocks = screen.getAllByRole('note');
  expect(blocks).toHaveLength(2);
  expect(blocks[0]).toHaveTextContent(/Step 1Lock the door first/);
  expect(blocks[1]).toHaveTextContent(/Step 3Sign the slip/);
});

test('a procedure without notes has no Remember section', async () => {
  await renderSession('TrainingSession');

  await pressButtons('Finish');

  expect(screen.queryByText('Remember')).toBeNull();
});

describe('when a learner trains again', () => {
  function renderRetraining(previousNote?: string) {
    return renderSession('TrainingSession', { steps: [HIGHLIGHTED_STEP] }, (learner, content) => {
      const noteTextByStepId = previousNote ? { [content.steps[0]!.id]: previousNote } : {};
      return { progress: [buildProgress(learner, content, { noteTextByStepId })] };
    });
  }

  test('an added note says that it is new', async () => {
    await renderRetraining();

    expect(getWarningBlock()).toHaveTextContent(/New since you trained/);
  });

  test('a reworded note says that it has changed', async () => {
    await renderRetraining('Lock the window.');

    expect(getWarningBlock()).toHaveTextContent(/Changed since you trained/);
  });

  test('an unchanged note is not marked', async () => {
    await renderRetraining(NOTE);

    expect(getWarningBlock()).not.toHaveTextContent(/since you trained/);
  });

  test('Finish clears the mark for the next training', async () => {
    await renderRetraining('Lock the window.');

    await pressButtons('Finish', 'Done', 'Close the register');

    expect(getWarningBlock()).not.toHaveTextContent(/since you trained/);
  });
});
