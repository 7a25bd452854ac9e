import { Platform } from 'react-native';

/**
 * The style for a row of a long list, whose content is usually about `height` high. Without it, a
 * browser lays out, paints and hit-tests the rows that are off the screen, on every tap.
 */
export const skipOffScreen = (height) =>
  Platform.select({
    web: {
      contentVisibility: 'auto',
      containIntrinsicSize: `auto ${height}px`,
      // Shadows and focus rings reach outside the row.
      overflowClipMargin: '8px',
    },
  });
