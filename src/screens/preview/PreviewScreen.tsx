import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RecordStepper } from '../../components/RecordStepper';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { isCodeElement } from '../../engine/render/renderElement';
import { useProGate } from '../../hooks/useProGate';
import { useRecordCheck } from '../../hooks/useRecordCheck';
import { useCurrentRecord, useRecordSet } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { selectDocument } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics';
import { CheckResults } from './CheckResults';
import { PreviewFooter } from './PreviewFooter';
import { Proof } from './Proof';
import { getProofDpi } from './proofResolution';
import { useRowSelection } from './useRowSelection';

function SkippedRecordNotice(): ReactElement | null {
  const { t } = useTranslation();
  const setRowsSelected = useRowSelection();
  const { dataSource } = useAppSelector(selectDocument);
  const { index, rowIndex } = useCurrentRecord().record;
  if (rowIndex === null || !dataSource?.deselectedRows.includes(rowIndex)) return null;

  return (
    <Notice
      tone="info"
      message={t('preview.skipped', { number: index + 1 })}
      action={{ title: t('preview.include'), onPress: () => setRowsSelected([rowIndex], true) }}
    />
  );
}

export function PreviewScreen({ navigation }: ScreenProps<'Preview'>): ReactElement {
  const { t } = useTranslation();
  const document = useAppSelector(selectDocument);
  const validateGs1 = !useProGate().isLocked('gs1Validation');
  const records = useRecordSet(document.dataSource);
  const recordIndexes = useMemo(() => records.getSelectedIndexes(), [records]);
  const check = useRecordCheck({ document, records, recordIndexes, options: { validateGs1 } });

  return (
    <Screen>
      <ScreenHeader title={t('preview.title')} exit="back">
        <AppText variant="monoSmall" color="textSecondary">
          {t('preview.proofCaption', { dpi: getProofDpi(document.die) })}
        </AppText>
      </ScreenHeader>
      <Column style={styles.proof}>
        <Proof />
        <RecordStepper />
      </Column>
      <ScreenBody footer={<PreviewFooter problems={check.problems} />}>
        <SkippedRecordNotice />
        <CheckResults {...check} />
        {document.elements.some((element) => isCodeElement(element) && !element.hidden) && (
          <RowGroup>
            <ListRow
              icon="scan-outline"
              title={t('scan.title')}
              subtitle={t('preview.scanHint')}
              onPress={() => navigation.navigate('ScanCheck')}
            />
          </RowGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  proof: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
});
