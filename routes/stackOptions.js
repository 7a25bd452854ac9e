import { Platform, StyleSheet, Text, useWindowDimensions } from 'react-native';
import IconButton from '../components/controls/IconButton';
import { colors, MAX_WIDTH, space, type } from '../styles/theme';

// A native header doesn't shorten a title that it didn't draw itself.
const ROOM_FOR_BUTTONS = 128;

function Title({ children }) {
  const maxWidth = Math.min(useWindowDimensions().width, MAX_WIDTH) - ROOM_FOR_BUTTONS;
  return (
    <Text
      role="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={[type.header, { maxWidth }]}
    >
      {children}
    </Text>
  );
}

// iOS keeps its own back button. Android's would go back twice on a double tap, and the browser's
// is also too small for a thumb.
const backButton = (navigation, route) =>
  navigation.getState().routes[0].key === route.key ? null : (
    <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} style={styles.back} />
  );

/** The `screenOptions` of every stack. */
export const stackOptions = ({ navigation, route }) => ({
  animation: 'slide_from_right',
  headerTitle: ({ children }) => <Title>{children}</Title>,
  headerTitleAlign: 'center',
  headerTintColor: colors.softInk,
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  ...(Platform.OS !== 'ios' && { headerLeft: () => backButton(navigation, route) }),
});

const styles = StyleSheet.create({ back: { marginLeft: space.xs } });
