import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Favourites from '../screens/Favourites';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function FavouritesStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Favourites" component={Favourites} options={{ title: 'Favourites' }} />
    </Stack.Navigator>
  );
}
