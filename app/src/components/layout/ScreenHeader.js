import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { OverflowMenu } from '../overlays/OverflowMenu';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';
import { useIsPhone, useIsSmallPhone } from './breakpoints';

export function ScreenHeader({ overline, title, onBack, actions = [], menu = [], accessory, style }) {
  const { t } = useTranslation();
  const isPhone = useIsPhone();
  const isSmallPhone = useIsSmallPhone();
  return (
    <Row gap={isSmallPhone ? 8 : 12} style={style}>
      {onBack && <IconButton icon="chevron-back" label={t('action.back')} onPress={onBack} />}
      <Stack gap={0} grow>
        {Boolean(overline) && (
          <Text variant="overline" lines={1}>
            {overline}
          </Text>
        )}
        <Text variant={isSmallPhone ? 'narrowTitle' : 'title'} level={1} lines={3}>
          {title}
        </Text>
      </Stack>
      <Row>
        {accessory}
        {actions
          .filter(Boolean)
          .map(({ primary, ...action }) =>
            isPhone ? (
              <IconButton key={action.label} {...action} />
            ) : (
              <Button key={action.label} kind={primary ? 'primary' : 'secondary'} compact {...action} />
            ),
          )}
        <OverflowMenu items={menu} />
      </Row>
    </Row>
  );
}
