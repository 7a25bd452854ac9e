import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import Settings from '../screens/Settings';
import { selectIsEditor } from '../store/session';
import { EDITOR_SCREENS } from './editorScreens';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function SettingsStack() {
  const isEditor = useSelector(selectIsEditor);
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Settings" component={Settings} options={{ title: 'Settings' }} />
      {isEditor && EDITOR_SCREENS.map((screen) => <Stack.Screen key={screen.name} {...screen} />)}
    </Stack.Navigator>
  );
}
