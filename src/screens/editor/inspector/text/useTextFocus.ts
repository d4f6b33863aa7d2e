import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '../../../../components/TextField';
import type { TextRange } from '../../../../engine/editing/insertToken';

export interface TextFocusHandle {
  focusText(): void;
}

interface TextFocus extends Pick<TextFieldProps, 'inputRef' | 'selection'> {
  /** Makes `selection` undefined again. It must run on every change of the text or of the native selection. */
  releaseSelection(): void;
}

/** Gives `handleRef` the function that focuses an input and selects `initialSelection` in it. */
export function useTextFocus(handleRef: Ref<TextFocusHandle>, initialSelection: TextRange): TextFocus {
  const inputRef = useRef<TextInput | undefined>(null);
  const [selection, setSelection] = useState<TextRange>();

  useImperativeHandle(handleRef, () => ({
    focusText() {
      inputRef.current?.focus();
      setSelection(initialSelection);
    },
  }));

  return {
    inputRef(input) {
      inputRef.current = input;
    },
    selection,
    releaseSelection: () => setSelection(undefined),
  };
}
