import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../../components/Card';
import { Notice } from '../../../../components/Notice';
import { ScrollStrip } from '../../../../components/ScrollStrip';
import { Section } from '../../../../components/Section';
import { canUseFill, getElementColor, listVectorTargets } from '../../../../engine/editing/elementColors';
import { findSpotLayer, isCodeElement } from '../../../../engine/render/renderElement';
import { ColorStrip } from '../color/ColorStrip';
import { Swatch } from '../color/Swatch';
import { useElementUpdate, type StylePanelProps } from '../panel';
import { FillControls } from './FillControls';
import { ShadowControls } from './ShadowControls';
import { StrokeControls } from './StrokeControls';

function CodeColors(props: StylePanelProps): ReactElement {
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(props.element);
  return (
    <>
      <Section title={t('inspector.code.color')}>
        <ColorStrip {...props} target={{ kind: 'fill', stopIndex: 0 }} />
      </Section>
      <Section title={t('inspector.code.background')}>
        <ColorStrip {...props} target={{ kind: 'background' }} onClear={() => applyChanges({ background: null })} />
      </Section>
    </>
  );
}

function VectorColors({ element, onEditColor }: StylePanelProps): ReactElement | null {
  const { t } = useTranslation();
  const targets = listVectorTargets(element);
  if (targets.length === 0) return null;
  return (
    <Section title={t('inspector.shape.artworkColors')}>
      <ScrollStrip>
        {targets.map((target, index) => (
          <Swatch
            key={index}
            hex={getElementColor(element, target)?.hex}
            label={t('inspector.shape.artworkColor', { number: index + 1 })}
            onPress={() => onEditColor(target)}
          />
        ))}
      </ScrollStrip>
    </Section>
  );
}

function PaintControls(props: StylePanelProps): ReactElement {
  const { element } = props;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  return (
    <>
      <VectorColors {...props} />
      {canUseFill(element) && <FillControls {...props} />}
      {element.type === 'table' && element.headerRow && (
        <Section title={t('inspector.table.headerRow')}>
          <ColorStrip {...props} target={{ kind: 'header' }} onClear={() => applyChanges({ headerColor: null })} />
        </Section>
      )}
      {canUseFill(element) && <Divider />}
      <StrokeControls {...props} />
    </>
  );
}

export function StylePanel(props: StylePanelProps): ReactElement {
  const { element, context } = props;
  const { t } = useTranslation();
  const spotLayer = findSpotLayer(element, context.document);
  return (
    <>
      {spotLayer && <Notice tone="info" message={t('inspector.color.spotLayer', { name: spotLayer.name })} />}
      {isCodeElement(element) ? <CodeColors {...props} /> : <PaintControls {...props} />}
      <Divider />
      <ShadowControls {...props} />
    </>
  );
}
