import type { ReactNode } from 'react';
import { LeaveGuard } from '@/components/modals/LeaveGuard';
import type { FormStatus } from '@/hooks/useApiForm';
import { Button } from './Button';
import { FormError } from './Notice';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends Omit<ScreenProps, 'footer' | 'scroll'> {
  form: FormStatus;
  submitLabel: string;
  destructive?: boolean;
}

/** A page with a fixed submit button. Leaving it with unsaved changes asks first. */
export function FormScreen({
  form,
  submitLabel,
  destructive,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  return (
    <Screen
      width="narrow"
      {...screenProps}
      footer={
        <>
          <FormError message={form.errorMessage} />
          <Button
            label={submitLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <LeaveGuard isDirty={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
