import { Card, Divider, Grid, Icon, IconTile, Row, Stack, Text, useIsDesk } from '../../components';

const MOST_FACTS_ACROSS = 6;

function Place({ label, name, grow }) {
  return (
    <Stack gap={0} grow={grow} style={{ flexShrink: 1 }}>
      <Text variant="overline">{label}</Text>
      <Text variant="heading">{name}</Text>
    </Stack>
  );
}

/** Labelled figures side by side. One without a value is left out. */
export function FactGrid({ facts, deskColumns = MOST_FACTS_ACROSS }) {
  return (
    <Grid deskColumns={deskColumns}>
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

/** The head of a request, a shipment or a fixture: what goes, from where to where, and then `children`. */
export function RouteCard({ icon, title, subtitle, status, from, to, children }) {
  const isDesk = useIsDesk();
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
      <Row gap={isDesk ? 28 : 12} align="start">
        <Row gap={isDesk ? 28 : 8} grow={!isDesk} style={{ flexShrink: 1 }}>
          <Place {...from} grow={!isDesk} />
          <Icon name="arrow-forward" size={18} tone="navy" />
        </Row>
        <Place {...to} grow={!isDesk} />
      </Row>
      {children}
    </Card>
  );
}
