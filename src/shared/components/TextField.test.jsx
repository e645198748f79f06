import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextField } from './TextField';

/** Returns the arguments of each `setSelection` call, a method of the native input that Jest's mock lacks. */
function focusField(inputMode) {
  const ref = createRef();
  render(<TextField ref={ref} autoFocus label="Amount" value="100" inputMode={inputMode} />);
  ref.current.setSelection = jest.fn();
  fireEvent(screen.getByLabelText('Amount'), 'focus');
  return ref.current.setSelection.mock.calls;
}

test('a focused number field selects its value', () => {
  expect(focusField('decimal')).toEqual([[0, 3]]);
});

test('a focused text field keeps its caret', () => {
  expect(focusField('text')).toEqual([]);
});
