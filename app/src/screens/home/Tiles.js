import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Grid, Section, StatTile, useIsPhone } from '../../components';

const ICONS = {
  requests: 'document-text',
  drafts: 'create',
  quotes: 'pricetags',
  quotesReceived: 'git-compare',
  orders: 'cube',
  invoices: 'receipt',
  toQuote: 'file-tray',
  shipments: 'navigate',
  offers: 'compass',
  fixtures: 'ribbon',
  listings: 'boat',
  points: 'trophy',
};

const orders = { note: 'open', detail: 'ordersDueSoon', to: ['Orders', { status: 'open' }] };
const shipments = { note: 'open', to: ['Shipments'] };
const points = { note: 'balance', detail: 'rank', to: ['Rewards'] };

// Each tile is named after its count. Its `detail` is a further count, which replaces the `note` unless either is 0.
const TILES = {
  owner: {
    requests: { note: 'open', detail: 'requestsUnquoted', to: ['Requests'] },
    quotes: { note: 'toDecide', detail: 'quotesExpiring', to: ['Requests', { status: 'quoted' }] },
    orders,
    shipments,
    offers: { note: 'offered', to: ['CharterOffers'] },
    points,
  },
  crew: {
    drafts: { note: 'notSent', detail: 'draftsWithOffice', to: ['Requests', { status: 'draft' }] },
    requests: { note: 'open', to: ['Requests'] },
    orders,
    points,
  },
  supplier: {
    requests: { note: 'new', to: ['Inbox', { state: 'new' }] },
    quotes: { note: 'sent', to: ['Inbox', { state: 'quoted' }] },
    orders,
    invoices: { note: 'unpaid', detail: 'invoicesOverdue', to: ['Invoices', { state: 'due' }] },
    shipments,
    points,
  },
  forwarder: {
    toQuote: { note: 'freight', to: ['Freight', { view: 'new' }] },
    quotes: { note: 'sent', to: ['Freight', { view: 'quoted' }] },
    requests: { note: 'ownFreight', to: ['Freight', { view: 'own' }] },
    quotesReceived: { note: 'toDecide', to: ['Freight', { view: 'own', status: 'open' }] },
    shipments,
    points,
  },
  charterer: {
    requests: { note: 'open', to: ['CharterRequests'] },
    offers: { note: 'toDecide', to: ['CharterRequests', { status: 'open' }] },
    fixtures: { note: 'fixed', to: ['Fixtures', { status: 'fixed' }] },
    listings: { note: 'listed', to: ['CharterMarket', { tab: 'listings' }] },
    shipments,
    points,
  },
};

export function Tiles({ role, counts }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tiles = (
    <Grid gap={10}>
      {Object.entries(TILES[role]).map(
        ([name, { note, detail, to }]) =>
          name in counts && (
            <StatTile
              key={name}
              label={t(`tile.${name}`)}
              icon={ICONS[name]}
              value={counts[name]}
              note={
                counts[name] > 0 && counts[detail] > 0
                  ? t(`note.${detail}`, { count: counts[detail] })
                  : t(`note.${note}`)
              }
              onPress={to && (() => navigation.navigate(...to))}
            />
          ),
      )}
    </Grid>
  );
  return useIsPhone() ? tiles : <Section title={t('tiles')}>{tiles}</Section>;
}
