import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import mark from '../../theme/mark.json';
import { Row } from '../layout/Stack';
import { Text } from './Text';

export function Logo({ size = 32, inverse }) {
  const { t } = useTranslation();
  const [ground, rope] = inverse ? [colors.inverse, colors.navy] : [colors.navy, colors.inverse];
  return (
    <Row gap={10}>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`} aria-hidden>
        <Rect width={mark.size} height={mark.size} rx={9} fill={ground} />
        <Path d={mark.path} fill="none" stroke={rope} strokeWidth={mark.strokeWidth} strokeLinecap="round" />
      </Svg>
      <Text variant="title" tone={inverse ? 'inverse' : 'ink'} style={{ fontSize: size * 0.62 }}>
        {t('appName')}
      </Text>
    </Row>
  );
}
