import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roughly } from '@shared/work/wages/net';
import { Button, Figure } from '../../../components';
import { useFormat } from '../../../hooks';

interface Props {
  netCents: number;
  label: string;
  /** How it comes from the gross. */
  children: ReactNode;
}

/** About what will reach the bank, with the gross one tap away, for the inside of a card. */
export function NetFigure({ netCents, label, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Figure
        value={t('wages.aboutNet', { amount: format.money(roughly(netCents)) })}
        label={label}
      />
      {open && children}
      <Button
        kind="plain"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t(open ? 'wages.hideGross' : 'wages.showGross')}
        onPress={() => setOpen(!open)}
      />
    </>
  );
}
