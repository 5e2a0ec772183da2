/** The `include` that `presentReview` needs. */
export const AUTHOR = [{ association: 'author', attributes: ['name'] }];

/** Only its two companies learn who wrote a review, and of what. To a rival that would tell who won a request. */
export function presentReview(review, { companyId }) {
  const { id, stars, text, fromRole, fromCompanyId, toCompanyId, recordType, recordId, createdAt } = review;
  const forAll = { id, stars, text, fromRole, toCompanyId, createdAt };
  if (companyId !== fromCompanyId && companyId !== toCompanyId) return forAll;
  return { ...forAll, fromCompanyId, fromName: review.author.name, [`${recordType}Id`]: recordId };
}
