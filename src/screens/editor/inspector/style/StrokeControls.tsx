import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../../../components/ListRow';
import { SegmentedPicker } from '../../../../components/SegmentedPicker';
import { DEFAULT_STROKE, getVisibleStroke } from '../../../../engine/editing/styleEdits';
import { ColorStrip } from '../color/ColorStrip';
import { LengthSlider } from '../controls/sliders';
import { useElementUpdate, type StylePanelProps } from '../panel';

const DASHES = ['solid', 'dashed', 'dotted'] as const;

/** An outline, the grid of a table, or a line, which cannot be switched off. */
export function StrokeControls(props: StylePanelProps): ReactElement {
  const { element, context } = props;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const isLine = element.type === 'shape' && element.shape === 'line';
  const stroke = isLine ? getVisibleStroke(element) : element.stroke;
  return (
    <>
      {!isLine && (
        <ToggleRow
          isFlush
          title={t(element.type === 'table' ? 'inspector.table.grid' : 'inspector.stroke.name')}
          value={stroke !== null}
          onChange={(isOn) => applyChanges({ stroke: isOn ? DEFAULT_STROKE : null })}
        />
      )}
      {stroke && (
        <>
          <ColorStrip {...props} target={{ kind: 'stroke' }} />
          <LengthSlider
            label={t('inspector.stroke.width')}
            unit={context.document.unit}
            value={stroke.width}
            onChange={(width, interactionId) => applyChanges({ stroke: { ...stroke, width } }, interactionId)}
            min={0.05}
            max={4}
          />
          <SegmentedPicker
            label={t('inspector.stroke.dash')}
            options={DASHES.map((value) => ({ value, label: t(`inspector.stroke.dashes.${value}`) }))}
            value={stroke.dash}
            onChange={(dash) => applyChanges({ stroke: { ...stroke, dash } })}
          />
        </>
      )}
    </>
  );
}
