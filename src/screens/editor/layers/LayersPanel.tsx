import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { SheetHeader } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import type { RenderedLabel } from '../../../hooks/useRenderedLabel';
import { getElementName } from '../../../i18n/elementNames';
import { selectSelectedElement } from '../../../store/editor/selectors';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { ElementList } from './ElementList';
import { SpotLayerTiles } from './SpotLayerTiles';

interface LayersPanelProps {
  label: RenderedLabel;
  /** Closing the panel uncovers the selected element's inspector, or else the insert bar. */
  onClose: () => void;
}

export function LayersPanel({ label, onClose }: LayersPanelProps): ReactElement {
  const { t } = useTranslation();
  const selectedElement = useAppSelector(selectSelectedElement);
  return (
    <Column gap="small" style={styles.panel}>
      <Column gap="none">
        <SheetHeader title={t('editor.layers')} onClose={onClose}>
          {selectedElement && (
            <Button
              variant="inverse"
              isCompact
              icon="options-outline"
              title={t('layers.edit')}
              accessibilityLabel={t('layers.row.edit', { name: getElementName(t, selectedElement) })}
              onPress={onClose}
            />
          )}
        </SheetHeader>
        <Section title={t('layers.elements')}>
          {label.document.elements.length === 0 && (
            <Notice tone="info" message={t('layers.empty')} action={{ title: t('layers.add'), onPress: onClose }} />
          )}
        </Section>
      </Column>
      <ElementList label={label} onEdit={onClose} />
      <Section title={t('layers.spot.title')}>
        <SpotLayerTiles document={label.document} selectedElement={selectedElement} />
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
});
