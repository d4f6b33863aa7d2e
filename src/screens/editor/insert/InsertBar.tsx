import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createNewBarcode, createNewQr } from '../../../engine/insertion/newCodes';
import { createNewImage, createNewShape, createNewSymbol } from '../../../engine/insertion/newGraphics';
import { createNewTable, createNewText } from '../../../engine/insertion/newText';
import { useProGate } from '../../../hooks/useProGate';
import type { ImageSource } from '../../../services/pickers/pickers';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/metrics';
import { ImageSourceSheet } from './ImageSourceSheet';
import { InsertButton } from './InsertButton';
import { ShapeSheet, type ShapeChoice } from './ShapeSheet';
import { SymbolSheet } from './SymbolSheet';
import { useImageImport } from './useImageImport';
import { useInsertion } from './useInsertion';

export const InsertBar = memo(function InsertBar(): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = useProGate();
  const { insertInFront, insertBackground } = useInsertion();
  const { isImporting, importImage } = useImageImport();
  const [openSheet, setOpenSheet] = useState<'shape' | 'symbol' | 'image' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function insertText(): void {
    insertInFront((target) => createNewText(target, t('layers.sample.text')));
  }

  function insertShape(choice: ShapeChoice): void {
    if (choice === 'symbol') setOpenSheet('symbol');
    else if (choice === 'background') insertBackground();
    else insertInFront((target) => createNewShape(target, choice));
  }

  function insertImage(source: ImageSource): void {
    importImage(source, (image) => insertInFront((target) => createNewImage(target, image)));
  }

  function insertTable(): void {
    const rows = [
      [t('layers.sample.item'), t('layers.sample.amount')],
      [t('layers.sample.fruit'), '55 g'],
      [t('layers.sample.sugar'), '45 g'],
    ];
    insertInFront((target) => createNewTable(target, rows));
  }

  return (
    <View role="toolbar" aria-label={t('layers.insert.title')} style={styles.bar}>
      <InsertButton type="text" onPress={insertText} />
      <InsertButton type="shape" onPress={() => setOpenSheet('shape')} />
      <InsertButton type="image" isBusy={isImporting} onPress={() => setOpenSheet('image')} />
      <InsertButton type="barcode" onPress={() => insertInFront(createNewBarcode)} />
      <InsertButton type="qr" onPress={() => insertInFront(createNewQr)} />
      <InsertButton type="table" isLocked={isLocked('tables')} onPress={() => runIfUnlocked('tables', insertTable)} />

      <ShapeSheet isOpen={openSheet === 'shape'} onClose={closeSheet} onSelect={insertShape} />
      <SymbolSheet
        isOpen={openSheet === 'symbol'}
        onClose={closeSheet}
        onSelect={(vector, name) => insertInFront((target) => createNewSymbol(target, vector, name))}
      />
      <ImageSourceSheet
        isOpen={openSheet === 'image'}
        onClose={closeSheet}
        title={t('layers.insert.imageTitle')}
        onSelect={insertImage}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignSelf: 'center',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
  },
});
