import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DiscardDialog } from '@/components/modals/ConfirmDialog';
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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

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
      {blockedAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
