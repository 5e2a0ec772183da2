import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  Grid,
  Icon,
  IconTile,
  MoreOptions,
  Row,
  Stack,
  Text,
  useIsDesk,
  useIsPhone,
} from '../../components';

const MOST_FACTS_ACROSS = 6;

function Place({ label, name }) {
  return (
    <Stack gap={0} style={styles.shrink}>
      <Text variant="overline">{label}</Text>
      <Text variant="heading">{name}</Text>
    </Stack>
  );
}

/** Labelled figures side by side. One without a value is left out. */
export function FactGrid({ facts, deskColumns = MOST_FACTS_ACROSS }) {
  return (
    <Grid tabletColumns={2} deskColumns={deskColumns}>
      {facts
        .filter((fact) => fact?.value)
        .map(({ label, value, tone }) => (
          <Stack key={label} gap={0}>
            <Text variant="overline">{label}</Text>
            <Text strong selectable tone={tone}>
              {value}
            </Text>
          </Stack>
        ))}
    </Grid>
  );
}

/**
 * The head of a request, a shipment or a fixture: what goes, from where to where, and then `children`.
 * With `isCollapsed`, a phone shows `children` only on request.
 */
export function RouteCard({ icon, title, subtitle, status, from, to, isCollapsed, children }) {
  const { t } = useTranslation('bids');
  const isDesk = useIsDesk();
  const isPhone = useIsPhone();
  const route = (
    <Row gap={isDesk ? 28 : 6} align="start" wrap>
      <Row gap={isDesk ? 28 : 8} justify="between" style={isDesk ? styles.shrink : styles.phoneOrigin}>
        <Place {...from} />
        <Icon name="arrow-forward" size={18} tone="navy" />
      </Row>
      <Place {...to} />
    </Row>
  );
  const collapsedDetails = (
    <Stack style={styles.toggle}>
      <MoreOptions label={t('details')}>
        <Stack style={styles.details}>{children}</Stack>
      </MoreOptions>
    </Stack>
  );

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={icon} tone="navy" />
        <Stack gap={1} grow>
          <Text strong>{title}</Text>
          {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
        </Stack>
        {status}
      </Row>
      <Divider />
      {route}
      {isCollapsed && isPhone ? collapsedDetails : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  // Half the row, like the facts below it, unless a long name needs more.
  phoneOrigin: { flexShrink: 1, minWidth: '50%', paddingRight: 6 },
  // The toggle's touch target is taller than its text.
  toggle: { marginVertical: -8 },
  details: { paddingBottom: 8 },
});
