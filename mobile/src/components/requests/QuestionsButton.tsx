import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, Sheet } from '@/components/ui';
import { getCountOptions } from '@/lib/text';

import type { RequestProps } from './request-text';
import { ResponseRows } from './ResponseRows';

/** Opens the list of places that sent a message but have not answered the request. */
export function QuestionsButton({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  const [showsQuestions, setShowsQuestions] = useState(false);
  const questionCount = request.counts.question_count;
  const title = t('groups.questions', getCountOptions(questionCount));
  const closeSheet = () => setShowsQuestions(false);
  return (
    <>
      {questionCount > 0 && (
        <IconButton
          icon={MessageCircle}
          label={title}
          // The default label would call the badge's count unread.
          accessibilityLabel={title}
          badgeCount={questionCount}
          onPress={() => setShowsQuestions(true)}
        />
      )}
      <Sheet visible={showsQuestions} onClose={closeSheet} title={title}>
        <Card padded={false}>
          <ResponseRows request={request} group="questions" onNavigate={closeSheet} />
        </Card>
      </Sheet>
    </>
  );
}
