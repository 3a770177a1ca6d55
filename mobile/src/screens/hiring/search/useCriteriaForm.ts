import { useEffect, useRef, type RefObject } from 'react';
import { useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';

interface CriteriaForm<Values> {
  values: Values;
  change(changes: Partial<Values>): void;
  /** For the form's `Screen`. */
  page: RefObject<ScrollView | null>;
}

/** Lets chips and search boxes, which change several fields at once, work a form. */
export function useCriteriaForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): CriteriaForm<Values> {
  const values = useWatch({ control: form.control }) as Values;
  const { errors, submitCount } = form.formState;

  // Every error shows at the top, and the form is longer than the screen.
  const page = useRef<ScrollView>(null);
  const refused = Object.keys(errors).length > 0;
  useEffect(() => {
    if (refused) page.current?.scrollTo({ y: 0 });
  }, [refused, submitCount]);

  function change(changes: Partial<Values>): void {
    form.clearErrors();
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as Path<Values>, value, { shouldDirty: true });
    }
  }

  return { values, change, page };
}
