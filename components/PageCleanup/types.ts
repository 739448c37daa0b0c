import type { PageSettings } from '@/types/page';
import type { Photo } from '@/types/photo';

export interface PageEditorProps {
  photo: Photo;
  settings: PageSettings;
  onChange: (settings: PageSettings) => void;
}
