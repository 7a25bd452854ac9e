import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Home from '../screens/Home';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function HomeStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Home" component={Home} options={{ title: 'Recipes' }} />
    </Stack.Navigator>
  );
}
