import type { FeatureRoutes } from '../types';

export type AdminParamList = {
  WorkspaceAdmin: undefined;
};

export const adminRoutes: FeatureRoutes<keyof AdminParamList> = {
  screens: {},
};
