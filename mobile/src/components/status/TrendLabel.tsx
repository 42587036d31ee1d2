import type { Trend } from '@boiler/shared/status/trend';
import { t } from 'i18next';
import { colors, space } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const ARROWS: Record<Trend, IconName> = {
  rising: 'arrow-up-right',
  steady: 'arrow-right',
  falling: 'arrow-down-right',
};

export function TrendLabel({ trend, leading }: { trend: Trend; leading?: boolean }) {
  const color = leading ? colors.text : colors.secondary;
  return (
    <Row gap={space.xs}>
      <Icon name={ARROWS[trend]} size={leading ? 15 : 12} color={color} />
      <Text variant={leading ? 'hint' : 'caption'} weight="medium" color={color}>
        {t(`status.trend.${trend}`)}
      </Text>
    </Row>
  );
}
