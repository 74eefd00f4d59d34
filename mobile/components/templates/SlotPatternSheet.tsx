import {
  templateEndpoints,
  type Template,
  type TemplateSlot,
} from '@rotaloom/core/contract/templates';
import type { ReactNode } from 'react';
import { Button, WeekdaysField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import {
  DEFAULT_SHIFT_VALUES,
  shiftFormSchema,
} from '@/components/rota/shiftForm';
import { ShiftPatternFields } from '@/components/rota/ShiftFormFields';
import { useApiForm, useApiMutation, useToast } from '@/hooks';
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
  const { showError } = useToast();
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
        <Button
          label="Remove from template"
          variant="dangerTinted"
          disabled={update.isPending}
          onPress={() => replaceSlots([]).catch(showError)}
        />
      )}
    </FormSheet>
  );
}
