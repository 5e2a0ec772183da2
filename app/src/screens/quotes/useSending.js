import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasExpired } from '#domain/expiry.js';
import { confirm, toast } from '../../components';
import { useSendQuote } from '../../hooks/quotes';
import { checkDraft } from './draft';
import { sumFacts, termFacts } from './lineParts';
import { useUnsentQuote } from './useQuoteDraft';

const NO_ERRORS = {};

/** Checks a draft, leads to what is wrong with it or asks for a last look, and sends it. */
export function useSending({ request, draft, prices, sums }, { showLine, showTerms, onSent }) {
  const { t } = useTranslation('quotes');
  const sendQuote = useSendQuote();
  const unsent = useUnsentQuote(request);
  const [fault, setFault] = useState(null);

  function findFault({ errors: { lines: message, ...errors }, faultyLine }) {
    if (faultyLine) {
      showLine(faultyLine.position);
      return { message: t('editor.lineFault', { number: faultyLine.position + 1, message: faultyLine.message }) };
    }
    if (message) return { message };
    // A draft may have lain for days.
    if (hasExpired(draft.terms.validUntil, request.timeZone)) errors.validUntil = t('terms.passed');
    if (Object.keys(errors).length === 0) return null;
    showTerms();
    return { errors, message: t('editor.termsFault') };
  }

  async function send() {
    const { quote, ...findings } = checkDraft(request.lines, draft, prices);
    const found = findFault(findings);
    setFault(found && { ...found, draft });
    if (found) return;

    const priced = quote.lines.filter(({ available }) => available).length;
    const isSure = await confirm({
      title: t('editor.confirmTitle', request.buyer),
      message: t('editor.confirmMessage', { priced, count: quote.lines.length, reference: request.reference }),
      facts: [...termFacts(quote), ...sumFacts(sums)],
      confirmLabel: t('editor.send'),
    });
    if (!isSure) return;
    const { status } = await sendQuote.send(request, quote, { draft, replaces: unsent?.refusal && unsent.id });
    if (status === 'sent') toast.success(t('editor.sent'));
    if (status !== 'refused') onSent();
  }

  const standing = fault?.draft === draft ? fault : null;
  return { send, error: standing?.message ?? unsent?.refusal?.message, termErrors: standing?.errors ?? NO_ERRORS };
}
