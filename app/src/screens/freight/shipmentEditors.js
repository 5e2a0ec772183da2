import { useTranslation } from 'react-i18next';
import { reportableSteps } from '#domain/shipments.js';
import {
  ActionBar,
  ChoiceField,
  DayTimeField,
  deviceToday,
  Grid,
  joinFacts,
  LoadedScreen,
  Screen,
  TextField,
} from '../../components';
import { useMilestoneForm, useShipment, useTransportForm } from '../../hooks/freight';
import { routeText } from './freightText';

function FormScreen({ shipment, form, title, saveLabel, note, children }) {
  return (
    <Screen
      width="form"
      overline={joinFacts(shipment.reference, routeText(shipment))}
      title={title}
      footer={<ActionBar error={form.refusal} note={note} primary={{ label: saveLabel, onPress: form.submit }} />}
    >
      {children}
    </Screen>
  );
}

function MilestoneForm({ shipment, onDone }) {
  const { t } = useTranslation('freight');
  const form = useMilestoneForm(shipment, onDone);
  const { control } = form;
  const steps = reportableSteps(shipment.step).map((value) => ({
    value,
    label: t(`status.${value}`),
    note: value === shipment.step && t('milestone.sameStep'),
  }));
  return (
    <FormScreen
      {...{ shipment, form }}
      title={t('milestone.add')}
      saveLabel={t('milestone.save')}
      note={t('milestone.forwardOnly')}
    >
      <ChoiceField control={control} name="status" label={t('milestone.step')} options={steps} />
      <Grid columns={1} deskColumns={2}>
        <TextField control={control} name="place" optional icon="location" label={t('milestone.place')} />
        <DayTimeField
          control={control}
          name="at"
          optional
          max={deviceToday()}
          label={t('milestone.when')}
          hint={t('milestone.whenHint')}
        />
      </Grid>
      <TextField control={control} name="note" multiline optional label={t('bids:note')} />
    </FormScreen>
  );
}

function TransportForm({ shipment, onDone }) {
  const { t } = useTranslation('freight');
  const form = useTransportForm(shipment, onDone);
  const { control } = form;
  return (
    <FormScreen
      {...{ shipment, form }}
      title={t('transport.edit')}
      saveLabel={t('action.save')}
      note={t('transport.announced')}
    >
      <DayTimeField
        control={control}
        name="eta"
        optional
        label={t('shipment.eta')}
        hint={t('transport.etaHint', { place: shipment.destinationName })}
      />
      <Grid columns={1} deskColumns={2}>
        <TextField control={control} name="carrier" kind="name" optional label={t('shipment.carrier')} />
        <TextField
          control={control}
          name="documentNumber"
          kind="code"
          optional
          label={t(`documentNumber.${shipment.mode}`)}
        />
      </Grid>
    </FormScreen>
  );
}

function ShipmentEditor({ Form, route, navigation }) {
  const { t } = useTranslation('freight');
  return (
    <LoadedScreen query={useShipment(route.params.id)} title={t('shipment.title')} width="form">
      {(shipment) => <Form shipment={shipment} onDone={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}

export const MilestoneEditorScreen = (screen) => <ShipmentEditor Form={MilestoneForm} {...screen} />;

export const TransportEditorScreen = (screen) => <ShipmentEditor Form={TransportForm} {...screen} />;
