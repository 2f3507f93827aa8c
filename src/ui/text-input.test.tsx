import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextInput } from './text-input';

it('removes NUL characters from pasted text', () => {
  const onChangeText = jest.fn();
  render(<TextInput label="Note" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Note'), '\0before\0after');

  expect(onChangeText).toHaveBeenCalledWith('beforeafter');
});
