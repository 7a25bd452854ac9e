import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TabFrame from '../components/app/TabFrame';
import Touchable from '../components/controls/Touchable';
import { guardedTabListeners } from '../components/editor/useLeaveGuard';
import Icon from '../components/layout/Icon';
import { colors } from '../styles/theme';
import BasketStack from './BasketStack';
import FavouritesStack from './FavouritesStack';
import HomeStack from './HomeStack';
import SettingsStack from './SettingsStack';
import WeekStack from './WeekStack';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 70;

const TABS = [
  { title: 'Home', icon: 'home-outline', focusedIcon: 'home', stack: HomeStack },
  {
    title: 'Week',
    icon: 'calendar-month-outline',
    focusedIcon: 'calendar-month',
    stack: WeekStack,
  },
  { title: 'Basket', icon: 'basket-outline', focusedIcon: 'basket', stack: BasketStack },
  { title: 'Favourites', icon: 'heart-outline', focusedIcon: 'heart', stack: FavouritesStack },
  { title: 'Settings', icon: 'cog-outline', focusedIcon: 'cog', stack: SettingsStack },
];

// The navigator's own button would take the second half of a double tap that uncovered it.
const tabBarButton = ({ href, hoverEffect, pressOpacity, ...props }) => <Touchable {...props} />;

/** The routes are HomeTab, WeekTab, BasketTab, FavouritesTab and SettingsTab. */
export default function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={guardedTabListeners}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
      screenOptions={{
        headerShown: false,
        tabBarButton,
        tabBarActiveTintColor: colors.deepGreen,
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveBackgroundColor: colors.greenTint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.icon,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ title, icon, focusedIcon, stack }) => (
        <Tab.Screen
          key={title}
          name={`${title}Tab`}
          component={stack}
          options={{
            title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? focusedIcon : icon} size={26} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 6 },
  label: {
    maxWidth: 96,
    marginHorizontal: -4,
    fontFamily: 'System',
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
  },
});
