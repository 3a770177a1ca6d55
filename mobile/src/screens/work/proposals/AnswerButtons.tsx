import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@shared/time';
import { checkAnswerable, type MyProposal } from '@shared/work/proposals/proposal';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { Button, ConfirmButton } from '../../../components';
import { useWrite } from '../../../hooks';
import { ClashWarning } from './ClashWarning';
import { DeclineSheet } from './DeclineSheet';

export function AnswerButtons({
  proposal,
  now,
}: {
  proposal: MyProposal;
  now: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const [declining, setDeclining] = useState(false);
  const params = { id: proposal.id };
  const options = { about: proposal.id, done: t('proposals.sent') };
  const accept = useWrite(proposalRoutes.accept, options);
  const decline = useWrite(proposalRoutes.decline, options);
  const closed = checkAnswerable(proposal, now) !== null;

  return (
    <>
      <Button
        grow
        kind="outlined"
        label={t('proposals.decline.action')}
        disabled={closed || accept.pending}
        onPress={() => setDeclining(true)}
      />
      <ConfirmButton
        grow
        label={t('proposals.accept.action')}
        disabled={closed || decline.pending}
        busy={accept.pending}

        title={t('proposals.accept.title')}
        body={t('proposals.accept.body')}
        confirm={t('proposals.accept.confirm')}
        onConfirm={() => accept.send({ params, body: { updatedAt: proposal.updatedAt } })}
      >
        <ClashWarning clashes={proposal.clashes} />
      </ConfirmButton>

      <DeclineSheet
        visible={declining}
        busy={decline.pending}
        onSubmit={(body) => decline.send({ params, body })}
        onClose={() => setDeclining(false)}
      />
    </>
  );
}
