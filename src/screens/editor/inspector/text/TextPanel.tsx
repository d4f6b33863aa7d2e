import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToggleRow } from '../../../../components/ListRow';
import { SegmentedPicker } from '../../../../components/SegmentedPicker';
import { SliderRow } from '../../../../components/SliderRow';
import { Row } from '../../../../components/Stack';
import { getArcRadius } from '../../../../engine/canvas/scene';
import type { TextElement } from '../../../../engine/document/elementSchema';
import { changeText } from '../../../../engine/editing/textEdits';
import { getFontWeights } from '../../../../engine/text/fontFamilies';
import { useFormatters } from '../../../../hooks/useLocale';
import { AlignmentPicker, VERTICAL_ALIGNMENTS } from '../controls/AlignmentPicker';
import { ControlRow } from '../controls/ControlRow';
import { FontSizeStepper } from '../controls/FontSizeStepper';
import { FontStrip } from '../controls/FontStrip';
import { LockedFeatureRow } from '../controls/LockedFeatureRow';
import { PercentSlider } from '../controls/sliders';
import { MergeTextField } from '../fields/MergeTextField';
import { useElementUpdate, type PanelProps } from '../panel';
import { ArcControls } from './ArcControls';
import { TextFormatRow } from './TextFormatRow';
import { useTextFocus, type TextFocusHandle } from './useTextFocus';

interface TextPanelProps extends PanelProps<TextElement> {
  textFocusRef: Ref<TextFocusHandle>;
}

export function TextPanel({ element, context, textFocusRef }: TextPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const applyChanges = useElementUpdate(element);
  const [isContentFocused, setIsContentFocused] = useState(false);
  const isTypingContent = useKeyboardState((keyboard) => keyboard.isVisible) && isContentFocused;
  const weights = getFontWeights(element.font);
  const isSampleText = element.content === t('layers.sample.text');
  const { inputRef, selection, releaseSelection } = useTextFocus(textFocusRef, {
    start: isSampleText ? 0 : element.content.length,
    end: element.content.length,
  });

  function updateText(changes: Partial<TextElement>, interactionId?: number): void {
    applyChanges(changeText(element, changes, context), interactionId);
  }

  return (
    <>
      <Row gap="small" style={styles.contentRow}>
        <MergeTextField
          label={t('inspector.text.content')}
          placeholder={t('inspector.text.placeholder')}
          value={element.content}
          onChange={(content, interactionId) => {
            releaseSelection();
            updateText({ content }, interactionId);
          }}
          selection={selection}
          onSelectionChange={releaseSelection}
          onFocus={() => setIsContentFocused(true)}
          onBlur={() => setIsContentFocused(false)}
          selectTextOnFocus={isSampleText}
          dataSource={context.document.dataSource}
          inputRef={inputRef}
          style={styles.content}
        />
        {!isTypingContent && (
          <FontSizeStepper
            value={element.size}
            onChange={(size, interactionId) => updateText({ size }, interactionId)}
          />
        )}
      </Row>
      <FontStrip value={element.font} onChange={(font) => updateText({ font })} />
      <TextFormatRow element={element} context={context} />
      {!element.vertical && <ArcControls element={element} context={context} />}
      <PercentSlider
        label={t('inspector.text.letterSpacing')}
        value={element.letterSpacing}
        onChange={(letterSpacing, interactionId) => updateText({ letterSpacing }, interactionId)}
        min={-0.1}
        max={0.6}
      />
      <SliderRow
        label={t('inspector.text.lineHeight')}
        value={element.lineHeight}
        valueText={`× ${formatNumber(element.lineHeight)}`}
        onChange={(lineHeight, interactionId) => updateText({ lineHeight }, interactionId)}
        min={0.7}
        max={2.5}
        step={0.05}
      />
      {weights.length > 2 && (
        <SegmentedPicker
          label={t('inspector.text.weight')}
          options={weights.map((weight) => ({ value: weight, label: t(`inspector.text.weights.${weight}`) }))}
          value={element.weight}
          onChange={(weight) => updateText({ weight })}
        />
      )}
      {getArcRadius(element) === 0 && (
        <ControlRow label={t('inspector.text.verticalAlign')}>
          <AlignmentPicker
            options={VERTICAL_ALIGNMENTS}
            value={element.verticalAlign}
            onChange={(verticalAlign) => updateText({ verticalAlign })}
          />
        </ControlRow>
      )}
      <ToggleRow
        isFlush
        title={t('inspector.text.autoShrink')}
        subtitle={t('inspector.text.autoShrinkDetail')}
        value={element.autoShrink}
        onChange={(autoShrink) => updateText({ autoShrink })}
      />
      <LockedFeatureRow feature="data" />
    </>
  );
}

const styles = StyleSheet.create({ contentRow: { alignItems: 'flex-start' }, content: { flex: 1 } });
