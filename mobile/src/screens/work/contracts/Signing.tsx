import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComparedContract, Opening } from '@shared/work/contracts/contract';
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

/** The PDF, then the code. Signing is offered once the PDF is on screen, or has gone to another app. */
export function Signing({ contract, file }: Props): ReactNode {
  const { t } = useTranslation();
  const about = contract.id;
  const input = { params: { id: about } };
  const email = useProfile()?.email ?? '';
  const { awaited, remember } = useAwaitedCode(`contract:${about}`);
  /** The opening that the server has yet to hear of. */
  const [untold, setUntold] = useState<Opening | null>(null);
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

  function askForCode(): void {
    if (awaited?.email === email) setTyping(true);
    else requestCode.send(input);
  }

  const open = useWrite(contractRoutes.open, { about, onSuccess: () => setUntold(null) });
  // For a PDF that appeared with no signal.
  const openLate = useWrite(contractRoutes.open, {
    about,
    onSuccess() {
      setUntold(null);
      askForCode();
    },
  });

  function noteOpening(body: Opening): void {
    setUntold(body);
    if (isOnline()) open.send({ ...input, body });
  }

  function begin(): void {
    if (untold) openLate.send({ ...input, body: untold });
    else askForCode();
  }

  return (
    <FileViewer
      file={file}
      onOpened={noteOpening}
      mainAction={(opened) => (
        <>
          <Button
            grow
            icon="create-outline"
            label={t('contracts.sign')}
            disabled={!opened}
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
