import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';

/**
 * Shows its children once `query` has given some `items`, and otherwise why not. `empty` holds
 * EmptyState's props. A failed reload keeps the list, under a banner.
 */
export default function ListStates({ query, items, empty, children }) {
  const error = !query.isFetching && query.error;
  const retry = { label: 'Retry', onPress: query.refetch };

  if (!items?.length) {
    if (error) return <EmptyState error={error} action={retry} />;
    return items ? <EmptyState {...empty} /> : <Loading />;
  }
  return (
    <>
      {error && <Banner tone="error" message={error.message} action={retry} style={styles.note} />}
      {children}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: space.lg, marginBottom: space.xs } });
