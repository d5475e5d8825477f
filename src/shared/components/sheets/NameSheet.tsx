import type { ReactElement } from 'react';
import { NameForm, type NameFormProps } from '../NameForm';
import { BottomSheet } from './BottomSheet';

export function NameSheet({
  title,
  ...formProps
}: NameFormProps & { title: string }): ReactElement {
  return (
    <BottomSheet title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </BottomSheet>
  );
}
