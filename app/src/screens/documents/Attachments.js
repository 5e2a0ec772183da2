import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_MEGABYTES } from '#domain/documents.js';
import {
  Button,
  Card,
  Chip,
  confirm,
  IconButton,
  ListCard,
  Notice,
  Row,
  Section,
  shortDayText,
  Skeleton,
  Stack,
  Text,
  toast,
} from '../../components';
import { attachFile, useDocuments, useOpenDocument, useRemoveDocument } from '../../hooks/documents';
import { useWaiting } from '../../offline/useWaiting';
import { FileLine } from './FileLine';
import { FileSources } from './FileSources';
import { SendingState } from './SendingState';

function AttachmentRow({ document, readOnly }) {
  const { t } = useTranslation('documents');
  const open = useOpenDocument();
  const removal = useRemoveDocument();
  const [write] = useWaiting(document.id).writes;
  const { name, kind, uploaderName, createdAt, isUnsent, actions } = document;

  async function remove() {
    const question = {
      title: t('removeQuestion', { name }),
      message: t('removeWarning'),
      confirmLabel: t('action.remove'),
      destructive: true,
    };
    if (await confirm(question)) await removal.send(document);
  }

  return (
    <Stack padding={12} gap={10}>
      <Row>
        <FileLine
          file={document}
          overline={kind && t(`kind.${kind}`)}
          facts={[uploaderName, createdAt && shortDayText(createdAt)]}
          onPress={isUnsent ? undefined : () => open(document)}
        />
        {!readOnly && !write && actions.includes('remove') && (
          <IconButton plain icon="trash" label={t('removeFile', { name })} onPress={remove} />
        )}
      </Row>
      {write && <SendingState write={write} />}
    </Stack>
  );
}

function KindQuestion({ file, kinds, onAnswer, onCancel }) {
  const { t } = useTranslation('documents');
  return (
    <Card selected>
      <Row>
        <FileLine file={file} />
        <IconButton plain icon="close" label={t('action.cancel')} onPress={onCancel} />
      </Row>
      <Text strong role="status">
        {t('kindQuestion')}
      </Text>
      <Row wrap>
        {kinds.map((kind) => (
          <Chip key={kind} label={t(`kind.${kind}`)} onPress={() => onAnswer(kind)} />
        ))}
      </Row>
    </Card>
  );
}

/** A record's documents at `path`, with the ways to add more. With `kinds`, it asks what each new one is. */
export function Attachments({ path, title, kinds, imagesOnly, readOnly }) {
  const { t } = useTranslation('documents');
  const list = useDocuments(path);
  const [unlabelled, setUnlabelled] = useState(null);
  // With no link, or for a record that is itself unsent, the server has not said whether more can be added.
  const canAdd = !readOnly && (list.data?.actions.includes('add') ?? !list.isLoading);
  const documents = [
    ...list.items.filter(({ isUnsent }) => !isUnsent).sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    ...list.items.filter(({ isUnsent }) => isUnsent).reverse(),
  ];
  const isEmpty = documents.length === 0 && !list.isLoading && !list.error;
  if (isEmpty && !canAdd) return null;

  async function attach(file, kind) {
    setUnlabelled(null);
    const { error } = await attachFile(path, file, kind);
    // Every other refusal stays in the queue, and shows on the file's own row.
    if (error?.code === 'storage_full') toast.error(error.message);
  }

  return (
    <Section title={title ?? t('title')}>
      {list.isLoading && <Skeleton rows={1} />}
      {list.error && (
        <Notice tone="grey" action={{ label: t('action.retry'), onPress: list.refetch }}>
          {list.error.message}
        </Notice>
      )}
      {isEmpty && (
        <Text variant="small">{t(imagesOnly ? 'noPhotos' : 'noDocuments', { limit: DOCUMENT_MEGABYTES })}</Text>
      )}
      {documents.length > 0 && (
        <ListCard>
          {documents.map((document) => (
            <AttachmentRow key={document.id} document={document} readOnly={readOnly} />
          ))}
        </ListCard>
      )}
      {list.hasMore && (
        <Button kind="secondary" compact label={t('showMore')} busy={list.isLoadingMore} onPress={list.loadMore} />
      )}
      {unlabelled && (
        <KindQuestion
          file={unlabelled}
          kinds={kinds}
          onAnswer={(kind) => attach(unlabelled, kind)}
          onCancel={() => setUnlabelled(null)}
        />
      )}
      {canAdd && !unlabelled && <FileSources imagesOnly={imagesOnly} onPick={kinds ? setUnlabelled : attach} />}
    </Section>
  );
}
