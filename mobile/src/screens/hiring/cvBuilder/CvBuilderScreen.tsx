import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { Callout, Text, UnavailableScreen } from '../../../components';
import { useFormat, useRead } from '../../../hooks';
import { CvForm } from './CvForm';

export function CvBuilderScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const draft = useRead(cvBuilderRoutes.draft, {});
  const full = checkRoomForCv(useRead(cvRoutes.list, {}).data?.items.length ?? 0);

  if (!draft.data) return <UnavailableScreen read={draft} />;
  return (
    <CvForm draft={draft.data}>
      {full ? (
        <Callout mood="warning" text={full.worded(format)} />
      ) : (
        <Text ink="muted">{t('cvBuilder.intro')}</Text>
      )}
    </CvForm>
  );
}
