import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ELEMENT_ICONS } from '../../../components/elementIcons';
import { FieldRow } from '../../../components/FieldRow';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OptionTile } from '../../../components/OptionTile';
import { Section } from '../../../components/Section';
import { SegmentedPicker } from '../../../components/SegmentedPicker';
import { Column } from '../../../components/Stack';
import { SYMBOLOGIES } from '../../../engine/barcode/symbologies';
import { addElement } from '../../../engine/document/elementEdits';
import {
  createFieldElement,
  findCaptions,
  insertFieldInSlot,
  listFieldSlots,
  placeField,
  SLOT_OPERATIONS,
  type FieldElement,
  type FieldSlot,
  type SlotOperation,
} from '../../../engine/merge/fieldSlots';
import { useCurrentRecord } from '../../../hooks/useRecords';
import type { RenderedLabel } from '../../../hooks/useRenderedLabel';
import { getExcerpt } from '../../../i18n/elementNames';
import { editDocument } from '../../../store/editor/edits';
import type { AppThunk } from '../../../store/store';

interface PlacementListProps {
  field: string;
  label: RenderedLabel;
  onSelect: (edit: AppThunk) => void;
}

const NEW_ELEMENT_TYPES = ['text', 'barcode', 'qr'] as const;

/** `changedElement` is the slot's element with the field in it. */
function describeSlot(t: TFunction, { element, kind }: FieldSlot, changedElement: FieldElement): string {
  if (element.type !== 'barcode')
    return kind === 'line' ? t('data.addField.line') : t(`common.elementTypes.${element.type}`);
  const { name } = SYMBOLOGIES[element.symbology];
  if (changedElement.type !== 'barcode' || changedElement.symbology === element.symbology) return name;
  return t('data.addField.symbologyChange', { name, newName: SYMBOLOGIES[changedElement.symbology].name });
}

/** Where `field` can go: in a new element, or in a slot of an existing one. */
export function PlacementList({ field, label, onSelect }: PlacementListProps): ReactElement {
  const { t } = useTranslation();
  const { record } = useCurrentRecord();
  const [operation, setOperation] = useState<SlotOperation>('replace');
  // The list keeps its rows while the sheet closes after an edit.
  const [context] = useState({ ...label, record });
  const slots = listFieldSlots(context.document.elements);

  function addNewElement(type: FieldElement['type']): void {
    onSelect(editDocument((document) => addElement(document, createFieldElement(type, field, randomUUID(), context))));
  }

  function fillSlot(slot: FieldSlot): void {
    onSelect(editDocument((document) => placeField(slot, field, operation, { document, record })));
  }

  return (
    <>
      <FieldRow>
        {NEW_ELEMENT_TYPES.map((type) => (
          <OptionTile key={type} title={t(`data.addField.new.${type}`)} onPress={() => addNewElement(type)}>
            <Icon name={ELEMENT_ICONS[type]} size="large" />
          </OptionTile>
        ))}
      </FieldRow>
      {slots.length > 0 && (
        <Section title={t('data.addField.existing')}>
          <SegmentedPicker
            label={t('data.addField.existing')}
            options={SLOT_OPERATIONS.map((value) => ({ value, label: t(`data.addField.${value}`) }))}
            value={operation}
            onChange={setOperation}
          />
          <Column gap="none">
            {slots.map((slot, index) => {
              const name = describeSlot(t, slot, insertFieldInSlot(slot, field, operation, context));
              const hasCaption = findCaptions(slot, context.document.elements).length > 0;
              return (
                <ListRow
                  key={index}
                  isFlush
                  icon={slot.kind === 'line' ? 'return-down-forward' : ELEMENT_ICONS[slot.element.type]}
                  title={getExcerpt(slot.text) || t('data.addField.empty')}
                  subtitle={hasCaption ? t('data.addField.withCaption', { name }) : name}
                  onPress={() => fillSlot(slot)}
                />
              );
            })}
          </Column>
        </Section>
      )}
    </>
  );
}
