import { clientEndpoints } from '@rotaloom/core/contract/clients';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectField, type SelectOptions } from '@/components/common';
import { useAllPages, type FieldProps } from '@/hooks';
import { toNamedOption } from '@/hooks/usePickers';

interface ClientFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  label?: string;
  placeholder?: string;
  initialOptions?: SelectOptions['initialOptions'];
}

/** Holds a client's id, or null for none. */
export function ClientField<Values extends FieldValues, Output>({
  label = 'Client',
  placeholder = 'No client',
  ...fieldProps
}: ClientFieldProps<Values, Output>): ReactNode {
  const clients = useAllPages(clientEndpoints.list, {});
  return (
    <SelectField
      {...fieldProps}
      label={label}
      placeholder={placeholder}
      options={(clients.data ?? []).map(toNamedOption)}
      optionsQuery={clients}
      icon="tag"
      emptyMessage="There are no clients yet. Add them under More."
      clearable
    />
  );
}
