import { can } from '@tracking/domain/permissions';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';

export function StartPage(): ReactNode {
  const { member } = useIdentity();
  return <Redirect href={can(member, 'viewReports') ? '/dashboard' : ASSET_LIST_PATH} />;
}
