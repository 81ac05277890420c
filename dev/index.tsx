import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { Preview } from './components/preview';
import { startPreview } from './runtime/start-preview';
import './styles/page.css';
import './styles/phone.css';
import './styles/simulator.css';

const startupStore = startPreview();

registerRootComponent(() => <Preview startupStore={startupStore} />);
