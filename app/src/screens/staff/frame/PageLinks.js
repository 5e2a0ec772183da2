import { CommonActions, useLinkProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Icon, numberText, Row, Stack, Text, Touchable } from '../../../components';
import { useWorkCounts } from '../../../hooks/staff';
import { CONSOLE_GROUPS, consolePages } from '../../../navigation/consolePages';
import { radius, sizes, tones } from '../../../theme';

function PageLink({ name, counts, isCurrent, onOpen }) {
  const { t } = useTranslation();
  const { icon, label, work = [] } = consolePages[name];
  const link = useLinkProps({ screen: name, action: CommonActions.navigate(name, undefined, { pop: true }) });
  const count = work.reduce((sum, type) => sum + (counts[type] ?? 0), 0);
  const tone = isCurrent ? 'navy' : 'soft';

  function open(event) {
    onOpen();
    link.onPress(event);
  }

  return (
    <Touchable {...link} onPress={open} aria-current={isCurrent ? 'page' : undefined} style={styles.link}>
      <Row gap={10} style={[styles.row, isCurrent && styles.current]}>
        <Icon name={icon} size={18} tone={tone} />
        <Text strong grow tone={tone}>
          {t(label)}
        </Text>
        {count > 0 && <Badge tone="navy" label={numberText(count)} />}
      </Row>
    </Touchable>
  );
}

export function PageLinks({ current, onOpen }) {
  const { t } = useTranslation('staff');
  const counts = useWorkCounts();
  return (
    <Stack role="navigation" aria-label={t('frame.pages')} gap={14}>
      {CONSOLE_GROUPS.map((group) => (
        <Stack key={group} gap={0}>
          <Text variant="overline" style={styles.group}>
            {t(`frame.group.${group}`)}
          </Text>
          {Object.keys(consolePages)
            .filter((name) => consolePages[name].group === group)
            .map((name) => (
              <PageLink key={name} name={name} counts={counts} isCurrent={name === current} onOpen={onOpen} />
            ))}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: radius.control },
  row: { minHeight: sizes.touch, paddingHorizontal: 12, borderRadius: radius.control },
  current: { backgroundColor: tones.navy.ground },
  group: { paddingHorizontal: 12, paddingVertical: 4 },
});
