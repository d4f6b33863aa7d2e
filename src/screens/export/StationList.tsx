import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { LabelDocument, SpotLayer } from '../../engine/document/schema';

/** A die line layer needs no elements: it is drawn from the die. */
function isLayerEmpty({ elements }: LabelDocument, layer: SpotLayer): boolean {
  return layer.kind !== 'dieline' && elements.every((element) => element.hidden || element.layer !== layer.id);
}

/** The pages of the separations PDF. */
export function StationList({ document }: { document: LabelDocument }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('output.stations.title')}>
      <RowGroup>
        <ListRow title={t('output.stations.process')} value={t('output.stations.page', { number: 1 })} />
        {document.spotLayers.map((layer, index) => (
          <ListRow
            key={layer.id}
            title={layer.name}
            subtitle={isLayerEmpty(document, layer) ? t('output.stations.empty') : undefined}
            value={t('output.stations.page', { number: index + 2 })}
          />
        ))}
      </RowGroup>
      {document.spotLayers.length === 0 && <Notice tone="info" message={t('output.stations.noSpotLayers')} />}
    </Section>
  );
}
