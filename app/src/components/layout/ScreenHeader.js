import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { OverflowMenu } from '../overlays/OverflowMenu';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';
import { useIsDesk } from './useIsDesk';

// Below this width, a long word at the full title size does not fit between three buttons.
const FULL_TITLE_MIN_WIDTH = 360;

export function ScreenHeader({ overline, title, onBack, actions = [], menu = [], accessory, style }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const isNarrow = useWindowDimensions().width < FULL_TITLE_MIN_WIDTH;
  return (
    <Row gap={isNarrow ? 8 : 12} style={style}>
      {onBack && <IconButton icon="chevron-back" label={t('action.back')} onPress={onBack} />}
      <Stack gap={0} grow>
        {Boolean(overline) && (
          <Text variant="overline" lines={1}>
            {overline}
          </Text>
        )}
        <Text variant={isNarrow ? 'narrowTitle' : 'title'} level={1} lines={2}>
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
