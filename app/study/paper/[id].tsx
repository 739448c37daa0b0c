import { Redirect, useLocalSearchParams } from 'expo-router';

import PaperScreen from '@/components/PaperScreen/PaperScreen';
import { useAppSelector } from '@/hooks/redux';
import { selectCachedPaper } from '@/redux/papersSlice';

export default function PaperRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const paper = useAppSelector((state) => selectCachedPaper(state, id));
  return paper ? <PaperScreen key={paper.path} paper={paper} /> : <Redirect href="/study/papers" />;
}
