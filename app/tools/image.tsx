import ImageScreen from '@/components/ImageScreen/ImageScreen';

export default function ImageRoute() {
  return <ImageScreen tool="image" />;
}
