import { useEffect } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldOptions {
  /** The input takes `ref`, so a failed submit focuses it, which scrolls it into view. */
  isFocusable?: boolean;
}

const mountedFieldsByControl = new WeakMap<object, Map<string, FieldOptions>>();

/** An error on a field that is not mounted has to be shown by the form instead. */
export function isFieldMounted<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: string,
): name is FieldPath<Values> {
  return mountedFieldsByControl.get(control)?.has(name) ?? false;
}

/** An error on one of these fields can be outside the viewport. */
export function listUnfocusableFields(control: object): string[] {
  return [...(mountedFieldsByControl.get(control) ?? [])]
    .filter(([, { isFocusable }]) => !isFocusable)
    .map(([name]) => name);
}

/** Connects an input to a form. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
  { isFocusable }: FieldOptions = {},
): Pick<ControllerRenderProps, 'value' | 'onChange' | 'onBlur' | 'ref'> & {
  error: string | undefined;
} {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });

  useEffect(() => {
    const fields = mountedFieldsByControl.get(control) ?? new Map();
    mountedFieldsByControl.set(control, fields.set(name, { isFocusable }));
    return () => void fields.delete(name);
  }, [control, name, isFocusable]);

  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}
