import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { TemplateId } from '../catalog/templates/template';
import type { TemplateThumbnail } from '../services/templateThumbnails/thumbnailCache';
import { useRuntime } from '../store/hooks';

/** Loads only while the screen has focus. After a failure it stays undefined, and the next focus tries again. */
export function useTemplateThumbnail(id: TemplateId): TemplateThumbnail | undefined {
  const { templateThumbnails } = useRuntime();
  const [, setLastLoadedThumbnail] = useState<TemplateThumbnail>();
  const thumbnail = templateThumbnails.getLoadedThumbnail(id);

  useFocusEffect(
    useCallback(() => {
      if (thumbnail) return;
      const controller = new AbortController();
      templateThumbnails.loadThumbnail(id, controller.signal).then(setLastLoadedThumbnail, (error: unknown) => {
        if (!controller.signal.aborted) console.error(`Failed to load the thumbnail of template "${id}"`, error);
      });
      return () => controller.abort();
    }, [templateThumbnails, id, thumbnail]),
  );
  return thumbnail;
}
