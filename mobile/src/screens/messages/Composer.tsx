import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TEXT_LENGTH } from '@shared/messages/message';
import { messageRoutes } from '@shared/messages/routes';
import { subjectTitle, type Subject } from '@shared/messages/subject';
import { Column, IconButton, Row, Sheet, Text, TextField, UnsavedGuard } from '../../components';
import { queueUpload } from '../../data/uploads';
import { useFormat, useWrite } from '../../hooks';
import { showToast } from '../../lib/feedback';
import { useServices } from '../../services';
import type { FileContent } from '../../services/files';
import { TOUCH } from '../../theme';
import { ChosenFile } from '../identity/uploads/ChosenFile';
import { FileSources } from '../identity/uploads/FileSources';

interface Props {
  subject: Subject | undefined;
  onForgetSubject(): void;
}

export function Composer({ subject, onForgetSubject }: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const format = useFormat();
  const [text, setText] = useState('');
  const [file, setFile] = useState<FileContent | null>(null);
  const [attaching, setAttaching] = useState(false);
  const message = { text, about: subject };
  const written = text.trim() !== '' || file !== null;

  function clear(): void {
    setText('');
    setFile(null);
    onForgetSubject();
  }

  const write = useWrite(messageRoutes.send, { onSuccess: clear });
  // With a file, the whole message joins the upload queue, which outlasts a lost signal.
  const queue = useMutation({
    mutationFn: (chosen: FileContent) =>
      queueUpload(files, { purpose: 'message', message }, chosen),
    onSuccess: clear,
    onError: () => showToast('danger', t('uploads.unreadable')),
  });
  const busy = write.pending || queue.isPending;

  function attach(chosen: FileContent): void {
    setFile(chosen);
    setAttaching(false);
  }

  return (
    <Column grow gap="xs">
      {subject && (
        <Row>
          <Text grow variant="secondary">
            {t('messages.about', { subject: subjectTitle(subject, format) })}
          </Text>
          <IconButton icon="close" label={t('messages.forgetSubject')} onPress={onForgetSubject} />
        </Row>
      )}
      {file && <ChosenFile fileName={file.fileName} onRemove={() => setFile(null)} />}
      <Row gap="none" style={styles.line}>
        <Column grow>
          <TextField
            multiline
            label={t('messages.field')}
            maxLength={MAX_TEXT_LENGTH}
            readOnly={busy}
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
        </Column>
        <IconButton
          icon="attach"
          label={t('messages.attach')}
          disabled={busy}
          onPress={() => setAttaching(true)}
        />
        <IconButton
          icon={busy ? 'hourglass-outline' : 'send'}
          ink="accent"
          label={t('messages.send')}
          aria-busy={busy}
          disabled={!written || busy}
          onPress={() => (file ? queue.mutate(file) : write.send({ body: message }))}
        />
      </Row>
      <UnsavedGuard dirty={written} />
      <Sheet visible={attaching} title={t('messages.attach')} onClose={() => setAttaching(false)}>
        <FileSources purpose="message" name={t('messages.file')} onFile={attach} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  field: { minHeight: TOUCH, maxHeight: 3 * TOUCH },
});
