import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../components/feedback/Banner';
import EmptyState from '../components/feedback/EmptyState';
import Loading from '../components/feedback/Loading';
import { useOnline } from '../components/hooks/useOnline';
import { useRefresh } from '../components/hooks/useRefresh';
import { useTask } from '../components/hooks/useTask';
import Screen from '../components/layout/Screen';
import RecipeList from '../components/recipe/RecipeList';
import { NOT_ON_DEVICE } from '../components/recipe/recipeText';
import { selectFavourites, selectFavouritesLoaded, syncFavourites } from '../store/favourites';
import { selectKeptRecipes } from '../store/offlineRecipes';
import { space } from '../styles/theme';

export default function Favourites({ navigation }) {
  const dispatch = useDispatch();
  const recipes = useSelector(selectFavourites);
  const loaded = useSelector(selectFavouritesLoaded);
  const online = useOnline();
  const sync = useTask(() => dispatch(syncFavourites()));
  useRefresh(sync.run);
  const held = useSelector(selectKeptRecipes);
  const labelsFor = ({ id, status }) =>
    status === 'published' && !held[id] ? [NOT_ON_DEVICE] : undefined;

  if (recipes.length === 0 && !loaded) {
    return sync.error ? (
      <EmptyState error={sync.error} onRetry={sync.run} />
    ) : (
      <Loading label="Loading favourites" />
    );
  }
  if (recipes.length === 0) {
    return (
      <EmptyState
        icon="heart-outline"
        title="No favourites yet"
        hint="Tap the heart on a recipe to keep it here, even offline."
        action={{ label: 'Browse recipes', onPress: () => navigation.navigate('HomeTab') }}
      />
    );
  }

  return (
    <Screen>
      {(!online || sync.error) && (
        <Banner
          icon="cloud-off-outline"
          message="No connection. Recipes that are on this device still open."
          action={online ? { label: 'Retry', onPress: sync.run } : undefined}
          style={styles.banner}
        />
      )}
      <RecipeList recipes={recipes} labelsFor={labelsFor} onRefresh={sync.run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.xs },
});
