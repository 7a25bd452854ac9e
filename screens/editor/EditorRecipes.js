import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../components/controls/ChipRow';
import PillButton from '../../components/controls/PillButton';
import SearchField from '../../components/controls/SearchField';
import ListStates from '../../components/editor/ListStates';
import UnsavedBanners from '../../components/editor/UnsavedBanners';
import Loading from '../../components/feedback/Loading';
import { useDebounced } from '../../components/hooks/useDebounced';
import { useRefresh } from '../../components/hooks/useRefresh';
import Screen from '../../components/layout/Screen';
import RecipeCard from '../../components/recipe/RecipeCard';
import RecipeList from '../../components/recipe/RecipeList';
import { capitalise } from '../../components/recipe/recipeText';
import { RECIPE_STATUSES } from '../../core/recipes.js';
import { useRecipePagesInfiniteQuery } from '../../store/serverApi';
import { space } from '../../styles/theme';

const STATUS_CHIPS = RECIPE_STATUSES.map((id) => ({ id, label: capitalise(id) }));

const NONE_WRITTEN = {
  icon: 'book-open-outline',
  title: 'Nothing written yet',
  hint: 'A new recipe stays a draft until you publish it.',
};
const NO_MATCH = {
  icon: 'magnify',
  title: 'No recipes match',
  hint: 'Try another word or status.',
};

export default function EditorRecipes({ navigation }) {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState('all');
  const q = useDebounced(typed.trim());
  const query = useRecipePagesInfiniteQuery({ status, q }, { refetchOnMountOrArgChange: true });
  useRefresh(query.refetch);

  const shown = query.isFetching ? query.data : query.currentData;
  const recipes = shown?.pages.flatMap(({ items }) => items);
  const open = (recipeId) => navigation.navigate('RecipeForm', { recipeId });

  const card = ({ item }) => (
    <RecipeCard
      recipe={{ ...item, title: item.title || 'Untitled recipe' }}
      labels={[capitalise(item.status)]}
      trailing={<View style={styles.gutter} />}
      onPress={() => open(item.id)}
      style={styles.card}
    />
  );

  return (
    <Screen
      footer={
        <PillButton icon="plus" label="New recipe" onPress={() => open()} style={styles.fill} />
      }
    >
      <View style={styles.filters}>
        <SearchField label="Search all recipes" value={typed} onChangeText={setTyped} />
        <ChipRow
          label="Status"
          chips={STATUS_CHIPS}
          selected={status === 'all' ? [] : [status]}
          onChange={(selected) => setStatus(selected.at(-1) ?? 'all')}
        />
      </View>
      <UnsavedBanners kind="recipe" onOpen={open} />
      <ListStates
        query={query}
        items={recipes}
        empty={q || status !== 'all' ? NO_MATCH : NONE_WRITTEN}
      >
        <RecipeList
          key={`${status}/${q}`}
          recipes={recipes}
          renderItem={card}
          onRefresh={query.refetch}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          ListFooterComponent={query.isFetchingNextPage ? <Loading label="Loading more" /> : null}
        />
      </ListStates>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { gap: space.xs, paddingHorizontal: space.lg },
  card: { marginHorizontal: space.lg, marginVertical: 6 },
  gutter: { width: space.sm },
});
