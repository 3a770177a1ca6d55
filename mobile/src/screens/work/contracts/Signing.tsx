import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComparedContract } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import { Button } from '../../../components';
import { isOnline } from '../../../data/connection';
import { useWrite } from '../../../hooks';
import { FileViewer, type ViewedFile } from '../../identity/files/FileViewer';
import { CodeSheet } from './CodeSheet';

interface Props {
  contract: ComparedContract;
  file: ViewedFile;
  onSigned(): void;
}

/** The PDF, then the code. Signing is offered only while the PDF is on screen. */
export function Signing({ contract, file, onSigned }: Props): ReactNode {
  const { t } = useTranslation();
  const about = contract.id;
  const input = { params: { id: about } };
  const [step, setStep] = useState<'unopened' | 'opened' | 'typing' | 'rereading'>('unopened');

  const requestCode = useWrite(contractRoutes.requestCode, {
    about,
    onSuccess: () => setStep('typing'),
  });
  const open = useWrite(contractRoutes.open, { about, onSuccess: () => setStep('opened') });
  // For a PDF that appeared with no signal.
  const openLate = useWrite(contractRoutes.open, {
    about,
    onSuccess: () => requestCode.send(input),
  });

  function begin(): void {
    if (step === 'unopened') openLate.send(input);
    else if (step === 'opened') requestCode.send(input);
    else setStep('typing');
  }

  return (
    <FileViewer
      file={file}
      onRendered={() => step === 'unopened' && isOnline() && open.send(input)}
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
            visible={step === 'typing'}
            onClose={() => setStep('rereading')}
            onSigned={onSigned}
          />
        </>
      )}
    />
  );
}
