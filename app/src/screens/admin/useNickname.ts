import { useRead } from '../../api';
import { sellerById } from '../../api/queries/trust';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/text/admin';

/** Empty until it is known. */
export function useNickname(userId: string): string {
  const t = useText(adminText);
  const { data: user } = useRead(sellerById(userId));
  return user === null ? t('leftMember') : (user?.nickname ?? '');
}
