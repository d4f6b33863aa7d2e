import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { PanelScrollView } from './PanelScrollView';

const INPUT_HEIGHT = 44;

function resizePanel(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

/** Focuses an input whose top edge is 120 points down the content of a panel that is 230 points tall. */
function focusInput() {
  const measureLayout = (_parent, onMeasure) => onMeasure(0, 120, 300, INPUT_HEIGHT);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  render(
    <PanelScrollView>
      <TextInput aria-label="Width" />
    </PanelScrollView>,
  );
  resizePanel(230);
  fireEvent(screen.getByLabelText('Width'), 'focus');
  ScrollView.prototype.scrollTo.mockClear();
}

it.each([
  ['the focused input and its message', 150, 68],
  ['the top of the focused input when its message does not fit', 60, 116],
])('shows %s after the keyboard shortens the panel', (_name, height, expectedOffset) => {
  focusInput();

  resizePanel(height);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: false });
});

it('does not return to a focused input that the user has scrolled away from', () => {
  focusInput();
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { y: 400 } } });

  resizePanel(150);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
