import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts } from '../display/Facts';
import { TextField } from '../fields/TextField';
import { ActionBar } from '../layout/ActionBar';
import { Card } from '../layout/Card';
import { Text } from '../text/Text';
import { useQuestions } from './confirm';
import { Panel, StackedPanel } from './Panel';

function Question({ title, message, facts, confirmLabel, cancelLabel, destructive, reasonLabel, answer, Container }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [wasTried, setTried] = useState(false);
  const lacksReason = Boolean(reasonLabel) && !reason.trim();
  const decline = () => answer(false);
  const agree = () => (lacksReason ? setTried(true) : answer(reason.trim() || true));

  return (
    <Container
      title={title}
      onClose={decline}
      footer={
        <ActionBar
          secondary={{ label: cancelLabel ?? t('action.goBack'), onPress: decline }}
          primary={{ label: confirmLabel, kind: destructive ? 'danger' : 'primary', onPress: agree }}
        />
      }
    >
      {Boolean(message) && <Text tone="soft">{message}</Text>}
      {facts && (
        <Card>
          <Facts items={facts} />
        </Card>
      )}
      {Boolean(reasonLabel) && (
        <TextField
          label={reasonLabel}
          multiline
          value={reason}
          onChange={setReason}
          error={wasTried && lacksReason && t('field.reasonNeeded')}
        />
      )}
    </Container>
  );
}

/** The app has one and so has each open sheet, since iOS shows a modal only from the topmost one. */
export function ConfirmHost({ isInSheet }) {
  const id = useId();
  const question = useQuestions((state) => (state.hosts.at(-1) === id ? state.question : null));

  useEffect(() => {
    useQuestions.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useQuestions.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  return question && <Question key={question.id} {...question} Container={isInSheet ? StackedPanel : Panel} />;
}
