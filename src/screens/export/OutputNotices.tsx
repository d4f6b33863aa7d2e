import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { SpotLayer } from '../../engine/document/schema';
import { doesOutputSpotLayers } from '../../engine/export/exportOptions';
import type { ExportPlan } from '../../engine/export/exportPlan';

/** What the user should know before the output. `spotLayers` are those of the whole document. */
export function OutputNotices({
  plan,
  spotLayers,
}: {
  plan: ExportPlan;
  spotLayers: readonly SpotLayer[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { options } = plan;
  const layerNames = spotLayers.map((layer) => layer.name).join(t('output.notices.listSeparator'));
  return (
    <>
      {plan.isCropped && (
        <Notice
          tone="warning"
          message={t('output.notices.cropped')}
          action={{ title: t('output.blocked.fix'), onPress: () => navigation.navigate('LabelSettings') }}
        />
      )}
      {spotLayers.length > 0 && !doesOutputSpotLayers(options) && (
        <Notice tone="warning" message={t('output.notices.spotLayersOmitted', { names: layerNames })} />
      )}
      {options.colorMode === 'cmyk' && <Notice tone="info" message={t('output.notices.cmyk')} />}
      {options.colorMode === 'cmyk' && spotLayers.some((layer) => layer.kind === 'white') && (
        <Notice tone="warning" message={t('output.notices.whiteInk')} />
      )}
      {(options.format === 'print' || options.format === 'batch-pdf') && (
        <Notice tone="info" message={t('output.notices.trueSize')} />
      )}
      {options.format === 'zpl' && <Notice tone="info" message={t('output.zpl.help')} />}
    </>
  );
}
