import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { Row } from '../../../../components/Stack';
import type { Rule } from '../../../../engine/document/elementSchema';
import { listDataFields } from '../../../../engine/merge/fields';
import { doRulesPass } from '../../../../engine/merge/rules';
import { getElementFields } from '../../../../engine/merge/tokens';
import { useLiveRegion } from '../../../../hooks/useLiveRegion';
import { useElementUpdate, type PanelProps } from '../panel';
import { RuleCard } from './RuleCard';

export function RulesPanel({ element, context }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applyChanges = useElementUpdate(element);
  const { rules } = element;
  const { document, record } = context;
  const fields = listDataFields(document.dataSource);
  const outcome = doRulesPass(rules, record) ? 'shown' : 'hidden';
  const outcomeText = rules.length > 0 ? t(`inspector.rules.${outcome}`, { number: record.index + 1 }) : null;
  useLiveRegion(outcomeText);

  function addRule(): void {
    const field = getElementFields(element).find((usedField) => fields.includes(usedField)) ?? fields[0];
    applyChanges({ rules: [...rules, { field, op: 'notEmpty', value: '', action: 'show' }] });
  }

  function replaceRule(ruleIndex: number, changedRule: Rule, interactionId?: number): void {
    applyChanges({ rules: rules.map((rule, index) => (index === ruleIndex ? changedRule : rule)) }, interactionId);
  }

  return (
    <>
      {rules.length === 0 && (
        <ListRow
          isFlush
          icon="eye-outline"
          title={t('inspector.rules.emptyTitle')}
          subtitle={t('inspector.rules.emptyDetail')}
        />
      )}
      {rules.map((rule, ruleIndex) => (
        <RuleCard
          key={ruleIndex}
          rule={rule}
          context={context}
          onChange={(changedRule, interactionId) => replaceRule(ruleIndex, changedRule, interactionId)}
          onRemove={() => applyChanges({ rules: rules.filter((_, index) => index !== ruleIndex) })}
        />
      ))}
      <Row gap="small" style={styles.footer}>
        {outcomeText !== null && (
          <>
            <Icon name={outcome === 'shown' ? 'eye-outline' : 'eye-off-outline'} color="textSecondary" />
            <AppText variant="caption" aria-live="polite" style={styles.outcome}>
              {outcomeText}
            </AppText>
          </>
        )}
        {fields.length > 0 ? (
          <Button variant="inverse" isCompact icon="add" title={t('inspector.rules.add')} onPress={addRule} />
        ) : (
          <Button
            variant="inverse"
            isCompact
            icon="server-outline"
            title={t('inspector.fields.addData')}
            onPress={() => navigation.navigate('Data')}
          />
        )}
      </Row>
      {rules.length > 1 && (
        <AppText variant="caption" color="textSecondary">
          {t('inspector.rules.allMustPass')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  footer: { flexWrap: 'wrap', justifyContent: 'center' },
});
