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

const mountedNamesByControl = new WeakMap<object, Set<string>>();

/** An error on a field that is not mounted has to be shown by the form instead. */
export function isFieldMounted<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: string,
): name is FieldPath<Values> {
  return mountedNamesByControl.get(control)?.has(name) ?? false;
}

/** Connects an input to a form. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): Pick<ControllerRenderProps, 'value' | 'onChange' | 'onBlur' | 'ref'> & {
  error: string | undefined;
} {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });

  useEffect(() => {
    const names = mountedNamesByControl.get(control) ?? new Set();
    mountedNamesByControl.set(control, names.add(name));
    return () => void names.delete(name);
  }, [control, name]);

  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}
