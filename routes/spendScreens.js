import Order from '../screens/Order';
import Spend from '../screens/Spend';

/** The screens that both the Week and the Basket stack open. */
export const spendScreens = (Stack) => (
  <>
    <Stack.Screen name="Spend" component={Spend} options={{ title: 'Where it goes' }} />
    <Stack.Screen name="Order" component={Order} options={{ title: 'Order' }} />
  </>
);
