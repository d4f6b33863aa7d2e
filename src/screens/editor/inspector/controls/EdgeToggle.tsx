import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../../../components/ListRow';
import type { ImageElement, ShapeElement } from '../../../../engine/document/elementSchema';
import { useElementUpdate } from '../panel';

export function EdgeToggle({ element }: { element: ShapeElement | ImageElement }): ReactElement {
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  return (
    <ToggleRow
      isFlush
      title={t('inspector.edge.title')}
      subtitle={t('inspector.edge.detail')}
      value={element.ignoreSafeArea}
      onChange={(ignoreSafeArea) => applyChanges({ ignoreSafeArea })}
    />
  );
}
