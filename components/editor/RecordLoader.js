import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';

/** Shows `Form` with its `initial` record: the one that `query` fetches, or `blank` if skipped. */
export default function RecordLoader({ query, blank, Form }) {
  if (query.isUninitialized) return <Form initial={blank} />;
  if (query.data) return <Form initial={query.data} />;
  if (query.isFetching) return <Loading />;
  return <EmptyState error={query.error} onRetry={query.refetch} />;
}
