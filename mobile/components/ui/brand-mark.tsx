import { Image } from 'react-native';
import mark from '@/assets/images/mark.png';

export function BrandMark({ size = 56 }: { size?: number }) {
  return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}
