import { Button } from '@mantine/core';
import type { GetRoute, ReplyOf } from '@tracking/domain/schemas/replies';
import { Redirect, useLocalSearchParams, usePathname } from 'expo-router';
import SearchX from 'lucide-react/icons/search-x';
import type { ReactNode } from 'react';
import { failureOf } from '../../common/api-failure.ts';
import { useApiQuery } from '../store/use-api-query.ts';
import { Link } from './link.tsx';
import { PageHeader } from './page-header.tsx';
import { Empty, Failed, Loading } from './states.tsx';

interface RecordPageProps<Route extends GetRoute> {
  route: Route;
  /** What the record is, such as "account". */
  noun: string;
  list: { label: string; href: string };
  children: (record: ReplyOf<Route>) => ReactNode;
}

/** Loads the record whose id is in the URL, and stands in for its page until it is there. */
export function RecordPage<Route extends GetRoute>({
  route,
  noun,
  list,
  children,
}: RecordPageProps<Route>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error } = useApiQuery(route, { id });
  const path = usePathname();
  if (data) return children(data);
  if (!error) return <Loading />;

  const { code, mergedIntoId } = failureOf(error);
  if (mergedIntoId) return <Redirect href={path.replace(id, mergedIntoId)} />;

  // A mistyped id is refused as invalid.
  const isMissing = ['not_found', 'invalid'].includes(code);
  return (
    <>
      <PageHeader title={list.label} />
      {isMissing ? (
        <Empty
          icon={SearchX}
          title={`There is no such ${noun}`}
          description="It may have been deleted, or the link may be cut short."
        >
          <Button component={Link} href={list.href} variant="default">
            Show all {noun}s
          </Button>
        </Empty>
      ) : (
        <Failed title={`The ${noun} did not load`} error={error} />
      )}
    </>
  );
}
