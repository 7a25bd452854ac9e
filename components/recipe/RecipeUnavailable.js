import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';
import { NO_LONGER_AVAILABLE } from './recipeText';

const WORDING = {
  not_found: {
    icon: 'book-off-outline',
    title: NO_LONGER_AVAILABLE,
    hint: 'This recipe was withdrawn before it reached this device.',
    action: undefined,
  },
  offline: {
    title: "You're offline",
    hint: "This recipe isn't on this device yet. Saved and planned ones arrive while you are connected.",
  },
};

/** Stands in for a recipe that the device doesn't hold: still loading, or why it can't. */
export default function RecipeUnavailable({ error, onRetry }) {
  if (!error) return <Loading label="Loading the recipe" />;
  return <EmptyState error={error} onRetry={onRetry} {...WORDING[error.code]} />;
}
