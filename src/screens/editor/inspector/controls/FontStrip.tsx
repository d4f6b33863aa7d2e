import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import fontPreviews from '../../../../catalog/fontPreviews.json';
import { Chip } from '../../../../components/Chip';
import { memoizeControl } from '../../../../components/memoizeControl';
import { ScrollStrip } from '../../../../components/ScrollStrip';
import { FONT_IDS, type FontId } from '../../../../engine/document/elementSchema';
import { FONT_FAMILIES } from '../../../../engine/text/fontFamilies';
import { useTheme } from '../../../../theme/ThemeProvider';

/** Screen points per unit of a preview's view box. */
const PREVIEW_SCALE = 0.1;

interface FontStripProps {
  value: FontId;
  onChange: (font: FontId) => void;
}

export const FontStrip = memoizeControl(
  'onChange',
  function FontStrip({ value, onChange }: FontStripProps): ReactElement {
    const { colors } = useTheme();
    return (
      <ScrollStrip initialIndex={FONT_IDS.indexOf(value)}>
        {FONT_IDS.map((font) => {
          const { width, height, pathData } = fontPreviews[font];
          return (
            <Chip
              key={font}
              label={FONT_FAMILIES[font].name}
              isSelected={font === value}
              onPress={() => onChange(font)}
            >
              <Svg width={width * PREVIEW_SCALE} height={height * PREVIEW_SCALE} viewBox={`0 0 ${width} ${height}`}>
                <Path d={pathData} fill={font === value ? colors.onAccent : colors.text} />
              </Svg>
            </Chip>
          );
        })}
      </ScrollStrip>
    );
  },
);
