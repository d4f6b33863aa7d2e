import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { AppText } from '../../../../components/AppText';
import type { PayloadResult } from '../../../../engine/barcode/payloadProblem';
import { resolvePayload } from '../../../../engine/barcode/resolvePayload';
import {
  getCodeType,
  GTIN_LENGTHS,
  isGtinSymbology,
  isLinearSymbology,
  SYMBOLOGIES,
  type CodeElement,
  type Symbology,
} from '../../../../engine/barcode/symbologies';
import {
  getPayloadChanges,
  findAppendedDigit,
  findReplaceableRange,
  hasSamplePayload,
} from '../../../../engine/editing/codeEdits';
import { getTokenNames, substituteTokens } from '../../../../engine/merge/tokens';
import type { Diagnostic } from '../../../../engine/render/diagnostics';
import type { RenderContext } from '../../../../engine/render/elementRenderer';
import { SPACING } from '../../../../theme/metrics';
import { createStyleHook } from '../../../../theme/ThemeProvider';
import { MergeTextField } from '../fields/MergeTextField';
import { useElementUpdate, type PanelProps } from '../panel';
import { CharacterMark, MAX_INLINE_LENGTH, PayloadExcerpt } from './CharacterMark';
import { PayloadStatus } from './PayloadStatus';
import { ShortValueFixes } from './ShortValueFixes';
import { useDeferredText } from './useDeferredText';

export interface CodePanelProps<Target extends CodeElement = CodeElement> extends PanelProps<Target> {
  diagnostics: readonly Diagnostic[];
}

const KEYPADS: Record<Symbology['keypad'], Pick<TextInputProps, 'keyboardType' | 'autoCapitalize'>> = {
  digits: { keyboardType: 'number-pad' },
  uppercase: { keyboardType: 'ascii-capable', autoCapitalize: 'characters' },
  ascii: { keyboardType: 'ascii-capable', autoCapitalize: 'none' },
  text: { autoCapitalize: 'none' },
};

function formatCounter(element: CodeElement, result: PayloadResult, { record }: RenderContext): string {
  const codeType = getCodeType(element);
  const { length } = substituteTokens(element.payload, record);
  if (!isGtinSymbology(codeType)) return String(length);
  return `${result.status === 'ok' ? result.data.length : length}/${GTIN_LENGTHS[codeType]}`;
}

/** Edits the payload of a barcode or QR element, and validates it as it is typed. */
export function PayloadField({ element, context, diagnostics }: CodePanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const typingInteractionRef = useRef<number>(undefined);
  const result = useMemo(() => resolvePayload(element, context), [element, context]);

  const { payload } = element;
  const codeType = getCodeType(element);
  const problem = result.status === 'invalid' ? result.problem : null;
  const invalidIndex = problem?.characterIndex;
  const isMarkInline = element.type === 'barcode' && payload.length <= MAX_INLINE_LENGTH;
  const appendedDigit = findAppendedDigit(element, result);

  function setPayload(text: string, interactionId?: number): void {
    typingInteractionRef.current = interactionId;
    applyChanges(getPayloadChanges(element, text), interactionId);
  }

  // Encoding a QR or Data Matrix takes several frames on a phone, so doing it at every key would make typing lag.
  const draft = useDeferredText(setPayload, !isLinearSymbology(codeType));

  // Until the user leaves the field, the check digit is only displayed, because the next key may be that digit.
  function storeAppendedDigit(): void {
    const interactionId = typingInteractionRef.current;
    if (appendedDigit !== null && interactionId !== undefined) setPayload(payload + appendedDigit, interactionId);
  }

  return (
    <>
      <PayloadStatus element={element} context={context} result={result} diagnostics={diagnostics}>
        <MergeTextField
          {...KEYPADS[getTokenNames(payload).length > 0 ? 'text' : SYMBOLOGIES[codeType].keypad]}
          label={t(`inspector.code.payload.${element.type}`)}
          placeholder={t(`inspector.code.payload.${element.type}`)}
          value={draft.text ?? payload}
          onChange={draft.changeText}
          onBlur={() => {
            draft.commitText();
            storeAppendedDigit();
          }}
          selectTextOnFocus={hasSamplePayload(element)}
          autoCorrect={false}
          spellCheck={false}
          {...(isLinearSymbology(codeType) && { submitBehavior: 'blurAndSubmit', returnKeyType: 'done' })}
          // `PayloadStatus` shows the message.
          error={problem ? '' : undefined}
          dataSource={context.document.dataSource}
          replaceableRange={findReplaceableRange(element)}
          inputStyle={element.type === 'barcode' && styles.codeInput}
          trailing={
            <>
              {invalidIndex !== undefined && isMarkInline && (
                <CharacterMark text={payload} index={invalidIndex} accent="error" />
              )}
              {appendedDigit !== null && (
                <CharacterMark text={payload + appendedDigit} index={payload.length} accent="selection" />
              )}
              <AppText variant="monoSmall" color="textSecondary" style={styles.counter}>
                {formatCounter(element, result, context)}
              </AppText>
            </>
          }
        />
        {invalidIndex !== undefined && !isMarkInline && <PayloadExcerpt text={payload} index={invalidIndex} />}
      </PayloadStatus>
      {element.type === 'barcode' && <ShortValueFixes element={element} problem={problem} />}
    </>
  );
}

const useStyles = createStyleHook(({ typography }) => ({
  codeInput: { ...typography.code, paddingRight: 0 },
  counter: { marginLeft: SPACING.tiny, marginRight: SPACING.gap },
}));
