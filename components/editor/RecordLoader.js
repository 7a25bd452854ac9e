import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectUnsavedForm } from '../../store/unsavedForms';
import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';

/** The unsaved form that the device held when the screen opened, and what else to fetch. */
export function useFormStart(kind, id) {
  const store = useStore();
  const [unsaved] = useState(() => selectUnsavedForm(store.getState(), kind, id));
  return { unsaved, idToFetch: id && !unsaved ? id : skipToken };
}

/**
 * Shows `Form` with its `initial` record: that of the `unsaved` form, the one that `query`
 * fetches, or `blank` if that is skipped.
 */
export default function RecordLoader({ unsaved, query, blank, Form }) {
  if (query.isUninitialized) return <Form initial={unsaved?.record ?? blank} unsaved={unsaved} />;
  if (query.data) return <Form initial={query.data} />;
  if (query.isFetching) return <Loading />;
  return <EmptyState error={query.error} onRetry={query.refetch} />;
}
