import { literal } from 'sequelize';

/** In SQL over the table `orders`: goods are still to come. */
export const STILL_TO_COME_SQL = `(orders."cancelledAt" IS NULL AND orders."linesDelivered" < orders."lineCount")`;

/** `isAtRisk` in SQL over the table `orders`. It needs no join. */
export const AT_RISK_SQL = `(${STILL_TO_COME_SQL} AND EXISTS (
  SELECT 1 FROM port_calls tied WHERE tied.id = orders."portCallId"
  AND (tied.port <> orders.port OR orders."expectedOn" > substr(tied.etd, 1, 10))))`;

/** A condition on orders: those that will miss the ship. */
export const ordersAtRisk = () => literal(AT_RISK_SQL);
