import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { chargeableWeight, CONTAINER_TYPES, FREIGHT_MODES, incotermsFor, takesContainers } from '#domain/freight.js';
import { parseQuantity } from '#domain/money.js';
import {
  ActionBar,
  ChipsField,
  DayField,
  deviceToday,
  Grid,
  LoadedScreen,
  MoreOptions,
  Notice,
  NumberField,
  PortField,
  quantityText,
  Screen,
  SelectField,
  SwitchField,
  TextField,
  usePortName,
} from '../../components';
import { useFreightRequest, useFreightRequestForm } from '../../hooks/freight';
import { MODE_ICONS } from './freightText';

const USUAL_CONTAINER = '40HC';

function ChargeableWeight({ control }) {
  const { t } = useTranslation('freight');
  const [weight, volume] = useWatch({ control, name: ['weightKg', 'volumeM3'] }).map(parseQuantity);
  if (!weight || !volume) return null;
  return (
    <Notice
      tone="navy"
      icon="scale"
      title={t('request.chargedAs', { weight: quantityText(chargeableWeight(weight, volume), 'kg') })}
    >
      {t('request.chargeableHint')}
    </Notice>
  );
}

function RequestForm({ earlierRequest, navigation }) {
  const { t } = useTranslation('freight');
  const portName = usePortName();
  const form = useFreightRequestForm(earlierRequest, ({ id }) => navigation.replace('FreightRequest', { id }));
  const { control, setValue, getValues, formState } = form;
  const [mode, containerType, dangerousGoods, incoterm, packages, note] = useWatch({
    control,
    name: ['mode', 'containerType', 'dangerousGoods', 'incoterm', 'packages', 'note'],
  });

  function setContainers(hasContainers) {
    setValue('containerType', hasContainers ? (containerType ?? USUAL_CONTAINER) : null);
    setValue('containerCount', hasContainers ? (getValues('containerCount') ?? 1) : null);
    form.clearErrors(['containerCount', 'volumeM3']);
  }

  function suitFieldsTo(nextMode) {
    if (!takesContainers(nextMode)) setContainers(false);
    if (!incotermsFor(nextMode).includes(incoterm)) setValue('incoterm', null);
    if (mode !== 'ocean' || nextMode === 'ocean') return;
    for (const place of ['origin', 'destination']) if (getValues(place)) setValue(place, portName(getValues(place)));
  }

  const place = (name) =>
    mode === 'ocean' ? (
      <PortField control={control} name={name} label={t(`request.${name}Port`)} />
    ) : (
      <TextField
        control={control}
        name={name}
        icon="location"
        label={t(`request.${name}`)}
        placeholder={t(`placeHint.${mode}`)}
      />
    );

  return (
    <Screen
      width="form"
      overline={t('menu.Freight')}
      title={t('request.new')}
      footer={
        <ActionBar
          error={form.refusal}
          note={t('request.audience')}
          primary={{ label: t('request.send'), onPress: form.submit }}
        />
      }
    >
      <ChipsField
        control={control}
        name="mode"
        label={t('request.mode')}
        options={FREIGHT_MODES.map((value) => ({ value, label: t(`mode.${value}`), icon: MODE_ICONS[value] }))}
        onChange={suitFieldsTo}
      />
      <Grid columns={1} deskColumns={2}>
        {place('origin')}
        {place('destination')}
        <TextField control={control} name="cargo" label={t('bids:cargo')} placeholder={t('request.cargoHint')} />
        <DayField control={control} name="readyDate" min={deviceToday()} label={t('request.readyOn')} />
      </Grid>
      {takesContainers(mode) && (
        <ChipsField
          label={t('request.load')}
          options={[
            { value: false, label: t('request.loose') },
            { value: true, label: t('request.fullContainers') },
          ]}
          value={Boolean(containerType)}
          onChange={setContainers}
        />
      )}
      {Boolean(containerType) && (
        <Grid>
          <SelectField
            control={control}
            name="containerType"
            label={t('request.containerType')}
            options={CONTAINER_TYPES.map((value) => ({ value, label: t(`container.${value}`) }))}
          />
          <NumberField control={control} name="containerCount" integer label={t('request.containerCount')} />
        </Grid>
      )}
      <Grid>
        <NumberField control={control} name="weightKg" label={t('request.weight')} suffix={t('unit.kg')} />
        <NumberField
          control={control}
          name="volumeM3"
          optional={Boolean(containerType)}
          label={t('request.volume')}
          suffix={t('unit.m3')}
        />
      </Grid>
      {mode === 'air' && <ChargeableWeight control={control} />}
      <SwitchField
        control={control}
        name="dangerousGoods"
        label={t('request.dangerousGoods')}
        hint={t('request.dangerousHint')}
      />
      {dangerousGoods && (
        <TextField
          control={control}
          name="dangerousGoodsDetails"
          optional
          label={t('request.dangerousDetails')}
          placeholder={t('request.dangerousExample')}
        />
      )}
      <MoreOptions summary={t('request.moreSummary')} open={incoterm || packages || note || formState.errors.packages}>
        <Grid>
          <SelectField
            control={control}
            name="incoterm"
            optional
            label={t('request.incoterm')}
            options={incotermsFor(mode).map((value) => ({ value, label: value, note: t(`incoterm.${value}`) }))}
          />
          <NumberField control={control} name="packages" integer optional label={t('request.packages')} />
        </Grid>
        <TextField
          control={control}
          name="note"
          multiline
          optional
          label={t('bids:note')}
          hint={t('request.noteHint')}
        />
      </MoreOptions>
    </Screen>
  );
}

export function FreightRequestEditorScreen({ route, navigation }) {
  const { t } = useTranslation('freight');
  const earlierId = route.params?.like;
  const earlier = useFreightRequest(earlierId);
  if (!earlierId) return <RequestForm navigation={navigation} />;
  return (
    <LoadedScreen query={earlier} title={t('request.new')} width="form">
      {(request) => <RequestForm earlierRequest={request} navigation={navigation} />}
    </LoadedScreen>
  );
}
