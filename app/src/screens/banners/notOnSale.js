import { t } from 'i18next';

/** The empty state while the operator has set no price, or no way to pay. */
export const notOnSale = (navigation) => ({
  icon: 'megaphone',
  title: t('banners:notOnSale.title'),
  message: t('banners:notOnSale.message'),
  action: {
    label: t('banners:notOnSale.action'),
    onPress: () => navigation.navigate('NewTicket', { subject: t('banners:notOnSale.subject') }),
  },
});
