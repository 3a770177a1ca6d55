import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

type Question = Omit<ComponentProps<typeof ConfirmDialog>, 'visible' | 'onClose'>;

/**
 * A button that asks first. The question and its action stay as they were at the tap, so neither a
 * live update nor a recycled row changes what the user agrees to.
 */
export function ConfirmButton({
  title,
  body,
  confirm,
  cancel,
  kind,
  destructive = kind === 'danger',
  onConfirm,
  children,
  ...button
}: Question & Omit<ButtonProps, 'onPress'>): ReactNode {
  const [asked, setAsked] = useState<Question | null>(null);
  const question = { title, body, confirm, cancel, destructive, onConfirm, children };
  return (
    <>
      <Button {...button} kind={kind} onPress={() => setAsked(question)} />
      {asked && <ConfirmDialog {...asked} visible onClose={() => setAsked(null)} />}
    </>
  );
}
