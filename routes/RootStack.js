import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AddToWeek from '../screens/AddToWeek';
import CookMode from '../screens/CookMode';
import RecipeDetail from '../screens/RecipeDetail';
import SupermarketSetup from '../screens/SupermarketSetup';
import { stackOptions } from './stackOptions';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

/** The tabs, and above them the screens that every tab can open. */
export default function RootStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Stack.Screen
        name="RecipeDetail"
        component={RecipeDetail}
        options={{ title: 'Recipe', animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="CookMode"
        component={CookMode}
        // A swipe to the right turns back a step, so it must not also close the screen.
        options={{ title: 'Cook', gestureEnabled: false }}
      />
      <Stack.Screen
        name="SupermarketSetup"
        component={SupermarketSetup}
        options={{ title: 'Your supermarket' }}
      />
      <Stack.Screen name="AddToWeek" component={AddToWeek} options={{ title: 'Add to week' }} />
    </Stack.Navigator>
  );
}
