import { incidentRefusals } from '@shared/work/incidents/refusals';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { answersOf } from '../../../data/cache';
import type { Feature } from '../../../navigation/feature';
import { AccidentPhotoScreen } from './AccidentPhotoScreen';
import { AccidentScreen } from './AccidentScreen';
import { IncidentsScreen } from './IncidentsScreen';
import { ProblemScreen } from './ProblemScreen';
import { texts } from './texts';

export const incidents: Feature = {
  texts: () => texts,
  refusals: () => [incidentRefusals],
  screens: {
    Problem: { getComponent: () => ProblemScreen, title: 'incidents.problem', access: 'worker' },
    Accident: {
      getComponent: () => AccidentScreen,
      title: 'incidents.accident.title',
      access: 'worker',
    },
    AccidentPhoto: {
      getComponent: () => AccidentPhotoScreen,
      title: 'incidents.accident.photoName',
      access: 'worker',
    },
    Incidents: {
      getComponent: () => IncidentsScreen,
      title: 'incidents.title',
      access: 'worker',
      menu: { group: 'agency', rank: 1, icon: 'alert-circle', hint: 'incidents.menuHint' },
    },
  },
  lastingFiles: () => answersOf(incidentRoutes.photo).map(({ storageKey }) => storageKey),
};
