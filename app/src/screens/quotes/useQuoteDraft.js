import { useMemo } from 'react';
import { useDrafts } from '../../offline/drafts';
import { useDraft } from '../../offline/useDraft';
import { useWaiting } from '../../offline/useWaiting';
import { useSession } from '../../session/session';
import { priceLine, startDraft } from './draft';

const draftName = ({ id }) => `quote:${id}`;

export const useHasDraft = (request) => useDrafts((drafts) => Boolean(drafts[draftName(request)]));

/** The queued write of the last quote that has not reached the server. */
export const useUnsentQuote = ({ id }) => useWaiting(id).writes.findLast(({ values }) => values);

/** The quote that is being written, kept on the device. It starts from an unsent quote, or else from the last sent. */
export function useQuoteDraft(request) {
  const { company } = useSession();
  const unsent = useUnsentQuote(request);
  const [draft, setDraft, clear] = useDraft(
    draftName(request),
    () => unsent?.values ?? startDraft(request, company.currency),
  );

  const changers = useMemo(() => {
    const changeAnswers = (changesTo) =>
      setDraft((last) => ({
        ...last,
        answers: last.answers.map((answer, position) => {
          const changes = changesTo(answer, position);
          return changes ? { ...answer, ...changes } : answer;
        }),
      }));
    return {
      changeAnswers,
      changeAnswer: (position, changes) => changeAnswers((_, other) => other === position && changes),
      changeTerms: (changes) => setDraft((last) => ({ ...last, terms: { ...last.terms, ...changes } })),
    };
  }, [setDraft]);

  return { draft, clear, ...changers };
}

function rememberingPricer(terms) {
  const known = new WeakMap();
  return (line, answer) => {
    if (known.get(answer)?.line !== line) known.set(answer, { line, price: priceLine(line, answer, terms) });
    return known.get(answer).price;
  };
}

/** Each line's price. A keystroke works out, and so draws, only its own. */
export function usePrices(lines, { answers, terms: { currency, discount } }) {
  const priceOf = useMemo(() => rememberingPricer({ currency, discount }), [currency, discount]);
  return useMemo(() => lines.map((line, position) => priceOf(line, answers[position])), [lines, answers, priceOf]);
}
