import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Basket from '../screens/Basket';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function BasketStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Basket" component={Basket} options={{ title: 'Basket' }} />
    </Stack.Navigator>
  );
}
