import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDone } from '../lib/feedback';
import { Button } from './Button';
import { Figure } from './Figures';
import { Row } from './Layout';

interface Props {
  value: string;
  label: string;
  /** The value as a form takes it. */
  bare: string;
  /** Names the button for a screen reader. */
  action: string;
}

export function FigureToCopy({ bare, action, ...figure }: Props): ReactNode {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    if (await setStringAsync(bare)) confirmDone(t('common.copied', { figure: bare }));
  }

  return (
    <Row wrap spread>
      <Figure {...figure} />
      <Button
        kind="outlined"
        icon="copy-outline"
        label={t('common.copy')}
        aria-label={action}
        onPress={() => void copy()}
      />
    </Row>
  );
}
