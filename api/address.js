import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

// In development the API runs on the computer that serves the JavaScript bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const API_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  `http://${developmentHost}:${DEFAULT_PORT}`;
