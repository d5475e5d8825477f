import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../../../src/shared/components/TextField';
import { createI18n } from '../../../src/shared/i18n/createI18n';

function renderField(props: Partial<TextFieldProps>) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <TextField label="Title" value="" maxCharacterCount={10} {...props} />
    </I18nextProvider>,
  );
  return screen.getByLabelText('Title');
}

test('no counter shows far from the limit', () => {
  renderField({ value: 'x'.repeat(7) });

  expect(screen.queryByText('7/10')).toBeNull();
});

test('a counter appears near the limit', () => {
  renderField({ value: 'x'.repeat(8) });

  expect(screen.getByText('8/10')).toBeVisible();
});

test('past the limit the field says how much to remove', () => {
  renderField({ value: 'x'.repeat(13) });

  expect(screen.getByRole('alert')).toHaveTextContent('Remove 3 characters.');
});

test('a decomposed accented letter counts as one character', () => {
  renderField({ value: 'ệ'.repeat(10).normalize('NFD') });

  expect(screen.getByText('10/10')).toBeVisible();
});

test.each([
  [false, 'Lock up'],
  [true, 'Lock\nup'],
])('with allowsLineBreaks %s, a pasted line break gives %j', (allowsLineBreaks, expectedText) => {
  const onChangeText = jest.fn();

  fireEvent.changeText(renderField({ allowsLineBreaks, onChangeText }), 'Lock\nup');

  expect(onChangeText).toHaveBeenCalledWith(expectedText);
});

test('Return moves the focus to the next input', () => {
  const focus = jest.fn();
  const nextInputRef = { current: { focus } as unknown as TextInput };

  fireEvent(renderField({ nextInputRef }), 'submitEditing');

  expect(focus).toHaveBeenCalled();
});
