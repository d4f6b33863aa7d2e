import type { Rule } from '../document/elementSchema';
import type { MergeRecord } from './records';

const CONDITIONS: Record<Rule['op'], (fieldValue: string, ruleValue: string) => boolean> = {
  notEmpty: (fieldValue) => fieldValue !== '',
  empty: (fieldValue) => fieldValue === '',
  equals: (fieldValue, ruleValue) => fieldValue === ruleValue,
  contains: (fieldValue, ruleValue) => fieldValue.includes(ruleValue),
};

function normalizeOperand(text: string): string {
  return text.trim().toLowerCase();
}

function doesRulePass(rule: Rule, record: MergeRecord): boolean {
  const fieldValue = normalizeOperand(record.getValue(rule.field) ?? '');
  const isConditionMet = CONDITIONS[rule.op](fieldValue, normalizeOperand(rule.value));
  return rule.action === 'show' ? isConditionMet : !isConditionMet;
}

/** Returns whether an element with `rules` is visible for `record`. An unknown field counts as empty. */
export function doRulesPass(rules: readonly Rule[], record: MergeRecord): boolean {
  return rules.every((rule) => doesRulePass(rule, record));
}
