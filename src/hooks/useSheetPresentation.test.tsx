import { act, renderHook } from '@testing-library/react-native';
import { useSheetPresentation } from './useSheetPresentation';

/** Opens a sheet whose modal has not started to animate. `callbacks` are those of the first render. */
function openSheet() {
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const onClose = jest.fn();
  const { result, rerender: setIsOpen } = renderHook((isOpen) => useSheetPresentation({ isOpen, onClose }), {
    initialProps: false,
  });
  const { ref, ...callbacks } = result.current.modalProps;
  ref.current = modal;
  setIsOpen(true);
  return { modal, callbacks, onClose, setIsOpen };
}

it('dismisses a sheet that closes within its first frame only once its opening animation starts', () => {
  const { modal, callbacks, setIsOpen } = openSheet();

  setIsOpen(false);
  expect(modal.dismiss).not.toHaveBeenCalled();

  callbacks.onAnimate(-1, 0);
  expect(modal.dismiss).toHaveBeenCalledTimes(1);
});

it('dismisses again when the opening animation finishes despite a dismissal', () => {
  const { modal, callbacks, setIsOpen } = openSheet();
  callbacks.onAnimate(-1, 0);
  setIsOpen(false);

  act(() => callbacks.onChange(0));

  expect(modal.dismiss).toHaveBeenCalledTimes(2);
});

it('presents a sheet that reopens during its closing animation once that ends', () => {
  const { modal, callbacks, onClose, setIsOpen } = openSheet();
  act(() => callbacks.onChange(0));
  setIsOpen(false);
  setIsOpen(true);
  modal.present.mockClear();

  act(() => callbacks.onDismiss());

  expect(modal.present).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it('reports a sheet that a gesture closed, and does not dismiss its unmounted modal', () => {
  const { modal, callbacks, onClose, setIsOpen } = openSheet();
  act(() => callbacks.onChange(0));

  act(() => callbacks.onDismiss());
  setIsOpen(false);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(modal.dismiss).not.toHaveBeenCalled();
});
