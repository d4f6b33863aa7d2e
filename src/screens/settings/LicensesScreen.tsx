import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import licenses from '../../catalog/licenses.json';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, useBottomClearance, useContentWidth } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../theme/metrics';

interface LicenseEntry {
  name: string;
  license: string;
  paragraphIndexes: number[];
}

const GROUPS = ['fonts', 'icons', 'colorProfile', 'libraries'] as const;
/** Each group's name, then its entries. */
const LIST_ITEMS = GROUPS.flatMap((group) => [group, ...licenses.groups[group]]);

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const paddingHorizontal = (useWindowDimensions().width - useContentWidth()) / 2;
  const [sheet, setSheet] = useState<{ entry: LicenseEntry; isOpen: boolean } | null>(null);

  function renderItem({ item }: { item: (typeof LIST_ITEMS)[number] }): ReactElement {
    return typeof item === 'string' ? (
      <AppText role="heading" variant="section" color="textSecondary" style={styles.groupTitle}>
        {t(`settings.licenses.groups.${item}`)}
      </AppText>
    ) : (
      <>
        <Divider />
        <ListRow
          title={item.name}
          value={item.license}
          isFlush
          onPress={() => setSheet({ entry: item, isOpen: true })}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses.title')} exit="back" />
      <FlashList
        data={LIST_ITEMS}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        ListHeaderComponent={<AppText color="textSecondary">{t('settings.licenses.intro')}</AppText>}
        contentContainerStyle={{ paddingBottom, paddingHorizontal }}
      />
      {sheet && (
        <Sheet title={sheet.entry.name} isOpen={sheet.isOpen} onClose={() => setSheet({ ...sheet, isOpen: false })}>
          {sheet.entry.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} variant="caption" accessibilityLanguage="en">
              {licenses.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ groupTitle: { paddingTop: SPACING.large, paddingBottom: SPACING.small } });
