import { screen } from '@testing-library/react-native';
import { FONT_FAMILIES } from '../../src/engine/text/fontFamilies';
import { launchApp, openTab, press } from '../support/app';
import { buildPickedFile } from '../support/testServices';

/** Names, units, standards and a merge token, which Japanese writes in Latin letters too. */
const UNTRANSLATED_WORDS = [
  'Peelpress Pro Apple Android Excel Avery Herma DYMO Brother DK Zebra US mm in pt dpi serial',
  'QR EAN UPC ITF GS SSCC Code Codabar Data Matrix PNG JPEG PDF SVG ZPL CSV CMYK Unicode UTF',
  ...Object.values(FONT_FAMILIES).map((family) => family.name),
].flatMap((words) => words.split(' '));

/** Returns the Latin words that the current screen shows or announces. */
function listEnglishWords() {
  const texts = screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ children, props }) => [
      ...children,
      props['aria-label'],
      props.accessibilityLabel,
      props.accessibilityHint,
      props.accessibilityValue?.text,
      props.placeholder,
    ]);
  const words = texts.filter((text) => typeof text === 'string').flatMap((text) => text.match(/[A-Za-z]{2,}/g) ?? []);
  return words.filter((word) => !UNTRANSLATED_WORDS.includes(word));
}

/** Returns the distinct Latin words of the screens that the controls lead to, one after the other. */
async function collectEnglishWords(controlNames, pressControl = press) {
  const words = listEnglishWords();
  for (const name of controlNames) {
    await pressControl(name);
    words.push(...listEnglishWords());
  }
  return [...new Set(words)];
}

async function launchWithBlankLabel() {
  const services = await launchApp({ languageTag: 'ja-JP', isPro: true });
  await press('新規ラベル');
  await press('ラベルを作成');
  return services;
}

describe('acceptance check 12: a Japanese device shows every string in Japanese', () => {
  it('on the tabs', async () => {
    await launchApp({ languageTag: 'ja-JP' });
    expect(await collectEnglishWords(['スキャン', '設定', 'テンプレート'], openTab)).toEqual([]);
  });

  it('in New label', async () => {
    await launchApp({ languageTag: 'ja-JP' });
    expect(await collectEnglishWords(['新規ラベル', '全17種'])).toEqual([]);
  });

  it('in the Editor, Layout, Preview, Print / Export and the Paywall', async () => {
    await launchApp({ languageTag: 'ja-JP' });
    await openTab('テンプレート');
    expect(
      await collectEnglishWords(['ギフトタグ', 'バーコード', '面付け', 'プレビュー', '印刷／書き出し', 'ZPL']),
    ).toEqual([]);
  });

  it('in the inspector and Layers', async () => {
    await launchWithBlankLabel();
    expect(await collectEnglishWords(['表', 'スタイル', '位置', 'ルール', 'レイヤー', '箔'])).toEqual([]);
  });

  it('in Data', async () => {
    const { filePicker } = await launchWithBlankLabel();
    filePicker.pickFile.mockResolvedValue(buildPickedFile('商品.CSV', '名前\n梅\n'));
    const controlNames = [
      'データ',
      'CSV・Excelを読み込む',
      'フィールドを追加',
      /^名前/,
      '新規テキスト',
      '連番',
      '行を編集',
      '1行目を編集、梅',
    ];
    expect(await collectEnglishWords(controlNames)).toEqual([]);
  });
});
