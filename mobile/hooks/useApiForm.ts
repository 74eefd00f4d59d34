import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, describeError } from '@/services/apiErrors';
import { isFieldMounted, listUnfocusableFields } from './useField';

interface ApiFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Receives the parsed values. If it rejects, the form shows why and keeps its values. */
  onSubmit: (values: NoInfer<Output>) => unknown;
}

export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** A failure that belongs to no visible field. */
  errorMessage: string | undefined;
}

export type ApiForm<
  Values extends FieldValues,
  Output = Values,
> = UseFormReturn<Values, unknown, Output> & FormStatus;

/** react-hook-form with a zod schema, and with the server's errors mapped to their fields. */
export function useApiForm<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Values, Output>): ApiForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isSubmitting, isDirty, isSubmitted, errors } = form.formState;
  const hasUnfocusableError =
    isSubmitted &&
    listUnfocusableFields(form.control).some((name) => get(errors, name));

  function showSubmitError(error: unknown): void {
    const fieldErrors = Object.entries(
      error instanceof ApiError ? (error.problem.errors ?? {}) : {},
    );
    if (fieldErrors.length === 0) setErrorMessage(describeError(error));
    for (const [name, message] of fieldErrors) {
      if (isFieldMounted(form.control, name))
        form.setError(name, { message }, { shouldFocus: true });
      else setErrorMessage(message);
    }
  }

  async function handleValid(values: Output): Promise<void> {
    try {
      await onSubmit(values);
      // The saved values become the baseline for `isDirty`.
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      showSubmitError(error);
    }
  }

  function handleInvalid(): void {
    const issues = schema.safeParse(form.getValues()).error?.issues ?? [];
    setErrorMessage(
      issues.find(({ path }) => !isFieldMounted(form.control, path.join('.')))
        ?.message,
    );
  }

  function submit(): void {
    if (isSubmitting) return;
    setErrorMessage(undefined);
    void form.handleSubmit(handleValid, handleInvalid)();
  }

  return {
    ...form,
    submit,
    isSubmitting,
    isDirty,
    errorMessage:
      errorMessage ??
      (hasUnfocusableError ? 'Check the highlighted fields.' : undefined),
  };
}
