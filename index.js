import { registerRootComponent } from 'expo';
import App from './App';
import './styles/browser.css';

registerRootComponent(App);
