import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useRecipePagesInfiniteQuery } from '../../store/serverApi';
import { space } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';
import { useRefresh } from '../hooks/useRefresh';
import RecipeList from './RecipeList';

/** The published recipes that match a search and every chip, a page at a time. */
export default function RecipeResults({ search, chips, onClear }) {
  const navigation = useNavigation();
  const query = useRecipePagesInfiniteQuery(
    { status: 'published', q: search || undefined, tag: chips.join(',') || undefined },
    { refetchOnMountOrArgChange: true },
  );
  const { isFetching, hasNextPage, fetchNextPage, refetch } = query;
  useRefresh(refetch);

  // The last results stay while new ones load, so that typing doesn't make the list flash.
  const pages = (isFetching ? query.data : query.currentData)?.pages;
  const recipes = pages?.flatMap(({ items }) => items) ?? [];
  const error = isFetching ? undefined : query.error;

  if (recipes.length === 0 && error) {
    const offline = error.code === 'offline' && {
      title: "You're offline",
      hint: 'Your favourites and planned recipes still open.',
    };
    return (
      <EmptyState error={error} onRetry={refetch} {...offline}>
        <PillButton
          variant="text"
          label="Open favourites"
          onPress={() => navigation.navigate('FavouritesTab')}
        />
      </EmptyState>
    );
  }
  if (!pages) return <Loading label="Loading recipes" />;
  if (pages[0].catalogueEmpty) {
    return (
      <EmptyState
        icon="chef-hat"
        title="No recipes yet"
        hint="Recipes appear here as soon as they are published."
        action={{ label: 'Check again', variant: 'outline', onPress: refetch }}
      />
    );
  }
  if (recipes.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No recipes match"
        hint="Try other words, or fewer filters."
        action={{ label: 'Show all recipes', variant: 'outline', onPress: onClear }}
      />
    );
  }

  return (
    <>
      {error && (
        <Banner
          tone="error"
          message={error.message}
          action={{ label: 'Retry', onPress: refetch }}
          style={styles.banner}
        />
      )}
      <RecipeList
        key={`${search}/${chips}`} // a new search starts at the top
        recipes={recipes}
        onRefresh={refetch}
        onEndReached={() => hasNextPage && fetchNextPage()}
        onEndReachedThreshold={1}
        ListFooterComponent={hasNextPage && isFetching ? <Loading label="Loading more" /> : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.xs },
});
