import { registerRootComponent } from 'expo';
import App from './App';
import './components/platformSetup';

registerRootComponent(App);
