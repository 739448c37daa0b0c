import AppRoot from '@/components/AppRoot';

import { createDevServices } from './createDevServices';

export default function DevApp() {
  return <AppRoot createServices={createDevServices} />;
}
