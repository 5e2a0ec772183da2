import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  dayText,
  Facts,
  joinFacts,
  ListRow,
  quantityText,
  RecordList,
  Sheet,
  Text,
} from '../../../components';
import { useServerCopy } from '../../../hooks/requests';

const DETAILS = {
  vessel: ({ vessel }) => vessel?.name,
  port: ({ portName }) => portName,
  requiredBy: ({ requiredBy }) => requiredBy && dayText(requiredBy),
  quoteBy: ({ quoteBy }) => quoteBy && dayText(quoteBy),
  title: ({ title }) => title,
  buyerReference: ({ buyerReference }) => buyerReference,
  suppliers: ({ suppliers = [] }) => joinFacts(...suppliers.map(({ name }) => name).sort()),
};

function differences(mine, theirs, t) {
  const details = Object.entries(DETAILS).map(([id, textOf]) => ({
    id,
    title: t(`field.${id}`),
    sides: [mine, theirs].map((copy) => textOf(copy) || t('conflict.empty')),
  }));
  const byId = [mine, theirs].map(({ lines }) => new Map(lines.map((line) => [line.id, line])));
  const lines = [...new Map([...byId[0], ...byId[1]]).values()].map(({ id, description }) => ({
    id,
    title: description,
    sides: byId.map((copy) => {
      const line = copy.get(id);
      if (!line) return t('conflict.absent');
      const amount = line.qty ? quantityText(line.qty, line.unit) : t('conflict.empty');
      return joinFacts(amount, line.description !== description && line.description, line.itemCode, line.remark);
    }),
  }));
  return [...details, ...lines].filter(({ sides }) => sides[0] !== sides[1]);
}

/** Shows where the user's copy and the colleague's differ, so that neither is given up unseen. */
export function ConflictSheet({ draft, onClose }) {
  const { t } = useTranslation('requests');
  const theirs = useServerCopy(draft.request.id);
  const choose = (label, settle) => ({ label, onPress: () => settle().then(onClose) });

  return (
    <Sheet
      tall
      scroll={false}
      title={t('conflict.title')}
      onClose={onClose}
      footer={
        theirs.data && (
          <ActionBar
            secondary={choose(t('conflict.takeTheirs'), draft.takeTheirs)}
            primary={choose(t('conflict.keepMine'), draft.keepMine)}
          />
        )
      }
    >
      <Text tone="soft">{t('conflict.explanation')}</Text>
      <RecordList
        label={t('conflict.open')}
        list={{ ...theirs, items: theirs.data ? differences(draft.request, theirs.data, t) : [] }}
        empty={{ icon: 'checkmark', title: t('conflict.sameTitle'), message: t('conflict.sameMessage') }}
        renderRow={({ title, sides }) => (
          <ListRow title={title}>
            <Facts
              items={[
                { label: t('conflict.mine'), value: sides[0] },
                { label: t('conflict.theirs'), value: sides[1] },
              ]}
            />
          </ListRow>
        )}
      />
    </Sheet>
  );
}
