import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { clockTimeOf, CONSULTATION_LENGTHS } from '#domain/consultations.js';
import { currencyDecimals } from '#domain/currencies.js';
import {
  ActionBar,
  Card,
  CurrencyField,
  Grid,
  LoadedScreen,
  NumberField,
  Screen,
  Section,
  SelectField,
  Stack,
  TextField,
  toast,
} from '../../components';
import { useOperator, useOperatorForm } from '../../hooks/staff';
import { useLeaveWarning } from '../../offline/useLeaveWarning';
import { TimeZoneField } from '../profile/TimeZoneField';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({ value, label: dayjs().day(value).format('dddd') }));
const HALF_HOURS = Array.from({ length: 49 }, (_, index) => clockTimeOf(index * 30));

const TIME_OPTIONS = HALF_HOURS.map((time) => ({ value: time, label: time }));

function OperatorForm({ operator, ...screen }) {
  const { t } = useTranslation('staff');
  const { control, submit, refusal, formState } = useOperatorForm(operator, () => toast.success(t('operator.saved')));
  useLeaveWarning(formState.isDirty);
  const currency = useWatch({ control, name: 'currency' });
  const field = (name) => ({ control, name, label: t(`operator.${name}`) });
  const lengths = CONSULTATION_LENGTHS.map((count) => ({ value: count, label: t('operator.minutes', { count }) }));

  return (
    <Screen {...screen} footer={<ActionBar error={refusal} primary={{ label: t('action.save'), onPress: submit }} />}>
      <Grid columns={1} tabletColumns={1} deskColumns={2}>
        <Stack>
          <Section title={t('operator.contact')}>
            <Card>
              <TextField {...field('name')} kind="name" hint={t('operator.nameHint')} />
              <Grid columns={1} deskColumns={2}>
                <TextField {...field('email')} kind="email" optional />
                <TextField {...field('phone')} kind="phone" optional />
              </Grid>
              <TextField {...field('address')} multiline optional />
            </Card>
          </Section>
          <Section title={t('operator.banners')}>
            <Card>
              <Grid>
                <CurrencyField {...field('currency')} />
                <NumberField {...field('bannerDayPrice')} decimals={currencyDecimals(currency)} />
              </Grid>
              <TextField {...field('bankDetails')} multiline hint={t('operator.bankHint')} />
            </Card>
          </Section>
        </Stack>
        <Section title={t('operator.consultations')}>
          <Card>
            <SelectField {...field('consultationDays')} multiple options={WEEKDAYS} hint={t('operator.daysHint')} />
            <Grid>
              <SelectField {...field('consultationsFrom')} options={TIME_OPTIONS.slice(0, -1)} />
              <SelectField {...field('consultationsUntil')} options={TIME_OPTIONS.slice(1)} />
            </Grid>
            <TimeZoneField {...field('timeZone')} hint={t('operator.zoneHint')} />
            <SelectField {...field('consultationMinutes')} options={lengths} />
          </Card>
        </Section>
      </Grid>
    </Screen>
  );
}

export function OperatorPage() {
  const { t } = useTranslation('staff');
  const screen = { overline: t('frame.group.operator'), title: t('operator.title') };
  return (
    <LoadedScreen query={useOperator()} {...screen}>
      {/* Keyed, so that a saved copy never puts back what a colleague has changed since. */}
      {(operator) => <OperatorForm key={JSON.stringify(operator)} operator={operator} {...screen} />}
    </LoadedScreen>
  );
}
