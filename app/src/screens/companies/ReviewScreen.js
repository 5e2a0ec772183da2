import { useTranslation } from 'react-i18next';
import { ActionBar, EmptyState, LoadedScreen, Screen, StarsField, TextField } from '../../components';
import { useRecordReviews, useReviewForm } from '../../hooks/reviews';

function ReviewForm({ subject, standing: { company, actions }, onDone }) {
  const { t } = useTranslation('companies');
  const { control, submit, refusal, formState } = useReviewForm(subject, company, onDone);
  const frame = { width: 'form', overline: company.name, title: t('review.title') };

  if (!formState.isDirty && !formState.isSubmitting && !actions.includes('review')) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="star"
          title={t('review.closed')}
          message={t('review.closedHelp')}
          action={{ label: t('action.goBack'), onPress: onDone }}
        />
      </Screen>
    );
  }
  return (
    <Screen {...frame} footer={<ActionBar error={refusal} primary={{ label: t('review.send'), onPress: submit }} />}>
      <StarsField control={control} name="stars" label={t('review.stars')} />
      <TextField control={control} name="text" multiline optional label={t('review.text')} hint={t('review.privacy')} />
    </Screen>
  );
}

export function ReviewScreen({ route, navigation }) {
  const { t } = useTranslation('companies');
  const subject = { type: route.params.type, id: route.params.id };
  return (
    <LoadedScreen query={useRecordReviews(subject)} width="form" title={t('review.title')}>
      {(standing) => <ReviewForm subject={subject} standing={standing} onDone={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}
