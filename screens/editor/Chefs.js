import { FlashList } from '@shopify/flash-list';
import { StyleSheet, Text, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import Touchable from '../../components/controls/Touchable';
import ListStates from '../../components/editor/ListStates';
import UnsavedBanners from '../../components/editor/UnsavedBanners';
import { useRefresh } from '../../components/hooks/useRefresh';
import Icon from '../../components/layout/Icon';
import Screen from '../../components/layout/Screen';
import RecipeImage from '../../components/recipe/RecipeImage';
import { useChefsQuery } from '../../store/editorApi';
import { colors, radius, space, type } from '../../styles/theme';

const NO_CHEFS = {
  icon: 'chef-hat',
  title: 'No chefs yet',
  hint: 'A recipe needs a chef before it can be published.',
};

function ChefRow({ chef, onPress }) {
  return (
    <Touchable aria-label={chef.displayName} onPress={onPress} style={styles.row}>
      <RecipeImage imageKey={chef.imageKey} size="thumb" icon="chef-hat" style={styles.picture} />
      <View style={styles.fill}>
        <Text style={type.strong}>{chef.displayName}</Text>
        {Boolean(chef.bio) && (
          <Text numberOfLines={2} style={type.subtitle}>
            {chef.bio}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color={colors.outline} />
    </Touchable>
  );
}

export default function Chefs({ navigation }) {
  const query = useChefsQuery();
  useRefresh(query.refetch);
  const open = (chefId) => navigation.navigate('ChefForm', { chefId });

  return (
    <Screen
      footer={
        <PillButton icon="plus" label="New chef" onPress={() => open()} style={styles.fill} />
      }
    >
      <UnsavedBanners kind="chef" onOpen={open} />
      <ListStates query={query} items={query.data} empty={NO_CHEFS}>
        <FlashList
          data={query.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ChefRow chef={item} onPress={() => open(item.id)} />}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </ListStates>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  picture: { width: 56, height: 56, borderRadius: radius.pill },
});
