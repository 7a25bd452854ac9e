import { useSyncExternalStore } from 'react';
import { isOnline, onConnectivityChange } from '../../api/connectivity';

export const useOnline = () => useSyncExternalStore(onConnectivityChange, isOnline);
