import { Platform } from 'react-native';

// Each branch is required on demand: the phone's native modules throw when a browser imports them.
if (Platform.OS === 'web') {
  (require('./preview/startPreview') as typeof import('./preview/startPreview')).startPreview();
} else {
  (require('./preview/startOnPhone') as typeof import('./preview/startOnPhone')).startOnPhone();
}
