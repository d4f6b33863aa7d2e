import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPLATE_COUNTS, TEMPLATES } from '../../catalog/templates/catalog';
import type { TemplateCategory } from '../../catalog/templates/template';
import { AppText } from '../../components/AppText';
import { CardGrid } from '../../components/CardGrid';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProGate } from '../../hooks/useProGate';
import { CategoryTabs } from './CategoryTabs';
import { TemplateCard } from './TemplateCard';
import { useTemplateOpener } from './useTemplateOpener';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = useProGate();
  const openTemplate = useTemplateOpener();
  const [category, setCategory] = useState<TemplateCategory>('home');
  const feature = category === 'pro' ? 'templates' : 'singleLabel';
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.templates')}>
        <AppText variant="monoSmall" color="textSecondary">
          {t('gallery.counts', TEMPLATE_COUNTS)}
        </AppText>
      </ScreenHeader>
      <CategoryTabs value={category} onChange={setCategory} />
      <CardGrid
        key={category}
        data={TEMPLATES[category]}
        renderCard={(template, cardWidth) => (
          <TemplateCard
            template={template}
            width={cardWidth}
            isProTemplate={category === 'pro'}
            isLocked={isLocked(feature)}
            onPress={() => runIfUnlocked(feature, () => openTemplate(template))}
          />
        )}
      />
    </Screen>
  );
}
