import {createRoot} from 'react-dom/client';
import {createDeviceControlsStore} from './device-controls';
import {Preview} from './panel/Preview';

createRoot(document.getElementById('root') ?? document.body).render(
  <Preview controlsStore={createDeviceControlsStore()} />,
);
