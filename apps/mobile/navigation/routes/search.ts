import type { FeatureRoutes } from '../types';

export type SearchParamList = {
  Search: undefined;
};

export const searchRoutes: FeatureRoutes<keyof SearchParamList> = {
  screens: {},
};
