import type { ExpoConfig } from 'expo/config';

export default { name: 'Waxwing', slug: 'waxwing', web: { output: 'single' } } satisfies ExpoConfig;
