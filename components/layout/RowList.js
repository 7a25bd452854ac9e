import { FlatList } from 'react-native';

// One screen of rows either side of the one in view. Every row that is mounted slows a tap.
const SCREENS_MOUNTED = 3;

/**
 * A long list of rows, each with a `key`, that are tapped in place. Rows aren't recycled as the
 * recipe lists' are, so a row's state and focus stay with its own line or meal.
 */
export default function RowList(props) {
  return <FlatList initialNumToRender={8} windowSize={SCREENS_MOUNTED} {...props} />;
}
