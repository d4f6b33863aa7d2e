import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuAction } from '../../../components/MenuSheet';
import { RenameDialog } from '../../../components/RenameDialog';
import type { SheetProps } from '../../../components/Sheet';
import { removeElement } from '../../../engine/document/elementEdits';
import type { LabelElement } from '../../../engine/document/elementSchema';
import { getElementName } from '../../../i18n/elementNames';
import { editDocument, updateElement } from '../../../store/editor/edits';
import { useAppDispatch } from '../../../store/hooks';

interface ElementMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  element: LabelElement;
}

export function ElementMenu({ element, ...sheetProps }: ElementMenuProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = getElementName(t, element);

  /** An unchanged default name is not stored, so it keeps following the element's content. */
  function renameElement(newName: string): void {
    if (newName !== name) dispatch(updateElement(element, { name: newName }));
  }

  const actions: MenuAction[] = [
    { title: t('common.rename'), icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    {
      title: t(element.locked ? 'editor.action.unlock' : 'editor.action.lock'),
      icon: element.locked ? 'lock-open-outline' : 'lock-closed-outline',
      onPress: () => dispatch(updateElement(element, { locked: !element.locked })),
    },
  ];
  if (!element.locked) {
    actions.push({
      title: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => dispatch(editDocument((document) => removeElement(document, element.id))),
    });
  }

  return (
    <>
      <MenuSheet {...sheetProps} title={name} actions={actions} />
      {isRenaming && (
        <RenameDialog
          title={t('layers.row.renameTitle')}
          name={name}
          onRename={renameElement}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
