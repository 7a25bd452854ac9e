import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { registerRootComponent } from 'expo';
import App from './App';
// These act as they load, and a named import would wait for its first use (see babel.config.js).
import './api/alarms';
import './api/partnerSignIn';
import './components/app/platformSetup';

// Asked for now, the font is there for the first screen. If it fails, each icon asks again.
MaterialCommunityIcons.loadFont().catch(() => {});

registerRootComponent(App);
