import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFoldOnLeaving } from '../components/basket/useFoldOnLeaving';
import Basket from '../screens/Basket';
import Handoff from '../screens/Handoff';
import ProductSearch from '../screens/ProductSearch';
import Slots from '../screens/Slots';
import Swap from '../screens/Swap';
import { spendScreens } from './spendScreens';
import { stackOptions } from './stackOptions';
import { weekHeader } from './weekHeader';

const Stack = createNativeStackNavigator();

export default function BasketStack() {
  useFoldOnLeaving();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Basket" component={Basket} options={weekHeader('Basket')} />
      <Stack.Screen name="Swap" component={Swap} options={{ title: 'Swap' }} />
      <Stack.Screen
        name="ProductSearch"
        component={ProductSearch}
        options={{ title: 'Product search' }}
      />
      <Stack.Screen name="Slots" component={Slots} options={{ title: 'Delivery slots' }} />
      <Stack.Screen name="Handoff" component={Handoff} options={{ title: 'Check out' }} />
      {spendScreens(Stack)}
    </Stack.Navigator>
  );
}
