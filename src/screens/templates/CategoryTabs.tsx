import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEMPLATE_CATEGORIES, type TemplateCategory } from '../../catalog/templates/template';
import { Chip } from '../../components/Chip';
import { TAB_LIST_PROPS } from '../../components/tabListProps';
import { useProGate } from '../../hooks/useProGate';
import { SPACING } from '../../theme/metrics';

interface CategoryTabsProps {
  value: TemplateCategory;
  onChange: (category: TemplateCategory) => void;
}

export function CategoryTabs({ value, onChange }: CategoryTabsProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = useProGate().isLocked('templates');
  const proChipProps = {
    accent: 'pro',
    icon: isLocked ? 'lock-closed' : 'star',
    accessibilityLabel: isLocked ? t('gallery.lockedCategory') : undefined,
  } as const;
  return (
    <View {...TAB_LIST_PROPS} style={styles.tabs}>
      {TEMPLATE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          {...(category === 'pro' && proChipProps)}
          role="tab"
          label={t(`gallery.categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.tiny,
  },
  chip: { flexGrow: 1 },
});
