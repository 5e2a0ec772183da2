import { Card, IconText, Rating, Row, Stack, Text, Touchable } from '../../components';
import { openLink } from '../../device/openLink';
import { sizes } from '../../theme';
import { CompanyLink } from '../companies/CompanyLink';

function ContactLink({ icon, url, children }) {
  return (
    <Touchable
      role="link"
      onPress={() => openLink(url)}
      style={{ minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' }}
    >
      <IconText icon={icon} tone="navy">
        {children}
      </IconText>
    </Touchable>
  );
}

export const PartyStanding = ({ party }) => (
  <Row gap={0} wrap style={{ columnGap: 4 }}>
    {Boolean(party.countryName) && <Text variant="small">{party.countryName} ·</Text>}
    <Rating value={party.ratingAvg} count={party.ratingCount} />
  </Row>
);

/** The other company and, once there is a deal, whom to call there. */
export function PartyCard({ title, party, contact = {} }) {
  const { name, email, phone } = contact;
  return (
    <Card title={title} gap={6}>
      <Stack gap={2}>
        <CompanyLink company={party} />
        <PartyStanding party={party} />
      </Stack>
      {Boolean(name) && <Text>{name}</Text>}
      {Boolean(email || phone) && (
        <Row wrap gap={0} style={{ columnGap: 20, marginVertical: -8 }}>
          {Boolean(email) && (
            <ContactLink icon="mail" url={`mailto:${email}`}>
              {email}
            </ContactLink>
          )}
          {Boolean(phone) && (
            <ContactLink icon="call" url={`tel:${phone.replace(/[^+\d]/g, '')}`}>
              {phone}
            </ContactLink>
          )}
        </Row>
      )}
    </Card>
  );
}
