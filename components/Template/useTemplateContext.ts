import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';
import type { TemplateContext } from '@/templates/fields';

export function useTemplateContext(): TemplateContext {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const today = useToday();
  return useMemo(() => ({ t, language, today }), [t, language, today]);
}
