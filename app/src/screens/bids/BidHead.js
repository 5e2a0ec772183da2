import { Badge, Row, Stack, StatusBadge, Text, Tick } from '../../components';
import { PartyStanding } from './PartyCard';

/** What makes a bid's card or column a radio button, where it can be chosen. */
export const radioProps = (bid, { chosen, choose, canChoose }) =>
  canChoose(bid) && { role: 'radio', 'aria-checked': bid === chosen, onPress: () => choose(bid.id) };

/** Who bids, how they are rated, and how the bid stands out. `view` is what the comparison's `describe` gave. */
export function BidHead({ bid, view, choice }) {
  const marks = view.marks.filter(Boolean);
  return (
    <Stack gap={6}>
      <Row align="start">
        <Stack gap={1} grow>
          <Text strong>{view.title}</Text>
          {Boolean(view.subtitle) && <Text variant="small">{view.subtitle}</Text>}
          <PartyStanding party={view.party} />
        </Stack>
        {choice.canChoose(bid) && <Tick checked={bid === choice.chosen} />}
      </Row>
      {(marks.length > 0 || !view.isLive) && (
        <Row gap={4} wrap>
          {!view.isLive && <StatusBadge status={bid.status} />}
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </Row>
      )}
      {Boolean(bid.obstacle) && (
        <Text variant="small" tone="red">
          {bid.obstacle}
        </Text>
      )}
    </Stack>
  );
}

export function BidFigure({ view, align }) {
  return (
    <Stack gap={0}>
      <Text variant="large" mono strong align={align}>
        {view.figure}
      </Text>
      {Boolean(view.figureNote) && (
        <Text variant="small" align={align}>
          {view.figureNote}
        </Text>
      )}
    </Stack>
  );
}
