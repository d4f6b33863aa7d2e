import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { LengthField } from '../../components/NumberField';
import { changeEdgeLength, getMaxEdgeLengths, type EdgeLengths } from '../../engine/document/labelSetup';
import { CardTitle } from './CardTitle';
import type { SetupForm } from './useSetupForm';

function EdgeField({ form, name }: { form: SetupForm; name: keyof EdgeLengths }): ReactElement {
  const { t } = useTranslation();
  const { setup, die } = form;
  return (
    <LengthField
      label={t(`newLabel.settings.${name}`)}
      unit={setup.unit}
      value={die[name]}
      min={0}
      max={getMaxEdgeLengths(die)[name]}
      onChange={(length) => form.changeSetup(changeEdgeLength(setup, name, length))}
      onValidityChange={form.setIsValid}
    />
  );
}

export function EdgeCard({ form }: { form: SetupForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle title={t('newLabel.settings.edges')} />
      {form.die.shape === 'rounded' && <EdgeField form={form} name="radius" />}
      {form.die.shape === 'swing' && <EdgeField form={form} name="holeDiameter" />}
      <FieldRow>
        <EdgeField form={form} name="bleed" />
        <EdgeField form={form} name="safeInset" />
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t('newLabel.settings.edgesHint')}
      </AppText>
    </Card>
  );
}
