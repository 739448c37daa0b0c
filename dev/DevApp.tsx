import AppRoot from '@/components/AppRoot';

import { createDevServices } from './createDevServices';
import DevPanelHost from './panel/DevPanelHost';

export default function DevApp() {
  return (
    <DevPanelHost>
      <AppRoot createServices={createDevServices} />
    </DevPanelHost>
  );
}
