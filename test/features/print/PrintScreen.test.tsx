import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildContent } from '../../fixtures/builders';
import { renderApp } from '../../support/renderApp';

const FAILURE_MESSAGE = /could not be printed/;

async function openPrintScreen() {
  const { services, user } = await renderApp({ contents: [buildContent()] });
  await user.press(screen.getByText('Close the register'));
  for (const name of ['Edit', 'More', 'Print QR']) {
    await user.press(await screen.findByRole('button', { name }));
  }
  const { printer } = services;
  const getPrintButton = () => screen.getByRole('button', { name: 'Print' });
  return {
    printer,
    user,
    getPrintButton,
    pressPrint: () => act(async () => fireEvent.press(getPrintButton())),
    async closeDialog(outcome: Parameters<typeof printer.closeDialog>[0]) {
      await waitFor(() => expect(printer.jobs).not.toEqual([]));
      await act(async () => printer.closeDialog(outcome));
    },
  };
}

afterEach(() => jest.restoreAllMocks());

test('the chosen paper reaches the printer', async () => {
  const { printer, user, pressPrint, closeDialog } = await openPrintScreen();
  await user.press(screen.getByRole('radio', { name: 'Letter' }));

  await pressPrint();
  await closeDialog('printed');

  expect(printer.jobs).toMatchObject([{ pageWidthMm: 215.9 }]);
});

test('a double tap prints once, even if the first job has already resolved', async () => {
  const { printer, pressPrint, closeDialog } = await openPrintScreen();
  jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  await pressPrint();
  await closeDialog('printed');

  await pressPrint();

  expect(printer.jobs).toHaveLength(1);
});

test('Print is disabled while the dialog is open', async () => {
  const { pressPrint, getPrintButton } = await openPrintScreen();

  await pressPrint();

  expect(getPrintButton()).toBeDisabled();
});

test('canceling the dialog is no error', async () => {
  const { pressPrint, closeDialog, getPrintButton } = await openPrintScreen();
  await pressPrint();

  await closeDialog('canceled');

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  expect(getPrintButton()).toBeEnabled();
});

test('a failed job says so', async () => {
  const { pressPrint, closeDialog } = await openPrintScreen();
  await pressPrint();

  await closeDialog('failed');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
});
