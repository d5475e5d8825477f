import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { RenderErrorBoundary } from '../../src/app/RenderErrorBoundary';
import { createI18n } from '../../src/shared/i18n/createI18n';

let isBroken;

function FragileScreen() {
  if (isBroken) {
    throw new Error('raw error text');
  }
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <RenderErrorBoundary>
        <FragileScreen />
      </RenderErrorBoundary>
    </I18nextProvider>,
  );
});

test('a render error shows a designed screen without the error text', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  expect(screen.queryByText(/raw error text/)).toBeNull();
});

test('the button on the error screen mounts the app again', async () => {
  isBroken = false;

  await userEvent.press(screen.getByRole('button', { name: 'Back to the Library' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
