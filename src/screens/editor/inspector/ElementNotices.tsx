import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, type NoticeProps } from '../../../components/Notice';
import { ScrollStrip } from '../../../components/ScrollStrip';
import type { LabelElement } from '../../../engine/document/elementSchema';
import { fitTableBox } from '../../../engine/editing/tableEdits';
import { enlargeTextBox } from '../../../engine/editing/textEdits';
import { findShrunkSize } from '../../../engine/editing/textMetrics';
import { getSeverity, type Diagnostic, type DiagnosticCode } from '../../../engine/render/diagnostics';
import type { DisplayItem } from '../../../engine/render/displayList';
import type { RenderContext } from '../../../engine/render/elementRenderer';
import { FIT_TOLERANCE } from '../../../engine/text/shrinkToFit';
import { useDiagnosticDescriber } from '../../../hooks/useDiagnosticDescriber';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useLiveRegion } from '../../../hooks/useLiveRegion';
import { useFormatters } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/metrics';
import { useElementUpdate, type PanelProps } from './panel';

/** These show at the field that causes them. */
const INLINE_CODES: readonly DiagnosticCode[] = ['invalidPayload', 'symbolDoesNotFit', 'unknownToken'];
const ESTIMATED_SIZE = { w: 320, h: 44 };

interface ElementNoticesProps extends PanelProps {
  diagnostics: readonly Diagnostic[];
  item: DisplayItem | undefined;
}

function enlargeToContent(element: LabelElement, context: RenderContext): LabelElement {
  if (element.type === 'text') return enlargeTextBox(element, context);
  return element.type === 'table' ? fitTableBox(element, context) : element;
}

/** Lies below the scrolling controls, so that it shows on every tab and moves none of them when it appears. */
export function ElementNotices({ element, context, diagnostics, item }: ElementNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const describeDiagnostic = useDiagnosticDescriber();
  const applyChanges = useElementUpdate(element);
  const [size, handleLayout] = useLayoutSize(ESTIMATED_SIZE);

  function createEnlargeAction(): NoticeProps['action'] {
    const enlarged = enlargeToContent(element, context);
    const canGrow = Math.max(enlarged.w - element.w, enlarged.h - element.h) > FIT_TOLERANCE;
    return canGrow ? { title: t('inspector.enlarge'), onPress: () => applyChanges(enlarged) } : undefined;
  }

  function createAction({ code }: Diagnostic): NoticeProps['action'] {
    if (code === 'textOverflow' || code === 'tableOverflow') return createEnlargeAction();
    if (code !== 'outsideSafeArea' || !('ignoreSafeArea' in element)) return undefined;
    return { title: t('inspector.edge.confirm'), onPress: () => applyChanges({ ignoreSafeArea: true }) };
  }

  function createNotice(diagnostic: Diagnostic): NoticeProps {
    const { title, detail } = describeDiagnostic(diagnostic);
    const action = createAction(diagnostic);
    const message = action ? title : t('inspector.diagnostic', { title, detail });
    return { tone: getSeverity(diagnostic), message, action };
  }

  const notices = diagnostics.filter(({ code }) => !INLINE_CODES.includes(code)).map(createNotice);
  const shrunkSize = element.type === 'text' ? findShrunkSize(element, item) : null;
  if (shrunkSize !== null && !diagnostics.some(({ code }) => code === 'textOverflow')) {
    const message = t('inspector.text.shrunk', { size: formatNumber(Math.floor(shrunkSize * 10) / 10) });
    notices.push({ tone: 'info', message, action: createEnlargeAction() });
  }
  useLiveRegion(notices.map(({ message }) => message).join('\n'));
  if (notices.length === 0) return null;

  const width = notices.length > 1 ? size.w - SPACING.medium : size.w;
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <ScrollStrip>
        {notices.map((notice) => (
          <Notice key={notice.message} {...notice} style={{ width }} />
        ))}
      </ScrollStrip>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginHorizontal: SPACING.screen, paddingVertical: SPACING.tiny } });
