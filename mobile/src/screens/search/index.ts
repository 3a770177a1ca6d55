import type { Feature } from '../../navigation/feature';
import { SearchScreen } from './SearchScreen';

export const search: Feature = {
  tabs: {
    Search: {
      component: SearchScreen,
      path: 'offers',
      title: 'search.tab',
      access: 'public',
      icon: { idle: 'search-outline', active: 'search' },
    },
  },
};
