import { Image } from 'react-native';

const CORNER_RADIUS_RATIO = 0.225;

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('../../../assets/brand-mark.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
