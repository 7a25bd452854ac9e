import { InteractionManager } from 'react-native';
import '../../styles/browser.css';

const BATCH_LIMIT_MS = 16;

// A FlatList waits for an idle moment to draw more rows, and gets none for as long as the user
// keeps scrolling. With a deadline it uses a timer instead.
InteractionManager.setDeadline(BATCH_LIMIT_MS);
