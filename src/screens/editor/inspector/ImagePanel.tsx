import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SegmentedPicker } from '../../../components/SegmentedPicker';
import type { ImageElement } from '../../../engine/document/elementSchema';
import { ImageSourceSheet } from '../insert/ImageSourceSheet';
import { useImageImport } from '../insert/useImageImport';
import { EdgeToggle } from './controls/EdgeToggle';
import { useElementUpdate } from './panel';

const FITS = ['contain', 'cover'] as const;

export function ImagePanel({ element }: { element: ImageElement }): ReactElement {
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const { isImporting, importImage } = useImageImport();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  return (
    <>
      <SegmentedPicker
        label={t('inspector.image.fit')}
        options={FITS.map((value) => ({ value, label: t(`inspector.image.fits.${value}`) }))}
        value={element.fit}
        onChange={(fit) => applyChanges({ fit })}
      />
      <Button
        variant="secondary"
        isCompact
        icon="swap-horizontal"
        title={t('inspector.image.replace')}
        isBusy={isImporting}
        onPress={() => setIsSourceSheetOpen(true)}
      />
      <EdgeToggle element={element} />
      <ImageSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        title={t('inspector.image.replace')}
        onSelect={(source) => importImage(source, ({ assetPath }) => applyChanges({ assetPath }))}
      />
    </>
  );
}
