import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';
import LoadingPill from './LoadingPill';
import RecipeList from './RecipeList';
import { useRecipePages } from './useRecipePages';

const LOADING = 'Loading recipes';

/** Home's list for a search, its chips and its order, with `header` above the first card. */
export default function RecipeResults({ search, chips, byCost, header, onClear }) {
  const navigation = useNavigation();
  const results = useRecipePages({ search, chips, byCost });
  const { recipes, outdated, error, sortError, refetch } = results;
  const list = useRef(null);
  const asked = `${search}/${chips}/${byCost}`;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [asked]);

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
  if (recipes.length === 0 && outdated) return <Loading label={LOADING} />;
  if (results.catalogueEmpty) {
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

  const problem = error?.message ?? (sortError && `Not sorted by price. ${sortError.message}`);
  return (
    <View style={styles.results}>
      {problem && (
        <Banner
          tone="error"
          message={problem}
          action={{ label: 'Retry', onPress: refetch }}
          style={styles.banner}
        />
      )}
      <RecipeList
        ref={list}
        recipes={recipes}
        onRefresh={refetch}
        onEndReached={results.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={header}
        ListFooterComponent={results.loadingMore ? <Loading label="Loading more" /> : null}
      />
      {outdated && <LoadingPill label={LOADING} />}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  banner: { marginHorizontal: space.lg, marginBottom: space.xs },
});
