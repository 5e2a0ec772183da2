import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Tick } from '../controls/Tick';
import { Row, Stack } from '../layout/Stack';
import { useIsPhone } from '../layout/breakpoints';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const MOST_LABELS_ON_A_PHONE = 4;

function StepMark({ state }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`step.${state}`)}>
      {state === 'current' && <View style={[styles.mark, styles.current]} />}
      {state === 'stopped' && (
        <View style={[styles.mark, styles.stopped]}>
          <Icon name="close" size={15} tone="inverse" />
        </View>
      )}
      {(state === 'done' || state === 'todo') && <Tick checked={state === 'done'} />}
    </View>
  );
}

/** How far a record has come, from left to right. `current` is an index into the labels in `steps`. */
export function Stepper({ steps, current }) {
  const { t } = useTranslation();
  const showsEveryLabel = !useIsPhone() || steps.length <= MOST_LABELS_ON_A_PHONE;
  const last = steps.length - 1;
  const stateOf = (index) => (index > current ? 'todo' : index < current || index === last ? 'done' : 'current');
  const lineTo = (index) => [
    styles.link,
    index <= current && styles.reached,
    (index === 0 || index > last) && styles.unseen,
  ];

  return (
    <Stack gap={8}>
      <Row gap={0} align="start" role="list">
        {steps.map((label, index) => (
          <Stack key={label} gap={6} grow role="listitem" aria-label={label}>
            <Row gap={0}>
              <View style={lineTo(index)} />
              <StepMark state={stateOf(index)} />
              <View style={lineTo(index + 1)} />
            </Row>
            {showsEveryLabel && (
              <Text variant="small" align="center" strong={index === current} tone={index > current ? 'faint' : 'ink'}>
                {label}
              </Text>
            )}
          </Stack>
        ))}
      </Row>
      {!showsEveryLabel && (
        <Row justify="between">
          <Text strong>{steps[current]}</Text>
          {current < last && <Text variant="small">{t('step.next', { step: steps[current + 1] })}</Text>}
        </Row>
      )}
    </Stack>
  );
}

/** What happened and what is still to come, from top to bottom. */
export function Timeline({ items }) {
  return (
    <View role="list">
      {items.map(({ title, time, note, state = 'done' }, index) => {
        const isLast = index === items.length - 1;
        return (
          <Row key={index} gap={10} align="stretch" role="listitem">
            <Stack gap={0} align="center">
              <StepMark state={state} />
              {!isLast && <View style={styles.rail} />}
            </Stack>
            <Stack gap={0} grow style={!isLast && styles.entry}>
              <Row align="baseline">
                <Text strong grow tone={state === 'todo' ? 'faint' : 'ink'}>
                  {title}
                </Text>
                {Boolean(time) && <Text variant="small">{time}</Text>}
              </Row>
              {Boolean(note) && <Text variant="small">{note}</Text>}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  current: { borderWidth: 6, borderColor: colors.navy },
  stopped: { backgroundColor: colors.red },
  link: { flex: 1, height: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.navy },
  unseen: { opacity: 0 },
  rail: { flex: 1, width: 2, backgroundColor: colors.line },
  entry: { paddingBottom: 12 },
});
