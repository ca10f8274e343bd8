import Share from 'lucide-react-native/icons/share';
import type { ComponentProps } from 'react';
import { useText } from '../../i18n';
import { sharingText } from '../../i18n/text/sharing';
import { useServices } from '../../integrations/services';
import { IconButton } from '../IconButton';
import { showError } from '../toast';
import { shareLink } from './shareLink';

interface Props extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  /** One of the domain's `paths`. */
  path: string;
  title: string;
}

export function ShareButton({ path, title, variant }: Props) {
  const t = useText(sharingText);
  const { webUrl } = useServices().settings;
  return (
    <IconButton
      icon={Share}
      label={t('share')}
      variant={variant}
      onPress={() => shareLink(webUrl + path, title).catch(showError)}
    />
  );
}
