import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BANNER_IMAGE, BANNER_TARGET_TYPES, bannerPrice, isPriceFixed, MAX_HEADLINE_LENGTH } from '#domain/banners.js';
import { sectionTitle } from '#domain/catalogueSections.js';
import { todayIn } from '#domain/days.js';
import { formatMoney, parseMoney } from '#domain/money.js';
import {
  ActionBar,
  ChipsField,
  Columns,
  DayRangeField,
  EmptyState,
  Field,
  formField,
  LoadedScreen,
  moneyText,
  Notice,
  PortField,
  Screen,
  SelectField,
  TextField,
  usePortName,
} from '../../components';
import { useBannerImage } from '../../hooks/adverts';
import { useBanner, useBannerForm, useBannerTerms } from '../../hooks/banners';
import { useSections } from '../../hooks/catalogue';
import { useSession } from '../../session/session';
import { FileSources } from '../documents/FileSources';
import { BannerCard } from './BannerCard';
import { daysText, priceText } from './bannerParts';
import { notOnSale } from './notOnSale';

const ImageField = formField(function ImageControl({ label, hint, error, onChange }) {
  return (
    <Field {...{ label, hint, error }}>
      <FileSources imagesOnly onPick={onChange} />
    </Field>
  );
});

function TargetField({ control, targetType }) {
  const { t } = useTranslation('banners');
  const sections = useSections();
  const field = { control, name: 'target', label: t(`target.${targetType}`), hint: t(`editor.${targetType}Hint`) };
  if (targetType === 'port') return <PortField {...field} />;
  const options = sections.items.map(({ category, title }) => ({ value: category, label: title }));
  return <SelectField {...field} icon="grid" options={options} source={sections} labelOf={sectionTitle} />;
}

/** What the server will ask, by the same rule. */
function priceOf({ dayPrice, currency }, dates) {
  const isKnown = dayPrice && dates.startDate && dates.endDate;
  return {
    currency,
    price: isKnown ? formatMoney(bannerPrice(parseMoney(dayPrice, currency), dates), currency) : null,
  };
}

function BannerForm({ banner, start, terms, onDone }) {
  const { t } = useTranslation('banners');
  const company = useSession((session) => session.company);
  const today = todayIn(company.timeZone);
  const portName = usePortName();
  const isPaidFor = banner && isPriceFixed(banner);

  const previewOf = ({ file: _file, ...fields }) => ({
    ...fields,
    ...(!isPaidFor && priceOf(terms, fields)),
    supplierName: company.name,
    targetName: fields.target && (fields.targetType === 'port' ? portName : sectionTitle)(fields.target),
  });
  const { control, setValue, submit, refusal } = useBannerForm({ id: banner?.id, start, previewOf, onDone });
  const values = useWatch({ control });
  const shown = { ...banner, ...previewOf(values), file: values.file };

  const reusedImage = useBannerImage(!banner && start.imageKey);
  const hasImage = Boolean(values.file);
  useEffect(() => {
    if (reusedImage && !hasImage) setValue('file', reusedImage);
  }, [reusedImage, hasImage, setValue]);

  function priceNote() {
    if (isPaidFor) return t('editor.covered', { count: banner.coveredDays });
    const price = moneyText(terms.dayPrice, terms.currency);
    return shown.price ? `${daysText(shown)} × ${price}` : t('perDay', { price });
  }
  const saveLabel = t(banner?.status === 'rejected' ? 'editor.resend' : 'action.save');

  return (
    <Screen
      overline={t('menu.Banners')}
      title={t(banner ? 'editor.edit' : 'editor.new')}
      footer={
        <ActionBar
          error={refusal}
          label={t('price')}
          value={!isPaidFor && priceText(shown)}
          note={priceNote()}
          primary={{ label: banner ? saveLabel : t('editor.continue'), onPress: submit }}
        />
      }
    >
      {banner?.status === 'rejected' && <Notice title={t('notice.rejected')}>{banner.reason}</Notice>}
      <Columns
        sideFirst
        side={
          <Field label={t('editor.preview')} hint={t('editor.previewHint')}>
            <BannerCard banner={{ ...shown, headline: shown.headline.trim() || t('editor.sampleHeadline') }} />
          </Field>
        }
      >
        <ImageField
          control={control}
          name="file"
          label={t('editor.image')}
          hint={t('editor.imageHint', BANNER_IMAGE)}
        />
        <TextField
          control={control}
          name="headline"
          label={t('editor.headline')}
          placeholder={t('editor.headlineExample')}
          hint={t('editor.headlineLength', { length: values.headline.length, max: MAX_HEADLINE_LENGTH })}
        />
        <ChipsField
          control={control}
          name="targetType"
          label={t('editor.audience')}
          options={BANNER_TARGET_TYPES.map((value) => ({ value, label: t(`editor.${value}`) }))}
          onChange={(type) => type !== values.targetType && setValue('target', null)}
        />
        <TargetField control={control} targetType={values.targetType} />
        <DayRangeField
          control={control}
          fromName="startDate"
          toName="endDate"
          min={today}
          label={t('dates')}
          hint={!isPaidFor && t(`editor.${terms.paymentMethod}Hint`)}
        />
      </Columns>
    </Screen>
  );
}

/** Changes the banner `id`, or makes a new one, which may start from a `headline`, `targetType`, `target` and `imageKey`. */
export function BannerEditorScreen({ route, navigation }) {
  const { t } = useTranslation('banners');
  const { id, ...start } = route.params ?? {};
  const terms = useBannerTerms();
  const query = useBanner(id);
  const banner = query.data;
  const title = t(id ? 'editor.edit' : 'editor.new');
  const onDone = (saved) => (id ? navigation.goBack() : navigation.replace('Banner', { id: saved.id }));

  return (
    <LoadedScreen query={id && !banner ? query : terms} title={title}>
      {() =>
        terms.data.dayPrice || (banner && isPriceFixed(banner)) ? (
          <BannerForm banner={banner} start={banner ?? start} terms={terms.data} onDone={onDone} />
        ) : (
          <Screen title={title}>
            <EmptyState {...notOnSale(navigation)} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
