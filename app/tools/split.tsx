import ImageScreen from '@/components/ImageScreen/ImageScreen';

export default function SplitRoute() {
  return <ImageScreen tool="split" />;
}
