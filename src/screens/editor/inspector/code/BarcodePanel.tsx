import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/Chip';
import { ToggleRow } from '../../../../components/ListRow';
import { ScrollStrip } from '../../../../components/ScrollStrip';
import { SliderRow } from '../../../../components/SliderRow';
import { SYMBOLOGIES } from '../../../../engine/barcode/symbologies';
import { SYMBOLOGY_IDS, type BarcodeElement } from '../../../../engine/document/elementSchema';
import { changeModuleWidth, changeSymbology } from '../../../../engine/editing/codeEdits';
import { convertToUnit } from '../../../../engine/geometry/units';
import { useFormatters } from '../../../../hooks/useLocale';
import { LockedFeatureRow } from '../controls/LockedFeatureRow';
import { useElementUpdate, type PanelProps } from '../panel';
import { PayloadField, type CodePanelProps } from './PayloadField';
import { ScanCheckRow } from './ScanCheckRow';

/** Millimetres. */
const MODULE_WIDTH_STEP = 0.01;
const MILS_PER_INCH = 1000;

function ModuleWidthSlider({ element, context }: PanelProps<BarcodeElement>): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const applyChanges = useElementUpdate(element);
  const { unit } = context.document;
  const { moduleWidth } = element;
  const { minModuleWidth, maxModuleWidth } = SYMBOLOGIES[element.symbology];
  const milCount = Math.round(convertToUnit(moduleWidth, 'in') * MILS_PER_INCH);
  return (
    <SliderRow
      label={t('inspector.code.moduleWidth')}
      value={moduleWidth}
      valueText={unit === 'mm' ? formatLength(moduleWidth, unit) : `${milCount} mil`}
      onChange={(width, interactionId) => applyChanges(changeModuleWidth(element, width, context), interactionId)}
      min={Math.ceil(minModuleWidth / MODULE_WIDTH_STEP) * MODULE_WIDTH_STEP}
      max={Math.floor(maxModuleWidth / MODULE_WIDTH_STEP) * MODULE_WIDTH_STEP}
      step={MODULE_WIDTH_STEP}
    />
  );
}

export function BarcodePanel(props: CodePanelProps<BarcodeElement>): ReactElement {
  const { element, context } = props;
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  return (
    <>
      <ScrollStrip initialIndex={SYMBOLOGY_IDS.indexOf(element.symbology)}>
        {SYMBOLOGY_IDS.map((symbology) => (
          <Chip
            key={symbology}
            label={SYMBOLOGIES[symbology].name}
            isSelected={symbology === element.symbology}
            onPress={() => applyChanges(changeSymbology(element, symbology, context))}
          />
        ))}
      </ScrollStrip>
      {/* iOS does not change the keypad of a focused input, so each symbology gets its own. */}
      <PayloadField key={element.symbology} {...props} />
      <ToggleRow
        isFlush
        title={t('inspector.code.showText')}
        value={element.showText}
        onChange={(showText) => applyChanges({ showText })}
      />
      {element.symbology === 'gs1-128' && <LockedFeatureRow feature="gs1Validation" />}
      <ModuleWidthSlider element={element} context={context} />
      <ScanCheckRow />
      <LockedFeatureRow feature="data" />
    </>
  );
}
