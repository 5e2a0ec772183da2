import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../components';
import { useSession } from '../../session/session';

const BY_ROLE = {
  owner: ['stores', 'catalogue', 'freight', 'page'],
  crew: ['stores', 'catalogue'],
  supplier: ['ports', 'freight', 'page'],
  forwarder: ['freight', 'page'],
  charterer: ['charter', 'freight', 'page'],
};

export function Shortcuts({ role }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const id = useSession(({ company }) => company?.id);
  const shortcuts = {
    stores: ['document-text', 'RequestEditor'],
    catalogue: ['book', 'Catalogue'],
    freight: ['airplane', 'FreightRequestEditor'],
    charter: ['compass', 'CharterRequestEditor'],
    ports: ['location', 'SupplyPorts'],
    page: ['star', 'Company', { id }],
  };
  return (
    <Section title={t('shortcuts.title')}>
      <ListCard>
        {BY_ROLE[role].map((name) => {
          const [icon, ...target] = shortcuts[name];
          return (
            <ListRow
              key={name}
              icon={icon}
              title={t(`shortcuts.${name}`)}
              onPress={() => navigation.navigate(...target)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
