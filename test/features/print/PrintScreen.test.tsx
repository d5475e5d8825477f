import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PrintScreen } from '../../../src/features/print/screens/PrintScreen';
import { SheetProvider } from '../../../src/shared/components/sheets/SheetProvider';
import { ToastProvider } from '../../../src/shared/components/ToastProvider';
import { ServicesContext, ShopStoreContext } from '../../../src/shared/contexts';
import { createI18n } from '../../../src/shared/i18n/createI18n';
import { buildContent, createSequentialId } from '../../fixtures/builders';
import { createFakeServices } from '../../support/createFakeServices';
import { createTestStore } from '../../support/createTestStore';

const FAILURE_MESSAGE = /could not be printed/;
const Stack = createNativeStackNavigator();

async function renderPrintScreen(content = buildContent(), stepId?: string) {
  const services = createFakeServices();
  const { store } = await createTestStore({ contents: [content] });
  const params = { procedureId: content.procedure.id, stepId };
  render(
    <ServicesContext value={services}>
      <ShopStoreContext value={store}>
        <I18nextProvider i18n={createI18n('en')}>
          <ToastProvider>
            <SheetProvider>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen name="Print" component={PrintScreen} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </SheetProvider>
          </ToastProvider>
        </I18nextProvider>
      </ShopStoreContext>
    </ServicesContext>,
  );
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

test('a deleted step gives way to the whole procedure', async () => {
  await renderPrintScreen(buildContent(), createSequentialId());

  expect(screen.getByText('The whole procedure')).toBeVisible();
});
