import { ViewedWeekSwitcher } from '../components/week/WeekSwitcher';

/** The options of a screen about one week, which is switched from its header. */
export const weekHeader = (title) => ({
  title,
  headerTitleAlign: 'left',
  headerRight: () => <ViewedWeekSwitcher />,
});
