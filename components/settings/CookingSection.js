import { useState } from 'react';
import { View } from 'react-native';
import SectionBar from '../layout/SectionBar';
import { capitalise } from '../recipe/recipeText';
import DietsDialog from './DietsDialog';
import ServingsDialog from './ServingsDialog';
import SettingsRow from './SettingsRow';

export default function CookingSection({ user }) {
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <View>
      <SectionBar title="Cooking" />
      <SettingsRow
        icon="account-multiple-outline"
        label="Default servings"
        value={String(user.defaultServings)}
        onPress={() => setDialog('servings')}
      />
      <SettingsRow
        icon="leaf"
        label="Dietary defaults"
        value={user.dietDefaults.map(capitalise).join(', ') || 'None'}
        onPress={() => setDialog('diets')}
      />

      {dialog === 'servings' && <ServingsDialog user={user} onDismiss={close} />}
      {dialog === 'diets' && <DietsDialog user={user} onDismiss={close} />}
    </View>
  );
}
