import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PanelTitle } from '../../components/PanelTitle';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import type { ExportPlan } from '../../engine/export/exportPlan';
import { getPageCount } from '../../engine/export/imposition';
import type { DisplayList } from '../../engine/render/displayList';
import type { SliceOptions } from '../../engine/timeSlices';
import { SPACING } from '../../theme/metrics';
import { getOutputVerb, isSheetOutput, joinFacts, listSettings } from './outputDescriptions';
import { ProgressPicture } from './ProgressPicture';

/** The sheet may never call `onOpened` when a drag interrupts its opening animation. */
const OPEN_TIMEOUT_MS = 1000;

interface ProgressSheetProps {
  isOpen: boolean;
  plan: ExportPlan;
  displayList: DisplayList | null;
  /** Called once the sheet is visible, because an encoder can block the JavaScript thread. Closing aborts it. */
  runExport: (plan: ExportPlan, sliceOptions: SliceOptions) => Promise<void>;
  onCancel: () => void;
}

interface ProgressHandle {
  setCompletedCount(count: number): void;
}

/** Holds the count itself, because a render of the sheet for each slice would also update the portal host. */
function RunProgress({ plan, ref }: { plan: ExportPlan; ref: Ref<ProgressHandle> }): ReactElement {
  const { t } = useTranslation();
  const [completedCount, setCompletedCount] = useState(0);
  useImperativeHandle(ref, () => ({ setCompletedCount }), []);

  const { labelCount, pageCount, stock, options } = plan;
  const labelNumber = Math.min(completedCount + 1, labelCount);
  const position = t('output.progress.label', { number: labelNumber, total: labelCount });
  const fraction = completedCount / labelCount;
  return (
    <Column gap="small" style={styles.block}>
      <Row style={styles.captions}>
        <AppText variant="row" style={styles.caption}>
          {position}
        </AppText>
        <AppText variant="mono" color="selection">
          {t('output.progress.percentage', { percentage: Math.floor(fraction * 100) })}
        </AppText>
      </Row>
      <ProgressBar label={position} fraction={fraction} />
      <Row style={styles.captions}>
        {isSheetOutput(plan) && (
          <AppText variant="monoSmall" color="textSecondary">
            {t('output.progress.sheet', {
              number: getPageCount(stock, options.skipCount, labelNumber),
              total: pageCount,
            })}
          </AppText>
        )}
        <AppText variant="monoSmall" color="textSecondary" numberOfLines={1} style={styles.caption}>
          {joinFacts(listSettings(t, plan))}
        </AppText>
      </Row>
    </Column>
  );
}

/** Shows one export. Give each export its own `key`. */
export function ProgressSheet({ isOpen, plan, displayList, runExport, onCancel }: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hasOpened, setHasOpened] = useState(false);
  const progressRef = useRef<ProgressHandle>(null);
  const startExport = useEffectEvent((signal: AbortSignal) =>
    runExport(plan, { signal, onProgress: (count) => progressRef.current?.setCompletedCount(count) }),
  );

  useEffect(() => {
    if (hasOpened) return;
    const timer = setTimeout(() => setHasOpened(true), OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasOpened]);

  useEffect(() => {
    if (!isOpen || !hasOpened) return;
    const controller = new AbortController();
    void startExport(controller.signal);
    return () => controller.abort();
  }, [isOpen, hasOpened]);

  return (
    <Sheet isOpen={isOpen} isDismissible={false} onOpened={() => setHasOpened(true)} onClose={onCancel}>
      <ProgressPicture plan={plan} displayList={displayList} />
      <Column gap="tiny" style={styles.block}>
        <PanelTitle>{t(`output.progress.titles.${plan.options.format}`)}</PanelTitle>
        <AppText color="textSecondary">{t(`output.progress.messages.${getOutputVerb(plan.options)}`)}</AppText>
      </Column>
      <RunProgress ref={progressRef} plan={plan} />
      <Button variant="secondary" title={t('common.cancel')} onPress={onCancel} style={styles.block} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: SPACING.small },
  captions: { justifyContent: 'space-between' },
  caption: { flexShrink: 1 },
});
