import { EmptyState, Screen } from '@waxwing/ui';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { HomeHeader } from '../shared/HomeHeader';

export function FilesTab(): ReactElement {
  return (
    <Screen header={<HomeHeader title="Files" />}>
      <EmptyState icon={Folder} title="No files" />
    </Screen>
  );
}
