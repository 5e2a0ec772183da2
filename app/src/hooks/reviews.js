import { reviewSchema } from '#domain/schemas/reviews.js';
import { useAppForm } from '../offline/useAppForm';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { reviewsService } from '../services/reviewsService';
import { useSession } from '../session/session';

export const useCompanyPage = (id) => useRecord(reviewsService.companyPage(id));

export const useCompanyReviews = (id) => useList(reviewsService.ofCompany(id));

export const useRecordReviews = (subject) => useList(subject && reviewsService.ofRecord(subject));

export function useReviewForm(subject, to, onDone) {
  const from = useSession(({ company }) => company);
  return useAppForm({
    schema: reviewSchema,
    defaultValues: { stars: null, text: '' },
    write: (review, newId) => reviewsService.add({ subject, from, to }, review, newId),
    onDone,
  });
}
