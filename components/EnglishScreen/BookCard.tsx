import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SelectionMark from '@/components/ui/SelectionMark';
import Stepper from '@/components/ui/Stepper';
import { useWordBookSettings } from '@/hooks/useWordBookSettings';
import { getWordBook, loadWordBooks } from '@/study/english/content';
import { MAX_DAILY_QUOTA, MIN_DAILY_QUOTA } from '@/study/english/wordPlan';

import BookProgress from './BookProgress';

/** The current word book with its daily quota, and the sheet that lists every book. */
export default function BookCard() {
  const { t } = useTranslation();
  const { bookId, dailyQuota, selectBook, setDailyQuota } = useWordBookSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(selectedBookId: string) {
    setIsSheetOpen(false);
    selectBook(selectedBookId);
  }

  return (
    <Card>
      <BookProgress
        book={getWordBook(bookId)}
        accessory={
          <Button
            label={t('english.changeBook')}
            variant="text"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <Stepper
        label={t('english.dailyQuota')}
        value={dailyQuota}
        min={MIN_DAILY_QUOTA}
        max={MAX_DAILY_QUOTA}
        step={5}
        onChange={setDailyQuota}
      />
      <BottomSheet
        title={t('english.books')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {loadWordBooks().map((book) => (
          <Card
            key={book.id}
            role="radio"
            aria-checked={book.id === bookId}
            isSelected={book.id === bookId}
            onPress={() => handleSelect(book.id)}
          >
            <BookProgress
              book={book}
              accessory={<SelectionMark isSelected={book.id === bookId} />}
            />
          </Card>
        ))}
      </BottomSheet>
    </Card>
  );
}
