import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { slotName } from '@shared/hiring/documents/document';
import { Badge, MenuRow } from '../../components';
import { useFormat, useMoment } from '../../hooks';
import type { OpenChore } from './useChores';

/** A lone record opens at once, on the screen named in `one`. */
const WAYS = {
  cancellation: { icon: 'close-circle', mood: 'danger', one: 'Assignment', many: 'Assignments' },
  contract: { icon: 'create', mood: 'warning', one: 'Contract', many: 'Contracts' },
  proposal: { icon: 'sparkles', mood: 'warning', one: 'Proposal', many: 'Proposals' },
  statement: { icon: 'time', mood: 'warning', one: 'Statement', many: 'Activity' },
  shortfall: { icon: 'alert-circle', mood: 'danger', one: 'Salary', many: 'Activity' },
  document: { icon: 'id-card', mood: 'warning', one: null, many: 'Documents' },
  allowance: { icon: 'gift', mood: 'warning', one: null, many: 'Allowances' },
} as const;

export function ChoreRow({ chore, count }: OpenChore): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const moment = useMoment();
  const { id } = chore;
  const { icon, mood, one, many } = WAYS[chore.kind];

  function detail(): string {
    switch (chore.kind) {
      case 'cancellation':
      case 'contract':
        return chore.title;
      case 'proposal':
        return t('proposals.answerBy', { moment: moment(chore.respondBy) });
      case 'statement':
        return t('statements.weekOf', { date: format.shortDate(chore.weekStart) });
      case 'shortfall':
        return t('home.short', {
          amount: format.money(chore.shortfallCents),
          month: format.month(chore.period),
        });
      case 'document':
        return slotName(chore, format.language);
      case 'allowance':
        return t('home.payOrSave', { amount: format.money(chore.amountCents) });
    }
  }

  function open(): void {
    if (one && chore.count === 1) navigation.navigate(one, { id });
    else if (chore.kind === 'shortfall') navigation.navigate('Activity', { view: 'salaries' });
    else navigation.navigate(many);
  }

  return (
    <MenuRow
      icon={icon}
      mood={mood}
      title={t(`home.chores.${chore.kind}`, { count })}
      subtitle={count < chore.count ? undefined : detail()}
      onPress={open}
    >
      {count > 1 && <Badge mood={mood} label={format.number(count)} />}
    </MenuRow>
  );
}
