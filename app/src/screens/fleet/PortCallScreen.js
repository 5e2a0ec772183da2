import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isLocalTime } from '#domain/days.js';
import {
  ActionBar,
  confirm,
  DayTimeField,
  EmptyState,
  Grid,
  ListCard,
  LoadedScreen,
  MoreOptions,
  Notice,
  PortField,
  Screen,
  Section,
  Text,
  TextField,
  usePortName,
} from '../../components';
import { useVessel } from '../../hooks/fleet';
import { usePortCallForm, usePortCalls, useRemovePortCall } from '../../hooks/portCalls';
import { isStillToCome, judgedBy, OrderRow } from './OrderRow';

/** The call's orders as they would stand if what is typed were saved. */
function EffectOnOrders({ vessel, call, control, portName }) {
  const { t } = useTranslation('fleet');
  const typed = useWatch({ control });
  const port = typed.port ?? call.port;
  const moved = { ...call, port, portName: portName(port), etd: isLocalTime(typed.etd ?? '') ? typed.etd : call.etd };
  const orders = judgedBy([moved], vessel.orders).filter((order) => order.portCall === moved && isStillToCome(order));
  if (orders.length === 0) return null;

  const count = orders.filter(({ atRisk }) => atRisk).length;
  return (
    <Section title={t('call.orders')}>
      {count > 0 && <Notice tone="red" title={t('vessel.missing', { count })} />}
      <ListCard>
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </ListCard>
    </Section>
  );
}

function PortCallForm({ vessel, call, isReopened, onDone }) {
  const { t } = useTranslation('fleet');
  const portName = usePortName();
  const { control, ...form } = usePortCallForm({ vessel, call, portName, isReopened, onDone });
  const removal = useRemovePortCall();
  const hasDetails = ['berth', 'agent', 'agentPhone'].some((name) => call?.[name] || form.formState.errors[name]);

  async function remove() {
    const title = t('call.removeTitle', { port: call.portName });
    if (
      !(await confirm({ title, message: t('call.removeMessage'), confirmLabel: t('call.remove'), destructive: true }))
    )
      return;
    if ((await removal.send(vessel, call.id)).status !== 'refused') onDone();
  }

  return (
    <Screen
      width="form"
      overline={vessel.name}
      title={t(call ? 'call.edit' : 'call.add')}
      actions={[call && { label: t('call.remove'), icon: 'trash', onPress: remove }]}
      footer={
        <ActionBar
          error={form.refusal}
          note={call && t('call.told')}
          primary={{ label: t('call.save'), onPress: form.submit }}
        />
      }
    >
      <PortField control={control} name="port" label={t('call.port')} />
      <Grid columns={1} deskColumns={2}>
        <DayTimeField
          control={control}
          name="eta"
          label={t('call.eta')}
          hint={t('call.etaHint')}
          onChange={form.onEtaChange}
        />
        <DayTimeField
          control={control}
          name="etd"
          label={t('call.etd')}
          hint={call && t('call.etdHint')}
          onChange={form.onEtdChange}
        />
      </Grid>
      {call && <EffectOnOrders {...{ vessel, call, control, portName }} />}
      <MoreOptions label={t('call.berthAndAgent')} open={hasDetails}>
        <TextField control={control} name="berth" optional label={t('call.berth')} />
        <Grid columns={1} deskColumns={2}>
          <TextField control={control} name="agent" optional label={t('call.agent')} />
          <TextField control={control} name="agentPhone" kind="phone" optional label={t('call.agentPhone')} />
        </Grid>
        <Text variant="small">{t('call.privacy')}</Text>
      </MoreOptions>
    </Screen>
  );
}

/** Reads like one record. A ship that is delayed has a call that is already past, and still has to be moved. */
function useCallToEdit(vesselId, callId) {
  const lists = [usePortCalls(callId && vesselId), usePortCalls(callId && vesselId, 'past')];
  const call = lists.flatMap(({ items }) => items).find(({ id }) => id === callId);
  const unread = !call && lists.find(({ isLoading, error }) => isLoading || error);
  return unread || { data: call ?? null };
}

export function PortCallScreen({ route, navigation }) {
  const { t } = useTranslation('fleet');
  const { id, callId, writeId } = route.params;
  const vessel = useVessel(id);
  const call = useCallToEdit(id, callId);
  const goBack = () => navigation.goBack();
  const frame = { width: 'form', title: t(callId ? 'call.edit' : 'call.add') };

  return (
    <LoadedScreen query={vessel.data ? call : vessel} {...frame}>
      {(found) =>
        callId && !found ? (
          <Screen {...frame}>
            <EmptyState
              icon="location"
              title={t('call.gone')}
              action={{ label: t('call.toVessel'), onPress: goBack }}
            />
          </Screen>
        ) : (
          <PortCallForm vessel={vessel.data} call={found} isReopened={Boolean(writeId)} onDone={goBack} />
        )
      }
    </LoadedScreen>
  );
}
