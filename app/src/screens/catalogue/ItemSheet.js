import { useTranslation } from 'react-i18next';
import { sectionTitle } from '#domain/catalogueSections.js';
import { isImpaCode } from '#domain/itemCodes.js';
import { Card, Facts, ListCard, Loaded, Row, Section, Sheet, Text, unitText } from '../../components';
import { useItem } from '../../hooks/catalogue';
import { ItemRow, ItemStepper } from './ItemRow';

export function ItemSheet({ code, basket, onOpen, onClose }) {
  const { t } = useTranslation('catalogue');
  const query = useItem(code);
  const item = query.data;

  return (
    <Sheet
      key={code}
      drawer
      tall
      title={item?.name ?? t('item')}
      onClose={onClose}
      footer={
        item && (
          <Row>
            <Text strong grow>
              {t(basket.quantityOf(item) ? 'inRequest' : 'addToRequest', { unit: unitText(item.unit, 2) })}
            </Text>
            <ItemStepper item={item} basket={basket} />
          </Row>
        )
      }
    >
      <Loaded query={query}>
        {({ category, unit, description, isOwn, otherSizes }) => (
          <>
            {Boolean(description) && <Text>{description}</Text>}
            <Card>
              <Facts
                items={[
                  {
                    label: t(isImpaCode(item.code) ? 'requests:field.impaCode' : 'requests:field.catalogueCode'),
                    value: item.code,
                    mono: true,
                  },
                  { label: t('section'), value: sectionTitle(category) },
                  { label: t('unit'), value: unitText(unit) },
                ]}
              />
              {!isImpaCode(item.code) && <Text variant="small">{t('starterCode')}</Text>}
              {isOwn && <Text variant="small">{t('ownCode')}</Text>}
            </Card>
            {otherSizes.length > 0 && (
              <Section title={t('otherSizes')}>
                <ListCard>
                  {otherSizes.map((other) => (
                    <ItemRow key={other.code} item={other} basket={basket} onOpen={() => onOpen(other.code)} />
                  ))}
                </ListCard>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
