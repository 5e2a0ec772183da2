const MAX_SUGGESTIONS = 6;

const SUGGESTIONS_BY_AUDIENCE = {
  owner: [
    'Which orders will miss the ship?',
    'Which quote is cheapest?',
    'What is overdue?',
    'How do I import the ship’s spreadsheet?',
  ],
  crew: [
    'Which deliveries are coming?',
    'What is our next port?',
    'Find bow shackles 16 mm',
    'How do I sign for a delivery?',
  ],
  supplier: [
    'Which requests are waiting for my quote?',
    'Which deliveries are due?',
    'Which invoices are overdue?',
    'How do I offer a substitute?',
  ],
  forwarder: [
    'Which freight requests can I quote?',
    'Which shipments are under way?',
    'How do I add a milestone?',
    'What does DAP mean?',
  ],
  shipper: [
    'Where are my shipments?',
    'Which freight quote is cheapest?',
    'How do I request freight?',
    'What does DAP mean?',
  ],
  charterer: ['Which offer is lowest?', 'Which vessels are open?', 'How do I fix an offer?', 'What is a laycan?'],
  everyone: ['How many points do I have?'],
};

export function listSuggestions(audiences) {
  const questions = audiences.flatMap((audience) => SUGGESTIONS_BY_AUDIENCE[audience] ?? []);
  return [...new Set(['What needs me today?', ...questions])].slice(0, MAX_SUGGESTIONS);
}
