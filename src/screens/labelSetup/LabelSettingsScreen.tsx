import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { UnappliedChangesDialog } from '../../components/UnappliedChangesDialog';
import { CJK_FONT_IDS } from '../../engine/document/elementSchema';
import { isEditedGridReplaced } from '../../engine/document/labelSetup';
import { useExitGuard } from '../../hooks/useExitGuard';
import { editDocument } from '../../store/editor/edits';
import { useAppDispatch } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { CardTitle } from './CardTitle';
import { DraftPicture } from './DraftPicture';
import { EdgeCard } from './EdgeCard';
import { MediaCard } from './MediaCard';
import { OrientationSection } from './OrientationSection';
import { ShapeSection } from './ShapeSection';
import { SizeCard } from './SizeCard';
import { StockSection } from './StockSection';
import { useLabelDraft, type LabelDraft } from './useLabelDraft';

/** In a shorter window, a pinned picture and the keyboard would leave no room for the focused field. */
const MIN_PINNED_WINDOW_HEIGHT = 760;

function NameField({ draft }: { draft: LabelDraft }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState<string | null>(null);

  function changeName(nextText: string): void {
    setText(nextText);
    draft.changeTextSettings({ name: nextText.trim() });
  }

  return (
    <TextField
      label={t('common.name')}
      value={text ?? draft.document.name}
      error={text?.trim() === '' ? t('newLabel.settings.emptyName') : undefined}
      onChange={changeName}
    />
  );
}

function CjkFontCard({ draft }: { draft: LabelDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle title={t('newLabel.cjkFont.title')} />
      <SegmentedPicker
        label={t('newLabel.cjkFont.title')}
        options={CJK_FONT_IDS.map((value) => ({ value, label: t(`newLabel.cjkFont.${value}`) }))}
        value={draft.document.cjkFont}
        onChange={(cjkFont) => draft.changeTextSettings({ cjkFont })}
      />
      <AppText variant="caption" color="textSecondary">
        {t('newLabel.cjkFont.hint')}
      </AppText>
    </Card>
  );
}

function SettingsFooter({ draft, onApply }: { draft: LabelDraft; onApply: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCodeTooSmall =
    draft.canScaleArtwork && draft.label?.diagnostics.some(({ code }) => code === 'symbolDoesNotFit');
  return (
    <Column gap="small">
      {isCodeTooSmall && <Notice tone="warning" message={t('newLabel.settings.codeTooSmall')} />}
      {isEditedGridReplaced(draft.form.setup) && (
        <Notice tone="warning" message={t('newLabel.settings.gridReplaced')} />
      )}
      {draft.canScaleArtwork && (
        <ToggleRow
          title={t('newLabel.settings.scaleArtwork')}
          icon="resize"
          isFlush
          value={draft.isArtworkScaled}
          onChange={draft.setIsArtworkScaled}
        />
      )}
      <Button
        title={t(draft.isChanged ? 'newLabel.settings.apply' : 'common.done')}
        isDisabled={!draft.canApply}
        onPress={onApply}
      />
    </Column>
  );
}

export function LabelSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useLabelDraft();
  const { isExitPending, exitScreen, cancelExit } = useExitGuard(draft.isChanged);
  const isPicturePinned = useWindowDimensions().height >= MIN_PINNED_WINDOW_HEIGHT;

  function applyChanges(): void {
    exitScreen(() => dispatch(editDocument((document) => (draft.isChanged ? draft.document : document))));
  }

  return (
    <Screen>
      <ScreenHeader title={t('editor.labelSettings')} exit="close" />
      {isPicturePinned && (
        <View style={styles.pinnedPicture}>
          <DraftPicture draft={draft} />
        </View>
      )}
      <ScreenBody footer={<SettingsFooter draft={draft} onApply={applyChanges} />}>
        {!isPicturePinned && <DraftPicture draft={draft} />}
        <NameField draft={draft} />
        <StockSection form={draft.form} />
        <SizeCard form={draft.form} />
        <MediaCard form={draft.form} />
        <OrientationSection form={draft.form} />
        <ShapeSection form={draft.form} />
        <EdgeCard form={draft.form} />
        <CjkFontCard draft={draft} />
      </ScreenBody>
      {isExitPending && (
        <UnappliedChangesDialog
          canApply={draft.canApply}
          onApply={applyChanges}
          onDiscard={() => exitScreen()}
          onClose={cancelExit}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pinnedPicture: { alignItems: 'center', paddingBottom: SPACING.gap } });
