import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { toggleOrientation } from '../../engine/document/labelSetup';
import type { SetupForm } from './useSetupForm';

const ORIENTATIONS = ['landscape', 'portrait'] as const;

/** It is absent for a circle or a square. */
export function OrientationSection({ form }: { form: SetupForm }): ReactElement | null {
  const { t } = useTranslation();
  const { setup, die } = form;
  if (die.w === die.h) return null;

  const orientation = die.w > die.h ? 'landscape' : 'portrait';
  return (
    <Section title={t('newLabel.orientation.title')}>
      <SegmentedPicker
        label={t('newLabel.orientation.title')}
        options={ORIENTATIONS.map((value) => ({ value, label: t(`newLabel.orientation.${value}`) }))}
        value={orientation}
        onChange={(value) => form.selectSetup(value === orientation ? setup : toggleOrientation(setup))}
      />
    </Section>
  );
}
