import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LABEL_LENGTH, type Slot } from '@shared/hiring/documents/document';
import { checkSlot, isSameSlot } from '@shared/hiring/documents/rules';
import { ChipChoice, Sheet, TextField } from '../../../components';
import { useFormat } from '../../../hooks';
import { SlotSources } from './SlotSources';

/** As they are printed on the certificates, whatever the app's language. */
const USUAL_NAMES = ['CACES R489', 'CACES R486', 'CACES R482', 'Habilitation électrique', 'SST'];

interface Props {
  visible: boolean;
  certificates: Slot[];
  onClose(): void;
}

export function CertificateSheet({ visible, certificates, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const slot = { type: 'certificate', label: typed.trim() } as const;
  const refusal = checkSlot(slot, certificates);
  const replaces = certificates.some((other) => isSameSlot(other, slot));

  function finish(): void {
    setTyped('');
    onClose();
  }

  return (
    <Sheet
      dirty={typed !== ''}
      visible={visible}
      title={t('documents.certificates.add')}
      onClose={onClose}
    >
      <TextField
        label={t('documents.certificates.name')}
        hint={t(replaces ? 'documents.certificates.replaces' : 'documents.certificates.nameHint')}
        error={refusal?.worded(format)}
        maxLength={MAX_LABEL_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <ChipChoice
        label={t('documents.certificates.usual')}
        options={USUAL_NAMES}
        labelOf={String}
        value={slot.label}
        onChange={setTyped}
      />
      <SlotSources slot={slot} disabled={slot.label === '' || refusal !== null} onQueued={finish} />
    </Sheet>
  );
}
