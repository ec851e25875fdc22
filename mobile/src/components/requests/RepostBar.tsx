import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';
import { useRepostRequest } from '@/hooks/use-repost-request';

export function RepostBar({ requestId }: { requestId: string }) {
  const { t } = useTranslation('requests');
  const repostProps = useRepostRequest(requestId);
  return (
    <ActionBar offlineNote={t('outcome.offlineNote')}>
      <Button {...repostProps} />
    </ActionBar>
  );
}
