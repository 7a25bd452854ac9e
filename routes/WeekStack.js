import { createNativeStackNavigator } from '@react-navigation/native-stack';
import WeekPlan from '../screens/WeekPlan';
import { spendScreens } from './spendScreens';
import { stackOptions } from './stackOptions';
import { weekHeader } from './weekHeader';

const Stack = createNativeStackNavigator();

export default function WeekStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="WeekPlan" component={WeekPlan} options={weekHeader('Week plan')} />
      {spendScreens(Stack)}
    </Stack.Navigator>
  );
}
