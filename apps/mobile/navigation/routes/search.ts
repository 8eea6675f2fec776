import { SearchScreen } from '../../components/search/SearchScreen';
import type { FeatureRoutes } from '../types';

export type SearchParamList = {
  Search: undefined;
};

export const searchRoutes: FeatureRoutes<keyof SearchParamList> = {
  screens: { Search: { component: SearchScreen, path: 'search' } },
};
