import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoizeControl } from './memoizeControl';

function renderControl() {
  const renderSpy = jest.fn(({ title, onPress }) => <Text onPress={onPress}>{title}</Text>);
  const Control = memoizeControl('onPress', renderSpy);
  render(<Control title="Bold" onPress={jest.fn()} />);
  return { Control, renderSpy };
}

it('calls the latest handler without rendering the control again', () => {
  const { Control, renderSpy } = renderControl();
  const onPress = jest.fn();

  screen.rerender(<Control title="Bold" onPress={onPress} />);
  fireEvent.press(screen.getByText('Bold'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(renderSpy).toHaveBeenCalledTimes(1);
});

it('renders the control when another prop changes', () => {
  const { Control } = renderControl();

  screen.rerender(<Control title="Italic" onPress={jest.fn()} />);

  expect(screen.getByText('Italic')).toBeVisible();
});
