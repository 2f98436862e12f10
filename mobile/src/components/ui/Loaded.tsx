import type { ReactNode } from 'react';
import { asFailure } from '../../services/http';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface LoadedProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Cached data whenever there is some; otherwise a skeleton or the failure, so a failed load never looks empty. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton count={3} height={104} />,
  children,
}: LoadedProps<Data>) {
  const failure = query.error ? asFailure(query.error) : undefined;
  if (failure?.status === 404)
    return <EmptyState icon="help-circle-outline" message={failure.message} failed />;
  if (query.currentData !== undefined) return children(query.currentData);
  if (!failure || query.isFetching) return skeleton;
  const icon = failure.status ? 'alert-circle-outline' : 'cloud-offline-outline';
  return (
    <EmptyState
      failed
      icon={icon}
      message={failure.message}
      action={{ title: 'Try Again', onPress: query.refetch }}
    />
  );
}
