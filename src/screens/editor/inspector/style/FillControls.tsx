import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedPicker } from '../../../../components/SegmentedPicker';
import { SliderRow } from '../../../../components/SliderRow';
import type { Fill } from '../../../../engine/document/elementSchema';
import { changeFillKind, changeStop } from '../../../../engine/editing/fillEdits';
import { getVisibleStroke } from '../../../../engine/editing/styleEdits';
import { ColorStrip } from '../color/ColorStrip';
import { PercentSlider } from '../controls/sliders';
import { useElementUpdate, type StylePanelProps } from '../panel';
import { GradientStops } from './GradientStops';

const FILL_KINDS = ['solid', 'linear', 'radial'] as const;
const SHAPE_FILL_KINDS = [...FILL_KINDS, 'none'] as const;

function GradientControls(props: StylePanelProps): ReactElement {
  const { fill } = props.element;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(props.element);
  const [requestedStopIndex, setRequestedStopIndex] = useState(0);
  const stopIndex = Math.min(requestedStopIndex, fill.stops.length - 1);
  return (
    <>
      <GradientStops
        fill={fill}
        selectedIndex={stopIndex}
        onSelect={setRequestedStopIndex}
        onChange={(changedFill) => applyChanges({ fill: changedFill })}
      />
      <ColorStrip key={stopIndex} {...props} target={{ kind: 'fill', stopIndex }} />
      <PercentSlider
        label={t('inspector.fill.stopPosition')}
        value={fill.stops[stopIndex].pos}
        onChange={(pos, interactionId) => applyChanges({ fill: changeStop(fill, stopIndex, { pos }) }, interactionId)}
        min={0}
        max={1}
      />
      {fill.kind === 'linear' && (
        <SliderRow
          label={t('inspector.fill.angle')}
          value={fill.angle}
          valueText={`${Math.round(fill.angle)}°`}
          onChange={(angle, interactionId) => applyChanges({ fill: { ...fill, angle } }, interactionId)}
          min={0}
          max={360}
          step={5}
        />
      )}
    </>
  );
}

export function FillControls(props: StylePanelProps): ReactElement {
  const { element } = props;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const isShape = element.type === 'shape';
  const kind = isShape && !element.filled ? 'none' : element.fill.kind;

  function setKind(nextKind: Fill['kind'] | 'none'): void {
    // A shape with neither a fill nor an outline would vanish.
    if (nextKind === 'none') applyChanges({ filled: false, stroke: getVisibleStroke(element) });
    else applyChanges({ fill: changeFillKind(element.fill, nextKind), ...(isShape && { filled: true }) });
  }

  return (
    <>
      <SegmentedPicker
        label={t('inspector.fill.name')}
        options={(isShape ? SHAPE_FILL_KINDS : FILL_KINDS).map((value) => ({
          value,
          label: t(`inspector.fill.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'solid' && <ColorStrip {...props} target={{ kind: 'fill', stopIndex: 0 }} />}
      {(kind === 'linear' || kind === 'radial') && <GradientControls {...props} />}
    </>
  );
}
