import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkRoomForCv } from '@shared/hiring/cvs/cv';
import { Button, Callout, Column, Text } from '../../../components';
import { useProfile } from '../../../data/session';
import { useUploads } from '../../../data/uploads';
import { useFormat } from '../../../hooks';
import { QueueSources } from '../../identity/uploads/QueueSources';
import { UploadRow } from '../../identity/uploads/UploadRow';
import { NEW_CV, useCvDrafts } from './drafts';

interface Props {
  /** How many CVs the user has. */
  count: number;
}

/** The CVs that are on their way and, while there is room, the ways to add one. */
export function AddCv({ count }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const profile = useProfile();
  const uploads = useUploads('cv');
  const hasDraft = useCvDrafts((drafts) => NEW_CV in drafts);
  const full = checkRoomForCv(count + uploads.filter((upload) => !upload.refusal).length);
  const name = ['CV', profile?.firstName, profile?.lastName].join(' ').trim();

  return (
    <Column>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {full ? (
        <Callout mood="info" text={full.worded(format)} />
      ) : (
        <Column gap="sm">
          <QueueSources target={{ purpose: 'cv' }} name={name} />
          <Text center variant="caption">
            {t('uploads.cvFormats')}
          </Text>
          <Button
            kind="plain"
            icon="create-outline"
            label={t(hasDraft ? 'cvs.resume' : 'cvs.build')}
            onPress={() => navigation.navigate('CvBuilder')}
          />
        </Column>
      )}
    </Column>
  );
}
