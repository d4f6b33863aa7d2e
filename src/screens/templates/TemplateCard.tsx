import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Template } from '../../catalog/templates/template';
import { getTemplateDie } from '../../catalog/templates/templateDocument';
import { AppText } from '../../components/AppText';
import { GalleryCard, getThumbnailSize } from '../../components/GalleryCard';
import { LabelThumbnail } from '../../components/LabelThumbnail';
import { useLocale } from '../../hooks/useLocale';
import { useTemplateThumbnail } from '../../hooks/useTemplateThumbnail';
import { SPACING } from '../../theme/metrics';

interface TemplateCardProps {
  template: Template;
  width: number;
  isProTemplate: boolean;
  isLocked: boolean;
  onPress: () => void;
}

const PICTURE_ASPECT_RATIO = 1.12;

export function TemplateCard({ template, width, isProTemplate, isLocked, onPress }: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const { defaultUnit, formatters } = useLocale();
  const thumbnail = useTemplateThumbnail(template.id);
  const die = getTemplateDie(template);
  const size = formatters.formatSize(die, defaultUnit);
  const featureNames = thumbnail?.features.map((feature) => t(`gallery.features.${feature}`)) ?? [];
  const pictureHeight = Math.round(width * PICTURE_ASPECT_RATIO);
  const maxSize = getThumbnailSize(width, pictureHeight);
  return (
    <GalleryCard
      name={t(`templateNames.${template.id}`)}
      picture={<LabelThumbnail id={template.id} die={die} uri={thumbnail?.uri ?? null} maxSize={maxSize} />}
      pictureHeight={pictureHeight}
      description={[size, ...featureNames].join(', ')}
      isLocked={isLocked}
      onPress={onPress}
    >
      <AppText variant="monoSmall" color="textSecondary" style={styles.size}>
        {size}
      </AppText>
      {isProTemplate && (
        <AppText variant="footnote" color="pro" style={styles.features}>
          {featureNames.join(' · ')}
        </AppText>
      )}
    </GalleryCard>
  );
}

const styles = StyleSheet.create({
  size: { marginVertical: 2 },
  // The features arrive with the thumbnail, so their line is reserved.
  features: { minHeight: SPACING.medium },
});
