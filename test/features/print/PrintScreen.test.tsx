import { act, fireEvent, screen } from '@testing-library/react-native';
import { PrintScreen } from '../../../src/features/print/screens/PrintScreen';
import { buildContent, createSequentialId } from '../../fixtures/builders';
import { BlankScreen, renderScreens } from '../../support/renderScreens';

const FAILURE_MESSAGE = /could not be printed/;

async function renderPrintScreen(content = buildContent(), stepId?: string) {
  const { services, navigate } = await renderScreens(
    { Tabs: BlankScreen, Print: PrintScreen },
    { contents: [content] },
  );
  await navigate('Print', { procedureId: content.procedure.id, stepId });
  return services.printer;
}

function getPrintButton() {
  return screen.getByRole('button', { name: 'Print' });
}

async function pressPrint() {
  fireEvent.press(getPrintButton());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

jest.useFakeTimers();

test('the chosen paper reaches the printer', async () => {
  const printer = await renderPrintScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Letter' }));

  await pressPrint();

  expect(printer.jobs).toMatchObject([{ pageWidthMm: 215.9 }]);
});

test('a double tap prints once, even if the first job has already resolved', async () => {
  const printer = await renderPrintScreen();
  await pressPrint();
  await act(async () => printer.closeDialog('printed'));

  await pressPrint();

  expect(printer.jobs).toHaveLength(1);
});

test('Print is busy before the labels are encoded', async () => {
  const printer = await renderPrintScreen();

  await act(async () => fireEvent.press(getPrintButton()));

  expect(getPrintButton()).toBeBusy();
  expect(printer.jobs).toEqual([]);
});

test('Print is disabled while the dialog is open', async () => {
  await renderPrintScreen();

  await pressPrint();

  expect(getPrintButton()).toBeDisabled();
});

test('canceling the dialog is no error', async () => {
  const printer = await renderPrintScreen();
  await pressPrint();

  await act(async () => printer.closeDialog('canceled'));

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a failed job says so', async () => {
  const printer = await renderPrintScreen();
  await pressPrint();

  await act(async () => printer.closeDialog('failed'));

  expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
});

test('Print works again after a failed job', async () => {
  const printer = await renderPrintScreen();
  await pressPrint();
  await act(async () => printer.closeDialog('failed'));
  act(() => jest.advanceTimersByTime(1000));

  await pressPrint();

  expect(printer.jobs).toHaveLength(2);
});

test('a draft cannot be printed, and says why', async () => {
  await renderPrintScreen(buildContent({ steps: [] }));

  expect(getPrintButton()).toBeDisabled();
  expect(screen.getByText('Add a step first.')).toBeVisible();
});

test('the step of the route is preselected', async () => {
  const content = buildContent({ steps: [{}, {}] });

  await renderPrintScreen(content, content.steps[1]!.id);

  expect(screen.getByText('Step 2 · Task 2')).toBeVisible();
});

test('a deleted step falls back to the whole procedure', async () => {
  await renderPrintScreen(buildContent(), createSequentialId());

  expect(screen.getByText('The whole procedure')).toBeVisible();
});
