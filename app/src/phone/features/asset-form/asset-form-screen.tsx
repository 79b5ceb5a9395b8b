import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormRoute } from '../forms/form-route.tsx';
import { AssetForm } from './asset-form.tsx';
import { readInitialData, type AssetFormParams } from './initial-data.ts';

export function AssetFormScreen(): ReactNode {
  const params = useLocalSearchParams<AssetFormParams>();
  return (
    <FormRoute
      title={params.id ? 'Edit asset' : 'New asset'}
      needs="editAssets"
      read={(session) => readInitialData(session, params)}
    >
      {(initial) => <AssetForm {...initial} scanId={params.scanId} />}
    </FormRoute>
  );
}
