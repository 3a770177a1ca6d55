import { toNestErrors } from '@hookform/resolvers';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { Refusal } from '@shared/api/refusal';
import { refusalForIssue } from '@shared/api/refusals';
import { useFormat } from './useFormat';

type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Puts a rule's or the server's refusal at its field. False if there is none, or no such field. */
  showRefusal(refusal: Refusal | null): boolean;
};

/** A form checked by a schema of the contract, in the words that the server would use. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  const format = useFormat();
  const errorOf = (refusal: Refusal): FieldError => ({
    type: refusal.code,
    message: refusal.worded(format),
  });
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    // Under Metro, `zodResolver` brings a second copy of react-hook-form into the bundle.
    resolver(values, _context, options) {
      const { data, error } = schema.safeParse(values, { reportInput: true });
      if (!error) return { values: data, errors: {} };
      const errors: Record<string, FieldError> = {};
      for (const issue of error.issues)
        errors[issue.path.join('.')] ??= errorOf(refusalForIssue(issue));
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
  return {
    ...form,
    showRefusal(refusal) {
      if (!refusal?.field || get(form.getValues(), refusal.field) === undefined) return false;
      form.setError(refusal.field as Path<Input>, errorOf(refusal));
      return true;
    },
  };
}
