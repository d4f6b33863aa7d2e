import { useState, type ReactElement } from 'react';
import { FieldMessage } from '../../../components/FieldMessage';
import { Column } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import type { CellProblem } from './useRowCheck';

interface CellFieldProps {
  header: string;
  value: string;
  problem: CellProblem | undefined;
  autoFocus: boolean;
  onChange: (value: string) => void;
}

const MAX_SINGLE_LINE_LENGTH = 32;

export function CellField({ header, value, problem, autoFocus, onChange }: CellFieldProps): ReactElement {
  // A change of `multiline` replaces the native input on iOS, which would close the keyboard.
  const [isMultiline] = useState(value.length > MAX_SINGLE_LINE_LENGTH || value.includes('\n'));
  return (
    <Column gap="tiny">
      <TextField
        label={header}
        value={value}
        onChange={(text) => onChange(text)}
        error={problem?.severity === 'error' ? problem.message : undefined}
        multiline={isMultiline}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {problem?.severity === 'warning' && <FieldMessage severity="warning" message={problem.message} />}
    </Column>
  );
}
