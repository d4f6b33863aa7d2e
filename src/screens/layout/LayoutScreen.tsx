import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findBuiltInStock } from '../../catalog/stocks';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { CopiesRow } from '../../components/CopiesRow';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PlainPaperRow } from '../../components/PlainPaperRow';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Stock } from '../../engine/document/schema';
import { getOutputStock, planExport } from '../../engine/export/exportPlan';
import { getCellCount, isDesignRotated } from '../../engine/export/imposition';
import { usePrintJob } from '../../hooks/usePrintJob';
import { describeRefusal } from '../../i18n/diagnosticMessages';
import { getMediaName, getStockName } from '../../i18n/stockNames';
import type { ScreenProps } from '../../navigation/routes';
import { skipCountChanged } from '../../store/editor/editorSlice';
import { useAppDispatch } from '../../store/hooks';
import { GridSheet } from './GridSheet';
import { LayoutFooter } from './LayoutFooter';
import { PageStage } from './PageStage';
import { SheetControls } from './SheetControls';
import { RollMetrics, SheetMetrics } from './StockMetrics';
import { useRunPages } from './useRunPages';

function StockButton({ stock, isBuiltIn }: { stock: Stock; isBuiltIn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grid = stock.kind === 'sheet' ? ` · ${stock.cols} × ${stock.rows}` : '';
  const name = isBuiltIn ? getStockName(t, stock) : getMediaName(t, stock) + grid;
  return (
    <Chip label={t('layout.stockButton', { stock: name })} onPress={() => navigation.navigate('LabelSettings')}>
      <AppText variant="mono">{name}</AppText>
      <Icon name="chevron-down" size="small" />
    </Chip>
  );
}

function GridControl(): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title={t('layout.grid.title')}
          subtitle={t('layout.grid.hint')}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <GridSheet isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

export function LayoutScreen({ route }: ScreenProps<'Layout'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const job = usePrintJob(route.params?.recordScope);
  const planResult = useMemo(() => planExport(job), [job]);
  const plan = planResult.status === 'ok' ? planResult.plan : null;
  const { document, options } = job;
  const stock = useMemo(
    () => getOutputStock({ document, stock: job.stock }, { plainPaper: options.plainPaper }),
    [document, job.stock, options.plainPaper],
  );
  const pages = useRunPages(stock, options, plan);
  const isBuiltIn = findBuiltInStock(document.stockId) !== undefined;
  const isRollDesign = job.stock.kind === 'roll';
  const isSheet = stock.kind === 'sheet';

  function changeSkipCount(skipCount: number): void {
    dispatch(skipCountChanged(skipCount));
    pages.showPage(0);
  }

  return (
    <Screen>
      <ScreenHeader title={t('editor.layout')} exit="back">
        <StockButton stock={job.stock} isBuiltIn={isBuiltIn} />
      </ScreenHeader>
      <ScreenBody footer={<LayoutFooter plan={plan} isAboveExport={route.params !== undefined} />}>
        {planResult.status === 'refused' && <Notice tone="error" message={describeRefusal(t, planResult.refusal)} />}
        {plan?.isCropped && <Notice tone="warning" message={t('output.notices.cropped')} />}
        <PageStage pages={pages} onSelectCell={changeSkipCount} />
        {isRollDesign && (
          <RowGroup>
            <PlainPaperRow />
          </RowGroup>
        )}
        {getCellCount(stock) > 1 && <SheetControls job={job} onSkipCountChange={changeSkipCount} />}
        {isDesignRotated(document.die, stock) && <Notice tone="info" message={t('layout.rotated')} />}
        {isSheet && <SheetMetrics stock={stock} unit={document.unit} />}
        {!isRollDesign && !isBuiltIn && <GridControl />}
        <RowGroup>
          <CopiesRow copyCount={options.copyCount} />
        </RowGroup>
        {!isSheet && <RollMetrics stock={stock} unit={document.unit} />}
      </ScreenBody>
    </Screen>
  );
}
