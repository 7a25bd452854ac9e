import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

// `npm run phone` sets EXPO_PUBLIC_API_URL. Without it, only Expo Go tells the app which computer
// serves its JavaScript.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const API_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  `http://${developmentHost}:${DEFAULT_PORT}`;
