import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import type { SheetProps } from '../../../components/Sheet';
import type { ImageSource } from '../../../services/pickers/pickers';

interface ImageSourceSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  onSelect: (source: ImageSource) => void;
}

const SOURCES = [
  { source: 'photos', icon: 'images-outline' },
  { source: 'files', icon: 'folder-open-outline' },
] as const;

export function ImageSourceSheet({ onSelect, ...sheetProps }: ImageSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const actions = SOURCES.map(({ source, icon }) => ({
    title: t(`layers.image.${source}`),
    subtitle: t(`layers.image.${source}Detail`),
    icon,
    onPress: () => onSelect(source),
  }));
  return <MenuSheet {...sheetProps} actions={actions} />;
}
