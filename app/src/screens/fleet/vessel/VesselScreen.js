import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Card,
  Columns,
  confirm,
  Facts,
  joinFacts,
  LoadedScreen,
  Notice,
  Screen,
  Section,
} from '../../../components';
import { useRemoveVessel, useVessel } from '../../../hooks/fleet';
import { usePortCalls } from '../../../hooks/portCalls';
import { useRole } from '../../../navigation/useRole';
import { RecordStatus } from '../../../offline/RecordStatus';
import { VesselCharters } from '../../charter/VesselCharters';
import { isStillToCome, judgedBy } from '../OrderRow';
import { dwtText, flagText, typeText } from '../particulars';
import { DueAtCall, OpenOrders, OpenRequests } from './openWork';
import { PortCalls } from './PortCalls';
import { Spend } from './Spend';

function Particulars({ vessel }) {
  const { t } = useTranslation('fleet');
  return (
    <Section title={t('vessel.particulars')}>
      <Card>
        <Facts
          items={[
            { label: t('vessel.status'), value: <RecordStatus record={vessel} /> },
            { label: t('vessel.imo'), value: vessel.imo, mono: true },
            { label: t('vessel.type'), value: typeText(vessel) },
            { label: t('vessel.flag'), value: flagText(vessel) },
            { label: t('vessel.dwt'), value: dwtText(vessel) },
            { label: t('vessel.crew'), value: vessel.crewCount || null },
          ]}
        />
      </Card>
    </Section>
  );
}

/** An order that is tied to no call is due at the next one if it goes to that port. */
const isDueAt = (call, order) =>
  Boolean(call) && isStillToCome(order) && (order.portCall ? order.portCall.id === call.id : order.port === call.port);

function VesselPage({ vessel, calls, onRefresh, navigation }) {
  const { t } = useTranslation('fleet');
  const isOffice = useRole().role !== 'crew';
  const removal = useRemoveVessel();
  const { id, name, crewCount } = vessel;
  const [nextCall] = calls.items;
  const orders = judgedBy(calls.items, vessel.orders);
  const due = orders.filter((order) => isDueAt(nextCall, order));
  const atRiskCount = orders.filter(({ atRisk }) => atRisk).length;

  async function remove() {
    const message =
      crewCount > 0 ? `${t('remove.message')} ${t('remove.crew', { count: crewCount })}` : t('remove.message');
    if (
      !(await confirm({
        title: t('remove.title', { name }),
        message,
        confirmLabel: t('remove.action'),
        destructive: true,
      }))
    )
      return;
    if ((await removal.send(vessel)).status !== 'refused') navigation.navigate('Fleet');
  }

  const requestStores = {
    label: t('vessel.requestStores'),
    onPress: () => navigation.navigate('RequestEditor', { vesselId: id, ...(nextCall && { portCallId: nextCall.id }) }),
  };
  const addCall = isOffice && { label: t('call.add'), onPress: () => navigation.navigate('PortCall', { id }) };
  const side = (
    <>
      <Particulars vessel={vessel} />
      {isOffice && !vessel.isUnsent && <Spend vesselId={id} />}
      {isOffice && <VesselCharters vessel={vessel} />}
    </>
  );

  return (
    <Screen
      overline={joinFacts(typeText(vessel), t('vessel.imoValue', { imo: vessel.imo }))}
      title={name}
      actions={[
        isOffice && { label: t('form.edit'), icon: 'create', onPress: () => navigation.navigate('EditVessel', { id }) },
      ]}
      menu={[isOffice && { label: t('remove.action'), icon: 'trash', destructive: true, onPress: remove }]}
      footer={<ActionBar primary={requestStores} secondary={addCall} />}
      onRefresh={onRefresh}
    >
      {atRiskCount > 0 && (
        <Notice tone="red" title={t('vessel.missing', { count: atRiskCount })}>
          {isOffice && t('vessel.missingHelp', { count: atRiskCount })}
        </Notice>
      )}
      <Columns side={side}>
        <PortCalls vesselId={id} coming={calls} orders={orders} canChange={isOffice} />
        {nextCall && orders.length > 0 && <DueAtCall call={nextCall} orders={due} />}
        <OpenOrders vesselId={id} orders={orders.filter((order) => !due.includes(order))} areOthers={due.length > 0} />
        <OpenRequests vesselId={id} requests={vessel.requests} calls={calls.items} />
      </Columns>
    </Screen>
  );
}

export function VesselScreen({ route, navigation }) {
  const { t } = useTranslation('fleet');
  const query = useVessel(route.params.id);
  const calls = usePortCalls(route.params.id);
  const refresh = () => Promise.all([query.refetch(), calls.refetch()]);
  return (
    <LoadedScreen query={query} title={t('vessel.vessel')}>
      {(vessel) => <VesselPage vessel={vessel} calls={calls} onRefresh={refresh} navigation={navigation} />}
    </LoadedScreen>
  );
}
