import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet } from '@/components/ui';

import { BlockSheet, type BlockTarget } from './BlockSheet';
import { ReportSheet, type ReportSubject } from './ReportSheet';

type Step = 'menu' | 'reportSubject' | 'reportUser' | 'block';

interface SafetySheetProps {
  visible: boolean;
  onClose: () => void;
  subject: ReportSubject;
  /** The person behind `subject`. Without one, the sheet opens on the report form. */
  user?: BlockTarget;
}

/** Lets the user report `subject`, and report or block the person behind it. */
export function SafetySheet({ visible, onClose, subject, user }: SafetySheetProps) {
  const { t } = useTranslation('safety');
  const [chosenStep, setChosenStep] = useState<Step | null>(null);
  const firstStep = user ? 'menu' : 'reportSubject';
  const step = visible ? (chosenStep ?? firstStep) : null;
  const name = user?.display_name ?? t('report.thisPerson');
  const reportedSubject: ReportSubject =
    step === 'reportUser' && user ? { type: 'user', id: user.id } : subject;

  function closeSheets() {
    setChosenStep(null);
    onClose();
  }

  return (
    <>
      <Sheet visible={step === 'menu'} onClose={closeSheets} title={t('menu.title')}>
        <ListGroup>
          {subject.type !== 'user' && (
            <ListRow
              icon={Flag}
              title={t(`report.titles.${subject.type}`)}
              subtitle={t('menu.reportHint')}
              onPress={() => setChosenStep('reportSubject')}
            />
          )}
          <ListRow
            icon={ShieldAlert}
            title={t('report.titles.user', { name })}
            subtitle={t('menu.reportHint')}
            onPress={() => setChosenStep('reportUser')}
          />
          <ListRow
            icon={Ban}
            tone="danger"
            title={t('block.action', { name })}
            subtitle={t('menu.blockHint')}
            onPress={() => setChosenStep('block')}
          />
        </ListGroup>
      </Sheet>
      <ReportSheet
        visible={step === 'reportSubject' || step === 'reportUser'}
        onClose={closeSheets}
        title={t(`report.titles.${reportedSubject.type}`, { name })}
        subject={reportedSubject}
      />
      {user && <BlockSheet visible={step === 'block'} onClose={closeSheets} user={user} />}
    </>
  );
}
