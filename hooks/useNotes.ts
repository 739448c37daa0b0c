import { useCallback } from 'react';

import { loadNotes } from '@/redux/notesSlice';

import { useAppDispatch, useAppSelector } from './redux';
import { useAsyncValue } from './useAsyncValue';

/** Reads the notes from the database on first use. `notes` is undefined until then. */
export function useNotes() {
  const dispatch = useAppDispatch();
  const { items, isLoaded } = useAppSelector((state) => state.notes);
  const query = useAsyncValue(
    useCallback(async () => {
      if (!isLoaded) await dispatch(loadNotes()).unwrap();
    }, [dispatch, isLoaded]),
  );
  return { notes: isLoaded ? items : undefined, query };
}
