import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { AddCv } from '../cvs/AddCv';

/** For someone with no CV yet. */
export function CvPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Callout
        mood="info"
        icon="document-text-outline"
        title={t('applications.apply.noCv.title')}
        text={t('applications.apply.noCv.body')}
      />
      <AddCv count={0} />
    </>
  );
}
