import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsEditor } from '../../store/session';
import SectionBar from '../layout/SectionBar';
import SettingsRow from '../settings/SettingsRow';

/** Settings' way into the editor. Cooks get nothing. */
export default function EditorSection() {
  const navigation = useNavigation();
  if (!useSelector(selectIsEditor)) return null;

  return (
    <View>
      <SectionBar title="Editor" />
      <SettingsRow
        icon="book-open-outline"
        label="Recipes"
        onPress={() => navigation.navigate('EditorRecipes')}
      />
      <SettingsRow icon="chef-hat" label="Chefs" onPress={() => navigation.navigate('Chefs')} />
    </View>
  );
}
