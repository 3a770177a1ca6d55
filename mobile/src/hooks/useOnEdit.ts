import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Hands over a form's values each time one changes, without drawing the form again. */
export function useOnEdit<Values extends FieldValues>(
  { watch, getValues }: Pick<UseFormReturn<Values>, 'watch' | 'getValues'>,
  onEdit: (values: Values) => void,
): void {
  const handOver = useEffectEvent(() => onEdit(getValues()));
  useEffect(() => watch(() => handOver()).unsubscribe, [watch]);
}
