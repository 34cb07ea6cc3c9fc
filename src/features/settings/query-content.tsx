import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { ErrorState, SkeletonRows } from '@/ui';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Renders the loading and error states of an online-only list. */
export function QueryContent<Data>({ query, children: renderData }: QueryContentProps<Data>): ReactElement {
  if (query.isPending) {
    return <SkeletonRows rowCount={2} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return renderData(query.data);
}
