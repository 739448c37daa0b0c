import { useTranslation } from 'react-i18next';

import type { WordBook } from '@/study/english/content';

export function useBookName(book: WordBook): string {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? book.englishName : book.name;
}
