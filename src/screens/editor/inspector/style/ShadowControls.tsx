import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../../../components/ListRow';
import { changeShadowColor, DEFAULT_SHADOW, parseShadowColor } from '../../../../engine/editing/styleEdits';
import { ColorStrip } from '../color/ColorStrip';
import { LengthSlider, PercentSlider } from '../controls/sliders';
import { useElementUpdate, type StylePanelProps } from '../panel';

/** Millimetres. */
const LENGTH_RANGES = [
  { property: 'dx', min: -3, max: 3 },
  { property: 'dy', min: -3, max: 3 },
  { property: 'blur', min: 0, max: 5 },
] as const;

export function ShadowControls(props: StylePanelProps): ReactElement {
  const { element, context } = props;
  const { shadow } = element;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  return (
    <>
      <ToggleRow
        isFlush
        title={t('inspector.shadow.name')}
        value={shadow !== null}
        onChange={(isOn) => applyChanges({ shadow: isOn ? DEFAULT_SHADOW : null })}
      />
      {shadow && (
        <>
          <ColorStrip {...props} target={{ kind: 'shadow' }} />
          {LENGTH_RANGES.map(({ property, ...range }) => (
            <LengthSlider
              key={property}
              {...range}
              label={t(`inspector.shadow.${property}`)}
              unit={context.document.unit}
              value={shadow[property]}
              onChange={(length, interactionId) =>
                applyChanges({ shadow: { ...shadow, [property]: length } }, interactionId)
              }
            />
          ))}
          <PercentSlider
            label={t('inspector.shadow.opacity')}
            value={parseShadowColor(shadow).opacity}
            onChange={(opacity, interactionId) =>
              applyChanges({ shadow: changeShadowColor(shadow, { opacity }) }, interactionId)
            }
            min={0.05}
            max={1}
          />
        </>
      )}
    </>
  );
}
