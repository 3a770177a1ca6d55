import { sumOf } from '@shared/lists';
import type { Feature } from '../../navigation/feature';
import { useUnread } from '../identity/notifications/useUnread';
import {
  AgencyDoorScreen,
  HoursDoorScreen,
  MoneyDoorScreen,
  PapersDoorScreen,
} from './DoorScreens';
import { FetchAhead } from './FetchAhead';
import { ScheduleDoorScreen } from './ScheduleDoorScreen';
import { texts } from './texts';
import { useChores } from './useChores';
import { WorkScreen } from './WorkScreen';

export const home: Feature = {
  texts: () => texts,
  tabs: {
    Work: {
      getComponent: () => WorkScreen,
      title: 'home.tab',
      access: 'worker',
      icon: { idle: 'briefcase-outline', active: 'briefcase' },
      useWaiting: () => ({
        count: sumOf(useChores(), ({ count }) => count) + useUnread('messages').count,
      }),
    },
  },
  screens: {
    ScheduleDoor: {
      getComponent: () => ScheduleDoorScreen,
      title: 'home.doors.schedule',
      access: 'worker',
    },
    HoursDoor: { getComponent: () => HoursDoorScreen, title: 'home.doors.hours', access: 'worker' },
    MoneyDoor: { getComponent: () => MoneyDoorScreen, title: 'home.doors.money', access: 'worker' },
    PapersDoor: {
      getComponent: () => PapersDoorScreen,
      title: 'home.doors.papers',
      access: 'worker',
    },
    AgencyDoor: {
      getComponent: () => AgencyDoorScreen,
      title: 'home.doors.agency',
      access: 'public',
    },
  },
  Background: FetchAhead,
};
