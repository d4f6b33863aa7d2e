import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { FieldRow } from '../../../../components/FieldRow';
import { IconButton } from '../../../../components/IconButton';
import { NumberField } from '../../../../components/NumberField';
import { SegmentedPicker } from '../../../../components/SegmentedPicker';
import { Column } from '../../../../components/Stack';
import { convertCmykToRgb, convertRgbToCmyk } from '../../../../engine/color/cmyk';
import type { Cmyk } from '../../../../engine/document/elementSchema';
import {
  canStoreCmyk,
  getElementColor,
  setElementColor,
  type ColorTarget,
} from '../../../../engine/editing/elementColors';
import type { Color } from '../../../../engine/render/displayList';
import { useBackHandler } from '../../../../hooks/useBackHandler';
import type { ChangeHandler } from '../../../../hooks/useInteraction';
import { useProGate } from '../../../../hooks/useProGate';
import { PAPER_COLORS } from '../../../../theme/colors';
import { SPACING } from '../../../../theme/metrics';
import { PanelHeader } from '../controls/PanelHeader';
import { PanelScrollView } from '../controls/PanelScrollView';
import { useElementUpdate, type PanelProps } from '../panel';
import { ColorStrip } from './ColorStrip';
import { HexField } from './HexField';
import { Spectrum } from './Spectrum';

const INKS = ['cyan', 'magenta', 'yellow', 'black'] as const;
const PAPER_COLOR: Color = { hex: PAPER_COLORS.sheet, cmyk: null };

interface ColorEditorProps extends PanelProps {
  target: ColorTarget;
  onClose: () => void;
}

function CmykFields({ cmyk, onChange }: { cmyk: Cmyk; onChange: ChangeHandler<Cmyk> }): ReactElement {
  const { t } = useTranslation();

  function setInk(inkIndex: number, percentage: number, interactionId?: number): void {
    const inks: Cmyk = [...cmyk];
    inks[inkIndex] = percentage;
    onChange(inks, interactionId);
  }

  return (
    <>
      <FieldRow>
        {INKS.map((ink, inkIndex) => (
          <NumberField
            key={ink}
            label={t(`inspector.color.inks.${ink}`)}
            value={cmyk[inkIndex]}
            onChange={(percentage, interactionId) => setInk(inkIndex, percentage, interactionId)}
            min={0}
            max={100}
            suffix="%"
          />
        ))}
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t('inspector.color.cmykDetail')}
      </AppText>
    </>
  );
}

/** Takes the place of the Inspector's tabs. A sheet would dim the label whose colour is being judged. */
export function ColorEditor({ element, context, target, onClose }: ColorEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked, runIfUnlocked } = useProGate();
  const applyChanges = useElementUpdate(element);
  const color = getElementColor(element, target) ?? PAPER_COLOR;
  const [mode, setMode] = useState(color.cmyk && !isLocked('cmyk') ? 'cmyk' : 'rgb');
  useBackHandler(true, () => navigation.isFocused() && onClose());

  function setHex(hex: string, interactionId?: number): void {
    applyChanges(setElementColor(element, target, { hex, cmyk: null }), interactionId);
  }

  function setCmyk(cmyk: Cmyk, interactionId?: number): void {
    applyChanges(setElementColor(element, target, { hex: convertCmykToRgb(cmyk), cmyk }), interactionId);
  }

  return (
    <>
      <PanelHeader>
        <IconButton icon="chevron-back" variant="raised" label={t('inspector.color.close')} onPress={onClose} />
        <HexField hex={color.hex} onChange={setHex} />
        {canStoreCmyk(target) && (
          <SegmentedPicker
            label={t('inspector.color.mode')}
            options={[
              { value: 'rgb', label: t('inspector.color.modes.rgb') },
              { value: 'cmyk', label: t('inspector.color.modes.cmyk'), isLocked: isLocked('cmyk') },
            ]}
            value={mode}
            onChange={(nextMode) =>
              nextMode === 'cmyk' ? runIfUnlocked('cmyk', () => setMode(nextMode)) : setMode(nextMode)
            }
          />
        )}
      </PanelHeader>
      {mode === 'rgb' ? (
        // No scroll view, which would compete for vertical drags on the spectrum.
        <Column grow gap="small" style={styles.rgbBody}>
          <ColorStrip element={element} context={context} target={target} />
          <Spectrum hex={color.hex} onChange={setHex} />
        </Column>
      ) : (
        <PanelScrollView>
          <ColorStrip element={element} context={context} target={target} />
          <CmykFields cmyk={color.cmyk ?? convertRgbToCmyk(color.hex)} onChange={setCmyk} />
        </PanelScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rgbBody: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.tiny } });
