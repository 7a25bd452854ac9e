import { registerRootComponent } from 'expo';
import App from './App';
import './components/app/platformSetup';

registerRootComponent(App);
