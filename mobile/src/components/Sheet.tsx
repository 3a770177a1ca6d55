import type { ReactNode } from 'react';
import { useInView } from '../hooks/useInView';
import { useKeyboardAway } from '../hooks/useKeyboardAway';
import { SheetPanel, type PanelProps } from './SheetPanel';
import { UnsavedGuard } from './UnsavedGuard';

interface Props extends PanelProps {
  visible: boolean;
  /** Its form holds unsent text, so leaving the screen asks first, even once the sheet is closed. */
  dirty?: boolean;
}

/** A bottom sheet as tall as its content. It steps aside while another screen is on top. */
export function Sheet({ visible, dirty, ...panel }: Props): ReactNode {
  const shown = useInView() && visible;
  useKeyboardAway(shown);
  return (
    <>
      {dirty && <UnsavedGuard dirty />}
      {shown && <SheetPanel {...panel} />}
    </>
  );
}
