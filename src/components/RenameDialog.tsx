import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface RenameDialogProps {
  title: string;
  name: string;
  onRename: (name: string) => void;
  onClose: () => void;
  /** Returns the message for a name that cannot be used. */
  findError?: (name: string) => string | undefined;
}

export function RenameDialog({ title, name, onRename, onClose, findError }: RenameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const newName = text.trim();
  const error = findError?.(newName);
  const isValid = newName !== '' && error === undefined;

  function submitName(): void {
    if (!isValid) return;
    onClose();
    onRename(newName);
  }

  return (
    <Dialog
      title={title}
      actions={[{ title: t('common.save'), isDisabled: !isValid, onPress: () => onRename(newName) }]}
      onClose={onClose}
    >
      <TextField
        label={t('common.name')}
        isLabelHidden
        defaultValue={name}
        error={error}
        onChange={(nextText) => setText(nextText)}
        onSubmitEditing={submitName}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
