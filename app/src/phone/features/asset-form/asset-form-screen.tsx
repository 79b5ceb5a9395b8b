import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormRoute } from '../forms/form-route.tsx';
import { AssetForm } from './asset-form.tsx';
import { readStart, type AssetFormParams } from './form-start.ts';

export function AssetFormScreen(): ReactNode {
  const params = useLocalSearchParams<AssetFormParams>();
  return (
    <FormRoute
      title={params.id ? 'Edit asset' : 'New asset'}
      needs="editAssets"
      read={(session) => readStart(session, params)}
    >
      {(start) => <AssetForm {...start} scanId={params.scanId} />}
    </FormRoute>
  );
}
