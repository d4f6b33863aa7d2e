import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { MenuSheet, type MenuAction } from '../../../components/MenuSheet';
import { Notice } from '../../../components/Notice';
import { RenameDialog } from '../../../components/RenameDialog';
import type { SheetProps } from '../../../components/Sheet';
import type { LabelDocument } from '../../../engine/document/schema';
import {
  countLayerElements,
  removeSpotLayer,
  removeSpotLayerWithElements,
  renameSpotLayer,
} from '../../../engine/document/spotLayerEdits';
import { findInkNameProblem } from '../../../engine/document/spotLayerNames';
import { editDocument } from '../../../store/editor/edits';
import { useAppDispatch } from '../../../store/hooks';
import { useSpotLayerActions, type SpotMenuTarget } from './useSpotLayerActions';

interface SpotLayerMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  document: LabelDocument;
  target: SpotMenuTarget;
}

export function SpotLayerMenu({ document, target, ...sheetProps }: SpotLayerMenuProps): ReactElement {
  const { layer, isAdded, selectedElement } = target;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const actions = useSpotLayerActions(target);
  const [openDialog, setOpenDialog] = useState<'rename' | 'remove' | null>(null);
  const count = countLayerElements(document, layer.id);

  function findNameError(name: string): string | undefined {
    const otherNames = document.spotLayers.filter(({ id }) => id !== layer.id).map((other) => other.name);
    const problem = findInkNameProblem(name, otherNames);
    return problem ? t(`layers.spot.nameProblems.${problem}`) : undefined;
  }

  function removeLayer(): void {
    dispatch(editDocument((current) => removeSpotLayer(current, layer.id)));
  }

  const layerActions: MenuAction[] = [
    {
      title: t('common.rename'),
      subtitle: t('layers.spot.renameDetail'),
      icon: 'pencil-outline',
      onPress: () => setOpenDialog('rename'),
    },
    {
      title: t('layers.spot.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => (count === 0 ? removeLayer() : setOpenDialog('remove')),
    },
  ];

  return (
    <>
      <MenuSheet {...sheetProps} title={layer.name} actions={isAdded ? [...actions, ...layerActions] : actions}>
        <AppText color="textSecondary">{t(`layers.spot.descriptions.${layer.kind}`)}</AppText>
        {!selectedElement && layer.kind !== 'dieline' && <Notice tone="info" message={t('layers.spot.selectHint')} />}
      </MenuSheet>
      {openDialog === 'rename' && (
        <RenameDialog
          title={t('layers.spot.renameTitle')}
          name={layer.name}
          findError={findNameError}
          onRename={(name) => dispatch(editDocument((current) => renameSpotLayer(current, layer.id, name)))}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'remove' && (
        <Dialog
          title={t('layers.spot.removeTitle', { name: layer.name })}
          message={t('layers.spot.removeMessage', { count })}
          actions={[
            { title: t('layers.spot.keepElements', { count }), variant: 'inverse', onPress: removeLayer },
            {
              title: t('layers.spot.deleteElements', { count }),
              variant: 'destructive',
              onPress: () => dispatch(editDocument((current) => removeSpotLayerWithElements(current, layer.id))),
            },
          ]}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
