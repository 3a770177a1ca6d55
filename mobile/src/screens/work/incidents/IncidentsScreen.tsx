import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { EmptyState, ListScreen } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { UploadRow } from '../../identity/uploads/UploadRow';
import { IncidentCard } from './IncidentCard';

export function IncidentsScreen({ navigation }: ScreenProps<'Incidents'>): ReactNode {
  const { t } = useTranslation();
  const photos = useUploads('accident');
  return (
    <ListScreen
      read={usePages(incidentRoutes.list, {})}
      header={
        photos.length > 0 &&
        photos.map((upload) => <UploadRow key={upload.id} icon="camera" upload={upload} />)
      }
      row={(incident) => <IncidentCard incident={incident} />}
      empty={
        <EmptyState
          icon="alert-circle"
          title={t('incidents.empty.title')}
          body={t('incidents.empty.body')}
          action={{
            label: t('incidents.empty.action'),
            onPress: () => navigation.navigate('Assignments'),
          }}
        />
      }
    />
  );
}
