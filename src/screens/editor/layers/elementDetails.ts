import type { TFunction } from 'i18next';
import { getArcRadius } from '../../../engine/canvas/scene';
import type { LabelElement } from '../../../engine/document/elementSchema';
import type { Formatters } from '../../../i18n/formatters';

function listKindDetails(t: TFunction, element: LabelElement, { formatNumber }: Formatters): string[] {
  if (element.type !== 'text') return [t(`layers.insert.${element.type}`)];
  if (element.vertical) return [t('layers.row.verticalText')];
  if (getArcRadius(element) !== 0) return [t('layers.row.arcText')];
  return [t('layers.insert.text'), `${formatNumber(element.size)} pt`];
}

/** Returns the kind and state, such as `Text · 25 pt · locked`. */
export function describeElement(
  t: TFunction,
  element: LabelElement,
  isVisible: boolean,
  formatters: Formatters,
): string {
  const details = listKindDetails(t, element, formatters);
  if (!isVisible) details.push(t(element.hidden ? 'layers.row.hidden' : 'layers.row.hiddenByRule'));
  if (element.locked) details.push(t('layers.row.locked'));
  return details.join(' · ');
}
