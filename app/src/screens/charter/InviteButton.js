import { useTranslation } from 'react-i18next';
import { Button, toast } from '../../components';
import { useInviteOffer } from '../../hooks/charter';

export function InviteButton({ request, listing, spokenLabel, onInvited }) {
  const { t } = useTranslation('charter');
  const invitation = useInviteOffer();

  async function invite() {
    const { status } = await invitation.send(request, listing);
    if (status === 'sent') toast.success(t('invite.sent', { name: listing.owner.name }));
    if (status !== 'refused') onInvited?.();
  }

  return <Button kind="secondary" compact label={t('invite.action')} aria-label={spokenLabel} onPress={invite} />;
}
