import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { OverflowMenu } from '../overlays/OverflowMenu';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';
import { useIsDesk } from './useIsDesk';

export function ScreenHeader({ overline, title, onBack, actions = [], menu = [], accessory, style }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  return (
    <Row gap={12} style={style}>
      {onBack && <IconButton icon="chevron-back" label={t('action.back')} onPress={onBack} />}
      <Stack gap={0} grow>
        {Boolean(overline) && (
          <Text variant="overline" lines={1}>
            {overline}
          </Text>
        )}
        <Text variant="title" level={1} lines={2}>
          {title}
        </Text>
      </Stack>
      <Row>
        {accessory}
        {actions
          .filter(Boolean)
          .map(({ primary, ...action }) =>
            isDesk ? (
              <Button key={action.label} kind={primary ? 'primary' : 'secondary'} compact {...action} />
            ) : (
              <IconButton key={action.label} {...action} />
            ),
          )}
        <OverflowMenu items={menu} />
      </Row>
    </Row>
  );
}
