import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Icon, ListRow } from '@/components/ui';
import { getCountOptions } from '@/lib/text';

import { ResponseRows, type ResponseGroupProps } from './ResponseRows';

const FOLDS = {
  questions: { icon: MessageCircle, tone: 'info', countField: 'question_count' },
  passed: { icon: CircleSlash, tone: 'neutral', countField: 'passed_count' },
  closed: { icon: Archive, tone: 'neutral', countField: 'closed_count' },
} as const;

/** The responses that are not open offers. Their rows load when the fold opens. */
export function ResponseFold({
  request,
  group,
  isOpenByDefault = false,
}: ResponseGroupProps & { isOpenByDefault?: boolean }) {
  const { t } = useTranslation('requests');
  const [isOpenByChoice, setIsOpenByChoice] = useState<boolean | null>(null);
  const isOpen = isOpenByChoice ?? isOpenByDefault;
  const { icon, tone, countField } = FOLDS[group];
  const count = request.counts[countField];
  if (count === 0) return null;
  return (
    <Card padded={false}>
      <ListRow
        aria-expanded={isOpen}
        icon={icon}
        tone={tone}
        title={t(`groups.${group}`, getCountOptions(count))}
        trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />}
        onPress={() => setIsOpenByChoice(!isOpen)}
      />
      {isOpen && (
        <>
          <Divider className="mx-4" />
          <ResponseRows request={request} group={group} />
        </>
      )}
    </Card>
  );
}
