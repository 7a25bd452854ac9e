import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { useTask } from '../hooks/useTask';
import RecipeCard from './RecipeCard';

const keyOf = ({ id }) => id;
// Left on, a recipe added at the top would arrive out of sight.
const FROM_THE_TOP = { disabled: true };

/** Cards that open Recipe Detail. Pulling down calls `onRefresh`; other props go to FlashList. */
export default function RecipeList({ recipes, onRefresh, ...props }) {
  const navigation = useNavigation();
  const pull = useTask(onRefresh);

  return (
    <FlashList
      data={recipes}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <RecipeCard
          recipe={item}
          onPress={() => navigation.navigate('RecipeDetail', { recipeId: item.id })}
          style={styles.card}
        />
      )}
      refreshing={pull.busy}
      onRefresh={pull.run}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.sm },
  card: { marginHorizontal: space.lg, marginVertical: 6 },
});
