import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Column, Row } from '../../../components/Stack';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { Touchable } from '../../../components/Touchable';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { findVisibleSerial } from '../../../engine/export/plannedSerials';
import { SERIAL_FIELD } from '../../../engine/merge/fields';
import { formatToken } from '../../../engine/merge/tokens';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { SerialFields } from './SerialFields';
import { OutputSerials } from './SerialRanges';

interface SerialSettingsProps {
  dataSource: DataSource;
  onToggle: () => void;
  onAddField: () => void;
}

export function SerialSettings({ dataSource, onToggle, onAddField }: SerialSettingsProps): ReactElement {
  const { serial } = dataSource;
  const { t } = useTranslation();
  const isOnLabel = findVisibleSerial(useAppSelector(selectDocument)) !== null;
  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('data.serial.title')}
        aria-checked={serial !== null}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Row grow gap="none" style={styles.title}>
          <AppText variant="row">{t('data.serial.title')}</AppText>
          <AppText variant="monoSmall" color={serial ? 'selection' : 'textSecondary'}>
            {formatToken(SERIAL_FIELD)}
          </AppText>
        </Row>
        <SwitchIndicator isOn={serial !== null} />
      </Touchable>
      {serial && (
        <Column style={styles.settings}>
          {!isOnLabel && (
            <Notice
              tone="info"
              message={t('data.serial.notOnLabel')}
              action={{ title: t('data.serial.add'), onPress: onAddField }}
            />
          )}
          <SerialFields dataSource={dataSource} serial={serial} />
          {serial.step === 0 && <Notice tone="warning" message={t('data.serial.zeroStep')} />}
          <OutputSerials serial={serial} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  title: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.small },
  settings: { padding: SPACING.medium, paddingTop: 0 },
});
