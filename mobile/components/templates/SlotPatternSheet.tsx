import {
  templateEndpoints,
  type Template,
  type TemplateSlot,
} from '@rotaloom/core/contract/templates';
import type { ReactNode } from 'react';
import { WeekdaysField } from '@/components/common';
import { DeleteButton, FormSheet } from '@/components/modals';
import {
  DEFAULT_SHIFT_VALUES,
  shiftFormSchema,
} from '@/components/rota/shiftForm';
import { ShiftPatternFields } from '@/components/rota/ShiftFormFields';
import { useApiForm, useApiMutation } from '@/hooks';
import { getPatternKey, toSlots, type SlotPattern } from './slotPatterns';

interface SlotPatternSheetProps {
  template: Template;
  /** The pattern to edit. Without it the sheet adds one. */
  pattern?: SlotPattern;
  onClose: () => void;
}

export function SlotPatternSheet({
  template,
  pattern,
  onClose,
}: SlotPatternSheetProps): ReactNode {
  const update = useApiMutation(templateEndpoints.update);

  async function replaceSlots(newSlots: TemplateSlot[]): Promise<void> {
    const otherSlots = template.slots.filter(
      (slot) => !pattern || getPatternKey(slot) !== getPatternKey(pattern),
    );
    await update.mutateAsync({
      params: { id: template.id },
      body: { slots: [...otherSlots, ...newSlots] },
    });
    onClose();
  }

  const form = useApiForm({
    schema: shiftFormSchema,
    defaultValues: { ...DEFAULT_SHIFT_VALUES, ...pattern },
    onSubmit: (values) => replaceSlots(toSlots(values)),
  });

  return (
    <FormSheet
      title={pattern ? 'Edit shift' : 'Add shift'}
      subtitle={template.name}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <ShiftPatternFields form={form} locationId={template.locationId}>
        <WeekdaysField control={form.control} name="weekdays" label="Days" />
      </ShiftPatternFields>
      {pattern && (
        <DeleteButton
          label="Delete from template"
          recordName="this shift"
          message="It is removed from the template on all of its days. Rotas keep their shifts."
          onDelete={() => replaceSlots([])}
        />
      )}
    </FormSheet>
  );
}
