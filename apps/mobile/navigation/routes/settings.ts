import type { FeatureRoutes } from '../types';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes: FeatureRoutes<keyof SettingsParamList> = {
  screens: {},
};
