import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../../components/Stepper';
import type { ChangeHandler } from '../../../../hooks/useInteraction';

export function FontSizeStepper(props: { value: number; onChange: ChangeHandler<number> }): ReactElement {
  const { t } = useTranslation();
  return <Stepper {...props} label={t('inspector.text.size')} suffix="pt" min={1} max={999} />;
}
