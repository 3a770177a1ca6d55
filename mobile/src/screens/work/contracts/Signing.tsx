import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComparedContract } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import { Button } from '../../../components';
import { isOnline } from '../../../data/connection';
import { useProfile } from '../../../data/session';
import { useWrite } from '../../../hooks';
import { useAwaitedCode } from '../../identity/accounts/useAwaitedCode';
import { FileViewer, type ViewedFile } from '../../identity/files/FileViewer';
import { CodeSheet } from './CodeSheet';

interface Props {
  contract: ComparedContract;
  file: ViewedFile;
}

/** The PDF, then the code. Signing is offered only while the PDF is on screen. */
export function Signing({ contract, file }: Props): ReactNode {
  const { t } = useTranslation();
  const about = contract.id;
  const input = { params: { id: about } };
  const email = useProfile()?.email ?? '';
  const { awaited, remember } = useAwaitedCode(`contract:${about}`);
  const [opened, setOpened] = useState(false);
  const [typing, setTyping] = useState(false);

  const requestCode = useWrite(contractRoutes.requestCode, {
    about,
    onAnswer: () => remember(email),
    onSuccess: () => setTyping(true),
    onRefusal({ code }) {
      // Past the limit, the last code that was sent can still be typed.
      setTyping(code === 'too_many_requests');
      return false;
    },
  });
  const open = useWrite(contractRoutes.open, { about, onSuccess: () => setOpened(true) });
  // For a PDF that appeared with no signal.
  const openLate = useWrite(contractRoutes.open, {
    about,
    onSuccess: () => requestCode.send(input),
  });

  function begin(): void {
    if (awaited?.email === email) setTyping(true);
    else if (opened) requestCode.send(input);
    else openLate.send(input);
  }

  return (
    <FileViewer
      file={file}
      onRendered={() => !opened && isOnline() && open.send(input)}
      mainAction={(rendered) => (
        <>
          <Button
            grow
            icon="create-outline"
            label={t('contracts.sign')}
            disabled={!rendered}
            busy={open.pending || requestCode.pending}
            onPress={begin}
          />
          <CodeSheet
            contract={contract}
            visible={typing}
            onClose={() => setTyping(false)}
            onResent={() => remember(email)}
          />
        </>
      )}
    />
  );
}
