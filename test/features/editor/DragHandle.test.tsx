import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { DragHandle } from '../../../src/features/editor/components/DragHandle';

test.each([
  ['is shown at normal text size', 1, 1],
  ['is omitted at 200% text', 2, 0],
])('the drag handle %s', (_description, fontScale, expectedCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<DragHandle onDrag={jest.fn()} />);

  const handles = screen.queryAllByTestId('drag-handle', { includeHiddenElements: true });
  expect(handles).toHaveLength(expectedCount);
});
