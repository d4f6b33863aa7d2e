import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollStrip } from '../../../../components/ScrollStrip';
import {
  canStoreCmyk,
  getColorKey,
  getElementColor,
  listLabelColors,
  removeDuplicateColors,
  setElementColor,
  type ColorTarget,
} from '../../../../engine/editing/elementColors';
import type { Color } from '../../../../engine/render/displayList';
import { useElementUpdate, type PanelProps } from '../panel';
import { Swatch } from './Swatch';

const PRESET_COLORS = [
  { name: 'black', hex: '#000000' },
  { name: 'white', hex: '#ffffff' },
  { name: 'red', hex: '#d62839' },
  { name: 'orange', hex: '#f07f24' },
  { name: 'yellow', hex: '#ffd23f' },
  { name: 'green', hex: '#2e8b47' },
  { name: 'teal', hex: '#12a5a0' },
  { name: 'blue', hex: '#2274d0' },
  { name: 'navy', hex: '#16284f' },
  { name: 'purple', hex: '#74409e' },
  { name: 'pink', hex: '#f48fb1' },
  { name: 'brown', hex: '#6b4226' },
  { name: 'cream', hex: '#fff3e0' },
  { name: 'gray', hex: '#808080' },
] as const;

interface ColorStripProps extends PanelProps {
  target: ColorTarget;
  /** Adds the button that opens the `ColorEditor`. */
  onEditColor?: (target: ColorTarget) => void;
  /** Adds the option of no colour. */
  onClear?: () => void;
}

function listSwatchColors({ element, context, target }: ColorStripProps): Color[] {
  const currentColor = getElementColor(element, target);
  const presets = PRESET_COLORS.map(({ hex }) => ({ hex, cmyk: null }));
  const colors = [...(currentColor ? [currentColor] : []), ...listLabelColors(context.document.elements), ...presets];
  return removeDuplicateColors(canStoreCmyk(target) ? colors : colors.map(({ hex }) => ({ hex, cmyk: null })));
}

/** The label's own colours, then the presets. */
export function ColorStrip(props: ColorStripProps): ReactElement {
  const { element, target, onEditColor, onClear } = props;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  // Listed once, so that no swatch moves under the finger and the previous colour stays on offer.
  const [colors] = useState(() => listSwatchColors(props));
  const [customColor, setCustomColor] = useState<Color | null>(null);

  const currentColor = getElementColor(element, target);
  const isCurrent = (color: Color): boolean =>
    currentColor !== null && getColorKey(color) === getColorKey(currentColor);
  const swatchColors = customColor ? [customColor, ...colors] : colors;
  if (currentColor && !swatchColors.some(isCurrent)) setCustomColor(currentColor);

  function getColorName({ hex }: Color): string {
    const preset = PRESET_COLORS.find((candidate) => candidate.hex === hex);
    return preset ? t(`inspector.color.names.${preset.name}`) : hex.toUpperCase();
  }

  return (
    <ScrollStrip>
      {onEditColor && (
        <Swatch icon="color-palette-outline" label={t('inspector.color.custom')} onPress={() => onEditColor(target)} />
      )}
      {onClear && (
        <Swatch
          icon="ban-outline"
          label={t('inspector.color.none')}
          isSelected={currentColor === null}
          onPress={onClear}
        />
      )}
      {swatchColors.map((color) => (
        <Swatch
          key={getColorKey(color)}
          hex={color.hex}
          label={getColorName(color)}
          isSelected={isCurrent(color)}
          onPress={() => applyChanges(setElementColor(element, target, color))}
        />
      ))}
    </ScrollStrip>
  );
}
