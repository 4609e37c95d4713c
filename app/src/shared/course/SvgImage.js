import { SvgXml } from 'react-native-svg';

export function SvgImage({ svg, size }) {
  return <SvgXml xml={svg} width={size} height={size} />;
}
