import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { Callout, Text, UnavailableScreen } from '../../../components';
import { itemOf, useFormat, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { CvForm } from './CvForm';

export function CvBuilderScreen({ route }: ScreenProps<'CvBuilder'>): ReactNode {
  const id = route.params?.id;
  return id ? <EditedCv key={id} id={id} /> : <NewCv />;
}

function NewCv(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const suggested = useRead(cvBuilderRoutes.draft, {});
  const full = checkRoomForCv(useRead(cvRoutes.list, {}).data?.items.length ?? 0);

  if (!suggested.data) return <UnavailableScreen read={suggested} />;
  return (
    <CvForm start={suggested.data}>
      {full ? (
        <Callout mood="warning" text={full.worded(format)} />
      ) : (
        <Text ink="muted">{t('cvBuilder.intro')}</Text>
      )}
    </CvForm>
  );
}

function EditedCv({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const list = useRead(cvRoutes.list, {});
  const written = list.data && { ...list.data, items: list.data.items.filter((cv) => cv.content) };
  const read = itemOf({ ...list, data: written }, id);

  if (!read.data?.content) return <UnavailableScreen read={read} />;
  return (
    <CvForm id={id} start={read.data.content}>
      <HeaderOptions title={t('cvBuilder.edit.title')} />
      <Text ink="muted">{t('cvBuilder.edit.intro', { name: read.data.fileName })}</Text>
    </CvForm>
  );
}
