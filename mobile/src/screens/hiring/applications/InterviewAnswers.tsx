import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_NOTE_LENGTH,
  type Interview,
  type InterviewAnswer,
} from '@shared/hiring/applications/interview';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { Button, Callout, Sheet, TextField } from '../../../components';
import { useWrite } from '../../../hooks';

interface Props {
  id: string;
  interview: Interview;
  isPast: boolean;
}

/** Confirms, or asks for another time. Someone who missed the interview can still ask. */
export function InterviewAnswers({ id, interview, isPast }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [note, setNote] = useState('');
  const write = useWrite(applicationRoutes.answerInterview, {
    about: id,
    done: t('applications.interview.sent'),
    onSuccess() {
      setAsking(false);
      setNote('');
    },
  });
  const send = (answer: InterviewAnswer['answer']): void =>
    write.send({ params: { id }, body: { at: interview.at, answer, note } });
  const hasAsked = interview.answer === 'changeRequested';

  return (
    <>
      {hasAsked && (
        <Callout
          mood="info"
          text={[t('applications.interview.asked'), interview.note].filter(Boolean).join('\n')}
        />
      )}
      {interview.answer !== 'confirmed' && !isPast && (
        <Button
          kind={hasAsked ? 'outlined' : 'filled'}
          icon="checkmark"
          label={t('applications.interview.confirm')}
          busy={write.sending?.body.answer === 'confirmed'}
          onPress={() => send('confirmed')}
        />
      )}
      {!hasAsked && (
        <Button
          kind="outlined"
          icon="time-outline"
          label={t('applications.interview.change')}
          onPress={() => setAsking(true)}
        />
      )}
      <Sheet
        dirty={note !== '' && !write.pending}
        visible={asking}
        title={t('applications.interview.change')}
        onClose={() => setAsking(false)}
      >
        <TextField
          multiline
          label={t('applications.interview.note')}
          placeholder={t('applications.interview.noteExample')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
        <Button
          label={t('common.request.send')}
          busy={write.pending}
          onPress={() => send('changeRequested')}
        />
      </Sheet>
    </>
  );
}
