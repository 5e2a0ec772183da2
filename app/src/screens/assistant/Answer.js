import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconText, ListCard, ListRow, Row, Stack, Text } from '../../components';
import { QuestionChips } from './ChatFooter';

const TICKET_SUBJECT_LENGTH = 80;
const SOURCE_ICONS = {
  records: 'albums',
  guides: 'book',
  catalogue: 'search',
  rules: 'lock-closed',
  none: 'help-circle',
};

/** Renders `**bold**` spans. All else stays plain text. */
const MarkedText = ({ children }) => (
  <Text selectable>
    {children.split(/\*\*(.+?)\*\*/).map((part, index) => (
      <Text key={index} strong={index % 2 === 1}>
        {part}
      </Text>
    ))}
  </Text>
);

function AnswerOrigin({ engine, source }) {
  const { t } = useTranslation('assistant');
  if (engine === 'model') return <IconText icon="sparkles">{t('origin.model')}</IconText>;
  const origin = t(`origin.${source}`);
  return (
    <IconText icon={SOURCE_ICONS[source]}>{engine === 'fallback' ? t('origin.fallback', { origin }) : origin}</IconText>
  );
}

export function Answer({ answer, question = '', onAsk }) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { engine, source, heading, text, rows, note, links, suggestions } = answer;
  const openLink = ({ screen, params }) => navigation.navigate(screen, params);
  const openTicketForm = () =>
    navigation.navigate('NewTicket', {
      subject: [...question.split('\n')[0]].slice(0, TICKET_SUBJECT_LENGTH).join(''),
      body: question,
    });

  return (
    <Stack gap={8}>
      {Boolean(heading) && <Text strong>{heading}</Text>}
      <MarkedText>{text}</MarkedText>
      {rows.length > 0 && (
        <ListCard>
          {rows.map((row, index) => (
            <ListRow
              key={index}
              title={row.title}
              subtitle={row.text}
              onPress={row.link && (() => openLink(row.link))}
            />
          ))}
        </ListCard>
      )}
      {Boolean(note) && <Text variant="small">{note}</Text>}
      {(links.length > 0 || source === 'none') && (
        <Row wrap>
          {links.map((link, index) => (
            <Button
              key={index}
              kind="secondary"
              compact
              label={link.label ? t('open', { name: link.label }) : t(`screen.${link.screen}`)}
              onPress={() => openLink(link)}
            />
          ))}
          {source === 'none' && (
            <Button kind="secondary" compact icon="help-buoy" label={t('openTicket')} onPress={openTicketForm} />
          )}
        </Row>
      )}
      {onAsk && suggestions.length > 0 && (
        <Stack gap={0}>
          <Text variant="small">{t(source === 'rules' ? 'suggestions' : 'related')}</Text>
          <QuestionChips questions={suggestions} onAsk={onAsk} />
        </Stack>
      )}
      <AnswerOrigin engine={engine} source={source} />
    </Stack>
  );
}
